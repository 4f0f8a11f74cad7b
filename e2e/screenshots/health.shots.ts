import { DAY_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { wizardOn } from '../../harness/wizard';
import { test } from '../support/fixtures';
import { TIME_OF_USE } from '../support/money';
import { addSolarHome, JUNE_AFTERNOON } from './solar-home';

test.use({ startAt: JUNE_AFTERNOON });

const daysAgo = (days: number) => Date.parse(JUNE_AFTERNOON) - days * DAY_MS;

test('a healthy home', async ({ page, site, clock, account, openApp, shot }) => {
  const meter = await addSolarHome(site, 70);
  await account.patch(`/meters/${meter.id}`, { fuseAmps: 25, solarKWp: 6.4 });
  await clock.skip(MINUTE_MS);
  const { card, reach } = wizardOn(page);
  await openApp(`meters/${meter.id}/health`);
  await reach('Checks');
  await shot('health');
  await card('Solar performance').click();
  await reach('Yield');
  await shot('solar-performance');

  await openApp(`meters/${meter.id}/phase/Y`);
  for (const range of ['Day', 'Month', 'Year']) {
    await page.getByRole('radio', { name: range }).click();
    await reach('Peak current');
    await shot(`phase-${range.toLowerCase()}`);
    await page.getByText('under the main fuse').scrollIntoViewIfNeeded();
    await shot(`phase-${range.toLowerCase()}-end`);
    await page.getByRole('radio', { name: range }).scrollIntoViewIfNeeded();
  }
});

test('a reversed clamp and its cure', async ({ page, site, clock, openApp, shot }) => {
  const power = { solarW: 2400, gridW: -900 };
  const meter = await site.addMeter({ name: 'Home', power, faults: ['reversed-solar-B'] });
  const { button } = wizardOn(page);
  await clock.skip(MINUTE_MS);
  await openApp(`meters/${meter.id}/health`);
  await button('Flip this clamp').waitFor();
  await shot('health-reversed');
  await button('Flip this clamp').click();
  await shot('health-flip');
  await button('Flip').click();
  await page.getByText('once the readings show it').waitFor();
  await shot('health-verifying');
  await clock.skip(MINUTE_MS);
  await page.getByText('Corrected:').waitFor();
  await shot('health-corrected');
  await page.getByTestId('past-findings').getByRole('button').click();
  await shot('health-past');
});

test('a poor supply and a dead inverter', async ({ page, site, clock, openApp, shot }) => {
  const faults = ['power-cuts', 'high-voltage-Y', 'dead-inverter'] as const;
  const meter = await site.addMeter({
    name: 'Farm',
    faults,
    tariff: TIME_OF_USE,
    historyFrom: daysAgo(20),
  });
  await clock.skip(2 * MINUTE_MS);
  const { card, reach } = wizardOn(page);
  await openApp(`meters/${meter.id}/health`);
  await reach('Solar has stopped');
  await shot('health-faults');
  await page.getByTestId('past-findings').scrollIntoViewIfNeeded();
  await shot('health-faults-end');
  await card('Supply report').click();
  await reach('What happened');
  await shot('supply-report');
  await openApp(`meters/${meter.id}/solar`);
  await reach('Yield');
  await shot('solar-stopped');
});

test('a question, on early firmware', async ({ page, site, clock, openApp, shot }) => {
  const meter = await site.addMeter({
    name: 'Flat',
    channels: 1,
    power: { gridW: -600 },
    oldFirmware: true,
  });
  await clock.skip(MINUTE_MS);
  await openApp(`meters/${meter.id}/health`);
  await wizardOn(page).button('Yes, there is').waitFor();
  await shot('health-question');
  await wizardOn(page).card('Supply report').click();
  await page.getByTestId('supply-summary').waitFor();
  await shot('supply-early-firmware');
});
