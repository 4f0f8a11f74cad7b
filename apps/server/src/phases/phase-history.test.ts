import { DAY_MS, HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { scriptedPower } from '@smart-meter/simulator/sources/scripted';
import { expect, test } from 'vitest';
import { batchesOf } from '../db/database';
import { JUNE, startSickSite } from '../health/testing/sick-site';
import { entry } from '../sockets/testing/links';

const sumOf = (values: number[]) => values.reduce((sum, each) => sum + each, 0);

test('phases are cut as buckets are, and add up to their registers', async () => {
  const site = await startSickSite({ now: Date.parse('2027-11-02T12:07:00Z'), historyDays: 3.3 });
  await site.sendLog(site.clock.now() - 31 * HOUR_MS);
  site.metrology.log.logNow();
  await site.sendLog();
  for (const query of ['hour&from=2027-10-31', 'day&from=2027-10-29&to=2027-11-03', 'month']) {
    const cuts = ({ buckets }: any) =>
      buckets.map(({ start, end, label }: any) => [start, end, label]);
    expect(cuts(await site.get(`/phases?granularity=${query}`))).toEqual(
      cuts(await site.get(`/buckets?granularity=${query}`)),
    );
  }
  const { buckets, totals } = await site.get('/phases?granularity=month');
  const registers = site.metrology.log.flash.entries.at(-1)!.phases!;
  expect(totals).toMatchObject(
    registers.map(({ importWh, exportWh, solarWh }) => ({ importWh, exportWh, solarWh })),
  );
  expect(sumOf(buckets.map(({ phases }: any) => phases[1].importWh))).toBe(registers[1].importWh);
  expect(buckets[0].phases[0]).toMatchObject({ importWh: null, minV: null, maxA: null });
});

test('it says which phase carries the load and when, with its voltage and peak current', async () => {
  const volts = [230, 230, 230];
  const source = scriptedPower([
    { from: 0, gridW: [100, 100, 100], volts },
    { from: JUNE - 8 * HOUR_MS, gridW: [100, 4900, 100], volts: [230, 220, 230] },
    { from: JUNE - 7.5 * HOUR_MS, gridW: [100, 100, 100], volts },
  ]);
  const site = await startSickSite({ source, channels: 3, historyDays: 2 });
  await site.api.patch(site.path, { fuseAmps: 25, phasesInUse: ['Y', 'R'] });
  await site.sendLog();
  const history = await site.get('/phases?granularity=hour&from=2027-06-14');
  expect(history).toMatchObject({ fuseAmps: 25, lowV: 207, highV: 253 });
  expect(history.buckets[18].phases).toMatchObject([
    { phase: 'R', importWh: 100 },
    {
      phase: 'Y',
      importWh: 2500,
      exportWh: 0,
      solarWh: null,
      minV: 219,
      meanV: 225,
      maxV: 231,
      maxA: 22.3,
    },
  ]);
  expect(history.totals[1]).toMatchObject({
    loadShare: 2 / 3,
    busiestHour: 18,
    maxAAt: '2027-06-14T16:00:00.000Z',
  });
});

test('a phase register that jumps or falls adds no energy', async () => {
  const site = await startSickSite({ channels: 1, historyDays: 1 });
  const entries = [900_000, 900_100, 0, 900_300, 900_400].map((importWh, index) =>
    entry(index + 1, JUNE - HOUR_MS + index * QUARTER_HOUR_MS, {
      importWh: index * 100,
      phases: [{ importWh, exportWh: 0 }],
    }),
  );
  site.link.send({ type: 'log', entries });
  await site.link.next('ack');
  const { buckets } = await site.get('/phases?granularity=quarter_hour');
  expect(buckets.slice(4, 8).map(({ phases }: any) => phases[0].importWh)).toEqual([
    100,
    null,
    null,
    100,
  ]);
});

test.each([[6], [1]])(
  'an entry dated 36 hours late costs the phases nothing, %i to a message',
  async (size) => {
    const site = await startSickSite({ channels: 1, historyDays: 3 });
    const entries = [0, 1, 146, 3, 4, 5].map((quarter, index) =>
      entry(index + 1, JUNE - 2 * DAY_MS + quarter * QUARTER_HOUR_MS, {
        importWh: index * 1000,
        phases: [{ importWh: index * 1000, exportWh: 0 }],
      }),
    );
    for (const batch of batchesOf(entries, size)) {
      site.link.send({ type: 'log', entries: batch });
      await site.link.next('ack');
    }
    expect((await site.get('/phases?granularity=month')).totals).toMatchObject([
      { importWh: 5000 },
    ]);
  },
);

test('a restarted history keeps no phases and no findings', async () => {
  const site = await startSickSite({ faults: ['high-voltage-R'], historyDays: 1 });
  await site.sendLog();
  expect((await site.get()).attention).toEqual(['voltage_high']);
  await site.clock.jump(MINUTE_MS);
  expect((await site.api.post(`${site.path}/history/restart`)).body.attention).toEqual([]);
  expect(await site.findings()).toEqual([]);
  expect(await site.server.db.selectFrom('phaseDays').selectAll().execute()).toEqual([]);
});

test('a range that is too long is refused with its cause', async () => {
  const site = await startSickSite();
  const from = new Date(JUNE - 400 * DAY_MS).toISOString().slice(0, 10);
  expect((await site.get(`/phases?granularity=hour&from=${from}&to=2027-06-15`)).message).toContain(
    '1000 buckets',
  );
  expect((await site.get(`/supply?from=${from}`)).message).toContain('366 days');
});
