import { randomBytes } from '@noble/hashes/utils.js';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { createFactoryRoot, createMeterIdentity } from '@smart-meter/provisioning/identity';
import { nameOfSsid, ssidFromName } from '@smart-meter/provisioning/wifi';
import { developmentIdentity } from '@smart-meter/simulator/setup/development-identity';
import { credentialsOf } from '@smart-meter/simulator/setup/simulated-wifi';
import { HOME, OLD, pass, SERIAL, startWizard } from '../testing/rig';

afterEach(() => jest.clearAllTimers());

const wrong = { ...HOME, password: 'not the one' };

it.each([
  [1, 'single_phase'],
  [3, 'three_phase'],
  [6, 'solar_6ch'],
])('adds a meter of %i channels as %s, stage by stage', async (channels, kind) => {
  const rig = await startWizard({ channels });
  await rig.join();
  const { meter: added } = await rig.reach('online');

  expect(added).toMatchObject({ serial: SERIAL, kind, state: 'live' });
  const stages = rig.history.flatMap((state) => (state.step === 'joining' ? state.awaiting : []));
  expect([...new Set(stages)]).toEqual(['sent', 'wifi', 'server', 'reading']);
  expect(rig.meter.isConnected).toBe(false);
});

it('joins with the right password after a wrong one, in the same session', async () => {
  const rig = await startWizard();
  const connect = jest.spyOn(rig.bluetooth, 'connect');
  await rig.join(wrong);
  expect((await rig.reach('password')).rejection).toBe('auth_failed');
  await rig.join(HOME);
  await rig.reach('online');
  expect(connect).toHaveBeenCalledTimes(1);
});

describe('a wrong password for a working meter, which returns to its old network', () => {
  it('is not success', async () => {
    const rig = await startWizard({ working: true });
    await rig.join(wrong);
    expect((await rig.reach('password')).rejection).toBe('auth_failed');
    await pass(2000);
    expect([rig.uplink.isOnline, rig.meter.wifi.saved]).toEqual([true, credentialsOf(OLD)]);
  });

  it('is not success when Bluetooth has dropped either, and is told once it is back', async () => {
    const rig = await startWizard({ working: true });
    await rig.join(wrong);
    await rig.until(() => rig.meter.wifi.latest.status === 'joining');
    rig.bluetooth.inRange = false;
    expect((await rig.reach('timedOut', 65_000)).cause).toBe('silence');
    expect(rig.uplink.isOnline).toBe(true);

    rig.bluetooth.inRange = true;
    expect((await rig.reach('password')).rejection).toBe('auth_failed');
    expect(rig.stepsSeen()).not.toContain('online');
  });
});

it.each([
  { name: 'Café☀️', password: 'espresso' },
  { name: 'Cé', ssid: '43e9', password: 'latin one' },
  { name: 'Barn ', password: '  spaces  ' },
  { name: 'Jo’s', password: 'curly quote' },
  { name: "Jo's", password: 'plain quote' },
  { name: 'é'.repeat(16), password: 'x'.repeat(63), hidden: true },
  { name: 'Guest' },
  { name: 'New', password: 'third time', security: 'wpa3' as const },
])('gives the meter $name byte for byte', async (network) => {
  const lookAlikes = ['Barn', 'Jo`s', 'Café'].map((name) => ({ name, password: 'someone else' }));
  const rig = await startWizard({ networks: [...lookAlikes, network] });
  await rig.join(network);
  await rig.reach('online');
  expect(rig.meter.wifi.saved).toEqual(credentialsOf(network));
});

it('lists three access points named Home once, with the best signal', async () => {
  const rig = await startWizard({ networks: [-80, -45, -66].map((rssi) => ({ ...HOME, rssi })) });
  expect(await rig.listNetworks()).toEqual([
    { ssid: ssidFromName('Home'), rssi: -45, security: 'wpa2' },
  ]);
});

it('finds on a rescan what an empty scan missed', async () => {
  const rig = await startWizard({ networks: [] });
  expect(await rig.listNetworks()).toEqual([]);
  rig.networks.push(HOME);
  rig.wizard.act({ type: 'rescan' });
  expect((await rig.listNetworks()).map(({ ssid }) => nameOfSsid(ssid))).toEqual(['Home']);
});

