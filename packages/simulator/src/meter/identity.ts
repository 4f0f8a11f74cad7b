import { randomBytes } from 'node:crypto';
import type { Channels } from '@smart-meter/core/meter';

/** What a meter needs to reach the server. */
export interface LinkIdentity {
  serial: string;
  channels: Channels;
  ingestKey: string;
}

export const SIMULATED_FIRMWARE = '1.0.0-sim';

const randomHex = (bytes: number) => randomBytes(bytes).toString('hex');

/** A line for `meter enroll`, for a meter that is never set up over Bluetooth. */
export const randomIdentity = (
  channels: Channels,
  serial = `SIM-${randomHex(4).toUpperCase()}`,
) => ({ serial, channels, ingestKey: randomHex(32), claimKey: randomHex(32) });
