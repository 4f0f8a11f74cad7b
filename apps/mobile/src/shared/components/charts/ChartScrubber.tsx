import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { themedStyles } from '@/lib/theme';
import { positionOf, slotNearest, type Slots } from './axis';
import { ChartTooltip, speakTooltip, type TooltipContent } from './ChartTooltip';

const LINGER_MS = 4000;
/** A longer or wider touch is reading the tooltip. */
const TAP = { ms: 250, points: 8 };
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export interface ScrubProps extends Slots {
  /** Names the chart for screen readers. */
  label: string;
  describe: (slot: number) => TooltipContent | null;
  /** A tap that does not drag, Enter or a screen reader's double tap opens the slot. */
  onOpen?: (slot: number) => void;
}

/** Picks a slot by touch, drag, arrow key or screen-reader swipe, and shows its values. */
export function ChartScrubber(props: ScrubProps & { width: number }) {
  const { label, slots, describe, onOpen, width } = props;
  const styles = useStyles();
  const [picked, setPicked] = useState<{ slot: number; released?: boolean } | null>(null);
  const slot = picked && picked.slot < slots ? picked.slot : null;
  const content = slot === null ? null : describe(slot);
  const position = positionOf(slot ?? 0, props);

  useEffect(() => {
    if (!picked?.released) return;
    const timer = setTimeout(() => setPicked(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [picked]);

  const within = (wanted: number) => Math.max(0, Math.min(slots - 1, wanted));
  const pick = (wanted: number, released?: boolean) =>
    setPicked({ slot: within(wanted), released });
  const open = (opened: number | null) => {
    if (opened === null || !onOpen) return;
    setPicked(null);
    onOpen(opened);
  };
  const step = (by: number) => pick(slot === null ? (by > 0 ? 0 : slots - 1) : slot + by);
  // Once a finger has left the chart, Android measures `locationX` from whatever lies under it.
  const touch = useRef({ leftEdge: 0, pageX: 0, timestamp: 0 });
  const slotAt = ({ nativeEvent }: GestureResponderEvent) =>
    within(slotNearest((nativeEvent.pageX - touch.current.leftEdge) / width, props));
  const begin = (event: GestureResponderEvent) => {
    const { pageX, locationX, timestamp } = event.nativeEvent;
    touch.current = { leftEdge: pageX - locationX, pageX, timestamp };
    pick(slotAt(event));
  };
  const release = (event: GestureResponderEvent) => {
    const { pageX, timestamp } = event.nativeEvent;
    const isTap =
      timestamp - touch.current.timestamp < TAP.ms &&
      Math.abs(pageX - touch.current.pageX) < TAP.points;
    if (isTap && onOpen) open(slotAt(event));
    else pick(slotAt(event), true);
  };
  const keyboard = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onKeyDown: ({ key }: { key: string }) =>
      key === 'Enter' ? open(slot) : KEY_STEPS[key] && step(KEY_STEPS[key]),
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
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'activate'
            ? open(slot)
            : step(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={begin}
        onResponderMove={(event) => pick(slotAt(event))}
        onResponderRelease={release}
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
