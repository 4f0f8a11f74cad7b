import { DAY_MS } from '@smart-meter/core/clock';
import { test } from '../support/fixtures';
import { EUROS, pickCurrency, press, TIME_OF_USE, unroll } from '../support/money';

test.use({ startAt: '2026-06-18T14:20:00Z' });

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
