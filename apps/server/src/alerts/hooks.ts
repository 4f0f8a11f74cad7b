import type { Db } from '../db/database';
import type { MeterHooks } from '../meters/hooks';

async function forgetAlerts(tx: Db, meter: { id: string }) {
  await tx.deleteFrom('alertRules').where('meterId', '=', meter.id).execute();
  await tx.deleteFrom('alertEvents').where('meterId', '=', meter.id).execute();
}

export const alertHooks: MeterHooks = { transferred: forgetAlerts, deleted: forgetAlerts };
