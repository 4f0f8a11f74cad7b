import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';
import { useObstacle } from '../hooks/useObstacle';
import type { Obstacle } from '../machine/state';

export function ObstacleBanner({ obstacle }: { obstacle: Obstacle }) {
  const { t } = useTranslation('setup');
  const { message, ...advice } = useObstacle(obstacle);
  return <Banner tone="warning" {...advice} message={`${message} ${t('continues')}`} />;
}
