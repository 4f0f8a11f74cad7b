import type { Page } from '@playwright/test';
import { HOME_WIFI } from './test-site';

/** The Add meter wizard, as a person works it. */
export function wizardOn(page: Page) {
  const button = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).filter({ visible: true });
  const card = (title: string) =>
    page.getByRole('button').filter({ has: page.getByText(title, { exact: true }), visible: true });
  const password = page.getByLabel('Wi-Fi password', { exact: true });
  const reach = (title: string) =>
    page.getByRole('heading', { name: title, exact: true }).waitFor();

  return {
    button,
    card,
    password,
    reach,
    async pickMeter(serial: string) {
      await button('Continue').click();
      await card(serial).click();
    },
    /** With the keyboard: a script that filled the field would itself put the text in the page. */
    async enterPassword(text = HOME_WIFI.password) {
      await password.click();
      await page.keyboard.press('ControlOrMeta+a');
      await page.keyboard.insertText(text);
      await button('Connect').click();
    },
  };
}
