import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Icon, type IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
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

export function ChoiceCard({ detail, onPress, disabled, ...row }: Props) {
  const chevron = onPress && !disabled && <Icon name="chevron-forward" size={18} color="muted" />;
  const card = (
    <Card style={styles.card}>
      <ListRow
        {...row}
        look={disabled ? 'muted' : onPress ? 'plain' : 'chosen'}
        right={
          <>
            {detail}
            {chevron}
          </>
        }
      />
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

const styles = StyleSheet.create({ card: { borderRadius: 18, paddingVertical: 10 } });
