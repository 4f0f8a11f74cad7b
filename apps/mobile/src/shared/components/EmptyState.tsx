import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: Props) {
  return (
    <View style={styles.state}>
      <IconTile name={icon} size={64} color="muted" />
      <View style={styles.texts}>
        <AppText variant="heading" heading={2} center>
          {title}
        </AppText>
        {!!message && (
          <AppText color="muted" center>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.lg, paddingVertical: space.xxl },
  texts: { gap: 6, maxWidth: 320 },
});
