import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room for a field's hint or error. */
const MARGIN = 48;

/**
 * Props for a scroll view that the keyboard makes shorter. Android and browsers then scroll to the
 * focused field by themselves; iOS leaves it below the new edge.
 */
export function useFocusedFieldInView() {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null) as RefObject<View>;
  const scrolled = useRef(0);
  if (Platform.OS !== 'ios') return undefined;

  const props: ScrollViewProps = {
    innerViewRef,
    onScroll({ nativeEvent }) {
      scrolled.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      // The callback is skipped for a field outside this view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        innerViewRef.current,
        (_x, top, _width, height) => {
          const y = Math.min(top, top + height + MARGIN - layout.height);
          if (y > scrolled.current) ref.current?.scrollTo({ y, animated: false });
        },
      );
    },
  };
  return { ...props, ref };
}
