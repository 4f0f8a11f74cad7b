import type { Coverage } from '@smart-meter/core/api/energy';
import { i18n } from '@/lib/i18n';
import type { ColorName } from '@/lib/theme';
import type { LegendEntry } from '@/shared/components/charts/ChartLegend';

/** The word for a tooltip; measured values need none. */
export const coverageText = (coverage: Coverage) =>
  coverage === 'measured' ? undefined : i18n.t(`energy:coverage.${coverage}`);

/** Explains only the looks that occur among the bars. */
export function coverageLegend(bars: readonly { coverage: Coverage }[], color: ColorName) {
  const looks = [
    ['estimated', 'pale'],
    ['partial', 'hollow'],
  ] as const;
  return looks
    .filter(([wanted]) => bars.some(({ coverage }) => coverage === wanted))
    .map<LegendEntry>(([coverage, look]) => ({
      label: i18n.t(`energy:coverageLegend.${coverage}`),
      color,
      look,
    }));
}
