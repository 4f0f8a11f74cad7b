import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, radius, space, TAB_BAR_HEIGHT, themedStyles } from '@/lib/theme';
import { hideToast, useToastStore } from '@/stores/toastStore';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

const SHORTEST_MS = 2500;
const READING_MS_PER_LETTER = 50;

/** Mounted once, above the navigator. It floats clear of the tab bar and of a page's footer. */
export function Toast() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHORTEST_MS + toast.message.length * READING_MS_PER_LETTER);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View style={[styles.place, { bottom: bottom + TAB_BAR_HEIGHT + space.xxxl }]}>
      <View testID="toast" role="status" style={styles.toast}>
        <Icon name={toast.failed ? 'alert-circle' : 'checkmark-circle'} color="onTooltip" />
        <AppText variant="strong" color="onTooltip" style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...floatingShadow,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tooltip,
  },
  message: { flexShrink: 1 },
}));
