import type { CommissioningInput, CommissioningRecord } from '@smart-meter/core/api/commissioning';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const commissioningService = {
  list: async (meterId: string) =>
    (await http.get<CommissioningRecord[]>(routes.commissioning(meterId))).data,
  save: async (meterId: string, input: CommissioningInput) =>
    (await http.post<CommissioningRecord>(routes.commissioning(meterId), input)).data,
};
