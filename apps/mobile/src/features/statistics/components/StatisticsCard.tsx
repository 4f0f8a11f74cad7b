import type { Buckets } from '@smart-meter/core/api/energy';
import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { EnergyBars } from '@/shared/components/charts/EnergyBars';
import { Explanation } from '@/shared/components/Explanation';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { StandingChargeLine } from '@/features/energy/components/StandingChargeLine';
import { coverageLegend, coverageText } from '@/features/energy/coverage';
import type { DateUnit } from '@/lib/dates';
import { kWhText, moneyText } from '@/lib/figures';
import { space, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ChartLegend } from '@/shared/components/charts/ChartLegend';
import type { TooltipContent } from '@/shared/components/charts/ChartTooltip';
import { bucketTicks, bucketTitle } from '@/shared/components/charts/bucketLabels';
import { VIEWS, type StatisticsView } from '../views';
import { PeriodTotals } from './PeriodTotals';

interface Props {
  meter: Meter;
  data: Buckets;
  view: StatisticsView;
  unit: DateUnit;
}

export function StatisticsCard({ meter, data, view, unit }: Props) {
  const { t } = useTranslation(['statistics', 'energy']);
  const styles = useStyles();
  const { buckets, currency, coverage, standingCharge } = data;
  const { energy, money, color } = VIEWS[view];
  const gridPartOnly = view === 'consumption' && meter.unmeteredSolar;
  const energyLabel = gridPartOnly ? t('energy:consumedFromGrid') : t(`energy.${view}`);

  const describe = (slot: number): TooltipContent | null => {
    const bucket = buckets[slot];
    if (!bucket) return null;
    const rows = [
      { label: energyLabel, value: kWhText(bucket[energy]) },
      ...(currency
        ? [{ label: t(`money.${money}`), value: moneyText(bucket[money], currency) }]
        : []),
    ];
    const note = coverageText(bucket);
    return { title: bucketTitle(bucket, unit), rows: bucket.coverage === 'none' ? [] : rows, note };
  };

  return (
    <Card large>
      <PeriodTotals data={data} view={view} energyLabel={energyLabel} />
      <View>
        <EnergyBars
          label={t('chart', { view: t(`views.${view}`) })}
          height={240}
          groups={buckets.map((bucket) => [{ ...bucket, energyWh: bucket[energy], color }])}
          ticks={bucketTicks(buckets, unit)}
          describe={describe}
        />
        {coverage === 'none' && (
          <View style={styles.empty}>
            <AppText variant="strong" color="muted" center style={styles.emptyText}>
              {t('energy:noReadings')}
            </AppText>
          </View>
        )}
      </View>
      <ChartLegend entries={coverageLegend(buckets, color)} />
      <CoverageNote {...data} />
      {money === 'cost' && <StandingChargeLine amount={standingCharge} currency={currency} />}
      {gridPartOnly && <Explanation>{t('energy:gridPartOnly')}</Explanation>}
      {!currency && <SetTariffButton meterId={meter.id} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.xxxl,
    paddingBottom: space.lg,
    pointerEvents: 'none',
  },
  emptyText: { padding: space.sm, backgroundColor: colors.card },
}));
