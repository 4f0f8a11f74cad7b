import { hasSolar } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/shared/components/Explanation';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { Banner } from '@/shared/components/Banner';
import { EmptyState } from '@/shared/components/EmptyState';
import type { InsightProps } from '../types';
import { FactsCard } from './FactsCard';
import { LifetimeCard } from './LifetimeCard';
import { MonthComparisonCard } from './MonthComparisonCard';
import { PaybackCard } from './PaybackCard';
import { PeriodSection } from './PeriodSection';
import { Section } from './Section';
import { SolarByMonthCard } from './SolarByMonthCard';
import { TypicalDayCard } from './TypicalDayCard';

export function InsightsReport(props: InsightProps) {
  const { t } = useTranslation('insights');
  const { meter, insights } = props;
  if (insights.lifetime.coverage === 'none') {
    return (
      <EmptyState icon="hourglass-outline" title={t('empty.title')} message={t('empty.message')}>
        {!insights.currency && <SetTariffButton meterId={meter.id} />}
      </EmptyState>
    );
  }
  return (
    <>
      {hasSolar(meter.kind) ? (
        <>
          <LifetimeCard {...props} />
          <PaybackCard {...props} />
          <Section title={t('sections.period')}>
            <PeriodSection {...props} />
          </Section>
        </>
      ) : (
        <>
          {meter.unmeteredSolar && <Banner tone="info" message={t('unmeteredSolar')} />}
          <PeriodSection {...props} />
        </>
      )}
      <Section title={t('sections.trends')}>
        <TypicalDayCard {...props} />
        <MonthComparisonCard {...props} />
        {insights.solarByMonth && <SolarByMonthCard months={insights.solarByMonth} />}
      </Section>
      <Section title={t('sections.facts')}>
        <FactsCard {...props} />
      </Section>
      {!!insights.currency && (
        <>
          <Explanation center>{t('rounding')}</Explanation>
          <SetTariffButton meterId={meter.id} label={t('editTariff')} />
        </>
      )}
    </>
  );
}
