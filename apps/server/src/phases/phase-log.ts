import { DAY_MS, HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS, SECOND_MS } from '@smart-meter/core/clock';
import type { PhaseEntry, ReceivedEntry } from '@smart-meter/core/link/meter-link';
import { hasSolar, phasesOf } from '@smart-meter/core/meter';
import { quarterAt, utcDayOf } from '../calendar/dates';
import { batchesOf, type Db } from '../db/database';
import type { LogChange, LogListener } from '../history/log-writer';
import type { MeterHooks } from '../meters/hooks';
import { PhaseDay, type PhaseField, readPhaseDays } from './phase-day';
import type { PhaseTables } from './tables';

interface Anchor extends Pick<ReceivedEntry, 'ts' | 'epoch' | 'phases'> {
  /** A recent leap in time, which a wrong clock may have made. */
  leap?: { from: Anchor; untilMs: number };
}

const REGISTERS = ['importWh', 'exportWh', 'solarWh'] as const;
/** A meter's clock may run this far ahead. */
const MAX_LEAD_MS = 5 * MINUTE_MS;
/** Energy is spread over a gap up to this long, and extremes are dated within one up to that. */
const LONGEST_GAP = { energy: 7 * DAY_MS, extremes: HOUR_MS };

/** The entries whose time can be true. */
export const datedEntries = ({ notBefore, entries }: LogChange, now: number) =>
  entries.filter(({ ts }) => ts >= notBefore && ts <= now + MAX_LEAD_MS);

/** Books the time between two entries onto the quarter-hours that it touches. */
function book(
  dayOf: (quarter: number) => PhaseDay,
  anchor: Anchor | undefined,
  entry: ReceivedEntry,
  { meter }: LogChange,
) {
  const cutAt = entry.offAt ?? Infinity;
  const to = anchor && cutAt >= anchor.ts ? Math.min(cutAt, entry.ts) : entry.ts;
  const isJoined = anchor !== undefined && to - anchor.ts <= LONGEST_GAP.energy;
  const from = isJoined ? Math.min(anchor.ts, to - 1) : to - 1;
  const hasExtremes = isJoined && to - from <= LONGEST_GAP.extremes;

  entry.phases?.slice(0, phasesOf(meter.kind).length).forEach((figures, phase) => {
    const before = isJoined && anchor.epoch === entry.epoch ? anchor.phases?.[phase] : undefined;
    for (let quarter = quarterAt(from); quarter * QUARTER_HOUR_MS < to; quarter++) {
      const start = Math.max(from, quarter * QUARTER_HOUR_MS);
      const end = Math.min(to, (quarter + 1) * QUARTER_HOUR_MS);
      const day = dayOf(quarter);
      for (const register of hasSolar(meter.kind) ? REGISTERS : REGISTERS.slice(0, 2)) {
        const stepWh = (figures[register] ?? NaN) - (before?.[register] ?? NaN);
        if (!(stepWh >= 0)) continue;
        const upTo = (ms: number) => Math.round((stepWh * (ms - from)) / (to - from));
        day.set(
          quarter,
          phase,
          register,
          (day.get(quarter, phase, register) ?? 0) + upTo(end) - upTo(start),
        );
      }
      if (hasExtremes) mergeExtremes(day, quarter, phase, figures, (end - start) / SECOND_MS);
      else if (end === to)
        mergeExtremes(day, quarter, phase, figures, (to - quarter * QUARTER_HOUR_MS) / SECOND_MS);
    }
  });
}

function mergeExtremes(
  day: PhaseDay,
  quarter: number,
  phase: number,
  figures: PhaseEntry,
  seconds: number,
) {
  const merge = (
    field: PhaseField,
    value: number | undefined,
    pick: (one: number, other: number) => number,
  ) => {
    if (value === undefined) return;
    day.set(quarter, phase, field, pick(value * 10, day.get(quarter, phase, field) ?? value * 10));
  };
  const earlier = day.get(quarter, phase, 'seconds') ?? 0;
  merge('minDv', figures.minV, Math.min);
  merge('maxDv', figures.maxV, Math.max);
  merge('maxDa', figures.maxA, Math.max);
  merge(
    'meanDv',
    figures.meanV,
    (added, known) => (added * seconds + known * earlier) / (seconds + earlier),
  );
  if (figures.meanV !== undefined) day.set(quarter, phase, 'seconds', earlier + seconds);
}

