import { useTranslation } from 'react-i18next';
import { hasCode } from '@/lib/failure';
import { Banner } from '@/shared/components/Banner';
import { FailureBanner } from '@/shared/components/FailureBanner';

/** The server names the line and the cause when the fault is in the file. */
export function ImportFailure({ error }: { error: Error | null }) {
  const { t } = useTranslation('imports');
  if (!error || !(hasCode(error, 'invalid_input') || hasCode(error, 'too_large'))) {
    return <FailureBanner error={error} />;
  }
  const message = error.message.charAt(0).toUpperCase() + error.message.slice(1);
  return <Banner tone="danger" title={t('choose.unreadable')} message={message} />;
}
