import { DAY_MS, QUARTER_HOUR_MS } from './clock';

/** No zone changes its offset twice in this time. */
const PROBE_STEP = (4 * DAY_MS) / QUARTER_HOUR_MS;
const BLOCK_LENGTH = 8 * PROBE_STEP;

/** The offset from UTC, in quarter-hours, that holds from one quarter-hour up to another. */
interface Stretch {
  from: number;
  to: number;
  offset: number;
}

/**
 * A zone's offsets. Intl takes microseconds to give one, so its changes are found once and kept.
 * For Node only: Hermes does not name offsets.
 */
export class ZoneOffsets {
  private readonly format: Intl.DateTimeFormat;
  private readonly blocks = new Map<number, Stretch[]>();
  /** Most questions are about the same stretch as the one before. */
  private last: Stretch = { from: 0, to: 0, offset: 0 };

  constructor(timeZone: string) {
    this.format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  }

  at(quarter: number) {
    if (quarter < this.last.from || quarter >= this.last.to) {
      const block = Math.floor(quarter / BLOCK_LENGTH);
      const stretches = this.blocks.get(block) ?? this.scan(block);
      this.last = stretches.find(({ to }) => quarter < to) ?? this.last;
    }
    return this.last.offset;
  }

  private scan(block: number) {
    const start = block * BLOCK_LENGTH;
    const to = start + BLOCK_LENGTH;
    let stretch = { from: start, to, offset: this.probe(start) };
    const stretches = [stretch];
    for (let end = start + PROBE_STEP; end <= to; end += PROBE_STEP) {
      const offset = this.probe(end);
      if (offset === stretch.offset) continue;
      stretch.to = this.findShift(end - PROBE_STEP, end);
      stretches.push((stretch = { from: stretch.to, to, offset }));
    }
    this.blocks.set(block, stretches);
    return stretches;
  }

  private findShift(before: number, after: number) {
    const oldOffset = this.probe(before);
    while (after - before > 1) {
      const middle = Math.floor((before + after) / 2);
      if (this.probe(middle) === oldOffset) before = middle;
      else after = middle;
    }
    return after;
  }

  private probe(quarter: number) {
    const text = this.format.format(quarter * QUARTER_HOUR_MS);
    const [, sign, hours = 0, minutes = 0] = /GMT(\D)(\d\d):(\d\d)/.exec(text) ?? [];
    const size = Math.round(Number(hours) * 4 + Number(minutes) / 15);
    return sign === '+' ? size : 0 - size;
  }
}
