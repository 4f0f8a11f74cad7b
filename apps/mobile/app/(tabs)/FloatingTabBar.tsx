import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabParams } from '@/lib/navigation';
import { floatingShadow, radius, space, TAB_BAR_HEIGHT, themedStyles } from '@/lib/theme';
import { TabPill } from './TabPill';

const icons = { Meters: 'flash', Alerts: 'notifications', Account: 'person' } as const;

export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      aria-label={t('tabs.label')}
      style={[styles.dock, { bottom: Math.max(insets.bottom, space.sm) + space.sm }]}
    >
      <View role="tablist" style={styles.capsule}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          return (
            <TabPill
              key={route.key}
              icon={icons[name]}
              label={t(`tabs.${name}`)}
              selected={index === state.index}
              unread={descriptors[route.key]?.options.tabBarBadge !== undefined}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { position: 'absolute', alignSelf: 'center' },
  capsule: {
    ...floatingShadow,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
