import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TAP_SIZE, useColors } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'line', text: 'ink' },
  danger: { fill: 'dangerTint', text: 'dangerText' },
  plain: { fill: null, text: 'exportText' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, loading, disabled, compact } = props;
  const colors = useColors();
  const { fill, text } = variants[variant];
  return (
    <Touchable
      testID={props.testID}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        props.style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!loading && icon && <Icon name={icon} size={18} color={text} />}
      <AppText variant="strong" color={text} center style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: TAP_SIZE, paddingHorizontal: space.md },
  label: { flexShrink: 1, fontWeight: '700' },
});
