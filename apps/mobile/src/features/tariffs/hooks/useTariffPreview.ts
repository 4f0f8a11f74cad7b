import type { TariffInput } from '@smart-meter/core/api/tariffs';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { tariffService } from '../services/tariff.service';

export function useTariffPreview(meterId: string, input: TariffInput) {
  return useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'tariffPreview', input),
    queryFn: () => tariffService.preview(meterId, input),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}
