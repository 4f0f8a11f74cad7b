import { zodResolver } from '@hookform/resolvers/zod';
import type { Meter } from '@smart-meter/core/api/meters';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/shared/components/NumberField';
import { entryOf } from '@/lib/numberEntry';
import { co2FormSchema } from '../schemas/assumptions.schema';
import { AssumptionSheet } from './AssumptionSheet';

export function Co2Sheet({ meter, onClose }: { meter: Meter; onClose: () => void }) {
  const { t } = useTranslation('insights');
  const form = useForm({
    resolver: zodResolver(co2FormSchema),
    defaultValues: { factor: entryOf(meter.co2GramsPerKWh?.toString()) },
  });
  return (
    <AssumptionSheet
      meterId={meter.id}
      title={t('co2.title')}
      form={form}
      clearing={meter.co2GramsPerKWh === null ? undefined : { co2GramsPerKWh: null }}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        kind="co2Factor"
        name="factor"
        label={t('co2.factor')}
        hint={t('co2.factorHint')}
      />
    </AssumptionSheet>
  );
}
