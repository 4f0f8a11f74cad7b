import type { Page } from '@playwright/test';
import { expect } from './fixtures';

export const EUROS = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08' };

export const TIME_OF_USE = {
  ...EUROS,
  standingChargePerDay: '0.45',
  windows: [
    { days: [1, 2, 3, 4, 5], from: '17:00', to: '21:00', importPrice: '0.42', exportPrice: '0.08' },
    {
      days: [1, 2, 3, 4, 5, 6, 7],
      from: '23:00',
      to: '06:00',
      importPrice: '0.16',
      exportPrice: '0.08',
    },
  ],
};

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

export async function pickCurrency(page: Page, search: string, code: string) {
  await press(page, /^Currency/);
  await page.getByRole('dialog').getByLabel('Search').fill(search);
  await press(page, new RegExp(`^${code}`));
}

/** Taps one of a chart's `slots` columns and gives the tooltip. */
export async function touchChart(page: Page, name: string, slot: number, slots: number) {
  const chart = page.getByRole('slider', { name });
  await expect(chart).toHaveAttribute('aria-valuemax', String(slots));
  const { width } = (await chart.boundingBox())!;
  await chart.tap({ position: { x: ((slot + 0.5) / slots) * width, y: 60 } });
  return page.getByTestId('chart-tooltip').last();
}

/** Makes the phone as tall as the page, so that one picture holds all of it. */
export async function unroll(page: Page, width = 390) {
  await page.setViewportSize({ width, height: 600 });
  await page.waitForTimeout(300);
  const hidden = await page.evaluate<number>(
    `Math.max(...[...document.querySelectorAll('[role=main] div')].map((box) => box.scrollHeight - box.clientHeight))`,
  );
  await page.setViewportSize({ width, height: Math.max(844, 600 + hidden) });
}

export const roll = (page: Page) => page.setViewportSize({ width: 390, height: 844 });
