import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CoverageNote } from '@/features/energy/components/CoverageNote';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { useTodayTotals } from '@/features/energy/hooks/useSummary';
import { space } from '@/lib/theme';
import { AsOf } from '@/shared/components/AsOf';
import { Card } from '@/shared/components/Card';
import { ErrorState } from '@/shared/components/ErrorState';
import { Explanation } from '@/shared/components/Explanation';
import { Skeleton } from '@/shared/components/Skeleton';
import { TodayFigures } from './TodayFigures';

const SOLAR_FIGURES = ['savings', 'solarWh', 'consumedWh'] as const;
const GRID_FIGURES = ['cost', 'consumedWh'] as const;

/** What the day has come to: its money first. */
export function TodayCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const totals = useTodayTotals(meter.id);
  const { data: today, error, refetch } = totals;
  const names = hasSolar(meter.kind) ? SOLAR_FIGURES : GRID_FIGURES;
  return (
    <Card
      testID="today-strip"
      title={t('today.title')}
      action={<AsOf query={totals} />}
      style={styles.card}
    >
      {today ? (
        <>
          <TodayFigures meter={meter} today={today} names={names} />
          <CoverageNote {...today} />
          {meter.battery && Number(today.savings) < 0 && (
            <Explanation>{t('today.batteryExport')}</Explanation>
          )}
          {today.currency === null && may(meter.role, 'manage') && (
            <SetTariffButton meterId={meter.id} />
          )}
        </>
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton height={42} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
