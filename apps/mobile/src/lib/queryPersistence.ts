import type { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';
import { cappedStorage } from './cappedStorage';
import { CACHE_LIFETIME_MS } from './queryClient';

const PREFIX = 'answer';
/** Android cannot read back a value of over 2 MB, and holds 6 MB in all. */
const MAX_STORED_CHARACTERS = 1_500_000;

// An answer is stored behind its time, so that the oldest are found without parsing them.
const timeOf = (stored: string) => parseInt(stored, 10) || 0;

/** Brings back the last run's answers, and from then on stores each one as it changes. */
export async function persistQueries(client: QueryClient) {
  const storage = cappedStorage(PREFIX, MAX_STORED_CHARACTERS, timeOf);
  const persister = experimental_createQueryPersister({
    storage,
    prefix: PREFIX,
    maxAge: CACHE_LIFETIME_MS,
    // Another version's answers may have another shape.
    buster: version,
    serialize: (query) => `${query.state.dataUpdatedAt}${JSON.stringify(query)}`,
    deserialize: (stored) => JSON.parse(stored.slice(stored.indexOf('{'))),
  });
  // The cache is a convenience: a full or broken disk only means a start without old answers.
  const ignore = () => undefined;

  await persister.restoreQueries(client).catch(ignore);
  await client.invalidateQueries({ refetchType: 'none' });

  return client.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (query.meta?.persist === false) return;
    if (event.type === 'removed' || (event.type === 'updated' && query.state.data === undefined)) {
      storage.removeItem(`${PREFIX}-${query.queryHash}`).catch(ignore);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      persister.persistQuery(query).catch(ignore);
    }
  });
}
