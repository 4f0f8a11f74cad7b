import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { meService } from '../services/me.service';

export const useMe = () => useQuery({ queryKey: queryKeys.me, queryFn: meService.get });
