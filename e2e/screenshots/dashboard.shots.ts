import type { Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { household } from '@smart-meter/simulator/sources/household';
import { expect, test } from '../support/fixtures';
import { enlargeText } from '../support/large-text';

const NOON = '2026-06-15T09:32:00Z';
const NIGHT = '2026-06-15T20:40:00Z';
const peak = { days: [1, 2, 3, 4, 5], from: '17:00', to: '20:00', importPrice: '0.45' };
const tariff = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08', windows: [peak] };
const home = (solarPeakW = 0) => household({ seed: 'linden', solarPeakW });

const badge = (page: Page) => page.getByTestId('live-badge').last();
const whole = (page: Page, width = 390, height = 1640) => page.setViewportSize({ width, height });

const KINDS = { solar: 6, 'three-phase': 3, 'single-phase': 1 } as const;
const NAMES = { 6: 'Linden House', 3: 'Workshop', 1: 'Garden flat' };

const SCENES = [
  ['solar', 'exporting', NOON, { source: home(7200) }],
  ['solar', 'importing', NOON, { power: { solarW: 1260, gridW: [2310, -120, 640] } }],
  ['solar', 'night', NIGHT, { source: home(7200) }],
  ['solar', 'miswired', NOON, { source: home(7200), faults: ['reversed-solar-B'] }],
  ['solar', 'negative-load', NOON, { power: { solarW: 1000, gridW: -1300 } }],
  [
    'solar',
    'battery',
    NIGHT,
    {
      power: { solarW: 0, gridW: -1500 },
      site: { battery: true, phaseNames: ['L1', 'L2', 'L3'], fuseAmps: 25 },
    },
  ],
  ['three-phase', 'importing', NOON, { power: { gridW: [2480, 730, 1150] } }],
  ['three-phase', 'exporting', NOON, { power: { gridW: [1500, 500, -1200] } }],
  ['three-phase', 'night', NIGHT, { source: home() }],
  ['three-phase', 'miswired', NOON, { source: home(), faults: ['no-voltage-Y'] }],
  ['single-phase', 'importing', NOON, { source: home() }],
  ['single-phase', 'exporting', NOON, { power: { gridW: -1840 }, site: { unmeteredSolar: true } }],
  ['single-phase', 'night', NIGHT, { source: home() }],
  [
    'single-phase',
    'miswired',
    NOON,
    { source: home(), faults: ['reversed-grid-R'], site: { unmeteredSolar: false } },
  ],
] as const;

for (const [kind, scene, startAt, { site: siteFields, ...options }] of SCENES) {
  test.describe(() => {
    test.use({ startAt });
    test(`${kind} ${scene}`, async ({ page, site, account, clock, openApp, shot }) => {
      const channels = KINDS[kind];
      const historyFrom = clock.now() - (scene === 'night' ? 9 : 2) * DAY_MS;
      const meter = await site.addMeter({
        channels,
        name: NAMES[channels],
        historyFrom,
        tariff,
        ...options,
      });
      if (siteFields) await account.patch(`/meters/${meter.id}`, siteFields);
      await clock.skip(15 * MINUTE_MS);
      await openApp(`meters/${meter.id}`);
      await expect(page.getByTestId('today-chart')).toBeVisible();
      await shot(`dashboard-${kind}-${scene}`);
      await whole(page);
      await shot(`dashboard-${kind}-${scene}-whole`);
      if (scene === 'exporting') {
        await whole(page, 390, 844);
        await openApp();
        await expect(page.getByTestId('today-consumedWh')).toBeVisible();
        await shot(`home-${kind}`);
      }
      if (scene !== 'importing') return;

      meter.pause();
      await clock.skip(4 * MINUTE_MS);
      await page.reload();
      await expect(badge(page)).toHaveText('Offline');
      await expect(page.getByTestId('today-chart')).toBeVisible();
      await shot(`dashboard-${kind}-offline`);
    });
  });
}

test.describe(() => {
  test.use({ startAt: NOON });

  test('charts, a phase and the clamps', async ({ page, site, clock, openApp, shot }) => {
    const historyFrom = clock.now() - 2 * DAY_MS;
    const meter = await site.addMeter({
      name: NAMES[6],
      channels: 6,
      source: home(7200),
      historyFrom,
      tariff,
    });
    await clock.skip(8 * MINUTE_MS);
    meter.pause();
    await clock.skip(MINUTE_MS);
    meter.resume();
    await clock.skip(6 * MINUTE_MS);
    await openApp(`meters/${meter.id}`);
    await page.getByRole('radio', { name: '15 min' }).click();
    await page.getByRole('radio', { name: 'By phase' }).click();
    await page.getByTestId('grid-today').scrollIntoViewIfNeeded();
    await shot('dashboard-chart-by-phase');
    await page.getByRole('radio', { name: 'Today' }).click();
    await page.getByRole('slider', { name: /Power today/ }).click({ position: { x: 130, y: 60 } });
    await shot('dashboard-chart-today');
    await page.getByTestId('phase-Y').click();
    await expect(page.getByTestId('volts')).toBeVisible();
    await shot('dashboard-phase');
    await openApp(`meters/${meter.id}/installer`);
    await page.getByRole('radio', { name: 'Per phase' }).scrollIntoViewIfNeeded();
    await shot('meter-settings-clamps');
  });

  const SIZES = { small: [320, 1750], tablet: [820, 1180], 'large-text': [390, 3300] } as const;
  for (const [size, [width, height]] of Object.entries(SIZES)) {
    test(`on ${size}`, async ({ page, site, clock, openApp, shot }) => {
      const historyFrom = clock.now() - DAY_MS;
      const name = 'Riverside Cold Storage and Packing Hall';
      const power = { solarW: 999_990, gridW: [-333_330, -333_330, -111_110] };
      const large = await site.addMeter({ name, channels: 6, power, historyFrom });
      const usual = await site.addMeter({
        name: NAMES[6],
        channels: 6,
        source: home(7200),
        historyFrom,
        tariff,
      });
      await site.addMeter({ name: NAMES[1], channels: 1, hasNetwork: false });
      await clock.skip(15 * MINUTE_MS);
      if (size === 'large-text') await enlargeText(page);
      await whole(page, width, height);
      for (const [name, { id }] of Object.entries({ usual, large })) {
        await openApp(`meters/${id}`);
        await expect(page.getByTestId('today-chart')).toBeVisible();
        await shot(`dashboard-${size}-${name}`);
      }
      await whole(page, width, Math.min(height, 1180));
      await openApp();
      await expect(page.getByRole('radio', { name: 'Offline (1)' })).toBeVisible();
      await shot(`meters-${size}`);
    });
  }

  test('the home on a small phone with large text', async ({ page, site, openApp, shot }) => {
    await site.addMeter({ name: NAMES[6], channels: 6, source: home(7200), tariff });
    await enlargeText(page);
    await whole(page, 320, 1750);
    await openApp();
    await expect(page.getByTestId('today-consumedWh')).toBeVisible();
    await shot('home-large-text');
  });

  test('the meter list', async ({ page, context, site, clock, openApp, shot }) => {
    await openApp();
    await expect(page.getByText('No meters yet')).toBeVisible();
    await shot('meters-empty');

    const first = await site.addMeter({ name: NAMES[6], channels: 6, source: home(7200) });
    await site.addMeter({ name: NAMES[3], channels: 3, power: { gridW: 4360 } });
    await site.addMeter({ name: NAMES[1], channels: 1, source: home() });
    (
      await site.addMeter({ name: 'Mill Lane bakery', channels: 3, power: { gridW: 12_480 } })
    ).pause();
    await clock.skip(3 * MINUTE_MS);
    await page.reload();
    await expect(page.getByRole('radio', { name: 'Offline (1)' })).toBeVisible();
    await shot('meters');
    await page.getByLabel('Search meters').fill('boat');
    await shot('meters-no-match');

    await openApp(`meters/${first.id}`);
    await expect(badge(page)).toHaveText('Live');
    await context.setOffline(true);
    await expect(page.getByRole('alert').getByText('No connection')).toBeVisible();
    await shot('dashboard-no-connection');
  });

  test('before the first reading', async ({ page, site, openApp, shot }) => {
    const meter = await site.addMeter({ name: NAMES[6], channels: 6, hasNetwork: false });
    await whole(page);
    await openApp(`meters/${meter.id}`);
    await expect(page.getByText('No readings yet')).toBeVisible();
    await shot('dashboard-no-readings');

    await page.routeWebSocket('**/live', () => {});
    await page.reload();
    await expect(page.getByRole('heading', { name: NAMES[6] })).toBeVisible();
    await shot('dashboard-loading');
  });
});
