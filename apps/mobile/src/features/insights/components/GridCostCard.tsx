import { useTranslation } from 'react-i18next';
import { StandingChargeLine } from '@/features/energy/components/StandingChargeLine';
import { knownMoney, knownWh } from '@/features/energy/known';
import { OutsideCostNote } from '@/features/tariffs';
import { kWhText, moneyText } from '@/lib/figures';
import { Card } from '@/shared/components/Card';
import { FigureLine } from '@/shared/components/FigureLine';
import type { PeriodProps } from '../types';

/** The period of a meter that measures no solar. */
export function GridCostCard({ meter, insights: { currency }, summary }: PeriodProps) {
  const { t } = useTranslation('insights');
  const exports = meter.unmeteredSolar || summary.exportWh > 0;
  return (
    <Card testID="grid-cost">
      <FigureLine label={t('import')} value={kWhText(knownWh(summary, 'importWh'))} />
      {exports && <FigureLine label={t('export')} value={kWhText(knownWh(summary, 'exportWh'))} />}
      {exports && !!currency && (
        <FigureLine
          label={t('earnings')}
          value={moneyText(knownMoney(summary, 'earnings'), currency)}
        />
      )}
      <StandingChargeLine amount={summary.standingCharge} currency={currency} />
      {!!currency && <OutsideCostNote meterId={meter.id} period={summary} />}
    </Card>
  );
}
