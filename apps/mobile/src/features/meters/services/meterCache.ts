import { queryOptions } from '@tanstack/react-query';
import type { Meter } from '@smart-meter/core/api/meters';
import { RequestFailure } from '@/lib/failure';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { metersService } from './meters.service';

export const metersQuery = queryOptions({
  queryKey: queryKeys.meters,
  queryFn: async ({ signal }) => {
    const meters = await metersService.list(signal);
    const owned = new Set(meters.map(({ id }) => id));
    meters.forEach(dropIfRoleChanged);
    for (const id of cachedMeterIds()) if (!owned.has(id)) dropMeterData(id);
    return meters;
  },
});

/** A list's copy of the meter and its age, so that a meter opens at once, and without a network. */
function listedMeter(meterId: string) {
  const list = queryClient.getQueryState(metersQuery.queryKey);
  return { meter: list?.data?.find(({ id }) => id === meterId), atMs: list?.dataUpdatedAt };
}

export const meterQuery = (meterId: string) =>
  queryOptions({
    queryKey: queryKeys.ofMeter(meterId, 'record'),
    queryFn: () => metersService.get(meterId).then(dropIfRoleChanged),
    initialData: () => listedMeter(meterId).meter,
    initialDataUpdatedAt: () => listedMeter(meterId).atMs,
  });

function cachedMeterIds() {
  const listed = queryClient.getQueryData<Meter[]>(queryKeys.meters) ?? [];
  const queries = queryClient.getQueryCache().findAll({ queryKey: queryKeys.everyMeter });
  const withData = queries.filter(({ state }) => state.data !== undefined);
  return new Set([
    ...listed.map(({ id }) => id),
    ...withData.map(({ queryKey }) => String(queryKey[1])),
  ]);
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

function editList(edit: (meters: Meter[]) => Meter[]) {
  queryClient.setQueryData(metersQuery.queryKey, (meters) => meters && edit(meters));
  // An answer that is on its way may be older than this edit.
  if (queryClient.isFetching(metersQuery) > 0) void queryClient.invalidateQueries(metersQuery);
}

/** Takes in a new or changed meter. */
export function rememberMeter(meter: Meter) {
  queryClient.setQueryData(meterQuery(meter.id).queryKey, dropIfRoleChanged(meter));
  editList((meters) =>
    meters.some(({ id }) => id === meter.id)
      ? meters.map((listed) => (listed.id === meter.id ? meter : listed))
      : [...meters, meter],
  );
}

/** Ends everything that the phone holds of a deleted or handed-over meter. */
export function forgetMeter(meterId: string) {
  editList((meters) => meters.filter(({ id }) => id !== meterId));
  dropMeterData(meterId);
}
