import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import type { StateOf } from '../../machine/state';
import { DetectedMeter } from '../DetectedMeter';
import { ObstacleBanner } from '../ObstacleBanner';
import { StageList } from '../StageList';
import { StepPage } from '../StepPage';

export function ConnectingStep({ target, kind, obstacle }: StateOf<'connecting'>) {
  const { t } = useTranslation('setup');
  return (
    <StepPage number={3} title={t('connecting.title')} message={t('connecting.message')}>
      <DetectedMeter serial={target.serial} kind={kind} />
      <Card>
        <StageList
          labels={[t('connecting.verify'), t('connecting.claim')]}
          doneCount={kind ? 1 : 0}
        />
      </Card>
      {obstacle && <ObstacleBanner obstacle={obstacle} />}
    </StepPage>
  );
}
