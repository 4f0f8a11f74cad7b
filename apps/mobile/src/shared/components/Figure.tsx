import { Platform, StyleSheet, View } from 'react-native';
import type { ColorName } from '@/lib/theme';
import { AppText } from './AppText';
import { Swatch } from './charts/Swatch';

/** A long figure shrinks on a phone. A browser cannot do that and would cut it off, so it wraps. */
const fitted = Platform.OS !== 'web' && { numberOfLines: 1, adjustsFontSizeToFit: true };

interface Props {
  label: string;
  value: string;
  size?: 'display' | 'figure' | 'compact' | 'heading';
  color?: ColorName;
  /** The colour that stands for it in a chart. */
  mark?: ColorName;
  /** How it is worked out. */
  explanation?: string;
  testID?: string;
}

export function Figure({ label, value, size = 'figure', color, mark, explanation, testID }: Props) {
  return (
    <View accessible style={styles.figure}>
      <View style={styles.label}>
        {mark && <Swatch color={mark} />}
        <AppText variant="label" color="muted" style={styles.labelText}>
          {label}
        </AppText>
      </View>
      <AppText testID={testID} variant={size} color={color} {...fitted}>
        {value}
      </AppText>
      {!!explanation && (
        <AppText variant="caption" color="muted">
          {explanation}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labelText: { flexShrink: 1 },
});
