import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readFile } from './read-file';
import { csvOf, greenButtonOf } from './testing/files';

const SITE = { timezone: 'Europe/Berlin', now: Date.parse('2026-07-01T00:00Z') };
const JUNE = '2026-06-21T00:00Z';

const read = (text: string, answers = {}) => readFile(Buffer.from(text), answers, SITE);

/** Import, export and solar Wh. */
async function totalsOf(text: string, answers = {}) {
  const { layer, questions } = await read(text, answers);
  expect(questions).toEqual([]);
  const { importWh, exportWh, solarWh } = layer!;
  return [importWh, exportWh, solarWh].map(
    (each) => each?.wh.reduce((sum, wh) => sum + wh, 0) ?? null,
  );
}
const askedOf = async (text: string, answers = {}) =>
  (await read(text, answers)).questions.map(({ id }) => id);

const hourly = (header: string, cells: (row: number) => unknown, count = 24) =>
  csvOf(header, JUNE, 60, count, cells);
const register = (values: unknown[]) => hourly('Import Wh', (row) => values[row], values.length);
const rising = (count: number, from: number) =>
  Array.from({ length: count }, (_, row) => from + row * 100);

describe('a table', () => {
  test.each([
    ['energy', 'Import (kWh),Feed-in (Wh),PV kWh', '0.5,200,1', [12_000, 4800, 24_000]],
    ['mean power', 'Purchased (kW),solar_w', '0.5,100', [12_000, null, 2400]],
    ['a unit in two words', 'Import K Wh', '0.5', [12_000, null, null]],
    ['rates that add up', 'Import T1 Wh,Import T2 Wh', '100,50', [3600, null, null]],
    [
      'rates and their total',
      'Import day Wh,Import night Wh,Import total Wh',
      '100,50,150',
      [3600, null, null],
    ],
    [
      'energy beside power and money',
      'importWh,Import W,Import cost,L1 max W',
      '100,999,0.3,5',
      [2400, null, null],
    ],
    ['solar below zero', 'Solar Wh', '-50', [null, null, 1200]],
    ['OBIS codes', 'Buy 1.8.0 Wh,Buy 1.8.1 Wh,Buy 1.8.2 Wh', '3,2,1', [72, null, null]],
    ['a day’s total', 'Buy peak Wh,Buy off-peak Wh,Buy day total Wh', '1,2,3', [72, null, null]],
    ['a price', 'Import Wh,Export rate (p/kWh),Feed-in (AUD)', '1,15,2', [24, null, null]],
    ['the weather', 'Import Wh,Solar (W/m2),Yield (kWh/kWp)', '1,800,2', [24, null, null]],
    ['its interval in a header', 'Import 60 min (watt-hours)', '1', [24, null, null]],
    ['what was returned', 'Electricity 1 Wh,Electricity 1 Returned Wh', '1,2', [24, 48, null]],
    ['export below zero', 'Import Wh,Export Wh', '100,-50', [2400, 1200, null]],
    [
      'consumption in place of import',
      'Solar Wh,Export Wh,Load Wh',
      '500,300,250',
      [1200, 7200, 12_000],
    ],
  ])('with %s needs no question', async (_, header, cells, totals) => {
    expect(await totalsOf(hourly(header, () => cells))).toEqual(totals);
  });

  test('with a row for each quantity takes a blank beside a value as zero', async () => {
    const rows = [
      '00:00;Offtake Day;0,5',
      '00:00;Injection Day;',
      '00:15;Offtake Night;0,25',
      '00:15;Injection Night;',
    ];
    const text = `Date;Time;Register;Volume;Unit\n${rows.map((row) => `21/06/2026;${row};kWh`).join('\n')}`;
    expect(await totalsOf(text)).toEqual([750, 0, null]);
  });

  test('with a row for each quantity keeps them apart where they share no time', async () => {
    const text = hourly('Kind,Wh', (row) => (row < 8 ? 'Import,100' : 'Export,10'));
    expect(await totalsOf(text)).toEqual([800, 160, null]);
    expect((await read(text)).layer!.exportWh!.wh).toHaveLength(24);
  });

  test('with a column for each date is read across', async () => {
    const text = `entity_id,type,unit,2026-06-20T22:00:00.000Z,2026-06-21T22:00:00.000Z
      sensor.in,grid_consumption,kWh,5,4
      sensor.paid,grid_consumption_cost,EUR,2,1
      sensor.out,grid_return,kWh,8,7
      sensor.fridge,device_consumption,kWh,2,1
      ,calculated_solar_to_grid,kWh,8,7`;
    expect(await totalsOf(text)).toEqual([9000, 15_000, null]);
  });

  test('whose solar is blank at night keeps the night’s import, but invents no afternoon', async () => {
    const solarAt = (row: number) => (row > 36 ? 0 : Math.max(0, 6 - Math.abs((row % 24) - 12)));
    const text = hourly('PV Wh,Export Wh,Load Wh', (row) => `${solarAt(row) || ''},0,100`, 48);
    expect(await totalsOf(text)).toEqual([37 * 100 - 57, 0, 57]);
  });

  test.each([
    ['days that are written in UTC', csvOf('Import W', JUNE, 1440, 2, () => 1), 48],
    [
      'end times in a repeated hour',
      `Date,Start,End,Import W\n${[1, 2, 2, 3].map((hour) => `2025-10-26,0${hour}:00,0${hour}:59,1`).join('\n')}`,
      4,
    ],
  ])('of mean power with %s gives each row its true length', async (_, text, importWh) => {
    expect(await totalsOf(text)).toEqual([importWh, null, null]);
  });

  test.each([
    ['Solar to home Wh,To grid Wh', {}, ['column_1']],
    ['Import Wh,Controlled load Wh,Export Wh', {}, ['column_2']],
    ['Import T1 Wh,Import L1 Wh', {}, ['column_1', 'column_2']],
    ['Total yield Wh,Day yield Wh', {}, ['column_1', 'column_2']],
    ['Consumption Wh,Generation Wh', { column_1: 'import' }, ['column_2']],
  ])('with %s asks before it counts', async (header, answers, asked) => {
    const text = hourly(header, () => header.split(',').fill('1'));
    expect(await askedOf(text, answers)).toEqual(asked);
  });

  test('counts a quantity once that it gives as register, energy and power', async () => {
    const text = hourly('Stand Wh,Ertrag Wh,Leistung W', (row) => [
      5e6 + row * 5,
      row % 2 ? 4 : 6,
      5,
    ]);
    const answers = { column_1: 'solar', column_2: 'solar', column_3: 'solar' };
    expect(await totalsOf(text, answers)).toEqual([null, null, 120]);
  });

  test('leaves out a row of totals that is dated from the first row to the last', async () => {
    const rows = ['01,2026-06-02,5', '02,2026-06-03,4', '01,2026-06-03,9'];
    const text = `From,To,Import Wh\n${rows.map((row) => `2026-06-${row}`).join('\n')}`;
    expect(await totalsOf(text)).toEqual([9, null, null]);
  });

  test('does not take notes beside named columns for the names of rows', async () => {
    const text = hourly(
      'Import Wh,Marks',
      (row) => `1,${row % 2 ? 'imported' : 'unknown:exportWh'}`,
    );
    expect(await totalsOf(text)).toEqual([24, null, null]);
  });

  test('takes an answer over what a header seems to say', async () => {
    const text = hourly('Generation Wh', () => 1);
    expect(await totalsOf(text, { column_1: 'export' })).toEqual([null, 24, null]);
  });

  test.each([
    ['a register that begins with zeros', [0, 0, 0, ...rising(25, 5e5)], 2400],
    [
      'a register that is too high for a while',
      [...rising(21, 5e6), 6e6, 6e6, '', 5e6 + 2400],
      2400,
    ],
    ['a counter that begins anew once', [...rising(12, 0), ...rising(14, 0)], 2400],
    ['registers', rising(25, 5e6), 2400],
    ['a register that reads 0 for a while', [...rising(22, 5e6), 0, 0, 5e6 + 2400], 2400],
    ['a register with a spike', [...rising(23, 5e6), 9e6, 5e6 + 2400], 2400],
    ['a register with blanks', [...rising(23, 5e6), '', 5e6 + 2400], 2400],
    ['a new meter', [...rising(13, 5e6), ...rising(13, 40)], 2400],
  ])('with %s gives their differences', async (_, values, importWh) => {
    expect(await totalsOf(register(values))).toEqual([importWh, null, null]);
  });

  test('with a counter that starts anew each day gives each day’s last count', async () => {
    const text = hourly('Yield today Wh', (row) => (row % 24) * 100, 72);
    expect(await totalsOf(text)).toEqual([null, null, 3 * 2300]);
  });

  test('keeps its total to the Wh, at any interval and from any minute', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(1, 5, 10, 15, 20, 30, 60, 360, 1440),
        fc.integer({ min: 0, max: 59 }),
        fc.array(fc.integer({ min: 0, max: 9999 }), { minLength: 1, maxLength: 40 }),
        async (minutes, minute, random) => {
          const tenths = [7, 3, 5, 1, ...random.flatMap((value) => [value, 0])];
          const start = `2026-01-05T01:${String(minute).padStart(2, '0')}Z`;
          const text = csvOf(
            'Import Wh',
            start,
            minutes,
            tenths.length,
            (row) => tenths[row]! / 10,
          );
          const [importWh] = await totalsOf(text);
          expect(Math.abs(importWh! - tenths.reduce((a, b) => a + b) / 10)).toBeLessThan(0.51);
        },
      ),
      { seed: 1, numRuns: 40 },
    ));

  test('in another language is asked about, column by column', async () => {
    const text = hourly('Bezug,Einspeisung,Außen', () => '0.5,0.25,17');
    expect(await askedOf(text)).toEqual(['column_1', 'column_2', 'column_3', 'unit']);
    const answers = { column_1: 'import', column_2: 'export', column_3: 'ignore', unit: 'kWh' };
    expect(await totalsOf(text, answers)).toEqual([12_000, 6000, null]);
    await expect(read(text, { unit: 'MJ' })).rejects.toThrow('unit: expected one of kWh');
  });

  test.each([
    [
      'date_order',
      'Time,Import Wh\n03/06/2026 00:00,5\n03/06/2026 01:00,4',
      'month_first',
      [9, null, null],
    ],
    [
      'decimal_mark',
      'Day;Import Wh\n2026-06-01;9.500\n2026-06-02;4.250',
      'thousands',
      [13_750, null, null],
    ],
    [
      'counting',
      'Month,PV kWh\n2026-01,100\n2026-02,200\n2026-03,400',
      'per_row',
      [null, null, 700_000],
    ],
    [
      'clock',
      'Start,Import Wh\n2026-03-29 01:00,5\n2026-03-29 02:00,4',
      'standard_time',
      [9, null, null],
    ],
    ['column_1', hourly('Net Wh', (row) => (row % 2 ? 100 : -50)), 'net', [1200, 600, null]],
  ])('that leaves the %s in doubt is not guessed at', async (id, text, answer, totals) => {
    expect(await askedOf(text)).toEqual([id]);
    expect(await totalsOf(text, { [id]: answer })).toEqual(totals);
  });

  test('of consumption alone is import only if there was no solar', async () => {
    const text = hourly('Usage Wh', () => 100);
    expect(await askedOf(text, { column_1: 'consumption' })).toEqual(['had_solar']);
    expect(await totalsOf(text, { column_1: 'consumption', had_solar: 'no' })).toEqual([
      2400, 0, 0,
    ]);
    await expect(read(text, { column_1: 'consumption', had_solar: 'yes' })).rejects.toThrow(
      'Add the solar',
    );
  });

  test.each([
    [hourly('Import Wh', (row) => (row === 3 ? -5 : row % 2)), /line 5: import cannot be negative/],
    [hourly('Import kWh', () => 6000), /line 2: .* 5 MW/],
    [csvOf('Import Wh', '2026-08-01T00:00Z', 60, 3, () => 1), /line 2: .* in the future/],
    [hourly('Gas m³', () => 1), /no import, export or solar/],
    [' \n', /empty/],
  ])('that cannot be right says why (%#)', async (text, message) => {
    await expect(read(text)).rejects.toThrow(message);
  });
});

