import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fixedDigits, kwText } from '@/features/live/powerText';
import { i18n } from '@/lib/i18n';
import { radius } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import type { Tick } from '@/shared/components/charts/axis';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import { CurveChart } from '@/shared/components/charts/CurveChart';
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
  estimated?: readonly boolean[];
  loading: boolean;
  emptyText: string;
  testID: string;
}

export function PowerPlot(props: Props) {
  const { label, lines, ticks, titleOf, estimated, loading, emptyText, testID } = props;
  const { t } = useTranslation(['dashboard', 'energy']);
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
    const note = estimated?.[slot] ? t('energy:coverage.estimated') : undefined;
    return {
      title: titleOf(slot),
      ...(isGap ? { rows: [], note: t('chart.gap') } : { rows, note }),
    };
  };
  const legend = lines.flatMap(({ label, color, negativeColor }) =>
    negativeColor
      ? [
          { label: i18n.t('dashboard:chart.import'), color },
          { label: i18n.t('dashboard:chart.export'), color: negativeColor },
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
        looks={estimated?.map((is) => (is ? 'estimated' : 'measured'))}
      />
      <ChartLegend
        entries={
          estimated?.includes(true)
            ? [
                ...legend,
                { label: t('energy:coverage.estimated'), color: 'outline', look: 'estimated' },
              ]
            : legend
        }
      />
    </>
  );
}

function axisText(watts: number) {
  const kw = watts / 1000;
  return fixedDigits(kw, String(kw).split('.')[1]?.length ?? 0);
}

const styles = StyleSheet.create({ empty: { minHeight: HEIGHT / 2, justifyContent: 'center' } });
