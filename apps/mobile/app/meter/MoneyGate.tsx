import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { EmptyState } from '@/shared/components/EmptyState';
import { Page } from '@/shared/components/Page';
import { PendingPage } from '@/shared/components/PendingPage';

interface Props {
  meterId: string;
  title: string;
  children: (meter: Meter) => ReactNode;
}

/** Loads the meter for a page about money, which an installer does not see. */
export function MoneyGate({ meterId, title, children }: Props) {
  const { t } = useTranslation('bills');
  const meter = useMeter(meterId);
  if (!meter.data) return <PendingPage title={title} queries={[meter]} />;
  if (may(meter.data.role, 'viewMoney')) return children(meter.data);
  return (
    <Page title={title} subtitle={meter.data.name}>
      <EmptyState icon="lock-closed-outline" title={t('noMoney')} />
    </Page>
  );
}
