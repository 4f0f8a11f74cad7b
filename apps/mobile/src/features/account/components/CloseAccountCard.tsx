import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ConfirmRow } from '@/shared/components/ConfirmRow';
import { useWrite } from '@/shared/hooks/useWrite';
import { closeAccount } from '../services/closeAccount';

export function CloseAccountCard() {
  const { t } = useTranslation('account');
  const close = useWrite({ mutationFn: closeAccount });
  return (
    <Card>
      <ConfirmRow
        danger
        icon="trash-outline"
        title={t('remove.title')}
        question={t('remove.question')}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        action={close}
      />
    </Card>
  );
}
