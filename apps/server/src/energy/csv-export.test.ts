import { parse } from 'csv-parse/sync';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { logOf, STEADY_KW } from '../ledger/testing/logs';
import { type Site, sitesAt } from './testing/site';

const addSite = sitesAt('2027-01-06T12:00Z');

async function rowsOf(site: Site, granularity: string, from?: string, to?: string) {
  const { body } = await site.get('export', { granularity, from, to });
  return parse(body, { columns: true }) as Record<string, string>[];
}

test('the hour that comes twice has two offsets, and every figure its unit', async () => {
  const log = logOf('2026-10-24T22:00Z', '2026-10-25T02:00Z', {
    importWh: 100,
    solarWh: 50,
    exportWh: 1,
  });
  const site = await addSite({ timezone: 'Europe/Berlin', log, tariff: {} });
  const rows = await rowsOf(site, 'hour', '2026-10-25', '2026-10-26');

  expect(rows).toHaveLength(25);
  expect(rows[2]).toEqual({
    Meter: site.meter.serial,
    Start: '2026-10-25T02:00+02:00',
    End: '2026-10-25T02:00+01:00',
    Coverage: 'measured',
    'Consumed (kWh)': '0.596',
    'Solar (kWh)': '0.200',
    'Import (kWh)': '0.400',
    'Export (kWh)': '0.004',
    'Grid cost (EUR)': '0.12',
    'Export earnings (EUR)': '0.00032',
    'Savings (EUR)': '0.05912',
  });
  expect(rows[4]).toMatchObject({ Coverage: 'none', 'Import (kWh)': '', 'Grid cost (EUR)': '' });
});

test.each([
  ['America/St_Johns', '2026-11-01'],
  ['America/Santiago', '2026-09-06'],
  ['Australia/Lord_Howe', '2026-10-04'],
  ['Pacific/Chatham', '2026-09-27'],
  ['Europe/London', '2026-10-25'],
])('times in %s read as Temporal says, through the change on %s', async (timezone, date) => {
  const log = logOf('2026-09-01T00:00Z', '2026-09-01T01:00Z', STEADY_KW);
  const site = await addSite({ timezone, log });
  const day = Temporal.PlainDate.from(date);
  const rows = await rowsOf(site, 'quarter_hour', date, String(day.add({ days: 1 })));

  const start = day.toZonedDateTime(timezone);
  const timeAt = (quarter: number) =>
    start
      .add({ minutes: 15 * quarter })
      .toString({ smallestUnit: 'minute', timeZoneName: 'never' });
  const length = 4 * start.hoursInDay;
  expect(rows.map(({ Start, End }) => [Start, End])).toEqual(
    Array.from({ length }, (_, quarter) => [timeAt(quarter), timeAt(quarter + 1)]),
  );
});

test('a long export is not held to the limit on buckets, and adds up to the lifetime', async () => {
  const site = await addSite({ log: logOf('2026-11-01T00:00Z', '2027-01-06T00:00Z', STEADY_KW) });
  const rows = await rowsOf(site, 'quarter_hour');
  expect(rows).toHaveLength(67 * 96);
  expect(rows.reduce((sum, row) => sum + Number(row['Import (kWh)']), 0)).toBe(66 * 24);
  expect(await rowsOf(site, 'quarter_hour', '1970-01-01', '2199-01-01')).toEqual(rows);
});

test('days and months carry the standing charge in a column of its own', async () => {
  const log = logOf('2026-12-30T00:00Z', '2027-01-01T00:00Z', STEADY_KW);
  const site = await addSite({ log, tariff: { standingChargePerDay: '0.45' } });
  expect(await rowsOf(site, 'month')).toMatchObject([
    { 'Grid cost (EUR)': '14.4', 'Standing charge (EUR)': '0.9' },
    { 'Grid cost (EUR)': '', 'Standing charge (EUR)': '2.7' },
  ]);
});

test('a meter without solar, tariff or history gets a header without those columns', async () => {
  const site = await addSite({ channels: 1 });
  const { body, headers } = await site.get('export', { granularity: 'day' });
  expect(body).toBe('Meter,Start,End,Coverage,Consumed (kWh),Import (kWh),Export (kWh)\r\n');
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('content-disposition')).toBe(
    `attachment; filename="${site.meter.serial}_day.csv"`,
  );
});

test.each([
  ['=1+1', "'=1+1"],
  ['+49 Küche', "'+49 Küche"],
  ['-2', "'-2"],
  ['@home', "'@home"],
  ['Barn;=1+1;', "Barn;'=1+1;"],
  ['The "Oaks", east', 'The "Oaks", east'],
])('a meter named %s stays text in a spreadsheet', async (name, cell) => {
  const site = await addSite({ log: logOf('2027-01-06T00:00Z', '2027-01-06T01:00Z', STEADY_KW) });
  await site.patch({ name });
  expect(await rowsOf(site, 'day')).toMatchObject([{ Meter: cell, 'Import (kWh)': '1.000' }]);
});
