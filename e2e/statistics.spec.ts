import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { scriptedPower } from '@smart-meter/simulator/sources/scripted';
import { expect, expectAccessible, test } from './support/fixtures';
import { choose, EUROS, press, touchChart } from './support/money';
import { storedAnswers } from './support/stored-answers';

test.use({ startAt: '2025-10-28T11:05:00Z' });

test('acceptance 6: month cost', async ({ page, site, openApp }) => {
  const from = Date.parse('2025-10-06T00:00:00Z');
  const meter = await site.addMeter({
    channels: 3,
    historyFrom: Date.parse('2025-09-30T00:00:00Z'),
    source: scriptedPower([
      { from, gridW: 2000 },
      { from: from + 50 * HOUR_MS, gridW: 0 },
    ]),
    tariff: EUROS,
  });
  await openApp(`meters/${meter.id}/statistics`);
  await choose(page, 'Import');
  await choose(page, 'Month');

  await expect(page.getByTestId('period')).toHaveText('October 2025');
  await expect(page.getByTestId('total-energy')).toHaveText('100 kWh');
  await expect(page.getByTestId('total-money')).toHaveText('€30.00');
  await expect(page.getByRole('radio', { name: 'Solar' })).toHaveCount(0);
  await expectAccessible(page);
});

test('acceptance 7: DST day', async ({ page, site, openApp, clock }) => {
  const midnight = Date.parse('2025-10-25T22:00:00Z');
  // Each hour differs, so a bar that is lost, doubled or moved shows.
  const hours = Array.from({ length: 27 }, (_, hour) => ({
    from: midnight + (hour - 1) * HOUR_MS,
    gridW: 400 + 40 * hour,
  }));
  const historyFrom = clock.now() - 4 * DAY_MS;
  const meter = await site.addMeter({ channels: 1, historyFrom, source: scriptedPower(hours) });
  await openApp(`meters/${meter.id}/statistics`);
  await page.getByLabel('Date').fill('2025-10-26');

  await expect(page.getByTestId('period')).toHaveText('Sun, 26 Oct 2025');
  await expect(page.getByTestId('bar-measured')).toHaveCount(25);
  await page.getByRole('slider').focus();
  const shown: string[] = [];
  while (shown.length < 25) {
    await page.keyboard.press('ArrowRight');
    shown.push((await page.getByRole('slider').getAttribute('aria-valuetext'))!);
  }
  const barsWh = shown.map((text) => Math.round(Number(/([\d.]+)\skWh/.exec(text)![1]) * 1000));
  expect(barsWh).toEqual(hours.slice(1, 26).map(({ gridW }) => gridW));
  const sumWh = barsWh.reduce((sum, energyWh) => sum + energyWh);
  await expect(page.getByTestId('total-energy')).toHaveText(`${sumWh / 1000} kWh`);
  await expect(await touchChart(page, 'Consumption', 2, 25)).toContainText('02:00, before');
  await expect(await touchChart(page, 'Consumption', 3, 25)).toContainText('02:00, after');
});

test('the future is the meter’s, not the phone’s', async ({ page, site, openApp, clock }) => {
  const historyFrom = clock.now() - 2 * DAY_MS;
  const meter = await site.addMeter({ channels: 1, timezone: 'Pacific/Auckland', historyFrom });
  await openApp(`meters/${meter.id}/statistics`);

  await expect(page.getByTestId('period')).toHaveText('Wed, 29 Oct 2025');
  await expect(page.getByRole('button', { name: 'Next day' })).toBeDisabled();
  await page.getByLabel('Date').fill('2025-10-30');
  await expect(page.getByTestId('period')).toHaveText('Wed, 29 Oct 2025');

  await page.getByLabel('Date').fill('2025-01-05');
  await expect(page.getByTestId('period')).toHaveText('Wed, 29 Oct 2025');
});

test('a tap opens a bar, a gap says so, and the steps end where the history starts', async ({
  page,
  site,
  openApp,
  account,
  clock,
}) => {
  const historyFrom = clock.now() - 4 * DAY_MS;
  const meter = await site.addMeter({ channels: 1, historyFrom, power: { gridW: 500 } });
  await account.post(`/meters/${meter.id}/erasures`, { from: '2025-10-25', to: '2025-10-26' });
  await openApp(`meters/${meter.id}/statistics`);
  await choose(page, 'Month');
  await expect(page.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  await touchChart(page, 'Consumption', 26, 31);
  await expect(page.getByTestId('period')).toHaveText('Mon, 27 Oct 2025');
  // The day before had 25 hours.
  await expect(page.getByTestId('comparison')).toContainText(/4% less than Sun, 26 Oct 2025/);

  await page.getByLabel('Date').fill('2025-10-25');
  await expect(page.getByText('No readings for this period')).toBeVisible();
  await expect(page.getByTestId('total-energy')).toHaveText('—');
  await press(page, 'Previous day');
  await expect(page.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

test('bars outlive a restart without the server', async ({ page, site, openApp, clock }) => {
  const historyFrom = clock.now() - 3 * DAY_MS;
  const meter = await site.addMeter({ channels: 1, historyFrom, power: { gridW: 500 } });
  await openApp(`meters/${meter.id}/statistics`);
  await press(page, 'Previous day');
  await expect(page.getByTestId('total-energy')).toHaveText('12 kWh');
  await expect.poll(() => storedAnswers(page)).toContain('"from":"2025-10-27"');

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/\/live/, (socket) => socket.close());
  await page.reload();
  await press(page, 'Previous day');

  await expect(page.getByRole('alert').getByText('No connection')).toBeVisible();
  await expect(page.getByTestId('total-energy')).toHaveText('12 kWh');
  await expect(page.getByTestId('bar-measured')).toHaveCount(24);
});
