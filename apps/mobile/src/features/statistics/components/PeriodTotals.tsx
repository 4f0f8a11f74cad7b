import { useTranslation } from 'react-i18next';
import type { Buckets } from '@smart-meter/core/api/energy';
import { knownMoney, knownWh } from '@/features/energy/known';
import { kWhText, moneyText } from '@/lib/figures';
import { Columns } from '@/shared/components/Columns';
import { Figure } from '@/shared/components/Figure';
import { type StatisticsView, VIEWS } from '../views';

interface Props {
  data: Buckets;
  view: StatisticsView;
  energyLabel: string;
  seesMoney: boolean;
}

export function PeriodTotals({ data, view, energyLabel, seesMoney }: Props) {
  const { t } = useTranslation('statistics');
  const { energy, money } = VIEWS[view];
  const period = { ...data, ...data.totals };
  return (
    <Columns>
      <Figure testID="total-energy" label={energyLabel} value={kWhText(knownWh(period, energy))} />
      {seesMoney && (
        <Figure
          testID="total-money"
          label={t(`money.${money}`)}
          value={moneyText(knownMoney(period, money), data.currency)}
        />
      )}
    </Columns>
  );
}
