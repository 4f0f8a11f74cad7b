import { onTestFinished } from 'vitest';
import { eventually } from '../../sockets/testing/test-socket';
import { readAnswer } from '../../testing/api-client';
import { startTestServer } from '../../testing/test-server';
import { MailServer } from '../../testing/mail-server';

/** A server and the mail server that it sends to. `options` is the query of its SMTP_URL. */
export async function startMailingServer(options = '', env = {}) {
  const smtp = await new MailServer().start();
  onTestFinished(() => smtp.stop());
  const server = await startTestServer({ env: { SMTP_URL: smtp.url + options, ...env } });
  const outbox = () => server.db.selectFrom('outbox').selectAll().execute();
  /** All that this address has got, once the outbox is empty. */
  async function mailsTo(address: string) {
    await eventually(async () => {
      if ((await outbox()).length > 0) throw new Error('the outbox is not empty');
    });
    return smtp.to(address);
  }
  const forgot = (email: string) => submitForm(`${server.url}/auth/forgot`, { email });
  return { server, smtp, outbox, mailsTo, forgot };
}

export const submitForm = async (url: string, fields: Record<string, string>) =>
  readAnswer(await fetch(url, { method: 'POST', body: new URLSearchParams(fields) }));
