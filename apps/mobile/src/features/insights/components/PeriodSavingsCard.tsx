import { useTranslation } from 'react-i18next';
import { StandingChargeLine } from '@/features/energy/components/StandingChargeLine';
import { knownMoney } from '@/features/energy/known';
import { OutsideCostNote } from '@/features/tariffs';
import { balanceText, isCredit, moneyText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import type { PeriodProps } from '../types';
import { BarLines } from './BarLines';
import { HowButton } from './HowButton';

export function PeriodSavingsCard({ meter, summary, insights: { currency } }: PeriodProps) {
  const { t } = useTranslation('insights');
  const { netCost, costWithoutSolar } = summary;
  if (!currency || netCost === null || knownMoney(summary, 'savings') === null) return null;
  const money = (amount: string | null) => moneyText(amount, currency);
  const how = [
    t('period.savingsHow', {
      used: money(summary.solarUsedSavings),
      earned: money(summary.earnings),
    }),
    t('period.costHow', { cost: money(summary.cost) }),
    t('rounding'),
  ];
  return (
    <Card
      testID="period-savings"
      title={t('period.title')}
      action={<HowButton subject={t('sections.savings')} paragraphs={how} />}
    >
      <BarLines
        lines={[
          {
            label: t('period.withoutSolar'),
            text: money(costWithoutSolar),
            amount: Number(costWithoutSolar),
            color: 'outline',
          },
          {
            label: t('period.withSolar'),
            text: balanceText(netCost, currency),
            // A credit leaves the track empty: there is nothing to pay.
            amount: Math.max(0, Number(netCost)),
            color: 'import',
            textColor: isCredit(netCost) ? 'exportText' : 'ink',
          },
        ]}
      />
      <StandingChargeLine amount={summary.standingCharge} currency={currency} />
      <OutsideCostNote meterId={meter.id} period={summary} />
    </Card>
  );
}
