import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { NoteLine } from '@/shared/components/NoteLine';
import { StatusHeading } from '@/shared/components/StatusHeading';
import { signalOf } from '../../signal';
import { CheckStepPage, type StepProps } from '../CheckStepPage';

const ADVICE = [
  { key: 'router', icon: 'radio-outline' },
  { key: 'cabinet', icon: 'cube-outline' },
] as const;

export function SignalStep({ onNext, ...step }: StepProps) {
  const { t } = useTranslation('commissioning');
  const navigation = useNavigation();
  const { id: meterId, rssi } = step.meter;
  const { level, tone, strength } = signalOf(rssi);
  return (
    <CheckStepPage
      {...step}
      title={t('signal.title')}
      message={t('signal.message')}
      footer={<Button label={t('next')} onPress={onNext} />}
    >
      <Card large>
        <StatusHeading
          icon="wifi"
          tone={tone}
          title={t(`signal.${level}.title`)}
          subtitle={strength}
        />
        <AppText>{t(`signal.${level}.message`)}</AppText>
      </Card>
      {level === 'weak' && (
        <Card title={t('signal.advice.title')}>
          {ADVICE.map(({ key, icon }) => (
            <NoteLine key={key} icon={icon} color="ink" text={t(`signal.advice.${key}`)} />
          ))}
          <Button
            compact
            variant="secondary"
            label={t('signal.advice.network')}
            onPress={() => navigation.navigate('Setup', { meterId })}
          />
        </Card>
      )}
    </CheckStepPage>
  );
}
