import type { Meter } from '@smart-meter/core/api/meters';
import { SECOND_MS } from '@smart-meter/core/clock';
import type { JoinStatus } from '@smart-meter/provisioning/messages';
import type { WifiCredentials } from '@smart-meter/provisioning/wifi';
import { outageIn, type Activity } from './Activity';
import type { MeterLink } from './MeterLink';
import type { ServerOutage } from './ports';
import type { TimeoutCause } from './state';

export const JOIN_TIMEOUT_MS = 60 * SECOND_MS;
const METER_POLL_MS = 400;
const SERVER_POLL_MS = SECOND_MS;
const POLL_AFTER_TIMEOUT_MS = 3 * SECOND_MS;
const FIRST_READING_WAIT_MS = 5 * SECOND_MS;

/** The credentials that the user submitted, and every session that has carried them. */
export interface Submission {
  credentials: WifiCredentials;
  sessions: Set<string>;
}

/**
 * Sends credentials and follows them. The meter tells the progress and any failure; only the
 * server can tell success, and it does so even when Bluetooth is gone.
 */
export class JoinAttempt {
  #deadlineMs: number | undefined;
  #meterId = '';
  #deliveredIn: string | undefined;
  #status: JoinStatus = 'idle';
  #isConfirmed = false;

  constructor(
    private readonly activity: Activity,
    private readonly link: MeterLink,
    /** A function, so that an attempt that has ended holds no reference to the password. */
    private readonly submission: () => Submission | undefined,
  ) {}

  async run() {
    const { activity, link } = this;
    while (!this.#isConfirmed) {
      // Once the countdown runs, a dropped link stops nothing and is not worth the user's worry.
      const hasNews = await activity.keepTrying(
        link,
        () => this.#hearFromMeter(),
        (obstacle) => this.#deadlineMs === undefined && activity.report(obstacle),
      );
      if (!hasNews) return;
      await activity.wait(this.#isOverdue() ? POLL_AFTER_TIMEOUT_MS : METER_POLL_MS);
    }
  }

  /** Tells whether the meter may have more to say. */
  async #hearFromMeter() {
    if (this.#isConfirmed) return false;
    if (!this.#deliveredIn) {
      // After the timeout only the user may take a working meter off its network again.
      if (this.#isOverdue()) return false;
      await this.#deliver();
    }
    const { status, session } = await (await this.link.open()).session.status();
    this.activity.throwIfStopped();
    if (session !== this.#deliveredIn) {
      // The meter has restarted, or given up, and forgotten the credentials.
      this.#deliveredIn = undefined;
      return true;
    }
    this.#status = status;
    if (status === 'auth_failed' || status === 'not_found') {
      this.link.joining = undefined;
      this.activity.send({ type: 'rejected', rejection: status });
    } else if (status === 'no_server' || status === 'online') {
      this.activity.send({ type: 'progressed', awaiting: 'server' });
    }
    if (status === 'online') await this.#askServer();
    return status !== 'online';
  }

  async #deliver() {
    const { activity, link } = this;
    const { session, meter } = await link.authorize({ renew: true });
    activity.throwIfStopped();
    const submission = this.submission();
    if (!submission || this.#isConfirmed) return;

    // Recorded first: the meter may act on a message whose reply is lost.
    this.#meterId = meter.id;
    submission.sessions.add(session.id);
    link.joining = { meter, sentAtMs: activity.ports.clock.now() };
    if (this.#deadlineMs === undefined) {
      this.#deadlineMs = activity.ports.clock.now() + JOIN_TIMEOUT_MS;
      activity.report(undefined);
      activity.send({ type: 'countdown', deadlineMs: this.#deadlineMs });
      activity.run(this.#watchServer());
    }
    await session.join(submission.credentials);
    this.#deliveredIn = session.id;
    activity.send({ type: 'progressed', awaiting: 'wifi' });
  }

  async #watchServer() {
    for (;;) {
      await this.activity.wait(this.#isOverdue() ? POLL_AFTER_TIMEOUT_MS : SERVER_POLL_MS);
      // Judged before asking, so that an app back from the background hears the server first.
      const wasOverdue = this.#isOverdue();
      const outage = await this.#askServer();
      if (this.#isConfirmed) return;
      const onlyLacksTheNews = outage && this.#status === 'online';
      if (wasOverdue && !onlyLacksTheNews) {
        this.activity.send({ type: 'timedOut', cause: this.#cause(outage) });
      }
    }
  }

  /** Gives the outage that kept the server from answering, if any. */
  async #askServer() {
    let meter;
    try {
      meter = await this.activity.ports.server.findMeter(this.#meterId);
    } catch (error) {
      const outage = outageIn(error);
      if (!outage) throw error;
      this.activity.report(outage);
      return outage;
    }
    this.activity.report(undefined);
    // Being online is not enough: a working meter may be back on its old network.
    const isOurs = meter?.setupSession && this.submission()?.sessions.has(meter.setupSession);
    if (meter && isOurs && !this.#isConfirmed) {
      this.#isConfirmed = true;
      this.activity.run(this.#awaitFirstReading(meter));
    }
    return undefined;
  }

  /** Not for ever: the next step shows the reading, or that there is none yet. */
  async #awaitFirstReading(meter: Meter) {
    const { activity } = this;
    const { clock, isLive } = activity.ports;
    const untilMs = clock.now() + FIRST_READING_WAIT_MS;
    activity.send({ type: 'progressed', awaiting: 'reading' });
    while (!isLive(meter.id) && clock.now() < untilMs) {
      await activity.wait(100);
    }
    activity.send({ type: 'cameOnline', meter });
  }

  #isOverdue() {
    return this.activity.ports.clock.now() >= (this.#deadlineMs ?? Infinity);
  }

  #cause(outage: ServerOutage | undefined): TimeoutCause {
    if (this.#status === 'no_ip') return 'no_ip';
    // A server that is down turns the meter away too, which is no fault of the site's network.
    if (outage === 'server_down') return 'server_down';
    if (this.#status === 'no_server' || this.#status === 'online') return 'no_server';
    return outage ? 'phone_offline' : 'silence';
  }
}
