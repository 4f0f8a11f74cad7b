import type { Buckets } from '@smart-meter/core/api/energy';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/shared/components/Figure';
import { kWhText, moneyText, UNKNOWN } from '@/lib/figures';
import { Columns } from '@/shared/components/Columns';
import { VIEWS, type StatisticsView } from '../views';

interface Props {
  data: Buckets;
  view: StatisticsView;
  energyLabel: string;
}

export function PeriodTotals({ data: { totals, currency, coverage }, view, energyLabel }: Props) {
  const { t } = useTranslation('statistics');
  const { energy, money } = VIEWS[view];
  const known = (text: string) => (coverage === 'none' ? UNKNOWN : text);
  return (
    <Columns>
      <Figure testID="total-energy" label={energyLabel} value={known(kWhText(totals[energy]))} />
      <Figure
        testID="total-money"
        label={t(`money.${money}`)}
        value={known(moneyText(totals[money], currency))}
      />
    </Columns>
  );
}
