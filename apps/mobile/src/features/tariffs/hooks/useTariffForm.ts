import { zodResolver } from '@hookform/resolvers/zod';
import type { Meter } from '@smart-meter/core/api/meters';
import type { Tariff } from '@smart-meter/core/api/tariffs';
import { useForm } from 'react-hook-form';
import { useMe } from '@/features/account/hooks/useMe';
import { draftOf, tariffFormSchema } from '../schemas/tariff.schema';

/** The form follows `tariff` as it loads or changes, except in fields that the user has edited. */
export function useTariffForm(meter: Meter, tariff: Tariff | undefined) {
  const userCurrency = useMe().data?.currency ?? 'EUR';
  return useForm({
    resolver: zodResolver(tariffFormSchema),
    values: draftOf(meter, tariff, userCurrency),
    resetOptions: { keepDirtyValues: true },
  });
}

export type TariffForm = ReturnType<typeof useTariffForm>;
