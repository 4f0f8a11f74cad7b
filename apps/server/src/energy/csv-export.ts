import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Granularity } from '@smart-meter/core/api/energy';
import { loadPeriods } from './buckets';
import { type DayRange, daysOfMonths, isoDateOf, monthsIn, overlapOf } from './calendar/dates';
import { type Period, periodsOf } from './calendar/periods';
import type { MeterHistory } from './meter-history';
import type { Tally } from './tally';

/** Without it, Excel reads a name such as "Küche" in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Live frames flow between two pieces of the file. */
const ROWS_PER_PIECE = 200;

type Column = [header: string, cell: (tally: Tally, period: Period) => string | null];

const kWh = (energyWh: number) => (energyWh / 1000).toFixed(3);
const lineOf = (cells: (string | null)[]) => `${cells.join(',')}\r\n`;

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
  // A period without data is not a period of zero.
  const measure = (header: string, cell: (tally: Tally) => string | null): Column => [
    header,
    (tally) => (tally.quartersWithData > 0 ? cell(tally) : null),
  ];

  const columns = [measure(`${consumed} (kWh)`, (tally) => kWh(tally.consumedWh))];
  if (hasSolar) columns.push(measure('Solar (kWh)', (tally) => kWh(tally.solarWh)));
  columns.push(
    measure('Import (kWh)', (tally) => kWh(tally.importWh)),
    measure('Export (kWh)', (tally) => kWh(tally.exportWh)),
  );
  if (prices.currency === null) return columns;

  columns.push(
    measure(`Grid cost ${unit}`, (tally) => history.money(tally.cost)),
    measure(`Export earnings ${unit}`, (tally) => history.money(tally.earnings)),
  );
  if (hasSolar) columns.push(measure(`Savings ${unit}`, (tally) => history.money(tally.savings)));
  if (granularity === 'day' || granularity === 'month') {
    columns.push([
      `Standing charge ${unit}`,
      (_, { days }) => history.money(history.standingCharge(days)),
    ]);
  }
  return columns;
}

/** The file in pieces, read a month at a time, so that its length does not matter. */
export async function* csvOf(history: MeterHistory, granularity: Granularity, range: DayRange) {
  const { calendar } = history;
  const name = textCell(history.meter.name);
  const columns = columnsOf(history, granularity);
  const headers = columns.map(([header]) => header);
  let lines = [BYTE_ORDER_MARK + lineOf(['Meter', 'Start', 'End', 'Coverage', ...headers])];

  for (const month of monthsIn(range)) {
    const days = overlapOf(daysOfMonths(month), range);
    const tallyOf = await loadPeriods(history, granularity, days);
    for (const period of periodsOf(calendar, granularity, days)) {
      const tally = tallyOf(period);
      const times = [calendar.localTimeOf(period.start), calendar.localTimeOf(period.end)];
      const coverage = tally.coverage(period.end - period.start);
      const cells = columns.map(([, cell]) => cell(tally, period));
      if (lines.push(lineOf([name, ...times, coverage, ...cells])) < ROWS_PER_PIECE) continue;
      yield lines.join('');
      lines = [];
      await nextTurn();
    }
  }
  yield lines.join('');
}

/** Made of the serial, since a user's text has no place in a header. */
export function csvFileNameOf({ meter }: MeterHistory, granularity: Granularity, range: DayRange) {
  const dates = range.from < range.to ? [range.from, range.to - 1].map(isoDateOf) : [];
  return `${[meter.serial, granularity, ...dates].join('_')}.csv`;
}
