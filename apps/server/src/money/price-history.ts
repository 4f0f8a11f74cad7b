import { NO_RULES, type TariffTerms } from '@smart-meter/core/tariff/terms';
import { LRUCache } from 'lru-cache';
import { dayOf, type DayRange } from '../calendar/dates';
import { type Amount, parseAmount, plus, times } from './amounts';
import type { PlanHistory, PlanSpan } from './cycle';
import { Plan } from './plan';
import type { PaperBillRow, TariffRow } from './tables';

interface Entry {
  row: TariffRow;
  fromDay: number;
  plan?: Plan;
}

export const firstDayOfTariff = ({ effectiveFrom }: Pick<TariffRow, 'effectiveFrom'>) =>
  effectiveFrom === 'start' ? -Infinity : dayOf(effectiveFrom);

/** Told without parsing, since a long history is asked this as a whole. */
export const carriesOver = ({ rules }: TariffRow) => rules.includes('"surplus":');

export const termsOf = (row: TariffRow): TariffTerms => ({
  importPrice: row.importPrice,
  exportPrice: row.exportPrice,
  standingChargePerDay: row.standingChargePerDay,
  windows: JSON.parse(row.windows) as TariffTerms['windows'],
  ...NO_RULES,
  ...(JSON.parse(row.rules) as Partial<TariffTerms>),
});

const ZERO_PRICES = { importPrice: '0', exportPrice: '0', standingChargePerDay: '0' };
const NO_PLAN = new Plan({ ...ZERO_PRICES, windows: [], ...NO_RULES });

// Keyed by content, so an entry is never stale. Most meters of a region share a few tariffs.
const plans = new LRUCache<string, Plan>({
  maxSize: 2 * 1024 * 1024,
  sizeCalculation: (_, key) => key.length + 500,
});

function planOf(row: TariffRow) {
  const { importPrice, exportPrice, standingChargePerDay, seriesId, windows, rules } = row;
  const key = [importPrice, exportPrice, standingChargePerDay, seriesId, windows, rules].join('|');
  const plan = plans.get(key) ?? new Plan(termsOf(row), seriesId);
  plans.set(key, plan);
  return plan;
}

/** A meter's dated tariffs. Each holds until the next, and the first also covers all before it. */
export class PriceHistory implements PlanHistory {
  /** Null without a tariff; all energy is then priced at 0. */
  readonly currency: string | null;
  /** Oldest first. */
  readonly rows: readonly TariffRow[];
  readonly seriesIds: string[];
  /** No bank or credit exists before this day. */
  readonly firstCarryDay: number;
  /** From this day on the meter has no tariff, and the last one only stands in. */
  readonly endDay: number;
  private readonly entries: Entry[];

  constructor(
    rows: readonly TariffRow[],
    /** The paper bills that give a bank or credit, oldest first. */
    readonly enteredCarries: readonly PaperBillRow[] = [],
  ) {
    this.entries = rows
      .map((row) => ({ row, fromDay: firstDayOfTariff(row) }))
      .sort((one, other) => one.fromDay - other.fromDay);
    this.rows = this.entries.map(({ row }) => row);
    this.currency = rows[0]?.currency ?? null;
    this.seriesIds = [...new Set(rows.flatMap(({ seriesId }) => seriesId ?? []))];

    const firstCarrier = this.rows.findIndex(carriesOver);
    const fromDay = firstCarrier === 0 ? -Infinity : this.entries[firstCarrier]?.fromDay;
    const paperDays = enteredCarries.map(({ fromDate }) => dayOf(fromDate));
    this.firstCarryDay = Math.min(fromDay ?? Infinity, ...paperDays);
    const endedOn = this.rows.at(-1)?.endedOn;
    this.endDay = endedOn ? dayOf(endedOn) : Infinity;
  }

  get hasEnded() {
    return this.endDay < Infinity;
  }

  /** The first date that the owner has named, or on which a tariff was typed. */
  get firstDatedDay() {
    return this.entries.find(({ fromDay }) => fromDay > -Infinity)?.fromDay ?? Infinity;
  }

  withRows(rows: readonly TariffRow[]) {
    const keepsCarries = rows.some(carriesOver) && rows[0]?.currency === this.currency;
    return new PriceHistory(rows, keepsCarries ? this.enteredCarries : []);
  }

  /** The position in `rows` of the tariff in force. */
  indexOn(day: number) {
    let first = 0;
    let last = this.entries.length - 1;
    while (first < last) {
      const middle = (first + last + 1) >> 1;
      if ((this.entries[middle]?.fromDay ?? Infinity) <= day) first = middle;
      else last = middle - 1;
    }
    return first;
  }

  rowOn(day: number) {
    return this.entries[this.indexOn(day)]?.row;
  }

  on(day: number) {
    const entry = this.entries[this.indexOn(day)];
    return entry ? (entry.plan ??= planOf(entry.row)) : NO_PLAN;
  }

  /** The day on which the entry that prices `day` gives way to the next. */
  nextChangeAfter(day: number) {
    return this.entries[this.indexOn(day) + 1]?.fromDay ?? Infinity;
  }

  /** Cuts a range of days wherever the terms change. */
  spansOf(range: DayRange) {
    const spans: PlanSpan[] = [];
    for (let from = range.from; from < range.to;) {
      const to = Math.min(range.to, this.nextChangeAfter(from));
      const [last, plan] = [spans.at(-1), this.on(from)];
      if (last && isSameTariff(this.rowOn(last.from), this.rowOn(from))) last.to = to;
      else spans.push({ from, to, plan });
      from = to;
    }
    return spans;
  }

  /** Cuts a range into the periods that another history prices differently, and those between. */
  compare(other: PriceHistory, range: DayRange) {
    const periods: (DayRange & { isRepriced: boolean })[] = [];
    for (let from = range.from; from < range.to;) {
      const to = Math.min(range.to, this.nextChangeAfter(from), other.nextChangeAfter(from));
      const isRepriced = !isSameTariff(this.rowOn(from), other.rowOn(from));
      const last = periods.at(-1);
      if (last && !last.isRepriced && !isRepriced) last.to = to;
      else periods.push({ from, to, isRepriced });
      from = to;
    }
    return periods;
  }

  standingChargeFor(range: DayRange) {
    let sum: Amount = 0;
    for (let from = range.from; from < range.to;) {
      const to = Math.min(range.to, this.nextChangeAfter(from));
      sum = plus(sum, times(parseAmount(this.rowOn(from)?.standingChargePerDay ?? '0'), to - from));
      from = to;
    }
    return sum;
  }
}

const TERM_COLUMNS = [
  'currency',
  'importPrice',
  'exportPrice',
  'standingChargePerDay',
  'windows',
  'rules',
  'seriesId',
] as const;

const isSameTariff = (one: TariffRow | undefined, other: TariffRow | undefined) =>
  TERM_COLUMNS.every((column) => one?.[column] === other?.[column]);
