import type { Finding, Health } from '@smart-meter/core/api/health';
import {
  checksFor,
  questionOf,
  questionsFor,
  remedyOf,
  summaryOf,
  worstFirst,
} from '@smart-meter/core/health/checks';
import type { FindingRecord } from '@smart-meter/core/health/finding-book';
import type { SiteHealth } from '@smart-meter/core/health/site-health';
import type { ServerContext } from '../context';
import { MeterHistory, type LiveReadings } from '../energy/meter-history';
import type { SeenMeter } from '../meters/guard';
import { shareOf } from '../money/amounts';
import { isSuspect } from './health-store';
import { judgedSiteOf } from './judged-site';

const PRICED_DAYS = 30;

export const instantOf = (ms: number) => new Date(ms).toISOString();

/** Lost solar is worth what the site's solar saved in the month before the loss. */
async function costOf(history: MeterHistory, { from, figures: { lostWhPerDay } }: FindingRecord) {
  if (!lostWhPerDay || history.currency === null) return null;
  const to = history.calendar.dayAt(from);
  const range = { from: to - PRICED_DAYS, to };
  const billing = await history.billing(range);
  const { solarWh } = billing.tally(range);
  return solarWh > 0
    ? history.money(shareOf(billing.money(range).savings, lostWhPerDay, solarWh))
    : null;
}

export async function describeFindings(
  context: ServerContext,
  live: LiveReadings,
  meter: SeenMeter,
  records: readonly FindingRecord[],
) {
  const site = judgedSiteOf(meter);
  const hasCosts = records.some(({ figures }) => figures.lostWhPerDay);
  const history = hasCosts ? await MeterHistory.open(context, meter, live) : undefined;
  const findings: Finding[] = [];
  for (const record of records) {
    const { id, kind, phases, clamp, status, dismissed, figures } = record;
    const costPerDay = history ? await costOf(history, record) : null;
    findings.push({
      id,
      kind,
      phases,
      from: instantOf(record.from),
      to: record.to === null ? null : instantOf(record.to),
      detectedAt: instantOf(record.detectedAt),
      clamp,
      status,
      dismissed,
      suspect: isSuspect(record),
      remedy: remedyOf(record, site),
      question: questionOf(record, site),
      volts: figures.volts ?? null,
      lostShare: figures.lostShare ?? null,
      lostWhPerDay: figures.lostWhPerDay ?? null,
      costPerDay,
      currency: costPerDay === null ? null : (history?.currency ?? null),
      exportWh: figures.exportWh ?? null,
      solarWh: figures.solarWh ?? null,
    });
  }
  return findings;
}

export const describeHealth = async (
  context: ServerContext,
  live: LiveReadings,
  meter: SeenMeter,
  health: SiteHealth,
): Promise<Health> => ({
  ...summaryOf(health),
  checks: checksFor(health),
  questions: questionsFor(health),
  findings: await describeFindings(context, live, meter, worstFirst(health.book.open)),
});
