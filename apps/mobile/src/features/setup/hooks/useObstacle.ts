import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Obstacle } from '../machine/state';
import { useWizard } from './useWizard';

/** What to say about an obstacle, and the way to Settings where that is the cure. */
export function useObstacle(obstacle: Obstacle) {
  const { t } = useTranslation('setup');
  const { bluetooth } = useWizard().ports;
  const isAndroid = Platform.OS === 'android';
  // iOS has no link to its Bluetooth switch, only to the app's own settings.
  const hasSettings =
    obstacle === 'denied' || obstacle === 'location_off' || (obstacle === 'off' && isAndroid);
  return {
    title: t(`obstacle.${obstacle}.title`),
    message: t(
      obstacle === 'denied' && isAndroid
        ? 'obstacle.deniedOnAndroid'
        : `obstacle.${obstacle}.message`,
    ),
    action: hasSettings
      ? { label: t('openSettings'), onPress: () => bluetooth.openSettings(obstacle) }
      : undefined,
  };
}
