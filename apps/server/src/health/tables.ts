import type { FindingKind } from '@smart-meter/core/health/kinds';

export interface FindingRow {
  id: string;
  meterId: string;
  kind: FindingKind;
  fromMs: number;
  toMs: number | null;
  /** The rest of its `FindingRecord`, as JSON. */
  details: string;
  /** 0 until the alerts have been told of it. */
  announced: 0 | 1;
}

/** Written only while the meter's row is held. */
export interface HealthTables {
  /** A `HealthState` as JSON. */
  healthStates: { meterId: string; state: string };
  findings: FindingRow;
}
