import { type ColumnRole, type ImportUnit, importUnitSchema } from '@smart-meter/core/api/imports';
import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import {
  clockFor,
  inTurns,
  type Readings,
  readingsOn,
  SkippedTime,
  type Timeline,
  timelineOf,
  type TimeReading,
} from '@smart-meter/tables/instants';
import { readTable, type Table } from '@smart-meter/tables/read-table';
import { eachSpan } from '@smart-meter/tables/spans';
import { WallClock } from '@smart-meter/tables/wall-clock';
import { calendarOf } from '../../calendar/zone-calendar';
import { MAX_ROW_DAYS } from '../file-energy';
import type { Interview } from '../interview';
import type { Reader, ReaderTools } from '../reader';
import { isPower, UNIT_SIZE, unitIn } from '../units';
import { type Counting, countingOf, eachRise } from './registers';
import { rolesOf } from './roles';
import { type Series, seriesOf } from './series';
import { dateOrderOf, decimalMarkOf } from './spellings';

const MAX_CELLS = 10_000_000;
const SAMPLE = { columns: 16, cellLength: 60 };

interface Source extends Series {
  /** Among all the file's series. */
  place: number;
  role: ColumnRole;
  unit: ImportUnit;
  readings: Readings;
}

type Counted = Source & { counting: Counting };

/** One question serves all the series whose unit the file does not name. */
function missingUnitOf(table: Table, candidates: Series[], interview: Interview) {
  const unitless = candidates.find(({ unit }) => !unit);
  if (!unitless) return undefined;
  // A title's "5 kW" is the plant's size.
  const titled = unitIn(table.title);
  if (titled && !isPower(titled)) return titled;
  return interview.ask('unit', unitless.name, importUnitSchema.options);
}

/** Reads on the meter's clock, or on another one if the file has a time which that clock skips. */
async function readInFittingZone<Result>(
  table: Table,
  order: TimeReading['order'],
  { timezone, interview }: ReaderTools,
  read: (reading: TimeReading) => Promise<Result>,
) {
  let reading = { order, clock: clockFor(table, timezone) };
  try {
    return { reading, result: await read(reading) };
  } catch (error) {
    if (!(error instanceof SkippedTime)) throw error;
    const answer = interview.ask('clock', error.time, ['standard_time', 'utc']);
    if (!answer) return undefined;
    const standard = WallClock.of(timezone).withoutSummerTime(Date.parse(`${error.time}Z`));
    reading = { order, clock: answer === 'utc' ? WallClock.of('UTC') : standard };
    return { reading, result: await read(reading) };
  }
}

/** A series whose values do not tell counts as the others do, if those agree. */
async function withCountings(sources: Source[], table: Table, interview: Interview) {
  const told = await Promise.all(
    sources.map(async ({ unit, readings }) =>
      isPower(unit) ? 'per_row' : ((await countingOf(readings)) ?? (table.end && 'per_row')),
    ),
  );
  const ofEnergy = told.filter((_, index) => !isPower(sources[index]?.unit ?? 'W'));
  const sure = new Set(ofEnergy.filter((each) => each && each !== 'either'));
  const isStill = ({ readings }: Source, index: number) =>
    sure.size > 1 && told[index] === 'either' && readings.values.some((value) => value > 0);
  const doubted = sources[told.indexOf(undefined)] ?? sources.find(isStill);
  let rest = (sure.size === 1 ? [...sure][0] : 'per_row') as Counting | undefined;
  if (doubted && sure.size !== 1) {
    rest = interview.ask('counting', doubted.name, ['per_row', 'running_total']);
  }
  if (!rest) return undefined;
  return sources.map((source, index): Counted => {
    const counting = told[index];
    return { ...source, counting: counting && counting !== 'either' ? counting : rest };
  });
}

/** Some portals write what leaves the home, or the panels, as negative numbers. */
async function turnUpright({ role, readings: { values } }: Source) {
  if (role !== 'export' && role !== 'solar') return;
  let sum = 0;
  await inTurns(values.length, (index) => (sum += values[index] || 0));
  if (sum < 0) await inTurns(values.length, (index) => (values[index] = -(values[index] ?? NaN)));
}

