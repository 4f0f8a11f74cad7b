import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View } from 'react-native';
import { liveStoreOf, type MeterLive } from '@/stores/liveStore';
import { feedOf } from '../services/screenFeed';
import type { LiveBarProps, LiveTextProps } from './LiveLeaves';

// A browser runs script on the thread that paints, so these write to their element without React.

function useWrittenElement<Value>(
  meterId: string,
  read: (live: MeterLive) => Value,
  write: (element: HTMLElement, value: Value) => void,
) {
  const element = useRef<HTMLElement>(null);
  const subscribe = feedOf(useNavigation(), meterId);
  useLayoutEffect(() => {
    const store = liveStoreOf(meterId);
    let shown: Value | undefined;
    const update = () => {
      const value = read(store.getState());
      if (value !== shown && element.current) write(element.current, (shown = value));
    };
    update();
    return subscribe(update);
  }, [meterId, subscribe, read, write]);
  return element;
}

/** Keeps the text node: a new one would need new layout objects. */
function writeText(span: HTMLElement, text: string) {
  if (span.firstChild) span.firstChild.nodeValue = text;
  else span.append(text);
}

export function LiveText({ meterId, read }: LiveTextProps) {
  return <span ref={useWrittenElement(meterId, read, writeText)} />;
}

function writeWidth(bar: HTMLElement, percent: number) {
  bar.style.width = `${percent}%`;
}

export function LiveBar({ meterId, read, style, testID }: LiveBarProps) {
  const bar = useWrittenElement(meterId, read, writeWidth);
  return <View ref={bar as Ref<View>} testID={testID} style={style} />;
}
