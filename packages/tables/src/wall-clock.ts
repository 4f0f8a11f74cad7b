import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { ZoneOffsets } from '@smart-meter/core/zone-offsets';

/** A zone's clock. A reading of it is given as if it were UTC. */
export class WallClock {
  private constructor(
    readonly zone: string,
    private readonly offsetAt: (ms: number) => number,
  ) {}

  static of(zone: string) {
    const offsets = new ZoneOffsets(zone);
    return new WallClock(
      zone,
      (ms) => offsets.at(Math.floor(ms / QUARTER_HOUR_MS)) * QUARTER_HOUR_MS,
    );
  }

  wallAt(ms: number) {
    return ms + this.offsetAt(ms);
  }

  /** The instants at which the clock shows this: none when it skips it, and two when it repeats it. */
  instantsAt(wallMs: number) {
    const before = this.offsetAt(wallMs - DAY_MS);
    const after = this.offsetAt(wallMs + DAY_MS);
    if (before === after) return [wallMs - before];
    return [wallMs - before, wallMs - after].filter((ms) => ms + this.offsetAt(ms) === wallMs);
  }

  /** The first of those; for a skipped time, the instant that a clock left alone would show it. */
  instantAt(wallMs: number) {
    return this.instantsAt(wallMs)[0] ?? wallMs - this.offsetAt(wallMs - DAY_MS);
  }

  /** The clock as it would go without summer time, in the year of that instant. */
  withoutSummerTime(ms: number) {
    const year = new Date(ms).getUTCFullYear();
    const offsetMs = Math.min(this.offsetAt(Date.UTC(year, 0)), this.offsetAt(Date.UTC(year, 6)));
    return new WallClock(this.zone, () => offsetMs);
  }
}
