export const energyTexts = {
  setTariff: 'Set a tariff',
  standingCharge: 'Standing charge',
  standingChargeOnTop: 'Standing charge, on top',
  consumedFromGrid: 'Consumption from the grid',
  solarUsed: 'Solar used',
  withBattery:
    'This site has a battery, so consumption includes what it stores and leaves out what it gives back.',
  noReadings: 'No readings for this period',
  gridPartOnly:
    'This meter does not measure the solar at this site, so consumption is only the part that came from the grid.',
  coverage: {
    none: 'No readings',
    partial: 'Partial',
    estimated: 'Estimated',
    imported: 'From a file',
    suspect: 'Suspect: the wiring was wrong',
  },
  coverageLegend: {
    partial: 'Partial or in progress',
    estimated: 'Estimated',
    imported: 'From a file',
    suspect: 'Suspect wiring',
  },
  coverageNotes: {
    suspect: 'Suspect: the wiring was wrong for some of this time, and that part saves nothing.',
    imported: 'Some of this comes from an imported file.',
    unknown:
      'The imported file lacks some figures for this time, so totals are too low or unknown.',
    moneyEstimated:
      'Money is estimated: the prices of that time, or the hours of its energy, are not known.',
    beganEarlier:
      'Partial: the history starts on {{date}}, so some of this period has no readings.',
    partial: 'Partial: some of this period has no readings.',
    estimated: 'Partly estimated: energy from a gap in the readings is spread evenly over it.',
  },
  csv: {
    title: 'Export as CSV',
    rows: 'One row for each',
    steps: { quarter_hour: '15 min', hour: 'Hour', day: 'Day', month: 'Month' },
    about: 'Energy and money for a spreadsheet, in the meter’s time zone ({{timezone}}).',
    action: 'Export file',
    empty: 'There are no readings in these days, so there is nothing to export.',
  },
} as const;
