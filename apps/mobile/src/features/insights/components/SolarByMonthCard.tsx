import type { SolarMonth } from '@smart-meter/core/api/insights';
import { useTranslation } from 'react-i18next';
import { EnergyBars, type EnergyBar } from '@/shared/components/charts/EnergyBars';
import { coverageLegend, coverageText } from '@/features/energy/coverage';
import { dateText, shiftDate } from '@/lib/dates';
import { kWhText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';

/** A month whose solar is unknown has no bar, like one without readings. */
function barOf(
  month: SolarMonth['yearBefore'],
  date: string,
  color: EnergyBar['color'],
): EnergyBar & { date: string } {
  const coverage = month.unknown?.includes('solarWh') ? 'none' : month.coverage;
  return { ...month, date, color, coverage, energyWh: month.solarWh };
}

export function SolarByMonthCard({ months }: { months: readonly SolarMonth[] }) {
  const { t } = useTranslation('insights');
  const hasYearBefore = months.some(({ yearBefore }) => yearBefore.coverage !== 'none');
  const groups = months.map((month) => {
    const recent = barOf(month, month.date, 'solar');
    const before = barOf(month.yearBefore, shiftDate(month.date, 'month', -12), 'outline');
    return hasYearBefore ? [before, recent] : [recent];
  });

  const describe = (slot: number) => ({
    title: t('byMonth.title'),
    rows: (groups[slot] ?? []).map((bar) => ({
      label: dateText(bar.date, 'shortMonthAndYear'),
      value: [bar.coverage !== 'none' && kWhText(bar.energyWh), coverageText(bar)]
        .filter(Boolean)
        .join(' · '),
      color: bar.color,
    })),
  });

  return (
    <Card title={t('byMonth.title')} testID="solar-by-month">
      <EnergyBars
        label={t('byMonth.chart')}
        height={140}
        groups={groups}
        ticks={months.map(({ date }, slot) => ({ slot, label: dateText(date, 'shortMonth') }))}
        describe={describe}
      />
      <ChartLegend
        entries={[
          { label: t('byMonth.recent'), color: 'solar' },
          ...(hasYearBefore ? [{ label: t('byMonth.yearBefore'), color: 'outline' } as const] : []),
          ...coverageLegend(groups.flat(), 'solar'),
        ]}
      />
    </Card>
  );
}
