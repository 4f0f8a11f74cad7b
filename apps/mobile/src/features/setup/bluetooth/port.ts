import type { GattLink } from '@smart-meter/provisioning/gatt';

export type BluetoothProblem = 'denied' | 'off' | 'unsupported' | 'location_off';

/** `unasked`: the system has yet to ask the user. `starting`: it has yet to make up its mind. */
export type BluetoothState = 'unasked' | 'starting' | 'ready' | BluetoothProblem;

export interface Advertisement {
  /** The phone's handle for the device. */
  id: string;
  /** Only a claim, until the certificate confirms it. */
  serial: string;
  rssi: number;
}

/** The library's own messages can quote payloads, so only its numeric code is kept. */
export class BluetoothFailure extends Error {
  override name = 'BluetoothFailure';

  constructor(readonly code = 0) {
    super(`Bluetooth error ${code}`);
  }
}

/** A scan or a connection lasts until its signal aborts. */
export interface Bluetooth {
  /** Never makes the system ask. */
  state(): Promise<BluetoothState>;
  requestAccess(): Promise<void>;
  openSettings(problem: BluetoothProblem): Promise<void>;
  scan(signal: AbortSignal, onSeen: (meter: Advertisement) => void, onFailure: () => void): void;
  connect(id: string, signal: AbortSignal): Promise<GattLink>;
}
