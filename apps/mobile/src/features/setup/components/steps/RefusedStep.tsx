import { useTranslation } from 'react-i18next';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { useWizard } from '../../hooks/useWizard';
import type { StateOf } from '../../machine/state';
import { StepIllustration } from '@/shared/components/StepIllustration';
import { StepPage } from '../StepPage';

export function RefusedStep({ target, reason }: StateOf<'refused'>) {
  const { t } = useTranslation(['setup', 'common']);
  const { act } = useWizard();
  const mayPass = ['not_registered', 'reserved', 'unexpected'].includes(reason);
  return (
    <StepPage
      number={3}
      title={t(`refused.${reason}.title`)}
      message={t(`refused.${reason}.message`)}
      footer={
        <>
          {mayPass && <Button label={t('common:retry')} onPress={() => act({ type: 'retry' })} />}
          <Button
            variant={mayPass ? 'secondary' : 'primary'}
            label={t('refused.choose')}
            onPress={() => act({ type: 'back' })}
          />
        </>
      }
    >
      {reason === 'reserved' ? (
        <StepIllustration icon="hourglass" tone="warning" />
      ) : (
        <StepIllustration icon="alert-circle" tone="danger" />
      )}
      <AppText variant="heading" center selectable>
        {target.serial}
      </AppText>
    </StepPage>
  );
}
