import { useState } from 'react';
import { startOf, type DateUnit } from '@/lib/dates';
import { useBuckets } from '@/features/energy/hooks/useBuckets';
import { GRANULARITY_OF } from '@/shared/components/charts/bucketLabels';

/** The chosen day, month or year and its buckets. It opens on the meter's today. */
export function useStatisticsPeriod(meterId: string) {
  const [unit, setUnit] = useState<DateUnit>('day');
  const [picked, setPicked] = useState<string | null>(null);
  // The opening view, which also tells the meter's date while other periods load.
  const opening = useBuckets(meterId, { granularity: 'hour' });
  const today = opening.data?.today;

  const from = picked && startOf(unit, picked);
  const isPast = !!from && !!today && from < startOf(unit, today);
  const buckets = useBuckets(meterId, {
    granularity: GRANULARITY_OF[unit],
    from: isPast ? from : undefined,
  });

  // An answer cached days ago is headed by its own period, not by the one that is running now.
  const wanted = picked ?? today;
  const answered = buckets.data?.from;
  const date = wanted && answered && startOf(unit, wanted) !== answered ? answered : wanted;
  return { unit, setUnit, date, setDate: setPicked, opening, buckets };
}
