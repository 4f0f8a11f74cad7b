import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { useSummary } from '@/features/energy/hooks/useSummary';
import { toApiRange } from '@/lib/dates';
import { AsOf } from '@/shared/components/AsOf';
import { EmptyState } from '@/shared/components/EmptyState';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';
import { spanOfCycle } from '../cycles';
import { useBills } from '../hooks/useBills';
import { BillStatement } from './BillStatement';
import { PaperBillsCard } from './PaperBillsCard';

/** The bill that holds the day `from`. */
export function OneBill({ meter, from }: { meter: Meter; from: string }) {
  const { t } = useTranslation('bills');
  const bills = useBills(meter, toApiRange({ first: from, last: from }));
  const today = useSummary(meter.id).data?.today;
  const header = { title: t('title'), subtitle: meter.name };
  if (!bills.data) return pendingPage(header, [bills]);

  const [bill] = bills.data;
  return (
    <Page {...header} onRefresh={bills.refetch}>
      <AsOf query={bills} />
      {bill ? (
        <BillStatement bill={bill} />
      ) : (
        <EmptyState icon="receipt-outline" title={t('empty.gone')} />
      )}
      {bill && !bill.running && today && (
        <PaperBillsCard
          meter={meter}
          currency={bill.currency}
          today={today}
          range={{ from: bill.from, to: bill.to }}
          billFrom={bill.from}
          likelySpan={spanOfCycle(bill)}
        />
      )}
    </Page>
  );
}
