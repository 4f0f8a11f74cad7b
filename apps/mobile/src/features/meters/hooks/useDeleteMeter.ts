import { hasStatus } from '@/lib/failure';
import { useWrite } from '@/shared/hooks/useWrite';
import { forgetMeter } from '../services/meterCache';
import { metersService } from '../services/meters.service';

/** `leave` runs before the meter's data is dropped, so that no screen shows it as missing. */
export const useDeleteMeter = (meterId: string, leave: () => void) =>
  useWrite({
    mutationFn: () =>
      metersService.remove(meterId).catch((error: unknown) => {
        // A retry after a lost reply finds it gone already.
        if (!hasStatus(error, 404)) throw error;
      }),
    onSuccess: () => {
      leave();
      forgetMeter(meterId);
    },
  });
