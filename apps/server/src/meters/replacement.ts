import { DAY_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import { type Db, lockRows } from '../db/database';
import { ApiError } from '../http/api-error';
import { requireMeter } from './guard';
import { runHooks } from './hooks';
import { announceChange, changeMeter, presentMeters, reconfigureMeter } from './meter-store';
import { storedSiteOf } from './site';
import type { MeterRow } from './tables';

/** Well within the 90 days of log that the new meter sends again for its new site. */
const MAX_AGE_DAYS = 30;

/**
 * Puts a newly added meter in the place of another. The site keeps its row, and takes the hardware
 * from the new one's, which goes. The old serial is then free.
 */
export async function replaceMeter(
  context: ServerContext,
  userId: string,
  siteId: string,
  newMeterId: string,
) {
  const now = context.clock.now();
  const { before, added, site } = await context.db.transaction().execute(async (tx) => {
    const [before, added] = await lockOldAndNewMeter(tx, userId, siteId, newMeterId);
    refuseUnfit(before, added, now);
    for (const hooks of context.meterHooks) await hooks.replacing?.(tx, before, added, now);
    await tx.deleteFrom('meters').where('id', '=', added.id).execute();
    const withHardware = await changeMeter(tx, before.id, hardwareOf(added, before));
    // How the phases are netted is a matter of the site's contract.
    const site = await reconfigureMeter(tx, withHardware, { netting: before.netting });
    await runHooks(context, 'replaced', tx, site, now);
    return { before, added, site };
  });
  for (const changed of [before, added, site]) announceChange(context, changed);
  return site;
}

/** In the order of their ids, as a log commit holds them. */
async function lockOldAndNewMeter(tx: Db, userId: string, siteId: string, newMeterId: string) {
  const hold = (id: string) => requireMeter(tx, userId, id, 'manage');
  await lockRows(
    tx,
    presentMeters(tx).where('id', 'in', [siteId, newMeterId]).orderBy('id'),
  ).execute();
  return [await hold(siteId), await hold(newMeterId)] as const;
}

function refuseUnfit(site: MeterRow, added: MeterRow, now: number) {
  if (site.id === added.id) {
    throw new ApiError('invalid_input', 'withMeterId: a meter cannot replace itself');
  }
  if (site.state === 'provisioning' || added.state === 'provisioning') {
    throw new ApiError('conflict', 'Finish the setup of both meters first');
  }
  if (added.createdAt < now - MAX_AGE_DAYS * DAY_MS) {
    const message = `The new meter has over ${MAX_AGE_DAYS} days of its own history; restart that first`;
    throw new ApiError('has_history', message);
  }
}

/** The clamps are set as on the new meter, where they may just have been checked. */
function hardwareOf(added: MeterRow, site: MeterRow): Partial<MeterRow> {
  const { serial, kind, firmware, invert, netting, hello, setupSession, pendingConfigStamp } =
    added;
  const { phaseOf, gridClamps, phasesInUse } = storedSiteOf(added);
  const isOtherKind = kind !== site.kind;
  const settings = {
    ...storedSiteOf(site),
    phaseOf,
    gridClamps,
    ...(isOtherKind && { phasesInUse }),
  };
  return {
    ...{ serial, kind, firmware, invert, netting, hello, setupSession, pendingConfigStamp },
    site: JSON.stringify(settings),
    ...(isOtherKind && { unmeteredSolar: added.unmeteredSolar }),
  };
}
