import { zodResolver } from '@hookform/resolvers/zod';
import type { Meter } from '@smart-meter/core/api/meters';
import { useForm } from 'react-hook-form';
import { useUpdateMeter } from '@/features/meters/hooks/useUpdateMeter';
import { useSimpleTariff } from '@/features/tariffs';
import { meterDetailsSchema } from '../schemas/details.schema';

/** The last step's two forms. Neither is saved while one has a wrong field. */
export function useMeterDetails(meter: Meter, onSaved: (checkNext: boolean) => void) {
  const update = useUpdateMeter(meter.id);
  const tariff = useSimpleTariff(meter);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(meterDetailsSchema),
    defaultValues: { name: meter.name, timezone: meter.timezoneAssumed ? '' : meter.timezone },
  });

  const save = ({ withTariff = true, checkNext = false } = {}) =>
    handleSubmit(async (details) => {
      if (withTariff && !(await tariff.validate())) return;
      // The zone goes first: it decides which day the tariff starts on.
      update.mutate(details, {
        onSuccess: async () => {
          reset(details);
          if (!withTariff || (await tariff.save())) onSaved(checkNext);
        },
      });
    })();

  return {
    control,
    tariff,
    isDirty: formState.isDirty || tariff.isDirty,
    isSaving: update.isPending || tariff.isSaving,
    error: update.error ?? tariff.error,
    save,
  };
}
