import { useTranslation } from 'react-i18next';
import { MeterTariff } from '@/features/tariffs/components/MeterTariff';
import type { PageProps } from '@/lib/navigation';
import { LoadedMeter } from './LoadedMeter';

export function TariffPage({ route }: PageProps<'Tariff'>) {
  const { t } = useTranslation('tariffs');
  const { meterId, confirm, correct, from, until } = route.params;
  return (
    <LoadedMeter meterId={meterId} title={t('title')}>
      {(meter) => (
        <MeterTariff
          meter={meter}
          correct={correct}
          newOwner={confirm}
          period={from && until ? { from, to: until } : undefined}
        />
      )}
    </LoadedMeter>
  );
}
