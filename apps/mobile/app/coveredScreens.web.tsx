import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { CoveredScreens } from './coveredScreens';

function HiddenWhileCovered({ children }: { children: ReactElement }) {
  return <View style={[styles.screen, !useIsFocused() && styles.hidden]}>{children}</View>;
}

/**
 * The web's stack takes a covered screen out of the layout, unless the next one is transparent.
 * A list would then measure its rows as 0 high, mount them all and lose its place.
 */
export const coveredScreens: CoveredScreens = {
  presentation: 'transparentModal',
  screenLayout: ({ children }) => <HiddenWhileCovered>{children}</HiddenWhileCovered>,
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
});
