import { useTranslation } from 'react-i18next';
import { LiveReading } from '@/features/dashboard';
import { Button } from '@/shared/components/Button';
import { useArrivalStatus } from '../../hooks/useArrivalStatus';
import { useWizard } from '../../hooks/useWizard';
import type { StateOf } from '../../machine/state';
import { StepPage } from '../StepPage';

export function ReconnectedStep({ meter }: StateOf<'online'>) {
  const { t } = useTranslation(['setup', 'common']);
  const { act } = useWizard();
  const hasStopped = useArrivalStatus(meter.id) === 'offline';
  return (
    <StepPage
      number={7}
      title={t(hasStopped ? 'details.offline.title' : 'details.rerunTitle')}
      message={t(hasStopped ? 'details.offline.message' : 'details.rerunMessage')}
      footer={<Button label={t('common:done')} onPress={() => act({ type: 'finish' })} />}
    >
      <LiveReading meter={meter} />
    </StepPage>
  );
}
