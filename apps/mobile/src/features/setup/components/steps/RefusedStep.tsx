import { useTranslation } from 'react-i18next';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { useWizard } from '../../hooks/useWizard';
import type { StateOf } from '../../machine/state';
import { Emblem } from '../Emblem';
import { StepPage } from '../StepPage';

export function RefusedStep({ target, reason }: StateOf<'refused'>) {
  const { t } = useTranslation(['setup', 'common']);
  const { act } = useWizard();
  const mayPass = reason === 'not_registered' || reason === 'unexpected';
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
      <Emblem icon="alert-circle" tone="danger" />
      <AppText variant="heading" center selectable>
        {target.serial}
      </AppText>
    </StepPage>
  );
}
