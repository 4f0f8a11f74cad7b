import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import type { Db } from '../db/database';
import { queueMail } from '../mail/outbox';
import { toAlertEvent } from './alert-event';
import type { AlertEventRow } from './tables';

/** A power cut across a fleet must not fill a mailbox. */
const MAILS_AN_HOUR = 20;

const LAST_ONE = `There were ${MAILS_AN_HOUR} alerts within an hour. While it stays so busy, the next ones are only in the app.`;
const FOOTER = 'To stop these mails, switch off “Alerts by mail” under Account in the Smart Meter app.';

/** Queues a mail for a stored event if its user asked for that, and tells whether it did. */
export async function mailAlert(tx: Db, event: AlertEventRow) {
  const { userId, ts } = event;
  const wanted = await tx
    .selectFrom(['users', 'meters'])
    .select(['email', 'timezone'])
    .where('users.id', '=', userId)
    .where('meters.id', '=', event.meterId)
    .where((row) => row.and({ alertsByMail: 1, emailVerified: 1 }))
    .executeTakeFirst();
  if (!wanted) return false;
  const lastHour = await tx
    .selectFrom('alertEvents')
    .select('id')
    .where('userId', '=', userId)
    .where('ts', '>', ts - HOUR_MS)
    .limit(MAILS_AN_HOUR + 1)
    .execute();
  if (lastHour.length > MAILS_AN_HOUR) return false;

  const { message } = toAlertEvent(event);
  const timeZone = wanted.timezone;
  const time = new Date(ts).toLocaleString('en-GB', { dateStyle: 'long', timeStyle: 'short', timeZone });
  const lastOne = lastHour.length === MAILS_AN_HOUR ? [LAST_ONE] : [];
  const text = [`${message}.`, `${time} (${timeZone})`, ...lastOne, FOOTER].join('\n\n');
  const mail = { userId, recipient: wanted.email, subject: message, text, expiresAt: ts + DAY_MS };
  await queueMail(tx, mail, ts);
  return true;
}
