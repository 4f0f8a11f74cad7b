import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasMeasuredData, measuredLog, measuredTotals, rowsOf } from '../testing/measured-data';
import { channelsFor, parseRecording } from './read-recording';
import { recordedPower, replayed } from './recording';

const read = (text: string, timezone?: string) => parseRecording(Buffer.from(text), timezone);

const NOON = Date.parse('2026-06-01T12:00:00Z');
const CLEAN = `start,solar_w,grid_w
2026-06-01T12:00:00Z,4212,-1200.5
2026-06-01T12:15:00Z,0,310
`;

test.each([
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replace('.5', ',5')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a title and empty rows', `Site "A", June\n\n${CLEAN.replaceAll('\n', '\n,,\n\n')}`],
  ['typed column names', CLEAN.replace('start,solar_w,grid_w', ' Start ,"Solar (W)",GRID W')],
  [
    'other columns and order',
    'grid_w,note,start,solar_w\n310,,2026-06-01T12:15Z,0\n-1200.5,x,2026-06-01T12:00Z,4212',
  ],
  ['grouped thousands', CLEAN.replace('4212,-1200.5', '"4,212","−1,200.5 W"')],
  ['offsets', CLEAN.replaceAll('T12', ' 14').replaceAll('Z', '+02:00')],
  ['dotted dates', CLEAN.replaceAll('2026-06-01T', '1.6.2026 ')],
  ['month names', CLEAN.replace('2026-06-01T', '1 Jun 2026 ').replace('2026-06-01', '1-JUN-2026')],
  ['a 12-hour clock', CLEAN.replaceAll(/2026-06-01T(.{8})Z/g, '"June 1, 2026 $1 PM UTC"')],
  ['an accountant’s minus', CLEAN.replace('-1200.5', '(1200.5)')],
  ['units and a total', `${CLEAN.replace('\n', '\n,W,[W]\n')}Total,4212,-890.5`],
  ['a repeated row', `${CLEAN}2026-06-01T12:15:00Z,0,310`],
  ['Unix seconds', 'start,solar_w,grid_w\n1780315200,4212,-1200.5\n1780316100,0,310'],
])('a file with %s is not read differently', async (_, text) => {
  expect(rowsOf(await read(text))).toEqual([
    { startMs: NOON, solarW: [4212], gridW: [-1200.5] },
    { startMs: NOON + 900_000, solarW: [0], gridW: [310] },
  ]);
});

test.each([
  [CLEAN.replaceAll('Z', ''), /line 2: .* has no offset.*--timezone/],
  [CLEAN.replace('2026-06-01T12:15:00Z', '01/06/2026 12:15'), /line 3: .* the day or the month/],
  [CLEAN.replace('2026-06-01T12:15:00Z', '46174.5'), /line 3: .* is not a time like/],
  [CLEAN.replace('12:15:00Z', '12:15+99:00'), /line 3: .* is not a time like/],
  [CLEAN.replace('\n', '\n,kW,kW\n'), /grid_w is in kW/],
  [CLEAN.replace('06-01T12:15', '06-31T12:15'), /line 3: /],
  [CLEAN.replace('4212,-1200.5', '4.212,0'), /line 2: "4.212" could have thousands or decimals/],
  [CLEAN.replace('310', '310,5'), /line 3: 4 values under 3 columns/],
  [CLEAN.replace('310', ''), /line 3: a value is missing/],
  [CLEAN.replace('310', 'low'), /line 3: "low" is not a number/],
  [CLEAN.replace('310', '9e9'), /more than 5 MW/],
  [CLEAN.replace('12:15', '12:00'), /lines 2 and 3 have the same time/],
  [CLEAN.replace('solar_w', 'solar_kw'), /unexpected solar columns/],
  ['start,grid_w\n1780315200,1', /at least two rows/],
  ['', /no rows with a date/],
])('a doubtful file is not guessed at (%#)', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test('a local time is read in the given zone, and a repeated hour by the order of the rows', async () => {
  const local = CLEAN.replaceAll('T12', ' 14').replaceAll('Z', '');
  expect((await read(local, 'Europe/Berlin')).startMs).toBe(NOON);
  const repeated = local.replaceAll('06-01 14', '10-25 02').replace('02:15', '02:00');
  expect([...(await read(repeated, 'Europe/Berlin')).startsMs]).toEqual(
    ['2026-10-25T00:00Z', '2026-10-25T01:00Z'].map(Date.parse),
  );
  const skipped = local.replaceAll('06-01 14', '03-29 02');
  await expect(read(skipped, 'Europe/Berlin')).rejects.toThrow(/line 2: .* skipped/);
});

test.each([
  ['01/06/2026 12:00Z', '13/06/2026 12:00Z'],
  ['6/1/2026 12:00Z', '6/13/2026 12:00Z'],
])('%s is not misread when a later row is %s', async (first, second) => {
  expect((await read(`start,grid_w\n${first},1\n${second},2`)).startMs).toBe(NOON);
});

test('no way of writing numbers changes them silently', async () => {
  const tenths = fc.integer({ min: -9_999_999, max: 9_999_999 }).map((n) => n / 10 + 0.05);
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE');
  await fc.assert(
    fc.asyncProperty(
      tenths,
      fc.integer({ min: 0, max: 4_000_000 }),
      locale,
      async (fraction, whole, tag) => {
        const written = (watts: number) => watts.toLocaleString(tag, { maximumFractionDigits: 2 });
        const text = `start;grid_w\n1780315200;${written(whole)}\n1780315260;${written(fraction)}`;
        const values = rowsOf(await read(text)).map(({ gridW: [watts] }) => watts);
        expect(values).toEqual([whole, Number(fraction.toFixed(2))]);
      },
    ),
    { seed: 1 },
  );
});

test('the meter is no smaller than the recording needs', async () => {
  const kindOf = async (header: string, values: string) =>
    channelsFor(await read(`start,${header}\n1780315200,${values}\n1780315260,${values}`));
  expect(await kindOf('grid_w', '1')).toBe(1);
  expect(await kindOf('grid_r_w,grid_y_w,grid_b_w', '1,2,3')).toBe(3);
  expect(await kindOf('grid_w,solar_w', '1,2')).toBe(6);
});

test('missing rows are not filled in, at any speed of replay', async () => {
  const source = recordedPower(await read(`${CLEAN}2026-06-01T14:00:00Z,0,500`));
  const fast = replayed(source, { sourceStartMs: NOON, startMs: 0, speed: 60 });
  const gridAt = (seconds: number) => fast.spanAt(seconds * 1000).power?.gridW;
  expect([0, 29, 30, 119, 120, 135].map(gridAt)).toEqual([
    [-1200.5],
    [310],
    undefined,
    undefined,
    [500],
    undefined,
  ]);
});

describe.skipIf(!hasMeasuredData)('measured data', () => {
  test('a year of registers does not drift from the rows', async () => {
    const { file, solarWh, importWh, exportWh } = measuredTotals().find(
      ({ from }) => from === '2011-07-01',
    )!;
    expect((await measuredLog(file)).at(-1)).toMatchObject({ solarWh, importWh, exportWh });
  });
});
