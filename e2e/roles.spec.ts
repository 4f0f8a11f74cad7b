import { readFileSync } from 'node:fs';
import { addUsedAccount } from '@smart-meter/server/testing/used-account';
import { expect, test } from './support/fixtures';

// Read from the app's own table, so that a new screen is covered too.
const linking = readFileSync(new URL('../apps/mobile/app/linking.ts', import.meta.url), 'utf8');
const SCREENS = linking.match(/meters\/:meterId[^']*/g)!;

const MONEY = /€|EUR|7,?777|[Tt]ariff|Payback|Savings|Earnings|Bill/;
const OWNERS =
  /Delete|Hand over|Invite|Remove|Erase|Undo|Save|Edit|Import a|Set (a )?tariff|mistaken/;
const FITTERS = /Flip|Dismiss|Wi-Fi setup|Installer settings|Check the install/;

test.use({ startAt: '2026-06-18T10:00:00Z', viewport: { width: 390, height: 3000 } });

for (const role of ['viewer', 'installer'] as const) {
  test(`no screen offers or shows a meter’s ${role} more than their role allows`, async ({
    page,
    server,
    account,
    openApp,
  }) => {
    const { meter } = await addUsedAccount(server);
    await server.addMember(meter, account, role);
    const refused: string[] = [];
    page.on('response', (reply) => reply.status() === 403 && refused.push(reply.url()));
    await openApp();
    await expect(page.getByText('Barn')).toBeVisible();

    for (const screen of SCREENS) {
      const path = screen
        .replace(':meterId', meter.id)
        .replace(':phase', 'R')
        .replace(':from', '2026-06-01');
      await page.goto(`/app/${path}`, { waitUntil: 'networkidle' });
      const main = page.getByRole('main').last();
      await expect(main.getByRole('heading').first()).toBeVisible();
      await expect(main.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      const shown = await main.ariaSnapshot();
      const controls = shown.match(/(button|switch|textbox) .*/g)?.join('\n') ?? '';
      expect.soft(controls, screen).not.toMatch(OWNERS);
      if (role === 'viewer') expect.soft(controls, screen).not.toMatch(FITTERS);
      else expect.soft(shown, screen).not.toMatch(MONEY);
    }
    expect(refused).toEqual([]);
  });
}
