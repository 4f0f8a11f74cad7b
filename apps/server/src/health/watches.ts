import type { ChannelValues } from '@smart-meter/core/frame';
import { ReadingWatch } from '@smart-meter/core/health/reading-watch';
import { BatchQueue } from '../background/batch-queue';
import { isTurnOver, nextTurn } from '../background/pace';
import type { ServerContext } from '../context';
import { lockRows } from '../db/database';
import { presentMeters } from '../meters/meter-store';
import { announceHealth } from './announce';
import { chooseVoltsClasses, openHealths, saveHealths } from './health-store';
import { judgedSiteOf, type KeyedSite } from './judged-site';

export interface WatchedMeter {
  meterId: string;
  serial: string;
  createdAt: number;
  site: KeyedSite;
}

export class Watch extends ReadingWatch {
  constructor(
    readonly meter: WatchedMeter,
    readonly startedAt: number,
  ) {
    super(meter.site);
  }

  /** False once the meter is set differently, so that its readings mean something else. */
  isFor({ meterId, serial, createdAt, site }: WatchedMeter) {
    const { meter } = this;
    const isSame = meter.meterId === meterId && meter.serial === serial;
    return isSame && meter.createdAt === createdAt && meter.site.key === site.key;
  }
}

/** Judges the readings of this node's meters in memory, and stores only what changes. */
export class Watches {
  private readonly queue = new BatchQueue<Watch>({
    size: 100,
    lingerMs: 50,
    work: (watches) => this.store(watches),
    onError: (err, watches) => {
      this.context.log.error({ err }, 'could not store the health of meters');
      for (const watch of watches) watch.repeatSoon();
    },
  });

  constructor(private readonly context: ServerContext) {}

  /** The watch for a link that has just been given this meter's config. */
  follow(watch: Watch | undefined, meter: WatchedMeter | undefined) {
    if (!meter) return undefined;
    return watch?.isFor(meter) ? watch : new Watch(meter, this.context.clock.now());
  }

  observe(watch: Watch, at: number, reading: ChannelValues) {
    if (watch.observe(at, reading)) this.queue.add(watch);
  }

  idle() {
    return this.queue.idle();
  }

  private async store(watches: Watch[]) {
    const { db, clock } = this.context;
    const said = watches.map((watch) => ({ watch, observations: watch.takeNews() }));
    const news = await db.transaction().execute(async (tx) => {
      const query = presentMeters(tx).where(
        'id',
        'in',
        watches.map(({ meter }) => meter.meterId),
      );
      const meters = await lockRows(tx, query.orderBy('id')).execute();
      const current = meters.map((meter) => {
        const watched = { ...meter, meterId: meter.id, site: judgedSiteOf(meter) };
        return said.filter(({ watch }) => watch.meter.meterId === meter.id && watch.isFor(watched));
      });
      await chooseVoltsClasses(
        tx,
        meters.map((meter, index) => [meter, current[index]?.[0]?.watch.voltsClass]),
      );
      const now = clock.now();
      const healths = await openHealths(tx, meters, now);
      for (const [index, health] of healths.entries()) {
        if (isTurnOver()) await nextTurn();
        for (const { watch, observations } of current[index] ?? []) {
          health.confirmWiring(watch.startedAt);
          health.observe(observations, now);
        }
      }
      return saveHealths(tx, healths);
    });
    await announceHealth(this.context, news);
  }
}
