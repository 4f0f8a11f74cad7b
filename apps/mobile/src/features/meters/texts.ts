export const metersTexts = {
  zone: {
    title: 'Which time zone is this meter in?',
    message: 'Until you say, its days, time windows and bills are counted in UTC.',
    use: 'Use {{zone}}',
    choose: 'Choose a zone',
  },
  redeem: {
    title: 'Take over a meter',
    intro:
      'Enter the code from the installer or the previous owner. The meter comes with its name, tariff and history.',
    label: 'Transfer code',
    submit: 'Take over',
    malformed: 'A transfer code has {{length}} letters and digits.',
    refused: {
      invalid_code: 'This code is wrong, used or expired. Check it, or ask for a new one.',
      other_meter: 'This code is for another meter.',
      already_yours: 'This meter is yours already. Give the code to its new owner.',
    },
  },
} as const;
