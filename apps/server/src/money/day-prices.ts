import type { TariffWindow } from '@smart-meter/core/api/tariffs';
import { bandsOfWeek, SLOTS_PER_DAY } from '@smart-meter/core/tariff/windows';
import { LRUCache } from 'lru-cache';
import { weekdayOf } from '../calendar/dates';
import { type Amount, parseAmount, perWh } from './amounts';
import type { TariffRow } from './tables';

/** What one Wh costs and earns. */
export interface Rate {
  importRate: Amount;
  exportRate: Amount;
}

const rateOf = (prices: Pick<TariffWindow, 'importPrice' | 'exportPrice'>): Rate => ({
  importRate: perWh(prices.importPrice),
  exportRate: perWh(prices.exportPrice),
});

/** A tariff in the form that prices energy. Band 0 has its base prices, and band n its nth window. */
export class DayPrices {
  readonly rates: [Rate, ...Rate[]];
  readonly standingCharge: Amount;
  /** Equal for tariffs that cut the week into the same bands, whatever their prices. */
  readonly layout: string;
  private readonly bands: Uint8Array;

  constructor(importPrice = '0', exportPrice = '0', standingCharge = '0', windowsJson = '[]') {
    const windows = JSON.parse(windowsJson) as TariffWindow[];
    this.rates = [rateOf({ importPrice, exportPrice }), ...windows.map(rateOf)];
    this.standingCharge = parseAmount(standingCharge);
    this.layout = windows.map(({ days, from, to }) => `${days.join('')} ${from}-${to}`).join();
    this.bands = bandsOfWeek(windows);
  }

  /** The band at each time of the wall clock. */
  bandsOn(day: number) {
    const midnight = weekdayOf(day) * SLOTS_PER_DAY;
    return this.bands.subarray(midnight, midnight + SLOTS_PER_DAY);
  }

  rateAt(day: number, slot: number) {
    return this.rates[this.bands[weekdayOf(day) * SLOTS_PER_DAY + slot] ?? 0] ?? this.rates[0];
  }

  /** What it costs to import this much at a steady power through the week. */
  steadyCost(energyWh: number): Amount {
    let weekRates = 0n;
    for (const band of this.bands) weekRates += BigInt(this.rates[band]?.importRate ?? 0);
    return (weekRates * BigInt(energyWh)) / BigInt(this.bands.length);
  }
}

export const NO_PRICES = new DayPrices();

// Keyed by content, so an entry is never stale. Most meters of a region share a few tariffs.
const compiled = new LRUCache<string, DayPrices>({
  max: 5000,
  memoMethod: (key) => new DayPrices(...key.split('|')),
});

export const dayPricesOf = (row: TariffRow) =>
  compiled.memo(
    [row.importPrice, row.exportPrice, row.standingChargePerDay, row.windows].join('|'),
  );
