import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import type { IconName } from '@/shared/components/Icon';
import { Waiting } from '@/shared/components/Waiting';
import { useObstacle } from '../../hooks/useObstacle';
import type { Obstacle } from '../../machine/state';
import { StepIllustration } from '@/shared/components/StepIllustration';
import { StepPage } from '../StepPage';

const ICONS: Partial<Record<Obstacle, IconName>> = {
  location_off: 'location',
  unsupported: 'phone-portrait',
};

export function BlockedStep({ obstacle }: { obstacle: Obstacle }) {
  const { t } = useTranslation('setup');
  const { title, message, action } = useObstacle(obstacle);
  return (
    <StepPage
      number={1}
      title={title}
      message={message}
      footer={action && <Button icon="settings-outline" {...action} />}
    >
      <StepIllustration icon={ICONS[obstacle] ?? 'bluetooth'} tone="warning" />
      {obstacle !== 'unsupported' && <Waiting label={t('continues')} />}
    </StepPage>
  );
}
