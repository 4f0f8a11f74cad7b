import { meterSchema } from '@smart-meter/core/api/meters';
import { codeRequestSchema, redeemSchema } from '@smart-meter/core/api/sharing';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import type { Limits } from '../http/limits';
import type { SeenMeter } from '../meters/guard';
import { toMeter } from '../meters/meter-store';
import { registerHandoverRoutes } from './handover-routes';
import { isInviteCode, redeemInvite } from './invites';
import { registerMemberRoutes } from './member-routes';
import { redeemTransfer } from './transfers';

const response = { 200: meterSchema };

export function registerSharingRoutes(api: Api, context: ServerContext, limits: Limits) {
  registerMemberRoutes(api, context);
  registerHandoverRoutes(api, context);

  /** Guesses at both kinds of code share one limit. */
  async function redeeming(userId: string, redeem: () => Promise<SeenMeter>) {
    const meter = await limits.wrongCodesByAccount.attempt(userId, 'Too many wrong codes', redeem);
    return toMeter(meter, meter.role);
  }

  api.post(
    '/transfer/redeem',
    { schema: { summary: 'Take a meter over with its code', body: redeemSchema, response } },
    ({ userId, body }) => redeeming(userId, () => redeemTransfer(context, userId, body)),
  );

  api.post(
    '/invites/redeem',
    { schema: { summary: 'Join a meter with an invite', body: codeRequestSchema, response } },
    ({ userId, body }) => redeeming(userId, () => redeemInvite(context, userId, body.code)),
  );

  api.post(
    '/codes/redeem',
    { schema: { summary: 'Redeem a code of either kind', body: codeRequestSchema, response } },
    ({ userId, body }) =>
      redeeming(userId, async () =>
        (await isInviteCode(context.db, body.code))
          ? redeemInvite(context, userId, body.code)
          : redeemTransfer(context, userId, body),
      ),
  );
}
