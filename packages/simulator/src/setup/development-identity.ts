import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  createMeterIdentity,
  factoryRootFrom,
  type MeterIdentity,
} from '@smart-meter/provisioning/identity';

export const developmentRoot = () =>
  factoryRootFrom(sha256(utf8ToBytes('smart-meter development root')));

type KnownParts = Pick<MeterIdentity, 'serial' | 'channels'> &
  Partial<Pick<MeterIdentity, 'ingestKey' | 'claimKey'>>;

/** A meter certified by the development root. Keys that are given are kept. */
export function developmentIdentity(known: KnownParts): MeterIdentity {
  return { ...createMeterIdentity(developmentRoot(), known, randomBytes), ...known };
}
