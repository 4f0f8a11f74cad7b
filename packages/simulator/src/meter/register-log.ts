import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import type { LogEntry, Registers } from '@smart-meter/core/link/meter-link';
import type { Netting } from '@smart-meter/core/meter';
import { lastIndexUpTo } from '../sorted';
import { sum, type PowerSource } from '../sources/power-source';
import type { Clamps } from './clamps';
import { countPhases, takePhaseEntry, wholeWh, type PhaseCounts } from './phase-registers';

/** What a meter keeps in flash. Plain JSON, so that a simulation can be saved and resumed. */
export interface Flash {
  epoch: number;
  /** Energy with its fractions, in watt-milliseconds. */
  counted: { import: number; export: number; solar: number };
  phases?: PhaseCounts[];
  countedUpTo: number;
  /** When the supply went, until the boot entry has said so. */
  offAt?: number;
  entries: LogEntry[];
  /** The highest `seq` that has ever left the meter. */
  sentUpTo: number;
}

export const blankFlash = (ts: number, epoch = 1): Flash => ({
  epoch,
  counted: { import: 0, export: 0, solar: 0 },
  countedUpTo: ts,
  entries: [],
  sentUpTo: 0,
});

const RETENTION_MS = 90 * DAY_MS;

/** The energy registers, and the log of their values on each quarter-hour. */
export class RegisterLog {
  private isDark = true;

  private readonly phases: PhaseCounts[] | undefined;

  /** With no `loggedPhases`, entries hold the totals alone. */
  constructor(
    readonly flash: Flash,
    loggedPhases: number,
  ) {
    const blank = () => ({ import: 0, export: 0, solar: 0 });
    if (loggedPhases) this.phases = flash.phases ??= Array.from({ length: loggedPhases }, blank);
  }

  get registers(): Registers {
    const { epoch, counted } = this.flash;
    return {
      epoch,
      importWh: wholeWh(counted.import),
      exportWh: wholeWh(counted.export),
      solarWh: wholeWh(counted.solar),
    };
  }

  get lastSeq() {
    return this.flash.entries.at(-1)?.seq ?? this.flash.sentUpTo;
  }

  /** Counts the energy since the last call, with an entry at each boot and quarter-hour. */
  countUpTo(ts: number, source: PowerSource, clamps: Clamps, netting: Netting) {
    const { flash } = this;
    const { counted } = flash;
    for (;;) {
      const from = flash.countedUpTo;
      const { power, endsAt, isPowerCut } = source.spanAt(from);
      // An entry as the supply comes or goes, so that a recording is counted to its last row.
      if (this.isDark === (power !== null) && !this.hasEntryAt(from)) this.addEntry();
      if (isPowerCut && !this.isDark) flash.offAt = from;
      this.isDark = power === null;
      if (from >= ts) return;
      if (!power) {
        flash.countedUpTo = Math.min(ts, endsAt);
        continue;
      }

      const nextQuarter = from - (from % QUARTER_HOUR_MS) + QUARTER_HOUR_MS;
      flash.countedUpTo = Math.min(ts, endsAt, nextQuarter);
      const durationMs = flash.countedUpTo - from;
      const seen = clamps.measure(power, from);
      const { grid, solar } = seen;
      if (this.phases) countPhases(this.phases, seen, durationMs);
      for (const watts of netting === 'net' ? [sum(grid)] : grid) {
        counted[watts > 0 ? 'import' : 'export'] += Math.abs(watts) * durationMs;
      }
      counted.solar += Math.max(0, sum(solar)) * durationMs;
      if (flash.countedUpTo === nextQuarter) this.addEntry();
    }
  }

  /** Starts again at `ts` after a power cut, with nothing counted in between. */
  bootAt(ts: number) {
    if (!this.isDark && ts > this.flash.countedUpTo) this.flash.offAt = this.flash.countedUpTo;
    this.flash.countedUpTo = ts;
    this.isDark = true;
  }

  /** Logs the present registers, unless the site has no supply. */
  logNow() {
    if (!this.isDark) this.addEntry();
  }

  /** Moves what was never sent above the server's count, where that is ahead of the meter's. */
  continueAbove(logAfter: number) {
    const { flash } = this;
    const shift = logAfter - flash.sentUpTo;
    if (shift <= 0) return;
    for (const entry of flash.entries) if (entry.seq > flash.sentUpTo) entry.seq += shift;
    flash.sentUpTo = logAfter;
  }

  /** The position of the first entry above `seq`. */
  indexAfter(seq: number) {
    return lastIndexUpTo(this.flash.entries, (entry) => entry.seq, seq) + 1;
  }

  /** Acknowledged entries stay for 90 days, for a server that is restored from a backup. */
  eraseOld() {
    const { entries, countedUpTo } = this.flash;
    const firstKept = entries.findIndex((entry) => entry.ts >= countedUpTo - RETENTION_MS);
    // The one before them tells where the oldest quarter-hour began.
    entries.splice(0, firstKept - 1);
  }

  private hasEntryAt(ts: number) {
    return this.flash.entries.at(-1)?.ts === ts;
  }

  private addEntry() {
    const seq = Math.max(this.lastSeq, this.flash.sentUpTo) + 1;
    const { flash, phases } = this;
    const entry: LogEntry = { seq, ts: flash.countedUpTo, ...this.registers };
    if (phases) entry.phases = phases.map(takePhaseEntry);
    if (phases && flash.offAt !== undefined) entry.offAt = flash.offAt;
    flash.offAt = undefined;
    flash.entries.push(entry);
  }
}
