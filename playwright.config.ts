import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS, findChromium } from './harness/chromium';

// Workers load this file again. They inherit the folder, so that runs side by side never share one.
process.env.E2E_OUTPUT_DIR ??= `test-results/run-${process.pid}`;

const screenshots = { testDir: 'e2e/screenshots', testMatch: '*.shots.ts' };

const largeText = {
  ...screenshots,
  testMatch: '{account,alerts,bills,commissioning,fleet,health,setup,sharing,tariffs}.shots.ts',
  use: { viewport: { width: 320, height: 568 }, largeText: true },
};

export default defineConfig<{ largeText: boolean }>({
  outputDir: process.env.E2E_OUTPUT_DIR,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // Only guards against hangs: speed is measured in bench/.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'light', ...screenshots, use: { colorScheme: 'light', deviceScaleFactor: 2 } },
    { name: 'dark', ...screenshots, use: { colorScheme: 'dark', deviceScaleFactor: 2 } },
    { name: 'large-light', ...largeText },
    { name: 'large-dark', ...largeText, use: { ...largeText.use, colorScheme: 'dark' } },
  ],
});
