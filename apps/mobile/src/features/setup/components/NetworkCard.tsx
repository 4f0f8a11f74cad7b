import { nameOfSsid, type AccessPoint } from '@smart-meter/provisioning/wifi';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from './ChoiceCard';
import { SignalBars } from './SignalBars';

const KINDS = {
  open: { icon: 'lock-open-outline', text: 'open' },
  enterprise: { icon: 'business-outline', text: 'enterprise' },
  wpa2: { icon: 'lock-closed', text: 'locked' },
  wpa3: { icon: 'lock-closed', text: 'locked' },
  unknown: { icon: 'lock-closed', text: 'locked' },
} as const;

export function NetworkCard({ network, onPress }: { network: AccessPoint; onPress?: () => void }) {
  const { t } = useTranslation('setup');
  const { icon, text } = KINDS[network.security];
  return (
    <ChoiceCard
      icon={icon}
      title={nameOfSsid(network.ssid)}
      subtitle={t(`networks.${text}`)}
      detail={<SignalBars rssi={network.rssi} />}
      disabled={network.security === 'enterprise'}
      onPress={onPress}
    />
  );
}
