import { useMutation } from '@tanstack/react-query';
import { rememberMeter } from '../services/meterCache';
import { metersService } from '../services/meters.service';

export const useRedeemCode = () =>
  useMutation({ mutationFn: metersService.redeem, onSuccess: rememberMeter });
