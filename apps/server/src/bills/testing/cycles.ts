import type { Bill } from '@smart-meter/core/api/bills';
import Big from 'big.js';
import { entryAt } from '../../ledger/testing/logs';

/** 3.00, then 5.00 above 100 kWh and 8.00 above 300. */
export const SLABS = {
  importPrice: '3',
  exportPrice: '2.5',
  tiers: [
    { aboveKWh: '100', importPrice: '5' },
    { aboveKWh: '300', importPrice: '8' },
  ],
};
export const NET_METERED = { ...SLABS, offset: 'cycle', surplus: 'banked' };

type KWh = { import?: number; export?: number; solar?: number };

/** A log that starts at `from`, and spreads the kWh of each step evenly up to that step's time. */
export function spreadLog(from: string, ...steps: [until: string, KWh][]) {
  const log = [entryAt(from)];
  for (const [until, kWh] of steps) {
    const last = log.at(-1)!;
    log.push(
      entryAt(until, {
        importWh: last.importWh + (kWh.import ?? 0) * 1000,
        exportWh: last.exportWh + (kWh.export ?? 0) * 1000,
        solarWh: last.solarWh + (kWh.solar ?? 0) * 1000,
      }),
    );
  }
  return log;
}

/** A cycle of 30 days. */
export const inJune = (kWh: KWh) => spreadLog('2026-06-01', ['2026-07-01', kWh]);

export const sumOf = (amounts: (string | null)[]) =>
  amounts.reduce((sum, amount) => sum.plus(amount ?? 0), new Big(0)).toFixed();

/** Such as `energy 100 kWh at 3 = 300`. */
export const linesOf = ({ lines }: Pick<Bill, 'lines'>) =>
  lines.map((line: any) => {
    const quantity = line.kWh ? ` ${line.kWh} kWh` : line.kW ? ` ${line.kW} kW` : '';
    const price = line.price ? ` at ${line.price}` : '';
    return `${line.name ?? line.basis ?? line.kind}${quantity}${price} = ${line.amount}`;
  });
