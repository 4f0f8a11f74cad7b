import {
  hasMeasuredData,
  measuredFile,
  measuredRows,
} from '@smart-meter/simulator/testing/measured-data';
import { startCommand } from '../harness/built-server';
import { expect, signIn, test } from './support/fixtures';

// A command is a process of its own, on the real clock.
test.use({ startAt: 'now' });

test('the demo’s printed address and account lead to three live meters', async ({
  page,
}, testInfo) => {
  // A real server's settings, which the demo must not pick up.
  const strangers = { HOST: '0.0.0.0', DATABASE_URL: 'postgres://127.0.0.1:1/none' };
  const env = { ...strangers, PORT: '0', DATA_DIR: testInfo.outputPath() };
  const demo = await startCommand(['demo'], env, 'Ctrl-C');
  try {
    const printed = (label: string) => new RegExp(`${label} +(\\S+)`).exec(demo.output)![1];
    expect(printed('Open')).toMatch(/^http:\/\/127\.0\.0\.1:/);
    await page.goto(printed('Open'));
    await signIn(page, { email: printed('Email'), password: printed('Password') });
    // The fifth may be in its weekly power cut.
    await expect(page.getByTestId('meter-card').filter({ hasText: 'Live' }).nth(3)).toBeVisible();
    await page.getByText('Family home').click();
    await expect(page.getByTestId('solar-power')).toHaveText(/^(?!0\.00)\d\.\d\d$/);
  } finally {
    expect(await demo.stop('SIGINT')).toBe(0);
  }
});

test('a real home’s recording, replayed, moves the dashboard', async ({
  page,
  server,
  account,
  openApp,
}) => {
  test.skip(!hasMeasuredData, 'needs MEASURED_DATA_DIR');
  const file = 'cyprus-home-30s.csv';
  const rows = await measuredRows(file);
  const options = ['--owner', account.email, '--server', server.url, '--speed', '30'];
  const replay = await startCommand(
    ['simulate', '--replay', measuredFile(file), ...options],
    server.env,
    'online',
  );
  try {
    const [{ id }] = (await account.get('/meters')).body;
    await openApp(`meters/${id}`);
    await expect(page.getByTestId('solar-power')).toHaveText(/\d/);

    const shown = new Set<string>();
    const look = async () =>
      shown.add((await page.getByTestId(/^(solar|grid|load)-power$/).allTextContents()).join(' '));
    await expect
      .poll(async () => (await look()).size, { intervals: [200] })
      .toBeGreaterThanOrEqual(4);

    for (const tiles of shown) {
      const [solarW, gridW, loadW] = tiles
        .split(' ')
        .map((kW) => Number(kW.replace('−', '-')) * 1000);
      const isNear = (a: number, b: number) => Math.abs(a - b) <= 10.5;
      const isRecorded = rows.some(
        ({ solarW: [solar], gridW: [grid] }) =>
          isNear(solar, solarW) && isNear(grid, gridW) && isNear(solar + grid, loadW),
      );
      expect(isRecorded, tiles).toBe(true);
    }
  } finally {
    await replay.stop('SIGINT');
  }
});
