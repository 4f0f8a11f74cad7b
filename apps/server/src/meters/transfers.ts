import { randomInt } from 'node:crypto';
import {
  TRANSFER_CODE_ALPHABET,
  TRANSFER_CODE_LENGTH,
  type Redeem,
  type Transfer,
} from '@smart-meter/core/api/meters';
import { DAY_MS } from '@smart-meter/core/clock';
import { digestOf } from '../accounts/secrets';
import type { ServerContext } from '../context';
import { lockRows } from '../db/database';
import { ApiError } from '../http/api-error';
import { requireMeter } from './guard';
import { runHooks } from './hooks';
import { removeMembers } from './members';
import { announceChange, changeMeter, presentMeters } from './meter-store';

const randomCode = () =>
  Array.from({ length: TRANSFER_CODE_LENGTH }, () =>
    TRANSFER_CODE_ALPHABET.charAt(randomInt(TRANSFER_CODE_ALPHABET.length)),
  ).join('');

export function offerTransfer({ db, clock }: ServerContext, userId: string, meterId: string) {
  return db.transaction().execute(async (tx): Promise<Transfer> => {
    const meter = await requireMeter(tx, userId, meterId, 'manage');
    if (meter.state === 'provisioning') {
      throw new ApiError('meter_reserved', 'Finish the Wi-Fi setup before handing this meter over');
    }
    const code = randomCode();
    const offer = { codeHash: digestOf(code), expiresAt: clock.now() + DAY_MS };
    await tx
      .insertInto('transferCodes')
      .values({ meterId, ...offer })
      .onConflict((conflict) => conflict.column('meterId').doUpdateSet(offer))
      .execute();
    return { code, expiresAt: new Date(offer.expiresAt).toISOString() };
  });
}

export async function redeemTransfer(context: ServerContext, userId: string, redeem: Redeem) {
  const codeHash = digestOf(redeem.code);
  const transferred = await context.db.transaction().execute(async (tx) => {
    const offered = tx
      .selectFrom('transferCodes')
      .select('meterId')
      .where('codeHash', '=', codeHash)
      .where('expiresAt', '>', context.clock.now());
    // The meter is locked before its code, as everywhere else. A refusal rolls the delete back.
    const meter = await lockRows(
      tx,
      presentMeters(tx).where('id', 'in', offered),
    ).executeTakeFirst();
    const used =
      meter &&
      (await tx
        .deleteFrom('transferCodes')
        .where('codeHash', '=', codeHash)
        .returning('meterId')
        .executeTakeFirst());
    if (!used) throw new ApiError('invalid_code', 'This code is unknown, used or expired');
    if (redeem.serial && redeem.serial !== meter.serial) {
      throw new ApiError('other_meter', 'This code is for another meter');
    }
    if (meter.ownerId === userId) {
      throw new ApiError('already_yours', 'This meter is already in your account');
    }
    await removeMembers(context, tx, meter);
    const changed = await changeMeter(tx, meter.id, { ownerId: userId });
    await runHooks(context, 'transferred', tx, changed, context.clock.now());
    return changed;
  });
  announceChange(context, transferred);
  return transferred;
}
