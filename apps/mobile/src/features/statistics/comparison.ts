import type { Bucket, Energy } from '@smart-meter/core/api/energy';
import { HOUR_MS } from '@smart-meter/core/clock';
import { changeOf, isComparable } from '@/features/energy/known';

/** The same hour, day or month of the period before. */
export const counterpartOf = (bucket: Bucket, before: readonly Bucket[]) =>
  before.find(({ label }) => label === bucket.label);

/** Two periods are held against each other only where both are whole. */
export function compare(
  buckets: readonly Bucket[],
  before: readonly Bucket[],
  field: keyof Energy,
) {
  const isWhole = (all: readonly Bucket[]) => all.every((bucket) => isComparable(bucket, field));
  const bothWhole = isWhole(buckets) && isWhole(before);
  const shared = (own: readonly Bucket[], others: readonly Bucket[]) =>
    own.filter((bucket) => {
      const other = counterpartOf(bucket, others);
      const isAlike = (each: Bucket) => isComparable(each, field) && !(each.coarse && isHour(each));
      return bothWhole || (other && isAlike(bucket) && isAlike(other));
    });
  const sumOf = (all: readonly Bucket[]) => all.reduce((sum, bucket) => sum + bucket[field], 0);
  const [now, then] = [shared(buckets, before), shared(before, buckets)];
  if (now.length === 0) return undefined;
  const [energyWh, beforeWh] = [sumOf(now), sumOf(then)];
  return {
    energyWh,
    beforeWh,
    change: changeOf(energyWh, beforeWh),
    count: bothWhole ? undefined : now.length,
  };
}

const isHour = ({ start, end }: Bucket) => Date.parse(end) - Date.parse(start) <= HOUR_MS;
