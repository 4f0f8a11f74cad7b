import { describe, expect, test } from 'vitest';
import { entryAt, logOf, STEADY_KW, withGap } from '../ledger/testing/logs';
import { FLAT_TARIFF, sitesAt } from './testing/site';

const addSite = sitesAt('2027-01-06T12:05Z');

async function steadyDay(timezone: string, date: string) {
  const log = logOf(Date.parse(date) - 86_400_000, Date.parse(date) + 2 * 86_400_000, STEADY_KW);
  return (await addSite({ timezone, log })).buckets('hour', date);
}

describe('calendar', () => {
  test('London’s short day has 23 bars and 23 kWh', async () => {
    const { buckets, totals } = await steadyDay('Europe/London', '2025-03-30');
    expect([buckets.length, totals.consumedWh]).toEqual([23, 23_000]);
    expect(buckets.slice(0, 2).map(({ label }) => label)).toEqual(['00', '02']);
  });

  test('Berlin’s long day has 25 bars, and the two at 02:00 can be told apart', async () => {
    const { buckets, totals } = await steadyDay('Europe/Berlin', '2025-10-26');
    expect([buckets.length, totals.consumedWh]).toEqual([25, 25_000]);
    expect(buckets.slice(1, 5).map(({ label }) => label)).toEqual(['01', '02A', '02B', '03']);
  });

  test('Kolkata’s first quarter-hour does not slip into the day before', async () => {
    const log = logOf('2026-05-31T12:00Z', '2026-06-01T00:00Z', (start) => ({
      importWh: start.toISOString().includes('T18:30') ? 1000 : 0,
    }));
    const site = await addSite({ timezone: 'Asia/Kolkata', log });
    expect((await site.buckets('hour', '2026-06-01')).buckets[0]).toMatchObject({
      start: '2026-05-31T18:30:00.000Z',
      label: '00',
      consumedWh: 1000,
    });
    expect((await site.summary('2026-05-31', '2026-06-01')).consumedWh).toBe(0);
  });

  test('Lord Howe’s half-hour change gives 24.5 kWh and one half-hour bar', async () => {
    const { buckets, totals } = await steadyDay('Australia/Lord_Howe', '2026-04-05');
    expect(totals.consumedWh).toBe(24_500);
    expect(buckets.filter(({ consumedWh }) => consumedWh !== 1000)).toMatchObject([
      { label: '01B', consumedWh: 500, coverage: 'measured' },
    ]);
  });

  test('Santiago’s day without a midnight starts at 01:00', async () => {
    const { buckets } = await steadyDay('America/Santiago', '2026-09-06');
    expect(buckets).toHaveLength(23);
    expect(buckets[0]).toMatchObject({ label: '01', start: '2026-09-06T04:00:00.000Z' });
  });

  test('today is the meter’s, not the server’s', async () => {
    const site = await addSite({ timezone: 'Pacific/Auckland' });
    expect(await site.buckets('hour')).toMatchObject({
      today: '2027-01-07',
      firstDate: null,
      from: '2027-01-07',
      to: '2027-01-08',
    });
    expect(await site.buckets('day')).toMatchObject({ from: '2027-01-01', to: '2027-02-01' });
    expect(await site.buckets('month')).toMatchObject({ from: '2027-01-01', to: '2028-01-01' });
  });

  test('a change of zone re-cuts months that were already rolled up, and so does changing back', async () => {
    const log = logOf('2026-05-01T00:00Z', '2026-08-01T00:00Z', (start) => ({
      importWh: start.toISOString().startsWith('2026-05-31T23:00') ? 1000 : 0,
    }));
    const site = await addSite({ log });
    const mayAndJune = async () =>
      (await site.buckets('month', '2026-05-01', '2026-07-01')).buckets.map(
        (month) => month.importWh,
      );

    expect(await mayAndJune()).toEqual([1000, 0]);
    await site.patch({ timezone: 'Europe/Berlin' });
    expect(await mayAndJune()).toEqual([0, 1000]);
    await site.patch({ timezone: 'UTC' });
    expect(await mayAndJune()).toEqual([1000, 0]);
  });
});

