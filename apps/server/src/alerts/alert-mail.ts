import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import type { Db } from '../db/database';
import { queueMail } from '../mail/outbox';
import { toAlertEvent } from './alert-event';
import type { AlertEventRow } from './tables';

/** A power cut across a fleet must not fill a mailbox. */
const MAILS_AN_HOUR = 20;

const LAST_ONE = `That makes ${MAILS_AN_HOUR} alerts within an hour. While it stays so busy, further ones are only in the app.`;
const FOOTER =
  'To stop these mails, switch off “Alerts by mail” under Account in the Smart Meter app.';

/** Queues mail for events that were just stored, to those who asked for it. Tells if there was any. */
export async function mailAlerts(tx: Db, events: AlertEventRow[]) {
  if (events.length === 0) return false;
  const subscribers = await tx
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', 'in', [...new Set(events.map(({ userId }) => userId))])
    .where((row) => row.and({ alertsByMail: 1, emailVerified: 1 }))
    .execute();

  for (const { id: userId, email: recipient } of subscribers) {
    const own = events.filter((event) => event.userId === userId);
    const room = MAILS_AN_HOUR - (await countEarlier(tx, userId, own));
    for (const [index, event] of own.slice(0, room).entries()) {
      const { message: subject } = toAlertEvent(event);
      const notes = index === room - 1 ? [LAST_ONE, FOOTER] : [FOOTER];
      const text = [subject, await localTimeOf(tx, event), ...notes].join('\n\n');
      await queueMail(
        tx,
        { userId, recipient, subject, text, expiresAt: event.ts + DAY_MS },
        event.ts,
      );
    }
  }
  return subscribers.length > 0;
}

/** The user's other alerts of the last hour, counted up to the limit. */
async function countEarlier(tx: Db, userId: string, fresh: AlertEventRow[]) {
  const lastHour = await tx
    .selectFrom('alertEvents')
    .select('id')
    .where('userId', '=', userId)
    .where('ts', '>', (fresh[0]?.ts ?? 0) - HOUR_MS)
    .limit(MAILS_AN_HOUR + fresh.length)
    .execute();
  return lastHour.length - fresh.length;
}

async function localTimeOf(tx: Db, { meterId, ts }: AlertEventRow) {
  const meter = tx.selectFrom('meters').select('timezone').where('id', '=', meterId);
  const { timezone: timeZone } = await meter.executeTakeFirstOrThrow();
  const format = { dateStyle: 'long', timeStyle: 'short', timeZone } as const;
  return `${new Date(ts).toLocaleString('en-GB', format)} (${timeZone})`;
}
