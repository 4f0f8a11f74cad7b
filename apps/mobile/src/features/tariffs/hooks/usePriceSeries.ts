import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { seriesService, type SeriesFile } from '../services/series.service';

export const usePriceSeries = () =>
  useQuery({ queryKey: queryKeys.priceSeries, queryFn: seriesService.list, staleTime: 0 });

function useRepricing() {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.everyMeter });
    return queryClient.invalidateQueries({ queryKey: queryKeys.priceSeries });
  };
}

export function useSeriesUpload() {
  const [progress, setProgress] = useState(0);
  const upload = useWrite({
    mutationFn: (series: SeriesFile) => seriesService.upload(series, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: useRepricing(),
  });
  return { ...upload, progress };
}

export const useSeriesRemoval = (name: string, onRemoved: () => void) => {
  const reprice = useRepricing();
  return useWrite({
    mutationFn: () => seriesService.remove(name),
    onSuccess: () => {
      onRemoved();
      return reprice();
    },
  });
};
