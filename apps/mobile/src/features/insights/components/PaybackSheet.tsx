import { zodResolver } from '@hookform/resolvers/zod';
import type { Meter } from '@smart-meter/core/api/meters';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/shared/components/NumberField';
import { entryOf } from '@/lib/numberEntry';
import { paybackFormSchema } from '../schemas/assumptions.schema';
import { AssumptionSheet } from './AssumptionSheet';

interface Props {
  meter: Meter;
  currency: string;
  onClose: () => void;
}

export function PaybackSheet({ meter, currency, onClose }: Props) {
  const { t } = useTranslation('insights');
  const form = useForm({
    resolver: zodResolver(paybackFormSchema(currency)),
    defaultValues: {
      systemCost: entryOf(meter.systemCost, currency),
      savedBefore: entryOf(meter.savedBefore, currency),
    },
  });
  const amount = { control: form.control, kind: 'amount', currency } as const;
  return (
    <AssumptionSheet
      meterId={meter.id}
      title={t('payback.sheetTitle')}
      form={form}
      clearing={meter.systemCost === null ? undefined : { systemCost: null, savedBefore: null }}
      onClose={onClose}
    >
      <NumberField
        {...amount}
        name="systemCost"
        label={t('payback.systemCost')}
        hint={t('payback.systemCostHint')}
      />
      <NumberField
        {...amount}
        name="savedBefore"
        label={t('payback.savedBefore')}
        hint={t('payback.savedBeforeHint')}
      />
    </AssumptionSheet>
  );
}
