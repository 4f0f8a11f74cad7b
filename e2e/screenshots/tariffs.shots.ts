import { DAY_MS } from '@smart-meter/core/clock';
import { test } from '../support/fixtures';
import { EUROS, pickCurrency, press, roll, TIME_OF_USE, unroll } from '../support/money';
import { MARKET_FILE, RATE_FILE, tariffFormOn } from '../support/tariff-form';

test.use({ startAt: '2026-06-18T14:20:00Z' });

test('the first tariff', async ({ page, site, openApp, clock, shot }) => {
  const meter = await site.addMeter({
    channels: 6,
    name: 'Home',
    historyFrom: clock.now() - 70 * DAY_MS,
  });
  await openApp(`meters/${meter.id}/tariff`);
  await page.getByLabel('Import price').waitFor();
  await unroll(page);
  await shot('tariff-empty');
  await roll(page);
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
    historyFrom: clock.now() - 70 * DAY_MS,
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
  const form = tariffFormOn(page);
  await form.ask('windows');
  await unroll(page);
  await shot('tariff-whole');
  await unroll(page, 320);
  await shot('tariff-whole-320');
  await roll(page);
  await press(page, 'Add a time window');
  await form.pick('From', '22:00');
  await form.pick('Until', '06:00');
  await form.toggle('Only in part of the year');
  await press(page, 'Use these times');
  await shot('tariff-window');
  await press(page, 'Close');
  await press(page, 'Discard');
  await form.prices('0.34');
  await press(page, 'Review and save');
  await page.getByRole('radio', { name: 'From a date' }).click();
  await page.getByLabel('Applies from').fill('2026-05-10');
  await page.getByTestId('resulting-entry').getByText('10 May').waitFor();
  await shot('tariff-change');
  await page.getByRole('button', { name: 'Save prices' }).scrollIntoViewIfNeeded();
  await shot('tariff-change-end');
  await press(page, 'Close');
  await pickCurrency(page, 'swiss', 'CHF');
  await press(page, 'Review and save');
  await shot('tariff-new-currency');
  await press(page, /^Until 31 Mar/);
  await page.getByText('Correct prices').waitFor();
  await shot('tariff-correction');
});

test('the questions', async ({ page, site, openApp, shot }) => {
  const meter = await site.addMeter({ channels: 6, name: 'Home' });
  const form = tariffFormOn(page);
  async function whole(name: string) {
    await unroll(page);
    await shot(name);
    await roll(page);
  }
  async function startFrom(region: string, shape: RegExp) {
    await press(page, 'Common plans');
    await form.answer(region);
    await shot('tariff-shapes');
    await press(page, shape);
  }
  await openApp(`meters/${meter.id}/tariff`);
  await form.prices('0.25', '0.05');
  await startFrom('India', /^Two-month/);
  await form.field('Price').fill('0.3');
  await whole('tariff-slabs');
  await startFrom('Australia', /^Demand/);
  await form.review();
  await whole('tariff-demand');

  await startFrom('Europe', /^Market/);
  await form.chooseFile('Upload prices', 'day ahead.csv', MARKET_FILE);
  await shot('tariff-series');
  await form.sheet.getByRole('button', { name: 'Upload', exact: true }).click();
  await page.getByText('24 prices were read').waitFor();
  await shot('tariff-series-read');
  await press(page, 'Done');
  await whole('tariff-market');

  await startFrom('Europe', /^Day and night/);
  await press(page, /^Public holidays/);
  await form.pick('Country', 'Spain');
  await page.getByText(/^These count/).waitFor();
  await shot('tariff-holidays');
  await press(page, 'Use these holidays');

  await press(page, 'Rate file');
  await shot('tariff-rate-file');
  await form.chooseFile('Choose a file', 'rate.json', RATE_FILE);
  await page.getByText(/Example Power/).waitFor();
  await whole('tariff-rate-read');
});
