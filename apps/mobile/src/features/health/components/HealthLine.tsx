import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsLive } from '@/features/live/hooks/useLive';
import { radius, space, TAP_SIZE, tones, useColors } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useHealth } from '../hooks/useHealth';
import { healthLineOf } from '../summary';

/** The server's verdict in one line, which opens the Health screen. */
export function HealthLine({ meter }: { meter: Meter }) {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const colors = useColors();
  const health = useHealth(meter.id, { enabled: meter.attention.length > 0 });
  const { text, tone, icon, isLoud } = healthLineOf(
    meter,
    useIsLive(meter.id),
    health.data?.findings,
  );
  const { tint, text: color } = tones[tone];
  return (
    <Touchable
      testID="health-line"
      aria-label={t('line.label', { text })}
      onPress={() => navigation.navigate('Health', { meterId: meter.id })}
      style={[styles.line, isLoud && [styles.loud, { backgroundColor: colors[tint] }]]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant={isLoud ? 'strong' : 'caption'}
        color={tone === 'good' ? 'muted' : color}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon name="chevron-forward" size={16} color={isLoud ? color : 'muted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TAP_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  loud: { paddingHorizontal: space.md, borderRadius: radius.control },
  text: { flex: 1 },
});
