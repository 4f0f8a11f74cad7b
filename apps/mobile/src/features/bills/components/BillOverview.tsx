import { useNavigation } from '@react-navigation/native';
import type { Bill, BillsQuery } from '@smart-meter/core/api/bills';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSummary } from '@/features/energy/hooks/useSummary';
import { shiftDate, spanOf } from '@/lib/dates';
import { AsOf } from '@/shared/components/AsOf';
import { BelowTheFold } from '@/shared/components/BelowTheFold';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';
import { spanOfCycle } from '../cycles';
import { useBills } from '../hooks/useBills';
import { PaperBillsCard } from './PaperBillsCard';
import { PastBillsCard } from './PastBillsCard';
import { RunningBillCard } from './RunningBillCard';
import { StandingsCard } from './StandingsCard';

/** A paper bill that ended before the history began still belongs in the list. */
const EVERY_PAPER = { from: '1970-01-01', to: '2199-01-01' };

export function BillOverview({ meter }: { meter: Meter }) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation();
  const [range, setRange] = useState<BillsQuery>({});
  const bills = useBills(meter, range);
  const summary = useSummary(meter.id);
  const header = { title: t('title'), subtitle: meter.name };
  if (!bills.data || !summary.data) return pendingPage(header, [bills, summary]);

  const meterId = meter.id;
  const { today, firstDate, currency } = summary.data;
  const isOwner = may(meter.role, 'manage');
  const openTariff = () => navigation.navigate('Tariff', { meterId });
  const [oldest] = bills.data;
  if (!oldest) {
    const lacks = currency === null ? 'tariff' : 'readings';
    return (
      <Page {...header}>
        <EmptyState
          icon="receipt-outline"
          title={t(`empty.${lacks}`)}
          message={t(lacks === 'tariff' && !isOwner ? 'empty.askOwner' : `empty.${lacks}Message`)}
          action={
            lacks === 'tariff' && isOwner
              ? { label: t('empty.setTariff'), onPress: openTariff }
              : undefined
          }
        />
      </Page>
    );
  }

  const current = bills.data.find(({ running }) => running);
  const past = bills.data.filter(({ running }) => !running);
  const last = past.at(-1);
  const open = ({ from }: Bill) => navigation.navigate('BillLines', { meterId, from });
  return (
    <Page {...header} onRefresh={bills.refetch}>
      <AsOf query={bills} />
      {current?.running && (
        <RunningBillCard
          bill={current}
          daysLeft={current.running.daysLeft}
          onOpen={() => open(current)}
        />
      )}
      {current && <StandingsCard bill={current} />}
      <Card>
        <ListRow
          icon="flask-outline"
          title={t('links.whatIf')}
          subtitle={t('links.whatIfDetail')}
          onPress={() => navigation.navigate('WhatIf', { meterId })}
        />
        <ListRow
          icon="pricetag-outline"
          title={t('links.tariff')}
          subtitle={t('links.tariffDetail')}
          onPress={openTariff}
        />
      </Card>
      <PastBillsCard
        bills={past}
        onOpen={open}
        earlier={
          firstDate !== null &&
          firstDate < oldest.from && (
            <Button
              compact
              variant="plain"
              label={t('past.earlier')}
              loading={bills.isPlaceholderData}
              onPress={() =>
                setRange({
                  from: shiftDate(oldest.from, 'month', -24),
                  to: shiftDate(today, 'day', 1),
                })
              }
            />
          )
        }
      />
      <BelowTheFold>
        <PaperBillsCard
          meter={meter}
          currency={oldest.currency}
          today={today}
          range={EVERY_PAPER}
          likelySpan={
            last ? spanOfCycle(last) : spanOf('month', shiftDate(oldest.from, 'month', -1), today)
          }
        />
      </BelowTheFold>
    </Page>
  );
}
