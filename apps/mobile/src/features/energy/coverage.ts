import { i18n } from '@/lib/i18n';
import type { ColorName } from '@/lib/theme';
import type { LegendEntry } from '@/shared/components/charts/ChartLegend';
import { lookOf, type Qualified } from '@/shared/components/charts/looks';

/** The word for a tooltip; measured values need none. */
export function coverageText(bucket: Qualified) {
  const word = bucket.coverage === 'none' ? 'none' : lookOf(bucket);
  return word === 'measured' ? undefined : i18n.t(`energy:coverage.${word}`);
}

/** Explains only the looks that occur among the buckets. */
export function coverageLegend(buckets: readonly Qualified[], color: ColorName): LegendEntry[] {
  return [...new Set(buckets.map(lookOf))].flatMap((look) =>
    look === 'measured' ? [] : { label: i18n.t(`energy:coverageLegend.${look}`), color, look },
  );
}
