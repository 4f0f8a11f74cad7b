import { HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { findCurrency } from '@smart-meter/core/money/currencies';
import { FileError, quoted } from '@smart-meter/tables/file-error';
import { clockFor } from '@smart-meter/tables/instants';
import { readTable, type Table } from '@smart-meter/tables/read-table';
import { eachSpan, readingsOf } from '@smart-meter/tables/spans';
import { quarterAt } from '../calendar/dates';
import { formatRate, ONE } from '../money/amounts';
import { BLOCK_QUARTERS, blockOf } from './series-rates';
import { emptyBlock, MAX_BLOCKS, type NewPrices } from './series-store';

/** Twenty years by the quarter-hour, with a few columns. */
const MAX_CELLS = 4_000_000;
const MAX_PRICE = 1_000_000;
/** Exchanges often leave out that their prices are per MWh. Above this, a unit must be named. */
const MAX_UNITLESS_PRICE = 5;
const YEARS = { from: Date.UTC(2000, 0), to: Date.UTC(2100, 0) };

const NAMES_PRICE = /pri[cjsxz]|prei[sz]|pre[cçz]|\b(rrp|lmp)\b|\/\s*[km]wh/i;
/** Australia's and the US's wholesale prices go by these names, and are per MWh. */
const PER_MWH = /mwh|^\W*(rrp|lmp)\W*$/i;
const IN_CENTS =
  /(?<!\p{L})(c|ct|cts|(euro)?cents?|p|pence|[øö]re|paise|rp)(?!\p{L})\W*(per\W*)?kwh|¢|(?<!\p{L})(ct|cents?|pence)(?!\p{L})/iu;

/** A CSV file of times and prices, per kWh unless it says MWh or cents. */
export async function readSeriesFile(
  bytes: Uint8Array,
  currency: string,
  zone: string | undefined,
) {
  const table = await readTable(bytes, MAX_CELLS);
  const column = priceColumnOf(table);
  const namedScale = scaleOf(table, `${column.header} ${column.unit}`, currency);
  const scale = namedScale ?? 1;
  // Europe's exchanges write Central European Time, also for Finland and Portugal.
  const isCentral = /\bCET\b/.test(table.time.header);
  const reading = { clock: clockFor(table, isCentral ? 'Europe/Brussels' : zone) };
  // Times that lie further apart have a gap between them.
  const longestMs = table.time.precision === 'time' && !table.end ? HOUR_MS : Infinity;
  const readings = await readingsOf(table, reading, column.values(table.decimalMark));

  const series = new SeriesBuilder();
  await eachSpan(table, reading, readings, (startMs, endMs, value, line) => {
    if (Number.isNaN(value)) return;
    if (Math.abs(value * scale) >= MAX_PRICE) throw FileError.at(line, `${value} is not a price`);
    if (!namedScale && Math.abs(value) > MAX_UNITLESS_PRICE) {
      const advice = 'Name its column "price per kWh" or "price per MWh"';
      throw FileError.at(line, `${value} could be a price per kWh or per MWh. ${advice}`);
    }
    if (startMs < YEARS.from || endMs > YEARS.to) {
      throw FileError.at(line, 'expected a time in the years 2000 to 2099');
    }
    series.add(startMs, Math.min(endMs, startMs + longestMs), value * scale * Number(ONE));
  });
  if (series.count === 0) throw new FileError('no row has a price');
  const priceOf = (rate: number) => formatRate(Math.round(rate));
  return {
    prices: series as NewPrices,
    read: {
      prices: series.count,
      lowest: priceOf(series.lowest),
      highest: priceOf(series.highest),
    },
  };
}

function priceColumnOf({ numbers }: Table) {
  const filled = numbers.filter(({ isEmpty }) => !isEmpty);
  const choices = [
    filled,
    filled.filter(({ header }) => /^price$/i.test(header)),
    filled.filter(({ header, unit }) => NAMES_PRICE.test(`${header} ${unit}`)),
  ];
  const [column] = choices.find(({ length }) => length === 1) ?? [];
  if (column) return column;
  if (filled.length === 0) throw new FileError('no column holds prices');
  const names = filled
    .slice(0, 4)
    .map(({ header }) => quoted(header))
    .join(', ');
  throw new FileError(`any of ${names} could be the price. Name the right column "price"`);
}

/** What turns the file's figures into prices per kWh. The unit may stand in a column, or the title. */
function scaleOf({ texts, title }: Table, heading: string, currency: string) {
  const constants = texts.flatMap(({ labels }) => (labels.length === 1 ? labels : [])).join(' ');
  const unit = [heading, constants, title].find((text) => /[km]wh/i.test(text)) ?? heading;
  const codes = `${heading} ${unit}`.match(/(?<![A-Z])[A-Z]{3}(?![A-Z])/g) ?? [];
  const named = codes.filter((code) => findCurrency(code));
  if (named.length > 0 && !named.includes(currency)) {
    throw new FileError(`the file's prices are in ${named[0]}, not ${currency}`);
  }
  if (PER_MWH.test(unit)) return 0.001;
  if (IN_CENTS.test(unit)) return 0.01;
  return /kwh|^price\W*$/i.test(unit) ? 1 : undefined;
}

/** Takes prices in time order. Those of less than a quarter-hour are averaged. */
class SeriesBuilder implements NewPrices {
  readonly blocks = new Map<number, Float64Array>();
  start = Infinity;
  end = -Infinity;
  count = 0;
  lowest = Infinity;
  highest = -Infinity;
  private open = { quarter: NaN, sum: 0, durationMs: 0 };

  add(startMs: number, endMs: number, rate: number) {
    this.count++;
    this.lowest = Math.min(this.lowest, rate);
    this.highest = Math.max(this.highest, rate);
    for (let ms = startMs; ms < endMs;) {
      const quarter = quarterAt(ms);
      const durationMs = Math.min(endMs, (quarter + 1) * QUARTER_HOUR_MS) - ms;
      if (quarter !== this.open.quarter) this.open = { quarter, sum: 0, durationMs: 0 };
      this.open.sum += rate * durationMs;
      this.open.durationMs += durationMs;
      this.set(quarter, Math.round(this.open.sum / this.open.durationMs));
      ms += durationMs;
    }
  }

  private set(quarter: number, rate: number) {
    let block = this.blocks.get(blockOf(quarter));
    if (!block) this.blocks.set(blockOf(quarter), (block = emptyBlock()));
    if (this.blocks.size > MAX_BLOCKS) throw new FileError('the prices span more than 20 years');
    block[quarter % BLOCK_QUARTERS] = rate;
    this.start = Math.min(this.start, quarter);
    this.end = Math.max(this.end, quarter + 1);
  }
}
