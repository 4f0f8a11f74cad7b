import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TAP_SIZE } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowIcon } from './RowIcon';
import { Touchable } from './Touchable';

const LOOKS = {
  plain: { text: 'ink', color: 'ink', tint: 'well' },
  danger: { text: 'dangerText', color: 'dangerText', tint: 'dangerTint' },
  chosen: { text: 'ink', color: 'exportText', tint: 'exportTint' },
  muted: { text: 'muted', color: 'muted', tint: 'well' },
} as const;

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  /** Takes the chevron's place. */
  right?: ReactNode;
  onPress?: () => void;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  testID?: string;
}

export function ListRow(props: Props) {
  const { title, subtitle, icon, value, right, onPress, look = 'plain', disabled, testID } = props;
  const { text, ...tile } = LOOKS[look];
  const content = (
    <>
      {icon && <RowIcon name={icon} size={40} {...tile} />}
      <View style={styles.texts}>
        <AppText variant="strong" color={text}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {!!value && (
        <AppText color="muted" style={styles.value}>
          {value}
        </AppText>
      )}
      {right ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable testID={testID} disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TAP_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
