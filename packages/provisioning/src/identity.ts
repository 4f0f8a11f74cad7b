import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { Channels } from '@smart-meter/core/meter';
import { issueCertificate, type FactoryRoot, type Sign } from './certificate';
import type { RandomBytes } from './random';

const KEY_BYTES = 32;

/** What the factory writes into one meter. Keys and certificate are lower-case hex. */
export interface MeterIdentity {
  serial: string;
  channels: Channels;
  privateKey: string;
  certificate: string;
  ingestKey: string;
  claimKey: string;
}

export const factoryRootFrom = (privateKey: Uint8Array): FactoryRoot => ({
  privateKey: bytesToHex(privateKey),
  publicKey: bytesToHex(ed25519.getPublicKey(privateKey)),
});

export const createFactoryRoot = (random: RandomBytes) => factoryRootFrom(random(KEY_BYTES));

/** The costly steps of making an identity. */
export interface Curves {
  /** For X25519. */
  newKeyPair(): { secretKey: Uint8Array; publicKey: Uint8Array };
  sign: Sign;
}

const portableCurves = (root: FactoryRoot, random: RandomBytes): Curves => ({
  newKeyPair: () => x25519.keygen(random(KEY_BYTES)),
  sign: (message) => ed25519.sign(message, hexToBytes(root.privateKey)),
});

export function createMeterIdentity(
  root: FactoryRoot,
  { serial, channels }: Pick<MeterIdentity, 'serial' | 'channels'>,
  random: RandomBytes,
  curves = portableCurves(root, random),
): MeterIdentity {
  const { secretKey, publicKey } = curves.newKeyPair();
  const certificate = issueCertificate(root.publicKey, { serial, publicKey }, curves.sign);
  return {
    serial,
    channels,
    privateKey: bytesToHex(secretKey),
    certificate: bytesToHex(certificate),
    ingestKey: bytesToHex(random(KEY_BYTES)),
    claimKey: bytesToHex(random(KEY_BYTES)),
  };
}

/** All that the server is told. With it, the server still cannot read a setup session. */
export const enrollmentOf = ({ serial, channels, ingestKey, claimKey }: MeterIdentity) => ({
  serial,
  channels,
  ingestKey,
  claimKey,
});
