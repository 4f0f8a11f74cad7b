import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import Big from 'big.js';
import type { TimedRegisters } from '../../ledger/fewest-faults';

// The rules once more, as plainly as they can be written. It shares no code with the server.

const REGISTERS = ['importWh', 'exportWh', 'solarWh'] as const;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export interface NaiveTariff {
  effectiveFrom: string;
  importPrice: string;
  exportPrice: string;
  windows: { days: number[]; from: string; to: string; importPrice: string; exportPrice: string }[];
}

/** The quarter-hours of a faultless log whose entries lie on quarter-hours, with gaps. */
export function naiveQuarters(log: TimedRegisters[], timeZone: string, tariffs: NaiveTariff[]) {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const weekday = new Intl.DateTimeFormat('en', { timeZone, weekday: 'short' });
  const byDate = tariffs.toSorted((one, other) =>
    one.effectiveFrom.localeCompare(other.effectiveFrom),
  );

  return log.slice(1).flatMap((to, index) => {
    const from = log[index];
    const count = (to.ts - from.ts) / QUARTER_HOUR_MS;
    return Array.from({ length: count }, (_, step) => {
      const ts = from.ts + step * QUARTER_HOUR_MS;
      const [importWh, exportWh, solarWh] = REGISTERS.map((register) => {
        const totalWh = to[register] - from[register];
        return Math.floor((totalWh * (step + 1)) / count) - Math.floor((totalWh * step) / count);
      });
      const [date, time] = clock.format(ts).split(' ');
      const day = WEEKDAYS.indexOf(weekday.format(ts)) + 1;
      const tariff = byDate.findLast(({ effectiveFrom }) => effectiveFrom <= date) ?? byDate[0];
      const { importPrice, exportPrice } =
        tariff.windows.find(
          ({ days, from, to }) =>
            days.includes(day) &&
            (from < to ? time >= from && time < to : time >= from || time < to),
        ) ?? tariff;
      const priced = (energyWh: number, price: string) =>
        new Big(energyWh).times('0.001').times(price);
      const earnings = priced(exportWh, exportPrice);
      return {
        ts,
        date,
        isSpread: count > 1,
        importWh,
        exportWh,
        solarWh,
        consumedWh: Math.max(0, importWh + solarWh - exportWh),
        cost: priced(importWh, importPrice),
        earnings,
        savings: priced(solarWh - exportWh, importPrice).plus(earnings),
      };
    });
  });
}

export function naiveTotals(quarters: ReturnType<typeof naiveQuarters>) {
  const sumWh = (key: (typeof REGISTERS)[number] | 'consumedWh') =>
    quarters.reduce((sum, quarter) => sum + quarter[key], 0);
  const sumMoney = (key: 'cost' | 'earnings' | 'savings') =>
    quarters.reduce((sum, quarter) => sum.plus(quarter[key]), new Big(0)).toFixed();
  return {
    consumedWh: sumWh('consumedWh'),
    solarWh: sumWh('solarWh'),
    importWh: sumWh('importWh'),
    exportWh: sumWh('exportWh'),
    cost: sumMoney('cost'),
    earnings: sumMoney('earnings'),
    savings: sumMoney('savings'),
  };
}
