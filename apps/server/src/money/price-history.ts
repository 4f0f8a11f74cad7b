import { dayOf, type DayRange } from '../calendar/dates';
import { type Amount, plus, times } from './amounts';
import { type DayPrices, dayPricesOf, NO_PRICES } from './day-prices';
import type { TariffRow } from './tables';

interface Entry {
  row: TariffRow;
  fromDay: number;
  prices?: DayPrices;
}

export const firstDayOfTariff = ({ effectiveFrom }: Pick<TariffRow, 'effectiveFrom'>) =>
  effectiveFrom === 'start' ? -Infinity : dayOf(effectiveFrom);

/** A meter's dated tariffs. Each holds until the next, and the first also covers all before it. */
export class PriceHistory {
  /** Null without a tariff; all energy is then priced at 0, in one band. */
  readonly currency: string | null;
  /** Oldest first. */
  readonly rows: readonly TariffRow[];
  private readonly entries: Entry[];

  constructor(rows: readonly TariffRow[]) {
    this.entries = rows
      .map((row) => ({ row, fromDay: firstDayOfTariff(row) }))
      .sort((one, other) => one.fromDay - other.fromDay);
    this.rows = this.entries.map(({ row }) => row);
    this.currency = rows[0]?.currency ?? null;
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
    return entry ? (entry.prices ??= dayPricesOf(entry.row)) : NO_PRICES;
  }

  /** Cuts a range of days wherever the tariff changes. */
  spansOf(range: DayRange) {
    const spans: (DayRange & { prices: DayPrices })[] = [];
    for (let from = range.from; from < range.to;) {
      const to = Math.min(range.to, this.entries[this.indexOn(from) + 1]?.fromDay ?? Infinity);
      spans.push({ from, to, prices: this.on(from) });
      from = to;
    }
    return spans;
  }

  /** Equal for price histories that cut these days into the same bands. */
  layoutOf(range: DayRange) {
    let signature = '';
    let previous = '';
    for (const { from, prices } of this.spansOf(range)) {
      if (prices.layout !== previous) signature += `;${from}:${prices.layout}`;
      previous = prices.layout;
    }
    return signature;
  }

  standingChargeFor(range: DayRange): Amount {
    return this.spansOf(range).reduce<Amount>(
      (sum, { from, to, prices }) => plus(sum, times(prices.standingCharge, to - from)),
      0,
    );
  }
}
