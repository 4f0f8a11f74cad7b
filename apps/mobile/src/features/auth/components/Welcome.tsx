import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { IconTile } from '@/shared/components/IconTile';

const points = [
  { name: 'live', icon: 'flash', color: 'importText', tint: 'importTint' },
  { name: 'savings', icon: 'sunny', color: 'solarText', tint: 'solarTint' },
  { name: 'setup', icon: 'lock-closed', color: 'exportText', tint: 'exportTint' },
] as const;

export function Welcome() {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <View style={styles.welcome}>
      <Image aria-hidden source={require('../../../../assets/badge.png')} style={styles.badge} />
      <View style={styles.titles}>
        <AppText variant="strong" color="muted">
          {t('common:appName')}
        </AppText>
        <AppText variant="display" heading={1} style={styles.headline}>
          {t('headline')}
        </AppText>
      </View>
      <View style={styles.points}>
        {points.map(({ name, icon, color, tint }) => (
          <View key={name} style={styles.point}>
            <IconTile name={icon} color={color} tint={tint} />
            <AppText style={styles.pointText}>{t(`points.${name}`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.xxl },
  badge: { width: 88, height: 88 },
  titles: { gap: space.xs },
  headline: { maxWidth: 300 },
  points: { gap: space.md },
  point: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pointText: { flex: 1 },
});
