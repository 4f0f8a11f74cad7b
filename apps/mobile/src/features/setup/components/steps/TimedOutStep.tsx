import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { NoteLine } from '@/shared/components/NoteLine';
import { useWizard } from '../../hooks/useWizard';
import type { StateOf } from '../../machine/state';
import { StepIllustration } from '@/shared/components/StepIllustration';
import { StepPage } from '../StepPage';

export function TimedOutStep({ claimed, cause }: StateOf<'timedOut'>) {
  const { t } = useTranslation(['setup', 'common']);
  const { act } = useWizard();
  return (
    <StepPage
      isJoining
      number={6}
      title={t('timedOut.title')}
      message={t(`timedOut.${cause}`)}
      footer={
        <>
          <Button label={t('common:retry')} onPress={() => act({ type: 'retry' })} />
          <Button
            variant="secondary"
            label={t('common:back')}
            onPress={() => act({ type: 'back' })}
          />
        </>
      }
    >
      <StepIllustration icon="cloud-offline" tone="warning" />
      <NoteLine icon="time-outline" text={t('timedOut.stillTrying')} />
      {claimed.meter.state !== 'provisioning' && (
        <NoteLine icon="arrow-undo-outline" text={t('timedOut.fallsBack')} />
      )}
    </StepPage>
  );
}
