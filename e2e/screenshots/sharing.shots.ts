import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';

const tariff = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08' };
const presser = (page: Page) => (name: string) => page.getByRole('button', { name }).last().click();

test('sharing a meter', async ({ page, site, openApp, server, shot }) => {
  const press = presser(page);
  const owner = await server.addUser('owner@example.com');
  const meter = await site.addMeter({ name: 'Home', serial: 'SM-000123', owner });
  const partner = await server.addUser('partner@example.com');
  await partner.patch('/me', { displayName: 'Partner' });
  await server.addMember(meter, partner, 'viewer');
  await server.addMember(
    meter,
    await server.addUser('support.and.service@solar-installers.example.com'),
    'installer',
  );
  await openApp(`meters/${meter.id}/sharing`, owner);
  await press('Invite an installer');
  await shot('sharing-invite');
  await press('Generate invite code');
  await page.getByTestId('invite-code').waitFor();
  await shot('sharing-invite-code');
  await press('Close');
  await shot('sharing');
  await press('Remove Partner');
  await shot('sharing-remove');

  await page.evaluate('localStorage.clear()');
  await openApp(`meters/${meter.id}/settings`, partner);
  await page.getByRole('button', { name: 'Leave this meter' }).scrollIntoViewIfNeeded();
  await shot('sharing-viewer-settings');
  await press('Sharing');
  await page.getByText('Who has this meter').waitFor();
  await shot('sharing-viewer');
  await page.goto(`/app/meters/${meter.id}/installer`);
  await page.getByText('This is not shared with you').waitFor();
  await shot('sharing-not-allowed');
  await owner.delete(`/meters/${meter.id}/members/${partner.id}`);
  await page.getByText('no longer in your account').waitFor();
  await shot('sharing-removed');
});

test('handing a meter over', async ({ page, site, openApp, server, shot }) => {
  const press = presser(page);
  const [giver, buyer] = [
    await server.addUser('installer@example.com'),
    await server.addUser('owner@example.com'),
  ];
  const meter = await site.addMeter({ name: 'Home', serial: 'SM-000123', owner: giver, tariff });
  await giver.patch(`/meters/${meter.id}`, { systemCost: '12500' });
  await openApp(`meters/${meter.id}/settings`, giver);
  await press('Hand over');
  await page.getByRole('switch', { name: 'Ask to stay as installer' }).click();
  await shot('handover');
  await press('Generate transfer code');
  const code = await page.getByTestId('transfer-code').innerText();
  await shot('handover-code');
  await page.reload();
  await press('A code is outstanding');
  await shot('handover-outstanding');

  await buyer.post('/transfer/redeem', { code });
  await page.getByRole('heading', { name: 'Handed over' }).waitFor();
  await shot('handover-done');
  await press('Back to your meters');
  await shot('handover-giver-list');
  await press('I have a code');
  await page.getByRole('textbox', { name: 'Invite or transfer code' }).fill('K7PM-4XQ2');
  await press('Redeem code');
  await page.getByText('This code is wrong').waitFor();
  await shot('redeem-wrong-code');

  await page.evaluate('localStorage.clear()');
  await openApp('', buyer);
  await page.getByText('Keep your installer?').waitFor();
  await shot('handover-request');
});
