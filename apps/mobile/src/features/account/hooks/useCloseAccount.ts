import { useMutation } from '@tanstack/react-query';
import { endSession } from '@/lib/tokens';
import { meService } from '../services/me.service';

export const useCloseAccount = () =>
  useMutation({ mutationFn: meService.remove, onSuccess: () => endSession() });
