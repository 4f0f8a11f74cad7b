export const liveTexts = {
  live: 'Live',
  offline: 'Offline',
  lastUpdate: 'Last update {{time}}',
  noUpdate: 'No readings yet',
  unit: 'kW',
  direction: { import: 'import', export: 'export', idle: '' },
  spoken: {
    power: '{{value}} kilowatts',
    unknown: 'not known',
    import: 'importing {{value}} kilowatts',
    export: 'exporting {{value}} kilowatts',
    idle: 'no import or export',
    stale: '{{figures}}, last known',
  },
} as const;
