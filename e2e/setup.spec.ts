import { claim } from '@smart-meter/server/testing/claiming';
import { developmentIdentity } from '@smart-meter/simulator/setup/development-identity';
import { expect, expectAccessible, test } from './support/fixtures';
import { HOME_WIFI } from '../harness/test-site';
import { wizardOn } from '../harness/wizard';

test('acceptance 2: add a three-phase meter', async ({ page, site, openApp, account }) => {
  const { meter, setup } = await site.addNewMeter({ channels: 3 });
  const wizard = wizardOn(page);
  await openApp();
  await wizard.button('Add meter').click();
  await wizard.pickMeter(meter.serial);
  await wizard.card('Home').waitFor();
  await expect(page.getByText('Three-phase meter', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await wizard.card('Home').click();
  await wizard.enterPassword();

  await wizard.reach('Your meter is online');
  await expect(page.getByTestId('live-badge').filter({ visible: true })).toHaveText('Live');
  await page.getByLabel('Meter name').fill('Workshop');
  await page.getByLabel('Import price').fill('0.31');
  await page.getByLabel('Export price').fill('0.08');
  await expectAccessible(page);
  await wizard.button('Finish').click();

  await wizard.reach('Workshop');
  await expect(page.getByTestId('live-badge').filter({ visible: true })).toHaveText('Live');
  for (const phase of ['R', 'Y', 'B'])
    await expect(page.getByTestId(`phase-${phase}`)).toBeVisible();
  await expect(page.getByTestId('phase-table')).not.toContainText('Solar');
  const [added] = (await account.get('/meters')).body;
  expect(added).toMatchObject({ kind: 'three_phase', state: 'live', timezone: 'Europe/Berlin' });
  expect((await account.get(`/meters/${added.id}/tariff`)).body.importPrice).toBe('0.31');
  expect(setup.isConnected).toBe(false);

  await wizard.button('Back').click();
  await expect(page.getByTestId('meter-card')).toContainText('Workshop');
});

test('acceptance 3: wrong Wi-Fi password', async ({ page, site, openApp, account, server }) => {
  const { meter } = await site.addNewMeter();
  const wizard = wizardOn(page);
  await openApp('setup');
  await wizard.pickMeter(meter.serial);
  await wizard.card('Home').click();
  await wizard.enterPassword('sunny-side-down');

  await expect(page.getByText('Wrong password')).toBeVisible();
  await expect(wizard.password).toHaveValue('sunny-side-down');
  await expectAccessible(page);
  const records = [
    ...(await account.get('/meters')).body,
    ...(await server.db.selectFrom('meters').selectAll().execute()),
  ];
  expect(records).toHaveLength(2);
  expect(JSON.stringify(records)).not.toMatch(/pass(?!edChecks)|ssid|sunny/i);

  await wizard.enterPassword();
  await wizard.reach('Your meter is online');
  await page.reload();
  await wizard.button('Cancel').click();
  await expect(page.getByTestId('meter-card')).toContainText(meter.serial);
  await expect(page.getByTestId('meter-card')).toContainText('Live');
});

test('acceptance 9: Bluetooth denied', async ({ page, openApp, radio }) => {
  radio.bluetooth = 'denied';
  const wizard = wizardOn(page);
  await openApp();
  await wizard.button('Add meter').click();
  await expect(page.getByText('Bluetooth is the only way to reach it')).toBeVisible();
  await expectAccessible(page);
  await wizard.button('Open Settings').click();
  await wizard.reach('Choose your meter');
});

test('acceptance 10: claimed meter', async ({ page, site, openApp, account, server }) => {
  const seller = await server.addUser();
  const tariff = { currency: 'EUR', importPrice: '0.34', exportPrice: '0.07' };
  const meter = await site.addMeter({ owner: seller, name: 'Cottage', tariff });
  site.advertise(meter);
  const wizard = wizardOn(page);
  await openApp('setup');
  await wizard.pickMeter(meter.serial);
  await expect(
    page.getByText('This meter belongs to another account; ask for a transfer code'),
  ).toBeVisible();
  await expectAccessible(page);

  const { code } = (await seller.post(`/meters/${meter.id}/transfer`, {})).body;
  await page.getByLabel('Transfer code', { exact: true }).fill(code.toLowerCase());
  await wizard.button('Take over').click();
  await wizard.card('Keep its present network').click();
  await expect(page.getByLabel('Import price')).toHaveValue('0.34');
  await wizard.button('Finish').click();

  await wizard.reach('Cottage');
  expect((await account.get('/meters')).body).toMatchObject([{ id: meter.id }]);
  expect((await seller.get('/meters')).body).toEqual([]);
});

test('a re-run moves a working meter to a new network, through a dropped link', async ({
  page,
  site,
  openApp,
}) => {
  const meter = await site.addMeter({ name: 'Barn' });
  const newRouter = { name: 'Café☀️', password: ' spaces stay ' };
  const setup = site.advertise(meter, { networks: [HOME_WIFI, newRouter] });
  const wizard = wizardOn(page);
  await openApp(`meters/${meter.id}/settings`);
  await wizard.card('Re-run Wi-Fi setup').click();
  await wizard.pickMeter(meter.serial);
  await wizard.card(newRouter.name).click();
  await wizard.enterPassword('spaces stay');
  await expect(page.getByText('Wrong password')).toBeVisible();
  await expect.poll(() => meter.isOnline).toBe(true);

  setup.dropConnection();
  await wizard.enterPassword(newRouter.password);
  await wizard.button('Done').click();
  await expect(wizard.card('Re-run Wi-Fi setup')).toBeVisible();
  expect(setup.wifi.saved?.password).toBe(newRouter.password);
});

test('Cancel frees the meter and leaves nothing in the list', async ({
  page,
  site,
  openApp,
  account,
}) => {
  const { meter, setup } = await site.addNewMeter();
  const wizard = wizardOn(page);
  await openApp();
  await wizard.button('Add meter').click();
  await wizard.pickMeter(meter.serial);
  await wizard.card('Home').click();
  await wizard.password.fill('half typ');
  await wizard.button('Cancel').click();
  await wizard.button('Discard').click();

  await expect(page.getByText('No meters yet')).toBeVisible();
  expect([setup.isConnected, (await account.get('/meters')).body]).toEqual([false, []]);
});

test('a setup that is left while the meter joins tells its outcome, and can be finished', async ({
  page,
  site,
  openApp,
  account,
}) => {
  const network = { ...HOME_WIFI, stuckAt: 'no_server' } as const;
  const { meter, setup } = await site.addNewMeter({ networks: [network] });
  const wizard = wizardOn(page);
  await openApp();
  await wizard.button('Add meter').click();
  await wizard.pickMeter(meter.serial);
  await wizard.card('Home').click();
  await wizard.enterPassword();
  await page.getByLabel('Reaching the server: in progress').waitFor();
  await wizard.button('Cancel').click();
  await wizard.reach('The meter goes on');
  await wizard.button('Leave setup').click();
  await expect(page.getByTestId('left-setup')).toContainText('is still trying');

  await page.getByTestId('meter-card').getByText('Setup not finished').click();
  await expect(wizard.card(meter.serial)).toBeVisible();
  await wizard.button('Cancel').click();

  meter.joinNetwork({ setupSession: setup.wifi.latest.session });
  await expect(page.getByTestId('left-setup')).toContainText('came online after you left');
  await wizard.button('Finish its setup').click();
  await page.getByLabel('Meter name').fill('Shed');
  await wizard.button('Finish').click();
  await wizard.reach('Shed');
  expect((await account.get('/meters')).body).toMatchObject([{ name: 'Shed', state: 'live' }]);
});

test('a meter that another account is setting up says so, and can be added once they stop', async ({
  page,
  site,
  openApp,
  server,
}) => {
  const { meter } = await site.addNewMeter();
  const rival = await server.addUser();
  const reserved = (await claim(rival, developmentIdentity(meter.identity))).body;
  const wizard = wizardOn(page);
  await openApp('setup');
  await wizard.pickMeter(meter.serial);
  await wizard.reach('Someone else is setting it up');
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await rival.delete(`/meters/${reserved.id}`);
  await wizard.button('Retry').click();
  await wizard.reach('Choose a Wi-Fi network');
});

test.describe('on a small phone with large text', () => {
  test.use({ viewport: { width: 320, height: 568 }, largeText: true });

  test('"Wrong password" shows without scrolling', async ({ page, site, openApp }) => {
    const { meter } = await site.addNewMeter();
    const wizard = wizardOn(page);
    await openApp('setup');
    await wizard.pickMeter(meter.serial);
    await wizard.card('Home').click();
    await wizard.enterPassword('sunny-side-down');
    const error = page.getByText('Wrong password');
    await expect(error).toHaveCSS('font-size', '26px');
    await expect(error).toBeInViewport({ ratio: 1 });
  });
});
