import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/shared/components/AppText';
import { Sheet } from '@/shared/components/Sheet';
import { RedeemCodeForm } from './RedeemCodeForm';

export function RedeemCodeSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('meters');
  const navigation = useNavigation();
  const [typed, setTyped] = useState(false);
  const close = () => {
    setTyped(false);
    onClose();
  };
  return (
    <Sheet visible={visible} title={t('redeem.title')} dirty={typed} onClose={close}>
      <AppText color="muted">{t('redeem.intro')}</AppText>
      <RedeemCodeForm
        onTyped={(code) => setTyped(code !== '')}
        onRedeemed={(meter) => {
          close();
          if (meter.role !== 'owner') navigation.navigate('Dashboard', { meterId: meter.id });
          else navigation.navigate('Tariff', { meterId: meter.id, confirm: true });
        }}
      />
    </Sheet>
  );
}
