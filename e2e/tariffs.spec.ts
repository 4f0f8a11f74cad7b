import type { Page } from '@playwright/test';
import type { Tariff } from '@smart-meter/core/api/tariffs';
import type { TestUser } from '@smart-meter/server/testing/test-server';
import { scriptedPower } from '@smart-meter/simulator/sources/scripted';
import { expect, expectAccessible, test } from './support/fixtures';
import { choose, EUROS, pickCurrency, press, TIME_OF_USE } from './support/money';

test.use({ startAt: '2026-06-18T10:05:00Z' });

/** 100 kWh on Tuesday 2 June and 100 kWh on Friday 12 June, both from 17:00 to 19:00 in Berlin. */
const twoEvenings = {
  channels: 3,
  historyFrom: Date.parse('2026-05-30T00:00:00Z'),
  source: scriptedPower(
    ['02', '12'].flatMap((day) => [
      { from: Date.parse(`2026-06-${day}T15:00:00Z`), gridW: 50_000 },
      { from: Date.parse(`2026-06-${day}T17:00:00Z`), gridW: 0 },
    ]),
  ),
} as const;

const field = (page: Page, name: string) => page.getByRole('textbox', { name }).last();

async function save(page: Page, wouldCost: string, button = 'Save prices') {
  await expect(page.getByTestId('preview-total')).toHaveText(wouldCost);
  await press(page, button);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

const historyOf = async (user: TestUser, meterId: string): Promise<Tariff[]> =>
  (await user.get(`/meters/${meterId}/tariffs`)).body;

test('a first tariff typed in cents is asked about, and prices the past', async ({
  page,
  site,
  openApp,
}) => {
  const meter = await site.addMeter(twoEvenings);
  await openApp(`meters/${meter.id}/insights`);
  await expect(page.getByTestId('cost')).toHaveText('—');
  await press(page, 'Set a tariff');

  await field(page, 'Import price').fill('28,49');
  await press(page, 'Review and save');
  await expect(page.getByText('Did you mean €0.2849 per kWh?')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Yes, €0.2849');
  await press(page, 'Review and save');
  await save(page, '€56.98');

  await expect(page.getByTestId('cost')).toHaveText('€56.98');
});

test('a new price leaves the past alone, and can be corrected and removed', async ({
  page,
  site,
  openApp,
  account,
}) => {
  const meter = await site.addMeter({
    ...twoEvenings,
    tariff: { ...EUROS, effectiveFrom: 'start' },
  });
  await openApp(`meters/${meter.id}/tariff`);
  await field(page, 'Import price').fill('0,40');
  await press(page, 'Review and save');
  await expect(page.getByTestId('preview-total')).toHaveText('€60.00');
  await page.getByRole('radio', { name: 'All history' }).click();
  await expect(page.getByTestId('preview-total')).toHaveText('€80.00');
  await page.getByRole('radio', { name: 'From a date' }).click();
  await page.getByLabel('Applies from').fill('2026-06-10');
  await expectAccessible(page);
  await save(page, '€70.00');

  await openApp(`meters/${meter.id}/tariff`);
  await press(page, /^From 10 Jun 2026/);
  await page.getByText('Correct prices').waitFor();
  await field(page, 'Import price').fill('0.45');
  await press(page, 'Review and save');
  await save(page, '€75.00');
  await expect(page.getByTestId('price-history')).toContainText('€0.45');
  await expect(field(page, 'Import price')).toHaveValue('0.45');

  await press(page, /^From 10 Jun 2026/);
  await press(page, 'Remove these prices');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByRole('button', { name: /^All history/ })).toBeVisible();
  expect(await historyOf(account, meter.id)).toMatchObject([{ importPrice: '0.30' }]);
});

test('a window and a standing charge reach the bill', async ({ page, site, openApp }) => {
  const meter = await site.addMeter({ ...twoEvenings, tariff: EUROS });
  await openApp(`meters/${meter.id}/tariff`);
  await press(page, /^More/);
  await press(page, 'Add a time window');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await press(page, /^From: /);
  await page.getByLabel('Search').fill('18:00');
  await press(page, '18:00');
  await page.getByRole('dialog').getByLabel('Import price').fill('0.50');
  await expectAccessible(page);
  await press(page, 'Use this window');
  await field(page, 'Standing charge').fill('0.5');
  await expectAccessible(page);
  await press(page, 'Review and save');
  await page.getByRole('radio', { name: 'All history' }).click();
  // 50 kWh at 0.50, 150 kWh at 0.30, and 18 days at 0.50.
  await save(page, '€79.00');

  await openApp(`meters/${meter.id}/statistics`);
  await choose(page, 'Month');
  await expect(page.getByTestId('total-money')).toHaveText('€70.00');
  await expect(page.getByTestId('standing-charge')).toHaveText('€9.00');
});

test('a new currency replaces the history only once confirmed', async ({
  page,
  site,
  openApp,
  account,
}) => {
  const meter = await site.addMeter({ ...twoEvenings, tariff: EUROS });
  await account.put(`/meters/${meter.id}/tariff`, { ...EUROS, effectiveFrom: '2026-09-01' });
  await openApp(`meters/${meter.id}/tariff`);
  await pickCurrency(page, 'japan', 'JPY');
  await field(page, 'Import price').fill('31.4');
  await press(page, 'Review and save');

  await expect(page.getByText(/replace your whole price history in EUR/)).toBeVisible();
  expect(await historyOf(account, meter.id)).toHaveLength(2);
  await save(page, 'JP¥6,280', 'Replace price history');
  expect(await historyOf(account, meter.id)).toMatchObject([
    { currency: 'JPY', importPrice: '31.4' },
  ]);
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
  await press(page, 'These prices are right');
  await expect
    .poll(() => historyOf(account, meter.id))
    .toMatchObject([{ ...TIME_OF_USE, needsConfirmation: false }]);
});
