import type { MeterHooks } from '../meters/hooks';
import { deleteTariffs, setNeedsConfirmation } from './tariff-store';

export const tariffHooks: MeterHooks = {
  transferred: (tx, meter) => setNeedsConfirmation(tx, meter.id, 1),
  deleted: (tx, meter) => deleteTariffs(tx, meter.id).execute(),
};
