import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { startSession } from '@smart-meter/server';
import {
  startSharedTestServer,
  type TestServer,
  type TestUser,
} from '@smart-meter/server/testing/test-server';
import { startVirtualRadio, type VirtualRadio } from '@smart-meter/simulator/setup/virtual-radio';
import { enlargeText } from './large-text';
import { RunningClock } from '../../harness/running-clock';
import { TestSite } from '../../harness/test-site';

export { expect };

const ROOT = resolve(import.meta.dirname, '../..');

interface Fixtures {
  /** With `test.use`: the instant at which the server, the meters and the phone begin, or 'now'. */
  startAt: string;
  /** With `test.use`: as if the phone's text size were 200 %. */
  largeText: boolean;
  clock: RunningClock;
  server: TestServer;
  /** A new account without meters, with a client for the API. */
  account: TestUser;
  /** Simulated meters, which belong to `account` unless another owner is named. */
  site: TestSite;
  /** The Bluetooth that the page sees. */
  radio: VirtualRadio;
  /** Opens a path under /app/ on a phone that is already signed in. */
  openApp(path?: string, user?: TestUser): Promise<void>;
  /** Saves the screen as screenshots/<project>/<name>.png. */
  shot(name: string): Promise<void>;
}

export const test = base.extend<Fixtures>({
  startAt: ['2026-06-18T10:05:00Z', { option: true }],

  largeText: [false, { option: true }],

  clock: async ({ startAt }, use) => {
    const clock = new RunningClock(startAt === 'now' ? Date.now() : Date.parse(startAt));
    await use(clock);
    await clock.stop();
  },

  server: async ({ clock }, use, testInfo) => {
    const webAppDir = process.env.WEB_APP_DIR ?? resolve(ROOT, 'dist/web');
    const server = await startSharedTestServer({ clock, webAppDir });
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), server.logs.join(''));
    }
    await clock.stop();
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  radio: async ({}, use) => {
    const radio = await startVirtualRadio({ meters: [] });
    await use(radio);
    await radio.close();
  },

  context: async ({ context, clock, radio }, use) => {
    await context.addInitScript(shiftDate, clock.now() - Date.now());
    await context.addInitScript(
      `if (location.origin !== 'null') localStorage.virtualRadioUrl = '${radio.url}'`,
    );
    const crashes: Error[] = [];
    context.on('weberror', (webError) => crashes.push(webError.error()));
    await use(context);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },

  page: async ({ page, largeText }, use) => {
    if (largeText) await enlargeText(page);
    await use(page);
  },

  account: async ({ server }, use) => use(await server.addUser()),

  site: async ({ server, account, radio }, use) => {
    const site = new TestSite(server, account, radio);
    await use(site);
    site.powerOff();
  },

  openApp: ({ page, server, account }, use) =>
    use(async (path = '', user = account) => {
      const { refreshToken } = await startSession(server.context, user.id);
      await page.goto('/health');
      await page.evaluate((token) => localStorage.setItem('refreshToken', token), refreshToken);
      await page.goto(`/app/${path}`);
    }),

  shot: ({ page }, use, { project }) =>
    use(async (name) => {
      await settle(page);
      await page.screenshot({ path: resolve(ROOT, `screenshots/${project.name}/${name}.png`) });
    }),
});

/** Runs in the page. Playwright's own clock would also replace the timers that animations use. */
function shiftDate(offsetMs: number) {
  const realNow = Date.now;
  const now = () => realNow() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (RealDate, args, target) =>
      Reflect.construct(RealDate, args.length > 0 ? args : [now()], target),
    get: (RealDate, key) => (key === 'now' ? now : Reflect.get(RealDate, key)),
  });
}

/** Waits for the fonts, and for sheets and screens to finish sliding in. */
async function settle(page: Page) {
  await page.evaluate('document.fonts.ready');
  await page.waitForTimeout(400);
}

/** Goes from the app's Sign-in screen through the server's own pages, as a person does. */
export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  { isNewAccount = false } = {},
) {
  if (!page.url().includes('/app/')) await page.goto('/app/');
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const popup = await opening;
  if (isNewAccount) {
    await popup.getByRole('link', { name: 'Create an account' }).click();
    await popup.getByRole('button', { name: 'Create account' }).waitFor();
  }
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password', { exact: true }).fill(password);
  const closing = popup.waitForEvent('close');
  // The window can close before the key press is reported as done.
  await popup.keyboard.press('Enter').catch(() => {});
  await closing;
}

export async function expectAccessible(page: Page) {
  await settle(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
  expect(found).toEqual([]);
}
