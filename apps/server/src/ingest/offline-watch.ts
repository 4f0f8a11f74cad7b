import { SECOND_MS } from '@smart-meter/core/clock';
import { withAlerts } from '../alerts/episodes';
import { announceWaiting, changeState } from '../alerts/state-alerts';
import type { ServerContext } from '../context';
import { batchesOf } from '../db/database';
import type { Feeds } from '../live/feeds';

export const OFFLINE_AFTER_MS = 120 * SECOND_MS;
export const OFFLINE_CHECK_MS = 5 * SECOND_MS;
/** Checks this far apart mean that the process was suspended, or could not reach its database. */
const OUTAGE_MS = 30 * SECOND_MS;

/** Marks silent meters offline. Every node runs one; holding the meter's row decides which acts. */
export class OfflineWatch {
  /** The server's own downtime is not the meter's silence, so nothing before this counts. */
  private listeningSince = 0;
  private checkedAt = -Infinity;

  constructor(
    private readonly context: ServerContext,
    private readonly feeds: Feeds,
  ) {}

  async check() {
    const now = this.context.clock.now();
    if (Math.abs(now - this.checkedAt) > OUTAGE_MS) this.listeningSince = now;
    // A check that fails leaves this behind, and so starts the 120 s again.
    this.checkedAt = -Infinity;

    const cutoff = now - OFFLINE_AFTER_MS;
    const silent = await this.context.db
      .selectFrom('meters')
      .select('id')
      .where('state', '=', 'live')
      .where('lastSeenAt', '<=', cutoff)
      .where('deletedAt', 'is', null)
      .execute();
    if (this.listeningSince <= cutoff) {
      const meterIds = silent.map(({ id }) => id);
      for (const batch of batchesOf(meterIds, 100)) await this.markOffline(batch, cutoff);
      await announceWaiting(this.context);
    }
    this.checkedAt = now;
  }

  private async markOffline(meterIds: string[], cutoff: number) {
    // A node that cannot write to the database may be hearing the meter all the same.
    const heard = await this.feeds.latest(meterIds);
    const marked = await withAlerts(this.context, meterIds, async (episodes) => {
      const silent = [...episodes.meters.values()].filter(
        ({ id, state, lastSeenAt }) =>
          state === 'live' && Math.max(lastSeenAt ?? 0, heard.get(id)?.at ?? 0) <= cutoff,
      );
      await changeState(episodes, silent, 'offline');
      return silent;
    });
    for (const { id } of marked) this.context.bus.publish('stateChanged', { meterId: id });
  }
}
