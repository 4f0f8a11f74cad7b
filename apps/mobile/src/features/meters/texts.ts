export const metersTexts = {
  zone: {
    title: 'Which time zone is this meter in?',
    message: 'Until you say, its days, time windows and bills are counted in UTC.',
    use: 'Use {{zone}}',
    choose: 'Choose a zone',
  },
  redeem: {
    title: 'Enter a code',
    intro:
      'An invite code shares someone’s meter with you. A transfer code makes it yours, with its tariff and history.',
    anyCode: { label: 'Invite or transfer code', submit: 'Redeem code' },
    transferCode: { label: 'Transfer code', submit: 'Take over' },
    malformed: 'A code has {{length}} letters and digits.',
    done: {
      owner: '“{{name}}” is now yours',
      viewer: 'You joined “{{name}}” as a viewer',
      installer: 'You joined “{{name}}” as its installer',
    },
    refused: {
      invalid_code: 'This code is wrong, used or expired. Check it, or ask for a new one.',
      other_meter: 'This code is for another meter.',
      already_yours: 'You have this meter already. The code is unused, so pass it on.',
      too_many_members: 'This meter is shared with as many people as it can be. Ask its owner.',
    },
  },
} as const;
