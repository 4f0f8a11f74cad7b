import type { Cumulative } from '@smart-meter/core/api/insights';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { coverageText } from '@/features/energy/coverage';
import { dateText } from '@/lib/dates';
import { kWhText, moneyText, numberText } from '@/lib/figures';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import type { TooltipContent } from '@/shared/components/charts/ChartTooltip';
import type { Curve } from '@/shared/components/charts/curvePaths';
import { CurveChart } from '@/shared/components/charts/CurveChart';

export type CumulativeMeasure = 'savings' | 'solar';

interface Props {
  cumulative: Cumulative;
  measure: CumulativeMeasure;
  currency: string | null;
}

const TICK_STYLES = { day: 'dayAndMonth', month: 'shortMonthAndYear', quarter: 'year' } as const;

export function CumulativeChart({ cumulative: { step, points }, measure, currency }: Props) {
  const { t } = useTranslation('insights');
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

  // Formatting a date is slow on a phone, and only a few labels fit anyway.
  const stride = step === 'quarter' ? 4 : Math.ceil(points.length / 12);
  const ticks = points.flatMap(({ date }, slot) =>
    slot % stride === 0 ? { slot, label: dateText(date, TICK_STYLES[step]) } : [],
  );

  const describe = (slot: number): TooltipContent | null => {
    const point = points[slot];
    if (!point) return null;
    const money = [
      { label: t('saved'), value: moneyText(point.savings, currency) },
      { label: t('solarUsed'), value: moneyText(point.solarUsedSavings, currency), color: 'solar' },
      { label: t('exportEarned'), value: moneyText(point.earnings, currency), color: 'export' },
    ] as const;
    return {
      title: t('lifetime.upTo', { date: dateText(point.date) }),
      rows:
        measure === 'savings' ? money : [{ label: t('solarMade'), value: kWhText(point.solarWh) }],
      note: coverageText(point),
    };
  };

  const label = t(`lifetime.charts.${measure}`);
  const pale = points.map(({ coverage }) => coverage !== 'measured');
  return (
    <View style={styles.chart}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <CurveChart
        curves={curves}
        label={label}
        height={140}
        formatValue={(value) => numberText(value)}
        ticks={ticks}
        describe={describe}
        looks={pale.map((is) => (is ? 'estimated' : 'measured'))}
      />
      {pale.includes(true) && (
        <ChartLegend entries={[{ label: t('lifetime.pale'), color: 'solar', look: 'estimated' }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.sm } });
