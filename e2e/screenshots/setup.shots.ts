import { randomBytes } from 'node:crypto';
import { createFactoryRoot, createMeterIdentity } from '@smart-meter/provisioning/identity';
import type { SimulatedNetwork } from '@smart-meter/simulator/setup/simulated-wifi';
import { test } from '../support/fixtures';
import { HOME_WIFI } from '../../harness/test-site';
import { wizardOn } from '../../harness/wizard';

const serial = 'SM-204817';
const networks: SimulatedNetwork[] = [
  { ...HOME_WIFI, rssi: -48 },
  { name: 'Café☀️ Guest', rssi: -66 },
  { name: 'Workshop', password: 'no way out', rssi: -72, stuckAt: 'no_server' },
  { name: 'Campus', security: 'enterprise', rssi: -84 },
];

test.describe(() => {
  test.use({ startAt: '2026-06-15T11:00:00Z' });

  test('adding a meter', async ({ page, site, openApp, shot }) => {
    const wizard = wizardOn(page);
    await openApp('setup');
    await wizard.reach('Set up over Bluetooth');
    await shot('setup-1-why');
    await wizard.button('Continue').click();
    await wizard.reach('Meter not listed?');
    await shot('setup-2-none');

    await site.addNewMeter({
      serial,
      networks,
      power: { solarW: 4200, gridW: [-900, -1150, -420] },
    });
    await site.addNewMeter({ serial: 'SM-204902', channels: 1, rssi: -78 });
    await wizard.card('SM-204902').waitFor();
    await shot('setup-2-meters');
    await wizard.card(serial).click();
    await wizard.card('Home').waitFor();
    await shot('setup-4-networks');

    await wizard.card('Café☀️ Guest').click();
    await shot('setup-5-open');
    await wizard.button('Back').click();
    await wizard.card('Other network').click();
    await page.getByLabel('Network name').fill('Home-5G');
    await wizard.enterPassword();
    await page.getByText('could not find').waitFor();
    await shot('setup-5-not-found');
    await wizard.button('Back').click();
    await wizard.card('Home').click();
    await shot('setup-5-password');
    await wizard.enterPassword('sunny-side-down');
    await page.getByText('Wrong password').waitFor();
    await shot('setup-5-wrong');
    await wizard.enterPassword();

    await wizard.reach('Your meter is online');
    await shot('setup-7-online');
    await page.getByLabel('Meter name').fill('Home');
    await page.getByLabel('Import price').fill('0.31');
    await page.getByLabel('Export price').fill('0.08');
    await shot('setup-7-details');
  });
});

test('a meter that does not come online', async ({ page, site, openApp, shot, clock }) => {
  await site.addNewMeter({ serial, networks });
  const wizard = wizardOn(page);
  await page.clock.install({ time: clock.now() });
  await openApp('setup');
  await wizard.button('Continue').click();
  await wizard.card(serial).waitFor();
  await page.route('**/claims', (route) => route.abort());
  await wizard.card(serial).click();
  await page.getByText('Waiting for the internet').waitFor();
  await shot('setup-3-no-network');
  await page.route('**/claims', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  );
  await page.getByText('The server has a problem').waitFor();
  await shot('setup-3-server-down');
  await page.unroute('**/claims');

  await wizard.card('Workshop').click();
  await wizard.enterPassword('no way out');
  await page.getByLabel('Reaching the server: in progress').waitFor();
  await page.clock.fastForward(9000);
  await shot('setup-6-joining');
  await page.clock.fastForward(55_000);
  await wizard.reach('Meter did not come online');
  await shot('setup-6-timed-out');
  await wizard.button('Cancel').click();
  await shot('setup-6-leaving');
  await wizard.button('Leave setup').click();
  await page.getByTestId('left-setup').waitFor();
  await shot('setup-left');
});

test('Bluetooth that cannot be used', async ({ page, radio, openApp, shot }) => {
  const titles = {
    denied: 'Allow Bluetooth',
    off: 'Turn on Bluetooth',
    location_off: 'Turn on location',
    unsupported: 'Bluetooth is not available',
  };
  radio.bluetooth = 'denied';
  await openApp('setup');
  for (const [state, title] of Object.entries(titles)) {
    radio.bluetooth = state as keyof typeof titles;
    await wizardOn(page).reach(title);
    await shot(`setup-1-${state}`);
  }
});

test('meters that cannot be added', async ({ page, site, server, openApp, shot }) => {
  site.advertise(await site.addMeter({ serial, owner: await server.addUser() }));
  const forged = { serial: 'SM-777001', channels: 3 } as const;
  const identity = createMeterIdentity(createFactoryRoot(randomBytes), forged, randomBytes);
  site.advertise(await site.addMeter(forged), { identity });
  const wizard = wizardOn(page);
  await openApp('setup');
  await wizard.pickMeter(serial);
  await wizard.reach('Already in use');
  await shot('setup-3-owned');
  await wizard.button('Back').click();
  await wizard.card(forged.serial).click();
  await wizard.reach('This meter could not be verified');
  await shot('setup-3-not-genuine');
});

test('re-running Wi-Fi setup', async ({ page, site, openApp, shot }) => {
  const meter = await site.addMeter({ serial, channels: 3, name: 'Workshop' });
  const wizard = wizardOn(page);
  await openApp(`setup?meterId=${meter.id}`);
  await wizard.button('Continue').click();
  await wizard.reach('Press the meter’s button');
  await shot('setup-rerun-button');

  const inRange: SimulatedNetwork[] = [];
  site.advertise(meter, { networks: inRange });
  await wizard.card(serial).click();
  await page.getByText('No networks found').waitFor();
  await shot('setup-4-no-networks');
  inRange.push(HOME_WIFI);
  await wizard.button('Rescan').click();
  await wizard.card('Home').click();
  await wizard.enterPassword();
  await wizard.button('Done').waitFor();
  await shot('setup-rerun-done');
});
