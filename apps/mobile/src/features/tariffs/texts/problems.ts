export const problemTexts = {
  check: 'Check what is marked under: {{topics}}.',
  otherCurrency: 'This was {{was}}. Enter it in {{currency}}.',
  tierOrder: 'Enter more than {{below}}, where the tier before it starts.',
  windowPrice: 'Enter this window’s price.',
  series: 'Choose a series, or upload one.',
  taxName: 'Enter its name.',
  season: 'That is the whole year. Choose other days, or switch the season off.',
  no_days: 'Choose at least one day.',
  empty: 'Choose an end that differs from the start.',
  overlap: 'This overlaps the {{other}} window on {{day}}.',
  dynamic_with_net_metering:
    'Market prices cannot be netted over a whole bill, as each hour has its own. Change what happens to your export.',
  dynamic_with_bank:
    'Market prices cannot be used with a kWh bank, as each hour has its own. Change what happens to your export.',
  dynamic_with_tiers: 'Market prices cannot have tiers. Remove the tiers, or switch this off.',
  export_tiers_with_series:
    'Export tiers need one export price at all hours, and yours follows the market.',
  export_tiers_with_window:
    'Export tiers need one export price at all hours, and a window has its own.',
  export_tiers_with_net_metering:
    'Export tiers are counted by day, so they cannot be netted over a whole bill. Remove them, or choose another answer.',
  export_tiers_with_bank:
    'Banked export is not sold, so it has no tiers. Remove them, or choose another answer.',
  window_splits_hour: 'Start and end on the hour, since your export is netted within each hour.',
  demand_needs_both_times: 'Choose both a start and an end.',
  demand_is_empty: '$t(tariffs:problems.empty)',
  demand_splits_block: 'Start and end on the edge of the time that power is averaged over.',
} as const;
