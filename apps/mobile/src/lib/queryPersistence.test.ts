import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { CACHE_LIFETIME_MS } from './queryClient';
import { persistQueries } from './queryPersistence';

async function start() {
  const client = new QueryClient();
  await persistQueries(client);
  return { client, save: () => jest.advanceTimersByTimeAsync(0) };
}

const everythingStored = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join();

test('a failed refresh does not cost the cached answer at the next start', async () => {
  const { client, save } = await start();
  client.setQueryData(['buckets'], [1, 2]);
  await client.prefetchQuery({
    queryKey: ['buckets'],
    queryFn: () => Promise.reject(new Error('offline')),
  });
  await save();
  expect((await start()).client.getQueryState(['buckets'])).toMatchObject({
    data: [1, 2],
    status: 'success',
    isInvalidated: true,
  });
});

test('a cache that outgrows what Android can hold drops its oldest answers', async () => {
  const { client, save } = await start();
  for (let day = 1; day <= 500; day++) {
    client.setQueryData([day], 'x'.repeat(10_000), { updatedAt: Date.now() - 500 + day });
    await save();
  }
  expect((await everythingStored()).length).toBeLessThan(2_000_000);
  // The order survives a restart.
  const { client: second, save: saveAgain } = await start();
  second.setQueryData(['large'], 'x'.repeat(500_000));
  await saveAgain();
  const next = (await start()).client;
  expect(next.getQueryData([380])).toBeUndefined();
  expect(next.getQueryData([500])).toBeDefined();
  expect(next.getQueryData([1])).toBeUndefined();
});

test('refreshing today’s totals does not rewrite the charts, also after a restart', async () => {
  const first = await start();
  first.client.setQueryData(['chart', { to: 'b', from: 'a' }], ['bars']);
  await first.save();
  const { client, save } = await start();
  jest.mocked(AsyncStorage.setItem).mockClear();

  client.setQueryData(['today'], { solarWh: 7 });
  await save();
  await save();
  expect(jest.mocked(AsyncStorage.setItem).mock.calls).toEqual([
    [expect.stringContaining('today'), expect.stringContaining('solarWh')],
  ]);
  expect(client.getQueryData(['chart', { from: 'a', to: 'b' }])).toEqual(['bars']);
});

test('an answer that left the cache does not stay on the disk', async () => {
  const first = await start();
  first.client.setQueryData(['meter', 'sold'], 'private');
  await first.save();
  const { client, save } = await start();
  client.removeQueries({ queryKey: ['meter', 'sold'] });
  await save();
  expect(await everythingStored()).toBe('');
});

test('a cache that went unused for its lifetime is erased', async () => {
  const { client, save } = await start();
  client.setQueryData(['me'], 'private');
  await save();
  jest.setSystemTime(Date.now() + CACHE_LIFETIME_MS + 1);
  expect((await start()).client.getQueryData(['me'])).toBeUndefined();
  expect(await everythingStored()).toBe('');
});
