import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '../AppText';
import { Swatch, type SwatchProps } from './Swatch';

export interface LegendEntry extends SwatchProps {
  label: string;
}

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }) {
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

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
