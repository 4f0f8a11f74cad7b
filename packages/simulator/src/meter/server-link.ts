import { SECOND_MS } from '@smart-meter/core/clock';
import {
  METER_LINK_PATH,
  SETUP_SESSION_HEADER,
  toMeterSchema,
  type Hello,
  type LogEntry,
  type Reading,
  type ToMeter,
} from '@smart-meter/core/link/meter-link';
import { WebSocket } from 'ws';
import type { LinkIdentity } from './identity';

export interface Backoff {
  firstMs: number;
  maxMs: number;
}

export interface LinkOptions {
  identity: LinkIdentity;
  /** Asked again at each attempt when it is a function. */
  serverUrl: string | (() => string);
  backoff?: Backoff;
}

export interface LinkListener {
  onDial(): void;
  onMessage(message: ToMeter): void;
  onClose(cause: Error): void;
}

const DEFAULT_BACKOFF: Backoff = { firstMs: SECOND_MS, maxMs: 60 * SECOND_MS };
const HANDSHAKE_TIMEOUT_MS = 20 * SECOND_MS;
const PING_INTERVAL_MS = 30 * SECOND_MS;

/** Anywhere up to a doubling ceiling, so that a fleet that lost its server does not return at once. */
export const retryDelayMs = (failures: number, { firstMs, maxMs }: Backoff, random: number) =>
  random * Math.min(maxMs, firstMs * 2 ** failures);

/** The socket to `/ingest`, kept open. Its timers run in real time, as the network does. */
export class ServerLink {
  private socket?: WebSocket;
  private timer?: NodeJS.Timeout;
  private failures = 0;
  private isSendingReading = false;
  private waitingReading?: Reading;
  /** Sent with each attempt until one is welcomed. */
  setupSession?: string;

  constructor(
    private readonly options: LinkOptions,
    private readonly listener: LinkListener,
  ) {}

  open() {
    this.close();
    this.failures = 0;
    this.dial();
  }

  /** Drops the connection without a goodbye, as a power cut or a lost network does. */
  close() {
    const { socket } = this;
    this.socket = undefined;
    clearTimeout(this.timer);
    socket?.terminate();
  }

  /** A reading that cannot leave yet is replaced by the next: only the latest is worth sending. */
  sendReading(reading: Reading) {
    if (this.isSendingReading) {
      this.waitingReading = reading;
      return;
    }
    if (this.socket?.readyState !== WebSocket.OPEN) return;
    this.isSendingReading = true;
    this.socket.send(JSON.stringify(reading), () => {
      const next = this.waitingReading;
      this.isSendingReading = false;
      this.waitingReading = undefined;
      if (next) this.sendReading(next);
    });
  }

  sendHello(hello: Hello) {
    this.socket?.send(JSON.stringify(hello));
  }

  sendLog(entries: LogEntry[]) {
    this.socket?.send(JSON.stringify({ type: 'log', entries }));
  }

  private dial() {
    const { identity, serverUrl, backoff = DEFAULT_BACKOFF } = this.options;
    this.listener.onDial();
    const url = new URL(METER_LINK_PATH, typeof serverUrl === 'string' ? serverUrl : serverUrl());
    const socket = new WebSocket(url, {
      auth: `${identity.serial}:${identity.ingestKey}`,
      headers: this.setupSession ? { [SETUP_SESSION_HEADER]: this.setupSession } : {},
      handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
      perMessageDeflate: false,
    });
    this.socket = socket;

    let cause: Error | undefined;
    let hasAnswered = true;
    socket.on('error', (error) => (cause = error));
    socket.on('pong', () => (hasAnswered = true));
    socket.on('open', () => {
      this.timer = setInterval(() => {
        if (hasAnswered) socket.ping();
        else socket.terminate();
        hasAnswered = false;
      }, PING_INTERVAL_MS);
    });
    socket.on('message', (data: Buffer) => {
      hasAnswered = true;
      const message = readMessage(data);
      if (!message || socket !== this.socket) return;
      if (message.type === 'welcome') this.setupSession = undefined;
      // Not at the welcome: a server that greets but cannot store deserves longer pauses too.
      if (message.type === 'ack') this.failures = 0;
      this.listener.onMessage(message);
    });
    socket.on('close', (code) => {
      if (socket !== this.socket) return;
      this.close();
      const delayMs = retryDelayMs(this.failures++, backoff, Math.random());
      this.timer = setTimeout(() => this.dial(), delayMs);
      this.listener.onClose(cause ?? new Error(`the server closed the link with code ${code}`));
    });
  }
}

/** A meter outlives many server releases, so it passes over what it does not understand. */
function readMessage(data: Buffer) {
  try {
    return toMeterSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}
