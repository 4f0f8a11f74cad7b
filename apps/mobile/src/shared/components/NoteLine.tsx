import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  text: ReactNode;
  color?: ColorName;
  iconColor?: ColorName;
  /** Cuts a longer text short. */
  lines?: number;
  testID?: string;
  /** An action at the end of the line. */
  children?: ReactNode;
}

/** A quiet remark inside a card. */
export function NoteLine({
  icon,
  text,
  color = 'muted',
  iconColor,
  lines,
  testID,
  children,
}: Props) {
  return (
    <View testID={testID} style={styles.note}>
      <Icon name={icon} size={18} color={iconColor ?? color} />
      <AppText variant="caption" color={color} numberOfLines={lines} style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
