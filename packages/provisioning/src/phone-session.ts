import { ed25519 } from '@noble/curves/ed25519.js';
import type * as z from 'zod';
import { verifyCertificate } from './certificate';
import { SetupError } from './errors';
import { PROTOCOL_VERSION, type GattLink } from './gatt';
import {
  decodeJson,
  encodeRequest,
  MAX_ACCESS_POINTS,
  refusalSchema,
  replySchemas,
  requestSchema,
  type Request,
} from './messages';
import { prologueFor, startHandshake, type SecureChannel } from './noise';
import type { RandomBytes } from './random';
import type { AccessPoint, WifiCredentials } from './wifi';

// A window of 1 builds no table of the base point's multiples. A phone uses that point twice in a
// setup, and on Hermes the table would block the screen for longer than all the rest.
ed25519.Point.BASE.precompute(1);

export interface PhoneSessionOptions {
  /** The serial that the user chose. No other meter is accepted. */
  serial: string;
  trustedRoots: readonly string[];
  random: RandomBytes;
}

/** The phone's end of one encrypted session with a meter that has proved who it is. */
export class PhoneSession {
  readonly #link: GattLink;
  readonly #channel: SecureChannel;
  /** `rpc` holds one reply at a time, so calls queue. Once this rejects, every later call does. */
  #lastExchange: Promise<unknown> = Promise.resolve();

  private constructor(link: GattLink, channel: SecureChannel) {
    this.#link = link;
    this.#channel = channel;
  }

  static async open(link: GattLink, { serial, trustedRoots, random }: PhoneSessionOptions) {
    const info = await link.readInfo();
    if ((info[0] ?? 0) > PROTOCOL_VERSION) throw new SetupError('unsupported_version');
    const meter = verifyCertificate(info.slice(1), trustedRoots);
    if (meter.serial !== serial) throw new SetupError('wrong_serial');

    const handshake = startHandshake(prologueFor(info), meter.publicKey, random);
    return new PhoneSession(link, handshake.finish(await link.exchange(handshake.message)));
  }

  get id() {
    return this.#channel.session;
  }

  describe() {
    return this.#call({ op: 'describe' }, replySchemas.describe);
  }

  async prove(nonce: string) {
    return (await this.#call({ op: 'prove', nonce }, replySchemas.prove)).proof;
  }

  async authorize(grant: string) {
    await this.#call({ op: 'authorize', grant }, replySchemas.authorize);
  }

  async scan(): Promise<AccessPoint[]> {
    const found: AccessPoint[] = [];
    for (;;) {
      const page = await this.#call({ op: 'scan', from: found.length }, replySchemas.scan);
      found.push(...page.networks);
      const isLast = !page.more || page.networks.length === 0;
      if (isLast || found.length >= MAX_ACCESS_POINTS) return found;
    }
  }

  async join({ ssid, password }: WifiCredentials) {
    await this.#call({ op: 'join', ssid, password }, replySchemas.join);
  }

  status() {
    return this.#call({ op: 'status' }, replySchemas.status);
  }

  async #call<T>(request: Request, replySchema: z.ZodType<T>): Promise<T> {
    if (!requestSchema.safeParse(request).success) throw new SetupError('bad_request');
    const plaintext = encodeRequest(request);
    const ciphertext = this.#channel.seal(plaintext);
    plaintext.fill(0);

    const exchange = this.#lastExchange.then(async () =>
      decodeJson(this.#channel.open(await this.#link.exchange(ciphertext))),
    );
    this.#lastExchange = exchange;
    const json = await exchange;

    const refusal = refusalSchema.safeParse(json);
    if (refusal.success) throw new SetupError(refusal.data.error);
    const reply = replySchema.safeParse(json);
    if (!reply.success) throw new SetupError('bad_reply');
    return reply.data;
  }
}
