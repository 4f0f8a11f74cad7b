import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, TAP_SIZE, tones, useColors, type Tone } from '@/lib/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const icons: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  neutral: 'information-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface Props {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => void;
  children?: ReactNode;
  testID?: string;
}

export function Banner({ tone, message, title, icon, action, onDismiss, children, testID }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { tint, text } = tones[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement((isAlert || tone === 'good') && (title ? `${title}. ${message}` : message));
  return (
    <View
      testID={testID}
      role={isAlert ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon ?? icons[tone]} color={text} />
      <View style={styles.body}>
        {!!title && (
          <AppText variant="strong" color={text}>
            {title}
          </AppText>
        )}
        <AppText color={text}>{message}</AppText>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, { borderColor: colors[text] }]}
          >
            <AppText variant="strong" color={text}>
              {action.label}
            </AppText>
          </Touchable>
        )}
        {children}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton bare icon="close" label={t('dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.control },
  body: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: TAP_SIZE,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  dismiss: { margin: -space.md, marginLeft: 0 },
});
