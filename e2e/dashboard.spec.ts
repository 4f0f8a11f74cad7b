import type { Page } from '@playwright/test';
import { HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { readRecording } from '@smart-meter/simulator/sources/read-recording';
import { recordedPower } from '@smart-meter/simulator/sources/recording';
import { fixedPower } from '@smart-meter/simulator/sources/scripted';
import { hasMeasuredData, measuredFile } from '@smart-meter/simulator/testing/measured-data';
import { expect, expectAccessible, test } from './support/fixtures';

const MUTED = 'rgb(102, 101, 106)';
const SUNNY = { solarW: 3000, gridW: -1000 };
const tariff = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08' };
const badge = (page: Page) => page.getByTestId('flow-card').getByTestId('live-badge');

test('acceptance 4: solar dashboard', async ({ page, site, openApp }) => {
  await site.addMeter({ channels: 6, name: 'Linden House', power: SUNNY, tariff });
  await openApp();
  const card = page.getByTestId('meter-card');
  await expect(card).toContainText(/Linden House.*Solar.*−1\.00.kW.*export.*Live/);
  await expect(page.getByTestId('home-glance').getByTestId('load-tile')).toHaveText(/2\.00/);
  await card.click();
  await page.reload();

  await expect(page.getByTestId('solar-tile')).toHaveText(/3\.00\W*kW/);
  await expect(page.getByTestId('load-tile')).toHaveText(/2\.00\W*kW/);
  await expect(page.getByTestId('grid-tile')).toHaveText(/−1\.00\W*kW export/);
  await expect(page.getByTestId('flow-sentence')).toHaveText('Solar covers the whole load');
  await expect(page.getByTestId('flow-solarToGrid').getByTestId('flow-dot')).not.toHaveCount(0);
  await expect(page.getByTestId('flow-gridToHome').getByTestId('flow-dot')).toHaveCount(0);
  for (const name of ['Statistics', 'Insights', 'Meter settings']) {
    await expect(page.getByRole('button', { name })).toBeInViewport();
  }
  for (const part of ['live-badge', 'load-tile', 'today-solarWh', 'phase-R']) {
    await expect(page.getByTestId(part).filter({ visible: true })).toBeInViewport({ ratio: 1 });
  }
  await expectAccessible(page);

  await page.getByTestId('phase-Y').click();
  await expect(page.getByTestId('volts')).toHaveText(/^2\d\d\.\d.V$/);
  await expectAccessible(page);
});

test('acceptance 5: offline status', async ({ page, site, openApp, clock }) => {
  const meter = await site.addMeter({ channels: 6, power: SUNNY });
  await page.clock.install({ time: clock.now() });
  await openApp(`meters/${meter.id}`);
  await expect(badge(page)).toHaveText('Live');
  await expect(page.getByTestId('load-power')).not.toHaveCSS('color', MUTED);

  meter.pause();
  await page.waitForTimeout(300);
  await page.clock.fastForward(20_000);
  await expect(badge(page)).toHaveText('Offline', { timeout: 5000 });
  await expect(page.getByTestId('load-power')).toHaveText('2.00');
  for (const name of ['solar', 'grid', 'load']) {
    await expect(page.getByTestId(`${name}-power`)).toHaveCSS('color', MUTED);
  }
  await expect(page.getByTestId('flow-dot')).toHaveCount(0);
  await expectAccessible(page);

  meter.resume();
  await expect(badge(page)).toHaveText('Live');
});

test('bars follow the frames either way from zero', async ({ page, site, openApp }) => {
  const meter = await site.addMeter({ channels: 3, power: { gridW: [2000, 1000, 500] } });
  await openApp(`meters/${meter.id}`);
  /** Where a bar begins and ends, in percent of its track. */
  const reachOf = (phase: string) =>
    page.getByTestId(`${phase}-grid-bar`).evaluate((bar) => {
      const track = bar.parentElement!.getBoundingClientRect();
      const { left, right } = bar.getBoundingClientRect();
      return [left, right].map((x) => Math.round((100 * (x - track.left)) / track.width) + 0);
    });
  await expect.poll(() => reachOf('R')).toEqual([50, 100]);
  expect(await reachOf('Y')).toEqual([50, 75]);

  meter.setSource(fixedPower({ gridW: [2000, -2000, 1000] }));
  await expect.poll(() => reachOf('Y')).toEqual([0, 50]);
  expect(await reachOf('B')).toEqual([50, 75]);
});

test('a covered dashboard rests, and is up to date on return', async ({ page, site, openApp }) => {
  const meter = await site.addMeter({ channels: 3, power: { gridW: [300, 300, 300] } });
  await openApp(`meters/${meter.id}`);
  await page.getByTestId('phase-Y').click();
  const shownGrid = page.getByTestId('grid-power').filter({ visible: true });
  await expect(shownGrid).toHaveText('+0.30');

  meter.setSource(fixedPower({ gridW: [300, 900, 300] }));
  await expect(shownGrid).toHaveText('+0.90');
  await expect(page.getByTestId('flow-card').getByTestId('grid-power')).toHaveText('+0.90');
  meter.pause();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(shownGrid).toHaveText('+1.50');
});

test('an inverter on standby reads 0, and nothing moves under reduced motion', async ({
  page,
  site,
  clock,
  openApp,
}) => {
  const meter = await site.addMeter({ channels: 6, power: { solarW: -15, gridW: 300 } });
  await clock.skip(MINUTE_MS);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(`meters/${meter.id}`);
  await expect(page.getByTestId('solar-power')).toHaveText('0.00');
  await expect(page.getByTestId('load-power')).toHaveText('0.30');
  await expect(page.getByTestId('flow-dot')).toHaveCount(0);
});

test.describe(() => {
  test.use({ startAt: '2026-06-15T11:01:00Z' });

  test('the chart is full on opening and keeps its gaps; today moves', async ({
    page,
    site,
    clock,
    openApp,
  }) => {
    const meter = await site.addMeter({
      channels: 6,
      power: SUNNY,
      tariff,
      historyFrom: clock.now() - 2 * HOUR_MS,
    });
    await clock.skip(6 * MINUTE_MS);
    meter.pause();
    await clock.skip(3 * MINUTE_MS);
    meter.resume();
    await clock.skip(6 * MINUTE_MS);
    await openApp(`meters/${meter.id}`);

    await expect(page.getByTestId('today-chart')).toBeVisible();
    await page.getByRole('radio', { name: '15 min' }).click();
    const chart = page.getByRole('slider', { name: /^Power/ });
    const tooltip = page.getByTestId('chart-tooltip');
    await chart.click({ position: { x: 30, y: 40 } });
    await expect(tooltip).toContainText(/Solar3\.00.kWGrid−1\.00.kWLoad2\.00/);
    await chart.click();
    await expect(tooltip).toContainText('No readings');
    await page.getByRole('radio', { name: 'By phase' }).click();
    await chart.click({ position: { x: 30, y: 40 } });
    await expect(tooltip).toContainText(/Phase B−0\.33/);
    await page.getByRole('radio', { name: 'Today' }).click();
    await page.getByTestId('today-chart').getByRole('slider').click();
    await expect(tooltip).toContainText(/Solar3\.00/);

    await expect(page.getByTestId('today-solarWh')).toHaveText(/^6\.7\d.kWh/);
    await expect(page.getByTestId('today-savings')).toHaveText(/^€1\.5\d/);
    await clock.skip(2 * MINUTE_MS);
    await expect(page.getByTestId('today-solarWh')).toHaveText(/^6\.8\d.kWh/);
  });
});

test.describe(() => {
  test.use({ startAt: '2022-09-01T06:00:01Z' });
  test.skip(!hasMeasuredData, 'needs the measured data');

  test('a replayed real home moves the dashboard', async ({ page, site, clock, openApp }) => {
    const source = recordedPower(await readRecording(measuredFile('cyprus-home-30s.csv')));
    const meter = await site.addMeter({ channels: 6, source });
    await openApp(`meters/${meter.id}`);
    await expect(badge(page)).toHaveText('Live');
    await clock.skip(10 * MINUTE_MS);
    await expect(async () => {
      const { solarW } = source.spanAt(clock.now()).power!;
      const shownKw = Number(await page.getByTestId('solar-power').textContent());
      expect(
        Math.abs(shownKw * 1000 - [solarW!].flat().reduce((a, b) => a + b)),
      ).toBeLessThanOrEqual(5);
    }).toPass({ timeout: 20_000 });
  });
});

test('a household’s home leads with the flow and the day, and a fleet’s with the list', async ({
  page,
  site,
  openApp,
}) => {
  await site.addMeter({ name: 'Annex', channels: 1 });
  await site.addMeter({ name: 'House', channels: 6, power: { solarW: 3000, gridW: -1000 } });
  await openApp();
  const home = page.getByTestId('home-glance');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^Good /);
  await expect(page.getByText('House at a glance')).toBeVisible();
  await expect(home.getByTestId('solar-power')).toHaveText('3.00');
  await expect(home.getByTestId('today-strip')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await home.getByTestId('flow-card').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('House');
  await page.getByRole('button', { name: 'Back' }).click();

  await site.addMeter({ name: 'Shop', channels: 3 });
  await expect(page.getByLabel('Search meters')).toBeVisible();
  await expect(home).toHaveCount(0);
});

test('an installer finds meters by name and by status, over one socket', async ({
  page,
  site,
  openApp,
}) => {
  for (const name of ['Site 10', 'Café Müller', 'Site 9'])
    await site.addMeter({ name, channels: 3 });
  await site.addMeter({ name: 'Barn', channels: 1, hasNetwork: false });
  const sockets: string[] = [];
  page.on('websocket', (socket) => sockets.push(socket.url()));
  await openApp();
  const cards = page.getByTestId('meter-card');
  await expect(cards).toHaveText([/Barn/, /Café Müller/, /Site 9/, /Site 10/]);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Offline (1)' }).click();
  await expect(cards).toHaveText([/Barn.*Offline/]);
  await page.getByRole('radio', { name: /^All/ }).click();
  await page.getByLabel('Search meters').fill('cafe mu');
  await expect(cards).toHaveText([/Café Müller.*Live/]);

  await page.getByLabel('Search meters').fill('');
  await site.addMeter({ channels: 1 });
  await expect(page.getByRole('radio', { name: 'All (5)' })).toBeVisible();
  expect(sockets).toEqual([expect.stringMatching(/\/live$/)]);
});

test('the list keeps its place and its few rows under a dashboard', async ({
  page,
  site,
  openApp,
}) => {
  for (let number = 1; number <= 40; number++)
    await site.addMeter({ name: `Site ${number}`, channels: 1, hasNetwork: false });
  await openApp();
  const cards = page.getByTestId('meter-card');
  await cards.filter({ hasText: /^.?Site 1\D/ }).hover();
  await page.mouse.wheel(0, 2000);
  const opened = cards.filter({ hasText: 'Site 20' });
  await expect(opened).toBeInViewport();
  await opened.click();
  await expect(page.getByTestId('today-strip')).toBeVisible();
  await expect(opened).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(opened).toBeInViewport();
  expect(await cards.count()).toBeLessThan(25);
});
