import { deepStrictEqual } from 'node:assert';
import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { DAY_MS } from '@smart-meter/core/clock';
import type { Channels } from '@smart-meter/core/meter';
import type { MemberRole } from '@smart-meter/core/roles';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { issueAccessToken } from '../accounts/sessions';
import { createUser } from '../accounts/users';
import type { ReplyCheck } from '../http/app';
import { enrollMeters } from '../meters/enroll';
import { presentMeters } from '../meters/meter-store';
import { startServer, type RunningServer } from '../server';
import { readSettings } from '../settings';
import { apiClient, type ApiClient } from './api-client';
import { createTestStorage, TEST_DATABASE_URL, TEST_NATS_URL } from './test-storage';

/** Whether `addNode` can work here. */
export const hasCluster = Boolean(TEST_DATABASE_URL && TEST_NATS_URL);

export interface TestServerOptions {
  clock?: ManualClock;
  /** Settings, by their names in the environment. */
  env?: Record<string, string | undefined>;
  webAppDir?: string;
}

export type TestUser = ApiClient & { id: string; email: string; password: string; token: string };
export type TestMeter = Awaited<ReturnType<TestServer['addMeter']>>;

const randomHex = (bytes: number) => randomBytes(bytes).toString('hex');
const asSent = (value: unknown) => JSON.parse(JSON.stringify(value));

/** A reply with a missing, wrong or undeclared field becomes a 500, and its cause is printed. */
const checkReply: ReplyCheck = (schema, body) => {
  try {
    deepStrictEqual(asSent(body), asSent(schema.parse(asSent(body))));
  } catch (error) {
    console.error('A reply does not match its schema:', error);
    throw error;
  }
};

export class TestServer {
  /** Every line that this node has logged, at every level. */
  readonly logs: string[] = [];
  private readonly cleanUps: (() => Promise<void>)[] = [];
  private running!: RunningServer;
  private port = '0';

  constructor(
    readonly clock: ManualClock,
    readonly env: Record<string, string | undefined>,
    private readonly webAppDir?: string,
  ) {}

  get url() {
    return this.running.url;
  }
  get metricsPort() {
    return this.running.metricsPort;
  }
  get context() {
    return this.running.context;
  }
  get db() {
    return this.context.db;
  }

  /** Calls this node with `token`, or with none. */
  client(token?: string) {
    return apiClient(() => this.url, token);
  }

  /** The token outlasts any jump of the clock. */
  async addUser(email = `user-${randomHex(4)}@example.com`): Promise<TestUser> {
    const password = randomHex(8);
    const { id } = await createUser(this.context, { email, password });
    const token = await issueAccessToken(this.context, id, 36_500 * DAY_MS);
    return { id, email, password, token, ...this.client(token) };
  }

  /** Enrolls a meter. Without an owner, its `id` is empty. */
  async addMeter({
    owner,
    channels = 6,
    serial = `SM-${randomHex(5).toUpperCase()}`,
    timezone,
    since,
  }: {
    owner?: { email: string };
    channels?: Channels;
    serial?: string;
    timezone?: string;
    since?: string | number;
  } = {}) {
    const identity = { serial, channels, ingestKey: randomHex(32), claimKey: randomHex(32) };
    const instant = since === undefined ? since : new Date(since).toISOString();
    await enrollMeters(this.context, [
      { ...identity, owner: owner?.email, timezone, since: instant },
    ]);
    const meter = await presentMeters(this.db).where('serial', '=', serial).executeTakeFirst();
    return { id: meter?.id ?? '', ...identity };
  }

  /** Without an invitation, and without a word to open sockets. */
  async addMember(meter: { id: string }, user: { id: string }, role: MemberRole) {
    const member = { meterId: meter.id, userId: user.id, role, createdAt: this.clock.now() };
    await this.db.insertInto('meterMembers').values(member).execute();
  }

  /** Another node on the same database, bus and clock. It closes with this one. */
  async addNode() {
    const node = await new TestServer(this.clock, this.env).start();
    this.onClose(() => node.close());
    return node;
  }

  /** After `stop`, starts again on the same port and data. */
  async start() {
    this.running = await startServer({
      settings: readSettings({ LOG_LEVEL: 'debug', ...this.env, PORT: this.port }),
      clock: this.clock,
      webAppDir: this.webAppDir,
      checkReply,
      logTo: {
        write: (line) => {
          this.logs.push(line);
          if (process.env.TEST_LOG) process.stderr.write(line);
        },
      },
    });
    this.port = new URL(this.url).port;
    return this;
  }

  async stop() {
    await this.running.close();
    // Lets fetch see that its pooled connections have closed, before it picks one.
    await setTimeout(10);
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  onClose(cleanUp: () => Promise<void>) {
    this.cleanUps.unshift(cleanUp);
  }

  /** Stops for good, and removes the data. */
  async close() {
    await this.stop();
    for (const cleanUp of this.cleanUps.splice(0)) await cleanUp();
  }
}

/** For `beforeAll`; call `close` in `afterAll`. */
export async function startSharedTestServer(options: TestServerOptions = {}) {
  const storage = await createTestStorage();
  const env = { ...storage.env, NATS_URL: TEST_NATS_URL, ...options.env };
  const server = new TestServer(options.clock ?? new ManualClock(), env, options.webAppDir);
  server.onClose(storage.remove);
  return server.start().catch(async (error) => {
    await storage.remove();
    throw error;
  });
}

/** A real server on a free port and an empty database, which closes when the test ends. */
export async function startTestServer(options?: TestServerOptions) {
  // Loaded here, because the browser tests use the rest of this file without vitest.
  const { onTestFinished } = await import('vitest');
  const server = await startSharedTestServer(options);
  onTestFinished(() => server.close());
  return server;
}
