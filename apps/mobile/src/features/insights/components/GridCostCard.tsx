import type { PeriodSummary } from '@smart-meter/core/api/energy';
import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { Divider } from '@/features/energy/components/Divider';
import { Figure } from '@/features/energy/components/Figure';
import { FigureLine } from '@/features/energy/components/FigureLine';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { StandingChargeLine } from '@/features/energy/components/StandingChargeLine';
import { kWhText, moneyText } from '@/features/energy/figures';
import { Card } from '@/shared/components/Card';
import type { Period } from '../types';

interface Props {
  meter: Meter;
  period: Period;
  summary: PeriodSummary;
  currency: string | null;
}

/** The headline of a meter that measures no solar. */
export function GridCostCard({ meter, period, summary, currency }: Props) {
  const { t } = useTranslation('insights');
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
      <CoverageNote coverage={summary.coverage} />
    </Card>
  );
}
