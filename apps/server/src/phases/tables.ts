export interface PhaseTables {
  /** The last entry with phases, as JSON: the next one's registers are counted from it. */
  phaseAnchors: { meterId: string; entry: string; openDay: number };
  /** The bytes of a `PhaseDay`, by UTC day. */
  phaseDays: { meterId: string; day: number; quarters: Buffer };
}
