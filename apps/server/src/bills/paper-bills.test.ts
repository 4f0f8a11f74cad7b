import { expect, test } from 'vitest';
import { sitesAt } from '../energy/testing/site';
import { NET_METERED, spreadLog, sumOf } from './testing/cycles';

const addSite = sitesAt('2027-01-06T12:00Z');
const JUNE = { from: '2026-06-01', to: '2026-07-01' };
/** 10 kWh a day. */
const log = spreadLog('2026-06-01', ['2026-08-01', { import: 610 }]);

test.each([
  ['none', { importKWh: 300, total: '100.02' }],
  ['energy', { importKWh: 360, total: 118 }],
  ['dates', { to: '2026-07-05', importKWh: 340, total: 112 }],
  ['prices', { importKWh: 300, total: 115 }],
  ['energy_or_prices', { total: 115 }],
])('a difference is traced to %s', async (cause, paper) => {
  const site = await addSite({ tariff: { fixedCharge: '10' }, log });
  const { comparison } = await site.write('put', 'paper-bills', { ...JUNE, ...paper });
  expect(comparison).toMatchObject({ cause, billFrom: JUNE.from, billTotal: '100' });
  expect(sumOf([comparison.dates, comparison.energy, comparison.prices])).toBe(
    comparison.difference,
  );
});

test('a bill that is entered again, even with other dates, replaces the first', async () => {
  const site = await addSite({ tariff: {}, log });
  await site.write('put', 'paper-bills', { ...JUNE, total: 1 });
  await site.write('put', 'paper-bills', { from: '2026-07-01', to: '2026-08-01', total: 2 });
  await site.write('put', 'paper-bills', { from: '2026-06-03', to: '2026-07-03', total: 3 });
  expect((await site.get('paper-bills')).body).toMatchObject([{ total: '3' }, { total: '2' }]);
});

test('a bank from paper holds from that bill on, until it is removed', async () => {
  const site = await addSite({ tariff: NET_METERED, log });
  const banks = async () =>
    (await site.bills(JUNE.from, '2026-09-01')).map(({ bankedKWh }) => bankedKWh);
  await site.write('put', 'paper-bills', { ...JUNE, bankedKWh: '400' });
  expect(await banks()).toEqual(['400', '90', '90']);
  expect((await site.bills(JUNE.from, JUNE.to))[0]).toMatchObject({
    total: '1300',
    notes: ['carry_entered'],
  });
  expect((await site.summary('2026-07-10', '2026-07-11')).cost).toBe('0');

  await site.user.delete(`${site.path}/paper-bills/${JUNE.from}`);
  expect(await banks()).toEqual(['0', '0', '0']);
});

test('a bill from before the history gives the first its opening credit', async () => {
  const site = await addSite({ tariff: { surplus: 'credited' }, log });
  const paper = { from: '2026-05-01', to: '2026-06-01', total: '5', credit: '100' };
  expect((await site.write('put', 'paper-bills', paper)).comparison).toBeNull();
  expect(await site.bills(JUNE.from, '2026-08-01')).toMatchObject([
    { total: '0', credit: '10' },
    { total: '83' },
  ]);
});

test.each([
  ['began before the history', '2026-06-20', JUNE],
  ['covers two cycles', '2026-05-01', { from: '2026-05-01', to: '2026-07-01' }],
  ['was read three days late', '2026-05-01', { from: '2026-06-04', to: '2026-07-04' }],
])('the bank of a paper that %s holds from its end', async (_, since, paper) => {
  const sunny = spreadLog(since, ['2026-07-01', { export: 100, solar: 100 }]);
  const site = await addSite({ tariff: NET_METERED, log: sunny });
  await site.write('put', 'paper-bills', { ...paper, bankedKWh: '400' });
  expect((await site.bills('2026-07-01', '2026-08-01'))[0].opening.bankedKWh).toBe('400');
});

test('a short first bill agrees with a paper of the same days', async () => {
  const short = spreadLog('2026-06-16', ['2026-07-01', { import: 100 }]);
  const site = await addSite({ tariff: { fixedCharge: '10' }, log: short });
  const paper = { ...JUNE, from: '2026-06-16', importKWh: 100, total: 35 };
  expect((await site.write('put', 'paper-bills', paper)).comparison.cause).toBe('none');
});

test('a bank is refused where the tariff has none, and a new currency clears the papers', async () => {
  const site = await addSite({ tariff: {}, log });
  const { body } = await site.user.put(`${site.path}/paper-bills`, { ...JUNE, bankedKWh: 5 });
  expect(body.message).toMatch(/^bankedKWh: this tariff carries nothing/);
  await site.write('put', 'paper-bills', { ...JUNE, total: 90 });
  await site.saveTariff({ currency: 'INR', effectiveFrom: 'start' });
  expect((await site.get('paper-bills')).body).toEqual([]);
});

test('a new owner gets the bank, but not what the last one paid', async () => {
  const site = await addSite({ tariff: NET_METERED, log });
  await site.write('put', 'paper-bills', { ...JUNE, total: 77, bankedKWh: 400 });
  await site.write('put', 'paper-bills', { from: '2026-07-01', to: '2026-08-01', total: 88 });
  const { code } = (await site.user.post(`${site.path}/transfer`, {})).body;
  const buyer = await site.server.addUser();
  await buyer.post('/transfer/redeem', { code });
  expect((await buyer.get(`${site.path}/paper-bills`)).body).toMatchObject([
    { total: null, bankedKWh: '400' },
  ]);
});
