import type { OpenTransfer, Redeem, TransferOptions } from '@smart-meter/core/api/sharing';
import { digestOf } from '../accounts/secrets';
import type { Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { requireMeter, type SeenMeter } from '../meters/guard';
import { runHooks } from '../meters/hooks';
import { removeMembers } from '../meters/members';
import { announceChange, changeMeter } from '../meters/meter-store';
import { alreadyYours, invalidCode, issueCode, lockMeterOfCode } from './codes';
import { announceHandover, recordHandover } from './handovers';

/** What the giver paid and saved is theirs, unless they choose to pass it on. */
const WITHOUT_COSTS = { systemCost: null, savedBefore: null, savedBeforeUntil: null };

export const offerTransfer = (
  context: ServerContext,
  caller: Caller,
  meterId: string,
  options: TransferOptions,
) =>
  issueCode(context, caller, meterId, (tx, code) => {
    const row = {
      ...code,
      includeCosts: options.includeCosts ? 1 : 0,
      stayAsInstaller: options.stayAsInstaller ? 1 : 0,
    } as const;
    return tx
      .insertInto('transferCodes')
      .values(row)
      .onConflict((conflict) => conflict.column('meterId').doUpdateSet(row))
      .execute();
  });

export async function openTransferOf(
  { db, clock }: ServerContext,
  meterId: string,
): Promise<OpenTransfer | null> {
  const row = await db
    .selectFrom('transferCodes')
    .selectAll()
    .where('meterId', '=', meterId)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  if (!row) return null;
  return {
    expiresAt: new Date(row.expiresAt).toISOString(),
    includeCosts: row.includeCosts === 1,
    stayAsInstaller: row.stayAsInstaller === 1,
  };
}

/** Holds the meter, so that a code which is being redeemed is never reported as withdrawn. */
export const withdrawTransfer = ({ db }: ServerContext, userId: string, meterId: string) =>
  db.transaction().execute(async (tx) => {
    await requireMeter(tx, userId, meterId, 'manage');
    await tx.deleteFrom('transferCodes').where('meterId', '=', meterId).execute();
  });

export async function redeemTransfer(
  context: ServerContext,
  userId: string,
  { code, serial }: Redeem,
): Promise<SeenMeter> {
  const codeHash = digestOf(code);
  const now = context.clock.now();
  const { giverId, received } = await context.db.transaction().execute(async (tx) => {
    const meter = await lockMeterOfCode(tx, 'transferCodes', codeHash, now);
    // A refusal rolls the delete back.
    const offer = await tx
      .deleteFrom('transferCodes')
      .where('codeHash', '=', codeHash)
      .returningAll()
      .executeTakeFirstOrThrow(invalidCode);
    if (serial && serial !== meter.serial) {
      throw new ApiError('other_meter', 'This code is for another meter');
    }
    if (meter.ownerId === userId) throw alreadyYours();

    await removeMembers(context, tx, meter);
    const changes = { ownerId: userId, ...(!offer.includeCosts && WITHOUT_COSTS) };
    const received = await changeMeter(tx, meter.id, changes);
    await runHooks(context, 'transferred', tx, received, now);
    await recordHandover(tx, meter, userId, offer.stayAsInstaller === 1, now);
    return { giverId: meter.ownerId, received };
  });
  announceHandover(context, { giverId, receiverId: userId });
  announceChange(context, received);
  return { ...received, role: 'owner' };
}
