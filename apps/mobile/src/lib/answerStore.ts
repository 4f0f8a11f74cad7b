import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type DehydratedState, type QueryKey } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';

const FAMILY = 'answer:';
/** Change the number when a cached answer changes shape. */
const PREFIX = `${FAMILY}1:`;
/** Android cannot read back a value of over 2 MB, and holds 6 MB in all. */
const MAX_STORED_CHARACTERS = 1_500_000;

interface Answer {
  queryKey: QueryKey;
  data: unknown;
  dataUpdatedAt: number;
}

/** A failed refresh belongs to one run of the app. The next shows the data and asks again. */
const restored = ({ queryKey, ...answer }: Answer): DehydratedState['queries'][number] => ({
  queryKey,
  queryHash: hashKey(queryKey),
  dehydratedAt: answer.dataUpdatedAt,
  state: {
    ...answer,
    status: 'success',
    isInvalidated: true,
    dataUpdateCount: 1,
    error: null,
    errorUpdateCount: 0,
    errorUpdatedAt: 0,
    fetchStatus: 'idle',
    fetchMeta: null,
    fetchFailureCount: 0,
    fetchFailureReason: null,
  },
});

/**
 * Keeps the newest answers that fit, each under a key of its own. Under one key, the Dashboard's
 * refresh every few seconds would serialise and rewrite every chart that was ever opened.
 */
export function createAnswerStore(): Persister {
  let serialized = new Map<string, Answer & { json: string }>();
  let stored = new Map<string, string | null>();

  function serialize({ queryKey, queryHash, state }: DehydratedState['queries'][number]) {
    const key = PREFIX + queryHash;
    const { data, dataUpdatedAt } = state;
    const known = serialized.get(key);
    if (known && known.data === data && known.dataUpdatedAt === dataUpdatedAt)
      return [key, known] as const;
    const answer = { queryKey, data, dataUpdatedAt };
    return [key, { ...answer, json: JSON.stringify(answer) }] as const;
  }

  async function keepOnly(wanted: Map<string, string>) {
    const gone = [...stored.keys()].filter((key) => !wanted.has(key));
    const changed = [...wanted].filter(([key, json]) => stored.get(key) !== json);
    stored = wanted;
    // The cache is a convenience: a full disk only leaves older answers for the next start.
    await Promise.allSettled([
      gone.length > 0 && AsyncStorage.multiRemove(gone),
      changed.length > 0 && AsyncStorage.multiSet(changed),
    ]);
  }

  return {
    persistClient({ clientState }) {
      const newestFirst = clientState.queries
        .map(serialize)
        .sort(([, a], [, b]) => b.dataUpdatedAt - a.dataUpdatedAt);
      serialized = new Map(newestFirst);
      const wanted = new Map<string, string>();
      let room = MAX_STORED_CHARACTERS;
      for (const [key, { json }] of newestFirst) {
        if (json.length > room) continue;
        room -= json.length;
        wanted.set(key, json);
      }
      return keepOnly(wanted);
    },

    async restoreClient() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(FAMILY));
      stored = new Map(await AsyncStorage.multiGet(keys));
      const answers = [...stored].flatMap(([key, json]) =>
        json && key.startsWith(PREFIX) ? (JSON.parse(json) as Answer) : [],
      );
      return {
        timestamp: Math.max(0, ...answers.map(({ dataUpdatedAt }) => dataUpdatedAt)),
        buster: '',
        clientState: { mutations: [], queries: answers.map(restored) },
      };
    },

    removeClient: () => keepOnly(new Map()),
  };
}