it('says that a 5 GHz network was not found', async () => {
  const fast = { name: 'Home-5G', password: 'sunny-side-up', band: '5' as const };
  const rig = await startWizard({ networks: [fast] });
  await rig.join(fast);
  expect(await rig.reach('password')).toMatchObject({ rejection: 'not_found', choice: 'other' });
});

it.each([
  ['no_server', 'no_server'],
  ['no_ip', 'no_ip'],
  ['joining', 'silence'],
] as const)('gives up on %s after 60 s, not before, and Retry works', async (stuckAt, cause) => {
  const rig = await startWizard({ networks: [{ ...HOME, stuckAt }] });
  await rig.join();
  await pass(59_000);
  expect(rig.wizard.getState().step).toBe('joining');
  expect((await rig.reach('timedOut', 2200)).cause).toBe(cause);

  rig.networks[0] = HOME;
  rig.wizard.act({ type: 'retry' });
  await rig.reach('online');
});

it('does not keep a working meter off its network while the failure is on screen', async () => {
  const rig = await startWizard({ working: true, networks: [{ ...HOME, stuckAt: 'no_server' }] });
  await rig.join();
  await pass(6 * MINUTE_MS);
  expect([rig.wizard.getState().step, rig.uplink.isOnline]).toEqual(['timedOut', true]);
});

describe('stops before any password is asked', () => {
  const meter = { serial: SERIAL, channels: 3 } as const;
  const forged = createMeterIdentity(createFactoryRoot(randomBytes), meter, randomBytes);
  const { certificate, privateKey } = developmentIdentity({ ...meter, serial: 'SM-000999' });

  it.each([
    ['two channels', { channels: 2 }, 'unsupported_channels'],
    ['a certificate from another root', { identity: forged }, 'not_genuine'],
    ['a certificate for another serial', { identity: { certificate, privateKey } }, 'wrong_serial'],
    ['a certificate without its key', { identity: { privateKey } }, 'not_genuine'],
    [
      'a meter that the server does not know',
      { identity: { claimKey: '00'.repeat(32) } },
      'not_registered',
    ],
  ])('for %s', async (_, options, reason) => {
    const rig = await startWizard(options);
    await rig.pickMeter();
    expect((await rig.reach('refused')).reason).toBe(reason);
    expect([rig.meter.isConnected, rig.record()]).toEqual([false, undefined]);
  });

  it('for a newer protocol version', async () => {
    const rig = await startWizard();
    rig.bluetooth.alterInfo = () => Uint8Array.of(2, 9, 9);
    await rig.pickMeter();
    expect((await rig.reach('refused')).reason).toBe('unsupported_version');
  });
});

it('keeps a meter that comes online after the app was closed, named after its serial', async () => {
  const rig = await startWizard();
  await rig.join();
  await rig.until(() => rig.meter.wifi.latest.status === 'joining');
  rig.wizard.act({ type: 'cancel' });
  await pass(5000);
  expect(rig.record()).toMatchObject({ name: SERIAL, state: 'live' });
});

it("goes on once another account's meter has been handed over", async () => {
  const rig = await startWizard();
  rig.backend.addMeter({ serial: SERIAL, ownerId: 'someone else', state: 'live' });
  await rig.pickMeter();
  expect((await rig.reach('owned')).kind).toBe('three_phase');

  rig.record()!.ownerId = rig.backend.user.id;
  rig.wizard.act({ type: 'retry' });
  await rig.reach('networks');
  rig.wizard.act({ type: 'keepWifi' });
  expect(rig.wizard.getState().step).toBe('online');
});

it('offers no other meter when Wi-Fi setup is re-run', async () => {
  const rig = await startWizard({ working: true });
  rig.bluetooth.meters.unshift({ serial: 'SM-000999', rssi: -30, isAdvertising: true } as never);
  await pass(2000);
  expect((await rig.reach('meters')).nearby.map(({ serial }) => serial)).toEqual([SERIAL]);
});
