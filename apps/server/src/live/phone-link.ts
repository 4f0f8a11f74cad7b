import type { Socket } from 'node:net';
import { type Clock, DAY_MS } from '@smart-meter/core/clock';
import { fromPhoneSchema, PHONE_CLOSE } from '@smart-meter/core/link/phone-link';
import type { WebSocket } from 'ws';
import type { Access } from '../accounts/access-tokens';
import type { Arrival } from '../bus/topics';
import { describeRate, TokenBucket } from '../http/token-bucket';
import { parseMessage, Unreadable } from '../sockets/json-message';
import { closeSocket } from '../sockets/upgrades';
import { AUTH_DEADLINE_MS, MESSAGE_RATE } from './limits';
import { Outbox } from './outbox';

/** What a phone has been told of one meter. */
interface ToldState {
  state: 'live' | 'offline';
  hasFrame: boolean;
}

interface PhoneLinkOptions {
  ws: WebSocket;
  socket: Socket;
  clock: Clock;
  /** The one meter that was asked for; null for all of the user's. */
  meterId: string | null;
  /** Must not reject. */
  authenticate(phone: PhoneLink, token: string): Promise<void>;
}

/** One phone's connection. */
export class PhoneLink {
  readonly meterId: string | null;
  readonly outbox: Outbox;
  readonly meters = new Map<string, ToldState>();
  access: Access | undefined;
  isReady = false;
  private readonly messages = new TokenBucket(MESSAGE_RATE);
  private authenticated = Promise.resolve();
  private cancelDeadline: () => void;

  constructor(private readonly opening: PhoneLinkOptions) {
    const { ws, socket, clock } = opening;
    this.meterId = opening.meterId;
    this.outbox = new Outbox(ws, socket, clock, this.meterId === null);
    this.cancelDeadline = clock.after(AUTH_DEADLINE_MS, () =>
      this.close(PHONE_CLOSE.unauthorized, `expected auth within ${AUTH_DEADLINE_MS / 1000} s`),
    );
    ws.on('message', (data: Buffer) => this.spend() && this.receive(data));
    ws.on('ping', () => this.spend()).on('pong', () => this.spend());
    ws.on('close', () => this.cancelDeadline());
  }

  get isOpen() {
    return this.opening.ws.readyState === this.opening.ws.OPEN;
  }

  /** The link lasts as long as its newest token. */
  grant(access: Access) {
    const { clock } = this.opening;
    this.access = access;
    this.cancelDeadline();
    const leftMs = access.expiresAtMs - clock.now();
    if (leftMs <= 0) return this.close(PHONE_CLOSE.unauthorized, 'the token has lapsed');
    // A timer cannot be set weeks ahead.
    this.cancelDeadline = clock.after(Math.min(leftMs, DAY_MS), () => this.grant(access));
  }

  show(arrival: Arrival) {
    const shown = this.meters.get(arrival.meterId);
    if (!shown) return;
    shown.hasFrame = true;
    this.outbox.send(arrival);
  }

  close(code: number, reason: string) {
    closeSocket(this.opening.ws, code, reason);
  }

  private receive(data: Buffer) {
    const json = parseMessage(data);
    const message = json instanceof Unreadable ? undefined : fromPhoneSchema.safeParse(json).data;
    if (message?.type === 'auth') {
      // One at a time, so that the newest token is the one that stays.
      this.authenticated = this.authenticated.then(() =>
        this.opening.authenticate(this, message.token),
      );
    } else if (message) {
      // After any token sent before it, so that a pong also says that the token was accepted.
      void this.authenticated.then(() => this.isReady && this.outbox.send({ type: 'pong' }));
    } else {
      const code = this.access ? PHONE_CLOSE.invalidMessage : PHONE_CLOSE.unauthorized;
      const tooDeep = json instanceof Unreadable && json.code === 'too_deep';
      this.close(code, tooDeep ? json.message : 'expected JSON: auth with a token, or ping');
    }
  }

  private spend() {
    if (!this.isOpen) return false;
    if (this.messages.take(this.opening.clock.now()) === 0) return true;
    this.close(PHONE_CLOSE.tooFrequent, `the limit is ${describeRate(MESSAGE_RATE)}`);
    return false;
  }
}
