import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { clockFor } from './instants';
import { readTable } from './read-table';
import { eachSpan, readingsOf } from './spans';

/** Each row as `start/minutes=value`, in UTC. */
async function spansOf(text: string, zone = 'Europe/Berlin') {
  const table = await readTable(Buffer.from(text), 1e6);
  const reading = { clock: clockFor(table, zone) };
  const readings = await readingsOf(table, reading, table.numbers[0]!.values(table.decimalMark));
  const spans: string[] = [];
  await eachSpan(table, reading, readings, (startMs, endMs, value) => {
    spans.push(
      `${new Date(startMs).toISOString().slice(5, 16)}/${(endMs - startMs) / 60_000}=${value}`,
    );
  });
  return spans;
}

test.each([
  ['one column for the time', 'Time,kWh\n2026-06-21 00:00,1.5\n2026-06-21 00:15,2'],
  ['old Mac line ends', 'Time,kWh\r2026-06-21 00:00,1.5\r2026-06-21 00:15,2\r'],
  ['a date and a time', 'Datum;Zeit;kWh\n21.06.26;00:00;1,5\n21.06.26;00:15;2'],
  ['no header', '2026-06-21 00:00,1.5\n2026-06-21 00:15,2'],
  [
    'a title with dates',
    'From,2026-06-21\nRows,2,2026-06-21\n\nTime,kWh,Note\n2026-06-21 00:00,1.5\n2026-06-21 00:15,2',
  ],
  ['a footer', 'Time,kWh\n2026-06-21 00:00,1.5\n2026-06-21 00:15,2\nSumme,3.5\nMade on 2026-07-01'],
  ['a header that says "end"', 'Interval end,kWh\n2026-06-21 00:15,1.5\n2026-06-21 00:30,2'],
  ['a header that says UTC', 'Time (UTC),kWh\n2026-06-20 22:00,1.5\n2026-06-20 22:15,2'],
  ['last minutes', 'Date,Start,End,kWh\n6/21/2026,00:00,00:14,1.5\n6/21/2026,00:15,00:29,2'],
  [
    'the end before the start',
    'To,From,kWh\n2026-06-21 00:15,2026-06-21 00:00,1.5\n2026-06-21 00:30,2026-06-21 00:15,2',
  ],
  [
    'ranges',
    'MTU,kWh\n21.06.2026 00:00 - 21.06.2026 00:15,1.5\n21.06.2026 00:15 - 21.06.2026 00:30,2',
  ],
  [
    'weekdays and a 12-hour clock',
    'Time\tkWh\nSun, Jun 21, 2026 12:00 AM\t1.5\nSun, Jun 21, 2026 12:15 AM\t2',
  ],
])('reads a file with %s', async (_, text) => {
  expect(await spansOf(text)).toEqual(['06-20T22:00/15=1.5', '06-20T22:15/15=2']);
});

const twoDigits = (number: number) => String(number).padStart(2, '0');
const hours = (first: number) => Array.from({ length: 24 }, (_, index) => first + index);

test.each([
  [
    '01:00 to 24:00',
    `Time,kWh\n${hours(1)
      .map((h) => `2026-06-21 ${twoDigits(h)}:00,${h}`)
      .join('\n')}`,
  ],
  [
    'hours 1 to 24',
    `Date,Hour,kWh\n${hours(1)
      .map((h) => `2026-06-21,${h},${h}`)
      .join('\n')}`,
  ],
  [
    'a column for each hour',
    `Day,${hours(0).map((h) => `${h}:00-${h + 1}:00`)}\n2026-06-21,${hours(1)}`,
  ],
])('a day written as %s begins at midnight', async (_, text) => {
  const spans = await spansOf(text);
  expect([spans.length, spans[0], spans[23]]).toEqual([
    24,
    '06-20T22:00/60=1',
    '06-21T21:00/60=24',
  ]);
});

test('days and months follow the calendar of the zone', async () => {
  expect(await spansOf('Day,kWh\n2026-10-25,1\n2026-10-26,2\n2026-10-29,3')).toEqual([
    '10-24T22:00/1500=1',
    '10-25T23:00/1440=2',
    '10-28T23:00/1440=3',
  ]);
  expect(await spansOf('Month,kWh\nFeb 2026,1')).toEqual([`01-31T23:00/${28 * 1440}=1`]);
  const bills = 'From,To,kWh\n2026-01-10,2026-02-09,1\n2026-02-10,2026-03-09,2';
  expect((await spansOf(bills))[0]).toBe(`01-09T23:00/${31 * 1440}=1`);
});

test('a file may change from hours to quarter-hours, and leave the night out', async () => {
  const times = ['08:00', '09:00', '10:00', '11:00', '11:15', '11:30', '11:45', '20:00'];
  const spans = await spansOf(
    `Time,kWh\n${times.map((time) => `2026-06-21 ${time}Z,1`).join('\n')}`,
  );
  expect(spans.map((span) => /\/(\d+)/.exec(span)![1]).join()).toBe('60,60,60,15,15,15,15,15');
});

test('local times give back their instants around any clock change, in either order of rows', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('Europe/Berlin', 'America/St_Johns', 'Australia/Lord_Howe', 'America/Havana'),
      fc.integer({ min: 2015, max: 2025 }),
      fc.constantFrom(1, 7),
      fc.constantFrom(15, 30),
      fc.boolean(),
      async (zone, year, month, minutes, isNewestFirst) => {
        const change = Temporal.PlainDate.from({ year, month, day: 1 })
          .toZonedDateTime(zone)
          .getTimeZoneTransition('next')!;
        const times = Array.from({ length: 21 }, (_, step) =>
          change.add({ minutes: (step - 10) * minutes }),
        );
        const rows = times.map((time, step) => `${time.toPlainDateTime()},${step + 1}`);
        if (isNewestFirst) rows.reverse();
        expect(await spansOf(`Start,Wh\n${rows.join('\n')}`, zone)).toEqual(
          times.map(
            (time, step) => `${time.toInstant().toString().slice(5, 16)}/${minutes}=${step + 1}`,
          ),
        );
      },
    ),
    { seed: 1, numRuns: 40 },
  ));

const LONG = `Time,kWh\n${'2026-06-21 00:00,1\n'.repeat(300)}`;

test.each([
  ['Time,kWh\n21/06/2026,1\n06/22/2026,1', /line 3: .* the other way round/],
  ['Time,kWh\n2026-06-21,1\n,2\n2026-06-23,1', /line 3: "" is not a time/],
  ['Time,kWh\n2026-06-21,1\n2026-06-21,2', /lines 2 and 3 have the same time/],
  ['Time,kWh\n2026-06-21,900 Wh\n2026-06-22,1.2 kWh', /line 3: .* is not in Wh/],
  ['Time,kWh\n1999-06-21,1', /before 2000/],
  [`${LONG}"2026-06-22,1\n2026-06-23,1`, /a quote is left open/],
  [`${LONG}"${'x'.repeat(500_000)}`, /line 302: the row does not end/],
  [`${LONG}${','.repeat(500)}`, /over 400 columns/],
  ['PK\u0003\u0004\0\0', /not UTF-8 text/],
])('says why a file cannot be read (%#)', async (text, message) => {
  await expect(spansOf(text)).rejects.toThrow(message);
});

test('refuses more cells than the caller has room for', async () => {
  await expect(readTable(Buffer.from(LONG), 100)).rejects.toThrow(/line 52: .* cells/);
});
