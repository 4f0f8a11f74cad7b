import { useWrite } from '@/shared/hooks/useWrite';
import { rememberMeter } from '../services/meterCache';
import { metersService } from '../services/meters.service';

export const useRedeemCode = () =>
  useWrite({ mutationFn: metersService.redeem, onSuccess: rememberMeter });
