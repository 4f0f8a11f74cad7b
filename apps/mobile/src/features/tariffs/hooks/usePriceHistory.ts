import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { tariffService } from '../services/tariff.service';

/** Every dated tariff of a meter, oldest first. */
export function usePriceHistory(meterId: string) {
  return useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'tariffs'),
    queryFn: () => tariffService.history(meterId),
    // Prices are edited from this, so it is checked each time that a form opens.
    staleTime: 0,
  });
}
