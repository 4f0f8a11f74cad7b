import { StyleSheet, View } from 'react-native';
import { FigureLine } from '@/shared/components/FigureLine';
import { space, type ColorName } from '@/lib/theme';
import { AmountBar } from '@/shared/components/AmountBar';

interface Line {
  label: string;
  text: string;
  amount: number;
  color: ColorName;
  textColor?: ColorName;
  testID?: string;
}

/** Figures with bars on one scale, so that they can be compared at a glance. */
export function BarLines({ lines }: { lines: readonly Line[] }) {
  const largest = Math.max(...lines.map(({ amount }) => amount));
  return (
    <View style={styles.lines}>
      {lines.map(({ label, text, amount, color, textColor, testID }) => (
        <View key={label} style={styles.line}>
          <FigureLine label={label} value={text} color={textColor} testID={testID} />
          <AmountBar fraction={largest > 0 ? amount / largest : 0} color={color} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.md }, line: { gap: 6 } });
