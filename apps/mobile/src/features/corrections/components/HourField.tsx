import { useState } from 'react';
import { PickerSheet } from '@/shared/components/PickerSheet';
import { SelectField } from '@/shared/components/SelectField';

interface Props {
  label: string;
  value: string;
  /** 0 for a start, and 1 for an end, which runs up to 24:00. */
  firstHour: 0 | 1;
  onChange: (time: string) => void;
}

export function HourField({ label, value, firstHour, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const hours = Array.from(
    { length: 24 },
    (_, n) => `${String(firstHour + n).padStart(2, '0')}:00`,
  );
  return (
    <>
      <SelectField label={label} value={value} onPress={() => setOpen(true)} />
      <PickerSheet
        title={label}
        visible={open}
        onClose={() => setOpen(false)}
        options={hours.map((hour) => ({ value: hour, label: hour }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
