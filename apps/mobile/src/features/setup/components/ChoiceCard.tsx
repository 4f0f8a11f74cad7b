import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { Touchable } from '@/shared/components/Touchable';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Sits before the chevron. */
  detail?: ReactNode;
  /** Without it, the card shows a choice that has been made. */
  onPress?: () => void;
  disabled?: boolean;
}

export function ChoiceCard({ icon, title, subtitle, detail, onPress, disabled }: Props) {
  const card = (
    <Card style={styles.card}>
      <IconTile name={icon} size={40} {...(disabled ? { color: 'muted' } : !onPress && chosen)} />
      <View style={styles.texts}>
        <AppText variant="strong" color={disabled ? 'muted' : 'ink'}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {detail}
      {onPress && !disabled && <Icon name="chevron-forward" size={18} color="muted" />}
    </Card>
  );
  if (!onPress) return card;
  // Not dimmed when disabled: the subtitle gives the reason, and has to stay readable.
  if (disabled) {
    return (
      <View accessible role="button" aria-disabled>
        {card}
      </View>
    );
  }
  return <Touchable onPress={() => onPress()}>{card}</Touchable>;
}

const chosen = { color: 'exportText', tint: 'exportTint' } as const;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: 18, paddingVertical: space.md },
  texts: { flex: 1 },
});
