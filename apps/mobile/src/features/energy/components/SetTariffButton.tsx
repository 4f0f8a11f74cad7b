import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/shared/components/Button';

export function SetTariffButton({
  meterId,
  variant = 'secondary',
}: {
  meterId: string;
  variant?: ButtonProps['variant'];
}) {
  const { t } = useTranslation('energy');
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant={variant}
      icon="pricetag-outline"
      label={t('setTariff')}
      onPress={() => navigation.navigate('Tariff', { meterId })}
    />
  );
}
