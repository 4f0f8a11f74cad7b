import { useTranslation } from 'react-i18next';
import { coverageLegend, coverageText } from '@/features/energy/coverage';
import { kWhText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import { EnergyBars } from '@/shared/components/charts/EnergyBars';
import type { Qualified } from '@/shared/components/charts/looks';
import { Columns } from '@/shared/components/Columns';
import { Figure } from '@/shared/components/Figure';
import type { PhaseView } from '../phaseView';

const QUANTITIES = ['import', 'export', 'solar'] as const;

export function PhaseEnergyCard({ view, asOfMs }: { view: PhaseView; asOfMs: number }) {
  const { history, total, ticks, titleOf, column } = view;
  const { t } = useTranslation('phaseHistory');
  const series = QUANTITIES.flatMap((color) => {
    const totalWh = total?.[`${color}Wh`] ?? null;
    const isShown = color === 'import' || (color === 'solar' ? totalWh !== null : !!totalWh);
    return isShown
      ? { color, label: t(`energy.${color}`), totalWh, values: column(`${color}Wh`) }
      : [];
  });
  const marks = history.buckets.map(({ suspect, end }, slot): Qualified => {
    if (series[0]?.values[slot] === null) return { coverage: 'none' };
    const isRunning = Date.parse(end) > asOfMs;
    return { coverage: isRunning ? 'partial' : 'measured', suspect: suspect || undefined };
  });
  // Solar is in the tooltip only: three bars a day would be too thin to read.
  const drawn = series.filter(({ color }) => color !== 'solar');
  return (
    <Card title={t('energy.title')}>
      <Columns minWidth={84}>
        {series.map(({ color, label, totalWh }) => (
          <Figure
            key={color}
            testID={`phase-${color}`}
            size="heading"
            label={label}
            mark={color === 'solar' ? undefined : color}
            value={kWhText(totalWh)}
          />
        ))}
      </Columns>
      <EnergyBars
        label={t('energy.title')}
        height={140}
        ticks={ticks}
        groups={marks.map((mark, slot) =>
          drawn.map(({ color, values }) => ({ ...mark, color, energyWh: values[slot] ?? 0 })),
        )}
        describe={(slot) => ({
          title: titleOf(slot),
          rows: series.map(({ color, label, values }) => ({
            color,
            label,
            value: kWhText(values[slot] ?? null),
          })),
          note: marks[slot] && coverageText(marks[slot]),
        })}
      />
      <ChartLegend entries={coverageLegend(marks, 'import')} />
    </Card>
  );
}
