import type { AddMeter, Meter } from '@smart-meter/core/api/meters';
import type { Clock } from '@smart-meter/core/clock';
import type { RandomBytes } from '@smart-meter/provisioning/random';
import type { Bluetooth } from '../bluetooth/port';

/** No method takes Wi-Fi credentials. Each rejects with a `ServerFailure`. */
export interface SetupServer {
  nonceFor(serial: string): Promise<string>;
  addMeter(claim: Omit<AddMeter, 'timezone'>): Promise<{ meter: Meter; grant: string }>;
  /** Gives nothing once the meter is gone from this account. */
  findMeter(meterId: string): Promise<Meter | undefined>;
  /** Frees the serial, unless the meter has come online meanwhile. */
  dropReservation(meterId: string): Promise<void>;
}

export class ServerFailure extends Error {
  override name = 'ServerFailure';

  constructor(readonly kind: 'unreachable' | 'owned' | 'bad_proof' | 'refused') {
    super(kind);
  }
}

export interface WizardPorts {
  bluetooth: Bluetooth;
  server: SetupServer;
  /** Whether the app is getting this meter's readings. */
  isLive(meterId: string): boolean;
  trustedRoots: readonly string[];
  random: RandomBytes;
  clock: Clock;
}
