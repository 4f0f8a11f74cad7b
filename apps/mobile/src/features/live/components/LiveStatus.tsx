import type { Meter } from '@smart-meter/core/api/meters';
import { StyleSheet, View } from 'react-native';
import { zoneTimeText } from '@/lib/dates';
import { formatMoment, otherZone } from '@/lib/locale';
import { i18n } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { useAwaitsFrame, useIsLive } from '../hooks/useLive';
import { clockText } from '../powerText';
import { LiveBadge } from './LiveBadge';
import { LiveText } from './LiveText';

const TIME = '<time>';

/** The badge and the last update time. Screen readers hear of a change of status only. */
export function LiveStatus({ meter }: { meter: Meter }) {
  const awaitsFrame = useAwaitsFrame(meter.id);
  return (
    <View style={styles.status}>
      <View role="status" aria-live="polite">
        <LiveBadge meterId={meter.id} />
      </View>
      {!awaitsFrame && <LastUpdate meter={meter} />}
    </View>
  );
}

function LastUpdate({ meter }: { meter: Meter }) {
  const isLive = useIsLive(meter.id);
  // The phone's last frame may be from before the meter's last connection.
  const seenAtMs = meter.lastSeenAt && !isLive ? Date.parse(meter.lastSeenAt) : 0;
  const zone = otherZone(meter.timezone);
  // Worded once, so that a frame has only its time to put in.
  const wording = i18n.t('live:lastUpdate', {
    time: zone ? `${TIME} ${zoneTimeText(zone)}` : TIME,
  });
  function textOf(ts: string | undefined) {
    const atMs = Math.max(ts ? Date.parse(ts) : 0, seenAtMs);
    if (atMs === 0) return i18n.t('live:noUpdate');
    return wording.replace(TIME, isLive ? clockText(atMs, zone) : formatMoment(atMs, zone));
  }
  return (
    <AppText
      testID="last-update"
      aria-hidden={isLive}
      variant="caption"
      color="muted"
      style={styles.time}
    >
      <LiveText meterId={meter.id} read={({ frame }) => frame?.ts} format={textOf} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  time: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
