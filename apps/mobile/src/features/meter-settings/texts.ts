export const meterSettingsTexts = {
  title: 'Meter settings',
  name: {
    label: 'Name',
    rename: 'Rename meter',
    invalid: 'Enter a name of 1 to {{max}} characters, on one line.',
  },
  timeZoneHint: 'Days and months follow this zone, for all of the history.',
  tariff: { title: 'Tariff', subtitle: 'What you pay and earn per kWh' },
  installation: 'Installation',
  health: 'Health',
  installer: { title: 'Installer settings', subtitle: 'The site, the clamps and netting' },
  wifi: { title: 'Re-run Wi-Fi setup', subtitle: 'After a new router or password' },
  about: {
    title: 'About',
    serial: 'Serial',
    kind: 'Kind',
    firmware: 'Firmware',
    timeZone: 'Time zone',
  },
  transfer: {
    title: 'Hand over',
    subtitle: 'Give this meter to another account',
    question: 'Hand over this meter',
    keeps:
      'The new owner gets the meter with its name, tariff and all of its history. You lose access, and your alerts for it end.',
    privacy: 'To keep the history private, delete the meter instead and let them add it.',
    create: 'Generate transfer code',
    replace: 'Generate a new code',
    voids: 'A new code cancels any earlier one.',
    expiry: 'Works once, until {{moment}}.',
    howTo: 'The new owner enters it in their own meter list, from anywhere.',
    copy: 'Copy',
    copied: 'Copied',
    share: 'Share',
    shareFailed: 'Sharing is not available here. Copy the code instead.',
    shared:
      'Transfer code {{code}} for the meter “{{name}}” ({{serial}}). Enter it in the Smart Meter app before {{moment}}.',
  },
  restart: {
    title: 'Restart history',
    subtitle: 'After fixing a clamp that was reversed',
    question: 'Start the history again?',
    message:
      'All energy and savings recorded so far are erased, and counting starts now. The tariff and alerts stay. This cannot be undone.',
    confirm: 'Erase history',
    done: 'The history now starts at {{moment}}.',
  },
  remove: {
    title: 'Delete meter',
    question: 'Delete “{{name}}”?',
    message:
      'Its tariff and alerts are removed, and anyone with the meter can add it. Its history is kept for 30 days, only for you, in case you add it again.',
    confirm: 'Delete',
  },
} as const;
