import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { claimProof, macsMatch, setupGrant } from './claim';
import { SetupError } from './errors';
import { MAX_MESSAGE_BYTES, PROTOCOL_VERSION } from './gatt';
import type { MeterIdentity } from './identity';
import {
  decodeJson,
  encodeJson,
  MAX_ACCESS_POINTS,
  MAX_PLAINTEXT_BYTES,
  requestSchema,
  type Refusal,
  type Reply,
  type Request,
} from './messages';
import { answerHandshake, prologueFor, type SecureChannel } from './noise';
import type { RandomBytes } from './random';
import type { AccessPoint } from './wifi';
import type { WifiKeeper } from './wifi-keeper';

export interface MeterSessionOptions {
  identity: MeterIdentity;
  firmware: string;
  wifi: WifiKeeper;
  random: RandomBytes;
}

/** The meter's end of one Bluetooth connection. */
export class MeterSession {
  readonly info: Uint8Array;
  readonly #meter: MeterSessionOptions;
  #channel: SecureChannel | undefined;
  #authorized = false;
  #ended = false;
  #scanned: AccessPoint[] = [];

  constructor(meter: MeterSessionOptions) {
    this.#meter = meter;
    this.info = concatBytes(
      Uint8Array.of(PROTOCOL_VERSION),
      hexToBytes(meter.identity.certificate),
    );
  }

  /**
   * Takes a write to `rpc` and gives the value to be read. A message that fails to decrypt ends
   * the session: it and all later ones get an empty reply.
   */
  answer(message: Uint8Array): Uint8Array {
    try {
      if (!this.#ended && message.length <= MAX_MESSAGE_BYTES) return this.#answerSecurely(message);
    } catch (error) {
      if (!(error instanceof SetupError)) throw error;
    }
    this.#ended = true;
    return new Uint8Array(0);
  }

  #answerSecurely(message: Uint8Array) {
    if (!this.#channel) {
      const { identity, random } = this.#meter;
      const privateKey = hexToBytes(identity.privateKey);
      const handshake = answerHandshake(prologueFor(this.info), privateKey, message, random);
      this.#channel = handshake.channel;
      return handshake.reply;
    }
    const request = requestSchema.safeParse(decodeJson(this.#channel.open(message)));
    const reply = request.success
      ? this.#perform(request.data, this.#channel.session)
      : { error: 'bad_request' };
    return this.#channel.seal(encodeJson(reply));
  }

  #perform(request: Request, session: string): Reply<Request['op']> | Refusal {
    const { identity, firmware, wifi } = this.#meter;
    const { serial, channels, claimKey } = identity;
    switch (request.op) {
      case 'describe':
        return { channels, firmware, bands: [...wifi.hardware.bands] };
      case 'prove': {
        const { nonce } = request;
        return { proof: claimProof(claimKey, { serial, nonce, session, channels, firmware }) };
      }
      case 'authorize':
        this.#authorized = macsMatch(setupGrant(claimKey, { serial, session }), request.grant);
        return this.#authorized ? {} : { error: 'bad_grant' };
      case 'scan':
        return this.#authorized ? this.#scanPage(request.from) : { error: 'not_authorized' };
      case 'join':
        if (!this.#authorized) return { error: 'not_authorized' };
        wifi.try({ ssid: request.ssid, password: request.password }, session);
        return {};
      case 'status':
        return wifi.latest;
    }
  }

  /** The first page scans; later pages come from that same scan. */
  #scanPage(from: number): Reply<'scan'> {
    if (from === 0) {
      const strongestFirst = this.#meter.wifi.hardware.scan().sort((a, b) => b.rssi - a.rssi);
      this.#scanned = strongestFirst.slice(0, MAX_ACCESS_POINTS);
    }
    const networks: AccessPoint[] = [];
    for (const point of this.#scanned.slice(from)) {
      const grown = encodeJson({ networks: [...networks, point], more: false });
      if (grown.length > MAX_PLAINTEXT_BYTES) return { networks, more: true };
      networks.push(point);
    }
    return { networks, more: false };
  }
}
