import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { quarterAt } from '../../calendar/dates';
import type { Site } from '../../energy/testing/site';
import { HAS_DATA, IS_GUESSED, STARTS_GAP } from '../../ledger/quarter-series';
import type { TestServer } from '../../testing/test-server';
import { type LayerRows, storeLayer } from '../layers';
import { StoredHistory } from '../stored-history';

const SHOWN_FLAGS = ~(STARTS_GAP | IS_GUESSED);

/** Rows of `length` quarter-hours each, one after the other. */
export function rowsFrom(start: number, length: number, wh: number[]): LayerRows {
  const starts = Int32Array.from(wh, (_, index) => start + index * length);
  return { starts, ends: starts.map((each) => each + length), wh: Uint32Array.from(wh) };
}

/** An import and some energy set aside, in measured time, where neither changes a figure. */
export async function addSampleHistory(
  { context, db }: TestServer,
  meterId: string,
  fromMs: number,
) {
  await storeLayer(context, meterId, 'file', { importWh: rowsFrom(quarterAt(fromMs) + 1, 1, [7]) });
  const jump = { cause: 'jump', importWh: 65_536, exportWh: 0, solarWh: 0, isCounted: 0 } as const;
  await db
    .insertInto('energySetAside')
    .values({ meterId, fromMs, toMs: fromMs + QUARTER_HOUR_MS, ...jump })
    .execute();
}

/** Each quarter-hour of a site as every reader sees it. */
export async function readSite({ server, meter }: Site, start: number, end: number) {
  const row = server.db.selectFrom('meters').selectAll().where('id', '=', meter.id);
  const history = await StoredHistory.open(server.db, await row.executeTakeFirstOrThrow());
  const series = await history.quarters(start, end);
  return Array.from({ length: end - start }, (_, index) => {
    const [importWh, exportWh, solarWh, flags] = series.values(start + index);
    return { importWh, exportWh, solarWh, flags: flags & HAS_DATA ? flags & SHOWN_FLAGS : 0 };
  });
}
