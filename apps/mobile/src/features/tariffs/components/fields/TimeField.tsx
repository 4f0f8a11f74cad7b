import { SLOTS_PER_DAY, slotOf, timeOfSlot } from '@smart-meter/core/tariff/windows';
import { useTranslation } from 'react-i18next';
import { endText } from '../../times';
import { PickField, startingAt } from './PickField';

interface Props {
  label: string;
  value: string;
  /** Midnight is then the day's end, 24:00. */
  isEnd?: boolean;
  onChange: (time: string) => void;
}

/** Bills also write "9 pm" and "9:00pm". */
function twelveHourWords(time: string) {
  const hour = Number(time.slice(0, 2));
  const [clock, half] = [hour % 12 || 12, hour < 12 ? 'am' : 'pm'];
  const onTheHour = time.endsWith('00') ? `${clock}${half}` : '';
  return `${clock}${time.slice(2)}${half} ${onTheHour}`;
}

/** Offers only quarter-hours. */
export function TimeField({ label, value, isEnd, onChange }: Props) {
  const { t } = useTranslation('tariffs');
  const textOf = (slot: number) => (isEnd ? endText(timeOfSlot(slot)) : timeOfSlot(slot));
  const optionOf = (slot: number) => {
    const time = textOf(slot);
    // An end is often printed as its last minute: 05:59, or 23:59.
    const before = timeOfSlot((slot + SLOTS_PER_DAY - 1) % SLOTS_PER_DAY);
    const lastMinute = isEnd ? `${before.slice(0, 3)}${Number(before.slice(3)) + 14}` : '';
    return {
      value: time,
      label: time,
      detail: slot === 0 ? t(isEnd ? 'times.endOfDay' : 'times.startOfDay') : undefined,
      keywords: `${timeOfSlot(slot)} ${twelveHourWords(timeOfSlot(slot))} ${lastMinute}`,
    };
  };
  const chosen = textOf(slotOf(value));
  const options = () =>
    startingAt(
      chosen,
      Array.from({ length: SLOTS_PER_DAY }, (_, slot) => optionOf(slot)),
    );
  return (
    <PickField label={label} value={chosen} shown={chosen} options={options} onChange={onChange} />
  );
}
