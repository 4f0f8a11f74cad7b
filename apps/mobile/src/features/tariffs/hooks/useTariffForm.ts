import { zodResolver } from '@hookform/resolvers/zod';
import type { Meter } from '@smart-meter/core/api/meters';
import type { TariffInput } from '@smart-meter/core/api/tariffs';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, useFormState, type FieldPath } from 'react-hook-form';
import { useMe } from '@/features/account';
import { withCurrency } from '../form/currencyChange';
import { canExport, draftOf, type StoredTerms, type TariffDraft } from '../form/draft';
import { refusalsOf } from '../form/refusals';
import { tariffFormSchema } from '../form/tariff.schema';

/** The form follows `known` as it loads or changes, until the user edits it. */
export function useTariffForm(meter: Meter, known: Partial<StoredTerms> | undefined) {
  const userCurrency = useMe().data?.currency ?? 'EUR';
  const draft = draftOf({
    ...known,
    currency: known?.currency ?? userCurrency,
    exportPrice: known?.exportPrice ?? (canExport(meter) ? undefined : '0'),
  });
  const form = useForm<TariffDraft, unknown, TariffInput>({
    resolver: zodResolver(tariffFormSchema),
    defaultValues: draft,
  });
  const { control, handleSubmit, getValues, reset, setError, subscribe, trigger } = form;
  const { isDirty, isSubmitted, defaultValues } = useFormState({ control });

  const stored = JSON.stringify(draft);
  const isBehind = JSON.stringify(defaultValues) !== stored;
  const follow = useEffectEvent(() => isBehind && !isDirty && reset(draft));
  useEffect(() => void follow(), [stored]);

  // Many refusals are about two fields, so a change anywhere may end one.
  const stopChecking = useRef<() => void>(undefined);
  useEffect(() => {
    if (!isSubmitted) return;
    stopChecking.current = subscribe({
      formState: { values: true },
      callback: () => void trigger(),
    });
    return stopChecking.current;
  }, [isSubmitted, subscribe, trigger]);

  /** The result is not judged until it is reviewed. */
  function change(next: (present: TariffDraft) => TariffDraft) {
    stopChecking.current?.();
    reset(next(getValues()), { keepDefaultValues: true });
  }

  return {
    control,
    handleSubmit,
    isDirty,
    /** The tariff was changed elsewhere after the user began to edit it. */
    isOutdated: isDirty && isBehind,
    change,
    setCurrency: (currency: string) => change((present) => withCurrency(present, currency)),
    /** Puts the server's refusals at their fields. False if the error is not of that kind. */
    showRefusals(error: unknown) {
      const refusals = refusalsOf(error, getValues());
      for (const { field, message } of refusals) {
        setError(field as FieldPath<TariffDraft>, { type: 'server', message });
      }
      return refusals.length > 0;
    },
  };
}

export type TariffForm = ReturnType<typeof useTariffForm>;
