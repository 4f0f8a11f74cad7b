import { readFile } from 'node:fs/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { clouds, scriptedPower } from '@smart-meter/simulator/sources/scripted';
import { wizardOn } from '../harness/wizard';
import { expect, expectAccessible, test } from './support/fixtures';

const NOON = '2026-06-15T10:00:00Z';
const SUNSHINE = { solarW: 2400, gridW: -900 };
const tariff = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08' };

test.use({ startAt: NOON });

test('a reversed clamp is found with no phone open, and is corrected only once readings show it', async ({
  page,
  site,
  clock,
  openApp,
}) => {
  const meter = await site.addMeter({ channels: 6, power: SUNSHINE, faults: ['reversed-solar-B'] });
  const { button } = wizardOn(page);
  await clock.skip(MINUTE_MS);
  await openApp(`meters/${meter.id}`);
  const line = page.getByTestId('health-line');
  await expect(line).toContainText('Solar clamp reversed on B');
  await line.click();
  await expect(page.getByTestId('check-solar_clamps')).toContainText('Failed');
  await expect(page.getByTestId('check-solar_yield')).toContainText('Not yet possible');
  await expectAccessible(page);

  meter.leaveNetwork();
  await button('Flip this clamp').click();
  await button('Flip').click();
  await expect(page.getByTestId('finding')).toContainText('the meter does not have it yet');
  await expect(page.getByText(/^Corrected/)).toHaveCount(0);

  meter.joinNetwork();
  await expect(page.getByTestId('finding')).toContainText('once the readings show it');
  await clock.skip(MINUTE_MS);
  await expect(page.getByText('Corrected: Solar clamp reversed on B')).toBeVisible();
  await expect(page.getByTestId('check-solar_clamps')).toContainText('Passed');

  await page.getByTestId('past-findings').getByRole('button').click();
  await button('This was mistaken').click();
  await button('It was mistaken').click();
  await expect(page.getByTestId('past-findings')).toContainText('Mistaken');
});

test('swapped clamps are never offered a flip, and stay on the dashboard when dismissed', async ({
  page,
  site,
  clock,
  openApp,
}) => {
  const meter = await site.addMeter({
    channels: 3,
    power: { gridW: 6000 },
    faults: ['swapped-grid-YB'],
  });
  const { button, reach } = wizardOn(page);
  await openApp(`meters/${meter.id}/health`);
  await page.getByTestId('verdict').waitFor();
  await clock.skip(2 * MINUTE_MS);
  await reach('Grid clamps swapped on Y and B');
  await expect(page.getByRole('button', { name: /Flip/ })).toHaveCount(0);
  await button('Start the clamp test').click();
  await reach('Test the grid clamps');
  await button('Close').click();

  await button('Dismiss').click();
  await expect(page.getByTestId('finding')).toContainText('Dismissed, still open');
  await openApp(`meters/${meter.id}`);
  await expect(page.getByTestId('health-line')).toContainText('Grid clamps swapped');
});

test('an exporting meter without solar clamps asks before it blames one', async ({
  page,
  site,
  clock,
  openApp,
  account,
}) => {
  const meter = await site.addMeter({ channels: 1, power: { gridW: -900 } });
  await clock.skip(MINUTE_MS);
  await openApp(`meters/${meter.id}/health`);
  await expect(page.getByText('Is there solar that this meter does not measure?')).toBeVisible();
  await expect(page.getByRole('button', { name: /Flip/ })).toHaveCount(0);
  await wizardOn(page).button('Yes, there is').click();
  await expect(page.getByTestId('finding')).toHaveCount(0);
  expect((await account.get(`/meters/${meter.id}`)).body.unmeteredSolar).toBe(true);
});

test('export without solar is offered a flip only once the panels are ruled out, on every phone', async ({
  page,
  site,
  clock,
  openApp,
}) => {
  const meter = await site.addMeter({ power: { gridW: 2700 }, faults: ['reversed-grid-R'] });
  await clock.skip(MINUTE_MS);
  await openApp(`meters/${meter.id}/health`);
  const { button, reach } = wizardOn(page);
  await reach('Export without solar');
  await expect(page.getByRole('button', { name: /Flip/ })).toHaveCount(0);
  const other = await page.context().newPage();
  await other.goto(`/app/meters/${meter.id}/installer`);
  const flipped = other.getByRole('switch', { name: 'Flip Grid clamp R' });
  await expect(flipped).not.toBeChecked();

  await button('They are not').click();
  await reach('Grid clamp reversed on R');
  await button('Flip this clamp').click();
  await expect(page.getByRole('dialog')).toContainText('Grid clamp R');
  await button('Flip').click();
  await expect(flipped).toBeChecked();
});

test('phases that the site lacks and clamps at the load each have a setting', async ({
  page,
  site,
  clock,
  openApp,
}) => {
  const faults = ['load-side-clamps', 'no-voltage-Y', 'no-voltage-B'] as const;
  const meter = await site.addMeter({ source: clouds(), faults });
  const { button, reach } = wizardOn(page);
  await clock.skip(MINUTE_MS);
  await openApp(`meters/${meter.id}/health`);
  await button('The site has no phases Y and B').click();
  await button('Leave out').click();
  await expect(page.getByTestId('check-voltage')).toContainText('Passed');

  await clock.skip(5 * MINUTE_MS);
  await reach('Grid clamps measure the load');
  await button('Set the clamps’ position').click();
  await button('They sit at the load').click();
  await expect.poll(() => meter.config.gridClamps).toBe('load');
  await clock.skip(5 * MINUTE_MS);
  await expect(page.getByText('Corrected: Grid clamps measure the load')).toBeVisible();
});

