import { SECOND_MS } from '@smart-meter/core/clock';
import { enrollMeters } from '@smart-meter/server';
import type { TestServer } from '@smart-meter/server/testing/test-server';
import { expect, expectAccessible, test } from './support/fixtures';
import { storedAnswers } from './support/stored-answers';

function enrollFleet({ context }: TestServer, owner: string, count: number) {
  const keys = { channels: 1, ingestKey: 'a'.repeat(64), claimKey: 'b'.repeat(64), owner };
  return enrollMeters(
    context,
    Array.from({ length: count }, (_, index) => ({ serial: `SITE-${index + 1}`, ...keys })),
  );
}

test('a fleet opens with one page, scrolls into the next, and is searched whole', async ({
  page,
  server,
  account,
  openApp,
}) => {
  await enrollFleet(server, account.email, 300);
  const asked = new Set<string>();
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname === '/meters') asked.add(search);
  });
  await openApp();
  const cards = page.getByTestId('meter-card');
  await expect(page.getByRole('radio', { name: 'All (300)' })).toBeVisible();
  expect([...asked]).toEqual(['?offset=0&limit=50']);

  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(cards.filter({ hasText: /SITE-([6-9]\d|\d{3})/ }).first()).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });

  await page.getByLabel('Search meters').fill('site-299');
  await expect(cards).toHaveText([/SITE-299.*Has not connected yet/]);
  await cards.click();
  await expect(page.getByRole('heading', { name: 'SITE-299' })).toBeVisible();
  expect(asked).not.toContain('');
});

test('what needs attention says why, worst first, and the search finds a private note', async ({
  page,
  server,
  site,
  clock,
  openApp,
}) => {
  await site.addMeter({ name: 'Fine', channels: 1, power: { gridW: 500 } });
  const barn = await site.addMeter({ name: 'Barn', channels: 1, hasNetwork: false });
  await site.addMeter({ name: 'Annex', channels: 1, hasNetwork: false });
  const sunshine = { solarW: 3000, gridW: -1000 };
  await site.addMeter({ name: 'Attic', power: sunshine, faults: ['reversed-solar-B'] });
  await site.addMeter({
    name: 'Workshop',
    channels: 3,
    power: { gridW: 900 },
    faults: ['no-voltage-Y'],
  });
  await clock.skip(40 * SECOND_MS);
  const lastSeenAt = Date.parse('2026-03-04T12:00Z');
  await server.db.updateTable('meters').set({ lastSeenAt }).where('id', '=', barn.id).execute();
  await openApp();
  const cards = page.getByTestId('meter-card');

  await page.getByRole('radio', { name: 'Needs attention (4)' }).click();
  await expect(cards).toHaveText([
    /Workshop.*voltage/,
    /Annex.*Has not connected yet/,
    /Barn.*Offline since.*Mar/,
    /Attic.*clamp/i,
  ]);
  await page.getByRole('radio', { name: /^All/ }).click();
  await page.getByRole('button', { name: 'Sort by: Name' }).click();
  await page.getByRole('radio', { name: 'Newest first' }).click();
  await expect(cards).toHaveText([/Workshop/, /Attic/, /Annex/, /Barn/, /Fine/]);
  await expectAccessible(page);

  await openApp(`meters/${barn.id}/settings`);
  await page.getByRole('button', { name: /Private note/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Ask for Zoë\nat the gate');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Private note Ask for Zoë/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByLabel('Search meters').fill('zoe gate');
  await expect(cards).toHaveText([/Barn.*Ask for Zoë/]);
});

test('a read-only key is shown once, is not kept on the phone, and can be revoked', async ({
  page,
  server,
  openApp,
}) => {
  await openApp('account');
  await page.getByRole('button', { name: 'Make a key' }).click();
  await page.getByRole('textbox', { name: 'Name of the key' }).fill('Home Assistant');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  const key = await page.getByTestId('issued-key').innerText();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Done' }).click();
  expect((await server.client(key).get('/me/keys')).body).toHaveLength(1);
  await expect.poll(() => storedAnswers(page)).toContain('Home Assistant');
  expect(await storedAnswers(page)).not.toContain(key);

  await page.getByRole('button', { name: /^Home Assistant/ }).click();
  await page.getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByRole('button', { name: /^Home Assistant/ })).toHaveCount(0);
  expect((await server.client(key).get('/meters')).status).toBe(401);
});
