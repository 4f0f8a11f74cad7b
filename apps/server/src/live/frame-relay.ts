import { SECOND_MS } from '@smart-meter/core/clock';
import type { ChannelValues } from '@smart-meter/core/frame';
import type { Arrival } from '../bus/topics';
import type { ServerContext } from '../context';
import { batchesOf } from '../db/database';
import { SetMap } from './set-map';

/** Outlasts two renewals, so that one lost message interrupts nothing. */
const LEASE_MS = 75 * SECOND_MS;

export interface Watcher {
  show(arrival: Arrival): void;
}

/** Takes each reading to whoever watches its meter, on any node. An unwatched one goes nowhere. */
export class FrameRelay<Local extends Watcher = Watcher> {
  readonly watchers = new SetMap<string, Local>();
  /** For each meter, the other nodes that want it, and until when. */
  private readonly leases = new Map<string, Map<string, number>>();
  private readonly unsubscribes: (() => void)[];

  constructor(
    private readonly context: ServerContext,
    private readonly nodeId: string,
  ) {
    const { bus, clock } = context;
    this.unsubscribes = [
      bus.subscribe('arrival', (arrival) => this.deliver(arrival), nodeId),
      bus.subscribe('nodeJoined', () => this.renew()),
      bus.subscribe('watch', (watch) => {
        if (watch.nodeId === nodeId) return;
        for (const meterId of watch.meterIds) {
          const nodes = this.leases.get(meterId) ?? new Map<string, number>();
          this.leases.set(meterId, nodes.set(watch.nodeId, clock.now() + LEASE_MS));
        }
      }),
    ];
    bus.publish('nodeJoined', null);
  }

  pass(meterId: string, at: number, reading: ChannelValues) {
    if (this.watchers.has(meterId)) this.deliver({ meterId, at, reading });
    const nodes = this.leases.get(meterId);
    if (!nodes) return;
    for (const nodeId of nodes.keys()) {
      this.context.bus.publish('arrival', { meterId, at, reading }, nodeId);
    }
  }

  watch(watcher: Local, meterIds: string[]) {
    for (const meterId of meterIds) this.watchers.add(meterId, watcher);
    this.request(meterIds);
  }

  /** Renews this node's leases, and drops those that other nodes have let lapse. */
  renew() {
    this.request([...this.watchers.keys()]);
    const now = this.context.clock.now();
    for (const [meterId, nodes] of this.leases) {
      for (const [nodeId, until] of nodes) if (until <= now) nodes.delete(nodeId);
      if (nodes.size === 0) this.leases.delete(meterId);
    }
  }

  close() {
    for (const unsubscribe of this.unsubscribes) unsubscribe();
  }

  private request(wanted: string[]) {
    for (const meterIds of batchesOf(wanted)) {
      this.context.bus.publish('watch', { nodeId: this.nodeId, meterIds });
    }
  }

  private deliver(arrival: Arrival) {
    for (const watcher of this.watchers.get(arrival.meterId)) watcher.show(arrival);
  }
}
