import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { coverageLegend, coverageText } from '@/features/energy/coverage';
import { fixedDigits, kwText } from '@/features/live/powerText';
import { radius } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import type { Tick } from '@/shared/components/charts/axis';
import { ChartLegend, type LegendEntry } from '@/shared/components/charts/ChartLegend';
import { CurveChart } from '@/shared/components/charts/CurveChart';
import type { Span } from '@/shared/components/charts/ChartFrame';
import { lookOf, type Qualified } from '@/shared/components/charts/looks';
import { Skeleton } from '@/shared/components/Skeleton';
import type { PowerLine } from './powerLines';

/** Of the whole chart, so that nothing moves when it replaces its skeleton. */
const HEIGHT = 228;
/** A few watts of standby do not fill the chart. */
const SMALLEST_RANGE_W = 200;

interface Props {
  label: string;
  lines: readonly PowerLine[];
  ticks: readonly Tick[];
  titleOf: (slot: number) => string;
  /** How far each slot can be trusted. */
  buckets?: readonly Qualified[];
  shading?: { spans: readonly Span[]; legend: readonly LegendEntry[] };
  loading: boolean;
  emptyText: string;
  testID: string;
}

export function PowerPlot(props: Props) {
  const { label, lines, ticks, titleOf, buckets, shading, loading, emptyText, testID } = props;
  const { t } = useTranslation('dashboard');
  if (loading) return <Skeleton height={HEIGHT} radius={radius.control} />;
  if (lines.every(({ values }) => values.every((watts) => watts === null))) {
    return (
      <View style={styles.empty}>
        <AppText center color="muted">
          {emptyText}
        </AppText>
      </View>
    );
  }

  const describe = (slot: number) => {
    const rows = lines.map(({ quantity, values, ...line }) => {
      const watts = values[slot] ?? null;
      const color = (watts !== null && watts < 0 && line.negativeColor) || line.color;
      return { label: line.label, color, value: kwText(watts, quantity === 'gridW') };
    });
    const isGap = lines.every(({ values }) => values[slot] === null);
    const note = buckets?.[slot] && coverageText(buckets[slot]);
    return {
      title: titleOf(slot),
      ...(isGap ? { rows: [], note: t('chart.gap') } : { rows, note }),
    };
  };
  // A partly covered slot is a gap in the curves.
  const drawn = buckets?.filter(({ coverage }) => coverage !== 'partial') ?? [];
  const legend = lines.flatMap(({ label, color, negativeColor }) =>
    negativeColor
      ? [
          { label: t('chart.import'), color },
          { label: t('chart.export'), color: negativeColor },
        ]
      : { label, color },
  );
  return (
    <>
      <CurveChart
        testID={testID}
        label={label}
        smallestRange={SMALLEST_RANGE_W}
        formatValue={axisText}
        ticks={ticks}
        describe={describe}
        curves={lines}
        looks={buckets?.map((bucket) =>
          bucket.coverage === 'partial' ? 'measured' : lookOf(bucket),
        )}
        spans={shading?.spans}
      />
      <ChartLegend
        entries={[...legend, ...coverageLegend(drawn, 'outline'), ...(shading?.legend ?? [])]}
      />
    </>
  );
}

function axisText(watts: number) {
  const kw = watts / 1000;
  return fixedDigits(kw, String(kw).split('.')[1]?.length ?? 0);
}

const styles = StyleSheet.create({ empty: { minHeight: HEIGHT / 2, justifyContent: 'center' } });
