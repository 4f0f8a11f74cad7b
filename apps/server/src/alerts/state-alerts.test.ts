import { MINUTE_MS } from '@smart-meter/core/clock';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { connectMeter, connectPhone, entry, sendReading, stream } from '../sockets/testing/links';
import { startAlertSite } from './testing/alert-site';

test('a meter is not offline before 120 s of silence, and is announced once after', async () => {
  const { server, clock, user, meter, link, rule, events, state } =
    await startAlertSite('meter_offline');
  const phone = await connectPhone(server, user, meter.id);
  await stream(link, clock, 20);
  const lastSeenAt = new Date(clock.now()).toISOString();
  await clock.advance(119_000);
  expect(await state()).toBe('live');

  await clock.advance(1000);
  expect((await user.get(`/meters/${meter.id}`)).body).toMatchObject({
    state: 'offline',
    lastSeenAt,
  });
  await clock.advance(35 * MINUTE_MS);
  const { event } = await phone.next('alert');
  expect(await events()).toEqual([event]);
  expect(event).toMatchObject({
    ruleId: rule.id,
    meterId: meter.id,
    message: `${meter.serial} went offline`,
    read: false,
  });
  expect(phone.all('state').map((message) => message.state)).toEqual([
    'offline',
    'live',
    'offline',
  ]);
});

test('log entries and an open link do not keep a meter live', async () => {
  const { clock, link, state } = await startAlertSite('meter_offline');
  await sendReading(link);
  await clock.advance(100_000);
  link.send({ type: 'log', entries: [entry(1, clock.now())] });
  await link.next('ack');
  await clock.advance(20_000);
  expect(await state()).toBe('offline');
});

test('an outage that begins in the silence is announced when that ends, if it lasts', async () => {
  const { clock, link, events, settle } = await startAlertSite('meter_offline');
  async function blip(silentMs: number) {
    await sendReading(link);
    await settle();
    await clock.advance(silentMs);
  }
  await blip(2 * MINUTE_MS);
  const firedAt = clock.now();
  await blip(3 * MINUTE_MS);
  await blip(27 * MINUTE_MS - 1000);
  expect(await events()).toHaveLength(1);
  await clock.advance(1000);
  expect(Date.parse((await events())[0].ts)).toBe(firedAt + 30 * MINUTE_MS);
});

test('an outage that is over before the silence ends is never announced', async () => {
  const { clock, link, events, settle } = await startAlertSite('meter_offline');
  for (const silentMs of [2 * MINUTE_MS, 29 * MINUTE_MS]) {
    await sendReading(link);
    await settle();
    await clock.advance(silentMs);
  }
  await stream(link, clock, 180);
  expect(await events()).toHaveLength(1);
});

test('a restart does not end a silence', async () => {
  const { server, clock, meter, link, events, state } = await startAlertSite('meter_offline');
  await sendReading(link);
  await clock.advance(3 * MINUTE_MS);
  await server.restart();
  await sendReading(await connectMeter(server, meter));
  expect(await state()).toBe('live');
  await clock.advance(3 * MINUTE_MS);
  expect([await state(), (await events()).length]).toEqual(['offline', 1]);
});

test("one rule's silence does not silence another", async () => {
  const { clock, user, meter, link, events, settle } = await startAlertSite('meter_offline');
  await sendReading(link);
  await clock.advance(3 * MINUTE_MS);
  const second = { meterId: meter.id, kind: 'meter_offline', enabled: true };
  const { id } = (await user.post('/alert-rules', second)).body;
  await sendReading(link);
  await settle();
  await clock.advance(3 * MINUTE_MS);
  expect((await events()).map(({ ruleId }: any) => ruleId === id)).toEqual([true, false]);
});

test('neither a first reading nor a short drop counts as coming back online', async () => {
  const { server, clock, meter, link, events } = await startAlertSite('meter_online');
  await sendReading(link);
  await link.close();
  await clock.advance(100_000);
  const again = await connectMeter(server, meter);
  await sendReading(again);
  expect(await events()).toEqual([]);

  await clock.advance(120_000);
  await sendReading(again);
  expect(await events()).toMatchObject([{ message: `${meter.serial} is back online` }]);
});

type Site = Awaited<ReturnType<typeof startAlertSite>>;
const OUTAGES = {
  async stopped({ server, clock }: Site) {
    await server.stop();
    await clock.advance(60 * MINUTE_MS);
    await server.start();
  },
  suspended: ({ clock }: Site) => clock.jump(60 * MINUTE_MS),
  async 'without its database'({ server, clock }: Site) {
    await sql`alter table meters rename to broken`.execute(server.db);
    await clock.advance(5 * MINUTE_MS);
    await sql`alter table broken rename to meters`.execute(server.db);
  },
};

test.for(Object.entries(OUTAGES))(
  "the time that the server was %s is not the meter's silence",
  async ([, outage]) => {
    const site = await startAlertSite('meter_offline');
    await sendReading(site.link);
    await site.settle();
    await outage(site);
    await site.clock.advance(115_000);
    expect(await site.state()).toBe('live');
    await site.clock.advance(15_000);
    expect(await site.events()).toHaveLength(1);
  },
);

test('a disabled rule, or a deleted meter, sends no alert', async () => {
  const { server, clock, user, meter, link, rule, events } = await startAlertSite('meter_offline');
  const other = await server.addMeter({ owner: user });
  await user.post('/alert-rules', { meterId: other.id, kind: 'meter_offline', enabled: false });
  await sendReading(await connectMeter(server, other));
  await sendReading(link);
  await user.delete(`/meters/${meter.id}`);
  await clock.advance(3 * MINUTE_MS);
  expect(await events()).toEqual([]);
  expect((await user.get(`/alert-rules/${rule.id}`)).status).toBe(404);
});
