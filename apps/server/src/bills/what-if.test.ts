import { describe, expect, test } from 'vitest';
import { FLAT_TARIFF, sitesAt } from '../energy/testing/site';
import { logOf } from '../ledger/testing/logs';
import { inJune, NET_METERED, SLABS, spreadLog } from './testing/cycles';

const addSite = sitesAt('2027-01-06T12:00Z');
const JUNE = { from: '2026-06-01', to: '2026-07-01' };
/** Each day exports 12 kWh until noon, and then imports 12. */
const sunnyMornings = (from: string, to: string) =>
  logOf(from, to, (start) =>
    start.getUTCHours() < 12 ? { exportWh: 250, solarWh: 250 } : { importWh: 250 },
  );

describe('on a month', () => {
  const tryOn = async (change: object, tariff = {}) =>
    (await addSite({ tariff, log: sunnyMornings(JUNE.from, JUNE.to) })).write('post', 'what-if', {
      ...JUNE,
      ...change,
    });

  test.each([
    // 5 kWh taken and 4 given a day: 30 × (8 × 0.30 − 7 × 0.08).
    [{ battery: { capacityKWh: 4, powerKW: 5, roundTrip: 0.8 } }, '55.2'],
    // Its power allows only 6 kWh in twelve hours.
    [{ battery: { capacityKWh: 20, powerKW: 0.5, roundTrip: 1 } }, '39.6'],
    [{ solarFactor: 1.5 }, '64.8'],
    [{ solarFactor: 0 }, '108'],
    [{ solarFactor: 0.5, battery: { capacityKWh: 20, powerKW: 5, roundTrip: 1 } }, '54'],
    [{ tariff: { ...FLAT_TARIFF, offset: 'cycle', fixedCharge: '9' } }, '9'],
  ])('%j', async (change, total) => {
    expect(await tryOn(change)).toMatchObject({
      actual: '79.2',
      total,
      bills: [{ total }],
      days: 30,
      isWholeYear: false,
      savesPerYear: null,
    });
  });

  test('another plan takes nothing over, and its cycles are cut to the real ones', async () => {
    const tariff = { ...FLAT_TARIFF, cycle: { months: 1, from: '2026-06-16' } };
    expect(await tryOn({ tariff }, { fixedCharge: '10' })).toMatchObject({
      saves: '10',
      bills: [{ from: '2026-06-01', to: '2026-06-16' }, { to: '2026-07-01' }],
    });
  });
});

test('battery sizes get their payback from the last twelve months, and nothing is saved', async () => {
  const site = await addSite({ tariff: {}, log: sunnyMornings('2026-01-01', '2027-01-02') });
  const before = await site.bills();
  const batteries = [4, 12, 20].map((capacityKWh) => ({
    capacityKWh,
    powerKW: 5,
    roundTrip: 1,
    cost: capacityKWh * 500,
  }));
  expect(await site.write('post', 'what-if', { batteries })).toMatchObject({
    from: '2026-01-01',
    to: '2027-01-01',
    isWholeYear: true,
    saves: '0',
    batteries: [
      { capacityKWh: 4, savesPerYear: '321.2', paybackYears: 6.2, importKWh: '2920' },
      { savesPerYear: '963.6', paybackYears: 6.2, importKWh: '0' },
      { savesPerYear: '963.6', paybackYears: 10.4 },
    ],
  });
  expect(await site.bills()).toEqual(before);
});

test.each([
  [{ battery: { capacityKWh: 1, powerKW: 5, roundTrip: 1 } }, '6.6'],
  [{ solarFactor: 1.5 }, '14.4'],
])('daily totals cannot tell what %j would do', async (change, saves) => {
  const site = await addSite({ tariff: {}, log: sunnyMornings(JUNE.from, JUNE.to) });
  const days = Array.from({ length: 19 }, (_, index) => `2026-05-${13 + index},12,12,12`);
  await site.importFile(['Date,Import (kWh),Export (kWh),Solar (kWh)', ...days].join('\n'));
  const body = { ...change, from: '2026-05-01', to: JUNE.to };
  expect(await site.write('post', 'what-if', body)).toMatchObject({ days: 30, saves });
  const onMay = await site.user.post(`${site.path}/what-if`, { ...body, to: JUNE.from });
  expect(onMay.body.message).toMatch(/by the hour or finer/);
});

test('a bank that was carried in, or entered from paper, counts on both sides', async () => {
  const log = spreadLog(
    '2026-05-01',
    ['2026-06-01', { export: 100, solar: 100 }],
    ['2026-08-01', { import: 610 }],
  );
  const site = await addSite({ tariff: NET_METERED, log });
  await site.write('put', 'paper-bills', { ...JUNE, bankedKWh: '10' });
  const same = await site.write('post', 'what-if', { from: JUNE.from, to: '2026-08-01' });
  expect(same).toMatchObject({ actual: '2100', total: '2100' });
});

test.each([
  [{ tariff: {}, channels: 3 as const }, { solarFactor: 2 }, /^solarFactor: .*no solar/],
  [{ tariff: {} }, { tariff: { ...SLABS, currency: 'INR' } }, /^tariff.currency: .*EUR/],
  [{ tariff: {} }, { from: '2020-01-01', to: '2021-01-01' }, /no history in that time/],
  [
    { tariff: {} },
    { battery: { capacityKWh: 5, powerKW: 2, roundTrip: 90 } },
    /^battery.roundTrip: /,
  ],
  [{}, {}, /Set a tariff first/],
])('%# is refused with the cause', async (options, change, message) => {
  const site = await addSite({ ...options, log: inJune({ import: 1 }) });
  expect((await site.user.post(`${site.path}/what-if`, change)).body.message).toMatch(message);
});
