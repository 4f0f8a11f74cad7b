import { createHmac } from 'node:crypto';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { claimProof } from '@smart-meter/provisioning/claim';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { claim, provenClaim, randomSession, setUp } from '../testing/claiming';
import { startSharedTestServer, type TestServer } from '../testing/test-server';
import { confirmSetupSession } from './link-access';

let server: TestServer;
beforeAll(async () => void (server = await startSharedTestServer()));
afterAll(() => server.close());

const userAndMeter = () => Promise.all([server.addUser(), server.addMeter()]);
const refused = { status: 403, body: { code: 'invalid_proof' } };

test.each([
  [1, 'single_phase'],
  [3, 'three_phase'],
  [6, 'solar_6ch'],
] as const)('%i channels are reserved as %s, with a grant', async (channels, kind) => {
  const [user, meter] = [await server.addUser(), await server.addMeter({ channels })];
  const { body, session } = await claim(user, meter);

  const grant = createHmac('sha256', Buffer.from(meter.claimKey, 'hex'))
    .update(`grant\n${meter.serial}\n${session}`)
    .digest('hex');
  expect(body).toMatchObject({ kind, name: meter.serial, state: 'provisioning', grant });
  expect(body).toMatchObject({ firmware: '1.4.2', timezone: 'Europe/Berlin', setupSession: null });
});

test('a bad proof learns nothing: owned, free and unknown serials answer alike', async () => {
  const [user, free] = await userAndMeter();
  const owned = await server.addMeter({ owner: await server.addUser() });
  const answers = [];
  for (const meter of [free, owned, { ...free, serial: 'SM-UNKNOWN' }]) {
    const { status, body } = await claim(user, { ...meter, claimKey: '00'.repeat(32) });
    answers.push({ status, body });
  }
  expect(answers[0]).toMatchObject(refused);
  expect(answers).toEqual([answers[0], answers[0], answers[0]]);
});

test.each([
  { session: randomSession() },
  { firmware: '9.9' },
  { channels: 3 },
  { nonce: 'made-up' },
])('a proof does not hold once the claim is altered to %j', async (change) => {
  const [user, meter] = await userAndMeter();
  const body = { ...(await provenClaim(user, meter)), ...change };
  expect(await user.post('/meters', body)).toMatchObject(refused);
});

test('a meter cannot claim other channels than the factory gave it', async () => {
  const [user, meter] = await userAndMeter();
  expect(await claim(user, { ...meter, channels: 3 })).toMatchObject(refused);
});

test('a nonce does not work twice, nor after a failed attempt, nor after two minutes', async () => {
  const [user, meter] = await userAndMeter();
  const first = await provenClaim(user, meter);
  const twice = await Promise.all([user.post('/meters', first), user.post('/meters', first)]);
  expect(twice.map(({ status }) => status).sort()).toEqual([200, 403]);

  const second = await provenClaim(user, meter);
  await user.post('/meters', { ...second, proof: '0'.repeat(64) });
  expect(await user.post('/meters', second)).toMatchObject(refused);

  const third = await provenClaim(user, meter);
  await server.clock.jump(2 * MINUTE_MS);
  expect(await user.post('/meters', third)).toMatchObject(refused);
});

test('a nonce is of no use to another account, or for another serial', async () => {
  const [[user, meter], [stranger, other]] = [await userAndMeter(), await userAndMeter()];
  const body = await provenClaim(user, meter);
  expect(await stranger.post('/meters', body)).toMatchObject(refused);

  const moved = { ...body, serial: other.serial };
  const proof = claimProof(other.claimKey, moved);
  expect(await user.post('/meters', { ...moved, proof })).toMatchObject(refused);
});

test("another account's meter or reservation gives 409 and no grant", async () => {
  const [[user, reserved], owner] = [await userAndMeter(), await server.addUser()];
  await claim(owner, reserved);
  const answers = [
    await claim(user, reserved),
    await claim(user, await server.addMeter({ owner })),
  ];
  expect(answers.map(({ status }) => status)).toEqual([409, 409]);
  expect(answers.map(({ body }) => body)).toEqual([
    { code: 'meter_reserved', message: 'Another account is setting this meter up' },
    {
      code: 'meter_owned',
      message: 'This meter belongs to another account; ask for a transfer code',
    },
  ]);
});

