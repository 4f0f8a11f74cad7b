import { useTranslation } from 'react-i18next';
import { PendingPage } from '@/shared/components/PendingPage';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { TariffEditor } from '@/features/tariffs/components/TariffEditor';
import { usePriceHistory } from '@/features/tariffs/hooks/usePriceHistory';
import type { PageProps } from '@/lib/navigation';
import { EmptyState } from '@/shared/components/EmptyState';
import { Page } from '@/shared/components/Page';

export function TariffPage({ route }: PageProps<'Tariff'>) {
  const { t } = useTranslation('tariffs');
  const { meterId, confirm, correct } = route.params;
  const meter = useMeter(meterId);
  const history = usePriceHistory(meterId);
  if (!meter.data || !history.data)
    return <PendingPage title={t('title')} queries={[meter, history]} />;

  const correcting = history.data.find(({ effectiveFrom }) => effectiveFrom === correct);
  if (correct && !correcting) {
    return (
      <Page title={t('correctTitle')}>
        <EmptyState icon="pricetag-outline" title={t('history.gone')} />
      </Page>
    );
  }
  return (
    <TariffEditor
      meter={meter.data}
      history={history.data}
      correcting={correcting}
      newOwner={confirm}
    />
  );
}
