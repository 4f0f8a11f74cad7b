import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '@smart-meter/core/clock';

/** A `refetchInterval` that rests while another screen covers this one. */
export function useRefreshInterval(intervalMs = MINUTE_MS) {
  return useIsFocused() && intervalMs;
}
