import type { Energy, Summary } from '@smart-meter/core/api/energy';
import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AsOf } from '@/shared/components/AsOf';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { Divider } from '@/shared/components/Divider';
import { Figure } from '@/shared/components/Figure';
import { kWhText } from '@/lib/figures';
import { useTodayTotals } from '@/features/energy/hooks/useTodayTotals';
import { i18n } from '@/lib/i18n';
import { space, type ColorName } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { ErrorState } from '@/shared/components/ErrorState';
import { Skeleton } from '@/shared/components/Skeleton';
import { useRoom } from '@/shared/hooks/useRoom';
import { TodayMoney } from './TodayMoney';

const MARKS: Record<keyof Energy, ColorName> = {
  solarWh: 'solar',
  consumedWh: 'home',
  importWh: 'import',
  exportWh: 'export',
};

export function TodayStrip({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const totals = useTodayTotals(meter.id);
  const { data, error, refetch } = totals;
  return (
    <Card testID="today-strip" title={t('today.title')} action={<AsOf query={totals} />}>
      {data ? (
        <TodayFigures meter={meter} today={data} />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton height={hasSolar(meter.kind) ? 172 : 116} />
      )}
    </Card>
  );
}

function TodayFigures({ meter, today }: { meter: Meter; today: Summary }) {
  const { isStacked, isTight } = useRoom();
  const withSolar = hasSolar(meter.kind);
  const shown = (['solarWh', 'consumedWh', 'importWh', 'exportWh'] as const).filter(
    (name) => withSolar || (name !== 'solarWh' && (name !== 'exportWh' || today.exportWh > 0)),
  );
  const known = today.coverage !== 'none';
  return (
    <>
      <View style={styles.figures}>
        {shown.map((name) => (
          <View key={name} style={isStacked ? styles.whole : styles.half}>
            <Figure
              testID={`today-${name}`}
              size={isTight ? 'heading' : 'figure'}
              mark={MARKS[name]}
              label={i18n.t(
                `dashboard:today.${name === 'consumedWh' && meter.unmeteredSolar ? 'gridPartConsumed' : name}`,
              )}
              value={kWhText(known ? today[name] : null)}
            />
          </View>
        ))}
      </View>
      <Divider />
      <TodayMoney meter={meter} today={today} />
      <CoverageNote coverage={today.coverage} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  half: { width: '50%', paddingRight: space.sm },
  whole: { width: '100%' },
});
