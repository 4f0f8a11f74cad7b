import type { Clock } from '@smart-meter/core/clock';
import { BleManager, type State } from 'react-native-ble-plx';
import { disconnect, openGattLink } from './blePlxConnection';
import { BlePlxScanner } from './BlePlxScanner';
import type { Advertisement, Bluetooth, BluetoothState } from './port';
import { openSystemSettings, permissionState, requestPermission } from './systemAccess';

const STATES: Record<`${State}`, BluetoothState> = {
  Unknown: 'starting',
  Resetting: 'starting',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'ready',
};

/** A phone's Bluetooth, through react-native-ble-plx. */
export class BlePlxBluetooth implements Bluetooth {
  #started: { manager: BleManager; scanner: BlePlxScanner } | undefined;
  #released: Promise<unknown> = Promise.resolve();

  constructor(private readonly clock: Clock) {}

  /** Made on first use, because iOS asks for permission at `new BleManager()`. */
  get #library() {
    if (!this.#started) {
      const manager = new BleManager();
      this.#started = { manager, scanner: new BlePlxScanner(manager, this.clock) };
    }
    return this.#started;
  }

  async state(): Promise<BluetoothState> {
    const permission = await permissionState();
    if (permission !== 'settled') return permission;
    const { manager, scanner } = this.#library;
    const state = STATES[await manager.state().catch(() => 'Unknown' as const)];
    return state === 'ready' && (await scanner.isLocationOff()) ? 'location_off' : state;
  }

  requestAccess = requestPermission;
  openSettings = openSystemSettings;

  scan(signal: AbortSignal, onSeen: (meter: Advertisement) => void, onFailure: () => void) {
    signal.addEventListener('abort', this.#library.scanner.start(onSeen, onFailure));
  }

  async connect(id: string, signal: AbortSignal) {
    const { manager, scanner } = this.#library;
    const ready = Promise.all([scanner.stop(), this.#released]);
    const opening = ready.then(() => openGattLink(manager, id, signal));
    signal.addEventListener('abort', () => {
      // Twice: a connect that the library had yet to start would outlive the first. The next
      // connection waits for both, or it would be the one to be cut.
      this.#released = Promise.allSettled([disconnect(manager, id), opening]).then(() =>
        disconnect(manager, id),
      );
    });
    return opening;
  }
}
