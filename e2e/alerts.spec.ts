import { MINUTE_MS } from '@smart-meter/core/clock';
import { expect, expectAccessible, test } from './support/fixtures';
import { recordNotifications } from './support/notifications';

test('acceptance 8: offline alert', async ({ page, site, openApp, clock, account }) => {
  const notifications = await recordNotifications(page);
  const meter = await site.addMeter({ name: 'Barn', power: { gridW: 300 } });
  await openApp('alerts');
  await page.getByRole('button', { name: 'Add rule' }).click();
  expect(await notifications.permission(), 'not asked before the first rule').toBe('default');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('switch', { name: 'Meter goes offline, Barn' })).toBeChecked();
  await expect.poll(notifications.permission).toBe('granted');

  meter.powerOff();
  await clock.skip(3 * MINUTE_MS);
  const once = ['Barn: Barn went offline. Check its power and Wi-Fi.'];
  await expect.poll(notifications.shown).toEqual(once);
  await expect(page.getByRole('tab', { name: 'Alerts, unread' })).toBeVisible();

  // A second outage falls within the 30 minutes.
  meter.powerOn();
  await meter.synced();
  await clock.skip(MINUTE_MS);
  meter.powerOff();
  await clock.skip(25 * MINUTE_MS);
  await page.getByRole('radio', { name: 'History (1 new)' }).click();
  await expect(page.getByTestId('alert-event')).toHaveCount(1);
  expect((await account.get('/alert-events')).body).toHaveLength(1);
  expect(await notifications.shown()).toEqual(once);
  await expectAccessible(page);

  await notifications.tapLast();
  await expect(page).toHaveURL(`/app/meters/${meter.id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
});

test('a rule is added, changed, switched off and deleted', async ({
  page,
  site,
  openApp,
  account,
}) => {
  await recordNotifications(page, 'denied');
  await site.addMeter({ name: 'Barn' });
  const shop = await site.addMeter({ name: 'Shop', channels: 3 });
  const rules = async () => (await account.get('/alert-rules')).body;
  await openApp('alerts');

  await page.getByRole('button', { name: 'Add your first rule' }).click();
  await page.getByRole('button', { name: /^Meter: / }).click();
  await page.getByRole('button', { name: shop.serial }).click();
  await expect(page.getByRole('radio', { name: 'Low solar' })).toBeHidden();
  await page.getByRole('radio', { name: 'High import' }).click();
  await page.getByLabel('Threshold').fill('-5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('The threshold must be 0 W or more.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Threshold').fill('3,500');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await page.getByRole('button', { name: 'Import above 3,500 W' }).click();
  await page.getByLabel('Threshold').fill('4000');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('switch', { name: 'Import above 4,000 W, Shop' }).click();
  await expect.poll(rules).toMatchObject([{ meterId: shop.id, thresholdW: 4000, enabled: false }]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Import above 4,000 W' }).click();
  await page.getByRole('button', { name: 'Delete rule' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No alert rules yet')).toBeVisible();
  expect(await rules()).toEqual([]);
});

test('a rule tells of a new finding, and its event opens Health', async ({
  page,
  site,
  openApp,
  clock,
}) => {
  const notifications = await recordNotifications(page);
  const meter = await site.addMeter({ name: 'Barn', channels: 3 });
  await openApp('alerts');
  await page.getByRole('button', { name: 'Add rule' }).click();
  await page.getByRole('radio', { name: 'Something is wrong' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(notifications.permission).toBe('granted');

  meter.setFaults(['no-voltage-Y']);
  await clock.skip(MINUTE_MS);
  await expect.poll(notifications.shown).toEqual([expect.stringContaining('has no voltage')]);
  await page.getByRole('radio', { name: 'History (1 new)' }).click();
  await page.getByTestId('alert-event').click();
  await expect(page.getByTestId('finding')).toContainText('No voltage on Y');
});
