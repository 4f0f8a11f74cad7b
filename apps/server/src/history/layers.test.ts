import { HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { quarterAt } from '../calendar/dates';
import { Site, sitesAt } from '../energy/testing/site';
import {
  COARSE_GRID,
  HAS_DATA,
  IS_IMPORTED,
  IS_SPREAD,
  IS_SUSPECT,
  UNKNOWN_EXPORT,
  UNKNOWN_SOLAR,
} from '../ledger/quarter-series';
import { entryAt, logOf, msOf, STEADY_KW } from '../ledger/testing/logs';
import { startTestServer } from '../testing/test-server';
import { markSuspect, unmarkSuspect } from './edits';
import { deleteAbandonedScraps, type LayerEnergy, removeLayer, storeLayer } from './layers';
import { readSite, rowsFrom } from './testing/sample-history';

const addSite = sitesAt('2027-01-06T12:00Z');
const JUNE = quarterAt(msOf('2026-06-01T00:00Z'));
const DAY = 96;
const msAt = (quarters: number) => (JUNE + quarters) * QUARTER_HOUR_MS;
const steady = (from: number, to: number) => logOf(msAt(from), msAt(to), STEADY_KW);

const store = (site: Site, key: string, energy: LayerEnergy) =>
  storeLayer(site.server.context, site.meter.id, key, energy);
const remove = (site: Site, key: string) => removeLayer(site.server.context, site.meter.id, key);
const read = (site: Site, from: number, to: number) => readSite(site, JUNE + from, JUNE + to);
const imports = async (site: Site, from: number, to: number) =>
  (await read(site, from, to)).map(({ importWh }) => importWh);
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const erase = async (site: Site, from: string, to: string) =>
  (await site.user.post(`${site.path}/erasures`, { from, to })).body.id as string;

test('a file fills only what was not measured, and what it lacks is unknown', async () => {
  const site = await addSite({ log: steady(1, 3) });
  await store(site, 'a', { importWh: rowsFrom(JUNE, 1, [1, 2, 3, 4]) });
  const imported = HAS_DATA | IS_IMPORTED | UNKNOWN_EXPORT | UNKNOWN_SOLAR;
  expect(await read(site, 0, 5)).toMatchObject([
    { importWh: 1, flags: imported },
    { importWh: 250, flags: HAS_DATA },
    { importWh: 250, flags: HAS_DATA },
    { importWh: 4, flags: imported },
    { importWh: 0, flags: 0 },
  ]);
});

test('a quarter-hour that was measured in part gets the rest', async () => {
  const site = await addSite({
    log: [entryAt(msAt(0) + 600_000), entryAt(msAt(1), { importWh: 80 })],
  });
  await store(site, 'a', { importWh: rowsFrom(JUNE, 1, [250]) });
  expect(await imports(site, 0, 1)).toEqual([250]);
});

describe('in a gap whose total the registers know', () => {
  const withGap = () =>
    addSite({
      log: [
        entryAt(msAt(0)),
        entryAt(msAt(4), { importWh: 1000 }),
        entryAt(msAt(6), { importWh: 1100 }),
      ],
    });

  test('a file gives that total its shape', async () => {
    const site = await withGap();
    await store(site, 'a', { importWh: rowsFrom(JUNE, 1, [0, 30, 10, 0, 9, 1]) });
    expect(await imports(site, 0, 6)).toEqual([0, 750, 250, 0, 90, 10]);
    expect(await read(site, 1, 2)).toMatchObject([
      { importWh: 750, flags: HAS_DATA | IS_SPREAD | IS_IMPORTED },
    ]);
  });

  test('the time that a file does not cover gets what is left', async () => {
    const site = await withGap();
    await store(site, 'a', { importWh: rowsFrom(JUNE, 1, [700, 100]) });
    expect(await imports(site, 0, 6)).toEqual([700, 100, 100, 100, 50, 50]);
  });
});

test('a monthly row brings the remainder, also after a late back-fill', async () => {
  const log = steady(10 * DAY, 20 * DAY);
  const site = await addSite({ log: log.slice(0, 5 * DAY + 1) });
  await store(site, 'a', { importWh: rowsFrom(JUNE, 30 * DAY, [720_000 + 240_000]) });
  const june = async () =>
    (await site.buckets('month', '2026-06-01', '2026-07-01')).totals.importWh;
  const firstDay = async () => (await site.summary('2026-06-01', '2026-06-02')).importWh;
  expect([await june(), await firstDay()]).toEqual([960_000, 840_000 / 25]);
  expect((await read(site, 0, 1))[0].flags & COARSE_GRID).toBeTruthy();

  await site.send(log.slice(5 * DAY + 1));
  expect([await june(), await firstDay()]).toEqual([960_000, 720_000 / 20]);
});

test('a row with less than was measured brings nothing', async () => {
  const site = await addSite({ log: steady(0, 48) });
  await store(site, 'a', { importWh: rowsFrom(JUNE, DAY, [5000]) });
  expect(sum(await imports(site, 0, DAY))).toBe(12_000);
});

test('the newer file wins, for each quantity', async () => {
  const site = await addSite();
  await store(site, 'old', {
    importWh: rowsFrom(JUNE, 1, [1, 1, 1]),
    exportWh: rowsFrom(JUNE, 1, [2, 2, 2]),
  });
  await store(site, 'new', {
    importWh: rowsFrom(JUNE + 1, 1, [7]),
    solarWh: rowsFrom(JUNE + 1, 1, [9]),
  });
  expect(await read(site, 0, 2)).toMatchObject([
    { importWh: 1, exportWh: 2, flags: HAS_DATA | IS_IMPORTED | UNKNOWN_SOLAR },
    { importWh: 7, exportWh: 2, solarWh: 9, flags: HAS_DATA | IS_IMPORTED },
  ]);
});

test('a day’s solar goes first to where it was exported, so consumption adds up', async () => {
  const log = logOf(msAt(0), msAt(DAY), (start) =>
    start.getUTCHours() === 12 ? { exportWh: 2000 } : { importWh: 100 },
  );
  const site = await addSite({ channels: 3, log });
  await store(site, 'a', { solarWh: rowsFrom(JUNE, DAY, [12_800]) });
  expect(await site.summary('2026-06-01', '2026-06-02')).toMatchObject({
    solarWh: 12_800,
    consumedWh: 9200 + 12_800 - 8000,
  });
});

test('an erasure hides earlier imports and moves none of their energy; a later one fills it', async () => {
  const site = await addSite({ log: steady(0, DAY) });
  const days = async () =>
    (await site.buckets('day', '2026-06-01', '2026-06-04')).buckets.map(({ importWh }) => importWh);
  await store(site, 'a', { importWh: rowsFrom(JUNE, 3 * DAY, [24_000 + 19_200]) });
  const erasure = await erase(site, '2026-06-01', '2026-06-03');
  expect(await days()).toEqual([0, 0, 9600]);
  await store(site, 'b', { importWh: rowsFrom(JUNE, DAY, [5000]) });
  expect((await days()).slice(0, 2)).toEqual([5000, 0]);
  await site.user.delete(`${site.path}/erasures/${erasure}`);
  expect(await days()).toEqual([24_000, 9600, 9600]);
});

test('only what was measured can be suspect', async () => {
  const site = await addSite({ log: steady(1, 4) });
  const { db } = site.server;
  const suspects = async () =>
    (await read(site, 0, 4)).map(({ flags }) => (flags & IS_SUSPECT ? 1 : 0));
  await store(site, 'a', { importWh: rowsFrom(JUNE, 1, [1]) });
  await markSuspect(db, site.meter.id, 'finding', msAt(0), null);
  expect(await suspects()).toEqual([0, 1, 1, 1]);
  await markSuspect(db, site.meter.id, 'finding', msAt(0), msAt(2) + 1);
  expect(await suspects()).toEqual([0, 1, 1, 0]);
  await unmarkSuspect(db, site.meter.id, 'finding');
  expect(await suspects()).toEqual([0, 0, 0, 0]);
});

test('a layer shows in one commit, and one that a crash cut short is swept away', async () => {
  const server = await startTestServer();
  const site = await Site.add(server, await server.addUser());
  const { context, db } = server;
  const energy = { importWh: rowsFrom(JUNE - 40_000, 1, Array(40_001).fill(5)) };
  const chunks = async () =>
    (await db.selectFrom('historyChunks').select('start').execute()).length;

  // Never coming back from the last commit is what a kill looks like to the database.
  const { promise: reached, resolve } = withResolvers();
  const dying = {
    ...context,
    db: Object.assign(Object.create(db), {
      transaction: () => ({ execute: () => new Promise(resolve) }),
      insertInto: db.insertInto.bind(db),
    }),
  };
  void storeLayer(dying, site.meter.id, 'a', energy);
  await reached;
  expect([await chunks(), await imports(site, 0, 1)]).toEqual([40, [0]]);
  await deleteAbandonedScraps(context);
  expect(await chunks()).toBe(40);
  await server.clock.jump(HOUR_MS);
  await deleteAbandonedScraps(context);
  expect(await chunks()).toBe(0);

  const refused = storeLayer(context, site.meter.id, 'a', energy, () =>
    Promise.reject(new Error('no')),
  );
  await expect(refused).rejects.toThrow('no');
  expect([await chunks(), await imports(site, 0, 1)]).toEqual([0, [0]]);
});

function withResolvers() {
  let resolve!: () => void;
  const promise = new Promise<void>((done) => (resolve = () => done()));
  return { promise, resolve };
}

describe('with any files, gaps and erasures', () => {
  const LENGTH = 6 * DAY;
  const rows = fc
    .record({
      start: fc.nat(LENGTH / 2),
      length: fc.constantFrom(1, 2, 4, 23, DAY),
      wh: fc.array(fc.nat(400), { minLength: 1, maxLength: 60 }),
    })
    .map(({ start, length, wh }) =>
      rowsFrom(
        JUNE + start,
        length,
        wh.slice(0, LENGTH / 2 / length).map((each) => each * length),
      ),
    );
  const file = fc.record(
    { importWh: rows, exportWh: rows, solarWh: rows },
    { requiredKeys: ['importWh'] },
  );
  const log = fc
    .tuple(
      fc.nat(2 * DAY),
      fc.array(fc.tuple(fc.constantFrom(1, 1, 1, 1, 3, 40, 130), fc.nat(400), fc.nat(15)), {
        minLength: 2,
        maxLength: 14,
      }),
    )
    .map(([first, steps]) => {
      let last = entryAt(msAt(first));
      return steps.map(
        ([quarters, wh, roll]) =>
          (last = entryAt(last.ts + quarters * QUARTER_HOUR_MS, {
            importWh: last.importWh + wh * quarters,
            exportWh: last.exportWh + roll * quarters,
            epoch: last.epoch + Number(roll === 0),
          })),
      );
    });
  const scenario = fc.record({
    log,
    files: fc.array(file, { minLength: 1, maxLength: 3 }),
    extra: file,
    erasedDay: fc.integer({ min: 1, max: 8 }),
    window: fc.nat(LENGTH - 9),
    sentFirst: fc.nat(14),
  });

  test('the answer depends neither on the window, nor on when the log came, nor on what was undone', async () => {
    await fc.assert(
      fc.asyncProperty(scenario, async ({ log, files, extra, erasedDay, window, sentFirst }) => {
        const [site, late] = [await addSite(), await addSite()];
        // Without a battery, this log's export is a finding, but only on days with nothing imported yet.
        for (const each of [site, late]) await each.patch({ battery: true });
        await site.send(log);
        await late.send(log.slice(0, sentFirst));
        const measured = await read(site, 0, LENGTH);
        for (const each of [site, late])
          for (const [n, energy] of files.entries()) await store(each, `${n}`, energy);
        const whole = await read(site, 0, LENGTH);
        expect(await read(site, window, window + 9)).toEqual(whole.slice(window, window + 9));
        measured.forEach(
          (quarter, n) => quarter.flags === HAS_DATA && expect(whole[n]).toEqual(quarter),
        );

        const month = async (each: Site) =>
          (await each.buckets('day', '2026-06-01', '2026-07-01')).buckets;
        await month(late);
        await late.send(log.slice(sentFirst));
        const days = await month(site);
        expect(await month(late)).toEqual(days);

        await store(site, 'again', files.at(-1)!);
        expect(await read(site, 0, LENGTH)).toEqual(whole);
        const erasure = await erase(site, `2026-06-0${erasedDay}`, `2026-06-0${erasedDay + 1}`);
        const isErased = (n: number) => Math.floor(n / DAY) + 1 === erasedDay;
        const blank = { importWh: 0, exportWh: 0, solarWh: 0, flags: 0 };
        expect(await read(site, 0, LENGTH)).toEqual(
          whole.map((quarter, n) => (isErased(n) ? blank : quarter)),
        );

        await store(site, 'extra', extra);
        await month(site);
        await site.user.delete(`${site.path}/erasures/${erasure}`);
        await remove(site, 'extra');
        expect(await month(site)).toEqual(days);
        for (const key of ['again', ...files.keys()]) await remove(site, `${key}`);
        expect(await read(site, 0, LENGTH)).toEqual(measured);
      }),
      { seed: 3, endOnFailure: true, numRuns: Number(process.env.FUZZ_SCALE ?? 1) * 15 },
    );
  });
});
