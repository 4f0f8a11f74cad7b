import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { queueMail } from '../mail/outbox';
import { addressChangedMail, LINK_MAILS } from './mail-texts';
import { lockUser, replacePassword } from './password-change';
import { hashPassword } from './passwords';
import { digestOf, randomSecret } from './secrets';
import { holdSession, type Caller } from './sessions';
import type { LinkPurpose, MailLinkRow, UserRow } from './tables';
import { changeUser, emailTaken, findUserByEmail } from './users';

export const CONFIRM_PATH = '/auth/confirm';
export const RESET_PATH = '/auth/reset';

interface LinkRequest extends Pick<MailLinkRow, 'userId' | 'purpose' | 'email'> {
  origin: string;
  caller?: Caller;
}

export async function mailLink({ db, bus, clock }: ServerContext, request: LinkRequest) {
  const { userId, purpose, email, origin, caller } = request;
  const token = randomSecret();
  const expiresAt = clock.now() + (purpose === 'reset' ? HOUR_MS : DAY_MS);
  const link = `${origin}${purpose === 'reset' ? RESET_PATH : CONFIRM_PATH}?token=${token}`;
  await db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    if (caller) await holdSession(tx, caller);
    if (purpose === 'change') await voidLinks(tx, userId, 'change');
    await tx
      .insertInto('mailLinks')
      .values({ hash: digestOf(token), userId, purpose, email, used: 0, expiresAt })
      .execute();
    const mail = { userId, recipient: email, expiresAt, ...LINK_MAILS[purpose](link) };
    await queueMail(tx, mail, clock.now());
  });
  bus.publish('mailQueued', null);
}

export function voidLinks(db: Db, userId: string, purpose?: LinkPurpose) {
  const unused = db.deleteFrom('mailLinks').where((row) => row.and({ userId, used: 0 }));
  return (purpose ? unused.where('purpose', '=', purpose) : unused).execute();
}

const validLinks = ({ db, clock }: ServerContext) =>
  db.selectFrom('mailLinks').selectAll().where('expiresAt', '>', clock.now());

/** A used link is found too, so that opening it again says what it did. */
export const findLink = (context: ServerContext, token: string, purposes: LinkPurpose[]) =>
  validLinks(context)
    .where('hash', '=', digestOf(token))
    .where('purpose', 'in', purposes)
    .executeTakeFirst();

export async function pendingEmailOf(context: ServerContext, userId: string) {
  const pending = validLinks(context).where((row) =>
    row.and({ userId, purpose: 'change', used: 0 }),
  );
  return (await pending.executeTakeFirst())?.email ?? null;
}

/** Does a link's work once. A twin that finds it used has nothing left to do. */
async function followLink(
  { db, bus }: ServerContext,
  { hash, userId }: MailLinkRow,
  work: (tx: Db, user: UserRow) => Promise<unknown>,
) {
  await db.transaction().execute(async (tx) => {
    const user = await lockUser(tx, userId);
    const query = tx.selectFrom('mailLinks').select('used').where('hash', '=', hash);
    const link = await query.executeTakeFirst();
    if (!user || !link) throw new ApiError('invalid_code', 'This link is no longer valid.');
    if (link.used) return;
    await tx.updateTable('mailLinks').set({ used: 1 }).where('hash', '=', hash).execute();
    await work(tx, user);
  });
  bus.publish('changed', { userId, what: 'me' });
}

/** Verifies the link's address, and makes it the account's if it was not. */
export async function confirmAddress(context: ServerContext, link: MailLinkRow) {
  const { userId, email } = link;
  const now = context.clock.now();
  await followLink(context, link, async (tx, user) => {
    if (email !== user.email) {
      if (await findUserByEmail(tx, email)) throw emailTaken(email);
      // Whoever reads the old mailbox gets nothing more that opens the account.
      await voidLinks(tx, userId);
      await tx.deleteFrom('outbox').where('userId', '=', userId).execute();
      const notice = { userId, recipient: user.email, expiresAt: now + DAY_MS };
      if (user.emailVerified) await queueMail(tx, { ...notice, ...addressChangedMail(email) }, now);
    }
    await changeUser(tx, userId, { email, emailVerified: 1 });
  });
  context.bus.publish('mailQueued', null);
}

/** Following the link also proves the address, and so ends a squatter's hold on it. */
export async function resetPassword(context: ServerContext, link: MailLinkRow, password: string) {
  const passwordHash = await hashPassword(password);
  await followLink(context, link, async (tx, { id }) => {
    await replacePassword(tx, id, passwordHash);
    await changeUser(tx, id, { emailVerified: 1 });
  });
  context.bus.publish('accessChanged', { userId: link.userId });
}
