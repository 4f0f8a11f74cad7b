import type { SetupMode } from '@smart-meter/simulator/setup/setup-mode';
import { BluetoothFailure, type Bluetooth, type BluetoothState } from '../bluetooth/port';

/** What becomes of one message. `silence` loses it without a word, as a failing radio does. */
export type RadioFault =
  'lose_request' | 'lose_reply' | 'garble_request' | 'garble_reply' | 'silence';

const garbled = (bytes: Uint8Array) => bytes.map((byte, at) => (at === 0 ? byte ^ 1 : byte));

/** Bluetooth for unit tests: simulated meters, with no radio in between. */
export class FakeBluetooth implements Bluetooth {
  current: BluetoothState = 'ready';
  /** What the user will answer when the system asks. */
  answer: BluetoothState = 'ready';
  inRange = true;
  scans = 0;
  timesAsked = 0;
  readonly meters: SetupMode[] = [];
  /** Every byte that crossed the air. */
  readonly air: Uint8Array[] = [];
  exchanges = 0;
  radioFault: (exchange: number, request: Uint8Array) => RadioFault | undefined = () => undefined;
  alterInfo = (info: Uint8Array) => info;

  state = async () => this.current;
  openSettings = async () => {};

  async requestAccess() {
    this.timesAsked++;
    this.current = this.answer;
  }

  scan: Bluetooth['scan'] = (signal, onSeen) => {
    this.scans++;
    const timer = setInterval(() => {
      for (const { serial, rssi, isAdvertising } of this.meters) {
        if (isAdvertising && this.isUsable) onSeen({ id: serial, serial, rssi });
      }
    }, 100);
    signal.addEventListener('abort', () => {
      this.scans--;
      clearInterval(timer);
    });
  };

  async connect(id: string, signal: AbortSignal) {
    let isOpen = true;
    const meter = this.isUsable ? this.meters.find(({ serial }) => serial === id) : undefined;
    const connection = meter?.connect(() => (isOpen = false));
    if (!connection) throw new BluetoothFailure();
    signal.addEventListener('abort', connection.close);
    const drop = () => {
      connection.close();
      throw new BluetoothFailure();
    };
    return {
      readInfo: async () => this.alterInfo(connection.info),
      exchange: async (request: Uint8Array) => {
        const radioFault = this.radioFault(this.exchanges++, request);
        this.air.push(request);
        if (!isOpen || !this.isUsable || radioFault === 'lose_request') drop();
        if (radioFault === 'silence') return new Promise<never>(() => {});
        const reply = connection.answer(
          radioFault === 'garble_request' ? garbled(request) : request,
        );
        this.air.push(reply);
        if (radioFault === 'lose_reply') drop();
        return radioFault === 'garble_reply' ? garbled(reply) : reply;
      },
    };
  }

  private get isUsable() {
    return this.inRange && this.current === 'ready';
  }
}
