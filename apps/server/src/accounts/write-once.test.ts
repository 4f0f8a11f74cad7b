import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { signInAs } from '../testing/browser-sign-in';
import { provenClaim } from '../testing/claiming';
import { dumpTables } from '../testing/used-account';
import { hasCluster, startTestServer } from '../testing/test-server';

async function ownerWithMeter() {
  const server = await startTestServer();
  const owner = await server.addUser();
  const meter = await server.addMeter({ owner });
  const rule = { meterId: meter.id, kind: 'meter_offline', enabled: true };
  const ruleCount = async () => (await owner.get('/alert-rules')).body.length;
  return { server, owner, meter, rule, ruleCount, once: owner.withKey(randomUUID()) };
}

test('a write that is sent five times at once, and again after a restart, happens once', async () => {
  const { server, once, rule, ruleCount } = await ownerWithMeter();
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => once.post('/alert-rules', rule)));
  await server.restart();
  answers.push(await once.post('/alert-rules', rule));

  expect(await ruleCount()).toBe(1);
  expect(answers[0]!.status).toBeLessThan(300);
  for (const { status, body } of answers) {
    expect([status, body]).toEqual([answers[0]!.status, answers[0]!.body]);
  }
  expect(answers.filter(({ headers }) => headers.has('idempotent-replayed'))).toHaveLength(5);
});

test.runIf(hasCluster)('twins that reach different nodes happen once', async () => {
  const { server, owner, rule, ruleCount } = await ownerWithMeter();
  const key = randomUUID();
  const send = (node: typeof server) =>
    node.client(owner.token).withKey(key).post('/alert-rules', rule);
  const [one, other] = await Promise.all([server, await server.addNode()].map(send));
  expect([await ruleCount(), one!.body]).toEqual([1, other!.body]);
});

test('a transfer gives its code and its success again, and the database holds neither', async () => {
  const { server, once, meter } = await ownerWithMeter();
  const { code } = (await once.post(`/meters/${meter.id}/transfer`)).body;
  expect((await once.post(`/meters/${meter.id}/transfer`)).body.code).toBe(code);
  const stored = JSON.stringify(await dumpTables(server.db));
  expect(stored).not.toContain(code);

  const buyer = (await server.addUser()).withKey(randomUUID());
  for (let count = 0; count < 2; count++) {
    const { status, body } = await buyer.post('/transfer/redeem', { code });
    expect([status, body.id]).toEqual([200, meter.id]);
  }
});

test('a changed password is not refused on the retry, and signs nobody out twice', async () => {
  const { server, owner, once } = await ownerWithMeter();
  const change = { currentPassword: owner.password, newPassword: 'a new password' };
  await once.post('/me/password', change);
  const tablet = await signInAs(server, { email: owner.email, password: change.newPassword });

  expect((await once.post('/me/password', change)).status).toBe(204);
  expect((await server.client(tablet.access_token).get('/me')).status).toBe(200);
});

test('a deleted account says so again, to its twin and after its token has lapsed', async () => {
  const { server, owner } = await ownerWithMeter();
  const phone = server.client((await signInAs(server, owner)).access_token);
  const once = phone.withKey(randomUUID());
  const twins = await Promise.all([once.delete('/me'), once.delete('/me')]);
  await server.clock.jump(HOUR_MS);

  expect([...twins, await once.delete('/me')].map(({ status }) => status)).toEqual([204, 204, 204]);
  expect((await phone.withKey(randomUUID()).delete('/me')).status).toBe(401);
  expect(JSON.stringify(await dumpTables(server.db))).not.toContain(owner.id);
});

test('a refusal that used something up is repeated too', async () => {
  const { server, meter } = await ownerWithMeter();
  const rival = await server.addUser();
  const claim = await provenClaim(rival, meter);
  const once = rival.withKey(randomUUID());
  for (let count = 0; count < 2; count++) {
    expect((await once.post('/meters', claim)).body.code).toBe('meter_owned');
  }
});

test("a key serves one request of one account, and a revoked token gets no reply's copy", async () => {
  const { server, owner, rule } = await ownerWithMeter();
  const key = randomUUID();
  const { access_token: token } = await signInAs(server, owner);
  const phone = server.client(token).withKey(key);
  await phone.post('/alert-rules', rule);

  expect((await phone.post('/alert-rules', { ...rule, enabled: false })).status).toBe(422);
  expect((await (await server.addUser()).withKey(key).post('/alert-rules', rule)).status).toBe(404);
  expect((await owner.withKey('1').post('/alert-rules', rule)).body.message).toMatch(/^Idempot/);
  await server.client().post('/auth/revoke', { token });
  expect((await phone.post('/alert-rules', rule)).status).toBe(401);
});

test("the server's own failure leaves the key free for the retry", async () => {
  const { server, once, rule, ruleCount } = await ownerWithMeter();
  await sql`alter table "alertRules" rename to "away"`.execute(server.db);
  expect((await once.post('/alert-rules', rule)).status).toBe(500);
  await sql`alter table "away" rename to "alertRules"`.execute(server.db);

  expect((await once.post('/alert-rules', rule)).status).toBeLessThan(300);
  expect(await ruleCount()).toBe(1);
});

test('a write whose node died is not run again, and is not called saved or unsaved', async () => {
  const { server, once, rule, ruleCount } = await ownerWithMeter();
  await once.post('/alert-rules', rule);
  await server.db.updateTable('writeReceipts').set({ status: null, sealedBody: null }).execute();
  await server.clock.jump(MINUTE_MS);

  expect((await once.post('/alert-rules', rule)).body.code).toBe('outcome_unknown');
  expect(await ruleCount()).toBe(1);
  await server.clock.jump(DAY_MS);
  expect((await dumpTables(server.db)).writeReceipts).toEqual([]);
});
