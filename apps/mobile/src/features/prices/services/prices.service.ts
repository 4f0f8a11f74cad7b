import type { DayPrices } from '@smart-meter/core/api/prices';
import { hasStatus } from '@/lib/failure';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const pricesService = {
  /** Null without a tariff. */
  async day(meterId: string, date: string | undefined) {
    try {
      return (await http.get<DayPrices>(routes.prices(meterId), { params: { date } })).data;
    } catch (error) {
      if (hasStatus(error, 404)) return null;
      throw error;
    }
  },
};
