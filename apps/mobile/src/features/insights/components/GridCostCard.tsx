import type { PeriodSummary } from '@smart-meter/core/api/energy';
import { useTranslation } from 'react-i18next';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { Divider } from '@/shared/components/Divider';
import { Figure } from '@/shared/components/Figure';
import { FigureLine } from '@/shared/components/FigureLine';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { StandingChargeLine } from '@/features/energy/components/StandingChargeLine';
import { kWhText, moneyText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import type { InsightProps, Period } from '../types';

interface Props extends InsightProps {
  period: Period;
  summary: PeriodSummary;
}

/** The headline of a meter that measures no solar. */
export function GridCostCard({ meter, insights, period, summary }: Props) {
  const { t } = useTranslation('insights');
  const { currency, firstDate } = insights;
  const exports = meter.unmeteredSolar || summary.exportWh > 0;
  return (
    <Card large testID="grid-cost">
      <Figure
        testID="cost"
        size="display"
        color={currency ? 'ink' : 'muted'}
        label={t(`period.cost.${period}`)}
        value={moneyText(summary.cost, currency)}
        explanation={t(currency ? 'period.gridCostHow' : 'period.needsTariff')}
      />
      {!currency && <SetTariffButton meterId={meter.id} variant="primary" />}
      <Divider />
      <FigureLine label={t('imported')} value={kWhText(summary.importWh)} />
      {exports && <FigureLine label={t('exported')} value={kWhText(summary.exportWh)} />}
      {exports && (
        <FigureLine label={t('exportEarned')} value={moneyText(summary.earnings, currency)} />
      )}
      <StandingChargeLine amount={summary.standingCharge} currency={currency} />
      <CoverageNote {...summary} firstDate={firstDate} />
    </Card>
  );
}
