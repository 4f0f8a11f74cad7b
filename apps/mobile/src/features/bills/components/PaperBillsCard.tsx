import type { BillsQuery, PaperBill } from '@smart-meter/core/api/bills';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateSpan } from '@/lib/dates';
import { balanceText } from '@/lib/figures';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ErrorState } from '@/shared/components/ErrorState';
import { Explanation } from '@/shared/components/Explanation';
import { ListRow } from '@/shared/components/ListRow';
import { cycleText } from '../cycles';
import { usePaperBills } from '../hooks/usePaperBills';
import { PaperBillSheet } from './PaperBillSheet';
import { PaperVerdictSheet } from './PaperVerdictSheet';

interface Props {
  meter: Meter;
  currency: string;
  today: string;
  range: BillsQuery;
  /** Leaves out a paper that overlaps this bill but is held against its neighbour. */
  billFrom?: string;
  /** The dates that a new entry starts with. */
  likelySpan: DateSpan;
}

type Open = { step: 'form'; paper?: PaperBill } | { step: 'verdict'; paper: PaperBill };

export function PaperBillsCard({ meter, currency, today, range, billFrom, likelySpan }: Props) {
  const { t } = useTranslation('bills');
  const { data, error, refetch } = usePaperBills(meter.id, range);
  const [open, setOpen] = useState<Open | null>(null);
  const isOwner = may(meter.role, 'manage');
  const papers = (data ?? [])
    .filter(({ comparison }) => !billFrom || (comparison?.billFrom ?? billFrom) === billFrom)
    .reverse();
  if (!isOwner && papers.length === 0) return null;

  const close = () => setOpen(null);
  return (
    <Card title={t(billFrom ? 'paper.one' : 'paper.title')} testID="paper-bills">
      {!data && error && <ErrorState error={error} onRetry={refetch} />}
      {data && papers.length === 0 && <Explanation>{t('paper.intro')}</Explanation>}
      {papers.map((paper) => (
        <ListRow
          key={paper.from}
          look={paper.comparison?.cause === 'none' ? 'chosen' : 'plain'}
          icon={paper.comparison?.cause === 'none' ? 'checkmark' : 'document-text-outline'}
          title={cycleText(paper)}
          subtitle={t(`verdict.${paper.comparison?.cause ?? 'notCompared'}`)}
          value={paper.total === null ? undefined : balanceText(paper.total, currency)}
          onPress={() => setOpen({ step: 'verdict', paper })}
        />
      ))}
      {isOwner && !(billFrom && papers.length > 0) && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('paper.enter')}
          onPress={() => {
            // Another phone may have entered the same bill.
            void refetch();
            setOpen({ step: 'form' });
          }}
        />
      )}
      {open?.step === 'form' && (
        <PaperBillSheet
          meterId={meter.id}
          currency={currency}
          today={today}
          paper={open.paper}
          entered={data ?? []}
          likelySpan={likelySpan}
          onSaved={(paper) => setOpen({ step: 'verdict', paper })}
          onClose={close}
        />
      )}
      {open?.step === 'verdict' && (
        <PaperVerdictSheet
          meterId={meter.id}
          currency={currency}
          paper={open.paper}
          onEdit={isOwner ? () => setOpen({ step: 'form', paper: open.paper }) : undefined}
          onClose={close}
        />
      )}
    </Card>
  );
}
