import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Quantity } from '@/features/live/powerColors';
import { space } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { ZoneNote } from '@/shared/components/ZoneNote';
import { Segments } from '@/shared/components/Segments';
import { quantitiesOf, quantityName } from '../../quantities';
import { RecentChart } from './RecentChart';
import { TodayChart } from './TodayChart';

const RANGES = ['today', 'recent'] as const;
const SPLITS = ['totals', 'phases'] as const;

export function PowerChartCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const [range, setRange] = useState<(typeof RANGES)[number]>('today');
  const [split, setSplit] = useState<(typeof SPLITS)[number]>('totals');
  const [quantity, setQuantity] = useState<Quantity>('gridW');
  const byPhase = split === 'phases' ? quantity : undefined;
  return (
    <Card
      testID="power-chart"
      title={t('chart.title')}
      action={
        <Segments
          label={t('chart.range.label')}
          options={RANGES.map((value) => ({ value, label: t(`chart.range.${value}`) }))}
          value={range}
          onChange={setRange}
          style={styles.ranges}
        />
      }
    >
      {range === 'recent' && meter.phasesInUse.length > 1 && (
        <View style={styles.lines}>
          <Segments
            quiet
            label={t('chart.split.label')}
            options={SPLITS.map((value) => ({ value, label: t(`chart.split.${value}`) }))}
            value={split}
            onChange={setSplit}
          />
          {byPhase && hasSolar(meter.kind) && (
            <Segments
              quiet
              label={t('chart.quantity')}
              options={quantitiesOf(meter).map((value) => ({
                value,
                label: quantityName(meter, value),
              }))}
              value={quantity}
              onChange={setQuantity}
            />
          )}
        </View>
      )}
      {range === 'today' ? (
        <TodayChart meter={meter} />
      ) : (
        <RecentChart meter={meter} byPhase={byPhase} />
      )}
      <ZoneNote timezone={meter.timezone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  ranges: { minWidth: 144 },
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
  },
});
