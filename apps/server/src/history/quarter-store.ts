import type { Db } from '../db/database';
import { QUARTERS_PER_DAY, utcDayOf } from '../calendar/dates';
import { QuarterSeries } from '../ledger/quarter-series';
import type { EnergyTables } from './tables';

const seriesOfDay = (day: number, bytes?: Buffer) =>
  new QuarterSeries(day * QUARTERS_PER_DAY, (day + 1) * QUARTERS_PER_DAY, bytes);

/** The measured quarter-hours from `start` up to `end`. Readers use `StoredHistory`. */
export async function readQuarters(db: Db, meterId: string, start: number, end: number) {
  const series = new QuarterSeries(start, end);
  if (start >= end) return series;
  const rows = await db
    .selectFrom('energyDays')
    .select(['day', 'quarters'])
    .where('meterId', '=', meterId)
    .where('day', '>=', utcDayOf(start))
    .where('day', '<=', utcDayOf(end - 1))
    .execute();
  for (const { day, quarters } of rows) series.overwriteWith(seriesOfDay(day, quarters));
  return series;
}

/** The rows that store `series`. `storedFirstDay` keeps what came before it on its first day. */
export function* toDayRows(meterId: string, series: QuarterSeries, storedFirstDay: Buffer | null) {
  const first = utcDayOf(series.start);
  for (let day = first; day <= utcDayOf(series.end - 1); day++) {
    const packed = seriesOfDay(day, (day === first && storedFirstDay) || undefined);
    packed.overwriteWith(series);
    yield { meterId, day, quarters: packed.bytes } satisfies EnergyTables['energyDays'];
  }
}
