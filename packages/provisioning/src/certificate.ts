import { equalBytes } from '@noble/ciphers/utils.js';
import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';
import { SetupError } from './errors';

// version (1) | root id (8) | X25519 public key (32) | serial (4 to 20) | signature (64)
const CERTIFICATE_VERSION = 1;
const ROOT_ID_AT = 1;
const KEY_AT = 9;
const SERIAL_AT = 41;
const SIGNATURE_BYTES = 64;
const SIGNING_LABEL = utf8ToBytes('smart-meter certificate\n');

export interface CertifiedMeter {
  serial: string;
  publicKey: Uint8Array;
}

const rootIdOf = (rootPublicKey: Uint8Array) => sha256(rootPublicKey).slice(0, KEY_AT - ROOT_ID_AT);

/** A factory root, as lower-case hex. */
export interface FactoryRoot {
  privateKey: string;
  publicKey: string;
}

/** Makes the root's Ed25519 signature. */
export type Sign = (message: Uint8Array) => Uint8Array;

export function issueCertificate(rootPublicKey: string, meter: CertifiedMeter, sign: Sign) {
  const body = concatBytes(
    Uint8Array.of(CERTIFICATE_VERSION),
    rootIdOf(hexToBytes(rootPublicKey)),
    meter.publicKey,
    utf8ToBytes(meter.serial),
  );
  return concatBytes(body, sign(concatBytes(SIGNING_LABEL, body)));
}

/** `trustedRoots` are public keys in hex, from the app's build and never from the peer. */
export function verifyCertificate(
  certificate: Uint8Array,
  trustedRoots: readonly string[],
): CertifiedMeter {
  const body = certificate.slice(0, -SIGNATURE_BYTES);
  if (body.length <= SERIAL_AT) throw new SetupError('untrusted_certificate');

  const rootId = body.slice(ROOT_ID_AT, KEY_AT);
  const root = trustedRoots.map(hexToBytes).find((key) => equalBytes(rootIdOf(key), rootId));
  const signature = certificate.slice(-SIGNATURE_BYTES);
  const signed = concatBytes(SIGNING_LABEL, body);
  if (!root || !ed25519.verify(signature, signed, root, { zip215: false })) {
    throw new SetupError('untrusted_certificate');
  }
  if (body[0] !== CERTIFICATE_VERSION) throw new SetupError('unsupported_version');
  return { publicKey: body.slice(KEY_AT, SERIAL_AT), serial: utf8.encode(body.slice(SERIAL_AT)) };
}
