import { lastIndexUpTo } from '../sorted';
import type { PowerSource } from './power-source';

export interface RecordedRow {
  startMs: number;
  /** One total, or one value per phase. */
  gridW: number[];
  /** Empty where the recording has no solar. */
  solarW: number[];
}

export interface Recording {
  /** When each row begins, in time order. */
  startsMs: Float64Array;
  /** Rows are made on demand: kept as objects, millions of them would not fit the heap. */
  rowAt(index: number): RecordedRow;
  /** How long a row holds, unless the next one comes sooner. */
  intervalMs: number;
  startMs: number;
  endMs: number;
}

/** Plays a recording at its own dates. Outside it, and where rows are missing, the meter is dark. */
export function recordedPower({ startsMs, rowAt, intervalMs }: Recording): PowerSource {
  return {
    spanAt(ts) {
      const index = lastIndexUpTo(startsMs, Number, ts);
      const nextStartMs = startsMs[index + 1] ?? Infinity;
      if (index < 0) return { power: null, endsAt: nextStartMs };
      const row = rowAt(index);
      // Loggers stamp rows a little early or late, which is not a missing row.
      const isFollowed = nextStartMs - row.startMs <= intervalMs * 1.5;
      const endsAt = isFollowed ? nextStartMs : row.startMs + intervalMs;
      return ts < endsAt ? { power: row, endsAt } : { power: null, endsAt: nextStartMs };
    },
  };
}

/** Plays `source` from its instant `sourceStartMs`, beginning at `startMs`, `speed` times as fast. */
export function replayed(
  source: PowerSource,
  { sourceStartMs, startMs, speed }: { sourceStartMs: number; startMs: number; speed: number },
): PowerSource {
  return {
    spanAt(ts) {
      const { power, endsAt } = source.spanAt(sourceStartMs + (ts - startMs) * speed);
      const shiftedEnd = startMs + Math.ceil((endsAt - sourceStartMs) / speed);
      return { power, endsAt: Math.max(shiftedEnd, ts + 1) };
    },
  };
}
