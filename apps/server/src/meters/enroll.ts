import { knownEmailSchema } from '@smart-meter/core/api/account';
import { describeIssues } from '@smart-meter/core/api/errors';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { channelsSchema, serialSchema } from '@smart-meter/core/meter';
import { Temporal } from 'temporal-polyfill';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { batchesOf, lockRows, type Db } from '../db/database';
import { hashIngestKey } from './link-access';
import { announceChange, presentMeters } from './meter-store';
import { keptMeters, newMeterRow, restoreMeter } from './ownership';
import type { MeterRow } from './tables';
import { knownTimezoneSchema } from './timezone';

const keySchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, 'expected 64 hex digits');

const sinceSchema = z.string().transform((text, { issues }) => {
  try {
    return Temporal.Instant.from(text.trim()).epochMilliseconds;
  } catch {
    const message = 'expected an instant with its offset, such as 2026-07-01T00:00:00Z';
    issues.push({ code: 'custom', message, input: text });
    return z.NEVER;
  }
});

const lineSchema = z
  .strictObject({
    serial: serialSchema,
    channels: z
      .union([z.number(), z.string().transform(Number)], 'expected 1, 3 or 6 channels')
      .pipe(channelsSchema),
    ingestKey: keySchema,
    claimKey: keySchema,
    owner: knownEmailSchema.nullish(),
    timezone: knownTimezoneSchema.nullish(),
    since: sinceSchema.nullish(),
  })
  .refine((line) => line.owner || (!line.timezone && line.since == null), {
    error: 'timezone and since need an owner',
  });

type Line = z.output<typeof lineSchema> & { number: number };

const refuse = (number: number, reason: string) =>
  new Error(`line ${number}: ${reason}. Nothing was enrolled.`);

/**
 * Enrolls all lines or none. A line that is already in effect changes nothing, so a file can be
 * run again. `undefined` stands for a blank line, which keeps the line numbers in errors right.
 */
export async function enrollMeters(context: ServerContext, input: readonly unknown[]) {
  const now = context.clock.now();
  const lines = checkLines(input, now);
  const assigned: MeterRow[] = [];
  let enrolled = 0;
  await context.db.transaction().execute(async (tx) => {
    for (const batch of batchesOf(lines, 500)) {
      enrolled += await storeKeys(tx, batch);
      assigned.push(...(await assignOwners(context, tx, batch, now)));
    }
  });
  for (const meter of assigned) announceChange(context, meter);
  return { enrolled, known: lines.length - enrolled, assigned: assigned.length };
}

function checkLines(input: readonly unknown[], now: number) {
  const bySerial = new Map<string, Line>();
  input.forEach((value, index) => {
    if (value === undefined) return;
    const number = index + 1;
    const { data: line, error } = lineSchema.safeParse(value);
    if (error) throw refuse(number, describeIssues(error.issues));
    const twin = bySerial.get(line.serial);
    if (twin) throw refuse(number, `${line.serial} is also on line ${twin.number}`);
    if ((line.since ?? now) > now + 5 * MINUTE_MS) throw refuse(number, 'since is in the future');
    bySerial.set(line.serial, { ...line, number });
  });
  return [...bySerial.values()];
}

async function storeKeys(tx: Db, lines: Line[]) {
  const serials = lines.map(({ serial }) => serial);
  const query = tx.selectFrom('enrollments').selectAll().where('serial', 'in', serials);
  const known = new Map((await lockRows(tx, query).execute()).map((row) => [row.serial, row]));

  const added = lines.flatMap(({ serial, channels, claimKey, ingestKey, number }) => {
    const ingestKeyHash = hashIngestKey(ingestKey);
    const row = known.get(serial);
    if (!row) return [{ serial, channels, claimKey, ingestKeyHash }];
    const isSame =
      row.channels === channels && row.claimKey === claimKey && row.ingestKeyHash === ingestKeyHash;
    if (!isSame) throw refuse(number, `${serial} is already enrolled with other keys or channels`);
    return [];
  });
  if (added.length > 0) await tx.insertInto('enrollments').values(added).execute();
  return added.length;
}

async function assignOwners(context: ServerContext, tx: Db, batch: Line[], now: number) {
  const lines = batch.flatMap(({ owner, ...line }) => (owner ? [{ ...line, owner }] : []));
  if (lines.length === 0) return [];
  const serials = lines.map(({ serial }) => serial);
  const emails = [...new Set(lines.map(({ owner }) => owner))];
  const users = await tx.selectFrom('users').selectAll().where('email', 'in', emails).execute();
  const userByEmail = new Map(users.map((user) => [user.email, user]));
  const present = await presentMeters(tx).where('serial', 'in', serials).execute();
  const ownerBySerial = new Map(present.map(({ serial, ownerId }) => [serial, ownerId]));
  const kept = await keptMeters(tx, now).where('serial', 'in', serials).execute();

  const added: MeterRow[] = [];
  const restored: MeterRow[] = [];
  for (const line of lines) {
    const owner = userByEmail.get(line.owner);
    if (!owner) throw refuse(line.number, `there is no account for ${line.owner}`);
    const ownerId = owner.id;
    const presentOwner = ownerBySerial.get(line.serial);
    if (presentOwner === ownerId) continue;
    if (presentOwner) {
      throw refuse(line.number, `${line.serial} belongs to another account; release it first`);
    }
    if (!owner.emailVerified) {
      const cure = 'if the account is your customer’s, run "user confirm" for it';
      throw refuse(line.number, `${line.owner} was never verified; ${cure}`);
    }
    const earlier = kept.find((row) => row.serial === line.serial && row.ownerId === ownerId);
    const zone = line.timezone ? ({ timezone: line.timezone, timezoneAssumed: 0 } as const) : {};
    if (earlier) {
      restored.push(await restoreMeter(context, tx, earlier.id, { ...zone, purgeAt: null }, now));
    } else {
      const given = { ownerId, timezone: 'UTC', createdAt: line.since ?? now };
      added.push({ ...newMeterRow(line, given), timezoneAssumed: 1, ...zone });
    }
  }
  if (added.length > 0) await tx.insertInto('meters').values(added).execute();
  return [...added, ...restored];
}
