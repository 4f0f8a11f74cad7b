import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { Explanation } from '@/shared/components/Explanation';
import { Figure } from '@/shared/components/Figure';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { dateText } from '@/lib/dates';
import { kWhText, moneyText } from '@/lib/figures';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Segments } from '@/shared/components/Segments';
import type { InsightProps } from '../types';
import { CumulativeChart, type CumulativeMeasure } from './CumulativeChart';
import { SavingsSplit } from './SavingsSplit';

/** The headline of a solar meter: what it has saved since it was added. */
export function LifetimeCard({ meter, insights }: InsightProps) {
  const { t } = useTranslation('insights');
  const { lifetime, cumulative, currency } = insights;
  const [chosen, setChosen] = useState<CumulativeMeasure>('savings');
  const hasChart = !!cumulative && cumulative.points.length > 1;

  return (
    <Card large testID="lifetime" style={styles.card}>
      <View>
        <Figure
          testID="lifetime-savings"
          size="display"
          color={currency ? 'exportText' : 'muted'}
          label={t('lifetime.title', { date: dateText(lifetime.from) })}
          value={moneyText(lifetime.savings, currency)}
        />
        <View style={styles.solar}>
          <Icon name="sunny" size={18} color="solar" />
          <AppText testID="lifetime-solar" variant="strong" style={styles.solarText}>
            {t('lifetime.solar', { energy: kWhText(lifetime.solarWh) })}
          </AppText>
        </View>
      </View>
      {currency ? (
        <SavingsSplit summary={lifetime} currency={currency} />
      ) : (
        <>
          <Explanation>{t('lifetime.needsTariff')}</Explanation>
          <SetTariffButton meterId={meter.id} variant="primary" />
        </>
      )}
      {hasChart ? (
        <CumulativeChart
          cumulative={cumulative}
          measure={currency ? chosen : 'solar'}
          currency={currency}
        />
      ) : (
        <Explanation>{t('lifetime.chartTomorrow')}</Explanation>
      )}
      {hasChart && !!currency && (
        <Segments
          label={t('lifetime.measure')}
          options={(['savings', 'solar'] as const).map((value) => ({
            value,
            label: t(`lifetime.measures.${value}`, { currency }),
          }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <CoverageNote coverage={lifetime.coverage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  solar: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: space.xs },
  solarText: { flexShrink: 1 },
});
