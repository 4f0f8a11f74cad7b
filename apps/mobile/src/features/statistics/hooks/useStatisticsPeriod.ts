import { useState } from 'react';
import { shiftDate, startOf, type DateUnit } from '@/lib/dates';
import { useBuckets } from '@/features/energy/hooks/useBuckets';
import { GRANULARITY_OF } from '@/shared/components/charts/bucketLabels';

/** The chosen day, month or year and its buckets. It opens on the meter's today. */
export function useStatisticsPeriod(meterId: string) {
  const [unit, setUnit] = useState<DateUnit>('day');
  const [chosen, setPicked] = useState<string | null>(null);
  // The opening view, which also tells the meter's date while other periods load.
  const opening = useBuckets(meterId, { granularity: 'hour' });
  const today = opening.data?.today;

  const firstDate = opening.data?.firstDate;
  // The first month or year may begin before the history does.
  const picked = chosen && firstDate && chosen < firstDate ? firstDate : chosen;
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

  const hasEarlier = !!date && !!firstDate && startOf(unit, date) > firstDate;
  const earlier = useBuckets(
    meterId,
    { granularity: GRANULARITY_OF[unit], from: date && shiftDate(date, unit, -1) },
    { enabled: hasEarlier && !!buckets.data },
  );
  const before = hasEarlier ? earlier.data : undefined;

  /** Goes from a year to one of its months, or from a month to one of its days. */
  function open(part: string) {
    setUnit(unit === 'year' ? 'month' : 'day');
    setPicked(part);
  }
  return { unit, setUnit, date, setDate: setPicked, open, opening, buckets, before };
}
