import { useTranslation } from 'react-i18next';
import { SiteQuestions } from '@/features/installation';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { CheckStepPage, type StepProps } from '../CheckStepPage';

export function SiteStep({ onNext, ...step }: StepProps) {
  const { t } = useTranslation('commissioning');
  return (
    <CheckStepPage
      {...step}
      title={t('site.title')}
      message={t('site.message')}
      footer={<Button label={t('next')} onPress={onNext} />}
    >
      <Card>
        <SiteQuestions meter={step.meter} />
      </Card>
    </CheckStepPage>
  );
}
