/** Prices are decimal strings. */
export interface TariffRow {
  meterId: string;
  /** A local date, or `start`. */
  effectiveFrom: string;
  currency: string;
  importPrice: string;
  exportPrice: string;
  standingChargePerDay: string;
  /** A JSON array of `TariffWindow`. */
  windows: string;
  needsConfirmation: 0 | 1;
  updatedAt: number;
}

export interface TariffTables {
  tariffs: TariffRow;
}
