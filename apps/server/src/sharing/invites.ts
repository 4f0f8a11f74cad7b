import { MAX_MEMBERS, type OpenInvite } from '@smart-meter/core/api/sharing';
import type { MemberRole } from '@smart-meter/core/roles';
import { digestOf } from '../accounts/secrets';
import type { Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { requireMeter, roleIn, type SeenMeter } from '../meters/guard';
import { announceChange } from '../meters/meter-store';
import { alreadyYours, invalidCode, issueCode, lockMeterOfCode } from './codes';

export const offerInvite = (
  context: ServerContext,
  caller: Caller,
  meterId: string,
  role: MemberRole,
) =>
  issueCode(context, caller, meterId, (tx, code) =>
    tx
      .insertInto('invites')
      .values({ ...code, role })
      .onConflict((conflict) => conflict.columns(['meterId', 'role']).doUpdateSet(code))
      .execute(),
  );

export async function openInvitesOf(
  { db, clock }: ServerContext,
  meterId: string,
): Promise<OpenInvite[]> {
  const rows = await db
    .selectFrom('invites')
    .select(['role', 'expiresAt'])
    .where('meterId', '=', meterId)
    .where('expiresAt', '>', clock.now())
    .orderBy('role', 'desc')
    .execute();
  return rows.map(({ role, expiresAt }) => ({
    role,
    expiresAt: new Date(expiresAt).toISOString(),
  }));
}

export const withdrawInvite = (db: Db, userId: string, meterId: string, role: MemberRole) =>
  db.transaction().execute(async (tx) => {
    await requireMeter(tx, userId, meterId, 'manage');
    await tx
      .deleteFrom('invites')
      .where((row) => row.and({ meterId, role }))
      .execute();
  });

export async function isInviteCode(db: Db, code: string) {
  const invite = db.selectFrom('invites').select('role').where('codeHash', '=', digestOf(code));
  return (await invite.executeTakeFirst()) !== undefined;
}

export async function redeemInvite(context: ServerContext, userId: string, code: string) {
  const codeHash = digestOf(code);
  const now = context.clock.now();
  const joined = await context.db.transaction().execute(async (tx): Promise<SeenMeter> => {
    const meter = await lockMeterOfCode(tx, 'invites', codeHash, now);
    // A refusal rolls the delete back.
    const { role } = await tx
      .deleteFrom('invites')
      .where('codeHash', '=', codeHash)
      .returning('role')
      .executeTakeFirstOrThrow(invalidCode);
    const present = await roleIn(tx, meter, userId);
    if (present === 'owner' || present === role) throw alreadyYours();
    await admitMember(tx, meter.id, userId, role, now);
    return { ...meter, role };
  });
  announceChange(context, joined);
  return joined;
}

/** Gives a member another role, if they have one. The transaction must hold the meter. */
export async function admitMember(
  tx: Db,
  meterId: string,
  userId: string,
  role: MemberRole,
  createdAt: number,
) {
  const members = tx.selectFrom('meterMembers').select('userId').where('meterId', '=', meterId);
  if ((await members.where('userId', '!=', userId).execute()).length >= MAX_MEMBERS) {
    throw new ApiError('too_many_members', `A meter is shared with at most ${MAX_MEMBERS} people`);
  }
  await tx
    .insertInto('meterMembers')
    .values({ meterId, userId, role, createdAt })
    .onConflict((conflict) => conflict.columns(['meterId', 'userId']).doUpdateSet({ role }))
    .execute();
}
