import { dateText, shiftDate } from '@/lib/dates';
import { lastDayText, monthDayText } from '../../times';
import { PickField, startingAt } from './PickField';

interface Props {
  label: string;
  /** Such as `04-01`. */
  value: string;
  /** The value is an exclusive end, and is shown as the day before it. */
  isEnd?: boolean;
  hint?: string;
  onChange: (monthDay: string) => void;
}

/** A day of every year. */
export function MonthDayField({ isEnd, ...field }: Props) {
  const textOf = isEnd ? lastDayText : monthDayText;
  const optionOf = (dayOfYear: number) => {
    const date = shiftDate('2001-01-01', 'day', dayOfYear);
    const value = (isEnd ? shiftDate(date, 'day', 1) : date).slice(5);
    return { value, label: textOf(value), keywords: dateText(date, 'monthName') };
  };
  const options = () =>
    startingAt(
      field.value,
      Array.from({ length: 365 }, (_, day) => optionOf(day)),
    );
  return <PickField {...field} shown={textOf(field.value)} options={options} />;
}
