import { useWrite } from '@/shared/hooks/useWrite';
import { metersService } from '../services/meters.service';

export const useCreateTransfer = (meterId: string) =>
  useWrite({ mutationFn: () => metersService.createTransfer(meterId) });
