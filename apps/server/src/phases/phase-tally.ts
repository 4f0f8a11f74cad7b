import type { PhaseFigures } from '@smart-meter/core/api/phases';
import type { Phase } from '@smart-meter/core/meter';
import { isoInstantOf, QUARTERS_PER_DAY, utcDayOf } from '../calendar/dates';
import type { Db } from '../db/database';
import type { StoredHistory } from '../history/stored-history';
import { HAS_DATA, IS_SUSPECT, type Span } from '../ledger/quarter-series';
import { readPhaseDays } from './phase-day';
import { setImmediate as nextTurn } from 'node:timers/promises';

/** One phase in one quarter-hour. Undefined where the meter logged none. */
export interface PhaseQuarter {
  quarter: number;
  phase: number;
  isSuspect: boolean;
  importWh?: number;
  exportWh?: number;
  solarWh?: number;
  minDv?: number;
  meanDv?: number;
  maxDv?: number;
  maxDa?: number;
  seconds?: number;
}

const DAYS_PER_TURN = 31;
/** Phases can cancel out in the totals, but not by more than this. Beyond it, a register jumped. */
const isBelievable = (phaseWh: number, totalWh: number) => phaseWh <= 20 * totalWh + 5000;

/** Visits a span in order of time. What was erased is left out, and so is energy that the ledger doubts. */
export async function visitPhases(
  db: Db,
  meterId: string,
  history: StoredHistory,
  span: Span,
  phases: readonly number[],
  visit: (seen: PhaseQuarter) => void,
) {
  const measured = history.withoutImports();
  const last = Math.min(span.end, measured.end);
  for (let start = Math.max(span.start, measured.start), end; start < last; start = end) {
    end = Math.min(last, (utcDayOf(start) + DAYS_PER_TURN) * QUARTERS_PER_DAY);
    const days = await readPhaseDays(db, meterId, utcDayOf(start), utcDayOf(end - 1));
    if (days.size === 0) continue;
    const series = await measured.quarters(start, end);
    for (let quarter = start; quarter < end; quarter++) {
      const day = days.get(utcDayOf(quarter));
      const flags = series.flags(quarter);
      if (!day || !(flags & HAS_DATA)) continue;
      const totalWh = series.importWh(quarter) + series.exportWh(quarter) + series.solarWh(quarter);
      const believed = (wh: number | undefined) =>
        isBelievable(wh ?? 0, totalWh) ? wh : undefined;
      for (const phase of phases) {
        visit({
          quarter,
          phase,
          isSuspect: (flags & IS_SUSPECT) !== 0,
          importWh: believed(day.get(quarter, phase, 'importWh')),
          exportWh: believed(day.get(quarter, phase, 'exportWh')),
          solarWh: believed(day.get(quarter, phase, 'solarWh')),
          minDv: day.get(quarter, phase, 'minDv'),
          meanDv: day.get(quarter, phase, 'meanDv'),
          maxDv: day.get(quarter, phase, 'maxDv'),
          maxDa: day.get(quarter, phase, 'maxDa'),
          seconds: day.get(quarter, phase, 'seconds'),
        });
      }
    }
    if (end < last) await nextTurn();
  }
}

/** The highest value so far, and its first quarter-hour. */
class Extreme {
  private value = -Infinity;
  private quarter: number | undefined;

  constructor(private readonly sign = 1) {}

  take(tenths: number | undefined, quarter: number) {
    if (tenths === undefined || tenths * this.sign <= this.value) return;
    this.value = tenths * this.sign;
    this.quarter = quarter;
  }

  get figure() {
    return this.quarter === undefined ? null : (this.value * this.sign) / 10;
  }

  get at() {
    return this.quarter === undefined ? null : isoInstantOf(this.quarter);
  }
}

const plus = (sum: number | null, wh: number | undefined) =>
  wh === undefined ? sum : (sum ?? 0) + wh;

export class PhaseTally {
  readonly minV = new Extreme(-1);
  readonly maxV = new Extreme();
  readonly maxA = new Extreme();
  seconds = 0;
  private dvSeconds = 0;
  private importWh: number | null = null;
  private exportWh: number | null = null;
  private solarWh: number | null = null;

  constructor(readonly phase: Phase) {}

  add(seen: PhaseQuarter) {
    this.importWh = plus(this.importWh, seen.importWh);
    this.exportWh = plus(this.exportWh, seen.exportWh);
    this.solarWh = plus(this.solarWh, seen.solarWh);
    this.minV.take(seen.minDv, seen.quarter);
    this.maxV.take(seen.maxDv, seen.quarter);
    this.maxA.take(seen.maxDa, seen.quarter);
    this.seconds += seen.seconds ?? 0;
    this.dvSeconds += (seen.meanDv ?? 0) * (seen.seconds ?? 0);
  }

  get figures(): PhaseFigures {
    const { phase, importWh, exportWh, solarWh, seconds } = this;
    const meanV = seconds > 0 ? Math.round(this.dvSeconds / seconds) / 10 : null;
    const [minV, maxV, maxA] = [this.minV.figure, this.maxV.figure, this.maxA.figure];
    return { phase, importWh, exportWh, solarWh, minV, meanV, maxV, maxA };
  }
}
