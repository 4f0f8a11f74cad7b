import type { Meter } from '@smart-meter/core/api/meters';
import { currentTariff } from '../history';
import { tariffService } from '../services/tariff.service';
import type { TariffPrices } from '../schemas/tariff.schema';
import { usePriceHistory } from './usePriceHistory';
import { useTariffForm } from './useTariffForm';
import { useTariffMutation } from './useTariffMutation';

/** The tariff step of a meter that is being added. It may have come with prices already. */
export function useSimpleTariff(meter: Meter) {
  const current = currentTariff(usePriceHistory(meter.id).data);
  const form = useTariffForm(meter, current);
  const { isDirty } = form.formState;
  const write = useTariffMutation(meter.id, (id, prices: TariffPrices) =>
    isDirty ? tariffService.save(id, prices) : tariffService.confirm(id),
  );

  /** An untouched, empty form is skipped. False when a field is wrong or the server refused. */
  const save = () =>
    new Promise<boolean>((resolve) => {
      if (!isDirty && !current) return resolve(true);
      const fail = () => resolve(false);
      void form.handleSubmit(
        (prices) => write.mutate(prices, { onSuccess: () => resolve(true), onError: fail }),
        fail,
      )();
    });

  return {
    fields: { control: form.control, currencyLocked: current !== undefined },
    isDirty,
    isSaving: write.isPending,
    error: write.error,
    save,
  };
}
