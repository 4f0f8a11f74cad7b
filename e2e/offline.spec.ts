import { DAY_MS } from '@smart-meter/core/clock';
import { expect, test } from './support/fixtures';
import { storedAnswers } from './support/stored-answers';

test('without a network a write is refused with the reason, and works later', async ({
  page,
  context,
  site,
  openApp,
}) => {
  const meter = await site.addMeter({ name: 'Barn' });
  await openApp(`meters/${meter.id}/settings`);
  await page.getByRole('button', { name: 'Name Barn' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Shed');

  await context.setOffline(true);
  await expect(page.getByText('No connection').last()).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('You are offline, so nothing was changed')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('No connection')).toHaveCount(0);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Name Shed' })).toBeVisible();
});

test('cached buckets survive a restart while the server does not answer', async ({
  page,
  site,
  openApp,
  clock,
}) => {
  const meter = await site.addMeter({
    power: { gridW: 1000 },
    historyFrom: clock.now() - 2 * DAY_MS,
  });
  await openApp(`meters/${meter.id}/statistics`);
  await expect.poll(() => storedAnswers(page)).toContain('consumedWh');
  const chart = page.getByRole('slider');
  await expect(chart).toBeVisible();

  // Calls hang, so only the 10 s timeout can end them.
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    () => {},
  );
  await page.reload();
  await expect(chart).toBeVisible();
  await expect(page.getByText('No connection').last()).toBeVisible();
  await expect(chart).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText('No connection')).toHaveCount(0);
});
