import { queryOptions } from '@tanstack/react-query';
import type { Meter } from '@smart-meter/core/api/meters';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { metersService } from './meters.service';

/** The list is the one cached copy of every meter, so each of them opens without a network. */
export const metersQuery = queryOptions({
  queryKey: queryKeys.meters,
  queryFn: async ({ signal }) => {
    const meters = await metersService.list(signal);
    const owned = new Set(meters.map(({ id }) => id));
    for (const id of cachedMeterIds()) if (!owned.has(id)) dropMeterData(id);
    return meters;
  },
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
    // Resetting also empties a screen that shows the data; removing would not.
    query.reset();
  }
  for (const key of [queryKeys.alertRules, queryKeys.alertEvents]) {
    queryClient.setQueryData<{ meterId: string }[]>(key, (rows) =>
      rows?.filter((row) => row.meterId !== meterId),
    );
  }
}

function editList(edit: (meters: Meter[]) => Meter[]) {
  queryClient.setQueryData(metersQuery.queryKey, (meters) => meters && edit(meters));
  // An answer that is on its way may be older than this edit.
  if (queryClient.isFetching(metersQuery) > 0) void queryClient.invalidateQueries(metersQuery);
}

/** Puts a new or changed meter in the list. */
export function rememberMeter(meter: Meter) {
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
