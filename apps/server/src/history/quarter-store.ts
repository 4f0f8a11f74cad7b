import { QUARTERS_PER_DAY, utcDayOf } from '../calendar/dates';
import type { Db } from '../db/database';
import { QUARTER_BYTES, QuarterSeries } from '../ledger/quarter-series';
import type { EnergyTables } from './tables';

export type DayRow = EnergyTables['energyDays'];

const DAY_BYTES = QUARTERS_PER_DAY * QUARTER_BYTES;
/** After a day's quarter-hours: a byte for the place of each that has a deficit, and 32 bits of Wh. */
const DEFICIT_BYTES = 5;

function seriesOfDay(day: number, bytes?: Buffer) {
  const start = day * QUARTERS_PER_DAY;
  const series = new QuarterSeries(start, start + QUARTERS_PER_DAY, bytes);
  for (let at = DAY_BYTES; bytes && at < bytes.length; at += DEFICIT_BYTES) {
    series.addDeficit(start + bytes.readUInt8(at), bytes.readUInt32LE(at + 1));
  }
  return series;
}

function bytesOfDay({ start, bytes, deficits }: QuarterSeries) {
  if (!deficits) return bytes;
  const suffix = Buffer.alloc(deficits.size * DEFICIT_BYTES);
  [...deficits].forEach(([quarter, deficitWh], index) => {
    suffix.writeUInt32LE(deficitWh, suffix.writeUInt8(quarter - start, index * DEFICIT_BYTES));
  });
  return Buffer.concat([bytes, suffix]);
}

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

export async function readDay(db: Db, meterId: string, day: number) {
  const row = await db
    .selectFrom('energyDays')
    .select('quarters')
    .where((each) => each.and({ meterId, day }))
    .executeTakeFirst();
  return row?.quarters;
}

/** The rows that store `series` as the newest. `storedFirstDay` keeps what came before it on that day. */
export function* toDayRows(meterId: string, series: QuarterSeries, storedFirstDay?: Buffer | null) {
  const first = utcDayOf(series.start);
  for (let day = first; day <= utcDayOf(series.end - 1); day++) {
    const packed = seriesOfDay(day);
    if (day === first && storedFirstDay) {
      packed.overwriteWith(seriesOfDay(day, storedFirstDay));
      packed.overwriteWith(new QuarterSeries(series.end, packed.end));
    }
    packed.overwriteWith(series);
    yield { meterId, day, quarters: bytesOfDay(packed) } satisfies DayRow;
  }
}

export async function writeDays(tx: Db, rows: DayRow[]) {
  if (rows.length === 0) return;
  await tx
    .insertInto('energyDays')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['meterId', 'day'])
        .doUpdateSet((row) => ({ quarters: row.ref('excluded.quarters') })),
    )
    .execute();
}

export async function deleteDaysAfter(tx: Db, meterId: string, day: number) {
  await tx.deleteFrom('energyDays').where('meterId', '=', meterId).where('day', '>', day).execute();
}
