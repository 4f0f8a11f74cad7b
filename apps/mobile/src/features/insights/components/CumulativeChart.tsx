import { useTranslation } from 'react-i18next';
import type { PeriodSummary } from '@smart-meter/core/api/energy';
import type { Cumulative } from '@smart-meter/core/api/insights';
import { coverageText } from '@/features/energy/coverage';
import { dateText, shiftDate } from '@/lib/dates';
import { kWhText, moneyText, numberText } from '@/lib/figures';
import { ChartLegend, type LegendEntry } from '@/shared/components/charts/ChartLegend';
import type { TooltipContent } from '@/shared/components/charts/ChartTooltip';
import { CurveChart } from '@/shared/components/charts/CurveChart';
import type { Curve } from '@/shared/components/charts/curvePaths';

export type CumulativeMeasure = 'savings' | 'solar';

interface Props {
  cumulative: Cumulative;
  lifetime: PeriodSummary;
  measure: CumulativeMeasure;
  currency: string | null;
}

const TICK_STYLES = { day: 'dayAndMonth', month: 'shortMonthAndYear', quarter: 'year' } as const;
const NOTHING_YET = {
  coverage: 'measured',
  solarWh: 0,
  savings: '0',
  solarUsedSavings: '0',
  earnings: '0',
} as const;

/** Where each date stands between the first and the last, so that a short last step stays short. */
export function timePositions(dates: string[]) {
  const times = dates.map((date) => Date.parse(date));
  const [first = 0, last = 0] = [times[0], times.at(-1)];
  return times.map((ms) => (ms - first) / (last - first));
}

export function CumulativeChart({ cumulative, lifetime, measure, currency }: Props) {
  const { t } = useTranslation('insights');
  const { step } = cumulative;
  const points = [
    { ...NOTHING_YET, date: shiftDate(lifetime.from, 'day', -1) },
    ...cumulative.points,
  ];
  const solarUsed = points.map(({ solarUsedSavings }) => Number(solarUsedSavings));
  const curves: Curve[] =
    measure === 'savings'
      ? [
          { color: 'export', fill: 'soft', values: points.map(({ savings }) => Number(savings)) },
          // Blanks the green under the lower band, so that the two tints do not mix.
          { color: 'card', fill: 'solid', values: solarUsed },
          { color: 'solar', fill: 'soft', values: solarUsed },
        ]
      : [{ color: 'solar', fill: 'soft', values: points.map(({ solarWh }) => solarWh / 1000) }];

  // A point ends its day, so it is labelled as the start of the next. Only a few labels fit.
  const stride = step === 'quarter' ? 4 : Math.ceil(points.length / 12);
  const ticks = points
    .slice(0, -1)
    .flatMap(({ date }, slot) =>
      slot > 0 && (slot - 1) % stride === 0
        ? { slot, label: dateText(shiftDate(date, 'day', 1), TICK_STYLES[step]) }
        : [],
    );

  const moneyRows = (point: Pick<PeriodSummary, 'solarUsedSavings' | 'earnings'>) =>
    [
      {
        label: t('costAvoided'),
        value: moneyText(point.solarUsedSavings, currency),
        color: 'solar',
      },
      { label: t('earnings'), value: moneyText(point.earnings, currency), color: 'export' },
    ] as const;
  const describe = (slot: number): TooltipContent | null => {
    const point = points[slot];
    if (!point) return null;
    const savings = { label: t('sections.savings'), value: moneyText(point.savings, currency) };
    const solar = { label: t('sections.solar'), value: kWhText(point.solarWh) };
    return {
      title: t('lifetime.upTo', { date: dateText(point.date) }),
      rows: measure === 'savings' ? [savings, ...moneyRows(point)] : [solar],
      note: coverageText(point),
    };
  };

  const looks = points.map(({ coverage }) => (coverage === 'measured' ? 'measured' : 'estimated'));
  const legend: LegendEntry[] = (measure === 'savings' ? moneyRows(lifetime) : []).map(
    ({ label, value, color }) => ({ label: `${label} ${value}`, color }),
  );
  if (looks.includes('estimated'))
    legend.push({ label: t('lifetime.pale'), color: 'solar', look: 'estimated' });
  return (
    <>
      <CurveChart
        curves={curves}
        positions={timePositions(points.map(({ date }) => date))}
        label={t(`lifetime.charts.${measure}`)}
        height={140}
        formatValue={(value) => numberText(value)}
        ticks={ticks}
        describe={describe}
        looks={looks}
      />
      <ChartLegend entries={legend} />
    </>
  );
}
