import type { Page } from '@playwright/test';

/** The next such call reaches the server and is done, but the phone never hears of it. */
export async function loseNextReply(page: Page, method: string, url: string) {
  let isLost = false;
  await page.route(url, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
