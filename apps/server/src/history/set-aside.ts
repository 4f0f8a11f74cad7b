import type { SetAsideEnergy } from '@smart-meter/core/api/corrections';
import { HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { MAX_POWER_W } from '../ledger/fewest-faults';
import type { SetAside } from '../ledger/journal';
import type { MeterRow } from '../meters/tables';
import { spanOf } from './edits';
import { ALL_TIME, revise } from './revisions';
import { StoredHistory } from './stored-history';

const MAX_LISTED = 200;
/** A meter that has logged nothing for this long is not about to explain a step. */
const SILENT_AFTER_MS = HOUR_MS;

const powerWOf = ({ importWh, exportWh, solarWh, fromMs, toMs }: SetAside) =>
  (Math.max(importWh, exportWh, solarWh) * HOUR_MS) / Math.max(toMs - fromMs, QUARTER_HOUR_MS);

function stateOf(row: SetAside, history: StoredHistory, now: number): SetAsideEnergy['state'] {
  if (row.isCounted) return 'counted';
  if (powerWOf(row) > MAX_POWER_W) return 'impossible';
  const isLogging = now - (history.loggedUntilMs ?? 0) < SILENT_AFTER_MS;
  return isLogging && row.toMs > (history.ledger?.anchor.ts ?? 0) ? 'waiting' : 'set_aside';
}

function describe(row: SetAside, history: StoredHistory, now: number): SetAsideEnergy {
  const { fromMs, toMs, cause, importWh, exportWh, solarWh } = row;
  const [from, to] = [new Date(fromMs).toISOString(), new Date(toMs).toISOString()];
  const state = stateOf(row, history, now);
  return { id: `${toMs}-${cause}`, from, to, importWh, exportWh, solarWh, state };
}

/** Without what was never doubted, and what lies in erased time. */
export async function listSetAside(db: Db, meter: MeterRow, now: number) {
  const history = await StoredHistory.open(db, meter);
  const rows = await history
    .setAside()
    .where((row) => row.or([row('cause', '=', 'jump'), row('isCounted', '=', 0)]))
    .orderBy('toMs', 'desc')
    .limit(MAX_LISTED)
    .execute();
  return rows
    .filter(({ fromMs, toMs }) => !history.isErased(spanOf(fromMs, toMs)))
    .map((row) => describe(row, history, now));
}

export async function countSetAside(
  tx: Db,
  meter: MeterRow,
  id: string,
  counted: boolean,
  now: number,
) {
  const history = await StoredHistory.open(tx, meter);
  const toMs = Number(/^\d{1,15}(?=-)/.exec(id)?.[0] ?? -1);
  const rows = await history.setAside().where('toMs', '=', toMs).execute();
  const row = rows.find((each) => describe(each, history, now).id === id);
  if (!row) throw new ApiError('not_found', 'No such energy is set aside');
  const state = stateOf(row, history, now);
  if (counted && state === 'impossible') {
    throw new ApiError('conflict', 'This is more than any meter can measure');
  }
  if (counted && state === 'waiting') {
    throw new ApiError(
      'conflict',
      'The meter’s next entries may explain this; try again in an hour',
    );
  }

  const isCounted = counted ? 1 : 0;
  await tx
    .updateTable('energySetAside')
    .set({ isCounted })
    .where((each) => each.and({ meterId: meter.id, toMs, cause: row.cause }))
    .execute();
  await revise(tx, meter.id, history.hasImports ? ALL_TIME : spanOf(row.fromMs, toMs));
  return describe({ ...row, isCounted }, history, now);
}
