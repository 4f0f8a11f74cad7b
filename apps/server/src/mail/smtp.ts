import { MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { OutboxRow } from './tables';

export const SEND_DEADLINE_MS = MINUTE_MS;

/** `rejected` and `deferred` are the server's word on this mail; `unreachable` holds for any. */
export type SendOutcome = 'sent' | 'rejected' | 'deferred' | 'unreachable';

type SmtpError = Error & { code?: string; command?: string; responseCode?: number };

function outcomeOf({ command, responseCode }: SmtpError): SendOutcome {
  if (!responseCode || (command !== 'RCPT TO' && command !== 'DATA')) return 'unreachable';
  return responseCode >= 500 ? 'rejected' : 'deferred';
}

export async function openSmtp(
  { url, from, requireTls }: NonNullable<Settings['mail']>,
  log: Logger,
) {
  // Loaded here, so that a server without mail does not carry it.
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url,
    requireTLS: requireTls,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 15 * SECOND_MS,
    socketTimeout: 30 * SECOND_MS,
  });
  const domain = /@([^\s>]+)/.exec(from)?.[1];

  return async (mail: OutboxRow, stopping: AbortSignal): Promise<SendOutcome> => {
    try {
      await transport.sendMail({
        from,
        // As an object, it is never read as a list of addresses.
        to: { name: '', address: mail.recipient },
        subject: mail.subject,
        text: mail.text,
        // The same on every attempt, so that a mailbox can drop a second copy.
        messageId: `<${mail.id}@${domain}>`,
        headers: { 'Auto-Submitted': 'auto-generated' },
        signal: AbortSignal.any([stopping, AbortSignal.timeout(SEND_DEADLINE_MS)]),
      });
      return 'sent';
    } catch (error) {
      const outcome = outcomeOf(error as SmtpError);
      const cause = (error as SmtpError).message.replaceAll(mail.recipient, '(recipient)');
      log.warn({ userId: mail.userId, outcome, cause }, 'a mail was not sent');
      return outcome;
    }
  };
}
