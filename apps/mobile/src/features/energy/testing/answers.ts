import { fireEvent, screen } from '@testing-library/react-native';
import type { Bucket, Buckets, PeriodSummary } from '@smart-meter/core/api/energy';
import type { Insights } from '@smart-meter/core/api/insights';

const calendar = {
  timezone: 'Europe/Berlin',
  currency: 'EUR',
  today: '2026-06-18',
  firstDate: '2026-05-01',
  hasSolar: true,
};
const period = {
  from: '2026-06-18',
  to: '2026-06-19',
  coverage: 'measured',
  standingCharge: '0',
} as const;
const energy = { consumedWh: 10_000, solarWh: 10_000, importWh: 6000, exportWh: 6000 };
const totals = { ...energy, cost: '1.8', earnings: '0.48', savings: '1.68' };

export const summaryOf = (given: Partial<PeriodSummary> = {}): PeriodSummary => ({
  ...period,
  ...totals,
  solarToHomeWh: 4000,
  solarUsedSavings: '1.2',
  netCost: '1.32',
  costWithoutSolar: '3',
  selfConsumption: 0.4,
  solarShare: 0.4,
  ...given,
});

export const unpriced = { cost: null, earnings: null, savings: null };

export const bucketsOf = (bars: Partial<Bucket>[], given: Partial<Buckets> = {}): Buckets => ({
  ...calendar,
  ...period,
  totals,
  buckets: bars.map((bar, hour) => ({
    start: '2026-06-17T22:00:00.000Z',
    end: '2026-06-17T23:00:00.000Z',
    date: calendar.today,
    label: String(hour).padStart(2, '0'),
    coverage: 'measured',
    ...totals,
    ...bar,
  })),
  ...given,
});

export const insightsOf = (given: Partial<Insights> = {}, summary = summaryOf()): Insights => ({
  ...calendar,
  lifetime: summary,
  dayToDate: summary,
  monthToDate: summary,
  yearToDate: summary,
  cumulative: null,
  typicalDay: null,
  monthComparison: { span: null, lastMonthTotal: { ...energy, coverage: 'none' } },
  solarByMonth: null,
  bestDay: null,
  alwaysOn: null,
  payback: null,
  co2AvoidedGrams: null,
  ...given,
});

/** A chart draws nothing until it knows its width. */
export async function layOutChart(width = 300) {
  fireEvent(await screen.findByTestId('chart-plot'), 'layout', {
    nativeEvent: { layout: { width } },
  });
}
