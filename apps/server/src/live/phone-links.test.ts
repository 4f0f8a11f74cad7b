import { MINUTE_MS } from '@smart-meter/core/clock';
import { toPhoneSchema } from '@smart-meter/core/link/phone-link';
import { expect, test } from 'vitest';
import { issueAccessToken } from '../accounts/sessions';
import { enrollMeters } from '../meters/enroll';
import {
  connectMeter,
  connectPhone,
  dialPhone,
  reading,
  sendReading,
  startSite,
} from '../sockets/testing/links';
import { eventually, TestSocket } from '../sockets/testing/test-socket';

test("a frame is dated by its arrival, not by the meter's clock", async () => {
  const { server, clock, user, meter, link } = await startSite();
  const phone = await connectPhone(server, user, meter.id);
  expect(await phone.next('state')).toEqual({ type: 'state', meterId: meter.id, state: 'offline' });

  await sendReading(link, { ts: 0, volts: [230.1, 229, 0], amps: [1, 2, 3], pf: [0.9, 1, -1] });
  expect(await phone.next('frame')).toEqual({
    type: 'frame',
    meterId: meter.id,
    ts: new Date(clock.now()).toISOString(),
    ageMs: 0,
    solarW: 3000,
    gridW: -1000,
    loadW: 2000,
    phases: [
      { phase: 'R', solarW: 1000, gridW: -400, loadW: 600, volts: 230.1, amps: 1, pf: 0.9 },
      { phase: 'Y', solarW: 1000, gridW: -350, loadW: 650, volts: 229, amps: 2, pf: 1 },
      { phase: 'B', solarW: 1000, gridW: -250, loadW: 750, volts: 0, amps: 3, pf: -1 },
    ],
  });
  expect((await phone.next('state')).state).toBe('live');
  for (const message of phone.received) expect(toPhoneSchema.parse(message)).toEqual(message);
});

test('an old frame is not passed off as new to a phone that opens later', async () => {
  const { server, clock, user, link } = await startSite();
  const early = await connectPhone(server, user);
  await sendReading(link, { volts: [230, 230, 230] });
  await sendReading(link, { grid: [0.5, 0, -3], amps: [0, 1, 2] });
  await link.close();
  await clock.advance(40_000);

  const late = await connectPhone(server, user);
  await late.next('frame');
  expect(late.received.map(({ type }) => type)).toEqual(['ready', 'state', 'frame']);
  expect(late.received[2]).toEqual({ ...early.all('frame')[1], ageMs: 40_000 });
});

test("nobody gets another's frames, nor learns whether that meter exists", async () => {
  const { server, user, meter, link } = await startSite();
  const stranger = await server.addUser();
  const bystander = await connectPhone(server, stranger);
  const sibling = await server.addMeter({ owner: user });
  const otherMeter = await connectPhone(server, user, sibling.id);
  await sendReading(link);
  for (const id of [meter.id, 'no-such-id', '', "\0'; --"]) {
    const phone = await dialPhone(server, stranger.token, id);
    expect(await phone.closed).toEqual({ code: 4404, reason: 'no such meter' });
    expect(phone.received).toEqual([]);
  }
  expect(bystander.received).toEqual([{ type: 'ready' }]);
  expect(otherMeter.all('frame')).toEqual([]);
});

test('a bad token, or one in the URL, opens nothing', async () => {
  const { server, clock, user, link } = await startSite();
  expect((await (await dialPhone(server, `${user.token}x`)).closed).code).toBe(4401);
  const phone = await TestSocket.open(`${server.url}/live?token=${user.token}`);
  await sendReading(link);
  await clock.advance(10_000);
  expect(await phone.closed).toEqual({ code: 4401, reason: 'expected auth within 10 s' });
  expect(phone.received).toEqual([]);
});

test('a refreshed token does not interrupt the stream, and a lapsed one ends it', async () => {
  const { server, clock, user, link } = await startSite();
  const issue = () => issueAccessToken(server.context, user.id, 15 * MINUTE_MS);
  const phone = await connectPhone(server, { token: await issue() });
  await clock.jump(14 * MINUTE_MS);
  phone.send({ type: 'auth', token: await issue() });
  phone.send({ type: 'ping' });
  await phone.next('pong');

  await clock.jump(14 * MINUTE_MS);
  await sendReading(link);
  await phone.next('frame');
  expect(phone.all('ready')).toHaveLength(1);
  await clock.jump(MINUTE_MS);
  expect(await phone.closed).toEqual({ code: 4401, reason: 'the token has lapsed' });
});

test("another user's token cannot keep a socket open", async () => {
  const { server, user } = await startSite();
  const phone = await connectPhone(server, user);
  phone.send({ type: 'auth', token: (await server.addUser()).token });
  expect((await phone.closed).code).toBe(4401);
});

test('a deleted account keeps no socket', async () => {
  const { server, user } = await startSite();
  const phone = await connectPhone(server, user);
  await user.delete('/me');
  expect((await phone.closed).code).toBe(4401);
});

test('a revocation or release that the bus lost is noticed within 30 s', async () => {
  const { server, clock, user, meter } = await startSite();
  const other = await server.addUser();
  const [revoked, released] = [
    await connectPhone(server, other),
    await connectPhone(server, user, meter.id),
  ];
  await server.db.deleteFrom('sessions').where('userId', '=', other.id).execute();
  await server.db.updateTable('meters').set({ deletedAt: clock.now() }).execute();
  await clock.advance(30_000);
  expect([(await revoked.closed).code, (await released.closed).code]).toEqual([4401, 4404]);
});

test("a transfer ends the seller's stream and starts the buyer's", async () => {
  const { server, user: seller, meter, link } = await startSite();
  const buyer = await server.addUser();
  const sellerOne = await connectPhone(server, seller, meter.id);
  const sellerAll = await connectPhone(server, seller);
  const buyerAll = await connectPhone(server, buyer);

  const { code } = (await seller.post(`/meters/${meter.id}/transfer`)).body;
  await buyer.post('/transfer/redeem', { code });
  expect((await sellerOne.closed).code).toBe(4404);
  expect(await sellerAll.next('removed')).toEqual({ type: 'removed', meterId: meter.id });
  await buyerAll.next('state');

  await sendReading(link);
  await buyerAll.next('frame');
  await sellerAll.roundTrip();
  expect(sellerAll.received.at(-1).type).toBe('removed');
});

test('a burst of readings loses no frame on a phone that keeps up', async () => {
  const { server, user, link } = await startSite();
  const phone = await connectPhone(server, user);
  const watts = Array.from({ length: 200 }, (_, index) => index);
  for (const gridW of watts) link.send(reading({ grid: [gridW, 0, 0] }));
  await eventually(() => expect(phone.all('frame').map(({ gridW }) => gridW)).toEqual(watts));
});

test('one socket carries 5,000 meters without leaving any out', async () => {
  const { server, user } = await startSite();
  const identities = Array.from({ length: 4999 }, (_, index) => ({
    serial: `FLEET-${index}`,
    channels: 6 as const,
    ingestKey: 'a'.repeat(64),
    claimKey: 'b'.repeat(64),
    owner: user.email,
  }));
  await enrollMeters(server.context, identities);
  await sendReading(await connectMeter(server, identities.at(-1)!));

  const phone = await connectPhone(server, user);
  await phone.next('frame');
  await eventually(() =>
    expect(new Set(phone.all('state').map(({ meterId }) => meterId)).size).toBe(5000),
  );
});
