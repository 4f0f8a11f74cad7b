import type { Page } from '@playwright/test';
import { press } from './money';

export async function chooseImport(page: Page, name: string, text: string) {
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (await choosing).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

/** An inverter portal's report of the 365 days of 2025: 3,650 kWh of solar. */
export const PORTAL_REPORT = [
  'Yearly report',
  'Day,PV (kWh),Purchased (kWh),Feed-in (kWh)',
  ...Array.from({ length: 365 }, (_, day) => {
    const season = -Math.cos((2 * Math.PI * day) / 365);
    const date = new Date(Date.UTC(2025, 0, 1 + day)).toISOString().slice(0, 10);
    return [date, 10 + 8 * season, 6 - 3 * season, 5 + 5 * season].map((cell) =>
      cell.toLocaleString('en', { maximumFractionDigits: 6 }),
    );
  }),
].join('\n');

export const GERMAN_FILE =
  'Zeit;<b>Bezug</b>\n03/06/2025 00:00;0,5\n03/06/2025 01:00;0,25\n03/06/2025 02:00;0,75';

export const answer = (page: Page, question: RegExp, choice: RegExp) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name: choice }).click();
