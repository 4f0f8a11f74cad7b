import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ConfirmRow } from '@/shared/components/ConfirmRow';
import { useCloseAccount } from '../hooks/useCloseAccount';

export function CloseAccountCard() {
  const { t } = useTranslation('account');
  const closeAccount = useCloseAccount();
  return (
    <Card>
      <ConfirmRow
        danger
        icon="trash-outline"
        title={t('remove.title')}
        question={t('remove.question')}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        action={closeAccount}
      />
    </Card>
  );
}
