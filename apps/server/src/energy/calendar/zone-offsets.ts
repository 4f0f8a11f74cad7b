import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { QUARTERS_PER_DAY } from './dates';

/** No zone changes its offset twice in this time. */
const PROBE_STEP = 4 * QUARTERS_PER_DAY;
const BLOCK_LENGTH = 8 * PROBE_STEP;

/** The offset from UTC, in quarter-hours, that holds from a quarter-hour on. */
interface Shift {
  from: number;
  offset: number;
}

/** A zone's offsets. Intl takes microseconds to give one, so its changes are found once and kept. */
export class ZoneOffsets {
  private readonly format: Intl.DateTimeFormat;
  private readonly blocks = new Map<number, Shift[]>();

  constructor(timeZone: string) {
    this.format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  }

  at(quarter: number) {
    const block = Math.floor(quarter / BLOCK_LENGTH);
    let offset = 0;
    for (const shift of this.blocks.get(block) ?? this.scan(block)) {
      if (shift.from <= quarter) offset = shift.offset;
    }
    return offset;
  }

  private scan(block: number) {
    const start = block * BLOCK_LENGTH;
    let offset = this.probe(start);
    const shifts = [{ from: start, offset }];
    for (let end = start + PROBE_STEP; end <= start + BLOCK_LENGTH; end += PROBE_STEP) {
      const next = this.probe(end);
      if (next !== offset)
        shifts.push({ from: this.findShift(end - PROBE_STEP, end), offset: next });
      offset = next;
    }
    this.blocks.set(block, shifts);
    return shifts;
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
