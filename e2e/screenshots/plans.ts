import { TIME_OF_USE } from '../support/money';

export const NET_METERED = {
  currency: 'INR',
  importPrice: '4.25',
  exportPrice: '3.15',
  cycle: { months: 2, from: '2026-03-17' },
  tiers: [
    { aboveKWh: '200', importPrice: '6.80' },
    { aboveKWh: '500', importPrice: '9.20' },
  ],
  offset: 'cycle',
  surplus: 'banked',
  yearStarts: '04-01',
  fixedCharge: '260',
  taxes: [{ name: 'Electricity duty', percent: '10', on: 'energy' }],
};

export const WITH_DEMAND = {
  ...TIME_OF_USE,
  exportPrice: '0.02',
  windows: TIME_OF_USE.windows.map((window) => ({ ...window, exportPrice: undefined })),
  demand: [{ pricePerKW: '4.20', per: 'month' }],
  taxes: [{ name: 'VAT', percent: '21', on: 'all' }],
};
