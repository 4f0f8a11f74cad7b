import { MINUTE_MS } from '@smart-meter/core/clock';
import { test } from '../support/fixtures';
import { recordNotifications } from '../support/notifications';

test('alerts before there are any', async ({ page, site, openApp, shot }) => {
  await openApp('alerts');
  await page.getByText('Add a meter first').waitFor();
  await shot('alerts-no-meters');

  await site.addMeter({ name: 'Home' });
  await page.reload();
  await page.getByText('No alert rules yet').waitFor();
  await shot('alerts-no-rules');
  await page.getByRole('radio', { name: 'History' }).click();
  await shot('alerts-no-history');

  await page.getByRole('button', { name: 'Add rule' }).click();
  await page.getByRole('radio', { name: 'High import' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await shot('alerts-form-error');
});

test('alerts that cannot be loaded', async ({ page, openApp, shot }) => {
  await page.route('/alert-rules', () => {});
  await openApp('alerts');
  await page.getByRole('progressbar').first().waitFor();
  await shot('alerts-loading');
  await page.route('/alert-rules', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await shot('alerts-error');
});

test('alert rules and history', async ({ page, site, openApp, account, clock, shot }) => {
  await recordNotifications(page);
  const home = await site.addMeter({ name: 'Home', power: { solarW: 5200, gridW: -4300 } });
  const shop = await site.addMeter({
    name: 'Workshop behind the old dairy, north end',
    power: { gridW: 7400 },
  });
  for (const rule of [
    { meterId: home.id, kind: 'export_above', thresholdW: 4000 },
    { meterId: home.id, kind: 'solar_below_expected', enabled: false },
    { meterId: shop.id, kind: 'import_above', thresholdW: 6000 },
    { meterId: shop.id, kind: 'meter_offline' },
  ]) {
    await account.post('/alert-rules', { enabled: true, ...rule });
  }
  await openApp('alerts');
  await page.getByRole('switch').first().waitFor();
  await clock.skip(MINUTE_MS);
  await account.post('/alert-events/read', {});
  shop.powerOff();
  await clock.skip(3 * MINUTE_MS);
  await page.reload();
  await page.getByRole('radio', { name: 'History (1 new)' }).click();
  await shot('alerts-history');
  await page.getByRole('radio', { name: 'Rules' }).click();
  await shot('alerts-rules');
  await page.getByRole('button', { name: 'Export above' }).click();
  await page.getByRole('button', { name: 'Delete rule' }).click();
  await shot('alerts-form-edit');
});
