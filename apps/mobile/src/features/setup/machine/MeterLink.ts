import type { Meter } from '@smart-meter/core/api/meters';
import { SECOND_MS } from '@smart-meter/core/clock';
import { channelsSchema, type Channels } from '@smart-meter/core/meter';
import type { GattLink } from '@smart-meter/provisioning/gatt';
import { PhoneSession } from '@smart-meter/provisioning/phone-session';
import { BluetoothFailure } from '../bluetooth/port';
import { ServerFailure, type PendingJoin, type WizardPorts } from './ports';
import type { RefusalReason, Target } from './state';

/** Long enough for a Wi-Fi scan, which the meter makes before it replies. */
const REPLY_TIMEOUT_MS = 12 * SECOND_MS;
/** Above all of the adapter's own tries. */
const CONNECT_TIMEOUT_MS = 40 * SECOND_MS;

export class Refusal extends Error {
  override name = 'Refusal';

  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

interface OpenMeter {
  session: PhoneSession;
  channels: Channels;
  firmware: string;
  bands: string[];
  /** Set once the meter has taken the server's grant. */
  meter?: Meter;
}

/** The session with one meter. It is opened when needed, and again after `release`. */
export class MeterLink {
  /** The id of the new meter that the server has reserved for this user. */
  reservation: string | undefined;
  /** Set while the meter may still be trying credentials that were sent to it. */
  joining: PendingJoin | undefined;
  #current: { lifetime: AbortController; opened: Promise<OpenMeter> } | undefined;

  constructor(
    private readonly ports: WizardPorts,
    readonly target: Target,
  ) {}

  open(): Promise<OpenMeter> {
    if (!this.#current) {
      const lifetime = new AbortController();
      this.#current = { lifetime, opened: this.#connect(lifetime.signal) };
    }
    return this.#current.opened;
  }

  /** With `renew`, it asks the server again: a reservation may have lapsed since the last grant. */
  async authorize({ renew = false } = {}) {
    const opened = await this.open();
    if (renew || !opened.meter) {
      // A nonce can lapse while the app is in the background, so a refusal gets a second try.
      const { grant, meter } = await this.#claim(opened).catch((error: unknown) => {
        if (error instanceof ServerFailure && error.kind === 'bad_proof')
          return this.#claim(opened);
        throw error;
      });
      await opened.session.authorize(grant);
      opened.meter = meter;
    }
    return { ...opened, meter: opened.meter };
  }

  release() {
    this.#current?.lifetime.abort();
    this.#current = undefined;
  }

  async #connect(signal: AbortSignal): Promise<OpenMeter> {
    const { bluetooth, trustedRoots, random } = this.ports;
    const { id, serial } = this.target;
    const radio = await this.#within(CONNECT_TIMEOUT_MS, bluetooth.connect(id, signal));
    // A released session must not write into the connection that follows it.
    const timed = (call: () => Promise<Uint8Array>) =>
      signal.aborted
        ? Promise.reject(new BluetoothFailure())
        : this.#within(REPLY_TIMEOUT_MS, call());
    const link: GattLink = {
      readInfo: () => timed(() => radio.readInfo()),
      exchange: (request) => timed(() => radio.exchange(request)),
    };

    const session = await PhoneSession.open(link, { serial, trustedRoots, random });
    const description = await session.describe();
    const channels = channelsSchema.safeParse(description.channels).data;
    if (!channels) throw new Refusal('unsupported_channels');
    return { ...description, channels, session };
  }

  async #claim({ session, channels, firmware }: OpenMeter) {
    const { server } = this.ports;
    const { serial } = this.target;
    const nonce = await server.nonceFor(serial);
    const proof = await session.prove(nonce);
    const claim = { serial, nonce, session: session.id, channels, firmware, proof };
    const added = await server.addMeter(claim);
    this.reservation = added.meter.state === 'provisioning' ? added.meter.id : undefined;
    return added;
  }

  #within<T>(timeoutMs: number, work: Promise<T>) {
    return new Promise<T>((resolve, reject) => {
      const cancel = this.ports.clock.after(timeoutMs, () => reject(new BluetoothFailure()));
      work.then(resolve, reject).finally(cancel);
    });
  }
}
