import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { radius, space, TAP_SIZE, themedStyles } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';

const WIDENING = {
  transitionProperty: ['minWidth', 'backgroundColor'],
  transitionDuration: 220,
  transitionTimingFunction: 'ease-out',
} satisfies CSSStyle;

interface Props {
  icon: 'flash' | 'notifications' | 'person';
  label: string;
  selected: boolean;
  unread: boolean;
  onPress: () => void;
}

export function TabPill({ icon, label, selected, unread, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={unread ? t('tabs.unread', { tab: label }) : label}
      onPress={onPress}
    >
      <Animated.View style={[styles.pill, selected && styles.selected, !reducedMotion && WIDENING]}>
        <View>
          <Icon name={selected ? icon : `${icon}-outline`} color={selected ? 'onInk' : 'muted'} />
          {unread && <View testID="unread-dot" style={styles.dot} />}
        </View>
        {selected && (
          <AppText variant="label" color="onInk">
            {label}
          </AppText>
        )}
      </Animated.View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    height: TAP_SIZE,
    minWidth: 56,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.pill,
  },
  selected: { minWidth: 116, backgroundColor: colors.ink },
  dot: {
    position: 'absolute',
    top: -1,
    right: -2,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.unread,
  },
}));
