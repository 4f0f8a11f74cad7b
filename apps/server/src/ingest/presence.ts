import { sql } from 'kysely';
import { withAlerts } from '../alerts/episodes';
import { changeState } from '../alerts/state-alerts';
import { BatchQueue } from '../background/batch-queue';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import type { Feed } from '../live/feed';
import type { Feeds } from '../live/feeds';
import { OFFLINE_AFTER_MS } from './offline-watch';

/** Writes `lastSeenAt` in batches, and brings offline meters back to `live`. */
export class Presence {
  private readonly saves = new BatchQueue<Feed>({
    size: 200,
    // Each commit waits for the disk, so a fleet that reconnects must share them.
    lingerMs: 20,
    work: (feeds) => this.save(feeds),
    onError: (err) => this.context.log.error({ err }, 'could not save when meters were last seen'),
  });

  constructor(
    private readonly context: ServerContext,
    private readonly feeds: Feeds,
  ) {}

  saveSoon(feed: Feed) {
    this.saves.add(feed);
  }

  saveAll() {
    return this.saves.addAll([...this.feeds.onThisNode()].filter((feed) => feed.at > feed.savedAt));
  }

  private async save(feeds: Feed[]) {
    const seenAt = new Map(feeds.map((feed) => [feed.meterId, feed.at]));
    const back = await withAlerts(this.context, [...seenAt.keys()], async (episodes) => {
      const newer = [...episodes.meters.values()]
        .map((meter) => ({ ...meter, at: seenAt.get(meter.id) ?? 0 }))
        .filter(({ state, lastSeenAt, at }) => state !== 'provisioning' && at > (lastSeenAt ?? 0));
      const back = newer.filter(
        ({ state, at }) => state === 'offline' && episodes.now - at < OFFLINE_AFTER_MS,
      );
      await changeState(episodes, back, 'live');
      await writeLastSeen(episodes.tx, newer);
      return back;
    });
    for (const feed of feeds) feed.savedAt = seenAt.get(feed.meterId) ?? 0;
    for (const { id } of back) this.context.bus.publish('stateChanged', { meterId: id });
  }
}

async function writeLastSeen(tx: Db, meters: { id: string; at: number }[]) {
  if (meters.length === 0) return;
  const rows = meters.map(({ id, at }) => sql`(${id}, cast(${at} as bigint))`);
  await sql`
    with seen (id, ms) as (values ${sql.join(rows)})
    update meters set "lastSeenAt" = seen.ms from seen where meters.id = seen.id
  `.execute(tx);
}
