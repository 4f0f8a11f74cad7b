import type { TariffTerms } from '@smart-meter/core/tariff/terms';
import { type Amount, ONE, perWh, plus, shareOf, times } from './amounts';
import type { PoolPart } from './pools';
import type { Statement } from './statement';

export type Direction = 'import' | 'export';

/** What `energyWh` come to, whose worth at the series' own prices is `value`. */
export function atSeries(
  { dynamic }: TariffTerms,
  direction: Direction,
  value: Amount,
  energyWh: number,
) {
  const factor = perWh(dynamic?.[`${direction}Factor`] ?? '1');
  const adder = perWh(dynamic?.[`${direction}Adder`] ?? '0');
  return plus(shareOf(value, factor, ONE), times(adder, energyWh));
}

/** The money of `energyWh` of a series' register: all of it, unless a bank took some. */
export function seriesAmountOf(
  { usage }: Statement,
  { span: { plan }, spanIndex }: PoolPart,
  direction: Direction,
  energyWh: number,
) {
  const { seriesRegister, seriesValues } = plan.schedule;
  const read = (position: number) =>
    usage.sums[spanIndex]?.[position + (direction === 'import' ? 0 : 1)] ?? 0;
  const countedWh = read(2 * seriesRegister);
  const whole = atSeries(plan.terms, direction, BigInt(read(seriesValues)), countedWh);
  return shareOf(whole, energyWh, countedWh);
}
