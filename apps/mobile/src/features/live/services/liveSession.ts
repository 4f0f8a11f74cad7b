import { SECOND_MS, systemClock as clock } from '@smart-meter/core/clock';
import { AppState } from 'react-native';
import { renewAccessToken, validAccessToken } from '@/lib/tokens';
import { probeServer } from '@/lib/watchConnection';
import { useConnectionStore } from '@/stores/connectionStore';
import {
  expireFrames,
  forgetAllFrames,
  lastFrames,
  takeCachedFrame,
  useFleetStore,
} from '@/stores/liveStore';
import { loadFrames, saveFrames } from './frameCache';
import { LiveLink } from './liveLink';
import { createLiveInbox } from './liveInbox';
import type { OpenLiveSocket } from './liveSocket';

const SWEEP_EVERY_MS = 500;
const SAVE_EVERY_MS = 30 * SECOND_MS;

const hasNetwork = () => useConnectionStore.getState().hasNetwork;
const inBackground = () => AppState.currentState === 'background';

/** Feeds the live store while the app is open and has a network. Returns what ends it. */
export function startLiveSession(openSocket: OpenLiveSocket) {
  let ended = false;
  let wanted = false;
  let answeredAtMs = Infinity;

  const inbox = createLiveInbox();
  const link = new LiveLink({
    clock,
    openSocket,
    validToken: validAccessToken,
    renewToken: renewAccessToken,
    onMessage(message) {
      if (message.type === 'ready') answeredAtMs = clock.now();
      inbox.receive(message, clock.now());
    },
    onUnreachable() {
      answeredAtMs = 0;
      // Only calls decide on the banner. With a say for each, it would flip between their answers.
      if (useConnectionStore.getState().serverReachable) probeServer();
    },
  });

  function sweep() {
    expireFrames(clock.now(), hasNetwork());
    inbox.refreshChanged(clock.now());
    // Each meter's last frame follows `ready` at once.
    const settled = !hasNetwork() || clock.now() - answeredAtMs >= SWEEP_EVERY_MS;
    const before = useFleetStore.getState();
    const listening = settled && link.isReady;
    if ((settled && !before.settled) || listening !== before.listening) {
      useFleetStore.setState({ settled: settled || before.settled, listening });
    }
  }

  function followConditions() {
    if (wanted !== (hasNetwork() && !inBackground())) {
      wanted = !wanted;
      if (wanted) link.connect();
      else link.rest();
    }
    sweep();
  }

  const save = () => void saveFrames(lastFrames());
  const appState = AppState.addEventListener('change', () => {
    if (inBackground()) save();
    followConditions();
  });
  const stops = [
    () => appState.remove(),
    useConnectionStore.subscribe((now, before) => {
      followConditions();
      // Another call has got through, so there is no need to sit out the backoff.
      if (wanted && now.serverReachable && !before.serverReachable) link.hurry();
    }),
    clock.every(SWEEP_EVERY_MS, sweep),
    clock.every(SAVE_EVERY_MS, () => wanted && save()),
  ];
  void loadFrames().then((frames) => ended || frames.forEach(takeCachedFrame));
  followConditions();

  return () => {
    ended = true;
    stops.forEach((stop) => stop());
    link.rest();
    forgetAllFrames();
  };
}
