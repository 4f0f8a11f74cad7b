import type { MeterHooks } from '../meters/hooks';
import { clearAmounts, deleteTariffs, setNeedsConfirmation } from './tariff-store';

export const tariffHooks: MeterHooks = {
  transferred: (tx, meter) => setNeedsConfirmation(tx, meter.id, 1),
  async deleted(tx, meter) {
    const { numDeletedRows } = await deleteTariffs(tx, meter.id).executeTakeFirstOrThrow();
    if (numDeletedRows) await clearAmounts(tx, meter.id);
  },
};
