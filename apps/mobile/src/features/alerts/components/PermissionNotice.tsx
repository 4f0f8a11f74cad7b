import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function PermissionNotice() {
  const { t } = useTranslation('alerts');
  const { permission, ask, openSettings } = useNotificationPermission();
  const action =
    permission === 'askable'
      ? { label: t('permission.ask'), onPress: ask }
      : openSettings && { label: t('permission.settings'), onPress: openSettings };
  return (
    <Banner
      tone="info"
      icon="notifications-off"
      message={t('permission.message')}
      action={action}
    />
  );
}
