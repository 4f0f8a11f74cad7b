import type { Meter } from '@smart-meter/core/api/meters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDate } from '@/lib/dates';
import { routes } from '@/lib/routes';
import { AsOf } from '@/shared/components/AsOf';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { Segments } from '@/shared/components/Segments';
import { SharePageButton } from '@/shared/components/SharePageButton';
import { useSupplyReport } from '../hooks/useHealth';
import { SupplyReportView } from './SupplyReportView';

const PERIODS = ['week', 'month', 'year'] as const;
/** Without dates, the server gives the month. */
const DAYS = { week: 7, month: undefined, year: 365 };

export function SupplyBrowser({ meter }: { meter: Meter }) {
  const { t } = useTranslation(['health', 'common']);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const days = DAYS[period];
  // The opening report tells the meter's date, from which the other periods count back.
  const to = useSupplyReport(meter.id, {}).data?.to;
  const range = to && days ? { from: shiftDate(to, 'day', -days), to } : {};
  const query = useSupplyReport(meter.id, range);
  const report = query.data;
  return (
    <Page
      title={t('supply.title')}
      subtitle={meter.name}
      onRefresh={query.refetch}
      footer={
        report && (
          <SharePageButton
            label={t('supply.share')}
            url={routes.supplyPage(meter.id)}
            params={range}
            fileName={`${meter.serial}_supply_${report.from}_${shiftDate(report.to, 'day', -1)}`}
          />
        )
      }
    >
      <Segments
        label={t('common:period.label')}
        options={PERIODS.map((value) => ({ value, label: t(`supply.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <AsOf query={query} />
      {report && <SupplyReportView key={period} meter={meter} report={report} />}
      {!report &&
        (query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <LoadingCards />
        ))}
    </Page>
  );
}
