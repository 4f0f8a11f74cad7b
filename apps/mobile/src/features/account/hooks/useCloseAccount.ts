import { endSession } from '@/lib/tokens';
import { useWrite } from '@/shared/hooks/useWrite';
import { meService } from '../services/me.service';

export const useCloseAccount = () =>
  useWrite({ mutationFn: meService.remove, onSuccess: () => endSession() });
