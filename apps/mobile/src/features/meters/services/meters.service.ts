import type { MeterPage, MetersQuery } from '@smart-meter/core/api/fleet';
import type { Meter, MeterPatch } from '@smart-meter/core/api/meters';
import type { Redeem } from '@smart-meter/core/api/sharing';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const metersService = {
  list: async (signal?: AbortSignal) => (await http.get<Meter[]>(routes.meters, { signal })).data,
  page: async (params: MetersQuery, signal?: AbortSignal) =>
    (await http.get<MeterPage>(routes.meters, { params, signal })).data,
  get: async (id: string) => (await http.get<Meter>(routes.meter(id))).data,
  update: async (id: string, patch: MeterPatch) =>
    (await http.patch<Meter>(routes.meter(id), patch)).data,
  remove: async (id: string) => void (await http.delete(routes.meter(id))),
  /** At a meter, only a transfer code for that meter will do. */
  redeem: async (request: Redeem) =>
    (await http.post<Meter>(request.serial ? routes.redeemTransfer : routes.redeemAnyCode, request))
      .data,
};
