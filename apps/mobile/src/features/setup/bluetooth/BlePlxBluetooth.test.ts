import { DEVICE_ID, phone, resetPhone } from '../testing/fakeBlePlx';
import { inspect } from 'node:util';
import { systemClock } from '@smart-meter/core/clock';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createSite, pass, SERIAL, startWizard } from '../testing/rig';
import { BlePlxBluetooth } from './BlePlxBluetooth';

const SCAN_AND_CONNECT = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];

function onAndroid(version: number, answer = 'granted') {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const granted = new Set<string>();
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => granted.has(name));
  const request = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => {
      if (answer === 'granted') names.forEach((name) => granted.add(name));
      return Object.fromEntries(names.map((name) => [name, answer])) as never;
    });
  return { granted, request };
}

async function start({ allow = true } = {}) {
  const rig = await startWizard({}, (meter) => {
    phone.meter = meter;
    return new BlePlxBluetooth(systemClock);
  });
  await pass(100);
  if (allow) rig.wizard.act({ type: 'allow' });
  await pass(100);
  return rig;
}

async function readyAdapter() {
  phone.meter = (await createSite()).meter;
  const bluetooth = new BlePlxBluetooth(systemClock);
  await bluetooth.requestAccess();
  return bluetooth;
}

afterEach(async () => {
  await BleManager.sharedInstance?.stopDeviceScan();
  BleManager.sharedInstance = null;
  jest.clearAllTimers();
  jest.restoreAllMocks();
  const { misuses } = phone;
  resetPhone();
  expect(misuses).toEqual([]);
});

it.each(['ios', 'android'])('sets a meter up on %s, through a dropped link', async (system) => {
  if (system === 'android') onAndroid(34);
  const rig = await start();
  await rig.listNetworks();
  rig.meter.dropConnection();
  await rig.join();
  await rig.reach('online');
  await pass(100);
  expect([phone.connects, phone.connection, phone.scan]).toEqual([2, undefined, undefined]);
});

describe('iOS', () => {
  it('starts the library, which makes iOS ask, only after the explanation', async () => {
    const { wizard } = await start({ allow: false });
    await pass(5000);
    expect(phone.clients).toBe(0);
    wizard.act({ type: 'allow' });
    await pass(100);
    expect(phone.clients).toBe(1);
  });

  it.each([
    ['Unknown', undefined],
    ['Resetting', undefined],
    ['Unauthorized', 'denied'],
    ['PoweredOff', 'off'],
    ['Unsupported', 'unsupported'],
  ])('waits through %s', async (state, obstacle) => {
    phone.state = state;
    const { wizard, reach } = await start();
    await pass(3000);
    expect(wizard.getState()).toEqual({ step: 'access', prompt: 'asking', obstacle });
    phone.state = 'PoweredOn';
    await reach('meters');
  });

  it('lists the advertised serial over a cached name, also when sightings lack it', async () => {
    const name = 'SM-CACHED';
    phone.sightings = [{ name, localName: SERIAL }, { name }, { rssi: 127 }];
    const { history } = await start();
    await pass(4000);
    const listed = history.flatMap((state) => (state.step === 'meters' ? state.nearby : []));
    expect(new Set(listed.map(({ serial, rssi }) => `${serial} ${rssi}`))).toEqual(
      new Set([`${SERIAL} -52`]),
    );
  });
});

describe('Android', () => {
  it.each([
    [31, SCAN_AND_CONNECT],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('asks for what API level %i needs', async (version, permissions) => {
    const { request } = onAndroid(version);
    await (await start()).reach('meters');
    expect(request.mock.calls).toEqual([[permissions]]);
  });

  // A dismissed prompt also answers never_ask_again.
  it.each(['denied', 'never_ask_again'])(
    'notices the answer %s, and asks again next time',
    async (answer) => {
      onAndroid(34, answer);
      const first = await start();
      expect(first.wizard.getState().obstacle).toBe('denied');
      first.wizard.act({ type: 'cancel' });
      first.wizard.start();
      await pass(100);
      expect(first.wizard.getState()).toMatchObject({ prompt: 'explaining' });
    },
  );

  it('goes on when the permission is given in Settings', async () => {
    const { granted } = onAndroid(34, 'never_ask_again');
    const { reach } = await start();
    SCAN_AND_CONNECT.forEach((name) => granted.add(name));
    await reach('meters');
  });

  it('reads error 601 as location off, steadily, until it is turned on', async () => {
    onAndroid(30);
    phone.isLocationOn = false;
    const rig = await start();
    await pass(2000);
    const seenBefore = rig.history.length;
    await pass(40_000);
    expect(new Set(rig.history.slice(seenBefore).map(({ obstacle }) => obstacle))).toEqual(
      new Set(['location_off']),
    );

    phone.isLocationOn = true;
    await pass(3000);
    expect(rig.wizard.getState()).toMatchObject({
      obstacle: undefined,
      nearby: [{ serial: SERIAL }],
    });
  });

  it('opens the location switch, not the settings of the app', async () => {
    onAndroid(30);
    await new BlePlxBluetooth(systemClock).openSettings('location_off');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  it('holds back a sixth scan within 30 s, however often the user goes back', async () => {
    onAndroid(34);
    const rig = await start();
    for (let round = 0; round < 7; round++) {
      await rig.until(() => phone.scan !== undefined, 35_000);
      await rig.pickMeter();
      rig.wizard.act({ type: 'back' });
    }
    expect([phone.scanStartsMs.length, phone.refusedScans]).toEqual([7, 0]);
  });
});

it.each([
  [3, 'connected'],
  [4, 'Bluetooth error 201'],
])('retries GATT 133 three times: %i failures', async (failures, outcome) => {
  const bluetooth = await readyAdapter();
  phone.flakyConnects = failures;
  const connecting = bluetooth.connect(DEVICE_ID, new AbortController().signal).then(
    () => 'connected',
    (error) => error.message,
  );
  await pass(5000);
  expect([await connecting, phone.connects]).toEqual([outcome, 4]);
});

it.each([0, 100, 400])(
  'lets go when cancelled %i ms into connecting, and can connect again',
  async (ms) => {
    const bluetooth = await readyAdapter();
    const first = new AbortController();
    bluetooth.connect(DEVICE_ID, first.signal).catch(() => undefined);
    if (ms) await pass(ms);
    first.abort();
    const second = bluetooth.connect(DEVICE_ID, new AbortController().signal);
    await pass(1000);
    expect(await (await second).readInfo()).toEqual(phone.connection!.info);
  },
);

it("keeps only the number of the library's error, which quotes the payload", async () => {
  const connecting = (await readyAdapter()).connect(DEVICE_ID, new AbortController().signal);
  await pass(1000);
  phone.meter!.dropConnection();
  const error = await (await connecting).exchange(Buffer.from('payload')).catch((thrown) => thrown);
  expect({ ...error, message: error.message }).toEqual({
    name: 'BluetoothFailure',
    code: 205,
    message: 'Bluetooth error 205',
  });
  expect(inspect(error, { showHidden: true })).not.toContain(btoa('payload'));
});
