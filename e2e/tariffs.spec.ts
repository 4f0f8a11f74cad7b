import type { Tariff } from '@smart-meter/core/api/tariffs';
import type { TestUser } from '@smart-meter/server/testing/test-server';
import { expect, expectAccessible, test } from './support/fixtures';
import { EUROS, pickCurrency, press, TIME_OF_USE } from './support/money';
import { burstsAt, tariffFormOn, twoEvenings } from './support/tariff-form';

test.use({ startAt: '2026-06-18T10:05:00Z' });

const historyOf = async (user: TestUser, meterId: string): Promise<Tariff[]> =>
  (await user.get(`/meters/${meterId}/tariffs`)).body;

/** The money of each day of June that has any, by its number. */
async function juneOf(user: TestUser, meterId: string, figure: 'cost' | 'earnings' = 'cost') {
  const { buckets } = (await user.get(`/meters/${meterId}/buckets?granularity=day`)).body;
  const days = buckets.map((day: any) => [Number(day.label), Number(day[figure])]);
  return Object.fromEntries(days.filter(([, amount]: number[]) => amount));
}

test('a first price in cents is asked about, and a later one can be back-dated, moved and removed', async ({
  page,
  site,
  openApp,
  account,
}) => {
  const meter = await site.addMeter(twoEvenings);
  const form = tariffFormOn(page);
  const entries = page.getByTestId('resulting-entry');
  const open = () => openApp(`meters/${meter.id}/tariff`);
  async function priceFrom(date: string, price: string, before: string) {
    await open();
    await form.shows(before);
    await form.prices(price);
    await form.review();
    await form.answer('From a date');
    await page.getByLabel('Applies from').fill(date);
  }

  await open();
  await form.prices('85');
  await form.review();
  await expect(page.getByText('Did you mean €0.85 per kWh?')).toBeVisible();
  await press(page, 'Yes, €0.85');
  await form.review();
  await expect(page.getByTestId('preview-total')).toHaveText('€170.00');
  await form.save();

  await priceFrom('2026-06-10', '1.20', '0.85');
  await expect(entries).toHaveText([/^Until 9 Jun 2026.*€0\.85/, /^From 10 Jun 2026.*€1\.20/]);
  await expect(page.getByTestId('repriced-periods')).toContainText('€85.00 → €120.00');
  await expectAccessible(page);
  await form.save();
  expect(await juneOf(account, meter.id)).toEqual({ 2: 85, 12: 120 });

  // Moved onto another entry's date, it takes that entry's place.
  await priceFrom('2026-06-15', '1.50', '1.20');
  await form.save();
  await open();
  await press(page, /^From 15 Jun 2026/);
  await page.getByText('Correct prices').waitFor();
  await form.review();
  await page.getByLabel('Applies from').fill('2026-06-10');
  await expect(
    page.getByText('This replaces the prices that you dated 10 Jun 2026.'),
  ).toBeVisible();
  await form.save();
  expect(await juneOf(account, meter.id)).toEqual({ 2: 85, 12: 150 });

  // Moved to before the day on which the first price was typed, it still leaves that one the past.
  await press(page, /^From 10 Jun 2026/);
  await form.review();
  await page.getByLabel('Applies from').fill('2026-06-05');
  await expect(entries).toHaveText([/^Until 4 Jun 2026.*€0\.85/, /^From 5 Jun 2026.*€1\.50/]);
  await form.save();

  await press(page, /^From 5 Jun 2026/);
  await press(page, 'Remove these prices');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByRole('button', { name: /^All history/ })).toBeVisible();
  expect(await juneOf(account, meter.id)).toEqual({ 2: 85, 12: 85 });
});

test('a daytime window follows a new export price', async ({ page, site, openApp, account }) => {
  const meter = await site.addMeter(
    burstsAt({ solarW: 50_000, gridW: -50_000 }, '2026-06-02T15:00Z'),
  );
  const form = tariffFormOn(page);
  await openApp(`meters/${meter.id}/tariff`);
  await form.prices('0.30', '0.08');
  await form.ask('windows');
  await press(page, 'Add a time window');
  await press(page, 'Use these times');
  await form.field('Import price', form.part('Window 1')).fill('0.42');
  await form.review();
  await form.save();
  expect(await juneOf(account, meter.id, 'earnings')).toEqual({ 2: 8 });

  await openApp(`meters/${meter.id}/tariff`);
  await form.shows('0.30');
  await form.field('Export price').fill('0.12');
  await form.review();
  await form.answer('All history');
  await form.save();
  expect(await juneOf(account, meter.id, 'earnings')).toEqual({ 2: 12 });
});

