import { type InfiniteData, infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { ListedMeter, MeterPage, MetersQuery } from '@smart-meter/core/api/fleet';
import type { Meter } from '@smart-meter/core/api/meters';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { hasStatus, RequestFailure } from '@/lib/failure';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { metersService } from './meters.service';

/** A few screenfuls at first, then larger pages for someone who scrolls on. */
const PAGE_SIZES = { first: 50, later: 200 };

/** What differs from the list of all meters by name. */
export type ListView = Pick<MetersQuery, 'search' | 'filter' | 'sort'>;

export const metersQuery = queryOptions({
  queryKey: queryKeys.meters,
  queryFn: async ({ signal }) =>
    keepOnly((await metersService.list(signal)).map(dropIfRoleChanged)),
});

export function meterPagesQuery(view: ListView = {}) {
  const isPlain = !view.search && !view.filter && !view.sort;
  return infiniteQueryOptions({
    queryKey: queryKeys.meterPages(view),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }: MeterPage) => nextOffset,
    async queryFn({ pageParam: offset, signal }) {
      const limit = offset === 0 ? PAGE_SIZES.first : PAGE_SIZES.later;
      const page = await metersService.page({ ...view, offset, limit }, signal);
      page.meters.forEach(dropIfRoleChanged);
      if (isPlain && offset === 0 && page.nextOffset === null) keepOnly(page.meters);
      return page;
    },
    ...(!isPlain && { gcTime: MINUTE_MS, meta: { persist: false } }),
  });
}

const everyView = { queryKey: queryKeys.meterPages() };

/** A list's copy of the meter and its age, so that a meter opens at once, and without a network. */
function listedMeter(meterId: string) {
  const copies = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.meters })
    .flatMap(({ state }) => {
      const data = state.data as Meter[] | InfiniteData<MeterPage> | undefined;
      const meters = data && 'pages' in data ? data.pages.flatMap((page) => page.meters) : data;
      const meter = meters?.find(({ id }) => id === meterId);
      return meter ? [{ meter, atMs: state.dataUpdatedAt }] : [];
    });
  return copies.sort((one, other) => other.atMs - one.atMs)[0];
}

export const meterQuery = (meterId: string) =>
  queryOptions({
    queryKey: queryKeys.ofMeter(meterId, 'record'),
    queryFn: () =>
      metersService.get(meterId).then(dropIfRoleChanged, (error: unknown) => {
        if (hasStatus(error, 404)) forgetMeter(meterId);
        throw error;
      }),
    initialData: () => listedMeter(meterId)?.meter,
    initialDataUpdatedAt: () => listedMeter(meterId)?.atMs,
  });

/** Given all of the account's meters, drops what the phone holds of any other. */
function keepOnly(meters: Meter[]) {
  const present = new Set(meters.map(({ id }) => id));
  const queries = queryClient.getQueryCache().findAll({ queryKey: queryKeys.everyMeter });
  for (const { state, queryKey } of queries) {
    const id = String(queryKey[1]);
    if (state.data !== undefined && !present.has(id)) dropMeterData(id);
  }
  return meters;
}

function dropMeterData(meterId: string) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: queryKeys.meter(meterId) })) {
    void query.cancel({ silent: true });
    // This also empties a screen that shows the data; removing the query would not.
    query.setState({
      data: undefined,
      status: 'error',
      fetchStatus: 'idle',
      error: new RequestFailure('not_found', 404),
    });
  }
  for (const key of [queryKeys.alertRules, queryKeys.alertEvents]) {
    queryClient.setQueryData<{ meterId: string }[]>(key, (rows) =>
      rows?.filter((row) => row.meterId !== meterId),
    );
  }
}

/** An owner who stays as installer keeps the meter, and must not keep its prices. */
function dropIfRoleChanged(meter: Meter) {
  const recordKey = queryKeys.ofMeter(meter.id, 'record');
  const known = queryClient.getQueryData<Meter>(recordKey);
  if (known && known.role !== meter.role) {
    queryClient.setQueryData(recordKey, meter);
    void queryClient.resetQueries({
      queryKey: queryKeys.meter(meter.id),
      predicate: ({ queryKey }) => !queryKey.includes('record'),
    });
  }
  return meter;
}

/** Shows a change at once. Only the server knows the new order and counts, so it is asked too. */
function editLists(edit: <Listed extends Meter>(meters: Listed[]) => Listed[]) {
  queryClient.setQueryData(metersQuery.queryKey, (meters) => meters && edit(meters));
  queryClient.setQueriesData<InfiniteData<MeterPage>>(
    everyView,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, meters: edit(page.meters) })),
      },
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.meters });
}

export const editListedMeter = (meterId: string, changes: Partial<ListedMeter>) =>
  editLists((meters) =>
    meters.map((listed) => (listed.id === meterId ? { ...listed, ...changes } : listed)),
  );

/** Takes in a new or changed meter. */
export function rememberMeter(meter: Meter) {
  queryClient.setQueryData(meterQuery(meter.id).queryKey, dropIfRoleChanged(meter));
  editListedMeter(meter.id, meter);
}

/** Ends everything that the phone holds of a meter that has left the account. */
export function forgetMeter(meterId: string) {
  editLists((meters) => meters.filter(({ id }) => id !== meterId));
  dropMeterData(meterId);
}
