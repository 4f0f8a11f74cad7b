import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export interface CoveredScreens {
  presentation?: NativeStackNavigationOptions['presentation'];
  screenLayout?: (screen: { children: ReactElement }) => ReactElement;
}

/** A phone's own stack keeps a covered screen laid out. */
export const coveredScreens: CoveredScreens = {};
