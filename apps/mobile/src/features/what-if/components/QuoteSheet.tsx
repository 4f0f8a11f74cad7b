import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { NumberField } from '@/shared/components/NumberField';
import { Sheet } from '@/shared/components/Sheet';
import type { BatteryQuote } from '../batteries';
import { quoteDraftOf, quoteFormSchema } from '../schemas/quote.schema';

interface Props {
  quote: BatteryQuote;
  currency: string;
  onKeep: (quote: BatteryQuote) => void;
  onClose: () => void;
}

export function QuoteSheet({ quote, currency, onKeep, onClose }: Props) {
  const { t } = useTranslation('whatIf');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(quoteFormSchema(currency)),
    defaultValues: quoteDraftOf(quote, currency),
  });
  const { isDirty } = useFormState({ control });
  const field = (name: keyof BatteryQuote) => ({
    control,
    name,
    label: t(`quote.${name}`),
    hint: t(`quote.${name}Hint`),
  });
  return (
    <Sheet visible title={t('quote.title')} dirty={isDirty} onClose={onClose}>
      <NumberField {...field('costPerKWh')} kind="amount" currency={currency} />
      <NumberField {...field('installation')} kind="amount" currency={currency} />
      <Columns minWidth={130}>
        <NumberField {...field('capacityKWh')} kind="kWh" />
        <NumberField {...field('powerKW')} kind="kW" />
      </Columns>
      <NumberField {...field('roundTripPercent')} kind="percent" />
      <Button label={t('quote.keep')} onPress={handleSubmit(onKeep)} />
    </Sheet>
  );
}
