import type { Page, Route } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { expect, test } from '../support/fixtures';
import { choose, EUROS, pickCurrency, press, TIME_OF_USE, touchChart } from '../support/money';

test.use({ startAt: '2026-06-18T14:20:00Z' });

/** Makes the phone as tall as the page, so that one picture holds all of it. */
async function unroll(page: Page, width = 390) {
  await page.setViewportSize({ width, height: 600 });
  await page.waitForTimeout(300);
  const hidden = await page.evaluate<number>(
    `Math.max(...[...document.querySelectorAll('[role=main] div')].map((box) => box.scrollHeight - box.clientHeight))`,
  );
  await page.setViewportSize({ width, height: Math.max(844, 600 + hidden) });
}

test('insights of a solar meter', async ({ page, site, openApp, account, clock, shot }) => {
  const historyFrom = clock.now() - 560 * DAY_MS;
  const meter = await site.addMeter({
    channels: 6,
    name: 'Home',
    historyFrom,
    tariff: TIME_OF_USE,
  });
  await account.patch(`/meters/${meter.id}`, { co2GramsPerKWh: 380 });
  await openApp(`meters/${meter.id}/insights`);
  await press(page, /^Payback/);
  await page.getByLabel('System cost').fill('12.500');
  await page.getByLabel('Saved before this meter').fill('1850');
  await shot('insights-system-cost');
  await press(page, /^Yes/);
  await press(page, 'Save');
  await expect(page.getByText('Paid back so far')).toBeVisible();
  await shot('insights');
  await touchChart(page, 'Running total of savings', 12, 19);
  await shot('insights-tooltip');
  await press(page, 'Export as CSV');
  await shot('insights-export');
  await press(page, 'Close');
  await unroll(page);
  await shot('insights-whole');
  await choose(page, 'Dates');
  await choose(page, 'Solar, kWh');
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
    await page.getByText(/Trends|No readings yet/).waitFor();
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

test('statistics', async ({ page, site, openApp, clock, shot, context }) => {
  const historyFrom = clock.now() - 130 * DAY_MS;
  const meter = await site.addMeter({
    channels: 6,
    name: 'Home',
    historyFrom,
    tariff: TIME_OF_USE,
  });
  await openApp(`meters/${meter.id}/statistics`);
  await touchChart(page, 'Consumption in kWh', 7, 24);
  await shot('statistics-day');
  await choose(page, 'Solar');
  await choose(page, 'Month');
  await page.getByRole('slider').waitFor();
  await shot('statistics-month');
  await choose(page, 'Export');
  await choose(page, 'Year');
  await page.getByRole('slider').waitFor();
  await shot('statistics-year');
  await press(page, 'Previous year');
  await page.getByText('No readings for this period').waitFor();
  await shot('statistics-empty');
  await page.setViewportSize({ width: 320, height: 568 });
  await press(page, 'Next year');
  await choose(page, 'Import');
  await shot('statistics-320');
  await page.setViewportSize({ width: 390, height: 844 });
  await context.setOffline(true);
  await shot('statistics-offline');
  await choose(page, 'Month');
  await press(page, 'Previous month');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await shot('statistics-error');
});

test('statistics after a power cut', async ({ page, site, openApp, clock, shot }) => {
  const meter = await site.addMeter({
    channels: 1,
    name: 'Flat',
    historyFrom: clock.now() - 2 * DAY_MS,
  });
  meter.powerOff();
  await clock.jump(3 * HOUR_MS);
  meter.powerOn();
  await meter.synced();
  await openApp(`meters/${meter.id}/statistics`);
  await page.getByTestId('coverage-note').waitFor();
  await shot('statistics-estimated-no-tariff');
});

test('the first tariff', async ({ page, site, openApp, clock, shot }) => {
  const meter = await site.addMeter({
    channels: 6,
    name: 'Home',
    historyFrom: clock.now() - 20 * DAY_MS,
  });
  await openApp(`meters/${meter.id}/tariff`);
  await page.getByLabel('Import price').waitFor();
  await shot('tariff-empty');
  await page.getByLabel('Import price').fill('28,49');
  await press(page, 'Review and save');
  await shot('tariff-questions');
  await press(page, /^Yes/);
  await page.getByLabel('Export price').fill('0.08');
  await press(page, 'Review and save');
  await page.getByTestId('preview-total').waitFor();
  await shot('tariff-first');
});

test('a tariff with a history', async ({ page, site, openApp, account, clock, shot }) => {
  const tariff = { ...EUROS, importPrice: '0.2849', effectiveFrom: 'start' };
  const meter = await site.addMeter({
    channels: 3,
    name: 'Workshop',
    historyFrom: clock.now() - 20 * DAY_MS,
    tariff,
  });
  await account.put(`/meters/${meter.id}/tariff`, { ...TIME_OF_USE, effectiveFrom: '2026-04-01' });
  await account.put(`/meters/${meter.id}/tariff`, {
    ...EUROS,
    importPrice: '0.32',
    effectiveFrom: '2026-10-01',
  });
  await openApp(`meters/${meter.id}/tariff?confirm=true`);
  await page.getByText('Are these your prices?').waitFor();
  await shot('tariff-new-owner');
  await openApp(`meters/${meter.id}/tariff`);
  await press(page, /^More/);
  await unroll(page);
  await shot('tariff-whole');
  await unroll(page, 320);
  await shot('tariff-whole-320');
  await page.setViewportSize({ width: 390, height: 844 });
  await press(page, 'Add a time window');
  await page.getByRole('dialog').getByLabel('Import price').fill('0.5');
  await press(page, 'Use this window');
  await shot('tariff-window');
  await press(page, 'Close');
  await press(page, 'Discard');
  await page.getByLabel('Import price', { exact: true }).fill('0.34');
  await press(page, 'Review and save');
  await page.getByRole('radio', { name: 'From a date' }).click();
  await page.getByTestId('preview-total').waitFor();
  await shot('tariff-change');
  await press(page, 'Close');
  await pickCurrency(page, 'swiss', 'CHF');
  await press(page, 'Review and save');
  await page.getByTestId('preview-total').waitFor();
  await shot('tariff-new-currency');
  await press(page, 'Close');
  await press(page, /^Until 31 Mar/);
  await page.getByText('Correct prices').waitFor();
  await shot('tariff-correction');
});
