import { attentionText } from '@/features/health';
import { formatMoment } from '@/lib/locale';
import { NoteLine } from '@/shared/components/NoteLine';
import { useNavigation } from '@react-navigation/native';
import type { ListedMeter } from '@smart-meter/core/api/fleet';
import { StyleSheet, View } from 'react-native';
import { GridWord } from '@/features/live/components/GridWord';
import { LiveBadge } from '@/features/live/components/LiveBadge';
import { LivePower } from '@/features/live/components/LivePower';
import { useSpokenFigures } from '@/features/live/hooks/useFigure';
import { useIsLive } from '@/features/live/hooks/useLive';
import { spokenGrid } from '@/features/live/powerText';
import { i18n } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { Touchable } from '@/shared/components/Touchable';
import { useRoom } from '@/shared/hooks/useRoom';

const LOOKS = {
  single_phase: { name: 'flash', color: 'importText', tint: 'importTint' },
  three_phase: { name: 'git-network', color: 'home', tint: 'homeTint' },
  solar_6ch: { name: 'sunny', color: 'solarText', tint: 'solarTint' },
} as const;

function silenceText(lastSeenAt: string | null) {
  if (lastSeenAt === null) return i18n.t('meterList:neverSeen');
  return i18n.t('meterList:offlineSince', { moment: formatMoment(lastSeenAt) });
}

export function MeterCard({ meter }: { meter: ListedMeter }) {
  const navigation = useNavigation();
  const { isTight, isStacked } = useRoom();
  const isLive = useIsLive(meter.id);
  const spoken = useSpokenFigures(meter.id);

  const kind = i18n.t(`common:kinds.${meter.kind}`);
  const unfinished = meter.state === 'provisioning' && !isLive;
  const status = i18n.t(isLive ? 'live:live' : 'live:offline');
  const power = isLive && spoken && spokenGrid(spoken.gridW);
  const finding = attentionText(meter);
  const silence = meter.state === 'offline' && !isLive && silenceText(meter.lastSeenAt);
  const role = meter.role !== 'owner' && i18n.t(`meterList:roles.${meter.role}`);
  return (
    <Touchable
      testID="meter-card"
      aria-label={[meter.name, kind, role, silence || status, power, finding, meter.note]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate(unfinished ? 'Setup' : 'Dashboard', { meterId: meter.id })}
      style={styles.target}
    >
      <Card aria-hidden style={styles.card}>
        {!isTight && <IconTile size={48} {...LOOKS[meter.kind]} />}
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {meter.name}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={isStacked ? 2 : 1}>
            {unfinished
              ? i18n.t('meterList:settingUp')
              : i18n.t('meterList:details', { kind, serial: meter.serial })}
          </AppText>
          <View style={styles.reading}>
            <View style={styles.power}>
              <LivePower
                withUnit
                variant="strong"
                meterId={meter.id}
                quantity="gridW"
                style={styles.figure}
              />
              <GridWord meterId={meter.id} />
            </View>
            <LiveBadge meterId={meter.id} />
          </View>
          {finding && <NoteLine icon="warning" color="warningText" text={finding} />}
          {silence && <NoteLine icon="cloud-offline-outline" text={silence} />}
          {role && <NoteLine icon="people-outline" text={role} />}
          {!!meter.note && <NoteLine icon="document-text-outline" text={meter.note} lines={2} />}
        </View>
        <Icon name="chevron-forward" size={16} color="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: space.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    marginTop: 2,
  },
  power: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: 6,
  },
  figure: { fontWeight: '800' },
});
