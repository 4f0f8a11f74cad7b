import { useBuckets } from '@/features/energy/hooks/useBuckets';
import { MoneyReasons } from './MoneyReasons';

/** For a screen that has only the day's totals. Without a date, it follows today. */
export function DayReasons({ meterId, date }: { meterId: string; date?: string }) {
  const { data } = useBuckets(meterId, { granularity: 'hour', from: date });
  return <MoneyReasons buckets={data?.buckets ?? []} />;
}
