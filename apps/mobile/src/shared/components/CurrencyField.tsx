import { CURRENCIES, findCurrency } from '@smart-meter/core/money/currencies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from './PickerSheet';
import { SelectField } from './SelectField';

const options = CURRENCIES.map(({ code, name, countries }) => ({
  value: code,
  label: code,
  detail: name,
  keywords: countries.join(' '),
}));

interface Props {
  value: string;
  onChange: (code: string) => void;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** Searchable by code, name and country. */
export function CurrencyField({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const shown = [value, findCurrency(value)?.name].filter(Boolean).join(' · ');
  return (
    <>
      <SelectField
        {...field}
        label={t('currency')}
        value={shown}
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        visible={picking}
        title={t('currency')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
