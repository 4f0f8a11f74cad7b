import type { ColumnRole } from '@smart-meter/core/api/imports';
import { SECOND_MS } from '@smart-meter/core/clock';
import { FileError } from '@smart-meter/tables/file-error';
import { inTurns } from '@smart-meter/tables/instants';
import { entriesOf, type Entry, type IntervalReading } from './green-button-feed';
import type { Reader } from './reader';

// The codes of the ESPI schema.
const WATT_HOURS = 72;
const ELECTRICITY = [0, 1, 2];
const RUNNING_TOTALS = [1, 2, 3, 9];
const DIRECTIONS: Record<number, { name: string; role: ColumnRole }> = {
  0: { name: 'Forward', role: 'import' },
  1: { name: 'Forward', role: 'import' },
  4: { name: 'Net', role: 'net' },
  19: { name: 'Reverse', role: 'export' },
};

export const isXml = (head: string) => head.trimStart().startsWith('<');

/** Each block of electric energy, with what its links say about it. */
function blocksOf(entries: Entry[]) {
  const all = (resource: Entry['resource']) => entries.filter((each) => each.resource === resource);
  const types = new Map(all('ReadingType').map((type) => [type.self, type]));
  const [onlyType] = types.size === 1 ? types.values() : [];
  const meterReadings = new Map(all('MeterReading').map((each) => [each.self, each]));

  return all('IntervalBlock').flatMap(({ self, up, readings }) => {
    const [owner = ''] = (up || self).split('/IntervalBlock');
    const linked = meterReadings.get(owner)?.related.find((href) => types.has(href));
    const type = linked === undefined ? onlyType : types.get(linked);
    if (!type) {
      throw FileError.at(readings[0]?.line, 'no ReadingType says what these readings measure');
    }
    const { uom, commodity = 0, flowDirection = 1, accumulationBehaviour = 0 } = type.fields;
    const direction = DIRECTIONS[flowDirection];
    if (uom !== WATT_HOURS || !ELECTRICITY.includes(commodity) || !direction) return [];
    if (RUNNING_TOTALS.includes(accumulationBehaviour)) return [];
    const unitWh = 10 ** (type.fields.powerOfTenMultiplier ?? 0);
    for (const reading of readings) reading.value *= unitWh;
    return { ...direction, usagePoint: /UsagePoint\/([^/]+)/.exec(owner)?.[1] ?? '', readings };
  });
}

/** North America's Green Button XML. Its times are UTC. */
export const readGreenButton: Reader = async (bytes, { energy, interview }) => {
  const all = blocksOf(await entriesOf(bytes));
  if (all.length === 0)
    throw new FileError('this XML has no Green Button readings of electric energy');
  const usagePoint = interview.connectionAmong([...new Set(all.map((block) => block.usagePoint))]);
  const blocks = all.filter((block) => block.usagePoint === usagePoint);
  const columns = [...new Map(blocks.map(({ name, role }) => [role, { name, role }])).values()];

  for (const { role } of columns) {
    const readings = blocks.flatMap((block) => (block.role === role ? block.readings : []));
    // A feed may give the same time by quarter-hour and by day. The finest counts.
    readings.sort((one, other) => one.start - other.start || one.duration - other.duration);
    // Some utilities give a solar home's net as forward.
    const meant = role === 'import' && readings.some(({ value }) => value < 0) ? 'net' : role;
    let [countedFrom, countedUntil] = [-Infinity, -Infinity];
    await inTurns(readings.length, (index) => {
      const { start, duration, value, line } = readings[index] as IntervalReading;
      // Some feeds give every day 24 hours, so the day after a short one overlaps it a little.
      if (start + duration / 2 < countedUntil || start <= countedFrom) return;
      const from = Math.max(start, countedUntil);
      [countedFrom, countedUntil] = [start, start + duration];
      const energyWh = role === 'export' ? Math.abs(value) : value;
      energy.add(meant, from * SECOND_MS, countedUntil * SECOND_MS, energyWh, line);
    });
  }
  return { format: 'green_button', sample: [], columns };
};
