import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { RequestFailure } from '@/lib/failure';
import { metersQuery } from '../services/meterCache';

const notOwned = new RequestFailure('not_found', 404);

/** One meter of the list. One that has left the account is a 404, without its old data. */
export function useMeter(meterId: string) {
  const list = useQuery({
    ...metersQuery,
    staleTime: 5 * MINUTE_MS,
    select: (meters) => meters.find(({ id }) => id === meterId),
  });
  const { data, refetch } = list;
  const isPending = !data && (list.isPending || list.isFetching);
  const error = data || isPending ? null : (list.error ?? notOwned);
  return { data, error, isPending, isError: error !== null, refetch };
}
