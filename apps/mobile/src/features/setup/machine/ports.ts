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

/** `no_network` is no answer at all. `server_down` is an answer that says to try later. */
export type ServerOutage = 'no_network' | 'server_down';

export class ServerFailure extends Error {
  override name = 'ServerFailure';

  constructor(readonly kind: ServerOutage | 'owned' | 'reserved' | 'bad_proof' | 'refused') {
    super(kind);
  }
}

/** Credentials that went to a meter, with the meter as it was before. */
export interface PendingJoin {
  meter: Meter;
  sentAtMs: number;
}

export interface WizardPorts {
  bluetooth: Bluetooth;
  server: SetupServer;
  /** Whether the app is getting this meter's readings. */
  isLive(meterId: string): boolean;
  /** The user has left a meter that goes on trying to join. */
  onLeftJoining(join: PendingJoin): void;
  trustedRoots: readonly string[];
  random: RandomBytes;
  clock: Clock;
}
