import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Granularity } from '@smart-meter/core/api/energy';
import { type Amount, formatAmount } from '../money/amounts';
import { loadPeriods } from './buckets';
import {
  type DayRange,
  daysOfMonths,
  isoDateOf,
  monthsIn,
  overlapOf,
  isoMinuteOf,
  isoTimeOf,
} from '../calendar/dates';
import { type Period, periodsOf } from '../calendar/periods';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import type { MeterHistory } from './meter-history';
import type { Tally } from './tally';

/** Without it, Excel reads a name such as "Küche" in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Live frames flow between two pieces of the file. */
const PIECE_LENGTH = 64 * 1024;

interface Column {
  header: string;
  cell(tally: Tally, period: Period): string;
}

// A period without data is not a period of zero.
const energyColumn = (title: string, energyWh: (tally: Tally) => number): Column => ({
  header: `${title} (kWh)`,
  cell: (tally) => (tally.quartersWithData > 0 ? (energyWh(tally) / 1000).toFixed(3) : ''),
});
const moneyColumn = (header: string, amount: (tally: Tally) => Amount): Column => ({
  header,
  cell: (tally) => (tally.quartersWithData > 0 ? formatAmount(amount(tally)) : ''),
});

/**
 * An apostrophe keeps a spreadsheet from running text as a formula. One also goes after each
 * semicolon, where a spreadsheet that splits on semicolons would start a new cell despite the quotes.
 */
function textCell(text: string) {
  const inert = text.replace(/(?<=^|;)(?=[\s"]*[=+\-@＝＋－＠])/g, "'");
  return `"${inert.replaceAll('"', '""')}"`;
}

function columnsOf(history: MeterHistory, granularity: Granularity) {
  const { hasSolar, currency, meter } = history;
  const unit = `(${currency})`;
  const consumed = meter.unmeteredSolar && !hasSolar ? 'Consumed from grid' : 'Consumed';

  const columns = [energyColumn(consumed, (tally) => tally.consumedWh)];
  if (hasSolar) columns.push(energyColumn('Solar', (tally) => tally.solarWh));
  columns.push(
    energyColumn('Import', (tally) => tally.importWh),
    energyColumn('Export', (tally) => tally.exportWh),
  );
  if (currency === null) return columns;

  columns.push(
    moneyColumn(`Grid cost ${unit}`, (tally) => tally.cost),
    moneyColumn(`Export earnings ${unit}`, (tally) => tally.earnings),
  );
  if (hasSolar) columns.push(moneyColumn(`Savings ${unit}`, (tally) => tally.savings));
  if (granularity === 'day' || granularity === 'month') {
    columns.push({
      header: `Standing charge ${unit}`,
      cell: (_, { days }) => formatAmount(history.standingCharge(days)),
    });
  }
  return columns;
}

/** The file in pieces, read a month at a time, so that its length does not matter. */
export async function* csvOf(history: MeterHistory, granularity: Granularity, range: DayRange) {
  const { calendar } = history;
  const name = textCell(history.meter.name);
  const columns = columnsOf(history, granularity);
  const headers = ['Meter', 'Start', 'End', 'Coverage', ...columns.map(({ header }) => header)];
  let csv = `${BYTE_ORDER_MARK}${headers.join()}\r\n`;

  for (const month of monthsIn(range)) {
    const days = overlapOf(daysOfMonths(month), range);
    const tallyOf = await loadPeriods(history, granularity, days);
    for (const period of periodsOf(calendar, granularity, days)) {
      const tally = tallyOf(period);
      const { start, end } = period;
      const times = `${localTimeOf(calendar, start)},${localTimeOf(calendar, end)}`;
      const figures = columns.map(({ cell }) => cell(tally, period)).join();
      csv += `${name},${times},${tally.coverage(end - start)},${figures}\r\n`;
      if (csv.length < PIECE_LENGTH) continue;
      yield csv;
      csv = '';
      await nextTurn();
    }
  }
  yield csv;
}

/** Such as `2025-10-26T02:00+01:00`. */
function localTimeOf({ offsets }: ZoneCalendar, quarter: number) {
  const offset = offsets.at(quarter);
  return `${isoMinuteOf(quarter + offset)}${offset < 0 ? '-' : '+'}${isoTimeOf(Math.abs(offset))}`;
}

/** Made of the serial, since a user's text has no place in a header. */
export function csvFileNameOf({ meter }: MeterHistory, granularity: Granularity, range: DayRange) {
  const dates = range.from < range.to ? [range.from, range.to - 1].map(isoDateOf) : [];
  return `${[meter.serial, granularity, ...dates].join('_')}.csv`;
}
