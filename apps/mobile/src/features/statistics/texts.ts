export const statisticsTexts = {
  title: 'Statistics',
  view: 'View',
  views: { consumption: 'Consumption', solar: 'Solar', import: 'Import', export: 'Export' },
  energy: { consumption: 'Consumed', solar: 'Generated', import: 'Imported', export: 'Exported' },
  money: { cost: 'Grid cost', savings: 'Savings', earnings: 'Earnings' },
  chart: '{{view}} in kWh',
} as const;
