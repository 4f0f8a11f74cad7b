import { exportFileName, type Energy, type Granularity } from '@smart-meter/core/api/energy';
import { isTurnOver, nextTurn } from '../background/pace';
import { formatAmount } from '../money/amounts';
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
import { marksOf, UNKNOWN_FIELDS } from './marks';
import { type Figures, loadPeriods } from './periods';
import type { Tally } from './tally';

/** Without it, Excel reads a name such as "Küche" in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Live frames flow between two pieces of the file. */
const PIECE_LENGTH = 64 * 1024;

type MoneyName = 'cost' | 'earnings' | 'savings';

interface Column {
  header: string;
  cell(figures: Figures, period: Period): string;
}

// A period without data is not a period of zero, and neither is what a file did not say.
const isKnown = (tally: Tally, field: keyof Energy) =>
  tally.quartersWithData > 0 && !tally.hasOnly(UNKNOWN_FIELDS[field]);

const energyColumn = (title: string, field: keyof Energy): Column => ({
  header: `${title} (kWh)`,
  cell: ({ tally }) => (isKnown(tally, field) ? (tally[field] / 1000).toFixed(3) : ''),
});
const moneyColumn = (header: string, name: MoneyName, restsOn: keyof Energy): Column => ({
  header,
  cell: ({ tally, money }) =>
    isKnown(tally, restsOn) || money[name] !== 0 ? formatAmount(money[name]) : '',
});

/** Such as `imported coarse unknown:solarWh`. */
const marksColumn = (history: MeterHistory): Column => ({
  header: 'Marks',
  cell: ({ tally }, { days }) =>
    Object.entries(marksOf(history, tally, days))
      .flatMap(([mark, fields]) => (fields === true ? mark : fields.map((of) => `${mark}:${of}`)))
      .join(' '),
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

  const columns = [energyColumn(consumed, 'consumedWh')];
  if (hasSolar) columns.push(energyColumn('Solar', 'solarWh'));
  columns.push(energyColumn('Import', 'importWh'), energyColumn('Export', 'exportWh'));
  if (currency === null) return columns;

  columns.push(
    moneyColumn(`Grid cost ${unit}`, 'cost', 'importWh'),
    moneyColumn(`Export earnings ${unit}`, 'earnings', 'exportWh'),
  );
  if (hasSolar) columns.push(moneyColumn(`Savings ${unit}`, 'savings', 'consumedWh'));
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
  const billing = await history.billing(range);
  const hasMarks = Object.keys(marksOf(history, billing.tally(range), range)).length > 0;
  if (hasMarks) columns.push(marksColumn(history));
  const headers = ['Meter', 'Start', 'End', 'Coverage', ...columns.map(({ header }) => header)];
  let csv = `${BYTE_ORDER_MARK}${headers.join()}\r\n`;

  for (const month of monthsIn(range)) {
    const days = overlapOf(daysOfMonths(month), range);
    const next = await loadPeriods(history, billing, granularity, days);
    for (const period of periodsOf(calendar, granularity, days)) {
      const figures = next(period);
      const { start, end } = period;
      const times = `${localTimeOf(calendar, start)},${localTimeOf(calendar, end)}`;
      const cells = columns.map(({ cell }) => cell(figures, period)).join();
      csv += `${name},${times},${figures.tally.coverage(end - start)},${cells}\r\n`;
      if (csv.length < PIECE_LENGTH && !isTurnOver()) continue;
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

export function csvFileNameOf(
  { meter }: MeterHistory,
  granularity: Granularity,
  { from, to }: DayRange,
) {
  return exportFileName(
    meter.serial,
    from < to ? [isoDateOf(from), isoDateOf(to - 1)] : [],
    granularity,
  );
}
