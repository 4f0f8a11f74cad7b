import { HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { quarterAt } from '../../calendar/dates';
import type { Entry } from '../entries';
import type { SetAside } from '../journal';
import { advance, type Ledger, parseLedger, unstoredQuarters } from '../ledger';
import { HAS_DATA, IS_SPREAD, isFull, QuarterSeries } from '../quarter-series';
import { entryAt, msOf } from './logs';

export const START = msOf('2026-06-01T00:00Z');
export const BOUNDS = { notBefore: 0, now: START + 100 * HOUR_MS };

/** Feeds messages one by one, and keeps between them only what the database would. */
export function take(messages: Entry[][], bounds = BOUNDS) {
  const series = new QuarterSeries(quarterAt(START), quarterAt(bounds.now) + 2);
  let ledger: Ledger | undefined;
  let setAside: SetAside[] = [];
  for (const entries of messages) {
    const { change } = advance(ledger, entries, bounds);
    if (!change) continue;
    series.overwriteWith(new QuarterSeries(change.quarters.end, series.end));
    series.overwriteWith(change.quarters);
    setAside = [...setAside.filter(({ toMs }) => toMs <= change.fromMs), ...change.setAside];
    ledger = parseLedger(JSON.stringify(change.ledger));
  }
  const unstored = ledger && unstoredQuarters(ledger, bounds);
  if (unstored) series.overwriteWith(unstored);
  setAside = setAside.filter(({ toMs }) => toMs <= (ledger?.pending?.fromMs ?? Infinity));

  function sum(from: number, count: number) {
    const quarters = Array.from({ length: count }, (_, index) => series.start + from + index);
    const of = (figure: 'importWh' | 'exportWh' | 'solarWh' | 'consumedWh') =>
      quarters.reduce((total, quarter) => total + series[figure](quarter), 0);
    const flags = quarters.map((quarter) => series.flags(quarter));
    let coverage = flags.some((each) => each & IS_SPREAD) ? 'estimated' : 'measured';
    if (!flags.every(isFull)) coverage = flags.some((each) => each & HAS_DATA) ? 'partial' : 'none';
    const [importWh, exportWh, solarWh] = [of('importWh'), of('exportWh'), of('solarWh')];
    return { importWh, exportWh, solarWh, consumedWh: of('consumedWh'), coverage };
  }
  const periods = (count: number, length = 1) =>
    Array.from({ length: count }, (_, index) => {
      const { importWh, coverage } = sum(index * length, length);
      return [importWh, coverage];
    });
  return { series, ledger, setAside, total: sum(0, series.end - series.start), sum, periods };
}

export const at = (minutes: number, importWh: number, epoch = 1) =>
  entryAt(START + minutes * MINUTE_MS, { importWh, epoch });

/** An import register for each quarter-hour; a pair is `[register, epoch]`. */
export const successive = (values: (number | number[])[]) =>
  values.map((value, index) => at(index * 15, ...([value].flat() as [number, number?])));

export function cutAt<Item>(items: Item[], isCut: (index: number) => boolean) {
  const messages: Item[][] = [[]];
  items.forEach((item, index) =>
    isCut(index) ? messages.push([item]) : messages.at(-1)!.push(item),
  );
  return messages;
}