/** A leap is remembered for as long as it lasted. */
function anchorAfter(before: Anchor | undefined, { ts, epoch, phases }: ReceivedEntry): Anchor {
  const leapMs = before?.leap ? before.leap.untilMs - before.leap.from.ts : 0;
  if (before?.leap && ts < before.leap.untilMs + leapMs)
    return { ts, epoch, phases, leap: before.leap };
  const hasLeapt = before && ts - before.ts > LONGEST_GAP.extremes;
  const leap = hasLeapt ? { from: { ...before, leap: undefined }, untilMs: ts } : undefined;
  return { ts, epoch, phases, leap };
}

/** Forgets what was booked after this time, both in the database and in the `days` to be written. */
async function takeBack(tx: Db, meterId: string, days: Map<number, PhaseDay>, afterMs: number) {
  const quarter = Math.ceil(afterMs / QUARTER_HOUR_MS);
  const day = utcDayOf(quarterAt(afterMs - 1));
  const kept = days.get(day) ?? (await readPhaseDays(tx, meterId, day, day)).get(day);
  if (utcDayOf(quarter) === day) kept?.clearFrom(quarter);
  if (kept) days.set(day, kept);
  for (const later of days.keys()) if (later > day) days.delete(later);
  await tx.deleteFrom('phaseDays').where('meterId', '=', meterId).where('day', '>', day).execute();
}

async function storePhases(tx: Db, allChanges: readonly LogChange[], now: number) {
  const changes = allChanges.filter(({ entries }) => entries.some(({ phases }) => phases));
  if (changes.length === 0) return;
  // Only the day that an anchor's last quarter-hour lies in, and the next, can change.
  const rows = await tx
    .selectFrom('phaseAnchors as anchors')
    .leftJoin('phaseDays as days', (join) =>
      join.onRef('days.meterId', '=', 'anchors.meterId').onRef('days.day', '>=', 'anchors.openDay'),
    )
    .select(['anchors.meterId', 'entry', 'day', 'quarters'])
    .where(
      'anchors.meterId',
      'in',
      changes.map(({ meter }) => meter.id),
    )
    .execute();

  const anchors: PhaseTables['phaseAnchors'][] = [];
  const dayRows: PhaseTables['phaseDays'][] = [];
  for (const change of changes) {
    const meterId = change.meter.id;
    let stored = rows.filter((row) => row.meterId === meterId);
    const days = new Map<number, PhaseDay>();
    const dayOf = (quarter: number) => {
      const day = utcDayOf(quarter);
      const open =
        days.get(day) ?? new PhaseDay(stored.find((row) => row.day === day)?.quarters ?? undefined);
      days.set(day, open);
      return open;
    };
    let anchor = stored[0] && (JSON.parse(stored[0].entry) as Anchor);
    for (const entry of datedEntries(change, now)) {
      if (anchor?.leap && entry.ts > anchor.leap.from.ts && entry.ts < anchor.leap.untilMs) {
        anchor = anchor.leap.from;
        await takeBack(tx, meterId, days, anchor.ts);
        stored = [];
      }
      if (!entry.phases || entry.ts < (anchor?.ts ?? 0)) continue;
      // No difference is taken across a change of meter, or its time out of the account.
      book(dayOf, anchor && anchor.ts >= change.notBefore ? anchor : undefined, entry, change);
      anchor = anchorAfter(anchor, entry);
    }
    if (!anchor) continue;
    anchors.push({
      meterId,
      entry: JSON.stringify(anchor),
      openDay: utcDayOf(quarterAt(anchor.ts - 1)),
    });
    for (const [day, { bytes }] of days) dayRows.push({ meterId, day, quarters: bytes });
  }

  for (const batch of batchesOf(anchors)) {
    await tx
      .insertInto('phaseAnchors')
      .values(batch)
      .onConflict((conflict) =>
        conflict.column('meterId').doUpdateSet((row) => ({
          entry: row.ref('excluded.entry'),
          openDay: row.ref('excluded.openDay'),
        })),
      )
      .execute();
  }
  for (const batch of batchesOf(dayRows)) {
    await tx
      .insertInto('phaseDays')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['meterId', 'day'])
          .doUpdateSet((row) => ({ quarters: row.ref('excluded.quarters') })),
      )
      .execute();
  }
}

export const phaseLog: LogListener = { inCommit: storePhases };

export const phaseHooks: MeterHooks = {
  async historyRestarted(tx, { id }) {
    await tx.deleteFrom('phaseDays').where('meterId', '=', id).execute();
    await tx.deleteFrom('phaseAnchors').where('meterId', '=', id).execute();
  },
};
