import { nameOfSsid } from '@smart-meter/provisioning/wifi';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { JOIN_STAGES, type StateOf } from '../../machine/state';
import { Countdown } from '../Countdown';
import { ObstacleBanner } from '../ObstacleBanner';
import { StageList } from '../StageList';
import { StepPage } from '../StepPage';

export function JoiningStep({ ssid, awaiting, deadlineMs, obstacle }: StateOf<'joining'>) {
  const { t } = useTranslation('setup');
  const doneCount = JOIN_STAGES.indexOf(awaiting);
  const labels = JOIN_STAGES.map((stage, index) =>
    t(`joining.${stage}.${index < doneCount ? 'done' : 'pending'}`, { name: nameOfSsid(ssid) }),
  );
  return (
    <StepPage
      number={6}
      title={t('joining.title')}
      message={t('joining.message')}
      isJoining={deadlineMs !== undefined}
    >
      {obstacle && <ObstacleBanner obstacle={obstacle} />}
      <Card large>
        <Countdown deadlineMs={deadlineMs} />
        <StageList labels={labels} doneCount={doneCount} />
      </Card>
    </StepPage>
  );
}
