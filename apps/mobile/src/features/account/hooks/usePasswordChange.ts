import { useWrite } from '@/shared/hooks/useWrite';
import { meService } from '../services/me.service';

export const usePasswordChange = () => useWrite({ mutationFn: meService.changePassword });
