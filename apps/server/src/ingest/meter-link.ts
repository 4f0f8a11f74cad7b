import { describeIssues } from '@smart-meter/core/api/errors';
import { HOUR_MS } from '@smart-meter/core/clock';
import {
  helloSchema,
  METER_CLOSE,
  type MeterErrorCode,
  type Reading,
  READING_SCHEMAS,
  type ToMeter,
} from '@smart-meter/core/link/meter-link';
import { LIVE_WINDOW_MS } from '@smart-meter/core/link/live-window';
import type { Channels } from '@smart-meter/core/meter';
import type { WebSocket } from 'ws';
import * as z from 'zod';
import { carryOver, type PowerAlerts, type PowerRule } from '../alerts/power-alerts';
import type { ServerContext } from '../context';
import type { Watch, Watches } from '../health/watches';
import type { LogWriter } from '../history/log-writer';
import { describeRate, TokenBucket } from '../http/token-bucket';
import type { Feed } from '../live/feed';
import type { Feeds } from '../live/feeds';
import type { FrameRelay } from '../live/frame-relay';
import { confirmConfig } from '../meters/link-access';
import type { EnrollmentRow } from '../meters/tables';
import { parseMessage, Unreadable } from '../sockets/json-message';
import { closeSocket } from '../sockets/upgrades';
import { salvageReading } from './damaged-reading';
import type { Greetings } from './greetings';
import { LOG_RATE, MAX_UNREAD_BYTES, MESSAGE_RATE } from './limits';
import type { LinkRecord } from './link-records';
import { LogIntake } from './log-intake';
import { LogMessageReader } from './log-message';
import type { IngestCounts } from './metrics';
import type { Presence } from './presence';

const COMPILED_READINGS = {
  1: z.compile(READING_SCHEMAS[1]),
  3: z.compile(READING_SCHEMAS[3]),
  6: z.compile(READING_SCHEMAS[6]),
};

export interface LinkServices {
  context: ServerContext;
  feeds: Feeds;
  relay: FrameRelay;
  presence: Presence;
  greetings: Greetings;
  watches: Watches;
  powerAlerts: PowerAlerts;
  logWriter: LogWriter;
  counts: IngestCounts;
}

/** One meter's connection. A reading costs it no promise, timer or database access. */
export class MeterLink {
  readonly serial: string;
  readonly channels: Channels;
  readonly ingestKeyHash: string;
  readonly openedAt: number;
  /** Absent while the meter has no owner. */
  feed: Feed | undefined;
  wasWelcomed = false;
  private welcomeIsDue = true;
  private historyKey = '';
  private sentConfig = '';
  private awaitedPong: string | null = null;
  private rules: readonly PowerRule[] = [];
  private watch: Watch | undefined;
  private cancelWelcome: (() => void) | undefined;
  private readonly messages = new TokenBucket(MESSAGE_RATE);
  private readonly logs = new TokenBucket(LOG_RATE);
  private readonly intake = new LogIntake(this);
  private readonly logReader = new LogMessageReader();
  private notedAt = 0;

  constructor(
    readonly ws: WebSocket,
    enrollment: EnrollmentRow,
    readonly services: LinkServices,
    private readonly reload: (link: MeterLink) => void,
  ) {
    this.serial = enrollment.serial;
    this.channels = enrollment.channels;
    this.ingestKeyHash = enrollment.ingestKeyHash;
    this.openedAt = services.context.clock.now();
    const countControlFrame = () => this.spend(this.messages, 1);
    ws.on('message', (data: Buffer) => this.receive(data));
    ws.on('ping', countControlFrame);
    ws.on('pong', (data) =>
      String(data) === this.awaitedPong ? this.configArrived() : countControlFrame(),
    );
    // Until `apply`, nothing is known of the owner.
    ws.pause();
  }

  get isOpen() {
    return this.ws.readyState === this.ws.OPEN;
  }

  /** Brings the link in line with the database. */
  apply(record: LinkRecord) {
    const { meterId, historyKey, config, pendingConfigStamp, logAfter, rules, watched } = record;
    if (meterId !== this.feed?.meterId) {
      if (this.feed) this.services.feeds.forget(this.feed);
      this.feed =
        meterId === undefined ? undefined : this.services.feeds.open(meterId, this.serial);
    }
    if (historyKey !== this.historyKey) {
      this.historyKey = historyKey;
      // The entry that a welcome prompts is where the new history begins.
      this.welcomeIsDue ||= meterId !== undefined;
    }
    if (this.feed) this.feed.link = this;
    this.rules = carryOver(this.rules, rules);
    this.watch = this.services.watches.follow(this.watch, watched);

    const configText = JSON.stringify(config);
    if (!this.welcomeIsDue && configText !== this.sentConfig) {
      this.send({ type: 'config', config });
      // Or energy that was counted the wrong way would cancel what follows.
      this.welcomeIsDue = record.logsOnlyOnWelcome;
    }
    if (this.welcomeIsDue) {
      this.send({ type: 'welcome', now: this.services.context.clock.now(), logAfter, config });
      this.intake.welcomed();
      this.logReader.highestSeq = logAfter;
    }
    // Frames arrive in order, so the pong to this ping shows that the config has arrived too.
    this.awaitedPong = pendingConfigStamp;
    if (pendingConfigStamp) this.ws.ping(pendingConfigStamp);
    if (!this.wasWelcomed) this.ws.resume();
    this.sentConfig = configText;
    this.welcomeIsDue = false;
    this.wasWelcomed = true;
  }