test('a weekday night reaches into Saturday, and a new currency asks for its amounts again', async ({
  page,
  site,
  openApp,
  account,
}) => {
  // From 02:00 on Saturday 6 June and on Monday 8 June.
  const meter = await site.addMeter(
    burstsAt({ gridW: 50_000 }, '2026-06-06T00:00Z', '2026-06-08T00:00Z'),
  );
  const form = tariffFormOn(page);
  const windowPrice = form.field('Import price', form.part('Window 1'));
  await openApp(`meters/${meter.id}/tariff`);
  await form.prices('0.30');
  await form.ask('windows');
  await press(page, 'Add a time window');
  await form.pick('From', '10pm', '22:00');
  await form.pick('Until', '23:59', '24:00');
  await form.pick('Until', '06:00');
  await expectAccessible(page);
  await press(page, 'Use these times');
  await expect(page.getByText('Mon–Fri nights · 22:00–06:00')).toBeVisible();
  await windowPrice.fill('0.12');
  await form.ask('fixed');
  await form.field('Standing charge').fill('0.45');
  await expectAccessible(page);
  await form.review();
  await form.save();
  expect(await juneOf(account, meter.id)).toEqual({ 6: 12, 8: 30 });

  await openApp(`meters/${meter.id}/tariff`);
  await form.shows('0.30');
  await pickCurrency(page, 'india', 'INR');
  await form.prices('9');
  await form.review();
  await expect(page.getByText('This was €0.12. Enter it in INR.')).toBeVisible();
  await expect(page.getByText('This was €0.45. Enter it in INR.')).toBeVisible();
  await windowPrice.fill('5');
  await form.field('Standing charge').fill('10');
  await form.review();
  await expect(page.getByText(/replace your whole price history in EUR/)).toBeVisible();
  await form.save('Replace price history');
  expect(await historyOf(account, meter.id)).toMatchObject([
    { currency: 'INR', standingChargePerDay: '10' },
  ]);
  expect(await juneOf(account, meter.id)).toEqual({ 6: 500, 8: 900 });
});

test('a new owner is asked about the prices until they confirm', async ({
  page,
  site,
  openApp,
  account,
  server,
}) => {
  const installer = await server.addUser();
  const meter = await site.addMeter({ ...twoEvenings, owner: installer, tariff: TIME_OF_USE });
  const { code } = (await installer.post(`/meters/${meter.id}/transfer`)).body;
  await account.post('/transfer/redeem', { code });

  await openApp(`meters/${meter.id}/tariff`);
  await expect(page.getByText('Are these your prices?')).toBeVisible();
  const confirmation = page.waitForRequest(/tariff\/confirm/);
  await press(page, 'These prices are right');
  expect((await confirmation).postData(), 'phones mishandle a POST without a body').toBe('{}');
  await expect
    .poll(() => historyOf(account, meter.id))
    .toMatchObject([{ ...TIME_OF_USE, needsConfirmation: false }]);
});

test('a viewer reads prices and bills but changes nothing, and an installer sees none', async ({
  page,
  site,
  openApp,
  server,
}) => {
  const meter = await site.addMeter({ ...twoEvenings, tariff: EUROS });
  const [viewer, installer] = [await server.addUser(), await server.addUser()];
  await server.addMember(meter, viewer, 'viewer');
  await server.addMember(meter, installer, 'installer');

  await openApp(`meters/${meter.id}/bill`, viewer);
  await expect(page.getByTestId('total-so-far')).toHaveText('€60.00');
  await expect(page.getByText('Enter a paper bill')).toHaveCount(0);
  await press(page, /^Tariff/);
  await expect(page.getByTestId('price-history')).toContainText('€0.30');
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await page.evaluate('localStorage.clear()');
  for (const path of ['bill', 'tariff', 'what-if']) {
    await openApp(`meters/${meter.id}/${path}`, installer);
    await expect(page.getByText('This is not shared with you')).toBeVisible();
    await expect(page.getByText('€')).toHaveCount(0);
  }
});
