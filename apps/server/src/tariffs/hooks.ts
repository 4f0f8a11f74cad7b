import type { MeterHooks } from '../meters/hooks';
import { PriceHistory } from '../money/price-history';
import { readPriceHistory, setNeedsConfirmation, writeTariffs } from '../prices/tariff-store';

export const tariffHooks: MeterHooks = {
  transferred: (tx, { id }) => setNeedsConfirmation(tx, id, 1),
  deleted: async (tx, { id }) =>
    writeTariffs(tx, id, await readPriceHistory(tx, id), new PriceHistory([])),
};
