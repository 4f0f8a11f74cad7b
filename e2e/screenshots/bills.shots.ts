import { DAY_MS } from '@smart-meter/core/clock';
import { test } from '../support/fixtures';
import { press, roll, unroll } from '../support/money';
import { tariffFormOn } from '../support/tariff-form';
import { NET_METERED, WITH_DEMAND } from './plans';
import { JUNE_AFTERNOON } from './solar-home';

test.use({ startAt: JUNE_AFTERNOON });

const homeOf = (days: number, tariff?: object) =>
  ({
    channels: 6,
    name: 'Linden House',
    serial: 'SM-000123',
    historyFrom: Date.parse(JUNE_AFTERNOON) - days * DAY_MS,
    tariff,
  }) as const;

test('a net-metered home', async ({ page, site, openApp, shot }) => {
  const meter = await site.addMeter(homeOf(430, NET_METERED));
  await openApp(`meters/${meter.id}/bill`);
  await page.getByTestId('past-bills').waitFor();
  await unroll(page);
  await shot('bill-net-metered');
  await press(page, /^17 Jan/);
  await page.getByTestId('bill-statement').waitFor();
  await unroll(page);
  await shot('bill-lines-net-metered');
  await unroll(page, 320);
  await shot('bill-lines-320');
  await openApp(`meters/${meter.id}/what-if`);
  await page.getByTestId('battery').first().waitFor();
  await unroll(page);
  await shot('what-if-net-metered');
});

test('a home on time of use', async ({ page, site, openApp, shot }) => {
  const meter = await site.addMeter(homeOf(430, WITH_DEMAND));
  const form = tariffFormOn(page);
  await openApp(`meters/${meter.id}`);
  await page.getByTestId('price-now').waitFor();
  await unroll(page);
  await shot('dashboard-prices');
  await openApp(`meters/${meter.id}/bill`);
  await page.getByTestId('past-bills').waitFor();
  await unroll(page);
  await shot('bill');
  await press(page, /^March 2026/);
  await page.getByTestId('bill-statement').waitFor();
  await unroll(page);
  await shot('bill-lines');
  await roll(page);
  await page.getByRole('button', { name: 'Enter a paper bill' }).last().click();
  await form.field('Total').fill('131.20');
  await form.field('Import').fill('290');
  await shot('bill-paper');
  await press(page, 'Save and compare');
  await page.getByTestId('paper-verdict').waitFor();
  await shot('bill-paper-verdict');

  await openApp(`meters/${meter.id}/what-if`);
  await press(page, 'Enter a price for the payback');
  await form.field('Price for each kWh of capacity').fill('350');
  await form.field('Installation').fill('900');
  await shot('what-if-quote');
  await press(page, 'Work it out');
  await page
    .getByText(/^Pays back/)
    .first()
    .waitFor();
  await unroll(page);
  await shot('what-if');
  await roll(page);
  await press(page, /^Another plan/);
  await form.prices('0.22');
  await shot('what-if-plan');
  await press(page, 'Compare with my bills');
  await form.sheet.getByTestId('what-if-saves').waitFor();
  await shot('what-if-plan-result');
});

test('a new meter', async ({ page, site, openApp, account, shot }) => {
  const meter = await site.addMeter(homeOf(6));
  await openApp(`meters/${meter.id}/bill`);
  await page.getByText('No tariff yet').waitFor();
  await shot('bill-no-tariff');
  await account.put(`/meters/${meter.id}/tariff`, WITH_DEMAND);
  await page.getByTestId('past-bills').waitFor();
  await shot('bill-first');
  await press(page, /^What if/);
  await page.getByTestId('battery').first().waitFor();
  await shot('what-if-short');
});
