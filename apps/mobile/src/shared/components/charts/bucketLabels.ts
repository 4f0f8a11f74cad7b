import type { Bucket } from '@smart-meter/core/api/energy';
import { dateText, type DateUnit } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import type { Tick } from './axis';

type Labelled = Pick<Bucket, 'date' | 'label'>;

export const GRANULARITY_OF = { day: 'hour', month: 'day', year: 'month' } as const;

export function bucketTitle({ date, label }: Labelled, unit: DateUnit) {
  if (unit !== 'day') return dateText(date, unit === 'month' ? 'day' : 'month');
  // When the clocks go back, an hour comes twice: 02A, then 02B.
  const clock = label.replace(/[AB]$/, '');
  const time = clock.includes(':') ? clock : `${clock}:00`;
  if (label === clock) return time;
  return i18n.t(label.endsWith('A') ? 'period.hourBefore' : 'period.hourAfter', { time });
}

export function bucketTicks(buckets: readonly Labelled[], unit: DateUnit): Tick[] {
  return buckets.flatMap(({ date, label }, slot) => {
    if (unit === 'year') return { slot, label: dateText(date, 'shortMonth') };
    if (unit === 'month')
      return slot % 5 === 4 || slot === 0 ? { slot, label: String(slot + 1) } : [];
    return Number(label) % 3 === 0 ? { slot, label } : [];
  });
}
