import { alertHooks } from '../alerts/hooks';
import type { Db } from '../db/database';
import { energyHooks } from '../history/hooks';
import { tariffHooks } from '../tariffs/hooks';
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
}

const domains: MeterHooks[] = [alertHooks, energyHooks, tariffHooks];

export async function runHooks(change: keyof MeterHooks, tx: Db, meter: MeterRow, nowMs: number) {
  for (const hooks of domains) await hooks[change]?.(tx, meter, nowMs);
}
