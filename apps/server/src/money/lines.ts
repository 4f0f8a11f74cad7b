import type { BillLine } from '@smart-meter/core/api/bills';
import {
  type Amount,
  formatAmount,
  formatKilo,
  formatRate,
  parseAmount,
  parseWh,
  plus,
  shareOf,
} from './amounts';
import { type Cycle, datesWithin } from './cycle';
import type { PoolPart } from './pools';

interface Traded {
  kind: 'energy' | 'export';
  amount: Amount;
  energyWh: number;
  /** Left out for a series, whose line gives the mean. */
  rate: Amount | undefined;
  tier: number | undefined;
}

/** Periods that differ only in their other price share a line, as they do on paper. */
export function addTradeLine(lines: BillLine[], cycle: Cycle, part: PoolPart, traded: Traded) {
  const { kind, amount, energyWh, tier } = traded;
  const { window, series } = part.period.label;
  const line = {
    ...datesWithin(cycle, part.span),
    kWh: formatKilo(energyWh),
    price: formatRate(traded.rate ?? shareOf(amount, 1, kind === 'energy' ? energyWh : -energyWh)),
    amount: formatAmount(amount),
    window,
    series,
    tier,
  };
  for (const other of lines) {
    if (other.kind !== kind || other.price !== line.price || other.from !== line.from) continue;
    if (other.tier !== tier || other.series !== series) continue;
    other.kWh = formatKilo(parseWh(other.kWh ?? '0') + energyWh);
    other.amount = formatAmount(plus(parseAmount(other.amount), amount));
    return;
  }
  lines.push(kind === 'energy' ? { kind, ...line } : { kind, basis: 'sold', ...line });
}
