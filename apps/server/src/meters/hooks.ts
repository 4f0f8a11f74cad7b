import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import type { MeterRow } from './tables';

type Hook = (tx: Db, meter: MeterRow, nowMs: number) => Promise<unknown>;

/** What another domain does in the transaction that changes a meter; given the changed row. */
export interface MeterHooks {
  transferred?: Hook;
  /** The row stays for 30 days, and comes back with the same id if its owner adds it again. */
  deleted?: Hook;
  restored?: Hook;
  /** `createdAt` has moved to now. */
  historyRestarted?: Hook;
  zoneChanged?: Hook;
  /** After any `PATCH`. A hook that changes the row's columns changes them in `meter` too. */
  patched?: Hook;
  /** Before a site takes over the hardware of a meter that was just added, whose row then goes. */
  replacing?(tx: Db, site: MeterRow, added: MeterRow, nowMs: number): Promise<unknown>;
  /** The site has another serial, and maybe another kind. Nothing is known of its clamps. */
  replaced?: Hook;
  membersRemoved?(tx: Db, meter: MeterRow, userIds: string[]): Promise<unknown>;
}

declare module '../context' {
  interface ServerContext {
    meterHooks: readonly MeterHooks[];
  }
}

export async function runHooks(
  { meterHooks }: ServerContext,
  change: Exclude<keyof MeterHooks, 'membersRemoved' | 'replacing'>,
  tx: Db,
  meter: MeterRow,
  nowMs: number,
) {
  for (const hooks of meterHooks) await hooks[change]?.(tx, meter, nowMs);
}
