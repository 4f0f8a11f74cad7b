import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { useBills } from '@/features/bills';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Explanation } from '@/shared/components/Explanation';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';
import { useWhatIf } from '../hooks/useWhatIf';
import { Basis } from './Basis';
import { BatteryCard } from './BatteryCard';
import { PanelsCard } from './PanelsCard';

export function WhatIfOverview({ meter }: { meter: Meter }) {
  const { t } = useTranslation('whatIf');
  const navigation = useNavigation();
  const bills = useBills(meter);
  const unchanged = useWhatIf(meter.id, {});
  const header = { title: t('title'), subtitle: meter.name };
  if (bills.data?.length === 0) {
    return (
      <Page {...header}>
        <EmptyState icon="flask-outline" title={t('empty.title')} message={t('empty.message')} />
      </Page>
    );
  }
  const actual = unchanged.data;
  if (!actual) return pendingPage(header, [unchanged]);

  const exports = Number(actual.exportKWh) > 0;
  const hasSolar = actual.bills.some(({ savings }) => savings !== null);
  return (
    <Page {...header}>
      <Basis result={actual} />
      <Card>
        <ListRow
          icon="swap-horizontal-outline"
          title={t('plan.title')}
          subtitle={t('plan.detail')}
          onPress={() => navigation.navigate('OtherPlan', { meterId: meter.id })}
        />
      </Card>
      {exports && <BatteryCard meterId={meter.id} actual={actual} />}
      {hasSolar && <PanelsCard meterId={meter.id} />}
      {!exports && <Explanation center>{t('battery.needsExport')}</Explanation>}
      {!hasSolar && <Explanation center>{t('panels.needsSolar')}</Explanation>}
    </Page>
  );
}
