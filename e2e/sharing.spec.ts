import type { Page } from '@playwright/test';
import { HOME_WIFI } from '../harness/test-site';
import { wizardOn } from '../harness/wizard';
import { expect, expectAccessible, test } from './support/fixtures';
import { loseNextReply } from './support/lost-reply';
import { storedAnswers } from './support/stored-answers';

const tariff = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08' };
const costs = { systemCost: '12500', savedBefore: '840' };
const UNCONFIRMED = 'The server did not confirm this';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

async function enterCode(page: Page, code: string) {
  const field = page.getByRole('textbox', { name: 'Invite or transfer code' });
  await field.fill(code);
  await field.press('Enter');
}

test('an owner invites a viewer, sees them join, and removes them', async ({
  page,
  site,
  openApp,
  server,
}) => {
  const meter = await site.addMeter({ name: 'Barn' });
  const partner = await server.addUser();
  await openApp(`meters/${meter.id}/settings`);
  await press(page, 'Sharing');
  await press(page, 'Invite a viewer');
  await press(page, 'Generate invite code');
  const code = await page.getByTestId('invite-code').innerText();
  await expectAccessible(page);

  expect((await partner.post('/invites/redeem', { code })).body.role).toBe('viewer');
  await expect(page.getByText('The last code no longer works')).toBeVisible();
  await press(page, 'Close');
  await press(page, `Remove ${partner.email}`);
  await press(page, /^Remove$/);
  await expect(page.getByText(`${partner.email} was removed`)).toBeVisible();
  expect((await partner.get(`/meters/${meter.id}`)).status).toBe(404);
});

test('a viewer joins by code, and a removal clears their phone at once', async ({
  page,
  site,
  openApp,
  server,
  account,
}) => {
  const owner = await server.addUser();
  const meter = await site.addMeter({ name: 'Barn', owner, tariff });
  const { code } = (await owner.post(`/meters/${meter.id}/invites`, { role: 'viewer' })).body;
  await openApp();
  await press(page, 'I have a code');
  await enterCode(page, '2222-2222');
  await expect(page.getByText('This code is wrong, used or expired')).toBeVisible();
  await enterCode(page, ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());
  await expect(page.getByText('You joined “Barn” as a viewer')).toBeVisible();
  await expect(page).toHaveURL(`/app/meters/${meter.id}`);
  await expect.poll(() => storedAnswers(page)).toContain(meter.id);

  await owner.delete(`/meters/${meter.id}/members/${account.id}`);
  await expect(page.getByText('This meter is no longer in your account')).toBeVisible();
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain(meter.id);
  await press(page, 'Back to your meters');
  await expect(page.getByText('No meters yet')).toBeVisible();
});

test('an installer who adds the meter again only renews its Wi-Fi, and can leave', async ({
  page,
  site,
  openApp,
  server,
  account,
}) => {
  const meter = await site.addMeter({ name: 'Barn', owner: await server.addUser(), tariff });
  await server.addMember(meter, account, 'installer');
  site.advertise(meter);
  const wizard = wizardOn(page);
  await openApp('setup');
  await wizard.pickMeter(meter.serial);
  await wizard.card(HOME_WIFI.name).click();
  await wizard.enterPassword(HOME_WIFI.password);
  await expect(page.getByText('Its history and settings are unchanged')).toBeVisible();
  await wizard.button('Done').click();

  await press(page, 'Meter settings');
  await press(page, 'Leave this meter');
  await press(page, /^Leave$/);
  await expect(page.getByText('No meters yet')).toBeVisible();
  expect((await account.get('/meters')).body).toEqual([]);
});

test('an outstanding transfer code is seen after a restart of the app, and withdrawn', async ({
  page,
  site,
  openApp,
  server,
}) => {
  const meter = await site.addMeter({ name: 'Barn' });
  await openApp(`meters/${meter.id}/settings`);
  await press(page, 'Hand over');
  await press(page, 'Generate transfer code');
  const code = await page.getByTestId('transfer-code').innerText();
  await expect.poll(() => storedAnswers(page)).toContain('openCode');
  expect(await storedAnswers(page)).not.toContain(code.replace('-', ''));

  await page.reload();
  await press(page, /Hand over.*A code is outstanding/);
  await press(page, 'Withdraw the code');
  await expect(page.getByText('The code was withdrawn')).toBeVisible();
  expect((await (await server.addUser()).post('/transfer/redeem', { code })).status).toBe(404);
});

test('a giver sees the handover work, keeps their costs private, and stays as installer', async ({
  page,
  site,
  openApp,
  server,
  account,
}) => {
  const meter = await site.addMeter({ name: 'Barn', tariff });
  await account.patch(`/meters/${meter.id}`, costs);
  const buyer = await server.addUser();
  await openApp(`meters/${meter.id}/settings`);
  await press(page, 'Hand over');
  await expect(page.getByRole('switch', { name: 'Pass on the system cost' })).not.toBeChecked();
  await page.getByRole('switch', { name: 'Ask to stay as installer' }).click();
  await expectAccessible(page);
  await press(page, 'Generate transfer code');
  const code = await page.getByTestId('transfer-code').innerText();
  await expect.poll(() => storedAnswers(page)).toContain(costs.systemCost);

  const received = await buyer.post('/transfer/redeem', { code });
  expect(received.body).toMatchObject({ systemCost: null, savedBefore: null });
  await expect(page.getByRole('heading', { name: 'Handed over' })).toBeVisible();
  await expect(page.getByText(`“Barn” now belongs to ${buyer.email}`).last()).toBeVisible();
  await expect.poll(() => storedAnswers(page)).not.toMatch(/systemCost|importPrice/);

  await press(page, 'Back to your meters');
  const [request] = (await buyer.get('/handovers')).body;
  await buyer.post(`/handovers/${request.id}/answer`, { keepInstaller: true });
  await expect(page.getByText('They kept you as its installer')).toBeVisible();
  await press(page, 'Dismiss');
  await expect(page.getByText('now belongs to')).toHaveCount(0);
  await expect(page.getByText('No meters yet')).toHaveCount(0);
});

test('a takeover whose reply is lost is not called a wrong code, and the installer is asked about', async ({
  page,
  site,
  openApp,
  server,
}) => {
  const installer = await server.addUser();
  const meter = await site.addMeter({ name: 'Barn', owner: installer, tariff });
  const terms = { stayAsInstaller: true };
  const { code } = (await installer.post(`/meters/${meter.id}/transfer`, terms)).body;
  await openApp();
  await loseNextReply(page, 'POST', '**/redeem');
  await press(page, 'I have a code');
  await enterCode(page, code);
  await expect(page.getByText(UNCONFIRMED)).toBeVisible();
  await press(page, 'Redeem code');
  await expect(page.getByText('“Barn” is now yours')).toBeVisible();
  await expect(page).toHaveURL(`/app/meters/${meter.id}/tariff?confirm=true`);

  await press(page, 'Back');
  await expect(page.getByText(`${installer.email} handed “Barn” to you`)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Allow');
  await expect(page.getByText('They stay as installer')).toBeVisible();
  expect((await installer.get(`/meters/${meter.id}`)).body.role).toBe('installer');
});
