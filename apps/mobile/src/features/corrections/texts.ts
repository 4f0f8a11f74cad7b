export const correctionsTexts = {
  title: 'History',
  energy: {
    importWh: 'Import {{energy}}',
    exportWh: 'Export {{energy}}',
    solarWh: 'Solar {{energy}}',
  },
  setAside: {
    title: 'Energy set aside',
    none: 'Nothing is set aside. If the meter’s count ever jumps by far more than this site uses, the jump is left out of your figures and listed here.',
    some: 'The meter’s count jumped by far more than this site uses, so the jump is left out of your figures. If it was real, the owner can tap it to count it.',
    states: {
      waiting: 'Checking',
      set_aside: 'Left out',
      counted: 'Counted',
      impossible: 'Left out',
    },
    notes: {
      waiting: 'The meter’s next entries may still explain this.',
      impossible: 'More than any meter can measure.',
    },
    count: {
      question: 'Count this energy?',
      message:
        '{{energy}} is added at {{moment}}, and counts in bills and savings. You can set it aside again.',
      confirm: 'Count it',
      done: 'Energy counted',
    },
    uncount: {
      question: 'Set this energy aside again?',
      message: '{{energy}} at {{moment}} leaves your figures. You can count it again.',
      confirm: 'Set it aside',
      done: 'Energy set aside',
    },
    all: 'Show all {{count}}',
  },
  erase: {
    title: 'Corrections',
    row: 'Erase a period',
    rowHint: 'For days or hours that are wrong. Undo within {{days}} days.',
    wholeDays: 'Whole days',
    fromTime: 'From, on the first day',
    toTime: 'Until, on the last day',
    reversed: 'The end must be after the start.',
    counting: 'Adding up…',
    takesOut: 'Takes out: {{energy}}',
    empty: 'There are no readings in this period.',
    effect:
      'The period then shows as having no readings, and bills and savings follow. You can undo this for {{days}} days, or fill it with an import.',
    confirm: 'Erase period',
    done: 'Period erased',
  },
  undo: {
    hint: 'Erased. Can be undone until {{moment}}.',
    action: 'Undo',
    done: 'Period restored',
  },
  restart: {
    title: 'Restart history',
    subtitle: 'Erase everything, for good',
    question: 'Start the history again?',
    message:
      'All energy and savings recorded or imported so far are erased, and counting starts now. The tariff and alerts stay. This cannot be undone.',
    confirm: 'Erase history',
    done: 'The history now starts at {{moment}}.',
  },
  replace: {
    title: 'Replacing a meter?',
    subtitle: 'Keep its name, history, tariff and alerts',
    pick: 'Which meter does it replace?',
    question: 'Replace “{{name}}”?',
    message:
      '{{serial}} takes the place of {{oldSerial}}. “{{name}}” keeps its history, tariff, alerts and people. The old meter stops counting for it, and anyone who has that meter can add it.',
    gainsSolar: 'Solar is measured from now on.',
    losesSolar:
      'The new meter does not measure solar. Earlier solar stays in the history, and low-solar alerts are removed.',
    confirm: 'Replace meter',
    done: 'Meter replaced',
    hasHistory:
      'This meter already has a history of its own, which would be lost. Finish the setup to keep it, or restart its history first.',
  },
} as const;
