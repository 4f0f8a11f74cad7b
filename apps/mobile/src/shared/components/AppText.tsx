import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { MAX_FONT_SCALE, typography, useColors, type ColorName } from '@/lib/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  center?: boolean;
}

const inks = new Map<string, TextStyle>();

/** One style per colour: a new object would be converted afresh for every text. */
function inkOf(color: string) {
  if (!inks.has(color)) inks.set(color, StyleSheet.create({ ink: { color } }).ink);
  return inks.get(color);
}

export function AppText({
  variant = 'body',
  color = 'ink',
  heading,
  center,
  style,
  ...text
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...text}
      style={[styles[variant], inkOf(colors[color]), center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, center: { textAlign: 'center' } });
