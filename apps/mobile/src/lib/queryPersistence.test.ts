import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { queryPersistence, serializeCache } from './queryPersistence';

function restart(client: QueryClient) {
  const clientState = dehydrate(client, queryPersistence.dehydrateOptions);
  const stored = serializeCache({ timestamp: 0, buster: '', clientState });
  const next = new QueryClient();
  hydrate(next, JSON.parse(stored).clientState);
  return { next, stored };
}

test('a failed refresh does not cost the cached answer at the next start', async () => {
  const client = new QueryClient();
  client.setQueryData(['buckets'], [1, 2]);
  await client.prefetchQuery({
    queryKey: ['buckets'],
    queryFn: () => Promise.reject(new Error('offline')),
  });
  expect(restart(client).next.getQueryState(['buckets'])).toMatchObject({
    data: [1, 2],
    status: 'success',
    isInvalidated: true,
  });
});

test('a cache that outgrows what Android can read drops its oldest answers', () => {
  const client = new QueryClient();
  for (let day = 1; day <= 500; day++)
    client.setQueryData([day], 'x'.repeat(10_000), { updatedAt: day });
  const { next, stored } = restart(client);
  expect(stored.length).toBeLessThan(2_000_000);
  expect(next.getQueryData([500])).toBeDefined();
  expect(next.getQueryData([1])).toBeUndefined();
});
