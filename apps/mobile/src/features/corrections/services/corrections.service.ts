import type {
  Corrections,
  Erasure,
  ErasurePreview,
  Period,
  SetAsideEnergy,
} from '@smart-meter/core/api/corrections';
import type { Meter } from '@smart-meter/core/api/meters';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const correctionsService = {
  read: async (id: string, signal: AbortSignal) =>
    (await http.get<Corrections>(routes.corrections(id), { signal })).data,
  preview: async (id: string, period: Period, signal: AbortSignal) =>
    (await http.get<ErasurePreview>(routes.erasurePreview(id), { params: period, signal })).data,
  erase: async (id: string, period: Period) =>
    (await http.post<Erasure>(routes.erasures(id), period)).data,
  undo: async (id: string, erasureId: string) =>
    void (await http.delete(routes.erasure(id, erasureId))),
  count: async (id: string, stepId: string, counted: boolean) =>
    (await http.patch<SetAsideEnergy>(routes.setAside(id, stepId), { counted })).data,
  restart: async (id: string) => (await http.post<Meter>(routes.restartHistory(id), {})).data,
  replace: async (id: string, withMeterId: string) =>
    (await http.post<Meter>(routes.replace(id), { withMeterId })).data,
};
