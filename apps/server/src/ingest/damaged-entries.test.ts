import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { connectMeter, entry, startSite } from '../sockets/testing/links';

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
  link.send({ type: 'log', entries: entries.map((each) => ({ ...each, solarWh: null })) });
  await link.next('ack');

  const mended = await connectMeter(server, meter);
  expect(mended.all('welcome')).toMatchObject([{ logAfter: 0 }]);
  mended.send({ type: 'log', entries });
  await mended.next('ack');
  expect(await importedWh()).toBe(400);
});
