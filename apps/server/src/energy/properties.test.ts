import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { findWindowProblems, timeOfSlot } from '@smart-meter/core/tariff/windows';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entryAt, msOf } from '../ledger/testing/logs';
import { naiveQuarters, naiveTotals } from './testing/naive-reference';
import { sitesAt } from './testing/site';

const addSite = sitesAt('2027-01-06T12:00Z');

const zone = fc.oneof(
  fc.constantFrom(
    'Europe/Berlin',
    'Australia/Lord_Howe',
    'America/Santiago',
    'Pacific/Chatham',
    'America/Havana',
  ),
  fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
);
const price = fc.stringMatching(/^\d{1,2}(\.\d{1,8})?$/);
const prices = { importPrice: price, exportPrice: price };
const time = fc.nat(95).map(timeOfSlot);
const windows = fc
  .array(fc.record({ days: fc.subarray([1, 2, 3, 4, 5, 6, 7]), from: time, to: time, ...prices }), {
    maxLength: 6,
  })
  .map((all) =>
    all.filter((_, index) => !findWindowProblems(all).some((problem) => problem.index === index)),
  );

const scenario = fc.record({
  // Each start is followed by changes of the clocks and the ends of two months.
  start: fc.constantFrom('2026-02-27', '2026-03-26', '2026-08-30', '2026-09-27').map(msOf),
  zones: fc.tuple(zone, zone),
  tariffs: fc.uniqueArray(fc.record({ day: fc.nat(45), windows, ...prices }), {
    selector: ({ day }) => day,
    minLength: 1,
    maxLength: 4,
  }),
  steps: fc.array(
    fc.tuple(
      fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 1, 2, 5, 9, 40),
      fc.nat(5000),
      fc.nat(5000),
      fc.nat(5000),
    ),
    { minLength: 800, maxLength: 800 },
  ),
  entriesPerMessage: fc.integer({ min: 20, max: 1000 }),
  changesAfter: fc.integer({ min: 1, max: 799 }),
  replayed: fc.nat(100),
});

test('every bucket equals a naive sum, through gaps, replays and changes of zone and tariff', async () => {
  await fc.assert(
    fc.asyncProperty(scenario, async ({ start, zones, steps, changesAfter, ...given }) => {
      const dateAt = (day: number) => new Date(start + day * DAY_MS).toISOString().slice(0, 10);
      const tariffs = given.tariffs.map(({ day, ...tariff }) => ({
        ...tariff,
        effectiveFrom: dateAt(day),
      }));
      let last = entryAt(start);
      const log = steps.map(([quarters, importWh, exportWh, solarWh], index) => {
        last = entryAt(last.ts + quarters * QUARTER_HOUR_MS, {
          importWh: last.importWh + importWh,
          exportWh: last.exportWh + exportWh,
          solarWh: last.solarWh + solarWh,
        });
        return { ...last, seq: index + 1 };
      });

      const site = await addSite({ timezone: zones[0], tariff: tariffs[0] });
      // Random days can export more than their solar. Without a battery, that makes them suspect.
      await site.patch({ battery: true });
      await site.send(log.slice(0, changesAfter), given.entriesPerMessage);
      await site.insights();
      for (const tariff of tariffs.slice(1)) await site.saveTariff(tariff);
      await site.send(
        log.slice(Math.max(0, changesAfter - given.replayed)),
        given.entriesPerMessage,
      );
      await site.patch({ timezone: zones[1] });

      const quarters = naiveQuarters(log, zones[1], tariffs);
      const { lifetime } = await site.insights();
      expect(lifetime).toMatchObject(naiveTotals(quarters));
      for (const register of ['importWh', 'exportWh', 'solarWh'] as const) {
        expect(lifetime[register]).toBe(last[register] - log[0][register]);
      }

      const indexOf = (instant: string) =>
        Math.max(0, (msOf(instant) - log[0].ts) / QUARTER_HOUR_MS);
      const ranges = { month: [-3, 80], day: [-3, 80], hour: [0, 40], quarter_hour: [28, 31] };
      for (const [granularity, days] of Object.entries(ranges)) {
        const [from, to] = days.map(dateAt);
        const { buckets, totals } = await site.buckets(granularity, from, to);
        expect(totals).toEqual(
          naiveTotals(quarters.filter(({ date }) => date >= from && date < to)),
        );
        expect(buckets).toEqual(
          buckets.map((bucket) => {
            const own = quarters.slice(indexOf(bucket.start), indexOf(bucket.end));
            const length = (msOf(bucket.end) - msOf(bucket.start)) / QUARTER_HOUR_MS;
            const quality = own.some(({ isSpread }) => isSpread) ? 'estimated' : 'measured';
            if (own.length < length)
              return { ...bucket, ...naiveTotals(own), coverage: own.length ? 'partial' : 'none' };
            return { ...bucket, ...naiveTotals(own), coverage: quality, date: own[0].date };
          }),
        );
      }
    }),
    { seed: 5, numRuns: 20, endOnFailure: true },
  );
});
