import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useWizard } from '../../hooks/useWizard';
import type { StateOf } from '../../machine/state';
import { StepIllustration } from '@/shared/components/StepIllustration';
import { StepPage } from '../StepPage';

const POINTS = [
  { key: 'near', icon: 'walk' },
  { key: 'wifi', icon: 'wifi' },
  { key: 'private', icon: 'lock-closed' },
] as const;

export function AccessStep({ prompt }: StateOf<'access'>) {
  const { t } = useTranslation('setup');
  const wizard = useWizard();
  return (
    <StepPage
      number={1}
      title={t('access.title')}
      message={t('access.message')}
      footer={
        <>
          <AppText variant="caption" color="muted" center>
            {t('access.next')}
          </AppText>
          <Button
            label={t('access.allow')}
            loading={prompt !== 'explaining'}
            onPress={() => wizard.act({ type: 'allow' })}
          />
          {/* Android does not tell whether it would still show its prompt. */}
          {Platform.OS === 'android' && (
            <Button
              compact
              variant="plain"
              label={t('openSettings')}
              onPress={() => wizard.ports.bluetooth.openSettings('denied')}
            />
          )}
        </>
      }
    >
      <StepIllustration icon="bluetooth" tone="info" />
      <Card>
        {POINTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`access.${key}.title`)}
            subtitle={t(`access.${key}.message`)}
          />
        ))}
      </Card>
    </StepPage>
  );
}
