import { readFileSync } from 'node:fs';
import { MAX_IMPORT_BYTES } from '@smart-meter/core/api/imports';
import { DAY_MS } from '@smart-meter/core/clock';
import { hasMeasuredData, measuredFile } from '@smart-meter/simulator/testing/measured-data';
import { describe, expect, test } from 'vitest';
import { type Site, sitesAt } from '../energy/testing/site';
import { logSteadily } from '../testing/used-account';
import { startTestServer } from '../testing/test-server';
import { csvOf, greenButtonOf } from './testing/files';

const addSite = sitesAt('2026-07-01T12:00Z');
const JUNE = '2026-06-01T00:00Z';

/** Ten days, each with 2.4 kWh of import, 1.2 of export and 4.8 of solar. */
const TEN_DAYS = csvOf('Import Wh,Export Wh,Solar Wh', JUNE, 60, 240, () => '100,50,200');
const TOTALS = { importWh: 24_000, exportWh: 12_000, solarWh: 48_000 };

const upload = (site: Site, file: string | Buffer, query = '') =>
  site.user.upload(`${site.path}/imports${query}`, file);

async function bring(site: Site, file: string | Buffer, answers = {}) {
  const { id } = (await upload(site, file)).body;
  const applied = await site.user.post(`${site.path}/imports/${id}/apply`, answers);
  expect(applied.status, applied.body.message).toBe(200);
  return applied.body;
}

const everyAnswerOf = async (site: Site) => ({
  days: await site.buckets('day', '2026-05-25', '2026-07-02'),
  months: await site.buckets('month'),
  insights: await site.insights(),
  csv: (await site.get('export', { granularity: 'hour' })).body,
});

async function measuredSite() {
  const site = await addSite({ tariff: {} });
  await logSteadily(
    site.server,
    site.meter,
    Date.parse('2026-06-09T00:00Z'),
    Date.parse('2026-07-01T00:00Z'),
  );
  return site;
}

test('a preview says what was understood, and changes nothing', async () => {
  const site = await measuredSite();
  const before = await everyAnswerOf(site);
  const { body } = await upload(site, TEN_DAYS, `?name=${encodeURIComponent('<b>roof</b>.csv')}`);
  expect(body).toMatchObject({
    name: '<b>roof</b>.csv',
    from: '2026-06-01',
    to: '2026-06-11',
    totals: TOTALS,
    questions: [],
    overlap: { measuredDays: 2, importedDays: 0 },
  });
  expect(body.chart.bars[9]).toEqual({
    date: '2026-06-10',
    importWh: 2400,
    exportWh: 1200,
    solarWh: 4800,
  });
  expect(await everyAnswerOf(site)).toEqual(before);
  expect((await site.get('imports')).body).toEqual([]);
});

test('an import fills what was not measured, once, and taking it out restores every answer', async () => {
  const site = await measuredSite();
  const before = await everyAnswerOf(site);
  const first = await bring(site, TEN_DAYS);
  const once = await everyAnswerOf(site);
  expect(once.insights.lifetime.importWh - before.insights.lifetime.importWh).toBe(8 * 2400);

  expect((await site.user.post(`${site.path}/imports/${first.id}/apply`, {})).body).toEqual(first);
  expect((await upload(site, TEN_DAYS)).body.overlap).toEqual({ measuredDays: 2, importedDays: 8 });
  const second = await bring(site, TEN_DAYS);
  expect(await everyAnswerOf(site)).toEqual(once);

  for (const { id } of [first, second]) {
    expect((await site.user.delete(`${site.path}/imports/${id}`)).status).toBe(204);
  }
  expect(await everyAnswerOf(site)).toEqual(before);
});

test('a file with an open question is applied only with its answers', async () => {
  const site = await addSite();
  const { body } = await upload(site, 'Tag;Bezug\n01.06.2026;5,5\n02.06.2026;4');
  expect(body).toMatchObject({
    from: null,
    totals: { importWh: null },
    sample: [
      ['Tag', 'Bezug'],
      ['01.06.2026', '5,5'],
      ['02.06.2026', '4'],
    ],
  });
  const path = `${site.path}/imports/${body.id}`;
  const refused = await site.user.post(`${path}/apply`, { column_1: 'import' });
  expect([refused.status, refused.body.message]).toEqual([
    400,
    'unit: What is the unit of "Bezug"?',
  ]);

  const answers = { column_1: 'import', unit: 'kWh' };
  expect((await site.user.post(`${path}/preview`, answers)).body).toMatchObject({
    totals: { importWh: 9500, exportWh: null, solarWh: null },
    isCoarse: true,
  });
  await site.user.post(`${path}/apply`, answers);
  expect((await site.summary('2026-06-01', '2026-06-03')).importWh).toBe(9500);
});

