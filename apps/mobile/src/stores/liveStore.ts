import type { RecentPower } from '@smart-meter/core/api/recent';
import { SECOND_MS } from '@smart-meter/core/clock';
import type { LiveFrame } from '@smart-meter/core/frame';
import { LIVE_WINDOW_MS } from '@smart-meter/core/link/live-window';
import { barScaleOf, SMALLEST_BAR_SCALE_W } from '@smart-meter/core/power/bars';
import {
  backfillTrail,
  extendTrail,
  looksDifferent,
  stepStartOf,
  type Trail,
} from '@smart-meter/core/power/trail';
import { create, createStore, type StoreApi } from 'zustand';

/** A screen reader announces each change of the focused label, so labels change this seldom. */
const SPOKEN_EVERY_MS = 30 * SECOND_MS;

export interface MeterLive {
  frame: LiveFrame | null;
  /** The frame that screen-reader labels describe. */
  spokenFrame: LiveFrame | null;
  isLive: boolean;
  barScaleW: number;
  /** When the frame reached the server, on the phone's clock. */
  heardAtMs: number;
  /** Add this to the phone's clock to get the server's. */
  serverAheadMs: number;
  /** Kept only while a screen watches this meter. */
  trail: Trail | null;
  /** The trail as it was when it last changed enough to redraw the chart. */
  drawnTrail: Trail | null;
  /** The chart's newest step, on the server's clock. It moves on through a silence. */
  chartEndMs: number;
}

const unheard: MeterLive = {
  frame: null,
  spokenFrame: null,
  isLive: false,
  barScaleW: SMALLEST_BAR_SCALE_W,
  heardAtMs: 0,
  serverAheadMs: 0,
  trail: null,
  drawnTrail: null,
  chartEndMs: 0,
};

// A store per meter, so that a frame costs the same with 5,000 meters as with one.
const stores = new Map<string, StoreApi<MeterLive>>();
const watchers = new Map<string, number>();

export function liveStoreOf(meterId: string) {
  let store = stores.get(meterId);
  if (!store) stores.set(meterId, (store = createStore(() => unheard)));
  return store;
}

interface Fleet {
  liveIds: ReadonlySet<string>;
  /** False until the server has told what it knows, or has proved out of reach. */
  settled: boolean;
  /** The server's frames are reaching this phone, so a silent meter really is silent. */
  listening: boolean;
}

export const useFleetStore = create<Fleet>(() => ({
  liveIds: new Set(),
  settled: false,
  listening: false,
}));

export function takeFrame(frame: LiveFrame, ageMs: number, nowMs: number) {
  const store = liveStoreOf(frame.meterId);
  const { trail: before, drawnTrail, spokenFrame, barScaleW, isLive: wasLive } = store.getState();
  const atMs = Date.parse(frame.ts);
  const isLive = ageMs <= LIVE_WINDOW_MS;
  const trail = before && extendTrail(before, { atMs, phases: frame.phases });
  const keepSpoken =
    isLive && wasLive && spokenFrame && atMs - Date.parse(spokenFrame.ts) < SPOKEN_EVERY_MS;
  store.setState({
    frame,
    spokenFrame: keepSpoken ? spokenFrame : frame,
    isLive,
    barScaleW: barScaleOf(frame.phases, barScaleW),
    heardAtMs: nowMs - ageMs,
    serverAheadMs: atMs + ageMs - nowMs,
    trail,
    drawnTrail: trail && drawnTrail && !looksDifferent(drawnTrail, trail) ? drawnTrail : trail,
    chartEndMs: stepStartOf(atMs + ageMs),
  });
}

/** A frame from an earlier run fills an empty screen, and never makes a meter Live. */
export function takeCachedFrame(frame: LiveFrame) {
  const store = liveStoreOf(frame.meterId);
  if (store.getState().frame) return;
  store.setState({ frame, spokenFrame: frame, barScaleW: barScaleOf(frame.phases) });
}

/** Turns silent meters Offline, or all of them without a network, and recounts the fleet. */
export function expireFrames(nowMs: number, hasNetwork: boolean) {
  const known = useFleetStore.getState().liveIds;
  const liveIds: string[] = [];
  for (const [meterId, store] of stores) {
    const { isLive, heardAtMs, frame, trail, serverAheadMs } = store.getState();
    // The distance counts both ways, or a clock that is set back would keep a silent meter Live.
    if (isLive && hasNetwork && Math.abs(nowMs - heardAtMs) <= LIVE_WINDOW_MS) {
      liveIds.push(meterId);
    } else if (isLive || trail) {
      const chartEndMs = stepStartOf(nowMs + serverAheadMs);
      store.setState({ isLive: false, spokenFrame: frame, chartEndMs });
    }
  }
  if (liveIds.length !== known.size || !liveIds.every((meterId) => known.has(meterId))) {
    useFleetStore.setState({ liveIds: new Set(liveIds) });
  }
}

/** Keeps the meter's trail until the returned function is called. */
export function watchTrail(meterId: string) {
  const store = liveStoreOf(meterId);
  const count = (change: number) => {
    const watching = (watchers.get(meterId) ?? 0) + change;
    watchers.set(meterId, watching);
    if (watching === 0) store.setState({ trail: null, drawnTrail: null });
    else if (!store.getState().trail) store.setState({ trail: [] });
  };
  count(1);
  return () => count(-1);
}

export function takeRecentPower(meterId: string, recent: RecentPower, receivedAtMs: number) {
  const store = liveStoreOf(meterId);
  const { trail: before, chartEndMs } = store.getState();
  const trail = before && backfillTrail(before, recent);
  const serverNowMs = Date.parse(recent.now);
  store.setState({
    trail,
    drawnTrail: trail,
    chartEndMs: Math.max(chartEndMs, stepStartOf(serverNowMs)),
    serverAheadMs: serverNowMs - receivedAtMs,
  });
}

export const lastFrames = () =>
  [...stores.values()].flatMap((store) => store.getState().frame ?? []);

export const forgetFrames = (meterId: string) => stores.get(meterId)?.setState(unheard);

export function forgetAllFrames() {
  for (const meterId of stores.keys()) forgetFrames(meterId);
  useFleetStore.setState(useFleetStore.getInitialState());
}
