import type { Amount } from '../money/amounts';
import { type DayRange, utcDayOf } from '../calendar/dates';
import type { Period } from '../calendar/periods';
import { FigureWriter, phraseOf } from './figure-writer';
import type { MeterHistory } from './meter-history';
import { describePeriod } from './summary';
import { Tally } from './tally';

const USUAL_BUCKET_BYTES = 280;

// What stands before each value. They close the quotes of the value before them.
const START = phraseOf('{"start":"');
const END = phraseOf(':00.000Z","end":"');
const DATE = phraseOf(':00.000Z","date":"');
const LABEL = phraseOf('","label":"');
const COVERAGE = {
  none: phraseOf('","coverage":"none",'),
  partial: phraseOf('","coverage":"partial",'),
  estimated: phraseOf('","coverage":"estimated",'),
  measured: phraseOf('","coverage":"measured",'),
};
const CONSUMED = phraseOf('"consumedWh":');
const SOLAR = phraseOf(',"solarWh":');
const IMPORT = phraseOf(',"importWh":');
const EXPORT = phraseOf(',"exportWh":');
const COST = phraseOf(',"cost":');
const EARNINGS = phraseOf(',"earnings":');
const SAVINGS = phraseOf(',"savings":');

/** The JSON of `bucketsSchema`. */
export function writeBuckets(
  history: MeterHistory,
  range: DayRange,
  periods: Period[],
  tallyOf: (period: Period) => Tally,
) {
  const json = new FigureWriter((periods.length + 2) * USUAL_BUCKET_BYTES).ascii('{"buckets":[');
  const total = new Tally();
  for (const period of periods) {
    const { start, end, days, label } = period;
    const tally = tallyOf(period);
    total.add(tally);
    if (period !== periods[0]) json.ascii(',');
    json.phrase(START).date(utcDayOf(start)).ascii('T').time(start);
    json.phrase(END).date(utcDayOf(end)).ascii('T').time(end);
    json.phrase(DATE).date(days.from).phrase(LABEL).ascii(label);
    writeTotals(json.phrase(COVERAGE[tally.coverage(end - start)]), history, tally);
  }
  writeTotals(json.ascii('],"totals":{'), history, total);
  const rest = Object.assign(history.describeCalendar(), describePeriod(history, range, total));
  return json.ascii(',').text(JSON.stringify(rest).slice(1)).written;
}

/** The fields of `totalsSchema`, and the end of their object. */
function writeTotals(json: FigureWriter, { prices, hasSolar }: MeterHistory, tally: Tally) {
  const hasPrices = prices.currency !== null;
  json.phrase(CONSUMED).whole(tally.consumedWh).phrase(SOLAR).whole(tally.solarWh);
  json.phrase(IMPORT).whole(tally.importWh).phrase(EXPORT).whole(tally.exportWh);
  writeMoney(json.phrase(COST), tally.cost, hasPrices);
  writeMoney(json.phrase(EARNINGS), tally.earnings, hasPrices);
  writeMoney(json.phrase(SAVINGS), tally.savings, hasPrices && hasSolar);
  json.ascii('}');
}

function writeMoney(json: FigureWriter, amount: Amount, applies: boolean) {
  if (applies) json.ascii('"').amount(amount).ascii('"');
  else json.ascii('null');
}
