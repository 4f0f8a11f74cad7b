import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Banner } from '@/shared/components/Banner';
import { useLeftJoin } from '../hooks/useLeftJoin';
import { rememberLeftJoin } from '../services/leftJoin';

const TONES = { trying: 'info', joined: 'good', failed: 'warning' } as const;

/** After Cancel, says what became of a meter that had its Wi-Fi credentials already. */
export function LeftSetupNotice({ meterId, style }: { meterId?: string; style?: ViewStyle }) {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const left = useLeftJoin();
  if (!left || (meterId && meterId !== left.meter.id)) return null;

  const { meter, outcome } = left;
  const isNew = meter.state === 'provisioning';
  const forget = () => rememberLeftJoin(null);
  const offer = (label: string, params?: { meterId: string; resume?: boolean }) => ({
    label,
    onPress: () => {
      forget();
      navigation.navigate('Setup', params);
    },
  });
  const actions = {
    trying: undefined,
    joined: isNew ? offer(t('left.finish'), { meterId: meter.id, resume: true }) : undefined,
    failed: offer(t('left.again'), isNew ? undefined : { meterId: meter.id }),
  };
  return (
    <View style={style}>
      <Banner
        testID="left-setup"
        tone={TONES[outcome]}
        message={t(`left.${isNew ? 'added' : 'newWifi'}.${outcome}`, { name: meter.name })}
        action={actions[outcome]}
        onDismiss={forget}
      />
    </View>
  );
}
