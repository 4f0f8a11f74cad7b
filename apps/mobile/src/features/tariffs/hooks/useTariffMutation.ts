import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';

/** A write to the price history. It reprices everything that is cached about the meter. */
export function useTariffMutation<Input = void>(
  meterId: string,
  write: (meterId: string, input: Input) => Promise<unknown>,
  saved?: string,
) {
  const queryClient = useQueryClient();
  return useWrite({
    mutationFn: (input: Input) => write(meterId, input),
    saved,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.meter(meterId) });
      // A new currency clears the meter's system cost.
      void queryClient.invalidateQueries({ queryKey: queryKeys.meters });
    },
  });
}