test('of several accounts that claim at once, exactly one wins', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => server.addUser()));
  for (let round = 0; round < 5; round++) {
    const meter = await server.addMeter();
    const bodies = await Promise.all(users.map((user) => provenClaim(user, meter)));
    const answers = await Promise.all(users.map((user, n) => user.post('/meters', bodies[n])));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  }
});

test('running setup again changes nothing but the grant, until the meter confirms', async () => {
  const [user, meter] = await userAndMeter();
  const { id } = await setUp(server, user, meter);
  const before = (await user.patch(`/meters/${id}`, { name: 'Barn' })).body;

  const again = await claim(user, meter, 'Asia/Tokyo');
  expect(again.body).toEqual({ ...before, grant: expect.stringMatching(/^[0-9a-f]{64}$/) });
  await server.clock.jump(16 * MINUTE_MS);
  expect((await user.get(`/meters/${id}`)).body.setupSession).toBe(before.setupSession);
  await confirmSetupSession(server.context, meter.serial, again.session);
  expect((await user.get(`/meters/${id}`)).body.setupSession).toBe(again.session);
});

test('an abandoned reservation does not hold the serial beyond 15 minutes', async () => {
  const [user, meter] = await userAndMeter();
  await claim(user, meter);
  await server.clock.jump(14 * MINUTE_MS);
  expect((await user.get('/meters')).body).toHaveLength(1);

  await server.clock.jump(MINUTE_MS);
  expect((await user.get('/meters')).body).toEqual([]);
  expect((await claim(await server.addUser(), meter)).status).toBe(200);
});

test('a slow setup that starts a new session does not lose its reservation', async () => {
  const [user, meter] = await userAndMeter();
  const first = await claim(user, meter);
  await server.clock.jump(14 * MINUTE_MS);
  expect((await claim(user, meter)).body.id).toBe(first.body.id);
  await server.clock.jump(2 * MINUTE_MS);

  // The credentials of the first session may be the ones that get through.
  await confirmSetupSession(server.context, meter.serial, first.session);
  const confirmed = { id: first.body.id, setupSession: first.session, state: 'live' };
  expect((await user.get('/meters')).body).toMatchObject([confirmed]);
  await server.clock.jump(20 * MINUTE_MS);
  expect((await user.get('/meters')).body).toHaveLength(1);
});

test("a session that was not granted for it confirms nobody's reservation", async () => {
  const [user, meter] = await userAndMeter();
  await claim(user, meter);
  for (const header of [randomSession(), 'not a session', undefined]) {
    await confirmSetupSession(server.context, meter.serial, header);
  }
  const unconfirmed = { state: 'provisioning', setupSession: null };
  expect((await user.get('/meters')).body).toMatchObject([unconfirmed]);
});

test('a reservation cannot be handed over', async () => {
  const [user, meter] = await userAndMeter();
  const { body } = await claim(user, meter);
  const answer = await user.post(`/meters/${body.id}/transfer`);
  expect(answer).toMatchObject({ status: 409, body: { code: 'meter_reserved' } });
});

test('a Wi-Fi password sent by mistake is refused, and neither echoed nor logged', async () => {
  const [user, meter] = await userAndMeter();
  const password = 'correct horse battery';
  const body = await provenClaim(user, meter);
  for (const field of ['password', 'ssid', ...Object.keys(body)]) {
    const answer = await user.post('/meters', { ...body, [field]: password });
    expect(answer.status, field).toBe(field === 'firmware' ? 403 : 400);
    expect(JSON.stringify(answer.body)).not.toContain(password);
  }
  expect(server.logs.join('')).not.toContain(password);
});

test('a phone that knows no zone still adds the meter, whose owner is then asked', async () => {
  const [user, meter] = await userAndMeter();
  const claimed = { ...(await provenClaim(user, meter)), timezone: undefined };
  const { body } = await user.post('/meters', claimed);
  expect(body).toMatchObject({ timezone: 'UTC', timezoneAssumed: true });
});
