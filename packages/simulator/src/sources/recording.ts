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
  /** In time order. */
  rows: RecordedRow[];
  /** How long a row holds, unless the next one comes sooner. */
  intervalMs: number;
  startMs: number;
  endMs: number;
}

/** Plays a recording at its own dates. Outside it, and where rows are missing, the meter is dark. */
export function recordedPower({ rows, intervalMs }: Recording): PowerSource {
  return {
    spanAt(ts) {
      const index = lastIndexUpTo(rows, 'startMs', ts);
      const row = rows[index];
      const nextStartMs = rows[index + 1]?.startMs ?? Infinity;
      if (!row) return { power: null, endsAt: nextStartMs };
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
