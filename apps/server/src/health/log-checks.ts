import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { isVoltageKind } from '@smart-meter/core/health/finding-book';
import { nominalVoltsOf, sensedVoltsClass } from '@smart-meter/core/health/nominal-volts';
import { isFault } from '@smart-meter/core/health/observations';
import { judgeEntryVolts } from '@smart-meter/core/health/voltage-rules';
import { hasSolar } from '@smart-meter/core/meter';
import { BatchQueue } from '../background/batch-queue';
import { calendarOf } from '../calendar/zone-calendar';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import type { LogChange, LogListener } from '../history/log-writer';
import { healthOf } from '../meters/site';
import { datedEntries } from '../phases/phase-log';
import { announceHealth } from './announce';
import { chooseVoltsClasses, openHealth, saveHealths, type HealthNews } from './health-store';
import { judgeLoggedDays } from './judge-days';
import { judgedSiteOf } from './judged-site';

/**
 * Voltage and power cuts are judged in the log's own commit, as an entry comes only once. Whole
 * days are judged after it, and before the meter's acknowledgement.
 */
export function checkLogs(context: ServerContext): LogListener {
  const untold = new WeakMap<LogChange, HealthNews>();
  const queue = new BatchQueue<{ change: LogChange; done(): void }>({
    size: 32,
    async work(items) {
      await judgeLoggedDays(
        context,
        items.map(({ change }) => change.meter),
      );
      for (const { done } of items) done();
    },
    onError: (_, items) => items.forEach(({ done }) => done()),
  });

  return {
    async inCommit(tx, changes, now) {
      for (const change of changes) {
        const news = await judgeSupply(tx, change, now);
        if (news) untold.set(change, news);
      }
    },
    afterCommit(change) {
      const news = untold.get(change);
      const jobs = [
        ...(news ? [announceHealth(context, news)] : []),
        ...(hasDaysToJudge(change)
          ? [new Promise<void>((done) => queue.add({ change, done }))]
          : []),
      ];
      return jobs.length > 0 ? Promise.all(jobs) : undefined;
    },
  };
}

function hasDaysToJudge({ meter, start, end }: LogChange) {
  if (!hasSolar(meter.kind)) return false;
  const calendar = calendarOf(meter.timezone);
  const endsDay =
    calendar.dayAt((end - 1) * QUARTER_HOUR_MS) > calendar.dayAt(start * QUARTER_HOUR_MS);
  return (
    endsDay || (meter.attentionRank > 0 && healthOf(meter).attention.includes('solar_stopped'))
  );
}

/** A sound supply, which nearly every message shows, costs no statement. */
async function judgeSupply(tx: Db, change: LogChange, now: number) {
  const { meter, notBefore, previousTs } = change;
  if (!change.entries.some(({ phases, offAt }) => phases || offAt !== undefined)) return undefined;
  const entries = datedEntries(change, now);
  const stored = judgedSiteOf(meter);
  const voltsClass = stored.choosesVoltsClass ? firstVoltsClass(entries) : undefined;
  const site = { ...stored, nominalVolts: nominalVoltsOf(stored.nominalVolts, voltsClass) };
  const tsBefore = (index: number) => entries[index - 1]?.ts ?? previousTs;
  const means = entries.map((entry, index) => judgeEntryVolts(entry, tsBefore(index), site));
  // A meter that was off since the factory, or that logged after it "went off", had no power cut.
  const cuts = entries.flatMap(({ offAt = -Infinity, ts }, index) =>
    offAt >= Math.max(notBefore, tsBefore(index) ?? 0) && offAt < ts ? { offAt, ts } : [],
  );
  const isNews =
    cuts.length > 0 ||
    site.nominalVolts !== stored.nominalVolts ||
    means.some((observations) => observations.some(({ verdict }) => isFault(verdict))) ||
    (meter.attentionRank > 0 && healthOf(meter).attention.some(isVoltageKind));
  if (!isNews) return undefined;

  await chooseVoltsClasses(tx, [[meter, voltsClass]]);
  const health = await openHealth(tx, meter, now);
  for (const observations of means) if (observations.length > 0) health.observe(observations, now);
  for (const { offAt, ts } of cuts) health.book.addPowerCut(offAt, ts, now);
  return saveHealths(tx, [health]);
}

function firstVoltsClass(entries: LogChange['entries']) {
  for (const { phases = [] } of entries) {
    const voltsClass = sensedVoltsClass(phases.map(({ meanV = 0 }) => meanV));
    if (voltsClass) return voltsClass;
  }
  return undefined;
}
