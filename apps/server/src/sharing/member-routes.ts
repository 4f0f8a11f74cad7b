import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import {
  inviteParamsSchema,
  inviteRequestSchema,
  issuedCodeSchema,
  memberParamsSchema,
  memberSchema,
  openInviteSchema,
  type Member,
} from '@smart-meter/core/api/sharing';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { requireMeter, type SeenMeter } from '../meters/guard';
import { removeMembers } from '../meters/members';
import { announceChange } from '../meters/meter-store';
import { offerInvite, openInvitesOf, withdrawInvite } from './invites';

const noContent = { 204: z.null() };

export function registerMemberRoutes(api: Api, context: ServerContext) {
  const { db } = context;

  api.post(
    '/meters/:id/invites',
    {
      schema: {
        summary: "Make an invite code, in place of that role's last",
        params,
        body: inviteRequestSchema,
        response: { 200: issuedCodeSchema },
      },
      config: { isPrivate: true },
    },
    (request) => offerInvite(context, request, request.params.id, request.body.role),
  );

  api.get(
    '/meters/:id/invites',
    {
      schema: {
        summary: 'List the invites that are outstanding',
        params,
        response: { 200: z.array(openInviteSchema) },
      },
    },
    async (request) => {
      const { id } = await requireMeter(db, request.userId, request.params.id, 'manage');
      return openInvitesOf(context, id);
    },
  );

  api.delete(
    '/meters/:id/invites/:role',
    {
      schema: { summary: 'Withdraw an invite', params: inviteParamsSchema, response: noContent },
      config: { isPrivate: true },
    },
    async (request, reply) => {
      await withdrawInvite(db, request.userId, request.params.id, request.params.role);
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/meters/:id/members',
    {
      schema: {
        summary: 'List who has a meter, its owner first',
        params,
        response: { 200: z.array(memberSchema) },
      },
    },
    async ({ userId, params: { id } }) =>
      listMembers(db, await requireMeter(db, userId, id, 'view'), userId),
  );

  api.delete(
    '/meters/:id/members/:userId',
    {
      schema: {
        summary: 'Remove a member, or leave',
        params: memberParamsSchema,
        response: noContent,
      },
    },
    async ({ userId: callerId, params: { id, userId } }, reply) => {
      const meter = await db.transaction().execute(async (tx) => {
        const meter = await requireMeter(tx, callerId, id, userId === callerId ? 'view' : 'manage');
        if (userId === meter.ownerId) {
          throw new ApiError('conflict', 'An owner cannot leave; transfer or delete the meter');
        }
        const removed = await removeMembers(context, tx, meter, userId);
        if (removed.length === 0) throw new ApiError('not_found', 'No such member');
        return meter;
      });
      announceChange(context, meter);
      return reply.code(204).send(null);
    },
  );
}

/** An installer is shown the owner and themselves, and not the rest of the household. */
async function listMembers(db: Db, meter: SeenMeter, callerId: string): Promise<Member[]> {
  const people = db.selectFrom('users').select(['users.id as userId', 'email', 'displayName']);
  const owners = await people.where('id', '=', meter.ownerId).execute();
  const members = await people
    .innerJoin('meterMembers', 'meterMembers.userId', 'users.id')
    .select('role')
    .where('meterId', '=', meter.id)
    .orderBy('meterMembers.createdAt')
    .orderBy('email')
    .execute();
  return [
    ...owners.map((owner) => ({ ...owner, role: 'owner' as const })),
    ...members.filter(({ userId }) => meter.role !== 'installer' || userId === callerId),
  ];
}
