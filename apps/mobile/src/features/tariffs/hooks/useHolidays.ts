import { skipToken, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { tariffService } from '../services/tariff.service';

/** Far enough back for imported years, and few enough for a tariff to hold. */
const YEARS_EACH_WAY = 10;
const FETCHED_WHEN_NEEDED = { staleTime: Infinity, meta: { persist: false } };

export const useHolidayPlaces = () =>
  useQuery({
    ...FETCHED_WHEN_NEEDED,
    queryKey: queryKeys.holidays('places'),
    queryFn: tariffService.holidayPlaces,
  });

export function useHolidays(country: string, region: string, year: number) {
  const query = {
    country,
    region: region || undefined,
    fromYear: year - YEARS_EACH_WAY,
    toYear: year + YEARS_EACH_WAY,
  };
  return useQuery({
    ...FETCHED_WHEN_NEEDED,
    queryKey: queryKeys.holidays(query),
    queryFn: country ? () => tariffService.holidays(query) : skipToken,
  });
}
