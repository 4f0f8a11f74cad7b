import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ConfirmRow } from '@/shared/components/ConfirmRow';
import { ListRow } from '@/shared/components/ListRow';
import { useSignOut } from '../hooks/useSignOut';
import { PasswordSheet } from './PasswordSheet';

export function AccessCard() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const [changing, setChanging] = useState(false);
  return (
    <Card>
      <ListRow icon="key-outline" title={t('password.title')} onPress={() => setChanging(true)} />
      {changing && <PasswordSheet onClose={() => setChanging(false)} />}
      <ConfirmRow
        icon="log-out-outline"
        title={t('signOut.title')}
        question={t('signOut.question')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.title')}
        action={signOut}
      />
    </Card>
  );
}
