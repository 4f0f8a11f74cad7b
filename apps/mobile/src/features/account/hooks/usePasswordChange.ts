import { useMutation } from '@tanstack/react-query';
import { meService } from '../services/me.service';

export const usePasswordChange = () => useMutation({ mutationFn: meService.changePassword });
