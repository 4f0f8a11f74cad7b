import type {
  AlertEvent,
  AlertRule,
  AlertRuleChange,
  AlertSettings,
  NewAlertRule,
} from '@smart-meter/core/api/alerts';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export const HISTORY_LENGTH = 100;

export const rulesService = {
  list: async () => (await http.get<AlertRule[]>(routes.alertRules)).data,
  create: async (rule: NewAlertRule) => (await http.post<AlertRule>(routes.alertRules, rule)).data,
  change: async (id: string, change: AlertRuleChange) =>
    (await http.patch<AlertRule>(routes.alertRule(id), change)).data,
  remove: async (id: string) => void (await http.delete(routes.alertRule(id))),
};

export const settingsService = {
  read: async () => (await http.get<AlertSettings>(routes.alertSettings)).data,
  setAllMeters: async (allMeters: boolean) =>
    (await http.put<AlertSettings>(routes.alertSettings, { allMeters })).data,
  setSilenced: async (meterId: string, isSilenced: boolean) =>
    (await http[isSilenced ? 'put' : 'delete']<AlertSettings>(routes.silence(meterId))).data,
};

export const eventsService = {
  list: async () =>
    (await http.get<AlertEvent[]>(routes.alertEvents, { params: { limit: HISTORY_LENGTH } })).data,
  markRead: async (ids: string[]) => void (await http.post(routes.readAlertEvents, { ids })),
};
