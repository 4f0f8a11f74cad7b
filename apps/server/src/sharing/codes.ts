import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, type IssuedCode } from '@smart-meter/core/api/sharing';
import { DAY_MS } from '@smart-meter/core/clock';
import { digestOf } from '../accounts/secrets';
import { holdSession, type Caller } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { lockRows, type Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { requireMeter } from '../meters/guard';
import { presentMeters } from '../meters/meter-store';
import type { CodeRow } from './tables';

const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');

export const invalidCode = () =>
  new ApiError('invalid_code', 'This code is unknown, used or expired');

export const alreadyYours = () =>
  new ApiError('already_yours', 'This meter is already in your account');

/** Makes a code for the caller's own meter, which `store` keeps as its digest. */
export function issueCode(
  { db, clock }: ServerContext,
  caller: Caller,
  meterId: string,
  store: (tx: Db, row: CodeRow) => Promise<unknown>,
) {
  return db.transaction().execute(async (tx): Promise<IssuedCode> => {
    await holdSession(tx, caller);
    const meter = await requireMeter(tx, caller.userId, meterId, 'manage');
    if (meter.state === 'provisioning') {
      throw new ApiError('meter_reserved', "Finish this meter's Wi-Fi setup first");
    }
    const code = randomCode();
    const expiresAt = clock.now() + DAY_MS;
    await store(tx, { meterId, codeHash: digestOf(code), expiresAt });
    return { code, expiresAt: new Date(expiresAt).toISOString() };
  });
}

/** Holds the meter that a valid code is for. A meter is locked before its code, everywhere. */
export async function lockMeterOfCode(
  tx: Db,
  table: 'transferCodes' | 'invites',
  codeHash: string,
  now: number,
) {
  const offered = tx
    .selectFrom(table)
    .select('meterId')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now);
  const meter = presentMeters(tx).where('id', 'in', offered);
  return lockRows(tx, meter).executeTakeFirstOrThrow(invalidCode);
}
