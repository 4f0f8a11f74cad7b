import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { test } from '../support/fixtures';
import { choose, press, touchChart } from '../support/money';
import { addSolarHome, JUNE_AFTERNOON } from './solar-home';

test.use({ startAt: JUNE_AFTERNOON });

test('statistics', async ({ page, site, openApp, shot, context }) => {
  const meter = await addSolarHome(site, 130);
  await openApp(`meters/${meter.id}/statistics`);
  await touchChart(page, 'Consumption in kWh', 7, 24);
  await shot('statistics-day');
  await choose(page, 'Solar');
  await choose(page, 'Month');
  await page.getByRole('slider').waitFor();
  await shot('statistics-month');
  await page.getByRole('switch').click();
  await shot('statistics-compared');
  await choose(page, 'Export');
  await choose(page, 'Year');
  await page.getByRole('slider').waitFor();
  await shot('statistics-year');
  await page.setViewportSize({ width: 320, height: 568 });
  await choose(page, 'Import');
  await shot('statistics-320');
  await page.setViewportSize({ width: 390, height: 844 });
  await context.setOffline(true);
  await shot('statistics-offline');
  await choose(page, 'Month');
  await press(page, 'Previous month');
  await press(page, 'Previous month');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await shot('statistics-error');
});

test('statistics after a gap', async ({ page, site, openApp, clock, shot }) => {
  const meter = await site.addMeter({
    channels: 1,
    name: 'Flat',
    oldFirmware: true,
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
