import type { Coverage, Energy, Marks, Totals } from '@smart-meter/core/api/energy';

type Period = Marks & { coverage: Coverage };
export type MoneyField = Exclude<keyof Totals, keyof Energy>;

/** The energy that each amount of money rests on. */
const RESTS_ON = {
  cost: ['importWh'],
  earnings: ['exportWh'],
  savings: ['solarWh', 'exportWh'],
} as const satisfies Record<MoneyField, (keyof Energy)[]>;

const isKnown = ({ coverage, unknown }: Period, field: keyof Energy) =>
  coverage !== 'none' && !unknown?.includes(field);

/** Null where a reply holds 0 for what nobody measured. */
export const knownWh = (period: Period & Energy, field: keyof Energy) =>
  isKnown(period, field) ? period[field] : null;

export const knownMoney = (period: Period & Totals, field: MoneyField) =>
  RESTS_ON[field].every((energy) => isKnown(period, energy)) ? period[field] : null;

/** Whole and sound, so that it can be held against another period. */
export const isComparable = (period: Period, field: keyof Energy) =>
  isKnown(period, field) &&
  period.coverage !== 'partial' &&
  !period.suspect &&
  !period.partlyUnknown?.includes(field);

/** −0.1 is a tenth less. Null when there was nothing before. */
export const changeOf = (energyWh: number, beforeWh: number) =>
  beforeWh > 0 ? energyWh / beforeWh - 1 : null;

export const trendOf = (change: number) =>
  Math.abs(change) < 0.005 ? 'same' : change > 0 ? 'more' : 'less';
