import { hasSolar } from '@smart-meter/core/meter';
import { timeOfSlot } from '@smart-meter/core/tariff/windows';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/shared/components/Explanation';
import { numberText } from '@/lib/figures';
import { kwText } from '@/features/live/powerText';
import { Card } from '@/shared/components/Card';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import type { TooltipContent } from '@/shared/components/charts/ChartTooltip';
import { CurveChart } from '@/shared/components/charts/CurveChart';
import type { InsightProps } from '../types';

const TICKS = [0, 3, 6, 9, 12, 15, 18, 21].map((slot) => ({
  slot,
  label: String(slot).padStart(2, '0'),
}));

export function TypicalDayCard({ meter, insights: { typicalDay } }: InsightProps) {
  const { t } = useTranslation(['insights', 'energy']);
  if (!typicalDay) {
    return (
      <Card title={t('typicalDay.title')}>
        <Explanation>{t('typicalDay.empty')}</Explanation>
      </Card>
    );
  }

  const { hours, days } = typicalDay;
  const solar = { power: 'solarW', color: 'solar', label: t('typicalDay.solar') } as const;
  const loadLabel = t(
    meter.unmeteredSolar
      ? 'typicalDay.gridLoad'
      : meter.battery
        ? 'typicalDay.withBattery'
        : 'typicalDay.load',
  );
  const load = { power: 'loadW', color: 'home', label: loadLabel } as const;
  const series = hasSolar(meter.kind) ? [solar, load] : [load];
  const curves = series.map(({ power, color }) => ({
    color,
    fill: 'soft' as const,
    values: hours.map((hour) => hour && hour[power] / 1000),
  }));
  const describe = (slot: number): TooltipContent => {
    const title = `${timeOfSlot(slot * 4)}–${timeOfSlot(slot * 4 + 4)}`;
    const hour = hours[slot];
    if (!hour) return { title, rows: [], note: t('energy:coverage.none') };
    return {
      title,
      rows: series.map(({ power, ...row }) => ({ ...row, value: kwText(hour[power]) })),
    };
  };

  return (
    <Card title={t('typicalDay.title')} testID="typical-day">
      <CurveChart
        curves={curves}
        label={t('typicalDay.chart')}
        height={140}
        formatValue={(kW) => numberText(kW)}
        ticks={TICKS}
        describe={describe}
      />
      <ChartLegend entries={series.map(({ label, color }) => ({ label, color }))} />
      <Explanation>{t('typicalDay.how', { count: days })}</Explanation>
    </Card>
  );
}
