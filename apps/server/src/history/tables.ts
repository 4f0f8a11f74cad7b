import type { SetAside } from '../ledger/journal';
import type { Quantity } from '../ledger/quarter-series';

export interface MeterLogRow {
  serial: string;
  lastSeq: number;
  /** The last `seq` that was taken while the meter had an owner. */
  ownedSeq: number;
  /** The newest time among the entries after that one, or 0. */
  unownedUntil: number;
}

export interface LedgerRow {
  meterId: string;
  /** When the meter was last replaced, or added again after a delete; or 0. */
  resumedAt: number;
  /** A `Ledger` as JSON; null until the first entry. */
  ledger: string | null;
  /** The UTC day of the ledger's anchor, where the next entries will start to write. */
  openDay: number | null;
  /** `Revision[]` as JSON; null while the history has only ever grown. */
  revisions: string | null;
  /** The quarter-hour in which the newest imported row ends. */
  importedUntil: number | null;
}

/** Something that lies over the measured quarter-hours from `start` up to `end`. */
export interface EditRow {
  id: string;
  meterId: string;
  /** A `scrap` is a layer that is not yet, or no longer, part of the history. */
  kind: 'layer' | 'scrap' | 'erasure' | 'suspicion' | 'earlier_meter';
  /** What its maker knows it by: an import's id, or a finding's. */
  key: string;
  start: number;
  end: number;
  /** Orders layers and erasures. */
  revision: number;
  createdAt: number;
  /** Of a layer: the quarter-hours in its longest row. */
  longest: number;
  /** Of a layer or an earlier meter. */
  hasSolar: 0 | 1;
}

export interface EnergyTables {
  /** Belongs to the hardware, so that it outlives owners. */
  meterLogs: MeterLogRow;
  energyLedgers: LedgerRow;
  /** The bytes of a `QuarterSeries` of one UTC day. */
  energyDays: { meterId: string; day: number; quarters: Buffer };
  /** The bytes of a `MonthRollup`. It holds only while `basis` equals what a reader expects. */
  energyMonths: { meterId: string; month: number; basis: string; days: Buffer };
  energySetAside: SetAside & { meterId: string };
  historyEdits: EditRow;
  /** Consecutive rows of one quantity of a layer. */
  historyChunks: { layerId: string; start: number; quantity: Quantity; end: number; rows: Buffer };
}
