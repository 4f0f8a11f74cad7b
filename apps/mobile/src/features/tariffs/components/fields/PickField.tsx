import { useState } from 'react';
import type { PickerOption } from '@/lib/searchOptions';
import type { FieldTexts } from '@/shared/components/FieldFrame';
import { PickerSheet } from '@/shared/components/PickerSheet';
import { SelectField } from '@/shared/components/SelectField';

interface Props extends FieldTexts {
  value: string;
  /** What the closed field says. */
  shown: string;
  /** Called only once the list is opened. */
  options: () => readonly PickerOption[];
  onChange: (value: string) => void;
}

export function PickField({ value, shown, options, onChange, ...texts }: Props) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SelectField {...texts} value={shown} onPress={() => setPicking(true)} />
      {picking && (
        <PickerSheet
          visible
          title={texts.label}
          options={options()}
          value={value}
          onSelect={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** A list that goes round, such as the hours of a day, opened at the chosen one. */
export function startingAt(value: string, options: PickerOption[]) {
  const start = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  return [...options.slice(start), ...options.slice(0, start)];
}
