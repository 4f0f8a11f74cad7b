import type { PeriodSummary } from '@smart-meter/core/api/energy';
import { useTranslation } from 'react-i18next';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { Explanation } from '@/shared/components/Explanation';
import { Figure } from '@/shared/components/Figure';
import { StandingChargeLine } from '@/features/energy/components/StandingChargeLine';
import { balanceText, isCredit, moneyText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import type { Period } from '../types';
import { BarLines } from './BarLines';

interface Props {
  period: Period;
  summary: PeriodSummary;
  currency: string;
  firstDate: string | null;
}

export function PeriodSavingsCard({ period, summary, currency, firstDate }: Props) {
  const { t } = useTranslation('insights');
  const money = (amount: string | null) => moneyText(amount, currency);
  const netCost = summary.netCost ?? '0';
  return (
    <Card testID="period-savings">
      <Figure
        testID="savings"
        label={t(`period.saved.${period}`)}
        value={money(summary.savings)}
        color="exportText"
        explanation={t('period.savedHow', {
          used: money(summary.solarUsedSavings),
          earned: money(summary.earnings),
        })}
      />
      <BarLines
        lines={[
          {
            label: t('period.withoutSolar'),
            text: money(summary.costWithoutSolar),
            amount: Number(summary.costWithoutSolar),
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
      <Explanation>{t('period.costHow', { cost: money(summary.cost) })}</Explanation>
      <StandingChargeLine amount={summary.standingCharge} currency={currency} />
      <CoverageNote {...summary} firstDate={firstDate} />
    </Card>
  );
}
