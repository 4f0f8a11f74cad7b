import { readFileSync } from 'node:fs';
import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { scriptedPower } from '@smart-meter/simulator/sources/scripted';
import {
  hasMeasuredData,
  measuredFile,
  measuredRows,
} from '@smart-meter/simulator/testing/measured-data';
import { expect, expectAccessible, test } from './support/fixtures';
import { pickCurrency, press } from './support/money';
import { burstsAt, MARKET_FILE, RATE_FILE, tariffFormOn, twoEvenings } from './support/tariff-form';

test.use({ startAt: '2026-07-03T10:05:00Z' });

test('an uploaded series prices the bill, once a clash with it is cleared', async ({
  page,
  site,
  openApp,
}) => {
  const meter = await site.addMeter(twoEvenings);
  const form = tariffFormOn(page);
  await openApp(`meters/${meter.id}/tariff`);
  await form.prices('0.30');
  await form.ask('tiers');
  await form.ask('market');
  await form.tier(page.getByTestId('question-tiers'), 2, '100', '0.5');
  await form.toggle('My price follows the market');
  await form.chooseFile('Upload prices', 'day ahead.csv', MARKET_FILE);
  await form.sheet.getByRole('button', { name: 'Upload', exact: true }).click();
  await expect(form.sheet).toContainText('From -€0.05 to €0.20 per kWh');
  await press(page, 'Done');
  await form.field('Fixed part of the import price').fill('0.10');

  await form.review();
  await expect(page.getByText('Market prices cannot have tiers.')).toBeVisible();
  await expect(form.field('Fixed part of the import price')).toHaveValue('0.10');
  await expectAccessible(page);
  await press(page, 'Remove Tier 2');
  await expect(page.getByText('Market prices cannot have tiers.')).toHaveCount(0);
  await form.review();
  // 50 kWh at 0.30 and 50 at 0.05 from the series; on the 12th, 100 at the tariff's own 0.30.
  await expect(page.getByTestId('preview-total')).toHaveText('€47.50');
  await form.save();
});

test('a rate file fills the form, and one that is no rate says why', async ({
  page,
  site,
  openApp,
}) => {
  const meter = await site.addMeter(twoEvenings);
  const form = tariffFormOn(page);
  await openApp(`meters/${meter.id}/tariff`);
  await press(page, 'Rate file');
  await form.chooseFile('Choose a file', 'prices.csv', MARKET_FILE);
  await expect(form.sheet.getByRole('alert')).toContainText('JSON');
  await form.chooseFile('Choose a file', 'rate.json', `\uFEFF${RATE_FILE}`);
  await expect(page.getByTestId('question-tiers')).toContainText('2 tiers');
  await form.review();
  await expect(page.getByTestId('preview-total')).toHaveText('US$34.00');
});

test('a common plan takes its prices, and a place’s holidays count as Sundays', async ({
  page,
  site,
  openApp,
}) => {
  // From 11:00 on Wednesday 3 June, and on Thursday 4 June, which is Corpus Christi in Bavaria.
  const meter = await site.addMeter(
    burstsAt({ gridW: 50_000 }, '2026-06-03T09:00Z', '2026-06-04T09:00Z'),
  );
  const form = tariffFormOn(page);
  await openApp(`meters/${meter.id}/tariff`);
  await form.review();
  await form.prices('0.10');
  await press(page, 'Common plans');
  await press(page, /^Three periods/);
  await form.part('Window 5').waitFor();
  await expect(page.getByText(/^Check what is marked/)).toHaveCount(0);
  await form.review();
  await expect(page.getByText('Enter this window’s price.')).toHaveCount(5);
  for (const number of [1, 2, 3, 4, 5]) {
    await form
      .field('Import price', form.part(`Window ${number}`))
      .fill(number % 2 ? '0.2' : '0.3');
  }
  await form.field('Rate').fill('21');
  await press(page, /^Public holidays/);
  await form.pick('Country', 'Germany');
  await form.pick('State or region', 'BY', 'Ba(yern|varia)');
  await page.getByRole('checkbox', { name: 'Corpus Christi' }).waitFor();
  await press(page, 'Use these holidays');
  await form.review();
  await expect(page.getByTestId('preview-total')).toHaveText('€48.40');
  await expect(page.getByTestId('bill-preview')).toContainText(
    /Other times.*10:00–14:00 and 1\smore/,
  );
});

