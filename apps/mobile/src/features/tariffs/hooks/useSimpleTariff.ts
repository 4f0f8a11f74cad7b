import type { Meter } from '@smart-meter/core/api/meters';
import { useWatch } from 'react-hook-form';
import { currentTariff } from '../history';
import { tariffService } from '../services/tariff.service';
import type { TariffPrices } from '../schemas/tariff.schema';
import { usePriceHistory } from './usePriceHistory';
import { useTariffForm } from './useTariffForm';
import { useTariffMutation } from './useTariffMutation';

/** The tariff step of a meter that is being added. It may have come with prices already. */
export function useSimpleTariff(meter: Meter) {
  const current = currentTariff(usePriceHistory(meter.id).data);
  const { control, handleSubmit, isDirty } = useTariffForm(meter, current);
  const currency = useWatch({ control, name: 'currency' });
  const write = useTariffMutation(meter.id, (id, prices: TariffPrices) =>
    isDirty ? tariffService.save(id, prices) : tariffService.confirm(id),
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
    fields: { control, currencyLocked: currency === current?.currency },
    isDirty,
    isSaving: write.isPending,
    error: write.error,
    validate,
    save,
  };
}
