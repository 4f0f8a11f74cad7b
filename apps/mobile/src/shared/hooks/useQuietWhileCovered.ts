import { useIsFocused } from '@react-navigation/native';

/** A `notifyOnChangeProps` with which new answers do not redraw a screen that another covers. */
export function useQuietWhileCovered() {
  return useIsFocused() ? undefined : [];
}
