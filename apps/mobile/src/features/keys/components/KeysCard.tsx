import type { ListedKey } from '@smart-meter/core/api/keys';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '@/lib/locale';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ConfirmRow } from '@/shared/components/ConfirmRow';
import { ErrorState } from '@/shared/components/ErrorState';
import { Explanation } from '@/shared/components/Explanation';
import { ListRow } from '@/shared/components/ListRow';
import { useKeys, useRevokeKey } from '../hooks/useKeys';
import { NewKeySheet } from './NewKeySheet';

function KeyRow({ id, name, lastUsedAt }: ListedKey) {
  const { t } = useTranslation('keys');
  return (
    <ConfirmRow
      danger
      plainRow
      icon="code-slash-outline"
      title={name}
      subtitle={lastUsedAt ? t('lastUsed', { moment: formatMoment(lastUsedAt) }) : t('neverUsed')}
      question={t('revoke.question')}
      message={t('revoke.message', { name })}
      confirmLabel={t('revoke.confirm')}
      action={useRevokeKey(id)}
    />
  );
}

export function KeysCard() {
  const { t } = useTranslation('keys');
  const { data: keys, error, refetch } = useKeys();
  const [making, setMaking] = useState(false);
  return (
    <Card>
      <AppText variant="heading" heading={2}>
        {t('title')}
      </AppText>
      <Explanation>{t('purpose')}</Explanation>
      {!keys && error && <ErrorState error={error} onRetry={refetch} />}
      {keys?.map((key) => (
        <KeyRow key={key.id} {...key} />
      ))}
      <ListRow icon="add" title={t('make')} onPress={() => setMaking(true)} />
      {making && <NewKeySheet onClose={() => setMaking(false)} />}
    </Card>
  );
}
