import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/EmptyState';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';
import { usePriceHistory } from '../hooks/usePriceHistory';
import { PriceHistoryCard } from './PriceHistoryCard';
import { TariffEditor, type EditorProps } from './TariffEditor';

interface Props extends Omit<EditorProps, 'history' | 'correcting'> {
  /** The date of the entry to correct. */
  correct?: string;
}

/** The form for the owner, and the price history alone for a viewer. */
export function MeterTariff({ correct, ...editor }: Props) {
  const { t } = useTranslation('tariffs');
  const { meter } = editor;
  const query = usePriceHistory(meter.id);
  const history = query.data;
  const header = { title: t('title'), subtitle: meter.name };
  if (!history) return pendingPage(header, [query]);

  if (!may(meter.role, 'manage')) {
    return (
      <Page {...header}>
        {history.length > 0 ? (
          <PriceHistoryCard readOnly history={history} />
        ) : (
          <EmptyState icon="pricetag-outline" title={t('history.none')} />
        )}
      </Page>
    );
  }
  const correcting = history.find(({ effectiveFrom }) => effectiveFrom === correct);
  if (correct && !correcting) {
    return (
      <Page title={t('correctTitle')}>
        <EmptyState icon="pricetag-outline" title={t('history.gone')} />
      </Page>
    );
  }
  return <TariffEditor {...editor} history={history} correcting={correcting} />;
}
