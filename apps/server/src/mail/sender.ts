import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import { Counter } from 'prom-client';
import { repeat } from '../background/repeat';
import type { ServerContext } from '../context';
import { openSmtp, SEND_DEADLINE_MS, type SendOutcome } from './smtp';
import type { OutboxRow } from './tables';

const POLL_MS = 15 * SECOND_MS;
const AT_ONCE = 4;
const FIRST_RETRY_MS = 30 * SECOND_MS;
const LONGEST_RETRY_MS = HOUR_MS / 4;
/** If the node that took a mail dies, another takes it after this. */
const TAKEN_MS = SEND_DEADLINE_MS + MINUTE_MS;

/** Sends the outbox. Every node may run this at once. Returns the function that stops it. */
export async function startMailSender(context: ServerContext) {
  const { db, bus, clock, log, settings, metrics } = context;
  if (!settings.mail) return () => {};
  const send = await openSmtp(settings.mail, log);
  const stopping = new AbortController();
  const counter = new Counter({
    name: 'smart_meter_mails_total',
    help: 'Attempts to send a mail: sent, rejected for good, deferred or unreachable',
    labelNames: ['outcome'],
    registers: [metrics],
  });

  async function attempt(mail: OutboxRow): Promise<SendOutcome | 'taken'> {
    const row = db.updateTable('outbox').where('id', '=', mail.id);
    const taken = await row
      .set({ attempts: mail.attempts + 1, dueAt: clock.now() + TAKEN_MS })
      .where('attempts', '=', mail.attempts)
      .returning('id')
      .executeTakeFirst();
    if (!taken) return 'taken';

    const outcome = await send(mail, stopping.signal);
    counter.inc({ outcome });
    if (outcome === 'sent' || outcome === 'rejected') {
      await db.deleteFrom('outbox').where('id', '=', mail.id).execute();
    } else {
      const waitMs = Math.min(FIRST_RETRY_MS * 2 ** mail.attempts, LONGEST_RETRY_MS);
      await row.set({ dueAt: clock.now() + (stopping.signal.aborted ? 0 : waitMs) }).execute();
    }
    return outcome;
  }

  const sending = repeat(context, POLL_MS, async function sendDueMail() {
    while (!stopping.signal.aborted) {
      const due = await db
        .selectFrom('outbox')
        .selectAll()
        .where('dueAt', '<=', clock.now())
        .where('expiresAt', '>', clock.now())
        // A password reset, which lapses soonest, does not wait behind a storm of alerts.
        .orderBy('expiresAt')
        .limit(AT_ONCE)
        .execute();
      const outcomes = await Promise.all(due.map(attempt));
      if (outcomes.every((outcome) => outcome === 'unreachable')) return;
    }
  });
  const unsubscribe = bus.subscribe('mailQueued', () => void sending.runNow());

  return () => {
    unsubscribe();
    stopping.abort();
    return sending();
  };
}
