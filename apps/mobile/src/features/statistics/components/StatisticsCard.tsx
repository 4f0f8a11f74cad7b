import { useTranslation } from 'react-i18next';
import { may } from '@smart-meter/core/roles';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { StandingChargeLine } from '@/features/energy/components/StandingChargeLine';
import { MoneyReasons } from '@/features/prices';
import { OutsideCostNote } from '@/features/tariffs';
import { Card } from '@/shared/components/Card';
import { Explanation } from '@/shared/components/Explanation';
import { ZoneNote } from '@/shared/components/ZoneNote';
import { VIEWS } from '../views';
import { PeriodChart, type PeriodChartProps } from './PeriodChart';
import { PeriodTotals } from './PeriodTotals';

export function StatisticsCard(props: PeriodChartProps) {
  const { t } = useTranslation(['statistics', 'energy']);
  const { meter, data, view, unit } = props;
  const { buckets, currency, coverage, standingCharge } = data;
  const gridPartOnly = view === 'consumption' && meter.unmeteredSolar;
  const energyLabel = gridPartOnly ? t('energy:consumedFromGrid') : t(`views.${view}`);
  return (
    <Card large>
      <PeriodTotals
        data={data}
        view={view}
        energyLabel={energyLabel}
        seesMoney={may(meter.role, 'viewMoney')}
      />
      <PeriodChart {...props} energyLabel={energyLabel} />
      {unit !== 'day' && coverage !== 'none' && <Explanation>{t(`tap.${unit}`)}</Explanation>}
      {unit === 'day' && <ZoneNote timezone={meter.timezone} />}
      <CoverageNote {...data} />
      {unit === 'day' && <MoneyReasons buckets={buckets} />}
      {VIEWS[view].money === 'cost' && (
        <StandingChargeLine amount={standingCharge} currency={currency} />
      )}
      {VIEWS[view].money === 'cost' && !!currency && (
        <OutsideCostNote meterId={meter.id} period={data} />
      )}
      {gridPartOnly && <Explanation>{t('energy:gridPartOnly')}</Explanation>}
      {view === 'consumption' && meter.battery && (
        <Explanation>{t('energy:withBattery')}</Explanation>
      )}
      {!currency && <SetTariffButton meterId={meter.id} />}
    </Card>
  );
}
