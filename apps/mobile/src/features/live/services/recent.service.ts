import type { RecentPower } from '@smart-meter/core/api/recent';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const fetchRecentPower = async (meterId: string) =>
  (await http.get<RecentPower>(routes.recent(meterId))).data;
