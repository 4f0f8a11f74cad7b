import { randomBytes } from 'node:crypto';
import type { AddedMeter, AddMeter } from '@smart-meter/core/api/meters';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { may } from '@smart-meter/core/roles';
import { claimProof, macsMatch, setupGrant } from '@smart-meter/provisioning/claim';
import type { ServerContext } from '../context';
import { lockRows, type Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { roleIn } from './guard';
import { announceChange, changeMeter, presentMeters, toMeter } from './meter-store';
import {
  findEnrollment,
  keptMeters,
  lockMeterOf,
  newMeterRow,
  findAndRemoveMeter,
  removeMeter,
  restoreMeter,
} from './ownership';

const NONCE_LIFETIME_MS = 2 * MINUTE_MS;
const RESERVATION_MS = 15 * MINUTE_MS;

/** Stands in for an unknown serial's key, so that its refusal takes as long as any other. */
const DECOY_KEY = randomBytes(32).toString('hex');

/** Does not look the serial up: the answer must not tell which serials exist. */
export async function issueNonce({ db, clock }: ServerContext, userId: string, serial: string) {
  const nonce = randomBytes(16).toString('hex');
  const expiresAt = clock.now() + NONCE_LIFETIME_MS;
  await db.insertInto('claimNonces').values({ nonce, userId, serial, expiresAt }).execute();
  return nonce;
}

export async function addMeter(
  context: ServerContext,
  userId: string,
  claim: AddMeter,
): Promise<AddedMeter> {
  const { claimKey } = await checkProof(context, userId, claim);
  const now = context.clock.now();

  const { meter, before, role } = await context.db.transaction().execute(async (tx) => {
    // The enrollment's lock puts rival claims in a row, though the meter has no row yet.
    await findEnrollment(tx, claim.serial);
    const before = await lockMeterOf(tx, claim.serial);
    const lapsed = before?.reservedUntil != null && before.reservedUntil <= now;
    if (lapsed) await removeMeter(context, tx, before, now);

    const present = lapsed ? undefined : before;
    const role = present ? await roleIn(tx, present, userId) : 'owner';
    if (!role || !may(role, 'install')) {
      // No transfer code can be made for a meter whose setup is unfinished.
      if (present?.state === 'provisioning') {
        throw new ApiError('meter_reserved', 'Another account is setting this meter up');
      }
      const message = 'This meter belongs to another account; ask for a transfer code';
      throw new ApiError('meter_owned', message);
    }
    if (present && present.state !== 'provisioning') return { meter: present, before, role };

    // A new session renews a reservation, so that a slow setup does not lose its meter halfway.
    const meter = present
      ? await changeMeter(tx, present.id, { reservedUntil: now + RESERVATION_MS })
      : await reserve(context, tx, userId, claim, now);
    await tx
      .insertInto('grantedSessions')
      .values({ meterId: meter.id, session: claim.session })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return { meter, before, role };
  });

  if (meter.id !== before?.id) {
    if (before) announceChange(context, before);
    announceChange(context, meter);
  }
  return { ...toMeter(meter, role), grant: setupGrant(claimKey, claim) };
}

/** Uses the nonce up whatever the outcome, and gives one answer for every kind of failure. */
async function checkProof({ db, clock }: ServerContext, userId: string, claim: AddMeter) {
  const { nonce, serial } = claim;
  const issued = await db
    .deleteFrom('claimNonces')
    .where((row) => row.and({ nonce, userId }))
    .returningAll()
    .executeTakeFirst();
  const enrollment = await findEnrollment(db, serial);
  const isProven = macsMatch(claimProof(enrollment?.claimKey ?? DECOY_KEY, claim), claim.proof);
  const isFresh = issued?.serial === serial && issued.expiresAt > clock.now();
  if (!isProven || !isFresh || enrollment?.channels !== claim.channels) {
    throw new ApiError('invalid_proof', 'The meter could not be verified');
  }
  return enrollment;
}

async function reserve(
  context: ServerContext,
  tx: Db,
  ownerId: string,
  claim: AddMeter,
  now: number,
) {
  const { serial, firmware, timezone } = claim;
  const reservedUntil = now + RESERVATION_MS;
  const reservation = { state: 'provisioning', firmware, reservedUntil } as const;
  const kept = keptMeters(tx, now).where((row) => row.and({ ownerId, serial }));
  const earlier = await lockRows(tx, kept).executeTakeFirst();
  if (earlier) return restoreMeter(context, tx, earlier.id, reservation, now);

  const row = newMeterRow(claim, { ownerId, timezone: timezone ?? 'UTC', createdAt: now });
  const meter = { ...row, ...reservation, timezoneAssumed: timezone ? 0 : 1 } as const;
  await tx.insertInto('meters').values(meter).execute();
  return meter;
}

/** Records a meter's `Setup-Session`. A reservation is confirmed only by a session it granted. */
export async function confirmSession(context: ServerContext, serial: string, session: string) {
  const now = context.clock.now();
  const confirmed = await context.db.transaction().execute(async (tx) => {
    const meter = await lockMeterOf(tx, serial);
    if (!meter) return undefined;
    if (meter.reservedUntil === null) {
      await changeMeter(tx, meter.id, { setupSession: session });
      return undefined;
    }
    const granted = await tx
      .selectFrom('grantedSessions')
      .select('session')
      .where((row) => row.and({ meterId: meter.id, session }))
      .executeTakeFirst();
    if (!granted || meter.reservedUntil <= now) return undefined;
    await tx.deleteFrom('grantedSessions').where('meterId', '=', meter.id).execute();
    return changeMeter(tx, meter.id, {
      setupSession: session,
      state: 'live',
      lastSeenAt: now,
      reservedUntil: null,
      purgeAt: null,
    });
  });
  if (!confirmed) return;
  announceChange(context, confirmed);
  context.bus.publish('stateChanged', { meterId: confirmed.id });
}

export async function undoLapsedReservations(context: ServerContext) {
  const lapsed = (db: Db) => presentMeters(db).where('reservedUntil', '<=', context.clock.now());
  for (const { id } of await lapsed(context.db).execute()) {
    await findAndRemoveMeter(context, (tx) =>
      lockRows(tx, lapsed(tx).where('id', '=', id)).executeTakeFirst(),
    );
  }
}
