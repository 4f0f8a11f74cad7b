import type { SolarMonth } from '@smart-meter/core/api/insights';
import { useTranslation } from 'react-i18next';
import { EnergyBars, type EnergyBar } from '@/shared/components/charts/EnergyBars';
import { Explanation } from '@/shared/components/Explanation';
import { coverageLegend, coverageText } from '@/features/energy/coverage';
import { dateText, shiftDate } from '@/lib/dates';
import { kWhText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';

type DatedBar = EnergyBar & { date: string };

export function SolarByMonthCard({ months }: { months: readonly SolarMonth[] }) {
  const { t } = useTranslation('insights');
  const hasYearBefore = months.some(({ yearBefore }) => yearBefore.coverage !== 'none');
  const groups = months.map(({ date, solarWh, coverage, yearBefore }): DatedBar[] => {
    const recent = { date, energyWh: solarWh, coverage, color: 'solar' } as const;
    const before = {
      date: shiftDate(date, 'month', -12),
      energyWh: yearBefore.solarWh,
      coverage: yearBefore.coverage,
      color: 'outline',
    } as const;
    return hasYearBefore ? [before, recent] : [recent];
  });

  const describe = (slot: number) => ({
    title: t('solarMade'),
    rows: (groups[slot] ?? []).map(({ date, energyWh, coverage, color }) => ({
      label: dateText(date, 'shortMonthAndYear'),
      value: [coverage !== 'none' && kWhText(energyWh), coverageText({ coverage })]
        .filter(Boolean)
        .join(' · '),
      color,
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
      <Explanation>{t(hasYearBefore ? 'byMonth.how' : 'byMonth.firstYear')}</Explanation>
    </Card>
  );
}
