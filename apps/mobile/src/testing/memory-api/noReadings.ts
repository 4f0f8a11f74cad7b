import type { Bucket, Buckets, BucketsQuery, PeriodSummary } from '@smart-meter/core/api/energy';
import type { Insights } from '@smart-meter/core/api/insights';
import { DAY_MS } from '@smart-meter/core/clock';
import { hasSolar } from '@smart-meter/core/meter';
import { ownMeter, type Call } from './state';

// What the server says of a meter in UTC that has neither readings nor a tariff.

const ENERGY = { consumedWh: 0, solarWh: 0, importWh: 0, exportWh: 0 };
const TOTALS = { ...ENERGY, cost: null, earnings: null, savings: null };
const PERIOD = { coverage: 'none', standingCharge: null } as const;

/** For each granularity: where its label and its enclosing period end in an ISO instant. */
const GRANULARITIES = {
  quarter_hour: {
    label: [11, 16],
    within: 10,
    step: (at: Date) => at.setUTCMinutes(at.getUTCMinutes() + 15),
  },
  hour: { label: [11, 13], within: 10, step: (at: Date) => at.setUTCHours(at.getUTCHours() + 1) },
  day: { label: [8, 10], within: 7, step: (at: Date) => at.setUTCDate(at.getUTCDate() + 1) },
  month: { label: [5, 7], within: 4, step: (at: Date) => at.setUTCMonth(at.getUTCMonth() + 1) },
};

const dateOf = (ms: number) => new Date(ms).toISOString().slice(0, 10);
const startOfPresent = (within: number) => dateOf(Date.parse(dateOf(Date.now()).slice(0, within)));
const calendarOf = (call: Call) => ({
  timezone: ownMeter(call).timezone,
  currency: null,
  today: dateOf(Date.now()),
  firstDate: null,
  hasSolar: ownMeter(call).kind === 'solar_6ch',
});

export function bucketsWithoutReadings(call: Call, query: BucketsQuery): Buckets {
  const { label, within, step } = GRANULARITIES[query.granularity];
  const { from = startOfPresent(within), to } = query;
  const at = new Date(from);
  const buckets: Bucket[] = [];
  while (to ? dateOf(+at) < to : dateOf(+at).startsWith(from.slice(0, within))) {
    const start = at.toISOString();
    step(at);
    const names = { date: start.slice(0, 10), label: start.slice(...label) };
    buckets.push({ start, end: at.toISOString(), ...names, coverage: 'none', ...TOTALS });
  }
  return { ...calendarOf(call), ...PERIOD, from, to: dateOf(+at), buckets, totals: TOTALS };
}

export function insightsWithoutReadings(call: Call): Insights {
  const since = (from: string): PeriodSummary => ({
    ...PERIOD,
    ...TOTALS,
    from,
    to: dateOf(Date.now() + DAY_MS),
    solarToHomeWh: hasSolar(ownMeter(call).kind) ? 0 : null,
    solarUsedSavings: null,
    netCost: null,
    costWithoutSolar: null,
    selfConsumption: null,
    solarShare: null,
  });
  return {
    ...calendarOf(call),
    lifetime: since(startOfPresent(10)),
    dayToDate: since(startOfPresent(10)),
    monthToDate: since(startOfPresent(7)),
    yearToDate: since(startOfPresent(4)),
    monthComparison: { span: null, lastMonthTotal: { ...ENERGY, coverage: 'none' } },
    cumulative: null,
    typicalDay: null,
    solarByMonth: null,
    bestDay: null,
    alwaysOn: null,
    payback: null,
    co2AvoidedGrams: null,
  };
}
