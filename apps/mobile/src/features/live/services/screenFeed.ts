import { liveStoreOf } from '@/stores/liveStore';

interface Screen {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

type Subscribe = (listener: () => void) => () => void;

function createFeed(screen: Screen, meterId: string): Subscribe {
  const listeners = new Set<() => void>();
  let stops: (() => void)[] = [];
  const notify = () => {
    if (screen.isFocused()) listeners.forEach((listener) => listener());
  };
  return (listener) => {
    if (listeners.size === 0) {
      stops = [liveStoreOf(meterId).subscribe(notify), screen.addListener('focus', notify)];
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) stops.forEach((stop) => stop());
    };
  };
}

const feeds = new WeakMap<Screen, Map<string, Subscribe>>();

/** A meter's changes, held back while another screen covers this one. */
export function feedOf(screen: Screen, meterId: string) {
  let ofScreen = feeds.get(screen);
  if (!ofScreen) feeds.set(screen, (ofScreen = new Map()));
  let feed = ofScreen.get(meterId);
  if (!feed) ofScreen.set(meterId, (feed = createFeed(screen, meterId)));
  return feed;
}