describe('NEM12', () => {
  const channel = (nmi: string, suffix: string, unit = 'KWH') =>
    `200,${nmi},E1B1,1,${suffix},N1,M1,${unit},30,`;
  const day = (value: number, quality = 'A') =>
    `300,20260115,${Array(48).fill(value)},${quality},,,,`;
  const file = (...rows: string[]) =>
    ['100,NEM12,202602010000,MDP,RET', ...rows, '900'].join('\r\n');

  test('is ten hours ahead of UTC in summer too, and adds up a meter’s channels', async () => {
    const text = file(
      channel('A', 'E1'),
      day(0.5),
      channel('A', 'E2', 'Wh'),
      day(100),
      channel('A', 'B1'),
      day(1),
      channel('A', 'Q1', 'kVArh'),
      day(9),
    );
    expect(await totalsOf(text)).toEqual([28_800, 48_000, null]);
    expect((await read(text)).layer!.importWh!.starts[0]! * 900_000).toBe(
      Date.parse('2026-01-14T14:00Z'),
    );
  });

  test('takes a day’s correction, and leaves out intervals without data', async () => {
    const text = file(channel('A', 'E1'), day(5), day(1, 'V'), '400,1,8,N,,', '400,9,48,A,,');
    expect((await read(text)).layer!.importWh!.wh).toEqual(new Uint32Array(40).fill(1000));
  });

  test('asks which connection is meant, and refuses a day of the wrong length', async () => {
    const text = file(channel('A', 'E1'), day(1), channel('B', 'E1'), day(2));
    expect(await askedOf(text)).toEqual(['connection']);
    expect(await totalsOf(text, { connection: 'B' })).toEqual([96_000, null, null]);
    await expect(read(text.replace(',30,', ',15,'))).rejects.toThrow('line 3: 48 values');
  });
});

