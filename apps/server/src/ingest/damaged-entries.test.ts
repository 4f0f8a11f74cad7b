import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { describe, expect, test } from 'vitest';
import { batchesOf } from '../db/database';
import {
  connectMeter,
  connectPhone,
  entry,
  sendReading,
  startSite,
} from '../sockets/testing/links';

async function startLog() {
  const site = await startSite();
  const start = site.clock.now();
  await site.clock.jump(4 * QUARTER_HOUR_MS);
  const path = `/meters/${site.meter.id}/buckets?granularity=month`;
  return {
    ...site,
    nth: (seq: number, importWh: number) => entry(seq, start + seq * QUARTER_HOUR_MS, { importWh }),
    importedWh: async () => (await site.user.get(path)).body.totals.importWh,
  };
}

const ERASED = 2 ** 64;

test.for([
  { importWh: -1 },
  { importWh: 1200.5 },
  { importWh: null },
  { importWh: '1200' },
  { solarWh: undefined },
  { epoch: -1 },
  { ts: 0.5 },
  { ts: ERASED, epoch: ERASED, importWh: ERASED, exportWh: ERASED, solarWh: ERASED },
])('an entry with %o neither blocks the log nor changes its energy', async (damage) => {
  for (const entriesPerMessage of [3, 1]) {
    const { link, nth, importedWh } = await startLog();
    const log = [nth(1, 1000), { ...nth(2, 1200), ...damage }, nth(3, 1400)];
    while (log.length > 0) {
      const entries = log.splice(0, entriesPerMessage);
      link.send({ type: 'log', entries });
      expect((await link.next('ack')).upTo).toBe(entries.at(-1)!.seq);
    }
    expect(link.all('error')).toMatchObject([
      { code: 'invalid_entry', message: expect.stringContaining(Object.keys(damage)[0]!) },
    ]);
    expect(await importedWh()).toBe(400);
  }
});

test('firmware that garbles every entry is asked for them again once it is mended', async () => {
  const { server, meter, link, nth, importedWh } = await startLog();
  const entries = [nth(1, 1000), nth(2, 1400)];
  link.send({ type: 'log', entries: entries.map((each) => ({ ...each, epoch: null })) });
  await link.next('ack');

  const mended = await connectMeter(server, meter);
  expect(mended.all('welcome')).toMatchObject([{ logAfter: 0 }]);
  mended.send({ type: 'log', entries });
  await mended.next('ack');
  expect(await importedWh()).toBe(400);
});

test.for([{ phases: [null] }, { offAt: 'never' }])(
  'an entry with %o loses only that',
  async (damage) => {
    const { link, nth, importedWh } = await startLog();
    link.send({ type: 'log', entries: [nth(1, 1000), { ...nth(2, 1200), ...damage }] });
    expect(await link.next('ack')).toEqual({ type: 'ack', upTo: 2 });
    expect(await importedWh()).toBe(200);
  },
);

test('60 days without a solar register count import, and the log advances', async () => {
  const { server, clock, user } = await startSite();
  const since = clock.now() - 60 * DAY_MS;
  const meter = await server.addMeter({ owner: user, since });
  const link = await connectMeter(server, meter);
  const log = Array.from({ length: 5760 }, (_, n) =>
    entry(n + 1, since + n * QUARTER_HOUR_MS, { importWh: 250 * n, solarWh: null }),
  );
  for (const entries of batchesOf(log)) {
    link.send({ type: 'log', entries });
    expect((await link.next('ack')).upTo).toBe(entries.at(-1)!.seq);
  }
  expect((await connectMeter(server, meter)).welcome.logAfter).toBe(5760);
  const { lifetime } = (await user.get(`/meters/${meter.id}/insights`)).body;
  expect(lifetime.importWh).toBe(250 * 5759);
});

describe('a wild seq', () => {
  const WILD = 4_294_967_295;

  test.for([4, 2, 1])('is refused, and the rest are taken, %i to a message', async (size) => {
    const { server, meter, link, nth, importedWh } = await startLog();
    const log = [nth(1, 1000), { ...nth(2, 1200), seq: WILD }, nth(3, 1400), nth(4, 1500)];
    for (const entries of batchesOf(log, size)) {
      link.send({ type: 'log', entries });
      expect((await link.next('ack')).upTo).toBeLessThan(5);
    }
    expect(link.all('error')).toMatchObject([{ code: 'invalid_entry', message: /seq/ }]);
    expect(await importedWh()).toBe(500);
    expect((await connectMeter(server, meter)).welcome.logAfter).toBe(4);
    expect(await server.context.metrics.metrics()).toContain(
      'dropped_entries_total{reason="wild_seq"} 1',
    );
    expect(server.logs.join()).toContain('"dropped":{"wild_seq":1}');
  });

  test.for([0, 700])('of %i between two good ones does not block their message', async (seq) => {
    const { link, nth, importedWh } = await startLog();
    link.send({ type: 'log', entries: [nth(1, 1000), { ...nth(2, 1200), seq }, nth(3, 1400)] });
    expect((await link.next('ack')).upTo).toBe(3);
    expect(await importedWh()).toBe(400);
  });

  test('that the next entry bears out is the meter’s new count', async () => {
    const { link, nth, importedWh } = await startLog();
    const leap = { ...nth(2, 1200), seq: 5_000_000 };
    const acks = [];
    for (const each of [nth(1, 1000), leap, leap, { ...nth(3, 1400), seq: 5_000_001 }]) {
      link.send({ type: 'log', entries: [each] });
      acks.push((await link.next('ack')).upTo);
    }
    expect(acks).toEqual([1, 1, 5_000_000, 5_000_001]);
    expect(await importedWh()).toBe(400);
  });
});

test.for([
  [{ pf: [1, 1, null] }, 0],
  [{ volts: null }, 0],
  [{ solarWh: null, ts: null }, 0],
  [{ volts: [230] }, 1],
  [{ importWh: -1 }, 1],
] as const)('a reading with %o keeps its watts', async ([damage, errors]) => {
  const { server, user, link } = await startSite();
  const phone = await connectPhone(server, user);
  await sendReading(link, { amps: [1, 2, 3], ...damage });
  expect(await phone.next('frame')).toMatchObject({ gridW: -1000, phases: [{ amps: 1 }, {}, {}] });
  expect(link.all('error')).toHaveLength(errors);
  const [field] = Object.keys(damage);
  expect(await server.context.metrics.metrics()).toContain(
    `dropped_fields_total{field="${field}"} 1`,
  );
  expect(server.logs.join()).toContain(field);
});
