import { DAY_MS } from '@smart-meter/core/clock';
import { Temporal } from 'temporal-polyfill';

/** A zone's clock. A reading of it is given as if it were UTC. */
export class WallClock {
  private readonly offsetsByDay = new Map<number, number>();

  /** An IANA name, or an offset such as `+10:00`. */
  constructor(readonly zone: string) {}

  /** The instants at which the clock shows this: none when it skips it, and two when it repeats it. */
  instantsAt(wallMs: number) {
    const day = Math.floor(wallMs / DAY_MS);
    const before = this.offsetOn(day - 1);
    const after = this.offsetOn(day + 2);
    if (before === after) return [wallMs - before];
    return [wallMs - before, wallMs - after].filter((ms) => ms + this.offsetAt(ms) === wallMs);
  }

  /** The first of those; for a skipped time, the instant that a clock left alone would show it. */
  instantAt(wallMs: number) {
    return this.instantsAt(wallMs)[0] ?? wallMs - this.offsetOn(Math.floor(wallMs / DAY_MS) - 1);
  }

  /** The zone without its summer time, as it was in the year of that instant. */
  standardTime(ms: number) {
    const year = new Date(ms).getUTCFullYear();
    const [january, july] = [Date.UTC(year, 0), Date.UTC(year, 6)];
    return this.at(this.offsetAt(january) < this.offsetAt(july) ? january : july).offset;
  }

  private offsetOn(day: number) {
    let offsetMs = this.offsetsByDay.get(day);
    if (offsetMs === undefined)
      this.offsetsByDay.set(day, (offsetMs = this.offsetAt(day * DAY_MS)));
    return offsetMs;
  }

  private offsetAt(ms: number) {
    return this.at(ms).offsetNanoseconds / 1e6;
  }

  private at(ms: number) {
    return Temporal.Instant.fromEpochMilliseconds(Math.round(ms)).toZonedDateTimeISO(this.zone);
  }
}
