import type { Granularity } from '@smart-meter/core/api/energy';
import type { PhaseHistory } from '@smart-meter/core/api/phases';
import { voltageLimits } from '@smart-meter/core/health/limits';
import { PHASES } from '@smart-meter/core/meter';
import {
  isoInstantOf,
  isoDateOf,
  QUARTERS_PER_DAY,
  QUARTERS_PER_HOUR,
  type DayRange,
} from '../calendar/dates';
import { calendarOf } from '../calendar/zone-calendar';
import type { Db } from '../db/database';
import { listPeriods } from '../energy/ranges';
import { StoredHistory } from '../history/stored-history';
import { siteOf } from '../meters/site';
import type { MeterRow } from '../meters/tables';
import { PhaseTally, visitPhases } from './phase-tally';

export function describeSupply(meter: MeterRow, { from, to }: DayRange) {
  const { nominalVolts } = siteOf(meter);
  const dates = { from: isoDateOf(from), to: isoDateOf(to) };
  return { timezone: meter.timezone, ...dates, nominalVolts, ...voltageLimits(nominalVolts) };
}

const sum = (values: readonly number[]) => values.reduce((total, each) => total + each, 0);

export async function phaseHistoryOf(
  db: Db,
  meter: MeterRow,
  granularity: Granularity,
  range: DayRange,
): Promise<PhaseHistory> {
  const calendar = calendarOf(meter.timezone);
  const { phasesInUse, fuseAmps } = siteOf(meter);
  const indexes = phasesInUse.map((phase) => PHASES.indexOf(phase));
  const newTallies = () => PHASES.map((phase) => new PhaseTally(phase));
  const inUse = ({ phase }: PhaseTally) => phasesInUse.includes(phase);
  const buckets = listPeriods(calendar, granularity, range).map((period) => ({
    period,
    suspect: false,
    tallies: newTallies(),
  }));
  const totals = newTallies();
  const loadByHour = PHASES.map(() => Array<number>(24).fill(0));

  let next = 0;
  const span = { start: calendar.startOf(range.from), end: calendar.startOf(range.to) };
  await visitPhases(db, meter.id, await StoredHistory.open(db, meter), span, indexes, (seen) => {
    const { quarter, phase } = seen;
    while (quarter >= (buckets[next]?.period.end ?? Infinity)) next++;
    const [bucket, hours] = [buckets[next], loadByHour[phase]];
    if (!bucket || !hours) return;
    bucket.tallies[phase]?.add(seen);
    totals[phase]?.add(seen);
    bucket.suspect ||= seen.isSuspect;
    if (seen.isSuspect) return;
    const hour = Math.floor(
      ((quarter + calendar.offsets.at(quarter)) % QUARTERS_PER_DAY) / QUARTERS_PER_HOUR,
    );
    const loadWh = (seen.importWh ?? 0) + (seen.solarWh ?? 0) - (seen.exportWh ?? 0);
    hours[hour] = (hours[hour] ?? 0) + Math.max(0, loadWh);
  });

  const allLoadWh = sum(loadByHour.flat());
  return {
    ...describeSupply(meter, range),
    fuseAmps,
    buckets: buckets.map(({ period: { start, end, days, label }, suspect, tallies }) => ({
      start: isoInstantOf(start),
      end: isoInstantOf(end),
      date: isoDateOf(days.from),
      label,
      suspect,
      phases: tallies.filter(inUse).map(({ figures }) => figures),
    })),
    totals: totals.filter(inUse).map((tally) => {
      const hours = loadByHour[PHASES.indexOf(tally.phase)] ?? [];
      return {
        ...tally.figures,
        loadShare: allLoadWh > 0 ? sum(hours) / allLoadWh : null,
        busiestHour: sum(hours) > 0 ? hours.indexOf(Math.max(...hours)) : null,
        maxAAt: tally.maxA.at,
      };
    }),
  };
}
