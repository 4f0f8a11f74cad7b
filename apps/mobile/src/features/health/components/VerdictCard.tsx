import { useNavigation } from '@react-navigation/native';
import type { Health } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLive } from '@/features/live/hooks/useLive';
import { space, themedStyles } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { NoteLine } from '@/shared/components/NoteLine';
import { StatusHeading } from '@/shared/components/StatusHeading';

const LOOKS = {
  fault: { icon: 'warning', tone: 'warning' },
  question: { icon: 'help', tone: 'info' },
  unchecked: { icon: 'help', tone: 'neutral' },
  partly_checked: { icon: 'time', tone: 'neutral' },
  healthy: { icon: 'checkmark', tone: 'good' },
} as const;

const ORDER = ['passed', 'failed', 'not_yet_possible'] as const;

export function VerdictCard({ meter, health }: { meter: Meter; health: Health }) {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const styles = useStyles();
  const isLive = useIsLive(meter.id);
  const { state, passedChecks, totalChecks, checks, findings } = health;
  const isStale = !isLive && state === 'healthy';
  const kettleCanTell =
    (state === 'unchecked' || state === 'partly_checked') &&
    checks.some(
      ({ check, status }) =>
        status === 'not_yet_possible' && (check === 'grid_clamps' || check === 'clamp_phases'),
    );
  const statuses = ORDER.flatMap((status) => checks.filter((check) => check.status === status));
  return (
    <Card large testID="verdict">
      <StatusHeading
        {...LOOKS[isStale ? 'partly_checked' : state]}
        title={t(`verdict.${isStale ? 'stale' : state}`, { count: findings.length })}
        subtitle={t('verdict.count', { passedChecks, totalChecks })}
      />
      <View aria-hidden style={styles.bar}>
        {statuses.map(({ check, status }) => (
          <View key={check} style={[styles.segment, styles[status]]} />
        ))}
      </View>
      {!isLive && <NoteLine icon="pause-circle-outline" text={t('verdict.offline')} />}
      {kettleCanTell && may(meter.role, 'install') && (
        <Button
          variant={state === 'unchecked' ? 'primary' : 'secondary'}
          label={t('verdict.checkNow')}
          onPress={() => navigation.navigate('Commissioning', { meterId: meter.id })}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 6, borderRadius: 3 },
  passed: { backgroundColor: colors.accent },
  failed: { backgroundColor: colors.unread },
  not_yet_possible: { backgroundColor: colors.line },
}));
