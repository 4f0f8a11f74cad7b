import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { SECOND_MS } from '@smart-meter/core/clock';
import { CACHE_LIFETIME_MS } from './queryClient';

/** Android cannot read back a stored value of over 2 MB. */
const MAX_STORED_CHARACTERS = 1_500_000;

/** A failed refresh belongs to this run of the app. The next one shows the data and asks again. */
const RESTORED = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };

/** Keeps the most recently fetched answers that fit. */
export function serializeCache({ timestamp, buster, clientState }: PersistedClient) {
  const newestFirst = [...clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const kept: string[] = [];
  let room = MAX_STORED_CHARACTERS;
  for (const query of newestFirst) {
    const state = { ...query.state, ...RESTORED };
    const json = JSON.stringify({ ...query, state });
    if (json.length > room) continue;
    room -= json.length;
    kept.push(json);
  }
  const head = `"timestamp":${timestamp},"buster":${JSON.stringify(buster)}`;
  return `{${head},"clientState":{"mutations":[],"queries":[${kept.join()}]}}`;
}

export const queryPersistence = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queries',
    throttleTime: SECOND_MS,
    serialize: serializeCache,
  }),
  maxAge: CACHE_LIFETIME_MS,
  // Change this when a cached answer changes shape.
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
  },
} satisfies Omit<PersistQueryClientOptions, 'queryClient'>;
