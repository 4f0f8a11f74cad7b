import { SLOTS_PER_DAY, slotOf, timeOfSlot } from '@smart-meter/core/tariff/windows';
import { useState } from 'react';
import { PickerSheet } from '@/shared/components/PickerSheet';
import { SelectField } from '@/shared/components/SelectField';

interface Props {
  label: string;
  value: string;
  onChange: (time: string) => void;
}

/** Offers only quarter-hours, starting with the chosen one. */
export function TimeField({ label, value, onChange }: Props) {
  const [picking, setPicking] = useState(false);
  const options = Array.from({ length: SLOTS_PER_DAY }, (_, step) => {
    const time = timeOfSlot((slotOf(value) + step) % SLOTS_PER_DAY);
    return { value: time, label: time };
  });
  return (
    <>
      <SelectField label={label} value={value} onPress={() => setPicking(true)} />
      <PickerSheet
        visible={picking}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
