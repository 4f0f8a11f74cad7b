import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { floatingShadow, radius, space, TAB_BAR_HEIGHT, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';

const LINKS = [
  { page: 'Statistics', icon: 'bar-chart' },
  { page: 'Insights', icon: 'bulb' },
  { page: 'Bill', icon: 'receipt' },
  { page: 'MeterSettings', icon: 'settings' },
] as const;

/** Always in view and under the thumb, where the tab bar is on the main pages. */
export function MeterLinks({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const navigation = useNavigation();
  const links = LINKS.filter(({ page }) => page !== 'Bill' || may(meter.role, 'viewMoney'));
  return (
    <View role="navigation" aria-label={t('links.label')} style={styles.bar}>
      {links.map(({ page, icon }) => (
        <Touchable
          key={page}
          aria-label={t(page === 'MeterSettings' ? 'links.settingsLabel' : `links.${page}`)}
          onPress={() => navigation.navigate(page, { meterId: meter.id })}
          style={styles.link}
        >
          <Icon name={icon} size={18} />
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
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
}));
