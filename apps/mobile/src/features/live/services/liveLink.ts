import { SECOND_MS, type Clock } from '@smart-meter/core/clock';
import { PHONE_CLOSE, type ToPhone } from '@smart-meter/core/link/phone-link';
import type { LiveSocket, OpenLiveSocket } from './liveSocket';

const CHECK_EVERY_MS = 3 * SECOND_MS;
const READY_WITHIN_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * SECOND_MS;
/** Counted in checks: a half-open socket is replaced before its meters would turn Offline. */
const PING_AFTER_SILENT = 2;
const DROP_AFTER_SILENT = 4;

export interface LinkParts {
  clock: Clock;
  openSocket: OpenLiveSocket;
  /** A token that is not about to lapse. */
  validToken(): Promise<string>;
  /** A new token, after the server has refused the present one. */
  renewToken(): Promise<string>;
  onMessage(message: ToPhone): void;
  /** An attempt ended before the server answered. */
  onUnreachable(): void;
}

/** Keeps one signed-in socket open, from `connect` until `rest`. */
export class LiveLink {
  private socket: LiveSocket | null = null;
  private cancelTimer = () => {};
  private failures = 0;
  private ready = false;
  private silentChecks = 0;
  private sentToken: string | null = null;
  private tokenRefused = false;

  constructor(private readonly parts: LinkParts) {}

  get isReady() {
    return this.ready;
  }

  /** Starts afresh at once, whatever backoff was running. */
  connect() {
    this.failures = 0;
    this.attempt();
  }

  /** Cuts a running backoff short, and leaves an open socket alone. */
  hurry() {
    if (!this.socket) this.attempt();
  }

  rest() {
    this.cancelTimer();
    this.socket?.close();
    this.socket = null;
    this.sentToken = null;
    this.ready = false;
  }

  private attempt() {
    this.rest();
    this.cancelTimer = this.parts.clock.after(READY_WITHIN_MS, () => this.retry());
    this.socket = this.parts.openSocket({
      onOpen: () => void this.authenticate(),
      onMessage: (message) => this.receive(message),
      onClose: (code) => this.retry(code),
    });
  }

  /** Sends the token whenever it is a new one, so the stream outlives each token. */
  private async authenticate() {
    const { socket, parts } = this;
    const pending = this.tokenRefused ? parts.renewToken() : parts.validToken();
    const token = await pending.catch(() => null);
    if (socket !== this.socket) return;
    if (token === null) {
      // A running stream still has its old token, and the next check tries again.
      if (!this.ready) this.retry();
    } else if (token !== this.sentToken) {
      this.tokenRefused = false;
      this.sentToken = token;
      socket?.send({ type: 'auth', token });
    }
  }

  private receive(message: ToPhone) {
    this.silentChecks = 0;
    if (message.type === 'ready') {
      this.ready = true;
      this.failures = 0;
      this.cancelTimer();
      this.cancelTimer = this.parts.clock.every(CHECK_EVERY_MS, () => this.check());
    }
    this.parts.onMessage(message);
  }

  private check() {
    this.silentChecks += 1;
    if (this.silentChecks >= DROP_AFTER_SILENT) return this.retry();
    if (this.silentChecks === PING_AFTER_SILENT) this.socket?.send({ type: 'ping' });
    return this.authenticate();
  }

  private retry(closeCode?: number) {
    if (closeCode === PHONE_CLOSE.unauthorized) this.tokenRefused = true;
    else if (!this.ready) this.parts.onUnreachable();
    this.rest();
    const delayMs = Math.min(SECOND_MS * 2 ** this.failures++, MAX_BACKOFF_MS);
    this.cancelTimer = this.parts.clock.after(delayMs, () => this.attempt());
  }
}
