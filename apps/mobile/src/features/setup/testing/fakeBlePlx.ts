import { base64 } from '@scure/base';
import { INFO_UUID, RPC_UUID, SERVICE_UUID } from '@smart-meter/provisioning/gatt';
import type { PeripheralConnection, SetupMode } from '@smart-meter/simulator/setup/setup-mode';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// The native half of react-native-ble-plx, modelled on its source; its JavaScript half runs for
// real. Import this before anything that imports the library.

export const DEVICE_ID = 'C4:7F:51:00:01:23';

const atRest = () => ({
  meter: undefined as SetupMode | undefined,
  state: 'PoweredOn',
  isLocationOn: true,
  /** So many connects fail with GATT 133 before one works. */
  flakyConnects: 0,
  /** What each advertisement carries besides the id, in turn. */
  sightings: undefined as object[] | undefined,
  clients: 0,
  connects: 0,
  scanStartsMs: [] as number[],
  refusedScans: 0,
  scan: undefined as ReturnType<typeof setInterval> | undefined,
  abortConnect: undefined as (() => void) | undefined,
  connection: undefined as PeripheralConnection | undefined,
  isDiscovered: false,
  reply: '',
  /** Calls that a real phone would take badly. */
  misuses: [] as string[],
});

export const phone = atRest();
export const resetPhone = () => Object.assign(phone, atRest());

const errorJson = (errorCode: number, more = {}) => JSON.stringify({ errorCode, ...more });
const fail = (errorCode: number, more?: object) =>
  Promise.reject(new Error(errorJson(errorCode, more)));
const emit = (error: string | null, device?: object) =>
  DeviceEventEmitter.emit('ScanEvent', [error, device]);

function problemWith(service: string, internalMessage?: string) {
  if (!phone.connection) return fail(205, { internalMessage });
  if (!phone.isDiscovered || service !== SERVICE_UUID) return fail(302);
}

NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  addListener() {},
  removeListeners() {},
  createClient: () => phone.clients++,
  state: async () => phone.state,

  async startDeviceScan(services: string[]) {
    if (phone.scan) phone.misuses.push('a scan started during a scan');
    if (!phone.isLocationOn) return emit(errorJson(601));
    const recent = phone.scanStartsMs.filter((atMs) => Date.now() - atMs < 30_000);
    if (Platform.OS === 'android' && recent.length >= 5) {
      phone.refusedScans++;
      return emit(errorJson(600));
    }
    phone.scanStartsMs.push(Date.now());
    let count = 0;
    phone.scan = setInterval(() => {
      const { meter, sightings = [{ localName: meter?.serial }] } = phone;
      if (!meter?.isAdvertising || !services.includes(SERVICE_UUID)) return;
      const sighting = sightings[count++ % sightings.length];
      emit(null, { id: DEVICE_ID, rssi: meter.rssi, name: null, localName: null, ...sighting });
    }, 100);
  },
  async stopDeviceScan() {
    clearInterval(phone.scan);
    phone.scan = undefined;
  },

  isDeviceConnected: async () => phone.connection !== undefined,
  async connectToDevice(id: string, { timeout }: { timeout?: number } = {}) {
    if (phone.scan) phone.misuses.push('a connect during a scan');
    if (!timeout) phone.misuses.push('a connect without a timeout');
    phone.connects++;
    const wasCancelled = await new Promise((resolve) => {
      phone.abortConnect = () => resolve(true);
      setTimeout(() => resolve(false), phone.meter?.isAdvertising ? 300 : timeout);
    });
    phone.abortConnect = undefined;
    if (wasCancelled) return fail(2);
    if (phone.flakyConnects-- > 0) return fail(201, { androidErrorCode: 133 });
    phone.isDiscovered = false;
    phone.connection = phone.meter?.connect(() => (phone.connection = undefined));
    return phone.connection ? { id } : fail(3);
  },
  async cancelDeviceConnection(id: string) {
    const cancel = phone.abortConnect ?? phone.connection?.close;
    cancel?.();
    return cancel ? { id } : fail(205);
  },
  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    phone.isDiscovered = true;
    return phone.connection ? { id } : fail(205);
  },
  servicesForDevice: async () => [{ uuid: SERVICE_UUID }],

  readCharacteristicForDevice: async (_: string, service: string, characteristic: string) =>
    problemWith(service) ?? {
      value: characteristic === INFO_UUID ? base64.encode(phone.connection!.info) : phone.reply,
    },
  async writeCharacteristicForDevice(
    _: string,
    service: string,
    characteristic: string,
    value: string,
    withResponse: boolean,
  ) {
    const problem = problemWith(service, value);
    if (problem || characteristic !== RPC_UUID) return problem ?? fail(404);
    const written = base64.decode(value).slice(0, withResponse ? 512 : 20);
    phone.reply = base64.encode(phone.connection!.answer(written));
    return { value };
  },
};
