import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { startMailingServer, submitForm } from '../mail/testing/mailing-server';
import { readAnswer } from '../testing/api-client';
import { openSignIn, signInAs } from '../testing/browser-sign-in';
import { dumpTables } from '../testing/used-account';
import { startTestServer } from '../testing/test-server';

const visitor = { email: 'customer@example.com', password: 'a few words' };
const NEW_EMAIL = 'new@example.com';
const open = async (link: string) => readAnswer(await fetch(link));

async function signedUp() {
  const site = await startMailingServer();
  const tokens = await signInAs(site.server, visitor, { screen: 'sign-up' });
  const phone = site.server.client(tokens.access_token);
  const lastLinkTo = async (address: string) => (await site.mailsTo(address)).at(-1)!.link;
  return { ...site, phone, lastLinkTo, me: async () => (await phone.get('/me')).body };
}

test('a new account is mailed a link, which verifies it only with its password', async () => {
  const { server, lastLinkTo, me } = await signedUp();
  const link = await lastLinkTo(visitor.email);
  expect(JSON.stringify(await dumpTables(server.db))).not.toContain(link.split('=')[1]);
  expect((await open(link)).body).toContain('Confirm your address');
  expect((await submitForm(link, { password: 'not the squatter’s' })).status).toBe(403);
  expect((await me()).emailVerified).toBe(false);

  for (let count = 0; count < 2; count++) {
    expect((await submitForm(link, visitor)).body).toContain('Address confirmed');
  }
  expect((await me()).emailVerified).toBe(true);
  expect((await server.addMeter({ owner: visitor })).id).not.toBe('');
});

test('a reset takes the account from whoever signed up with the address, once', async () => {
  const { server, phone, forgot, lastLinkTo } = await signedUp();
  await forgot(' Customer@example.com ');
  const older = await lastLinkTo(visitor.email);
  await forgot(visitor.email);
  const link = await lastLinkTo(visitor.email);

  expect((await submitForm(link, { password: 'short' })).status).toBe(400);
  const done = await submitForm(link, { password: 'the customer’s own' });
  expect(done.body).toContain('Password changed');
  expect((await phone.get('/me')).status).toBe(401);
  expect((await submitForm(link, { password: 'a second try' })).body).toContain('first saved');
  expect((await submitForm(older, { password: 'a second try' })).status).toBe(404);

  const { access_token } = await signInAs(server, { ...visitor, password: 'the customer’s own' });
  expect((await server.client(access_token).get('/me')).body.emailVerified).toBe(true);
});

test('links lapse, and none does the work of another kind', async () => {
  const { server, forgot, lastLinkTo } = await signedUp();
  const verify = await lastLinkTo(visitor.email);
  await forgot(visitor.email);
  const reset = await lastLinkTo(visitor.email);
  expect((await submitForm(verify.replace('confirm', 'reset'), visitor)).status).toBe(404);

  await server.clock.jump(HOUR_MS);
  expect([(await open(reset)).status, (await open(verify)).status]).toEqual([404, 200]);
  await server.clock.jump(DAY_MS);
  expect((await open(verify)).body).toContain('This link has expired');
});

test('the reset page treats known and unknown addresses alike, and floods neither', async () => {
  const { server, forgot, mailsTo } = await startMailingServer();
  const { email } = await server.addUser();
  const answers = [];
  for (const address of [email, 'nobody@example.com']) {
    const tries = [];
    for (let count = 0; count < 6; count++) tries.push(await forgot(address));
    answers.push(tries.map(({ status, body }) => [status, body.replaceAll(address, '')]));
  }
  expect(answers[0]).toEqual(answers[1]);
  expect(answers[0]!.map(([status]) => status)).toEqual([200, 200, 200, 200, 200, 429]);
  expect([await mailsTo(email), await mailsTo('nobody@example.com')]).toMatchObject([
    { length: 5 },
    [],
  ]);
  expect((await forgot('<b>@example.com')).body).not.toContain('<b>');
});

test('a new address takes effect through its link, and the old one is told and cut off', async () => {
  const { server, phone, forgot, lastLinkTo, mailsTo, me } = await signedUp();
  await submitForm(await lastLinkTo(visitor.email), visitor);
  await forgot(visitor.email);
  const oldReset = await lastLinkTo(visitor.email);
  const change = (password: string) =>
    phone.post('/me/email-change', { email: NEW_EMAIL, password });
  expect((await change('a guess')).body.code).toBe('wrong_password');
  expect((await change(visitor.password)).body).toMatchObject({
    email: visitor.email,
    pendingEmail: NEW_EMAIL,
  });

  await submitForm(await lastLinkTo(NEW_EMAIL), visitor);
  expect(await me()).toMatchObject({ email: NEW_EMAIL, emailVerified: true, pendingEmail: null });
  expect((await mailsTo(visitor.email)).at(-1)!.text).toContain(NEW_EMAIL);
  expect((await open(oldReset)).status).toBe(404);
  await signInAs(server, { ...visitor, email: NEW_EMAIL });
  await expect(signInAs(server, visitor)).rejects.toThrow('403');
});

test('a change of address ends when it is cancelled, overtaken, or the password changes', async () => {
  const { server, phone, lastLinkTo, me } = await signedUp();
  const { password } = visitor;
  const ask = async () => {
    await phone.post('/me/email-change', { email: NEW_EMAIL, password });
    return lastLinkTo(NEW_EMAIL);
  };
  const cancelled = await ask();
  await phone.delete('/me/email-change');
  expect((await open(cancelled)).status).toBe(404);
  const outlived = await ask();
  await phone.post('/me/password', { currentPassword: password, newPassword: password });
  expect((await open(outlived)).status).toBe(404);

  const overtaken = await ask();
  await server.addUser(NEW_EMAIL);
  expect((await submitForm(overtaken, visitor)).status).toBe(409);
  expect((await me()).email).toBe(visitor.email);
});

test('an account gets five links an hour, and alerts only once it is verified', async () => {
  const { phone } = await signedUp();
  const statuses = [];
  for (let count = 0; count < 6; count++) {
    statuses.push((await phone.post('/me/email-verification')).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  expect((await phone.patch('/me', { alertsByMail: true })).body.code).toBe('email_unverified');
});

test('without SMTP_URL nothing is queued or offered', async () => {
  const server = await startTestServer();
  const phone = server.client(
    (await signInAs(server, visitor, { screen: 'sign-up' })).access_token,
  );
  expect((await phone.get('/me')).body.mailEnabled).toBe(false);
  expect((await phone.post('/me/email-verification')).body.code).toBe('mail_off');
  expect((await openSignIn(server)).page.body).not.toContain('/auth/forgot');
  expect((await submitForm(`${server.url}/auth/forgot`, visitor)).body).toContain('support team');
  expect(await dumpTables(server.db)).toMatchObject({ outbox: [], mailLinks: [] });
});
