import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { may } from '@smart-meter/core/roles';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { Button, type ButtonProps } from '@/shared/components/Button';

export function SetTariffButton({
  meterId,
  label,
  variant = 'secondary',
}: {
  meterId: string;
  label?: string;
  variant?: ButtonProps['variant'];
}) {
  const { t } = useTranslation('energy');
  const navigation = useNavigation();
  const { data: meter } = useMeter(meterId);
  if (!meter || !may(meter.role, 'manage')) return null;
  return (
    <Button
      compact
      variant={variant}
      icon="pricetag-outline"
      label={label ?? t('setTariff')}
      onPress={() => navigation.navigate('Tariff', { meterId })}
    />
  );
}
