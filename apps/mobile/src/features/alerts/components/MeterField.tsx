import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import { PickerSheet } from '@/shared/components/PickerSheet';
import { SelectField } from '@/shared/components/SelectField';

interface Props {
  meters: readonly Meter[];
  value: string;
  onChange: (meterId: string) => void;
}

export function MeterField({ meters, value, onChange }: Props) {
  const { t } = useTranslation('alerts');
  const [picking, setPicking] = useState(false);
  const name = meters.find(({ id }) => id === value)?.name ?? '';
  return (
    <>
      <SelectField label={t('form.meter')} value={name} onPress={() => setPicking(true)} />
      <PickerSheet
        visible={picking}
        title={t('form.meter')}
        options={meters.map((meter) => ({
          value: meter.id,
          label: meter.name,
          detail: meter.serial,
        }))}
        value={value}
        onSelect={onChange}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
