import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ColumnRole } from '@smart-meter/core/api/imports';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { eachRow } from '@smart-meter/tables/csv-rows';
import { FileError, quoted } from '@smart-meter/tables/file-error';
import { readNumberCell } from '@smart-meter/tables/number-cell';
import { headOf } from '@smart-meter/tables/text-pieces';
import { readTimeCell } from '@smart-meter/tables/time-cell';
import type { Reader } from './reader';
import { isPower, UNIT_SIZE, unitIn } from './units';

/** The market's time, in every state and all year. */
const OFFSET_MS = 10 * HOUR_MS;
const MAX_CHANNELS = 1000;
/** By the first letter of a channel's suffix. The others are reactive energy, volts and the like. */
const ROLES: Record<string, ColumnRole> = { E: 'import', B: 'export' };
const CHANNEL_THEN_DAY = /^\s*"?200"?\s*([,;\t|])[^]*?^\s*"?300"?\s*\1/m;

export const isNem12 = (head: string) => CHANNEL_THEN_DAY.test(head);

interface Day {
  line: number;
  /** NaN where the meter gave none. */
  energyWh: Float64Array;
}

interface Channel {
  nmi: string;
  suffix: string;
  role: ColumnRole;
  /** By their start. A day that comes again is a correction. */
  days: Map<number, Day>;
}

/** A 200 record, which describes the 300 records after it. */
function blockOf(cells: string[], line: number) {
  const [, nmi = '', , , written = '', , , unitCell = '', minutes = ''] = cells;
  const suffix = written.toUpperCase();
  const role = ROLES[suffix.charAt(0)] ?? 'ignore';
  const unit = unitIn(unitCell);
  const count = DAY_MS / (Number(minutes) * MINUTE_MS);
  if (role !== 'ignore' && (!unit || isPower(unit))) {
    throw FileError.at(line, `${quoted(unitCell)} is not a unit of energy`);
  }
  if (role !== 'ignore' && !Number.isInteger(count)) {
    throw FileError.at(line, `${quoted(minutes)} is not an interval's length in minutes`);
  }
  return { nmi, suffix, role, count, unitWh: UNIT_SIZE[unit ?? 'Wh'] };
}

function dayOf(cells: string[], line: number, { count, unitWh }: ReturnType<typeof blockOf>): Day {
  const values = cells.slice(2).map((cell) => readNumberCell(cell)?.value);
  const given = [...values, undefined].indexOf(undefined);
  if (given !== count) {
    throw FileError.at(line, `${given} values, where the 200 record above announces ${count}`);
  }
  const energyWh = Float64Array.from(values.slice(0, count), (value = NaN) => value * unitWh);
  return { line, energyWh: isNull(cells[2 + count]) ? energyWh.fill(NaN) : energyWh };
}

const isNull = (quality = '') => quality.toUpperCase().startsWith('N');

async function channelsOf(bytes: Uint8Array) {
  const channels = new Map<string, Channel>();
  let block: ReturnType<typeof blockOf> | undefined;
  let channel: Channel | undefined;
  let day: Day | undefined;

  await eachRow(bytes, CHANNEL_THEN_DAY.exec(headOf(bytes))?.[1] ?? ',', (cells, line) => {
    const [record, first = '', last, quality] = cells;
    if (record === '200') {
      block = blockOf(cells, line);
      const key = `${block.nmi} ${block.suffix}`;
      channels.set(key, (channel = channels.get(key) ?? { ...block, days: new Map() }));
      if (channels.size > MAX_CHANNELS) throw FileError.at(line, `over ${MAX_CHANNELS} channels`);
      day = undefined;
    } else if (record === '300' && block && block.role !== 'ignore') {
      const date = readTimeCell(first);
      if (!date) throw FileError.at(line, `${quoted(first)} is not a date like 20260601`);
      channel?.days.set(date.dayFirstMs - OFFSET_MS, (day = dayOf(cells, line, block)));
    } else if (record === '400' && isNull(quality)) {
      day?.energyWh.fill(NaN, Number(first) - 1, Number(last));
    }
  });
  return [...channels.values()];
}

/** Australia's Meter Data File Format, for interval meters. */
export const readNem12: Reader = async (bytes, { energy, interview }) => {
  const all = await channelsOf(bytes);
  const nmi = interview.connectionAmong([...new Set(all.map((channel) => channel.nmi))]);
  const channels = all.filter((channel) => channel.nmi === nmi);
  for (const { role, days } of channels) {
    for (const [dayMs, { line, energyWh }] of days) {
      const lengthMs = DAY_MS / energyWh.length;
      energyWh.forEach((value, index) => {
        energy.add(role, dayMs + index * lengthMs, dayMs + (index + 1) * lengthMs, value, line);
      });
      await nextTurn();
    }
  }
  const columns = channels.map(({ suffix, role }) => ({ name: suffix, role }));
  return { format: 'nem12', sample: [], columns };
};
