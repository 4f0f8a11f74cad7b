import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { MeterLive } from '@/stores/liveStore';
import { useLive } from '../hooks/useLive';

// All that an ordinary frame changes. Nothing around these is drawn again.

export interface LiveTextProps {
  meterId: string;
  read: (live: MeterLive) => string;
}

/** A bare string, for the inside of an `AppText`. */
export function LiveText({ meterId, read }: LiveTextProps): ReactNode {
  return useLive(meterId, read);
}

export interface LiveBarProps {
  meterId: string;
  /** Its width, in percent of its parent's. */
  read: (live: MeterLive) => number;
  style: StyleProp<ViewStyle>;
  testID: string;
}

export function LiveBar({ meterId, read, style, testID }: LiveBarProps) {
  const percent = useLive(meterId, read);
  return <View testID={testID} style={[style, { width: `${percent}%` }]} />;
}
