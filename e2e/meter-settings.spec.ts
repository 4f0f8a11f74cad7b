import { MINUTE_MS } from '@smart-meter/core/clock';
import { expect, expectAccessible, test } from './support/fixtures';
import { recordNotifications } from './support/notifications';

test('acceptance 11: delete meter', async ({ page, site, openApp, account, clock }) => {
  const notifications = await recordNotifications(page);
  const barn = await site.addMeter({ name: 'Barn' });
  const shop = await site.addMeter({ name: 'Shop' });
  for (const { id } of [barn, shop]) {
    await account.post('/alert-rules', { meterId: id, kind: 'meter_offline', enabled: true });
  }
  await openApp(`meters/${barn.id}/settings`);
  await page.evaluate('Notification.requestPermission()');
  await page.getByRole('button', { name: 'Delete meter' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Meters' })).toBeVisible();
  await expect(page.getByText('Shop')).toBeVisible();
  await expect(page.getByText('Barn')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(page.getByRole('switch', { name: 'offline' })).toHaveAccessibleName(
    'Meter goes offline, Shop',
  );

  // The meter that is kept shows that alerts do arrive.
  site.powerOff();
  await clock.skip(3 * MINUTE_MS);
  await expect.poll(notifications.shown).toEqual([expect.stringMatching(/^Shop: /)]);
  expect((await account.get('/alert-events')).body).toMatchObject([{ meterId: shop.id }]);
});

test('a new name and time zone are saved, and a bad name is kept for fixing', async ({
  page,
  site,
  openApp,
  account,
}) => {
  const meter = await site.addMeter({ name: 'Barn' });
  await openApp(`meters/${meter.id}/settings`);
  await page.getByRole('button', { name: 'Name Barn' }).waitFor();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByLabel('Search').fill('mumbai');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Asia/Kolkata' }).click();
  // Once it has faded out, a sheet takes the focus back to the button that opened it.
  await expect(page.getByLabel('Search')).toHaveCount(0);

  await page.getByRole('button', { name: 'Name Barn' }).click();
  const field = page.getByRole('textbox', { name: 'Name' });
  await field.fill('x'.repeat(41));
  await field.press('Enter');
  await expect(page.getByText('Enter a name of 1 to 40 characters')).toBeVisible();
  await page
    .getByRole('dialog', { name: 'Rename meter' })
    .getByRole('button', { name: 'Close' })
    .click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(field).toHaveValue('x'.repeat(41));
  await field.fill(' <b>Café</b> ');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Name <b>Café</b>' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('<b>Café</b>')).toHaveCount(1);
  expect((await account.get(`/meters/${meter.id}`)).body).toMatchObject({
    timezone: 'Asia/Kolkata',
  });
});
