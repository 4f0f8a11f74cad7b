import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Dates are written 2026-10-25. `min` and `max` may themselves be picked. */
export interface DatePickerProps {
  label: string;
  value: string;
  min?: string;
  max?: string;
  onChange: (date: string) => void;
  style?: StyleProp<ViewStyle>;
  /** What the user taps to open the calendar. */
  children: ReactNode;
}
