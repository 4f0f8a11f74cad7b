import { DAY_MS } from '@smart-meter/core/clock';
import { wizardOn } from '../harness/wizard';
import { expect, expectAccessible, test } from './support/fixtures';
import { addJumpyMeter } from './support/history';
import { EUROS, press } from './support/money';

const NOW = '2026-06-18T12:00:00Z';
test.use({ startAt: NOW });

test('a day is erased once despite a lost reply, and brought back', async ({
  page,
  server,
  account,
  openApp,
}) => {
  const { id } = await addJumpyMeter(server, account, []);
  const importedWh = async () =>
    (await account.get(`/meters/${id}/insights`)).body.lifetime.importWh;
  await openApp(`meters/${id}/settings`);
  await press(page, /^History/);
  await expect(page.getByText('Nothing is set aside.')).toBeVisible();

  await press(page, /^Erase a period/);
  await page.getByLabel('First day').fill('2026-06-01');
  await page.getByLabel('Last day').fill('2026-06-01');
  await expect(page.getByText('There are no readings in this period.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Erase period' })).toBeDisabled();
  await page.getByLabel('First day').fill('2026-06-16');
  await expect(page.getByText(/Takes out: Import 24(\.0)?\skWh/)).toBeVisible();
  await expectAccessible(page);

  await page.route('**/erasures', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Erase period');
  await expect(page.getByRole('alert').filter({ hasText: /confirm/ })).toBeVisible();
  await press(page, 'Erase period');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('16 Jun 2026', { exact: true })).toHaveCount(1);
  expect(await importedWh()).toBe(72_000);

  await press(page, /^Undo$/);
  await expect(page.getByText('16 Jun 2026', { exact: true })).toHaveCount(0);
  expect(await importedWh()).toBe(96_000);

  await press(page, /^Erase a period/);
  await page.getByRole('switch', { name: 'Whole days' }).click();
  await expect(page.getByText(/Takes out: Import 12(\.0)?\skWh/)).toBeVisible();
  await press(page, 'Erase period');
  await expect(page.getByText('17 Jun 2026, 00:00–12:00')).toBeVisible();
});

test('energy that was set aside is counted after all, until the history is restarted', async ({
  page,
  server,
  account,
  openApp,
}) => {
  const meter = await addJumpyMeter(server, account, [65_536]);
  await openApp(`meters/${meter.id}/history`);
  await press(page, /^Import 65\.5/);
  await press(page, 'Count it');
  await expect(page.getByText('Counted', { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect((await account.get(`/meters/${meter.id}/insights`)).body.lifetime.importWh).toBe(
    96_000 + 65_536,
  );

  await press(page, /^Restart history/);
  await press(page, 'Erase history');
  await expect(page.getByText(/^The history now starts at/)).toBeVisible();
  await expect(page.getByText('Nothing is set aside.')).toBeVisible();
  expect((await account.get(`/meters/${meter.id}/insights`)).body.lifetime.importWh).toBe(0);
});

test('a new meter takes an old one’s place from the wizard', async ({
  page,
  site,
  account,
  openApp,
}) => {
  const historyFrom = Date.parse(NOW) - 2 * DAY_MS;
  const old = await site.addMeter({ channels: 3, name: 'Family home', tariff: EUROS, historyFrom });
  old.powerOff();
  const yesterday = async () => {
    const { body } = await account.get(`/meters/${old.id}/summary?from=2026-06-17&to=2026-06-18`);
    return [body.importWh, body.cost];
  };
  const before = await yesterday();
  const { meter } = await site.addNewMeter({ channels: 6 });
  const wizard = wizardOn(page);
  await openApp('setup');
  await wizard.pickMeter(meter.serial);
  await wizard.card('Home').click();
  await wizard.enterPassword();
  await wizard.reach('Your meter is online');

  await wizard.card('Replacing a meter?').click();
  await expect(page.getByText('Solar is measured from now on.')).toBeVisible();
  await expectAccessible(page);
  await wizard.button('Replace meter').click();

  await expect(page).toHaveURL(new RegExp(`meters/${old.id}$`));
  await expect(page.getByTestId('live-badge').filter({ visible: true })).toHaveText('Live');
  await expect(page.getByTestId('phase-table')).toContainText('Solar');
  expect((await account.get('/meters')).body).toMatchObject([
    { id: old.id, name: 'Family home', serial: meter.serial, kind: 'solar_6ch' },
  ]);
  expect(before[0]).toBeGreaterThan(0);
  expect(await yesterday()).toEqual(before);
  await wizard.button('Back').click();
  await expect(page.getByText(meter.serial, { exact: true }).filter({ visible: true })).toHaveCount(
    0,
  );
});
