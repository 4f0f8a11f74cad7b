import type { Insights } from '@smart-meter/core/api/insights';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const insightsService = {
  read: async (meterId: string) => (await http.get<Insights>(routes.insights(meterId))).data,
};
