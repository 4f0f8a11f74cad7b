import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar, phasesOf } from '@smart-meter/core/meter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Quantity } from '@/features/live/powerColors';
import { Card } from '@/shared/components/Card';
import { Segments } from '@/shared/components/Segments';
import { quantitiesOf, quantityName } from '../../quantities';
import { RecentChart } from './RecentChart';
import { TodayChart } from './TodayChart';

const RANGES = ['recent', 'today'] as const;
const SPLITS = ['totals', 'phases'] as const;

export function PowerChartCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const [range, setRange] = useState<(typeof RANGES)[number]>('recent');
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
      {range === 'today' ? (
        <TodayChart meter={meter} />
      ) : (
        <RecentChart meter={meter} byPhase={byPhase} />
      )}
      {/* Quarter-hours are not kept by phase. */}
      {range === 'recent' && phasesOf(meter.kind).length > 1 && (
        <Segments
          label={t('chart.split.label')}
          options={SPLITS.map((value) => ({ value, label: t(`chart.split.${value}`) }))}
          value={split}
          onChange={setSplit}
        />
      )}
      {range === 'recent' && byPhase && hasSolar(meter.kind) && (
        <Segments
          label={t('chart.quantity')}
          options={quantitiesOf(meter).map((value) => ({
            value,
            label: quantityName(meter, value),
          }))}
          value={quantity}
          onChange={setQuantity}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ ranges: { minWidth: 144 } });
