import type { Answer, Finding, FindingPatch, Health } from '@smart-meter/core/api/health';
import type { SupplyReport } from '@smart-meter/core/api/phases';
import type { SolarPerformance } from '@smart-meter/core/api/solar';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const healthService = {
  health: async (meterId: string) => (await http.get<Health>(routes.meterHealth(meterId))).data,
  findings: async (meterId: string) => (await http.get<Finding[]>(routes.findings(meterId))).data,
  solar: async (meterId: string) => (await http.get<SolarPerformance>(routes.solar(meterId))).data,
  supply: async (meterId: string, params: { from?: string; to?: string }) =>
    (await http.get<SupplyReport>(routes.supply(meterId), { params })).data,
  mark: async (meterId: string, findingId: string, patch: FindingPatch) =>
    void (await http.patch(routes.finding(meterId, findingId), patch)),
  answer: async (meterId: string, answer: Answer) =>
    void (await http.post(routes.healthAnswers(meterId), answer)),
};
