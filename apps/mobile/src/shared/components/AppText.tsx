import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, useColors, type ColorName } from '@/lib/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  center?: boolean;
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
      style={[styles[variant], { color: colors[color] }, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, center: { textAlign: 'center' } });
