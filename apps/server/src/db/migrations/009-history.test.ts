import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { quarterAt } from '../../calendar/dates';
import { type Site, sitesAt } from '../../energy/testing/site';
import { toDayRows, writeDays } from '../../history/quarter-store';
import { HAS_DATA, HAS_HOLE, IS_SPREAD, QuarterSeries } from '../../ledger/quarter-series';
import { entryAt, msOf } from '../../ledger/testing/logs';
import { connectMeter } from '../../sockets/testing/links';
import { startTestServer } from '../../testing/test-server';
import { createTestStorage } from '../../testing/test-storage';
import { sqliteFileIn } from '../sqlite';
import { repairStoredHistory } from './009-history-repair';

const addSite = sitesAt('2027-01-06T12:00Z');
const START = msOf('2026-06-01T00:00Z');

type Quarter = [importWh: number, flags?: number];
const times = (count: number, ...quarter: Quarter) => Array<Quarter>(count).fill(quarter);
const FALL: Quarter = [0, HAS_HOLE];

/** A meter whose quarter-hours and ledger are as 0.2.0 stored them, and then repaired. */
async function repaired(quarters: Quarter[]) {
  const site = await addSite();
  const { db } = site.server;
  const series = new QuarterSeries(quarterAt(START), quarterAt(START) + quarters.length + 1);
  quarters.forEach(([wh, flags = HAS_DATA], n) => series.add(series.start + n, wh, 0, 0, flags));
  await writeDays(db, [...toDayRows(site.meter.id, series)]);
  const anchor = entryAt(START + quarters.length * QUARTER_HOUR_MS, { importWh: 20_000_000 });
  const ledger = JSON.stringify({ startedAt: START, anchor, carry: [0, 0, 0, 0], tail: [] });
  const openDay = Math.floor(quarterAt(anchor.ts) / 96);
  await db.deleteFrom('energyLedgers').execute();
  await db
    .insertInto('energyLedgers')
    .values({ meterId: site.meter.id, resumedAt: 0, ledger, openDay })
    .execute();
  await repairStoredHistory(db as never);
  return { site, anchor };
}

const importedWh = async (site: Site) => (await site.insights()).lifetime.importWh;
const setAsideWh = async ({ server, meter }: Site) => {
  const rows = server.db.selectFrom('energySetAside').selectAll().where('meterId', '=', meter.id);
  return (await rows.execute()).map(({ importWh }) => importWh);
};

test.for<[string, Quarter[], number, number[]]>([
  ['a return from zero', [FALL, ...times(4, 0), [651_250]], 250, [651_000]],
  [
    'a return after a silence',
    [FALL, ...times(3, 0), ...times(13, 923_000, HAS_DATA | IS_SPREAD)],
    3250,
    [11_995_750],
  ],
  ['a flipped bit', [[65_786]], 250, [65_536]],
  ['a catch-up', [...times(192, 0), [48_250]], 48_250, []],
  ['a sauna', [[5250]], 5250, []],
  ['a workshop', times(2, 100_000), 200_000, []],
])('stored history with %s', async ([, fault, keptWh, setAside]) => {
  const { site } = await repaired([...times(192, 250), ...fault, ...times(8, 250)]);
  expect(await importedWh(site)).toBe(200 * 250 + keptWh);
  expect(await setAsideWh(site)).toEqual(setAside);
});

test('a lifetime register in the first quarter-hour is set aside', async () => {
  const { site } = await repaired([[1_000_000], ...times(8, 250)]);
  expect([await importedWh(site), await setAsideWh(site)]).toEqual([2000, [1_000_000]]);
});

test('the ledger knows the site from its stored history', async () => {
  const { site, anchor } = await repaired(times(192, 250));
  await site.send([
    { ...anchor, ts: anchor.ts + QUARTER_HOUR_MS, importWh: anchor.importWh + 65_786 },
  ]);
  expect([await importedWh(site), await setAsideWh(site)]).toEqual([193 * 250, [65_536]]);
});

test('a history that a wrong clock had stopped goes on', async () => {
  const year = Array.from({ length: 365 * 96 }, (_, n): Quarter => [
    Number(n % 140 === 0),
    HAS_DATA | IS_SPREAD,
  ]);
  const { site, anchor } = await repaired([...times(192, 250), ...year, ...times(8, 250)]);
  const storedWh = await site.summary('2026-06-01', '2026-06-03').then(({ importWh }) => importWh);
  const sinceWh = 251 + 8 * 250;
  await site.send([
    { ...anchor, ts: msOf('2026-06-04T00:00Z'), importWh: anchor.importWh - sinceWh + 24_000 },
  ]);
  expect([storedWh, await importedWh(site)]).toEqual([48_000, 72_000]);
});

test('a serial that a wild seq had killed is asked for its whole log', async () => {
  const release = join(import.meta.dirname, '../testing/releases/0.2.0');
  const { meter } = JSON.parse(await readFile(`${release}.json`, 'utf8'));
  const { env, remove } = await createTestStorage(false);
  onTestFinished(remove);
  const file = sqliteFileIn(env.DATA_DIR!);
  await cp(`${release}.db`, file);
  new Sqlite(file).exec('update meterLogs set lastSeq = 4294967295').close();

  const server = await startTestServer({ env: { DATABASE_URL: '', ...env } });
  expect((await connectMeter(server, meter)).welcome.logAfter).toBe(0);
});
