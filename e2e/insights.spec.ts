import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@smart-meter/core/clock';
import { recordedPower } from '@smart-meter/simulator/sources/recording';
import { scriptedPower } from '@smart-meter/simulator/sources/scripted';
import {
  hasMeasuredData,
  measuredRecording,
  measuredTotals,
} from '@smart-meter/simulator/testing/measured-data';
import { expect, expectAccessible, test } from './support/fixtures';
import { choose, EUROS, press, TIME_OF_USE, touchChart } from './support/money';

test.use({ startAt: '2026-06-18T10:05:00Z' });

/** Solar 10, export 6 and import 6 kWh, all on 17 June. */
const oneSunnyDay = {
  channels: 6,
  serial: 'SM-000123',
  historyFrom: Date.parse('2026-06-16T22:00:00Z'),
  source: scriptedPower([
    { from: Date.parse('2026-06-17T10:00:00Z'), solarW: 5000, gridW: -3000 },
    { from: Date.parse('2026-06-17T12:00:00Z'), solarW: 0, gridW: 3000 },
    { from: Date.parse('2026-06-17T14:00:00Z'), solarW: 0, gridW: 0 },
  ]),
  tariff: EUROS,
} as const;

test('savings and shares follow the worked example', async ({ page, site, openApp }) => {
  const meter = await site.addMeter(oneSunnyDay);
  await openApp(`meters/${meter.id}/insights`);

  await expect(page.getByTestId('lifetime-savings')).toHaveText('€1.68');
  await expect(page.getByTestId('lifetime')).toContainText(/Cost avoided €1.20.*Earnings €0.48/);
  await expect(page.getByTestId('period-savings')).toContainText(
    /without solar€3.00.*with solar€1.32/,
  );
  await expect(page.getByTestId('conclusions')).toContainText(
    'Solar covered 40% of your consumption',
  );
  await choose(page, 'Solar');
  await expect(page.getByTestId('self-consumption')).toHaveText('40%');
  await expect(page.getByTestId('solar-share')).toHaveText('40%');
  await choose(page, 'Consumption');
  await expect(await touchChart(page, 'Average power', 12, 24)).toContainText(
    /Solar5.00\skW.*Load2.00\skW/,
  );

  await choose(page, 'Day');
  await choose(page, 'Solar');
  await expect(page.getByTestId('savings')).toHaveText('€0.00');
  await expect(page.getByTestId('self-consumption')).toHaveText('—');
  await press(page, 'Previous day');
  await expect(page.getByTestId('conclusions')).toContainText(/Savings on Wed, 17 Jun 2026€1.68/);
  await expect(page.getByRole('button', { name: 'Previous day' })).toBeDisabled();
  await press(page, /^Where the energy went: how/);
  await expect(page.getByRole('dialog')).toContainText('Solar used is solar less export');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('12.500 is twelve and a half thousand, and 0,38 is asked about', async ({
    page,
    site,
    openApp,
    account,
  }) => {
    const meter = await site.addMeter(oneSunnyDay);
    await openApp(`meters/${meter.id}/insights`);
    await press(page, /^Payback/);
    await page.getByLabel('System cost').fill('12.500');
    await expect(page.getByText('12.500,00 €')).toBeVisible();
    await page.getByLabel('Saved before this meter').fill('2500');
    await press(page, /^Save$/);
    await expect(page.getByTestId('payback')).toContainText(/20\s%.*2\.501,68\s€.*12 more months/);

    await choose(page, 'Solar');
    await press(page, /^CO₂ avoided/);
    await page.getByLabel('Grid CO₂ factor').fill('0,38');
    await press(page, /^Save$/);
    await press(page, 'Yes, 380');
    await press(page, /^Save$/);
    await expect(page.getByTestId('co2')).toContainText('3,8 kg');
    expect((await account.get(`/meters/${meter.id}`)).body).toMatchObject({
      systemCost: '12500',
      co2GramsPerKWh: 380,
    });
  });
});

test('the export holds the chosen days and keeps its encoding', async ({ page, site, openApp }) => {
  const meter = await site.addMeter({ ...oneSunnyDay, name: '=Küche' });
  await openApp(`meters/${meter.id}/insights`);
  await choose(page, 'Day');
  await press(page, 'Previous day');
  await press(page, 'Export as CSV');
  await expectAccessible(page);
  const downloading = page.waitForEvent('download');
  await press(page, 'Export file');

  const download = await downloading;
  expect(download.suggestedFilename()).toBe('SM-000123_2026-06-17_2026-06-17_hour.csv');
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv.startsWith('\ufeff')).toBe(true);
  expect(csv.trim().split('\n')).toHaveLength(1 + 24);
  expect(csv).toMatch(/2026-06-17.12:00(:00)?\+02:00/);
  expect(csv).toContain("'=Küche");
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every card is accessible and fits a small phone, ${colorScheme}`, async ({
    page,
    site,
    openApp,
    account,
    clock,
  }) => {
    const historyFrom = clock.now() - 50 * DAY_MS;
    const meter = await site.addMeter({ channels: 6, historyFrom, tariff: TIME_OF_USE });
    await account.patch(`/meters/${meter.id}`, { systemCost: '12500', co2GramsPerKWh: 380 });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 2200 });
    await openApp(`meters/${meter.id}/insights`);
    await choose(page, 'Dates');
    await expect(page.getByText('Savings on these dates')).toBeVisible();

    for (const section of ['Savings', 'Solar', 'Consumption']) {
      await choose(page, section);
      await expectAccessible(page);
      const overflowing = await page
        .locator('[role=main]:visible [dir=auto]')
        .evaluateAll((texts) =>
          texts
            .filter(
              (text) =>
                text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().right > 320,
            )
            .map((text) => text.textContent),
        );
      expect(overflowing).toEqual([]);
    }
  });
}

test('measured years give their known totals', async ({ page, site, openApp, account }) => {
  test.skip(!hasMeasuredData, 'needs MEASURED_DATA_DIR');
  const shown = async (testId: string) =>
    Number((await page.getByTestId(testId).innerText()).replace(/[^\d.]/g, ''));
  const totals = measuredTotals();
  expect(totals.length).toBeGreaterThan(0);

  for (const file of new Set(totals.map((total) => total.file))) {
    const periods = totals.filter((total) => total.file === file);
    const recording = await measuredRecording(file);
    const meter = await site.addMeter({
      channels: 6,
      timezone: periods[0].timezone,
      historyFrom: recording.startMs,
      source: recordedPower(recording),
      tariff: EUROS,
    });
    await openApp(`meters/${meter.id}/insights`);
    await choose(page, 'Dates');
    await choose(page, 'Solar');

    for (const { from, to, solarWh, importWh, exportWh, savings } of periods) {
      await page.getByLabel('First day').fill(from);
      await page
        .getByLabel('Last day')
        .fill(new Date(Date.parse(to) - DAY_MS).toISOString().slice(0, 10));
      await expect.poll(() => shown('savings'), `${file} from ${from}`).toBe(savings);
      // The screen shows tenths of a kWh, and registers may differ by 1 Wh each.
      const flowsWh = {
        'flow-solarUsed': solarWh - exportWh,
        'flow-export': exportWh,
        'flow-import': importWh,
      };
      for (const [flow, energyWh] of Object.entries(flowsWh)) {
        expect(Math.abs((await shown(flow)) * 1000 - energyWh), flow).toBeLessThanOrEqual(52);
      }
    }
    meter.powerOff();
    await account.delete(`/meters/${meter.id}`);
  }
});
