import type { Page } from '@playwright/test';

/** Stands in for the system's notifications, which a headless browser does not show. */
export async function recordNotifications(page: Page, answer: 'granted' | 'denied' = 'granted') {
  await page.addInitScript(`
    window.notifications = [];
    window.Notification = class {
      static get permission() { return sessionStorage.permission ?? 'default'; }
      static async requestPermission() { return (sessionStorage.permission = '${answer}'); }
      constructor(title, { body }) { this.text = title + ': ' + body; notifications.push(this); }
      close() {}
    };`);
  return {
    permission: () => page.evaluate('Notification.permission'),
    /** Since the page was last loaded. */
    shown: () => page.evaluate('notifications.map(({ text }) => text)'),
    tapLast: () => page.evaluate('notifications.at(-1).onclick()'),
  };
}
