import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Granularity } from '@smart-meter/core/api/energy';
import type { Amount } from '../money/amounts';
import { loadPeriods } from './buckets';
import {
  type DayRange,
  daysOfMonths,
  isoDateOf,
  monthsIn,
  overlapOf,
  utcDayOf,
} from '../calendar/dates';
import { type Period, periodsOf } from '../calendar/periods';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import { FigureWriter, phraseOf } from './figure-writer';
import type { MeterHistory } from './meter-history';
import type { Tally } from './tally';

/** Without it, Excel reads a name such as "Küche" in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Live frames flow between two pieces of the file. */
const PIECE_BYTES = 64 * 1024;

interface Column {
  header: string;
  write(csv: FigureWriter, tally: Tally, period: Period): unknown;
}

// A period without data is not a period of zero.
const energyColumn = (title: string, energyWh: (tally: Tally) => number): Column => ({
  header: `${title} (kWh)`,
  write: (csv, tally) => tally.quartersWithData > 0 && csv.kWh(energyWh(tally)),
});
const moneyColumn = (header: string, amount: (tally: Tally) => Amount): Column => ({
  header,
  write: (csv, tally) => tally.quartersWithData > 0 && csv.amount(amount(tally)),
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
  const { hasSolar, prices, meter } = history;
  const unit = `(${prices.currency})`;
  const consumed = meter.unmeteredSolar && !hasSolar ? 'Consumed from grid' : 'Consumed';

  const columns = [energyColumn(consumed, (tally) => tally.consumedWh)];
  if (hasSolar) columns.push(energyColumn('Solar', (tally) => tally.solarWh));
  columns.push(
    energyColumn('Import', (tally) => tally.importWh),
    energyColumn('Export', (tally) => tally.exportWh),
  );
  if (prices.currency === null) return columns;

  columns.push(
    moneyColumn(`Grid cost ${unit}`, (tally) => tally.cost),
    moneyColumn(`Export earnings ${unit}`, (tally) => tally.earnings),
  );
  if (hasSolar) columns.push(moneyColumn(`Savings ${unit}`, (tally) => tally.savings));
  if (granularity === 'day' || granularity === 'month') {
    columns.push({
      header: `Standing charge ${unit}`,
      write: (csv, _, { days }) => csv.amount(history.standingCharge(days)),
    });
  }
  return columns;
}

/** The file in pieces, read a month at a time, so that its length does not matter. */
export async function* csvOf(history: MeterHistory, granularity: Granularity, range: DayRange) {
  const { calendar } = history;
  const name = phraseOf(`${textCell(history.meter.name)},`);
  const columns = columnsOf(history, granularity);
  const headers = ['Meter', 'Start', 'End', 'Coverage', ...columns.map(({ header }) => header)];
  const newPiece = () => new FigureWriter(PIECE_BYTES + 1024);
  let csv = newPiece().text(`${BYTE_ORDER_MARK}${headers.join()}\r\n`);

  for (const month of monthsIn(range)) {
    const days = overlapOf(daysOfMonths(month), range);
    const tallyOf = await loadPeriods(history, granularity, days);
    for (const period of periodsOf(calendar, granularity, days)) {
      const tally = tallyOf(period);
      writeLocalTime(csv.phrase(name), calendar, period.start);
      writeLocalTime(csv.ascii(','), calendar, period.end);
      csv.ascii(',').ascii(tally.coverage(period.end - period.start));
      for (const { write } of columns) write(csv.ascii(','), tally, period);
      if (csv.ascii('\r\n').length < PIECE_BYTES) continue;
      yield csv.written;
      csv = newPiece();
      await nextTurn();
    }
  }
  yield csv.written;
}

/** Such as `2025-10-26T02:00+01:00`. */
function writeLocalTime(csv: FigureWriter, { offsets }: ZoneCalendar, quarter: number) {
  const offset = offsets.at(quarter);
  csv
    .date(utcDayOf(quarter + offset))
    .ascii('T')
    .time(quarter + offset);
  csv.ascii(offset < 0 ? '-' : '+').time(Math.abs(offset));
}

/** Made of the serial, since a user's text has no place in a header. */
export function csvFileNameOf({ meter }: MeterHistory, granularity: Granularity, range: DayRange) {
  const dates = range.from < range.to ? [range.from, range.to - 1].map(isoDateOf) : [];
  return `${[meter.serial, granularity, ...dates].join('_')}.csv`;
}
