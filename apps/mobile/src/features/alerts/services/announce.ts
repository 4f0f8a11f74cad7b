import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AlertEvent } from '@smart-meter/core/api/alerts';
import { useAuthStore } from '@/stores/authStore';
import { describeEvent } from '../wording';
import { HISTORY_LENGTH } from './alerts.service';
import { notifier } from './notifier';

const STORAGE_KEY = 'announcedAlerts';
const REMEMBERED_IDS = 3 * HISTORY_LENGTH;

interface Announced {
  ids: string[];
  /** False until the history has been read once since sign-in. What it held then is not news. */
  historySeen: boolean;
}

type Source = 'live' | 'history';

async function showNew(events: readonly AlertEvent[], source: Source) {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  const before: Announced = stored ? JSON.parse(stored) : { ids: [], historySeen: false };
  const known = new Set(before.ids);
  const oldestFirst = events.filter(({ id }) => !known.has(id)).reverse();
  const historySeen = before.historySeen || source === 'history';
  if (oldestFirst.length === 0 && historySeen === before.historySeen) return;

  const isNews = source === 'live' || before.historySeen;
  const mayShow = isNews && (await notifier.permission()) === 'granted';
  if (useAuthStore.getState().status !== 'signedIn') return;
  const ids = [...before.ids, ...oldestFirst.map(({ id }) => id)].slice(-REMEMBERED_IDS);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ids, historySeen } satisfies Announced));

  for (const event of oldestFirst.filter(({ read }) => mayShow && !read)) {
    const { id, meterId, meterName } = event;
    await notifier.show({ id, meterId, title: meterName, body: describeEvent(event) });
  }
}

let queue = Promise.resolve();

/**
 * Shows each of `events` (newest first) at most once, whether it comes over the socket, from the
 * history or from both at the same time. One that the system refuses to show stays in the history.
 */
export function announce(events: readonly AlertEvent[], source: Source) {
  queue = queue.then(() => showNew(events, source)).catch(() => undefined);
  return queue;
}
