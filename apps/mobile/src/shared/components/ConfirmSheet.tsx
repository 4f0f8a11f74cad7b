import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FailureBanner } from './FailureBanner';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  loading?: boolean;
  error?: unknown;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({ visible, title, message, onClose, children, ...confirm }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={title} busy={confirm.loading} onClose={onClose}>
      <AppText color="muted">{message}</AppText>
      {children}
      <FailureBanner error={confirm.error} />
      <View style={styles.buttons}>
        <Button
          variant={confirm.danger ? 'danger' : 'primary'}
          label={confirm.confirmLabel}
          loading={confirm.loading}
          onPress={confirm.onConfirm}
        />
        <Button
          variant="secondary"
          label={confirm.cancelLabel ?? t('cancel')}
          disabled={confirm.loading}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.sm } });
