import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TAB_BAR_HEIGHT } from '@/lib/theme';

/** Gutters, and room for the home bar and the floating tab bar. */
export function usePageContentStyle({ tab }: { tab?: boolean } = {}) {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingTop: space.xs,
    paddingHorizontal: space.xl,
    paddingBottom: bottom + space.xxl + (tab ? TAB_BAR_HEIGHT + space.lg : 0),
  };
}
