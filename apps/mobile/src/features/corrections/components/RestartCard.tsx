import { useTranslation } from 'react-i18next';
import { formatMoment } from '@/lib/locale';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { ConfirmRow } from '@/shared/components/ConfirmRow';
import { useRestartHistory } from '../hooks/useCorrections';

export function RestartCard({ meterId }: { meterId: string }) {
  const { t } = useTranslation('corrections');
  const restart = useRestartHistory(meterId);
  return (
    <Card>
      <ConfirmRow
        danger
        icon="refresh"
        title={t('restart.title')}
        subtitle={t('restart.subtitle')}
        question={t('restart.question')}
        message={t('restart.message')}
        confirmLabel={t('restart.confirm')}
        action={restart}
      />
      {restart.data && (
        <Banner
          tone="good"
          message={t('restart.done', { moment: formatMoment(restart.data.createdAt) })}
        />
      )}
    </Card>
  );
}
