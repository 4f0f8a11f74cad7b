import { gcm } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { SetupError } from './errors';
import type { RandomBytes } from './random';

// Noise Protocol Framework, revision 34. The pattern NK is:  <- s  ...  -> e, es  <- e, ee
const PROTOCOL_NAME = 'Noise_NK_25519_AESGCM_SHA256';
const KEY_BYTES = 32;
const EMPTY = new Uint8Array(0);
export const TAG_BYTES = 16;

/** One direction of a session. Its counter is why a replayed or reordered message fails. */
class Cipher {
  #count = 0;
  readonly #key: Uint8Array;

  constructor(key: Uint8Array) {
    this.#key = key;
  }

  next(associatedData?: Uint8Array) {
    // Four zero bytes and a big-endian 64-bit count, of which ten minutes use only the low half.
    const nonce = new Uint8Array(12);
    new DataView(nonce.buffer).setUint32(8, this.#count++);
    return gcm(this.#key, nonce, associatedData);
  }
}

export interface SecureChannel {
  /** The handshake hash in hex: the same at both ends, and different in every session. */
  session: string;
  seal(plaintext: Uint8Array): Uint8Array;
  open(ciphertext: Uint8Array): Uint8Array;
}

class Handshake {
  #hash: Uint8Array = new Uint8Array(KEY_BYTES);
  #chainingKey: Uint8Array;

  constructor(prologue: Uint8Array, meterPublicKey: Uint8Array) {
    this.#hash.set(utf8ToBytes(PROTOCOL_NAME));
    this.#chainingKey = this.#hash;
    this.#mixHash(prologue);
    this.#mixHash(meterPublicKey);
  }

  /** Both messages of NK have this form: an ephemeral key, one key agreement, an empty payload. */
  write(ephemeralKey: Uint8Array, theirPublicKey: Uint8Array) {
    const publicKey = x25519.getPublicKey(ephemeralKey);
    this.#mixHash(publicKey);
    const tag = this.#agree(ephemeralKey, theirPublicKey).encrypt(EMPTY);
    this.#mixHash(tag);
    return concatBytes(publicKey, tag);
  }

  /** Returns the sender's ephemeral public key. */
  read(message: Uint8Array, ourPrivateKey: Uint8Array) {
    if (message.length !== KEY_BYTES + TAG_BYTES) throw new SetupError('handshake_failed');
    const publicKey = message.slice(0, KEY_BYTES);
    const tag = message.slice(KEY_BYTES);
    this.#mixHash(publicKey);
    try {
      this.#agree(ourPrivateKey, publicKey).decrypt(tag);
    } catch {
      throw new SetupError('handshake_failed');
    }
    this.#mixHash(tag);
    return publicKey;
  }

  split(end: 'phone' | 'meter'): SecureChannel {
    const [toMeter, toPhone] = this.#derive(EMPTY);
    const sending = new Cipher(end === 'phone' ? toMeter : toPhone);
    const receiving = new Cipher(end === 'phone' ? toPhone : toMeter);
    return {
      session: bytesToHex(this.#hash),
      seal: (plaintext) => sending.next().encrypt(plaintext),
      open(ciphertext) {
        try {
          return receiving.next().decrypt(ciphertext);
        } catch {
          throw new SetupError('broken_session');
        }
      },
    };
  }

  #mixHash(data: Uint8Array) {
    this.#hash = sha256(concatBytes(this.#hash, data));
  }

  #agree(privateKey: Uint8Array, publicKey: Uint8Array) {
    const [chainingKey, key] = this.#derive(x25519.getSharedSecret(privateKey, publicKey));
    this.#chainingKey = chainingKey;
    return new Cipher(key).next(this.#hash);
  }

  #derive(secret: Uint8Array) {
    const keys = hkdf(sha256, secret, this.#chainingKey, EMPTY, 2 * KEY_BYTES);
    return [keys.slice(0, KEY_BYTES), keys.slice(KEY_BYTES)] as const;
  }
}

/** Binds the session to the version and certificate that the phone read. */
export const prologueFor = (info: Uint8Array) =>
  concatBytes(utf8ToBytes('smart-meter setup\n'), info);

export function startHandshake(
  prologue: Uint8Array,
  meterPublicKey: Uint8Array,
  random: RandomBytes,
) {
  const handshake = new Handshake(prologue, meterPublicKey);
  const ephemeralKey = random(KEY_BYTES);
  return {
    message: handshake.write(ephemeralKey, meterPublicKey),
    finish(reply: Uint8Array) {
      handshake.read(reply, ephemeralKey);
      return handshake.split('phone');
    },
  };
}

export function answerHandshake(
  prologue: Uint8Array,
  meterPrivateKey: Uint8Array,
  message: Uint8Array,
  random: RandomBytes,
) {
  const handshake = new Handshake(prologue, x25519.getPublicKey(meterPrivateKey));
  const phoneKey = handshake.read(message, meterPrivateKey);
  const reply = handshake.write(random(KEY_BYTES), phoneKey);
  return { reply, channel: handshake.split('meter') };
}
