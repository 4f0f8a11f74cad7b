import { zodResolver } from '@hookform/resolvers/zod';
import type { Meter } from '@smart-meter/core/api/meters';
import type { Tariff } from '@smart-meter/core/api/tariffs';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useMe } from '@/features/account';
import { draftOf, tariffFormSchema } from '../schemas/tariff.schema';

/** The form follows `tariff` as it loads or changes, until the user edits it. */
export function useTariffForm(meter: Meter, tariff: Tariff | undefined) {
  const userCurrency = useMe().data?.currency ?? 'EUR';
  const draft = draftOf(meter, tariff, userCurrency);
  const form = useForm({ resolver: zodResolver(tariffFormSchema), defaultValues: draft });
  const { isDirty } = useFormState({ control: form.control });

  const follow = useEffectEvent(() => isDirty || form.reset(draft));
  const stored = JSON.stringify(draft);
  useEffect(() => void follow(), [stored]);
  return { control: form.control, handleSubmit: form.handleSubmit, isDirty };
}

export type TariffForm = ReturnType<typeof useTariffForm>;
