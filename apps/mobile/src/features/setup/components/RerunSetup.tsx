import { useTranslation } from 'react-i18next';
import { PendingPage } from '@/shared/components/PendingPage';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { SetupFlow } from './SetupFlow';

export function RerunSetup({ meterId, onClosed }: { meterId: string; onClosed: () => void }) {
  const { t } = useTranslation('setup');
  const meter = useMeter(meterId);
  if (!meter.data) return <PendingPage title={t('rerunTitle')} queries={[meter]} />;
  return <SetupFlow onlySerial={meter.data.serial} onClosed={onClosed} />;
}
