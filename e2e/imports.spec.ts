import { expect, expectAccessible, test } from './support/fixtures';
import { answer, chooseImport, GERMAN_FILE, PORTAL_REPORT } from './support/imports';
import { EUROS, press } from './support/money';

test.use({ startAt: '2026-06-18T12:00:00Z' });

test('a portal’s report is understood, added once despite a lost reply, and undone', async ({
  page,
  site,
  openApp,
  account,
}) => {
  const meter = await site.addMeter({ channels: 6, tariff: EUROS });
  await account.patch(`/meters/${meter.id}`, { systemCost: '9000', savedBefore: '800' });
  const solarIn2025 = async () =>
    (await account.get(`/meters/${meter.id}/summary?from=2025-01-01&to=2026-01-01`)).body.solarWh;
  await openApp(`meters/${meter.id}/import`);
  await chooseImport(page, 'report.csv', PORTAL_REPORT);
  await expect(page.getByText('1 Jan 2025 – 31 Dec 2025')).toBeVisible();
  await expect(page.getByTestId('file-solar')).toHaveText(/^3,650\skWh$/);
  await expectAccessible(page);
  expect(await solarIn2025()).toBe(0);

  await page.route('**/apply', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Add to history');
  await expect(page.getByRole('alert').filter({ hasText: /confirm/ })).toBeVisible();
  await press(page, 'Add to history');
  await expect(page.getByText('Added to your history')).toBeVisible();
  expect((await account.get(`/meters/${meter.id}/imports`)).body).toHaveLength(1);
  expect(await solarIn2025()).toBe(3_650_000);

  const recovered = async () =>
    Number((await account.get(`/meters/${meter.id}/insights`)).body.payback.recovered);
  expect(await recovered()).toBeCloseTo(800, 0);
  await answer(page, /Saved before/, /^No/);
  // 1,825 kWh used at 0.30, and as much exported at 0.08.
  await expect.poll(recovered).toBeCloseTo(800 + 693.5, 0);
  await expect(page.getByRole('button', { name: 'Enter the prices of that time' })).toBeVisible();

  await press(page, 'Undo this import');
  await press(page, 'Take it out');
  await expect(page.getByText('Add your earlier history')).toBeVisible();
  expect(await solarIn2025()).toBe(0);
});

test('only what is in doubt is asked, and a file’s text stays text', async ({
  page,
  site,
  openApp,
}) => {
  const meter = await site.addMeter({ channels: 6 });
  await openApp(`meters/${meter.id}/import`);
  await chooseImport(
    page,
    'notes.csv',
    'Day,Import kWh\n2025-06-01,5\n2025-06-02,lots\n2025-06-03,4',
  );
  await expect(page.getByText('Line 3: "lots" is not a number')).toBeVisible();

  await chooseImport(page, 'zähler.csv', GERMAN_FILE);
  await expect(page.getByRole('radiogroup')).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await answer(page, /Which date/, /3 Jun 2025/);
  await answer(page, /What is “<b>Bezug<\/b>”/, /^Import/);
  await answer(page, /unit/, /^kWh/);
  await expectAccessible(page);
  await press(page, 'Continue');
  await expect(page.getByTestId('file-import')).toHaveText(/^1.50?\skWh$/);
  await expect(page.getByTestId('file-solar')).toHaveText('—');

  await press(page, 'Change my answers');
  await answer(page, /Which date/, /6 Mar 2025/);
  await press(page, 'Continue');
  await expect(page.getByRole('heading', { name: '6 Mar 2025' })).toBeVisible();
});