test('slabs with net metering give the bill and savings of the manual’s example', async ({
  page,
  site,
  openApp,
}) => {
  // Five times: 60 kWh of solar, of which 40 are exported, and then 50 kWh of import.
  const steps = [1, 2, 3, 4, 5].flatMap((day) => [
    { from: Date.UTC(2026, 5, day, 8), solarW: 30_000, gridW: -20_000 },
    { from: Date.UTC(2026, 5, day, 10), gridW: 25_000 },
    { from: Date.UTC(2026, 5, day, 12), gridW: 0 },
  ]);
  const meter = await site.addMeter({ ...twoEvenings, channels: 6, source: scriptedPower(steps) });
  const form = tariffFormOn(page);
  await openApp(`meters/${meter.id}/bill`);
  await press(page, 'Set a tariff');
  await pickCurrency(page, 'india', 'INR');
  await form.prices('3', '2.50');
  await press(page, 'Common plans');
  await press(page, /^Monthly slabs/);
  await press(page, 'Remove Tier 4');
  await press(page, 'Remove Tax 1');
  await form.field('Price', form.part('Tier 2')).fill('5');
  await form.field('Price', form.part('Tier 3')).fill('8');
  await form.review();
  await form.save();

  await press(page, /^June 2026/);
  await expect(page.getByTestId('bill-total')).toHaveText('₹150.00');
  await expect(page.getByTestId('total-without-solar')).toHaveText('₹1,700.00');
  await expect(page.getByTestId('statement-savings')).toContainText('₹1,550.00');
  await expect(page.getByText(/Your export covered 200\skWh/)).toBeVisible();
});

test.describe('a real tariff', () => {
  test.skip(!hasMeasuredData, 'needs the measured data');
  test.use({ startAt: '2019-01-01T12:05:00Z' });

  test('typed in from the paper, gives the System Advisor Model’s twelve bills', async ({
    page,
    site,
    openApp,
  }) => {
    const historyFrom = Date.parse('2018-01-01T00:00Z');
    const fifthOf = (watts: number) => Math.sign(watts) * Math.round(Math.abs(watts) / 20) * 4;
    const steps = (await measuredRows('aargau-business-15min.csv')).map((row, index) => ({
      from: historyFrom + index * QUARTER_HOUR_MS,
      solarW: fifthOf(row.solarW[0]!),
      gridW: fifthOf(row.gridW[0]!),
    }));
    const meter = await site.addMeter({
      channels: 6,
      timezone: 'UTC',
      historyFrom,
      source: scriptedPower(steps),
    });

    const form = tariffFormOn(page);
    const [winter, summer] = [page.getByTestId('question-tiers'), form.part('Window 1')];
    await openApp(`meters/${meter.id}/tariff`);
    await pickCurrency(page, 'usd', 'USD');
    await form.prices('0.25902', '0.03');
    await form.ask('tiers');
    await form.tier(winter, 2, '8.2', '0.32596');
    await form.tier(winter, 3, '32.8', '0.40745');
    await form.answer('As an allowance for each day');
    await form.ask('windows');
    await press(page, 'Add a time window');
    for (const name of ['Saturday', 'Sunday']) await page.getByRole('checkbox', { name }).click();
    await form.pick('From', '00:00');
    await form.pick('Until', '24:00');
    await form.toggle('Only in part of the year');
    await form.pick('First day', '1 May');
    await form.pick('Last day', '31 Oct');
    await press(page, 'Use these times');
    await press(page, 'Its own export price or tiers');
    await form.tier(summer, 2, '6.8', '0.32596');
    await form.tier(summer, 3, '27.2', '0.40745');
    await form.ask('export');
    await form.answer('Yes, over the whole bill');
    await form.answer('It goes into a kWh bank');
    await form.toggle('It is settled once a year');
    await form.ask('fixed');
    await form.field('Minimum charge').fill('10');
    await form.review();
    await form.save();

    const rows = readFileSync(measuredFile('tariffs/bills.csv'), 'utf8').split('\n');
    const right = rows
      .filter((row) => row.startsWith('pge-e1,net metering'))
      .map((row) => row.split(','));
    const dollars = (amount?: string) => `US$${Math.abs(Number(amount)).toFixed(2)}`;
    expect(right).toHaveLength(12);
    await openApp(`meters/${meter.id}/bill`);
    await press(page, /^Show all/);
    for (const [, , month, total, withoutSolar] of right) {
      const name = new Date(month!).toLocaleDateString('en-GB', {
        month: 'long',
        year: 'numeric',
        timeZone: 'UTC',
      });
      await press(page, new RegExp(`^${name}`));
      await expect(page.getByTestId('bill-total')).toHaveText(dollars(total));
      await expect(page.getByTestId('total-without-solar')).toHaveText(dollars(withoutSolar));
      await page.getByRole('button', { name: 'Back' }).filter({ visible: true }).last().click();
    }
  });
});