test.each(['quarter_hour', 'hour', 'day', 'month'])(
  'our own export by %s reads back in',
  async (granularity) => {
    const [source, copy] = [
      await addSite({ timezone: 'Europe/Berlin', tariff: {} }),
      await addSite({ timezone: 'Europe/Berlin' }),
    ];
    await source.patch({ name: 'Solar; "import", 2024' });
    await logSteadily(
      source.server,
      source.meter,
      Date.parse('2026-03-27T07:00Z'),
      Date.parse('2026-04-02T00:00Z'),
    );
    const { totals } = await bring(copy, (await source.get('export', { granularity })).body);
    expect((await source.insights()).lifetime).toMatchObject(totals);
    expect((await copy.insights()).lifetime).toMatchObject(totals);
  },
);

test('a register that was read once a year is spread over that year', async () => {
  const site = await addSite();
  const file = 'Date,Import kWh\n2024-01-01,10000\n2025-01-01,13660';
  await bring(site, file, { counting: 'running_total' });
  expect((await site.summary('2024-01-01', '2025-01-01')).importWh).toBe(3_660_000);
});

test('takes XML, and refuses with the cause what is too large, not a file or not readable', async () => {
  const site = await addSite();
  const path = `${site.path}/imports`;
  const xml = greenButtonOf({
    type: { uom: 72 },
    readings: [[Date.parse(JUNE) / 1000, 3600, 500]],
  });
  expect((await site.user.upload(path, xml, 'application/xml')).body.totals.importWh).toBe(500);

  const refusals = [
    await upload(site, Buffer.alloc(MAX_IMPORT_BYTES + 1)),
    await site.user.post(path, { file: 'x' }),
    await site.user.upload(path, 'PK', 'application/zip'),
    await upload(site, 'Day,Import kWh\n2026-06-01,5\n2026-06-02,lots\n2026-06-03,1'),
  ];
  expect(refusals.map(({ status, body }) => [status, body.message])).toEqual([
    [413, 'A file may be at most 50 MB. Split it'],
    [415, 'Send the file itself as the body, as text/csv'],
    [415, 'Send the file itself as the body, as text/csv'],
    [400, 'line 3: "lots" is not a number'],
  ]);
});

test('a waiting file is dropped after a day, by a fourth one, and by a restart of the history', async () => {
  const server = await startTestServer();
  const owner = await server.addUser();
  const path = `/meters/${(await server.addMeter({ owner })).id}`;
  const file = 'Day,Import kWh\n2020-06-01,5\n2020-06-02,4';
  const ids: string[] = [];
  for (let count = 0; count < 4; count++) {
    ids.push((await owner.upload(`${path}/imports`, file)).body.id);
    await server.clock.advance(1000);
  }
  const apply = async (id?: string) => (await owner.post(`${path}/imports/${id}/apply`, {})).status;
  expect([await apply(ids[0]), await apply(ids[1])]).toEqual([404, 200]);

  await server.db
    .updateTable('imports')
    .set({ expiresAt: server.clock.now() - DAY_MS })
    .where('id', '=', ids[2]!)
    .execute();
  expect(await apply(ids[2])).toBe(404);
  await owner.post(`${path}/history/restart`);
  expect((await owner.get(`${path}/imports`)).body).toEqual([]);
  expect(await server.db.selectFrom('importDrafts').selectAll().execute()).toEqual([]);
});

describe.skipIf(!hasMeasuredData)('the sample exports', () => {
  test.each([
    ['hourly-wh.csv', 9052, 25_155, 31_618, {}],
    ['registers-two-rates.csv', 9052, 25_155, null, {}],
    ['row-per-register.csv', 9052, 25_155, null, {}],
    ['daily-newest-first.csv', 103_473, 1_007_524, 1_192_758, {}],
    ['nem12-no-header.csv', 9358, 20_000, null, {}],
    [
      'day-or-month.csv',
      3313,
      null,
      null,
      { date_order: 'day_first', column_1: 'import', unit: 'kWh' },
    ],
  ])('%s gives its totals', async (name, importWh, exportWh, solarWh, answers) => {
    const site = await addSite({ timezone: 'Europe/Zurich' });
    const file = readFileSync(measuredFile(`exports/${name}`));
    const { questions } = (await upload(site, file)).body;
    expect(questions.map(({ id }: any) => id)).toEqual(Object.keys(answers));
    expect((await bring(site, file, answers)).totals).toEqual({ importWh, exportWh, solarWh });
    const stored = { importWh, exportWh: exportWh ?? 0, solarWh: solarWh ?? 0 };
    expect(await site.summary('2019-01-01', '2020-01-01')).toMatchObject(stored);
  });
});
