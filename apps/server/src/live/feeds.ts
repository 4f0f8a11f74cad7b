import { RECENT_SPAN_MS } from '@smart-meter/core/api/recent';
import { DAY_MS } from '@smart-meter/core/clock';
import type { Bus } from '../bus/bus';
import type { Arrival, ArrivedRegisters, RecentStep } from '../bus/topics';
import { Feed } from './feed';

const KEEP_LAST_FRAME_MS = 30 * DAY_MS;

/** Readings in memory, by meter id. The async methods see those of every node. */
export class Feeds {
  private readonly byMeter = new Map<string, Feed>();
  private readonly stopAnswering: (() => void)[];

  constructor(private readonly bus: Bus) {
    this.stopAnswering = [
      bus.answer('latest', ({ meterIds }) =>
        meterIds.flatMap((id) => this.find(id)?.latest() ?? []),
      ),
      bus.answer('registers', ({ meterId }) => this.find(meterId)?.registers() ?? []),
      bus.answer('recent', ({ meterId }) => this.find(meterId)?.recent?.steps() ?? []),
    ];
  }

  find(meterId: string) {
    return this.byMeter.get(meterId);
  }

  /** A meter that has replaced another starts without that one's readings. */
  open(meterId: string, serial: string) {
    const known = this.byMeter.get(meterId);
    const feed = known?.serial === serial ? known : new Feed(meterId, serial);
    this.byMeter.set(meterId, feed);
    return feed;
  }

  forget(feed: Feed) {
    if (this.byMeter.get(feed.meterId) === feed) this.byMeter.delete(feed.meterId);
  }

  onThisNode() {
    return this.byMeter.values();
  }

  dropStale(now: number) {
    for (const feed of this.byMeter.values()) {
      if (now - feed.at > RECENT_SPAN_MS) feed.recent = undefined;
      if (now - feed.at > KEEP_LAST_FRAME_MS && !feed.link) this.forget(feed);
    }
  }

  /** At most 1,000 ids at a time, so that an answer fits a NATS message. */
  async latest(meterIds: string[]) {
    const newest = new Map<string, Arrival>();
    for (const arrival of (await this.bus.ask('latest', { meterIds })).flat()) {
      if (arrival.at > (newest.get(arrival.meterId)?.at ?? 0)) newest.set(arrival.meterId, arrival);
    }
    return newest;
  }

  /** The last reading of an earlier quarter-hour, if there is one, and then the latest. */
  async recentRegisters(meterId: string): Promise<ArrivedRegisters[]> {
    const feed = this.byMeter.get(meterId);
    if (feed?.link) return feed.registers();
    const lastTs = (registers: ArrivedRegisters[]) => registers.at(-1)?.ts ?? 0;
    const answers = await this.bus.ask('registers', { meterId });
    return answers.reduce((best, answer) => (lastTs(answer) > lastTs(best) ? answer : best), []);
  }

  /** In no order: a meter that changed node has left part of its steps on each. */
  async recentSteps(meterId: string): Promise<RecentStep[]> {
    return (await this.bus.ask('recent', { meterId })).flat();
  }

  close() {
    for (const stop of this.stopAnswering) stop();
  }
}
