import { MINUTE_MS, type Clock } from '@smart-meter/core/clock';
import type { JoinStatus, Reply } from './messages';
import type { AccessPoint, WifiCredentials } from './wifi';

export const TRIAL_MS = 5 * MINUTE_MS;

export type JoinProgress = Exclude<JoinStatus, 'idle' | 'joining'>;

/** The meter's Wi-Fi chip and its link to the server. */
export interface WifiHardware {
  readonly bands: readonly string[];
  scan(): AccessPoint[];
  /** Leaves the present network. With a trial, it sends `Setup-Session` and reports each stage. */
  join(credentials: WifiCredentials, trial?: JoinTrial): void;
  leave(): void;
}

export interface JoinTrial {
  session: string;
  report(progress: JoinProgress): void;
}

/** Keeps a meter's working credentials until new ones have reached the server. */
export class WifiKeeper {
  #saved: WifiCredentials | undefined;
  #latest: Reply<'status'> = { status: 'idle' };
  #stopTrial: (() => void) | undefined;

  constructor(
    readonly hardware: WifiHardware,
    private readonly clock: Clock,
    saved?: WifiCredentials,
  ) {
    this.#saved = saved;
  }

  /** The credentials in flash. */
  get saved() {
    return this.#saved;
  }

  get latest() {
    return this.#latest;
  }

  try(credentials: WifiCredentials, session: string) {
    this.stop();
    this.#latest = { status: 'joining', session };
    const stopTrial = this.clock.after(TRIAL_MS, () => {
      this.#latest = { status: 'idle' };
      this.#fallBack();
    });
    this.#stopTrial = stopTrial;

    const report = (status: JoinProgress) => {
      if (this.#stopTrial !== stopTrial) return;
      this.#latest = { status, session };
      if (status === 'auth_failed' || status === 'not_found') this.#fallBack();
      if (status === 'online') {
        this.#saved = credentials;
        this.stop();
      }
    };
    this.hardware.join(credentials, { session, report });
  }

  stop() {
    this.#stopTrial?.();
    this.#stopTrial = undefined;
  }

  #fallBack() {
    this.stop();
    if (this.#saved) this.hardware.join(this.#saved);
    else this.hardware.leave();
  }
}
