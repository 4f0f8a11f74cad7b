import type { Hello } from '@smart-meter/core/link/meter-link';
import { BatchQueue } from '../background/batch-queue';
import type { ServerContext } from '../context';
import { lockRows } from '../db/database';
import { announceChange, presentMeters } from '../meters/meter-store';
import { helloOf, type StoredHello } from '../meters/site';

/** A signal wanders this much by itself, which is not worth a write. */
const STEADY_WITHIN_DB = 2;

/** Stores what meters say in `hello`, many to a commit. */
export class Greetings {
  private readonly queue = new BatchQueue<{ meterId: string; hello: Hello }>({
    size: 100,
    lingerMs: 20,
    work: (items) => this.store(new Map(items.map(({ meterId, hello }) => [meterId, hello]))),
    // The meter says it again within the hour.
    onError: (err) => this.context.log.warn({ err }, 'could not store what meters said in hello'),
  });

  constructor(private readonly context: ServerContext) {}

  take(meterId: string, hello: Hello) {
    this.queue.add({ meterId, hello });
  }

  idle() {
    return this.queue.idle();
  }

  private async store(hellos: Map<string, Hello>) {
    const changed = await this.context.db.transaction().execute(async (tx) => {
      const query = presentMeters(tx).where('id', 'in', [...hellos.keys()]);
      const changed = [];
      for (const meter of await lockRows(tx, query.orderBy('id')).execute()) {
        const {
          firmware = meter.firmware,
          features = [],
          rssi = null,
        } = hellos.get(meter.id) ?? {};
        const known = helloOf(meter);
        const hasNewFeatures = JSON.stringify(features) !== JSON.stringify(known.features);
        const isSteady = Math.abs((rssi ?? 0) - (known.rssi ?? 0)) <= STEADY_WITHIN_DB;
        if (firmware === meter.firmware && isSteady && !hasNewFeatures) continue;
        const hello = JSON.stringify({ features, rssi } satisfies StoredHello);
        await tx
          .updateTable('meters')
          .set({ firmware, hello })
          .where('id', '=', meter.id)
          .execute();
        changed.push({ meter, hasNewFeatures });
      }
      return changed;
    });
    for (const { meter, hasNewFeatures } of changed) {
      // That makes its link send the config fields which it can now take.
      if (hasNewFeatures) announceChange(this.context, meter);
      else this.context.bus.publish('changed', { meterId: meter.id, what: 'meter' });
    }
  }
}
