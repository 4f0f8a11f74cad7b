import { HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { eventually } from '../sockets/testing/test-socket';
import { hasCluster } from '../testing/test-server';
import { startMailingServer } from './testing/mailing-server';

async function prepare(options?: string) {
  const site = await startMailingServer(options);
  const { server } = site;
  const { email } = await server.addUser();
  const failures = () => server.logs.filter((line) => line.includes('a mail was not sent'));
  /** Asks for a mail, and waits until its first attempt has failed and is on record. */
  async function sendInVain() {
    expect((await site.forgot(email)).status).toBe(200);
    await eventually(async () => {
      expect(failures()).toHaveLength(1);
      for (const { dueAt } of await site.outbox()) {
        expect(dueAt - server.clock.now()).toBeLessThan(MINUTE_MS);
      }
    });
  }
  return { ...site, email, failures, sendInVain };
}

test.each(['defer', 'refuseLogin', 'hangAtGreeting', 'hangAtData'] as const)(
  'a mail waits out a server that does %s, and then arrives once',
  async (behaviour) => {
    const site = await prepare(
      behaviour.startsWith('hang') ? '?greetingTimeout=700&socketTimeout=700' : '',
    );
    site.smtp.behaviour = behaviour;
    await site.sendInVain();
    site.smtp.behaviour = 'accept';

    await site.server.clock.advance(10 * MINUTE_MS);
    expect(await site.mailsTo(site.email)).toHaveLength(1);
    expect(site.server.logs.join()).not.toMatch(/p@ss|p%40ss|token=/);
  },
);

test('the outbox survives a restart while the mail server is down', async () => {
  const { server, smtp, email, sendInVain, mailsTo } = await prepare();
  await smtp.stop();
  await sendInVain();
  await server.restart();
  await smtp.start();

  await server.clock.advance(MINUTE_MS);
  expect(await mailsTo(email)).toMatchObject([{ subject: 'Reset your password' }]);
});

test('a hanging mail server holds up no request and no shutdown', async () => {
  const { server, smtp, email, forgot, mailsTo } = await prepare();
  smtp.behaviour = 'hangAtGreeting';
  expect((await forgot(email)).status).toBe(200);
  await eventually(() => expect(smtp.connections).toBe(1));
  await server.stop();
  expect(server.logs.join()).toMatch(/abort/i);

  smtp.behaviour = 'accept';
  await server.start();
  expect(await mailsTo(email)).toHaveLength(1);
});

test('a mail that is refused for good is dropped, and logged without its address', async () => {
  const { smtp, email, sendInVain, outbox, failures } = await prepare();
  smtp.behaviour = 'refuse';
  await sendInVain();

  expect(await outbox()).toEqual([]);
  expect(failures()[0]).toContain('550 No mailbox');
  expect(failures()[0]).not.toContain(email);
});

test('retries slow down, and end when the link in the mail has lapsed', async () => {
  const { server, smtp, sendInVain, outbox } = await prepare();
  smtp.behaviour = 'defer';
  await sendInVain();
  await server.clock.advance(2 * HOUR_MS);

  expect(smtp.connections).toBe(8);
  expect(await outbox()).toEqual([]);
});

test('a server that offers no TLS is given neither login nor mail when TLS is required', async () => {
  const { smtp, sendInVain, failures } = await prepare('?requireTLS=true');
  await sendInVain();
  expect([smtp.received, failures()[0]]).toEqual([[], expect.stringContaining('STARTTLS')]);
});

test('TLS is required beyond loopback, and links need a public address', () => {
  const mailOf = (SMTP_URL: string, more = {}) => readSettings({ SMTP_URL, ...more }).mail;
  expect(
    mailOf('smtp://mail.example.com', { PUBLIC_URL: 'https://meters.example.com' }),
  ).toMatchObject({
    requireTls: true,
    from: 'Smart Meter <no-reply@meters.example.com>',
  });
  expect(mailOf('smtp://mail.example.com?requireTLS=false')?.requireTls).toBe(false);
  expect(() => mailOf('smtp://localhost', { HOST: '0.0.0.0' })).toThrow('needs PUBLIC_URL');
  expect(() => mailOf('mail.example.com')).toThrow(/^SMTP_URL: expected/);
});

test.runIf(hasCluster)('several nodes send each mail once', async () => {
  const { server, smtp, forgot, mailsTo } = await prepare();
  await Promise.all([server.addNode(), server.addNode()]);
  const users = await Promise.all(Array.from({ length: 10 }, () => server.addUser()));
  await Promise.all(users.map(({ email }) => forgot(email)));

  for (const { email } of users) expect(await mailsTo(email)).toHaveLength(1);
  expect(smtp.connections).toBe(10);
});