/** A file may give one quantity as energy, as a register and as power. The first of these counts. */
function withoutRestatements(sources: Counted[]) {
  const rankOf = ({ unit, counting }: Counted) =>
    isPower(unit) ? 2 : Number(counting === 'running_total');
  return sources.filter(
    (each) => !sources.some((other) => other.role === each.role && rankOf(other) < rankOf(each)),
  );
}

async function book(table: Table, reading: TimeReading, sources: Counted[], tools: ReaderTools) {
  const { energy } = tools;
  const blanks: [ColumnRole, number, number][] = [];
  for (const { role, unit, readings, rows, counting } of sources) {
    const size = UNIT_SIZE[unit];
    if (counting === 'running_total') {
      await eachRise(readings, (startMs, endMs, rise, row) => {
        if (endMs - startMs <= MAX_ROW_DAYS * DAY_MS)
          energy.add(role, startMs, endMs, rise * size, table.lines[row]);
      });
      continue;
    }
    await eachSpan(table, reading, readings, (startMs, endMs, value, line) => {
      if (rows && Number.isNaN(value)) blanks.push([role, startMs, endMs]);
      const hours = isPower(unit) ? (endMs - startMs) / HOUR_MS : 1;
      energy.add(role, startMs, endMs, value * size * hours, line);
    });
  }
  // With a row for each quantity, a blank beside another quantity's value is a zero.
  for (const [role, startMs, endMs] of blanks) {
    if (energy.covers(startMs)) energy.add(role, startMs, endMs, 0);
  }
  for (const { role, rows, counting, readings } of sources) {
    if (!rows || counting !== 'per_row' || (role !== 'import' && role !== 'export')) continue;
    const [firstMs = NaN, lastMs = NaN] = [readings.instants[0], readings.instants.at(-1)];
    await energy.fillBesideOpposite(role, firstMs - DAY_MS, lastMs + DAY_MS);
  }
  await energy.fillSolarNights(calendarOf(tools.timezone));
}

/** Any table of energy: per row, as registers or as mean power, by column or by labelled row. */
export const readEnergyTable: Reader = async (bytes, tools) => {
  const { interview } = tools;
  const table = await readTable(bytes, MAX_CELLS);
  const order = dateOrderOf(table, interview);
  const all = await seriesOf(table);
  const roles = rolesOf(all, interview);
  const used = all.filter((_, index) => roles[index] !== 'ignore');
  const missingUnit = missingUnitOf(table, used, interview);
  const decimalMark = decimalMarkOf(table, used, interview);

  async function readSources(reading: TimeReading) {
    const sources: Source[] = [];
    const timelines = new Map<Series['rows'], Timeline>();
    for (const series of used) {
      const { column, rows, unit = missingUnit ?? 'Wh' } = series;
      const timeline = timelines.get(rows) ?? (await timelineOf(table, reading, rows));
      timelines.set(rows, timeline);
      const readings = await readingsOn(table, timeline, column.values(decimalMark));
      const place = all.indexOf(series);
      const source = { ...series, place, role: roles[place] ?? 'ignore', unit, readings };
      await turnUpright(source);
      sources.push(source);
    }
    return sources;
  }
  const read =
    interview.open.length === 0 && (await readInFittingZone(table, order, tools, readSources));
  const counted = read && (await withCountings(read.result, table, interview));
  if (read && counted) {
    const booked = withoutRestatements(counted);
    for (const source of counted) if (!booked.includes(source)) roles[source.place] = 'ignore';
    await book(table, read.reading, booked, tools);
  }

  const cut = (text: string) => text.slice(0, SAMPLE.cellLength);
  return {
    format: 'table',
    sample: table.sample.map((row) => row.slice(0, SAMPLE.columns).map(cut)),
    columns: all.flatMap(({ name }, index) => {
      const role = roles[index];
      return role ? { name: cut(name), role } : [];
    }),
  };
};
