import type { Meter } from '@smart-meter/core/api/meters';
import type { TariffInput } from '@smart-meter/core/api/tariffs';
import { currentTariff } from '../history';
import { tariffService } from '../services/tariff.service';
import { usePriceHistory } from './usePriceHistory';
import { useTariffForm } from './useTariffForm';
import { useTariffMutation } from './useTariffMutation';

/** The tariff step of a meter that is being added. It may have come with prices already. */
export function useSimpleTariff(meter: Meter) {
  const history = usePriceHistory(meter.id).data;
  const current = currentTariff(history);
  // A meter that was added again has the prices of its past, and another currency would erase them.
  const storedCurrency = history?.[0]?.currency;
  const { control, handleSubmit, isDirty, setCurrency } = useTariffForm(meter, {
    currency: storedCurrency,
    importPrice: current?.importPrice,
    exportPrice: current?.exportPrice,
  });
  // Whatever else the tariff has stays in force.
  const write = useTariffMutation(
    meter.id,
    (id, { currency, importPrice, exportPrice }: TariffInput) =>
      isDirty
        ? tariffService.save(id, { currency, importPrice, exportPrice })
        : tariffService.confirm(id),
  );

  /** Marks the wrong fields, and saves nothing. */
  async function validate() {
    let isValid = !isDirty && !current;
    if (!isValid) await handleSubmit(() => void (isValid = true))();
    return isValid;
  }

  /** An untouched, empty form is skipped. False when a field is wrong or the server refused. */
  const save = () =>
    new Promise<boolean>((resolve) => {
      if (!isDirty && !current) return resolve(true);
      const fail = () => resolve(false);
      void handleSubmit(
        (prices) => write.mutate(prices, { onSuccess: () => resolve(true), onError: fail }),
        fail,
      )();
    });

  return {
    fields: { control, setCurrency, currencyLocked: storedCurrency !== undefined },
    cameWithPrices: current !== undefined,
    isDirty,
    isSaving: write.isPending,
    error: write.error,
    validate,
    save,
  };
}
