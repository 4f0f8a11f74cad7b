import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { dayOf, isoDateOf } from './dates';
import { periodsOf } from './periods';
import { calendarOf } from './zone-calendar';

const labelsOf = (zone: string, date: string) =>
  [...periodsOf(calendarOf(zone), 'hour', { from: dayOf(date), to: dayOf(date) + 1 })].map(
    ({ label }) => label,
  );

test('days around any change of the clocks start and read as Temporal says', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  // Until 2011, some Canadian zones changed their clocks at 00:01, inside a quarter-hour.
  const days = fc.integer({ min: dayOf('2012-01-01'), max: dayOf('2037-01-01') });
  fc.assert(
    fc.property(zones, days, (zone, near) => {
      const start = Temporal.PlainDate.from(isoDateOf(near)).toZonedDateTime(zone);
      const change = start.getTimeZoneTransition('next') ?? start;
      const calendar = calendarOf(zone);
      for (const shift of [-1, 0, 1]) {
        const date = change.toPlainDate().add({ days: shift });
        const first = date.toZonedDateTime(zone);
        const day = dayOf(date.toString());
        expect(calendar.startOf(day) * QUARTER_HOUR_MS).toBe(first.epochMilliseconds);
        expect(calendar.dayAt(first.epochMilliseconds)).toBe(day);
        expect(calendar.dayAt(first.epochMilliseconds - 1)).toBe(day - 1);

        const { start: quarter, slots } = calendar.day(day);
        for (const index of [0, 9, 13, slots.length - 1]) {
          const time = first.add({ minutes: 15 * index });
          expect(slots[index]).toBe(time.hour * 4 + time.minute / 15);
          expect(calendar.offsets.at(quarter + index) * 900e9).toBe(time.offsetNanoseconds);
        }
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a change of the clocks that lasts only for Ramadan is not missed', () => {
  expect(labelsOf('Africa/Casablanca', '2024-03-10')).toHaveLength(25);
  expect(labelsOf('Africa/Casablanca', '2024-04-14')).toHaveLength(23);
});

test('clocks that change at a quarter to the hour still give one bar for each hour', () => {
  const autumn = labelsOf('Pacific/Chatham', '2026-04-05');
  expect([autumn.length, ...autumn.slice(2, 6)]).toEqual([25, '02', '03A', '03B', '04']);
  const spring = labelsOf('Pacific/Chatham', '2026-09-27');
  expect([spring.length, ...spring.slice(1, 4)]).toEqual([23, '01', '02', '04']);
});

test('a midnight that comes twice starts its day the first time', () => {
  expect(labelsOf('America/Havana', '2025-11-02').slice(0, 3)).toEqual(['00A', '00B', '01']);
});

test('a date that a zone skipped has no hours, and takes none from its neighbours', () => {
  const lengths = ['29', '30', '31'].map(
    (day) => labelsOf('Pacific/Apia', `2011-12-${day}`).length,
  );
  expect(lengths).toEqual([24, 0, 24]);
});

test('zones with the same month boundaries but other days of change do not share roll-ups', () => {
  const march2025 = 55 * 12 + 2;
  const signatureOf = (zone: string) => calendarOf(zone).month(march2025).signature;
  expect(signatureOf('Asia/Jerusalem')).not.toBe(signatureOf('Europe/Athens'));
  expect(signatureOf('Europe/Paris')).toBe(signatureOf('Europe/Berlin'));
});
