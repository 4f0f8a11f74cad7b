import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { timeZoneLabel, timeZoneOptions } from '@/lib/timeZones';
import { PickerSheet } from './PickerSheet';
import { SelectField } from './SelectField';

interface Props {
  value: string;
  onChange: (timeZone: string) => void;
  hint?: string;
  error?: string;
}

export function TimeZoneField({ value, onChange, hint, error }: Props) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SelectField
        label={t('timeZone')}
        value={timeZoneLabel(value)}
        hint={hint}
        error={error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          visible
          title={t('timeZone')}
          options={timeZoneOptions()}
          value={value}
          onSelect={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
