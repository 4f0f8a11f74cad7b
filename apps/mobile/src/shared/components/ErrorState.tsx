import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/lib/failure';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('couldNotLoad')}
      message={describeFailure(error, { changing: false })}
      action={{ label: t('retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}
