import type { BucketsQuery } from '@smart-meter/core/api/energy';
import type { PhaseHistory } from '@smart-meter/core/api/phases';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const fetchPhaseHistory = async (meterId: string, params: BucketsQuery) =>
  (await http.get<PhaseHistory>(routes.phases(meterId), { params })).data;
