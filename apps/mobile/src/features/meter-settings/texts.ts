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
  installer: { title: 'Installer settings', subtitle: 'The site and its clamps' },
  wifi: { title: 'Re-run Wi-Fi setup', subtitle: 'After a new router or password' },
  about: {
    title: 'About',
    serial: 'Serial',
    kind: 'Kind',
    firmware: 'Firmware',
    timeZone: 'Time zone',
  },
  history: { title: 'History', subtitle: 'Imported files and erased periods' },
  remove: {
    title: 'Delete meter',
    question: 'Delete “{{name}}”?',
    message:
      'Its tariff, alerts and sharing are removed, and anyone with the meter can add it. Its history is kept for 30 days, only for you, in case you add it again.',
    confirm: 'Delete',
  },
} as const;
