import { MINUTE_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { quarterAt } from '../calendar/dates';
import { sitesAt } from '../energy/testing/site';
import { storeLayer } from '../history/layers';
import { logOf, msOf } from '../ledger/testing/logs';

const addSite = sitesAt('2027-01-06T12:05Z');
const FLOWS = { importWh: 10, exportWh: 20, solarWh: 30 };
const timesOver = (quarters: number) => ({
  importWh: 10 * quarters,
  exportWh: 20 * quarters,
  solarWh: 30 * quarters,
});

test('a meter that has sent nothing has no power and no energy', async () => {
  expect((await (await addSite()).get('now')).body).toEqual({ power: null, ...timesOver(0) });
});

test('the totals follow the log, leave imported files out, and fall when history is erased', async () => {
  const log = logOf('2026-01-06T12:00Z', '2027-01-06T12:00Z', FLOWS);
  const site = await addSite({ log: log.slice(0, -96) });
  const now = async () => (await site.get('now')).body;
  expect(await now()).toMatchObject(timesOver(364 * 96));
  await site.send(log.slice(-96));
  expect(await now()).toMatchObject(timesOver(365 * 96));

  const start = quarterAt(msOf('2025-06-01'));
  const importWh = {
    starts: Int32Array.of(start),
    ends: Int32Array.of(start + 96),
    wh: Uint32Array.of(9000),
  };
  await storeLayer(site.server.context, site.meter.id, 'file', { importWh });
  expect((await site.summary('2025-06-01', '2025-06-02')).importWh).toBe(9000);
  expect(await now()).toMatchObject(timesOver(365 * 96));

  await site.user.post(`${site.path}/history/restart`);
  expect(await now()).toMatchObject(timesOver(0));
});

test('a reading moves the totals at once, and its power is given only while it is live', async () => {
  const log = logOf('2027-01-06T11:00Z', '2027-01-06T12:00Z', FLOWS);
  const site = await addSite({ log });
  const registers = log.at(-1)!;
  await site.sendReading({ ...registers, importWh: registers.importWh + 3 });
  const power = { gridW: -1000, solarW: 3000, loadW: 2000 };
  expect((await site.get('now')).body).toMatchObject({ power, importWh: 43 });

  await site.server.clock.advance(MINUTE_MS);
  expect((await site.get('now')).body).toMatchObject({ power: null, importWh: 43 });
});
