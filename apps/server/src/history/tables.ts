export interface EnergyTables {
  /** Belongs to the hardware, so that it outlives owners. */
  meterLogs: { serial: string; lastSeq: number };
  energyLedgers: {
    meterId: string;
    /** When the meter was last added again after a delete, or 0. */
    resumedAt: number;
    /** A `Ledger` as JSON; null until the first entry. */
    ledger: string | null;
    /** The UTC day of the ledger's anchor: the oldest row of `energyDays` that may still change. */
    openDay: number | null;
  };
  /** The bytes of a `QuarterSeries` of one UTC day. */
  energyDays: { meterId: string; day: number; quarters: Buffer };
  /** The bytes of a `MonthRollup`. It holds only while `basis` equals what a reader expects. */
  energyMonths: { meterId: string; month: number; basis: string; days: Buffer };
}
