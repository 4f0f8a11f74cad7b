import type { Buckets, Summary } from '@smart-meter/core/api/energy';
import type { Bill } from '@smart-meter/core/api/bills';
import { HOUR_MS } from '@smart-meter/core/clock';
import type { Insights } from '@smart-meter/core/api/insights';
import { MAX_LOG_ENTRIES } from '@smart-meter/core/link/meter-link';
import type { Channels } from '@smart-meter/core/meter';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { afterAll, beforeAll, expect } from 'vitest';
import { batchesOf } from '../../db/database';
import { connectMeter, sendReading } from '../../sockets/testing/links';
import type { Answer } from '../../testing/api-client';
import {
  startSharedTestServer,
  type TestMeter,
  type TestServer,
  type TestUser,
} from '../../testing/test-server';
import type { TimedRegisters } from '../../ledger/fewest-faults';
import { entryAt, msOf } from '../../ledger/testing/logs';

export const FLAT_TARIFF = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08' };

export interface SiteOptions {
  timezone?: string;
  channels?: Channels;
  since?: string | number;
  log?: TimedRegisters[];
  tariff?: object;
}

async function bodyOf(answer: Promise<Answer>) {
  const { status, body } = await answer;
  expect(status, JSON.stringify(body?.message)).toBe(200);
  return body;
}

/** An owner and a meter. Its log goes through the real socket, and answers come through HTTP. */
export class Site {
  lastSeq = 0;

  constructor(
    readonly server: TestServer,
    readonly user: TestUser,
    readonly meter: TestMeter,
  ) {}

  static async add(server: TestServer, user: TestUser, options: SiteOptions = {}) {
    const { timezone = 'UTC', channels, since = '2000-01-01', log, tariff } = options;
    const meter = await server.addMeter({ owner: user, channels, timezone, since });
    const site = new Site(server, user, meter);
    if (tariff) await site.saveTariff(tariff);
    if (log) await site.send(log);
    return site;
  }

  get path() {
    return `/meters/${this.meter.id}`;
  }

  /** Entries without a `seq` get the next ones. */
  async send(log: (TimedRegisters & { seq?: number })[], entriesPerMessage = MAX_LOG_ENTRIES) {
    const link = await connectMeter(this.server, this.meter);
    const numbered = log.map((entry) => ({ ...entry, seq: entry.seq ?? ++this.lastSeq }));
    for (const entries of batchesOf(numbered, entriesPerMessage)) {
      link.send({ type: 'log', entries });
      expect(await link.next('ack')).toMatchObject({ type: 'ack', upTo: entries.at(-1)!.seq });
    }
    await link.close();
  }

  async sendReading(registers: Partial<TimedRegisters>, node = this.server) {
    const link = await connectMeter(node, this.meter);
    await sendReading(link, entryAt(0, registers));
    await link.close();
  }

  get(route: string, query: Record<string, string | undefined> = {}) {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    return this.user.get(`${this.path}/${route}?${new URLSearchParams(given as string[][])}`);
  }

  buckets(granularity: string, from?: string, to?: string): Promise<Buckets> {
    return bodyOf(this.get('buckets', { granularity, from, to }));
  }

  summary(from?: string, to?: string): Promise<Summary> {
    return bodyOf(this.get('summary', { from, to }));
  }

  insights(): Promise<Insights> {
    return bodyOf(this.get('insights'));
  }

  bills(from?: string, to?: string): Promise<Bill[]> {
    return bodyOf(this.get('bills', { from, to }));
  }

  /** The body of a write that must succeed. */
  write(method: 'post' | 'put', route: string, body: object) {
    return bodyOf(this.user[method](`${this.path}/${route}`, body));
  }

  /** A file that raises no question. */
  async importFile(file: string) {
    const { id } = (await this.user.upload(`${this.path}/imports`, file)).body;
    await this.write('post', `imports/${id}/apply`, {});
  }

  /** One price for each hour from `from`, as a series of the owner's. */
  uploadSeries(name: string, from: string, prices: (number | string)[]) {
    const rows = prices.map(
      (price, hour) => `${new Date(msOf(from) + hour * HOUR_MS).toISOString()},${price}`,
    );
    const file = ['start,price', ...rows].join('\n');
    return bodyOf(this.user.upload(`/price-series/${name}?currency=EUR`, file, 'text/csv', 'PUT'));
  }

  saveTariff(tariff: object) {
    return bodyOf(this.user.put(`${this.path}/tariff`, { ...FLAT_TARIFF, ...tariff }));
  }

  patch(changes: object) {
    return bodyOf(this.user.patch(this.path, changes));
  }
}

/** One server for a file's tests, whose clock stands at `now`. Gives the way to add a site to it. */
export function sitesAt(now: string) {
  let server: TestServer;
  let user: TestUser;
  beforeAll(async () => {
    const env = { API_CALLS_PER_MINUTE: '1000000' };
    server = await startSharedTestServer({ clock: new ManualClock(msOf(now)), env });
    user = await server.addUser();
  });
  afterAll(() => server.close());
  return (options?: SiteOptions) => Site.add(server, user, options);
}
