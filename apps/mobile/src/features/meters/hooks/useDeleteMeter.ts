import { unlessGone } from '@/lib/failure';
import { useWrite } from '@/shared/hooks/useWrite';
import { forgetMeter } from '../services/meterCache';
import { metersService } from '../services/meters.service';

/** `leave` runs before the meter's data is dropped, so that no screen shows it as missing. */
export const useDeleteMeter = (meterId: string, leave: () => void) =>
  useWrite({
    mutationFn: () => metersService.remove(meterId).catch(unlessGone),
    onSuccess: () => {
      leave();
      forgetMeter(meterId);
    },
  });
