import { sql } from 'kysely';
import type { Db } from '../db/database';
import { deleteSomeChunks } from './layers';

/** Erasing this many takes a few milliseconds, since SQLite overwrites them. */
const ROWS_PER_TURN = 400;
const TIME_COLUMNS = { energyDays: 'day', energyMonths: 'month' };

/** Erases a turn's worth of the meters' days, roll-ups and imports, and tells whether there may be more. */
export async function eraseSomeHistory(tx: Db, meterIds: string[]) {
  if (meterIds.length === 0) return false;
  for (const [name, time] of Object.entries(TIME_COLUMNS)) {
    const [table, key] = [sql.id(name), sql`"meterId", ${sql.id(time)}`];
    const { numAffectedRows } = await sql`
      delete from ${table} where (${key}) in (
        select ${key} from ${table} where "meterId" in (${sql.join(meterIds)}) limit ${ROWS_PER_TURN}
      )`.execute(tx);
    if (Number(numAffectedRows) === ROWS_PER_TURN) return true;
  }
  const edits = tx.selectFrom('historyEdits').select('id').where('meterId', 'in', meterIds);
  return deleteSomeChunks(tx, edits.$asScalar());
}
