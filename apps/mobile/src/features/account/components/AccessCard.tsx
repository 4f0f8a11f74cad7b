import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { ConfirmRow } from '@/shared/components/ConfirmRow';
import { ListRow } from '@/shared/components/ListRow';
import { useSignOut } from '../hooks/useSignOut';
import { PasswordSheet } from './PasswordSheet';

export function AccessCard() {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const [password, setPassword] = useState<'kept' | 'editing' | 'changed'>('kept');
  return (
    <Card>
      <ListRow
        icon="key-outline"
        title={t('password.title')}
        onPress={() => setPassword('editing')}
      />
      {password === 'changed' && (
        <Banner tone="good" message={t('password.changed')} onDismiss={() => setPassword('kept')} />
      )}
      {password === 'editing' && (
        <PasswordSheet
          onChanged={() => setPassword('changed')}
          onClose={() => setPassword('kept')}
        />
      )}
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
