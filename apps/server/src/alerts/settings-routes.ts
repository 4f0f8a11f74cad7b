import { alertSettingsChangeSchema, alertSettingsSchema } from '@smart-meter/core/api/alerts';
import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { readAlertSettings, setAllMeters, setSilence } from './all-meters';

const response = { 200: alertSettingsSchema };

export function registerAlertSettingsRoutes(api: Api, { db }: ServerContext) {
  api.get(
    '/alert-settings',
    { schema: { summary: 'Read the account’s alert settings', response } },
    ({ userId }) => readAlertSettings(db, userId),
  );

  api.put(
    '/alert-settings',
    {
      schema: {
        summary: 'Hear of findings and outages on all meters, or stop',
        body: alertSettingsChangeSchema,
        response,
      },
    },
    async ({ userId, body }) => {
      await setAllMeters(db, userId, body.allMeters);
      return readAlertSettings(db, userId);
    },
  );

  for (const [method, summary] of [
    ['PUT', 'Leave a meter out of the alerts for all meters'],
    ['DELETE', 'Include it again'],
  ] as const) {
    api.route({
      method,
      url: '/meters/:id/silence',
      schema: { summary, params, response },
      config: { isPrivate: true },
      async handler({ userId, params: { id } }) {
        await setSilence(db, userId, id, method === 'PUT');
        return readAlertSettings(db, userId);
      },
    });
  }
}
