import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import type { TimedRegisters } from '../fewest-faults';

export type Flows = { importWh?: number; exportWh?: number; solarWh?: number };

export const msOf = (time: string | number) => new Date(time).getTime();

export const entryAt = (time: string | number, registers: Partial<TimedRegisters> = {}) => ({
  ts: msOf(time),
  epoch: 1,
  importWh: 0,
  exportWh: 0,
  solarWh: 0,
  ...registers,
});

/** An entry on each quarter-hour, both ends included. `flows` is the energy of each quarter-hour. */
export function logOf(
  from: string | number,
  to: string | number,
  flows: Flows | ((start: Date) => Flows),
) {
  const entries = [entryAt(from)];
  for (let ts = msOf(from); ts < msOf(to); ts += QUARTER_HOUR_MS) {
    const added = typeof flows === 'function' ? flows(new Date(ts)) : flows;
    const last = entries.at(-1)!;
    entries.push(
      entryAt(ts + QUARTER_HOUR_MS, {
        importWh: last.importWh + (added.importWh ?? 0),
        exportWh: last.exportWh + (added.exportWh ?? 0),
        solarWh: last.solarWh + (added.solarWh ?? 0),
      }),
    );
  }
  return entries;
}

/** The log without the entries strictly between two instants. */
export const withGap = (log: TimedRegisters[], from: string, to: string) =>
  log.filter(({ ts }) => ts <= msOf(from) || ts >= msOf(to));

export const STEADY_KW = { importWh: 250 };
