import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RedeemCodeForm } from '@/features/meters/components/RedeemCodeForm';
import { Card } from '@/shared/components/Card';
import { NoteLine } from '@/shared/components/NoteLine';
import { useWizard } from '../../hooks/useWizard';
import type { StateOf } from '../../machine/state';
import { DetectedMeter } from '../DetectedMeter';
import { StepPage } from '../StepPage';

export function OwnedStep({ target, kind }: StateOf<'owned'>) {
  const { t } = useTranslation('setup');
  const { act } = useWizard();
  const [code, setCode] = useState('');
  return (
    <StepPage number={3} title={t('owned.title')} message={t('owned.message')} dirty={code !== ''}>
      <DetectedMeter serial={target.serial} kind={kind} />
      <Card>
        <RedeemCodeForm
          serial={target.serial}
          onTyped={setCode}
          onRedeemed={() => act({ type: 'retry' })}
        />
      </Card>
      <NoteLine icon="information-circle-outline" text={t('owned.how')} />
    </StepPage>
  );
}
