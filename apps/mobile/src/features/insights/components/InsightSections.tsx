import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PeriodSummary } from '@smart-meter/core/api/energy';
import { hasSolar } from '@smart-meter/core/meter';
import { may } from '@smart-meter/core/roles';
import { BillRow } from '@/features/bills';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { ListRow } from '@/shared/components/ListRow';
import { Segments } from '@/shared/components/Segments';
import type { InsightProps } from '../types';
import { EnergyFlowsCard } from './EnergyFlowsCard';
import { AlwaysOnFact, BestDayFact, Co2Fact } from './Facts';
import { GridCostCard } from './GridCostCard';
import { LifetimeCard } from './LifetimeCard';
import { MonthComparisonCard } from './MonthComparisonCard';
import { PaybackCard } from './PaybackCard';
import { PeriodSavingsCard } from './PeriodSavingsCard';
import { SolarByMonthCard } from './SolarByMonthCard';
import { TypicalDayCard } from './TypicalDayCard';

interface Props extends InsightProps {
  /** The chosen period's; undefined while it loads, and when it has no readings. */
  summary: PeriodSummary | undefined;
}

const SECTIONS = { savings: SavingsSection, solar: SolarSection, consumption: ConsumptionSection };

/** One section at a time, which keeps the page short and quick to open. */
export function InsightSections(props: Props) {
  const { t } = useTranslation('insights');
  const { insights } = props;
  const names: (keyof typeof SECTIONS)[] = insights.currency
    ? ['savings', 'solar', 'consumption']
    : ['solar', 'consumption'];
  const [chosen, setChosen] = useState(names[0]);
  if (!insights.hasSolar) return <WithoutSolar {...props} />;
  const name = chosen && names.includes(chosen) ? chosen : 'solar';
  const Section = SECTIONS[name];
  return (
    <>
      <Segments
        label={t('sections.label')}
        options={names.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={name}
        onChange={setChosen}
      />
      <Section {...props} />
    </>
  );
}

function SavingsSection({ summary, ...props }: Props) {
  return (
    <>
      {summary && <PeriodSavingsCard {...props} summary={summary} />}
      <LifetimeCard {...props} />
      <PaybackCard {...props} />
      <MoneyLinks {...props} />
    </>
  );
}

function SolarSection({ summary, ...props }: Props) {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const { meter, insights } = props;
  return (
    <>
      {summary && <EnergyFlowsCard summary={summary} />}
      {!insights.currency && <LifetimeCard {...props} />}
      {insights.solarByMonth && <SolarByMonthCard months={insights.solarByMonth} />}
      <Card>
        <BestDayFact {...props} />
        <Divider />
        <Co2Fact {...props} />
        {hasSolar(meter.kind) && (
          <>
            <Divider />
            <ListRow
              icon="pulse"
              title={t('links.solar')}
              subtitle={t('links.solarHint')}
              onPress={() => navigation.navigate('Solar', { meterId: meter.id })}
            />
          </>
        )}
      </Card>
    </>
  );
}

function ConsumptionSection(props: InsightProps) {
  return (
    <>
      <MonthComparisonCard {...props} />
      <TypicalDayCard {...props} />
      <Card>
        <AlwaysOnFact {...props} />
      </Card>
    </>
  );
}

function WithoutSolar({ summary, ...props }: Props) {
  return (
    <>
      {summary && <GridCostCard {...props} summary={summary} />}
      <ConsumptionSection {...props} />
      {!!props.insights.currency && <MoneyLinks {...props} />}
    </>
  );
}

function MoneyLinks({ meter, insights }: InsightProps) {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const meterId = meter.id;
  return (
    <Card>
      <BillRow meter={meter} today={insights.today} />
      <ListRow
        icon="flask-outline"
        title={t('links.whatIf')}
        subtitle={t('links.whatIfHint')}
        onPress={() => navigation.navigate('WhatIf', { meterId })}
      />
      {may(meter.role, 'manage') && (
        <ListRow
          icon="pricetag-outline"
          title={t('editTariff')}
          onPress={() => navigation.navigate('Tariff', { meterId })}
        />
      )}
    </Card>
  );
}
