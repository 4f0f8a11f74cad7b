/** Prices are decimal strings. */
export interface TariffRow {
  meterId: string;
  /** A local date, or `start`. */
  effectiveFrom: string;
  /** A first tariff whose date is only the day on which it was typed. */
  isUndated: 0 | 1;
  /** On the last entry of a meter that was deleted: the first day that it no longer holds. */
  endedOn: string | null;
  currency: string;
  importPrice: string;
  exportPrice: string;
  standingChargePerDay: string;
  /** A JSON array of `WindowTerms`. A price that follows the base price is left out. */
  windows: string;
  /** The `TariffRules` that differ from `NO_RULES`, as JSON. */
  rules: string;
  /** What `dynamic.series` named when it was saved. The series may since have gone. */
  seriesId: string | null;
  needsConfirmation: 0 | 1;
  updatedAt: number;
}

/** What the owner copied from a bill of the utility's. Dates are local, and `toDate` exclusive. */
export interface PaperBillRow {
  meterId: string;
  fromDate: string;
  toDate: string;
  importKWh: string | null;
  exportKWh: string | null;
  total: string | null;
  bankedKWh: string | null;
  credit: string | null;
}

export interface PriceSeriesRow {
  id: string;
  /** Null for the operator's, which every account can use. */
  ownerId: string | null;
  /** The owner's id, or nothing, and then the name: unique, which two null owners would not be. */
  fullName: string;
  name: string;
  currency: string;
  /** UTC quarter-hours; the end is exclusive. */
  startQuarter: number;
  endQuarter: number;
  /** JSON: for each block, a number that rises whenever its prices change. */
  revisions: string;
  updatedAt: number;
}

export interface TariffTables {
  tariffs: TariffRow;
  paperBills: PaperBillRow;
  priceSeries: PriceSeriesRow;
  /** What one Wh costs in each quarter-hour of 32 UTC days, packed; NaN where unknown. */
  priceBlocks: { seriesId: string; block: number; rates: Buffer };
}
