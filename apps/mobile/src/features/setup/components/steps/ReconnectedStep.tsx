import { useTranslation } from 'react-i18next';
import { LiveReading } from '@/features/dashboard';
import { Button } from '@/shared/components/Button';
import { useWizard } from '../../hooks/useWizard';
import type { StateOf } from '../../machine/state';
import { StepPage } from '../StepPage';

export function ReconnectedStep({ site }: StateOf<'online'>) {
  const { t } = useTranslation(['setup', 'common']);
  const { act } = useWizard();
  return (
    <StepPage
      number={7}
      title={t('details.rerunTitle')}
      message={t('details.rerunMessage')}
      footer={<Button label={t('common:done')} onPress={() => act({ type: 'finish' })} />}
    >
      <LiveReading meter={site.meter} />
    </StepPage>
  );
}
