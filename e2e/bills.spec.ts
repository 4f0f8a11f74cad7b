import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { scriptedPower } from '@smart-meter/simulator/sources/scripted';
import { expect, expectAccessible, test } from './support/fixtures';
import { choose, EUROS, press, TIME_OF_USE } from './support/money';
import { tariffFormOn } from './support/tariff-form';

test.use({ startAt: '2026-06-18T06:05:00Z' });

/** Each day, 10 kWh of solar is exported at noon, and 10 kWh is imported in the evening. */
function evenDaysFrom(date: string) {
  const historyFrom = Date.parse(`${date}T00:00Z`);
  const steps = Array.from({ length: 450 }, (_, day) => historyFrom + day * DAY_MS).flatMap(
    (start) => [
      { from: start + 10 * HOUR_MS, solarW: 2500, gridW: -2500 },
      { from: start + 14 * HOUR_MS, gridW: 0 },
      { from: start + 17 * HOUR_MS, gridW: 2500 },
      { from: start + 21 * HOUR_MS, gridW: 0 },
    ],
  );
  return { channels: 6, timezone: 'UTC', historyFrom, source: scriptedPower(steps) } as const;
}

test('the Bill screen forecasts this cycle, and finds where a paper bill differs', async ({
  page,
  site,
  openApp,
}) => {
  const tariff = {
    ...EUROS,
    tiers: [{ aboveKWh: '200', importPrice: '0.40' }],
    fixedCharge: '10',
    demand: [{ pricePerKW: '2' }],
  };
  const meter = await site.addMeter({ ...evenDaysFrom('2026-04-01'), tariff });
  const form = tariffFormOn(page);
  await openApp(`meters/${meter.id}/bill`);
  // 17 days: 51 for import, less 13.60 for export, with 10 fixed and 5 for demand.
  await expect(page.getByTestId('total-so-far')).toHaveText('€52.40');
  await expect(page.getByTestId('likely-total')).toHaveText('€91.00');
  await expect(page.getByTestId('running-bill')).toContainText('13 days left');
  await expect(page.getByTestId('standings')).toContainText('30 kWh until the next tier');
  await expect(page.getByTestId('standings')).toContainText('Peak so far: 2.5 kW');
  await expectAccessible(page);

  await press(page, /^April 2026/);
  await expect(page.getByTestId('bill-total')).toHaveText('€91.00');
  await expect(page.getByTestId('total-without-solar')).toHaveText('€115.00');
  await expect(page.getByTestId('bill-line').nth(1)).toHaveText(/^Tier 2€0.40\/kWh€40.00100\skWh/);
  await expectAccessible(page);

  const verdict = page.getByTestId('paper-verdict');
  async function enter(total: string, importKWh: string) {
    await form.field('Total').fill(total);
    await form.field('Import').fill(importKWh);
    await press(page, 'Save and compare');
  }
  await page.getByRole('button', { name: 'Enter a paper bill' }).last().click();
  await enter('111', '350');
  await expect(verdict).toContainText('The energy differs');
  await expectAccessible(page);
  await press(page, 'Edit');
  await enter('111', '300');
  await expect(verdict).toContainText('The prices differ');
  await press(page, 'Edit');
  await page.getByLabel('Last day').fill('2026-05-05');
  await enter('107', '350');
  await expect(verdict).toContainText('The dates differ');

  // Moved to another month, it leaves nothing behind.
  await press(page, 'Edit');
  await page.getByLabel('Last day').fill('2026-05-31');
  await page.getByLabel('First day').fill('2026-05-01');
  await enter('94.20', '310');
  await expect(verdict).toContainText('It matches');
  await press(page, 'Remove');
  await page.getByText('Remove this paper bill?').waitFor();
  await press(page, 'Remove');
  await expect(page.getByText('Paper bill removed')).toBeVisible();
  await expect(page.getByTestId('paper-bills').last()).not.toContainText('Apr');
});

test('the dashboard gives the price now and its next change, and day charts shade it', async ({
  page,
  site,
  openApp,
}) => {
  const meter = await site.addMeter({ ...evenDaysFrom('2026-06-16'), tariff: TIME_OF_USE });
  await openApp(`meters/${meter.id}`);
  await expect(page.getByTestId('price-now')).toContainText('€0.30 per kWh now');
  await expect(page.getByTestId('price-now')).toContainText('Rises to €0.42 at 17:00');
  await openApp(`meters/${meter.id}/statistics`);
  await choose(page, 'Day');
  await expect(page.getByText('High price').filter({ visible: true })).toBeVisible();
});

test('What if prices batteries, panels and another plan on a year of bills', async ({
  page,
  site,
  openApp,
  account,
}) => {
  const meter = await site.addMeter({ ...evenDaysFrom('2025-05-01'), tariff: EUROS });
  const form = tariffFormOn(page);
  await openApp(`meters/${meter.id}/bill`);
  await press(page, /^What if/);
  // A 5 kWh battery takes 5,556 whole Wh a day at 0.08, and gives 5,000 at 0.30.
  const battery = page.getByTestId('battery').filter({ hasText: /^5\skWh/ });
  await expect(battery).toContainText('€385.26 a year');
  await press(page, 'Enter a price for the payback');
  await form.field('Price for each kWh of capacity').fill('400');
  await press(page, 'Work it out');
  await expect(battery).toContainText('Pays back in 5.2 years');

  await choose(page, '+100%');
  await expect(page.getByTestId('what-if-saves')).toHaveText('€292.00');
  await expectAccessible(page);

  await press(page, /^Another plan/);
  await form.prices('0.25');
  await press(page, 'Compare with my bills');
  await expect(form.sheet.getByTestId('what-if-saves')).toHaveText('€182.50');
  expect((await account.get(`/meters/${meter.id}/tariff`)).body).toMatchObject(EUROS);
});

test('What if says when there is less than a year to go on', async ({ page, site, openApp }) => {
  const meter = await site.addMeter({ ...evenDaysFrom('2026-05-01'), tariff: EUROS });
  await openApp(`meters/${meter.id}/what-if`);
  await expect(page.getByText('Only 31 days to go on')).toBeVisible();
  await expect(page.getByTestId('battery').first()).toContainText('in 31 days');
  await expect(page.getByText(/Payback needs a whole year/)).toBeVisible();
});
