import { SECOND_MS } from '@smart-meter/core/clock';
import { SetupError, type SetupErrorCode } from '@smart-meter/provisioning/errors';
import { BluetoothFailure, type BluetoothProblem, type BluetoothState } from '../bluetooth/port';
import { Refusal, type MeterLink } from './MeterLink';
import { ServerFailure, type ServerOutage, type WizardPorts } from './ports';
import type { Obstacle, RefusalReason, WizardEvent } from './state';

const RETRY_MS = 2 * SECOND_MS;

const REFUSALS: Partial<Record<SetupErrorCode, RefusalReason>> = {
  unsupported_version: 'unsupported_version',
  untrusted_certificate: 'not_genuine',
  handshake_failed: 'not_genuine',
  wrong_serial: 'wrong_serial',
  bad_grant: 'not_registered',
};

export const problemIn = (state: BluetoothState): BluetoothProblem | undefined => {
  if (state === 'ready' || state === 'starting') return undefined;
  return state === 'unasked' ? 'denied' : state;
};

export function outageIn(error: unknown): ServerOutage | undefined {
  const kind = error instanceof ServerFailure ? error.kind : undefined;
  return kind === 'no_network' || kind === 'server_down' ? kind : undefined;
}

const isLinkLost = (error: unknown) =>
  error instanceof BluetoothFailure ||
  (error instanceof SetupError && error.code === 'broken_session');

/** The event for an error that trying again will not cure. */
function eventFor(error: unknown): WizardEvent {
  let reason: RefusalReason | undefined;
  if (error instanceof Refusal) reason = error.reason;
  if (error instanceof SetupError) reason = REFUSALS[error.code];
  if (error instanceof ServerFailure) {
    if (error.kind === 'owned') return { type: 'ownedByAnother' };
    if (error.kind === 'reserved') reason = 'reserved';
    if (error.kind === 'bad_proof') reason = 'not_registered';
  }
  return { type: 'refused', reason: reason ?? 'unexpected' };
}

/** The work that a state does while it lasts. Once stopped, it can neither wait nor be heard. */
export class Activity {
  readonly #lifetime = new AbortController();

  constructor(
    readonly ports: WizardPorts,
    private readonly dispatch: (event: WizardEvent) => void,
  ) {}

  get signal() {
    return this.#lifetime.signal;
  }

  run(work: Promise<unknown>) {
    work.catch((error: unknown) => this.send(eventFor(error)));
  }

  stop() {
    this.#lifetime.abort();
  }

  send(event: WizardEvent) {
    if (!this.signal.aborted) this.dispatch(event);
  }

  report(obstacle: Obstacle | undefined) {
    this.send({ type: 'obstacle', obstacle });
  }

  throwIfStopped() {
    if (this.signal.aborted) throw new Error('stopped');
  }

  async wait(delayMs: number) {
    this.throwIfStopped();
    await new Promise<void>((resolve) => {
      const wake = () => {
        cancel();
        this.signal.removeEventListener('abort', wake);
        resolve();
      };
      const cancel = this.ports.clock.after(delayMs, wake);
      this.signal.addEventListener('abort', wake);
    });
    this.throwIfStopped();
  }

  /** Repeats `work` through a dropped link or a lost network, saying what is in the way. */
  async keepTrying<T>(
    link: MeterLink,
    work: () => Promise<T>,
    report = (obstacle: Obstacle | undefined) => this.report(obstacle),
  ): Promise<T> {
    for (let tries = 1; ; tries++) {
      this.throwIfStopped();
      try {
        const result = await work();
        report(undefined);
        return result;
      } catch (error) {
        this.throwIfStopped();
        const outage = outageIn(error);
        if (outage) {
          report(outage);
        } else if (isLinkLost(error)) {
          link.release();
          // A link that has lapsed is common and quickly made again: not worth a word.
          if (tries === 1) continue;
          report(problemIn(await this.ports.bluetooth.state()) ?? 'out_of_reach');
        } else {
          throw error;
        }
        await this.wait(RETRY_MS);
      }
    }
  }
}