describe('coverage', () => {
  test('a period without data is not a period of zero', async () => {
    const log = logOf('2026-06-02T12:00Z', '2026-06-06T00:00Z', {});
    const site = await addSite({ log: withGap(log, '2026-06-04T03:00Z', '2026-06-04T05:00Z') });
    const { buckets, coverage, firstDate } = await site.buckets('day', '2026-06-01', '2026-06-07');
    expect(buckets.map((day) => day.coverage).join()).toBe(
      'none,partial,measured,estimated,measured,none',
    );
    expect([coverage, firstDate]).toEqual(['partial', '2026-06-02']);
  });

  test('a running day is not called incomplete for the hours still to come', async () => {
    const site = await addSite({ log: logOf('2027-01-06T00:00Z', '2027-01-06T12:00Z', STEADY_KW) });
    expect((await site.summary()).coverage).toBe('measured');
    expect((await site.buckets('day')).buckets[5].coverage).toBe('partial');
  });

  test('a meter that fell silent this morning does not pass for complete', async () => {
    const site = await addSite({ log: logOf('2027-01-06T00:00Z', '2027-01-06T11:45Z', STEADY_KW) });
    expect((await site.summary()).coverage).toBe('partial');
  });
});

test('consumption is floored in each quarter-hour, not in the sum', async () => {
  const site = await addSite({
    log: [
      entryAt('2026-06-01T10:00Z'),
      entryAt('2026-06-01T10:15Z', { solarWh: 100, exportWh: 130 }),
      entryAt('2026-06-01T10:30Z', { solarWh: 100, exportWh: 130, importWh: 50 }),
    ],
  });
  for (const granularity of ['quarter_hour', 'hour', 'day', 'month']) {
    expect((await site.buckets(granularity, '2026-06-01')).totals.consumedWh).toBe(50);
  }
});

test('a bucket has the fields that scripts rely on', async () => {
  const log = logOf('2026-10-24T22:00Z', '2026-10-24T23:00Z', { importWh: 100 });
  const site = await addSite({ timezone: 'Europe/Berlin', log, tariff: FLAT_TARIFF });
  const answer = await site.buckets('hour', '2026-10-25', '2026-10-26');
  const totals = {
    consumedWh: 400,
    solarWh: 0,
    importWh: 400,
    exportWh: 0,
    cost: '0.12',
    earnings: '0',
    savings: '0',
  };
  expect(answer).toMatchObject({ timezone: 'Europe/Berlin', currency: 'EUR' });
  expect(answer.totals).toEqual(totals);
  expect(answer.buckets[0]).toEqual({
    start: '2026-10-24T22:00:00.000Z',
    end: '2026-10-24T23:00:00.000Z',
    date: '2026-10-25',
    label: '00',
    coverage: 'measured',
    ...totals,
  });
});

test('months are cut to a range that starts and ends inside them', async () => {
  const site = await addSite({ log: logOf('2026-05-01T00:00Z', '2026-07-02T00:00Z', STEADY_KW) });
  expect((await site.buckets('month', '2026-05-30', '2026-06-04')).buckets).toMatchObject([
    { date: '2026-05-30', label: '05', importWh: 48_000, coverage: 'measured' },
    { date: '2026-06-01', label: '06', importWh: 72_000, coverage: 'measured' },
  ]);
});

describe('bad ranges', () => {
  test.each([
    [{ granularity: 'day', from: '2026-06-02', to: '2026-06-01' }, /to: must not be before/],
    [{ granularity: 'day', from: '2024-01-01', to: '2026-09-28' }, /over 1000 buckets/],
    [{ granularity: 'quarter_hour', from: '1970-01-01', to: '2199-01-01' }, /over 1000 buckets/],
    [{ granularity: 'day', from: '2026-02-30' }, /from: expected a date/],
    [{ granularity: 'day', from: '01.06.2026' }, /from: expected a date/],
    [{ granularity: 'day', from: '0001-01-01' }, /from: expected a year/],
    [{ granularity: 'week' }, /granularity/],
    [{ granularity: 'day', zone: 'UTC' }, /zone/],
  ])('%o is refused with its cause', async (query, message) => {
    const { status, body } = await (await addSite()).get('buckets', query);
    expect([status, body.message]).toEqual([400, expect.stringMatching(message)]);
  });

  test('exactly 1,000 buckets, none at all and the earliest date are not refused', async () => {
    const site = await addSite({ timezone: 'Asia/Tokyo' });
    expect((await site.buckets('day', '2024-01-01', '2026-09-27')).buckets).toHaveLength(1000);
    expect((await site.buckets('day', '2024-01-01', '2024-01-01')).buckets).toEqual([]);
    expect((await site.buckets('hour', '1970-01-01')).buckets[0].label).toBe('00');
  });
});
