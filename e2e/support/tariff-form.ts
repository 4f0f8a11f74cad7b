import type { Locator, Page } from '@playwright/test';
import { scriptedPower } from '@smart-meter/simulator/sources/scripted';
import { expect } from './fixtures';
import { press } from './money';

/** A meter with a history from 30 May 2026, and power only in the two hours from each instant. */
export const burstsAt = (power: { gridW: number; solarW?: number }, ...instants: string[]) => ({
  channels: power.solarW ? (6 as const) : (3 as const),
  historyFrom: Date.parse('2026-05-30T00:00:00Z'),
  source: scriptedPower(
    instants.map(Date.parse).flatMap((from) => [
      { from, ...power },
      { from: from + 7_200_000, gridW: 0 },
    ]),
  ),
});

/** 100 kWh on Tuesday 2 June and 100 kWh on Friday 12 June, both from 17:00 to 19:00 in Berlin. */
export const twoEvenings = burstsAt({ gridW: 50_000 }, '2026-06-02T15:00Z', '2026-06-12T15:00Z');

/** The tariff form, as a person works it. */
export function tariffFormOn(page: Page) {
  const field = (name: string, within: Page | Locator = page) =>
    within.getByRole('textbox', { name, exact: true }).filter({ visible: true }).first();
  const sheet = page.getByRole('dialog').last();
  const part = (name: string, within: Page | Locator = page) =>
    within.getByRole('group', { name, exact: true });

  async function pick(label: string, search: string, option = search) {
    await page
      .getByRole('button', { name: new RegExp(`^${label}: `) })
      .last()
      .click();
    await sheet.getByLabel('Search').fill(search);
    await sheet
      .getByRole('button', { name: new RegExp(`^${option}`) })
      .first()
      .click();
  }

  return {
    field,
    part,
    pick,
    sheet,
    ask: (question: string) =>
      page.getByTestId(`question-${question}`).getByRole('button').first().click(),
    answer: (name: string | RegExp) => page.getByRole('radio', { name }).click(),
    toggle: (name: string) => page.getByRole('switch', { name }).click(),
    async prices(importPrice: string, exportPrice?: string) {
      await field('Import price').fill(importPrice);
      if (exportPrice) await field('Export price').fill(exportPrice);
    },
    async tier(within: Locator, number: number, above: string, price: string) {
      await within
        .getByRole('button', { name: /^Add a tier/ })
        .last()
        .click();
      await part(`Tier ${number}`, within).getByRole('textbox').first().fill(above);
      await field('Price', part(`Tier ${number}`, within)).fill(price);
    },
    /** After a launch, the form may first show the phone's copy from before the last save. */
    shows: (importPrice: string) =>
      expect
        .poll(async () => Number(await field('Import price').inputValue()))
        .toBe(Number(importPrice)),
    review: () => press(page, 'Review and save'),
    /** From the review sheet. */
    async save(button = 'Save prices') {
      await expect(page.getByTestId('change-preview')).not.toHaveAttribute('aria-busy', 'true');
      await press(page, button);
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(page.getByText('Tariff saved')).toBeVisible();
    },
    async chooseFile(button: string, name: string, text: string) {
      const choosing = page.waitForEvent('filechooser');
      await press(page, button);
      await (await choosing).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
    },
  };
}

/** A day-ahead export of 2 June 2026: 200 a MWh, but −50 from 18:00 to 19:00. */
export const MARKET_FILE = [
  'start;price (EUR/MWh)',
  ...Array.from(
    { length: 24 },
    (_, hour) => `2026-06-02 ${`${hour}`.padStart(2, '0')}:00;${hour === 18 ? '-50,00' : '200,00'}`,
  ),
].join('\r\n');

const allYear = Array.from({ length: 12 }, () => Array<number>(24).fill(0));

/** A made-up rate in the form of the Utility Rate Database. */
export const RATE_FILE = JSON.stringify({
  utility: 'Example Power',
  name: 'Residential tiers',
  fixedchargefirstmeter: 9,
  fixedchargeunits: '$/month',
  energyratestructure: [
    [
      { max: 150, rate: 0.1, unit: 'kWh' },
      { rate: 0.2, unit: 'kWh' },
    ],
  ],
  energyweekdayschedule: allYear,
  energyweekendschedule: allYear,
});
