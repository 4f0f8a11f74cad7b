import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { floatingShadow, radius, space, TAB_BAR_HEIGHT, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useRoom } from '@/shared/hooks/useRoom';

const LINKS = [
  { page: 'Statistics', icon: 'bar-chart' },
  { page: 'Insights', icon: 'bulb' },
  { page: 'MeterSettings', icon: 'settings' },
] as const;

/** Always in view and under the thumb, where the tab bar is on the main pages. */
export function MeterLinks({ meterId }: { meterId: string }) {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const navigation = useNavigation();
  const { isTight } = useRoom();
  return (
    <View role="navigation" aria-label={t('links.label')} style={styles.bar}>
      {LINKS.map(({ page, icon }) => (
        <Touchable
          key={page}
          aria-label={t(page === 'MeterSettings' ? 'links.settingsLabel' : `links.${page}`)}
          onPress={() => navigation.navigate(page, { meterId })}
          style={[styles.link, !isTight && styles.inline]}
        >
          <Icon name={icon} size={18} />
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {t(`links.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    ...floatingShadow,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  link: { flex: 1, minHeight: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  inline: { flexDirection: 'row', gap: 6 },
}));
