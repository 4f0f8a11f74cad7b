import { PickField } from './PickField';

interface Props {
  label: string;
  value: number;
  max: number;
  textOf: (count: number) => string;
  onChange: (count: number) => void;
}

/** A whole number from 1 to `max`. */
export function CountField({ label, value, max, textOf, onChange }: Props) {
  const options = () =>
    Array.from({ length: max }, (_, index) => ({
      value: `${index + 1}`,
      label: textOf(index + 1),
    }));
  return (
    <PickField
      label={label}
      value={`${value}`}
      shown={textOf(value)}
      options={options}
      onChange={(count) => onChange(Number(count))}
    />
  );
}