test('a dead inverter has a price for the household, and none for the installer', async ({
  page,
  site,
  clock,
  server,
  openApp,
}) => {
  const now = Date.parse(NOON);
  const day = (daysAgo: number) => [
    { from: now - daysAgo * DAY_MS - 3 * HOUR_MS, solarW: 3000, gridW: -2400 },
    { from: now - daysAgo * DAY_MS + 5 * HOUR_MS, solarW: 0, gridW: 600 },
  ];
  const source = scriptedPower([14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4].flatMap(day));
  const meter = await site.addMeter({
    channels: 6,
    source,
    tariff,
    historyFrom: now - 15 * DAY_MS,
  });
  await clock.skip(10_000);
  await openApp(`meters/${meter.id}/solar`);
  await expect(page.getByTestId('finding')).toContainText(/Solar has stopped.*About €\d/);
  await expectAccessible(page);

  const installer = await server.addUser();
  await server.addMember(meter, installer, 'installer');
  await openApp(`meters/${meter.id}/health`, installer);
  await expect(page.getByTestId('finding')).toContainText(/About [\d.]+\skWh a day/);
  await expect(page.getByRole('main').last()).not.toContainText('€');
  await openApp(`meters/${meter.id}/settings`, installer);
  await expect(wizardOn(page).card('Installer settings')).toBeVisible();
  await expect(page.getByText('Tariff')).toHaveCount(0);
});

test('a phase has a past, and its voltage goes into a report for the utility', async ({
  page,
  site,
  account,
  openApp,
}) => {
  const historyFrom = Date.parse(NOON) - 3 * DAY_MS;
  const power = { gridW: [460, 4600, 690], volts: [230, 230, 200] };
  const meter = await site.addMeter({ channels: 3, name: 'Barn', power, historyFrom });
  await account.patch(`/meters/${meter.id}`, { fuseAmps: 25, phaseNames: ['L1', 'L2', 'L3'] });
  await openApp(`meters/${meter.id}/phase/Y`);
  await page.getByRole('radio', { name: 'Day' }).click();
  await page.getByRole('button', { name: 'Previous day' }).click();
  await expect(page.getByTestId('phase-import')).toHaveText(/^110(\.4)?\skWh$/);
  await expect(page.getByTestId('load-share')).toContainText('Phase L2 carries the most load');
  await expect(page.getByTestId('peak-current')).toContainText(/80\s?% of the fuse/);
  await expect(page.getByTestId('voltage')).toContainText('Within limits');
  await page.getByRole('radio', { name: 'Phase L3' }).click();
  await expect(page.getByTestId('voltage')).toContainText('Went outside limits');
  await expectAccessible(page);

  await openApp(`meters/${meter.id}/supply`);
  await expect(page.getByTestId('supply-B')).toContainText(/Low for 3\sdays/);
  await expectAccessible(page);
  const downloading = page.waitForEvent('download');
  await wizardOn(page).button('Share the report').click();
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain(meter.serial);
});

test('early firmware says what it cannot show, and never "none"', async ({
  page,
  site,
  openApp,
}) => {
  const historyFrom = Date.parse(NOON) - DAY_MS;
  const meter = await site.addMeter({ channels: 3, oldFirmware: true, historyFrom });
  await openApp(`meters/${meter.id}/health`);
  await expect(page.getByText('This meter has early firmware')).toBeVisible();
  await wizardOn(page).card('Supply report').click();
  await expect(page.getByTestId('supply-summary')).toHaveText('Power cuts—Out of range—');
  await openApp(`meters/${meter.id}/phase/R`);
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(page.getByText('This meter keeps no phase history')).toBeVisible();
});

test('one switch tells of findings on all meters, except on one that is silenced', async ({
  page,
  site,
  clock,
  account,
  openApp,
}) => {
  const [barn, shop] = [
    await site.addMeter({ name: 'Barn' }),
    await site.addMeter({ name: 'Shop' }),
  ];
  await openApp('alerts');
  await page.getByRole('switch', { name: 'Alert me when something is wrong' }).click();
  await expect.poll(async () => (await account.get('/alert-settings')).body.allMeters).toBe(true);
  await openApp(`meters/${shop.id}/settings`);
  await page.getByRole('switch', { name: 'Silence this meter' }).click();
  await expect
    .poll(async () => (await account.get('/alert-settings')).body.silencedMeterIds)
    .toEqual([shop.id]);

  for (const meter of [barn, shop]) meter.setFaults(['no-voltage-Y']);
  await clock.skip(MINUTE_MS);
  await expect(page.getByRole('button', { name: /^Health/ })).toContainText('No voltage');
  await expect
    .poll(async () => (await account.get('/alert-events')).body)
    .toMatchObject([{ meterId: barn.id }]);
});
