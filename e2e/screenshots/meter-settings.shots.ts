import { test } from '../support/fixtures';

test('meter settings', async ({ page, site, openApp, shot }) => {
  const meter = await site.addMeter({ name: 'Home', serial: 'SM-000123' });
  const press = (name: string) => page.getByRole('button', { name }).last().click();
  await openApp(`meters/${meter.id}/settings`);
  await page.getByRole('button', { name: 'Name Home' }).waitFor();
  await shot('settings');

  await press('Time zone');
  await shot('settings-time-zone');
  await press('Close');
  await page.getByLabel('Search').waitFor({ state: 'detached' });

  await press('Name Home');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('The workshop behind the old dairy, north end');
  await press('Save');
  await shot('settings-rename-error');
  await press('Close');
  await shot('settings-discard');
  await press('Discard');

  await page.getByRole('button', { name: 'Delete meter' }).scrollIntoViewIfNeeded();
  await shot('settings-end');
  await press('Delete meter');
  await shot('settings-delete');
});
