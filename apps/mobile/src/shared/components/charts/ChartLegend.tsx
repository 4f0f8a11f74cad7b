import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '../AppText';
import { Swatch, type SwatchProps } from './Swatch';

export interface LegendEntry extends SwatchProps {
  label: string;
}

function Legend({ entries }: { entries: readonly LegendEntry[] }) {
  if (entries.length === 0) return null;
  return (
    <View style={styles.legend}>
      {entries.map(({ label, ...swatch }) => (
        <View key={label} style={styles.entry}>
          <Swatch {...swatch} />
          <AppText variant="caption" color="muted" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** A live chart makes equal entries anew each time that it moves. */
export const ChartLegend = memo(Legend, (a, b) => JSON.stringify(a) === JSON.stringify(b));

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
