import { equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export interface Claim {
  serial: string;
  nonce: string;
  session: string;
  channels: number;
  firmware: string;
}

const signLines = (claimKeyHex: string, lines: (string | number)[]) =>
  bytesToHex(hmac(sha256, hexToBytes(claimKeyHex), utf8ToBytes(lines.join('\n'))));

/** The meter's word to the server that this phone is in a Bluetooth session with it. */
export const claimProof = (claimKeyHex: string, claim: Claim) =>
  signLines(claimKeyHex, [
    'claim',
    claim.serial,
    claim.nonce,
    claim.session,
    claim.channels,
    claim.firmware,
  ]);

/** The server's word to the meter that this session belongs to its owner. */
export const setupGrant = (claimKeyHex: string, claim: Pick<Claim, 'serial' | 'session'>) =>
  signLines(claimKeyHex, ['grant', claim.serial, claim.session]);

/** Compares a proof or a grant in constant time. */
export const macsMatch = (expected: string, given: string) =>
  equalBytes(utf8ToBytes(expected), utf8ToBytes(given));
