import { DAY_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { changed, solarTimes } from '@smart-meter/simulator/sources/equipment';
import { household } from '@smart-meter/simulator/sources/household';
import { clouds } from '@smart-meter/simulator/sources/scripted';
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

test('wrong wiring and its suspect energy', async ({ page, site, clock, openApp, shot }) => {
  const meter = await addSolarHome(site, 12);
  await clock.skip(MINUTE_MS);
  meter.setFaults(['reversed-solar-R', 'reversed-solar-Y', 'reversed-solar-B']);
  await clock.jump(2 * DAY_MS);
  await meter.synced();
  await clock.skip(MINUTE_MS);
  await openApp(`meters/${meter.id}`);
  await page.getByText('Solar clamps reversed').waitFor();
  await page.getByTestId('coverage-note').first().waitFor();
  await shot('suspect-dashboard');
  await openApp(`meters/${meter.id}/phase/R`);
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByText('Suspect wiring').scrollIntoViewIfNeeded();
  await shot('suspect-phase');
});

test('clamps on the load side', async ({ page, site, clock, openApp, shot }) => {
  const meter = await site.addMeter({
    name: 'Home',
    source: clouds(),
    faults: ['load-side-clamps'],
  });
  await clock.skip(5 * MINUTE_MS);
  await openApp(`meters/${meter.id}/health`);
  const cure = wizardOn(page).button('Set the clamps’ position');
  await cure.waitFor();
  await shot('health-load-side');
  await cure.click();
  await shot('health-load-side-cure');
});

test('export while the solar clamps read nothing', async ({ page, site, clock, openApp, shot }) => {
  const power = { solarW: 3000, gridW: -2000 };
  const meter = await site.addMeter({ name: 'Home', power, faults: ['unmetered-solar'] });
  await clock.skip(MINUTE_MS);
  await openApp(`meters/${meter.id}/health`);
  const answer = wizardOn(page).button('They are working');
  await answer.waitFor();
  await shot('health-panels-question');
  await answer.click();
  await page.getByText('Solar is not measured').waitFor();
  await shot('health-solar-unmeasured');
});

test('a lost string of panels', async ({ page, site, clock, openApp, shot }) => {
  const whole = household({ seed: 'SM-000123', solarPeakW: 7200 });
  const less = changed(whole, [solarTimes(0.6)]);
  const meter = await site.addMeter({
    name: 'Home',
    source: { spanAt: (ts) => (ts < daysAgo(30) ? whole : less).spanAt(ts) },
    tariff: TIME_OF_USE,
    historyFrom: daysAgo(88),
  });
  await clock.skip(MINUTE_MS);
  await openApp(`meters/${meter.id}/solar`);
  await page.getByTestId('finding').waitFor();
  await shot('solar-low');
  await wizardOn(page).button('Enter the panels’ size').scrollIntoViewIfNeeded();
  await shot('solar-low-end');
});

test('a battery, and solar on one phase', async ({ page, site, clock, openApp, shot }) => {
  const [stored, lone] = [
    await site.addMeter({
      name: 'Home',
      power: { gridW: [400, 300, 300] },
      equipment: ['single-phase-battery'],
    }),
    await site.addMeter({
      name: 'Cottage',
      power: { solarW: 3000, gridW: -1800 },
      equipment: ['single-phase-inverter'],
    }),
  ];
  await clock.skip(2 * MINUTE_MS);
  await openApp(`meters/${stored.id}`);
  await page.getByText('A question about this site').waitFor();
  await shot('battery-unasked');
  await page.getByTestId('health-line').click();
  await page.getByTestId('question').waitFor();
  await shot('battery-question');
  await wizardOn(page).button('It has a battery').click();
  await page.getByTestId('question').waitFor({ state: 'detached' });
  await shot('battery-health');
  await wizardOn(page).button('Back').click();
  await shot('battery-dashboard');
  await openApp(`meters/${lone.id}`);
  await page
    .getByTestId('health-line')
    .evaluate((line) => line.scrollIntoView({ block: 'center' }));
  await shot('solar-on-one-phase');
});
