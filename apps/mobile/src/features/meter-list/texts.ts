export const meterListTexts = {
  title: 'Meters',
  add: 'Add a meter',
  redeem: 'Enter a code',
  empty: {
    title: 'No meters yet',
    message: 'Stand near your meter and add it over Bluetooth to see its power live.',
    add: 'Add meter',
    redeem: 'I have a code',
  },
  search: 'Search meters',
  filter: { label: 'Show', all: 'All ({{total}})', offline: 'Offline ({{total}})' },
  allLive: { title: 'No meter is offline', message: 'Every meter here is sending readings.' },
  unheard: { title: 'Not known yet', message: 'This phone is not hearing from the server.' },
  details: '{{kind}} · {{serial}}',
  settingUp: 'Setup not finished',
} as const;