describe('Green Button', () => {
  const START = Date.parse(JUNE) / 1000;
  const hours = [0, 1].map((hour) => [START + hour * 3600, 3600, 500]);

  test('gives each direction in its own unit, and leaves gas and coarser copies out', async () => {
    const text = greenButtonOf(
      { type: { uom: 72, flowDirection: 1 }, readings: hours },
      { type: { uom: 72, flowDirection: 1 }, readings: [[START, 7200, 1000]] },
      { type: { uom: 72, flowDirection: 19, powerOfTenMultiplier: -1 }, readings: hours },
      { type: { uom: 169, flowDirection: 1 }, readings: hours, usagePoint: 'gas' },
    );
    expect(await totalsOf(text)).toEqual([1000, 100, null]);
  });

  test('keeps the day after a short one that is given as 24 hours', async () => {
    const readings = [0, 23, 47].map((hour) => [START + hour * 3600, 86_400, 500]);
    expect(await totalsOf(greenButtonOf({ type: { uom: 72 }, readings }))).toEqual([
      1500,
      null,
      null,
    ]);
  });

  test('keeps the export of a home whose net is given as forward', async () => {
    const readings = [
      [START, 3600, 500],
      [START + 3600, 3600, -200],
    ];
    expect(await totalsOf(greenButtonOf({ type: { uom: 72 }, readings }))).toEqual([
      500,
      200,
      null,
    ]);
  });

  test.each([
    ['<!DOCTYPE feed [<!ENTITY a "b">]><feed>&a;</feed>', /DOCTYPE or entities/],
    ['<feed>&a;</feed>', /damaged: undefined entity/],
    ['<a>'.repeat(100_000), /at most 32 levels/],
    ['<feed><entry>', /damaged/],
    ['<html></html>', /no Green Button readings/],
  ])('is refused with its cause (%#)', async (text, message) => {
    await expect(read(text)).rejects.toThrow(message);
  });
});
