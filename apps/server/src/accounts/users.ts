import { randomUUID } from 'node:crypto';
import { emailSchema, knownEmailSchema, passwordSchema } from '@smart-meter/core/api/account';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { ApiError, parseInput } from '../http/api-error';
import { hashPassword } from './passwords';
import type { UserRow } from './tables';

const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });

export const newUserRow = (email: string, passwordHash: string, createdAt: number): UserRow => ({
  id: randomUUID(),
  email,
  emailVerified: 0,
  passwordHash,
  displayName: null,
  currency: 'EUR',
  alertsByMail: 0,
  createdAt,
  deletedAt: null,
});

export const emailTaken = (email: string) =>
  new ApiError('email_taken', `There is already an account for ${email}`);

/** An operator vouches for the address of an account that they make. A visitor's is unproven. */
export async function createUser(
  { db, clock }: ServerContext,
  credentials: z.input<typeof credentialsSchema>,
  madeBy: 'operator' | 'visitor' = 'operator',
): Promise<UserRow> {
  const { email, password } = parseInput(credentialsSchema, credentials);
  const row = newUserRow(email, await hashPassword(password), clock.now());
  const user = await db
    .insertInto('users')
    .values({ ...row, emailVerified: madeBy === 'operator' ? 1 : 0 })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw emailTaken(email);
  return user;
}

export async function findUserByEmail(db: Db, typedEmail: string) {
  const { data: email } = knownEmailSchema.safeParse(typedEmail);
  if (!email) return undefined;
  // Two older accounts may differ only in how an accent is encoded. Each keeps its own spelling.
  const asTyped = typedEmail.trim().toLowerCase();
  const users = db.selectFrom('users').selectAll().where('email', 'in', [email, asTyped]);
  const found = await users.execute();
  return found.find((user) => user.email === asTyped) ?? found[0];
}

export const readUser = (db: Db, id: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'This account was deleted'));

export const changeUser = (db: Db, id: string, changes: Partial<UserRow>) =>
  db.updateTable('users').set(changes).where('id', '=', id).execute();

/** The operator's word that this account belongs to whoever holds its address. */
export const confirmUser = (db: Db, id: string) => changeUser(db, id, { emailVerified: 1 });
