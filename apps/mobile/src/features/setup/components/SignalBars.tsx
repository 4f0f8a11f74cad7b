import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '@/lib/theme';

const BARS = [
  { level: 'weak', fromDbm: -Infinity, height: 6 },
  { level: 'fair', fromDbm: -80, height: 10 },
  { level: 'good', fromDbm: -70, height: 14 },
  { level: 'strong', fromDbm: -60, height: 18 },
] as const;

export function SignalBars({ rssi }: { rssi: number }) {
  const { t } = useTranslation('setup');
  const styles = useStyles();
  const level = BARS.filter(({ fromDbm }) => rssi >= fromDbm).at(-1)?.level ?? 'weak';
  return (
    <View accessible role="img" aria-label={t(`signal.${level}`)} style={styles.bars}>
      {BARS.map(({ fromDbm, height }) => (
        <View key={height} style={[styles.bar, { height }, rssi >= fromDbm && styles.lit]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.line },
  lit: { backgroundColor: colors.ink },
}));
