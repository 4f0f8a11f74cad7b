import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { PHASES } from '@smart-meter/core/meter';
import { QUARTERS_PER_DAY } from '../calendar/dates';
import type { Db } from '../db/database';

/** Volts and amps are in tenths. `seconds` is how long the mean voltage was taken over. */
const FIELDS = {
  importWh: 0,
  exportWh: 1,
  solarWh: 2,
  minDv: 3,
  meanDv: 4,
  maxDv: 5,
  maxDa: 6,
  seconds: 7,
};
export type PhaseField = keyof typeof FIELDS;

const COLUMNS = Object.keys(FIELDS).length * PHASES.length;
const VALUES = COLUMNS * QUARTERS_PER_DAY;
const MAX_VALUE = 0xfffffe;

/**
 * One UTC day of phase figures. Each is stored plus one, so that 0 means none, in 24 bits. The low,
 * middle and high bytes lie apart, field by field, which deflates to about a quarter.
 */
export class PhaseDay {
  private readonly planes: Buffer;

  constructor(stored?: Buffer) {
    this.planes = stored ? inflateRawSync(stored) : Buffer.alloc(3 * VALUES);
  }

  get bytes() {
    return deflateRawSync(this.planes, { level: 1 });
  }

  get(quarter: number, phase: number, field: PhaseField) {
    const { planes } = this;
    const at = positionOf(quarter, phase, field);
    const value =
      (planes[at] ?? 0) |
      ((planes[VALUES + at] ?? 0) << 8) |
      ((planes[2 * VALUES + at] ?? 0) << 16);
    return value === 0 ? undefined : value - 1;
  }

  /** From this quarter-hour to the end of the day. */
  clearFrom(quarter: number) {
    for (let start = 0; start < this.planes.length; start += QUARTERS_PER_DAY) {
      this.planes.fill(0, start + (quarter % QUARTERS_PER_DAY), start + QUARTERS_PER_DAY);
    }
  }

  set(quarter: number, phase: number, field: PhaseField, value: number) {
    const at = positionOf(quarter, phase, field);
    const stored = Math.min(MAX_VALUE, Math.round(value)) + 1;
    this.planes[at] = stored;
    this.planes[VALUES + at] = stored >> 8;
    this.planes[2 * VALUES + at] = stored >> 16;
  }
}

const positionOf = (quarter: number, phase: number, field: PhaseField) =>
  (FIELDS[field] * PHASES.length + phase) * QUARTERS_PER_DAY + (quarter % QUARTERS_PER_DAY);

/** The stored days from `first` through `last`. */
export async function readPhaseDays(db: Db, meterId: string, first: number, last: number) {
  const rows = await db
    .selectFrom('phaseDays')
    .select(['day', 'quarters'])
    .where('meterId', '=', meterId)
    .where('day', '>=', first)
    .where('day', '<=', last)
    .execute();
  return new Map(rows.map(({ day, quarters }) => [day, new PhaseDay(quarters)]));
}
