import { useQuery } from '@tanstack/react-query';
import { hasStatus } from '@/lib/failure';
import { meterQuery, metersQuery } from '../services/meterCache';

export const useMeters = () => useQuery(metersQuery);

/** One that has left the account is a 404, without its old data. */
export function useMeter(meterId: string) {
  const query = useQuery(meterQuery(meterId));
  const data = hasStatus(query.error, 404) ? undefined : query.data;
  const error = data ? null : query.error;
  return {
    data,
    error,
    isPending: !data && !error,
    isError: error !== null,
    refetch: query.refetch,
  };
}
