import type { Route } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { expect, test } from '../support/fixtures';
import { choose, EUROS, press, TIME_OF_USE, touchChart, unroll } from '../support/money';
import { addSolarHome, JUNE_AFTERNOON } from './solar-home';

test.use({ startAt: JUNE_AFTERNOON });

test('insights of a solar meter', async ({ page, site, openApp, account, shot }) => {
  const meter = await addSolarHome(site, 560);
  await account.patch(`/meters/${meter.id}`, { co2GramsPerKWh: 380 });
  await openApp(`meters/${meter.id}/insights`);
  await press(page, /^Payback/);
  await page.getByLabel('System cost').fill('12.500');
  await page.getByLabel('Saved before this meter').fill('1850');
  await shot('insights-system-cost');
  await press(page, /^Yes/);
  await press(page, 'Save');
  await expect(page.getByText('Paid back so far')).toBeVisible();
  await page.getByRole('radio', { name: 'Day' }).scrollIntoViewIfNeeded();
  await shot('insights');
  await touchChart(page, 'Running total of savings', 12, 20);
  await shot('insights-tooltip');
  await press(page, 'Export as CSV');
  await shot('insights-export');
  await press(page, 'Close');
  await unroll(page);
  await shot('insights-whole');
  for (const section of ['Solar', 'Consumption']) {
    await choose(page, section);
    await unroll(page);
    await shot(`insights-${section.toLowerCase()}`);
  }
  await choose(page, 'Savings');
  await choose(page, 'Dates');
  await choose(page, 'kWh');
  await unroll(page, 320);
  await shot('insights-whole-320');
});

test('insights with little to go on', async ({ page, site, openApp, account, clock, shot }) => {
  const since = (ms: number) => ({ historyFrom: clock.now() - ms });
  const meters = {
    'no-readings': await site.addMeter({ channels: 6, name: 'Barn', hasNetwork: false }),
    'first-day': await site.addMeter({
      channels: 6,
      name: 'Home',
      tariff: EUROS,
      ...since(5 * HOUR_MS),
    }),
    'no-tariff': await site.addMeter({ channels: 6, name: 'Home', ...since(40 * DAY_MS) }),
    'no-solar': await site.addMeter({
      channels: 3,
      name: 'Workshop',
      tariff: TIME_OF_USE,
      ...since(70 * DAY_MS),
    }),
    'unmetered-solar': await site.addMeter({
      channels: 1,
      name: 'Cottage',
      tariff: EUROS,
      faults: ['unmetered-solar'],
      ...since(70 * DAY_MS),
    }),
  };
  await account.patch(`/meters/${meters['unmetered-solar'].id}`, { unmeteredSolar: true });
  await account.patch(`/meters/${meters['first-day'].id}`, { systemCost: '9800' });
  for (const [name, meter] of Object.entries(meters)) {
    await openApp(`meters/${meter.id}/insights`);
    await page.getByText(/^(Dates|No readings yet)$/).waitFor();
    await unroll(page);
    await shot(`insights-${name}`);
  }
});

test('insights that have not arrived', async ({ page, site, openApp, shot }) => {
  const meter = await site.addMeter({ channels: 6, name: 'Home' });
  const request = new Promise<Route>((hold) => void page.route(/\d\/meters\/.*\/insights/, hold));
  await openApp(`meters/${meter.id}/insights`);
  await page.getByText('Home').last().waitFor();
  await shot('insights-loading');
  await (await request).abort();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await shot('insights-error');
});
