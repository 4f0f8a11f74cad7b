import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { themedStyles } from '@/lib/theme';
import { ChartTooltip, speakTooltip, type TooltipContent } from './ChartTooltip';

const LINGER_MS = 4000;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export interface ScrubProps {
  /** Names the chart for screen readers. */
  label: string;
  /** The chart is this many equal columns wide. */
  slots: number;
  describe: (slot: number) => TooltipContent | null;
}

/** Picks a slot by touch, drag, arrow key or screen-reader swipe, and shows its values. */
export function ChartScrubber({ label, slots, describe, width }: ScrubProps & { width: number }) {
  const styles = useStyles();
  const [picked, setPicked] = useState<{ slot: number; released?: boolean } | null>(null);
  const slot = picked && picked.slot < slots ? picked.slot : null;
  const content = slot === null ? null : describe(slot);
  const position = ((slot ?? 0) + 0.5) / slots;

  useEffect(() => {
    if (!picked?.released) return;
    const timer = setTimeout(() => setPicked(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [picked]);

  const pick = (wanted: number, released?: boolean) =>
    setPicked({ slot: Math.max(0, Math.min(slots - 1, wanted)), released });
  const step = (by: number) => pick(slot === null ? (by > 0 ? 0 : slots - 1) : slot + by);
  // Once a finger has left the chart, Android measures `locationX` from whatever lies under it.
  const leftEdge = useRef(0);
  const follow = ({ nativeEvent }: GestureResponderEvent, released?: boolean) =>
    pick(Math.floor(((nativeEvent.pageX - leftEdge.current) / width) * slots), released);
  const begin = (event: GestureResponderEvent) => {
    leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
  };
  const keyboard = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onKeyDown: ({ key }: { key: string }) => KEY_STEPS[key] && step(KEY_STEPS[key]),
    onBlur: () => setPicked(null),
  };

  return (
    <>
      {content && <View style={[styles.cursor, { left: position * width - 0.5 }]} />}
      {content && <ChartTooltip {...content} position={position} />}
      <View
        accessible
        // iOS gives role="slider" no swipe gestures; the web build maps this name to it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={slots}
        aria-valuenow={(slot ?? 0) + 1}
        aria-valuetext={content ? speakTooltip(content) : undefined}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={begin}
        onResponderMove={(event) => follow(event)}
        onResponderRelease={(event) => follow(event, true)}
        onResponderTerminate={() => setPicked(null)}
        style={StyleSheet.absoluteFill}
        {...keyboard}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.muted },
}));
