import { PHASES } from '@smart-meter/core/meter';
import { utcDayOf } from '../calendar/dates';
import type { Db } from '../db/database';
import type { Span } from '../ledger/quarter-series';
import { readPhaseDays } from './phase-day';

/** Each phase's solar energy in each of these spans, which are in order. */
export async function solarWhByPhase(db: Db, meterId: string, spans: readonly Span[]) {
  const [first, last] = [spans[0], spans.at(-1)];
  if (!first || !last) return [];
  const days = await readPhaseDays(db, meterId, utcDayOf(first.start), utcDayOf(last.end - 1));
  return spans.map(({ start, end }) =>
    PHASES.map((_, phase) => {
      let solarWh = 0;
      for (let quarter = start; quarter < end && days.size > 0; quarter++) {
        solarWh += days.get(utcDayOf(quarter))?.get(quarter, phase, 'solarWh') ?? 0;
      }
      return solarWh;
    }),
  );
}
