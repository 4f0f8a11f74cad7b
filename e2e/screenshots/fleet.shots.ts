import { SECOND_MS } from '@smart-meter/core/clock';
import { expect, test } from '../support/fixtures';

test('fleet', async ({ page, context, server, account, site, clock, openApp, shot }) => {
  const press = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const owner = await server.addUser();
  await site.addMeter({
    name: 'Bakery',
    channels: 3,
    power: { gridW: 8200 },
    faults: ['no-voltage-Y'],
  });
  const farm = await site.addMeter({
    name: 'Hill Farm',
    power: { solarW: 3000, gridW: -1000 },
    faults: ['reversed-solar-B'],
    owner,
  });
  const barn = await site.addMeter({ name: 'Old Barn', channels: 1, hasNetwork: false });
  await server.addMember(farm, account, 'installer');
  await account.put(`/meters/${barn.id}/note`, { note: 'Router is in the loft. Ask for Zoë.' });
  await clock.skip(40 * SECOND_MS);
  await server.db
    .updateTable('meters')
    .set({ lastSeenAt: server.clock.now() - 2e8 })
    .where('id', '=', barn.id)
    .execute();

  await openApp();
  await expect(page.getByTestId('live-badge').first()).toHaveText('Live');
  await shot('fleet');
  await page.getByRole('radio', { name: /^Needs attention/ }).click();
  await shot('fleet-attention');
  await press(/^Sort by/);
  await shot('fleet-sort');
  await press('Close');
  await context.setOffline(true);
  await page.getByLabel('Search meters').fill('barn');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await shot('fleet-search-offline');
  await context.setOffline(false);

  await openApp(`meters/${barn.id}/settings`);
  await press(/Private note Router/);
  await shot('fleet-note');

  await openApp('account');
  await press('Make a key');
  await page.getByRole('textbox', { name: 'Name of the key' }).fill('Home Assistant');
  await press('Make key');
  await page.getByTestId('issued-key').waitFor();
  await shot('keys-new');
  await press('Done');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await shot('keys');
});