  welcomeAgainIn(delayMs: number) {
    if (!this.isOpen) return;
    this.cancelWelcome?.();
    this.cancelWelcome = this.services.context.clock.after(delayMs, () => {
      this.welcomeIsDue = true;
      this.reload(this);
    });
  }

  send(message: ToMeter) {
    if (this.ws.bufferedAmount > MAX_UNREAD_BYTES) this.ws.terminate();
    else if (this.isOpen) this.ws.send(JSON.stringify(message));
  }

  refuse(code: MeterErrorCode, message: string) {
    this.services.counts.refused.inc({ code });
    this.noteOnce(`${code}: ${message}`);
    this.send({ type: 'error', code, message });
  }

  close(code: number, reason: string) {
    closeSocket(this.ws, code, reason);
  }

  closed() {
    this.cancelWelcome?.();
    if (this.feed?.link === this) this.feed.link = undefined;
  }

  private configArrived() {
    const { feed, awaitedPong, services } = this;
    this.awaitedPong = null;
    if (feed && awaitedPong) void confirmConfig(services.context, feed.meterId, awaitedPong);
  }

  private receive(data: Buffer) {
    if (!this.isOpen) return;
    const message = parseMessage(data);
    if (message instanceof Unreadable) return this.reject(data, message.code, message.message);

    if (message.type === 'reading') {
      const parsed = COMPILED_READINGS[this.channels].safeParse(message);
      if (!parsed.success) this.takeDamagedReading(data, message, parsed.error);
      else if (this.spend(this.messages, data.length)) this.observe(parsed.data);
    } else if (message.type === 'log') {
      this.takeLog(data, message);
    } else if (message.type === 'hello') {
      const parsed = helloSchema.safeParse(message);
      if (!parsed.success) this.reject(data, 'invalid_hello', describeIssues(parsed.error.issues));
      else if (this.spend(this.messages, data.length) && this.feed) {
        this.services.greetings.take(this.feed.meterId, parsed.data);
      }
    } else {
      this.reject(data, 'unknown_type', 'type: expected "reading", "log" or "hello"');
    }
  }

  private takeLog(data: Buffer, message: unknown) {
    const log = this.logReader.read(message);
    const { upTo, error } = log;
    const isTaken = upTo !== undefined;
    if (!isTaken && error) return this.reject(data, error.code, error.message);
    if (!isTaken || !this.spend(this.logs, data.length)) return;
    if (error) this.refuse(error.code, error.message);
    this.intake.take(log, upTo);
  }

  private takeDamagedReading(data: Buffer, message: Record<string, unknown>, error: z.ZodError) {
    if (!this.spend(this.messages, data.length)) return;
    const salvaged = salvageReading(COMPILED_READINGS[this.channels], message, error.issues);
    const cause = describeIssues(error.issues);
    if (!salvaged?.isOnlyNulls) this.refuse('invalid_reading', cause);
    else this.noteOnce(cause);
    if (!salvaged) return;
    for (const field of salvaged.fields) this.services.counts.droppedFields.inc({ field });
    this.observe(salvaged.reading);
  }

  /** A faulty meter may be so every second, which must not fill the log. */
  private noteOnce(cause: string) {
    const { clock, log } = this.services.context;
    if (clock.now() - this.notedAt < HOUR_MS) return;
    this.notedAt = clock.now();
    log.warn({ serial: this.serial, cause }, 'a meter’s message was not taken whole');
  }

  private observe(reading: Reading) {
    const { feed, services } = this;
    services.counts.readings++;
    if (!feed) return;
    const at = services.context.clock.now();
    const afterGap = at - feed.at > LIVE_WINDOW_MS;
    feed.record(at, reading);
    services.relay.pass(feed.meterId, at, reading);
    if (afterGap) services.presence.saveSoon(feed);
    services.powerAlerts.observe(this.rules, at, reading.grid, afterGap);
    if (this.watch) services.watches.observe(this.watch, at, reading);
  }

  private reject(data: Buffer, code: MeterErrorCode, message: string) {
    if (this.spend(this.messages, data.length)) this.refuse(code, message);
  }

  /** A message of several KiB counts once for each. */
  private spend(bucket: TokenBucket, bytes: number) {
    if (bucket.take(this.services.context.clock.now(), bytes >> 10 || 1) === 0) return true;
    if (!this.isOpen) return false;
    this.refuse('rate_limited', `too many messages; the limit is ${describeRate(bucket.rate)}`);
    this.close(METER_CLOSE.tooFrequent, 'too many messages');
    return false;
  }
}
