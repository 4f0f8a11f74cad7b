import { tariffInputSchema } from '@smart-meter/core/api/tariffs';
import { DAY_MS, HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sitesAt } from '../energy/testing/site';
import { logOf, msOf } from '../ledger/testing/logs';
import { sumOf } from './testing/cycles';
import { naiveBills, type Quarter } from './testing/naive-bills';

const addSite = sitesAt('2027-01-06T12:00Z');
const RUNS = 20;
/** Both hemispheres change their clocks in these weeks. */
const START = '2026-03-10T06:00Z';
const DAYS = 45;
const RANGE = ['2026-03-01', '2026-04-25'] as const;

const decimal = (min: number, max: number, places: number) =>
  fc.integer({ min, max }).map((units) => (units / 10 ** places).toFixed(places));
const price = decimal(100, 6000, 4);
const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { freq: 2, nil: undefined });
const few = <Value>(value: fc.Arbitrary<Value>) => fc.array(value, { maxLength: 2 });
const days = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const hour = fc.constantFrom('00:00', '06:00', '11:00', '15:00', '22:00');
const season = maybe(
  fc.constantFrom({ from: '11-01', to: '04-01' }, { from: '03-25', to: '04-12' }),
);
const tiers = fc
  .subarray(['3', '8.5', '100', '260'], { maxLength: 2 })
  .chain((limits) =>
    fc.tuple(
      ...limits.map((aboveKWh) =>
        fc.record({ aboveKWh: fc.constant(aboveKWh), importPrice: price }),
      ),
    ),
  );

const common = {
  currency: fc.constant('EUR'),
  importPrice: price,
  exportPrice: price,
  standingChargePerDay: price,
  cycle: maybe(
    fc.record({ months: fc.constantFrom(1, 2), from: fc.constantFrom('2025-01-31', '2025-02-17') }),
  ),
  holidays: fc.subarray(['2026-03-17', '2026-04-03', '2026-04-06']),
  offset: fc.constantFrom('none', 'hour', 'cycle', 'gross'),
  surplus: fc.constantFrom('paid', 'banked', 'credited'),
  yearStarts: maybe(fc.constantFrom('04-01', '04-20')),
  demand: few(
    fc.record({
      pricePerKW: price,
      minutes: fc.constantFrom(15, 30, 60),
      peaks: fc.constantFrom(1, 3),
      per: fc.constantFrom('cycle', 'month', 'day'),
      days: maybe(days),
    }),
  ),
  fixedCharge: maybe(decimal(100, 2000, 2)),
  minimumCharge: maybe(decimal(100, 6000, 2)),
  taxes: few(
    fc.record({
      name: fc.constant('Tax'),
      percent: decimal(1, 2500, 2),
      on: fc.constantFrom('energy', 'all', 'net'),
    }),
  ),
};
const windowsWith = (windowTiers: fc.Arbitrary<unknown>) =>
  few(
    fc.record({
      days,
      from: hour,
      to: hour,
      season,
      importPrice: price,
      exportPrice: maybe(price),
      tiers: windowTiers,
    }),
  );
const none = fc.constant([]);
const tariffs = fc
  .oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        ...common,
        tiers,
        tierRule: fc.constantFrom('per_cycle', 'per_day', 'whole'),
        windows: windowsWith(tiers),
        exportTiers: fc.array(fc.record({ aboveKWh: fc.constant('4'), exportPrice: price }), {
          maxLength: 1,
        }),
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({
        ...common,
        windows: windowsWith(none),
        exportTiers: none,
        dynamic: fc.record({
          series: fc.constant('market'),
          importFactor: decimal(90, 130, 2),
          importAdder: price,
          exportFactor: decimal(50, 100, 2),
          exportAdder: decimal(-200, 200, 4),
        }),
      }),
    },
  )
  .filter((tariff) => tariffInputSchema.safeParse(tariff).success);

const cases = fc.record({
  tariff: tariffs,
  timezone: fc.constantFrom('Europe/Berlin', 'Australia/Sydney', 'Asia/Kolkata'),
  changeOn: fc.constantFrom('2026-03-20', '2026-04-01', '2026-04-09', '2026-12-01'),
  solarWh: fc.integer({ min: 200, max: 900 }),
  seed: fc.integer({ min: 1, max: 1e6 }),
});
type Case = typeof cases extends fc.Arbitrary<infer Value> ? Value : never;

const FACTOR = 1.5;
const repriced = (tariff: object) =>
  JSON.parse(JSON.stringify(tariff), (name, value) =>
    /Price$|Charge|pricePerKW/.test(name) ? new Big(value).times(FACTOR).toFixed() : value,
  );

/** The first ten days have no market prices. */
const marketPriceAt = (ms: number) =>
  ms < msOf(START) + 10 * DAY_MS
    ? undefined
    : (((Math.floor(ms / HOUR_MS) * 37) % 300) - 60) / 1000;

function siteOf({ timezone, solarWh, seed }: Case) {
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone: timezone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const quarters: Quarter[] = [];
  const log = logOf(START, msOf(START) + DAYS * DAY_MS, (start) => {
    const [date, time] = clock.format(start).split(' ');
    const solar = time >= '09:00' && time < '17:00' ? Math.round(random() * solarWh) : 0;
    const [load, both] = [Math.round(random() * 250), solar > 20 && random() < 0.2 ? 20 : 0];
    const flows = {
      importWh: Math.max(0, load - solar) + both,
      exportWh: Math.max(0, solar - load) + both,
      solarWh: solar,
    };
    const hour = start.getTime() - (+time.slice(3) / 15) * QUARTER_HOUR_MS;
    const [importKWh, exportKWh, solarKWh] = Object.values(flows).map((wh) => wh / 1000);
    quarters.push({
      date,
      time,
      hour,
      importKWh,
      exportKWh,
      solarKWh,
      marketPrice: marketPriceAt(hour),
    });
    return flows;
  });
  return { quarters, log };
}

test('bills equal a naive reference, their lines and days sum to them, and an outage changes nothing', async () => {
  const property = fc.asyncProperty(cases, async (given) => {
    const { tariff, timezone, changeOn } = given;
    const { quarters, log } = siteOf(given);
    const site = await addSite({ timezone });
    const hours = [...new Set(quarters.map(({ hour }) => hour))].filter(
      (ms) => marketPriceAt(ms) !== undefined,
    );
    if ('dynamic' in tariff) {
      await site.uploadSeries(
        site.meter.id,
        new Date(hours[0]).toISOString(),
        hours.map((ms) => marketPriceAt(ms)!),
      );
      tariff.dynamic.series = site.meter.id as 'market';
    }
    await site.saveTariff({ ...tariff, effectiveFrom: 'start' });
    await site.saveTariff({ ...repriced(tariff), effectiveFrom: changeOn });

    // The meter falls silent in mid-March, bills are read, and then it sends all that it has kept.
    await site.send(log.slice(0, 500));
    await site.bills(...RANGE);
    await site.send(log.slice(500));
    const bills = await site.bills(...RANGE);

    const change = { changeOn, factor: FACTOR };
    const [right, rightWithout] = [true, false].map((hasSolar) =>
      naiveBills(tariff, change, quarters, hasSolar),
    );
    expect(bills.map(({ from, to }) => [from, to])).toEqual(
      right.map(({ from, to }) => [from, to]),
    );
    for (const [index, bill] of bills.entries()) {
      expect(+bill.total).toBeCloseTo(right[index].total, 7);
      expect(+bill.withoutSolar!).toBeCloseTo(rightWithout[index].total, 7);
      expect(+bill.bankedKWh).toBeCloseTo(right[index].bankKWh, 7);
      expect(+bill.credit).toBeCloseTo(right[index].credit, 7);
      expect(sumOf(bill.lines.map(({ amount }) => amount))).toBe(bill.total);
      expect(await site.bills(bill.from, bill.to)).toEqual([bill]);

      const { buckets, totals } = await site.buckets('day', bill.from, bill.to);
      const traded = bill.lines.filter(({ kind }) => kind === 'energy' || kind === 'export');
      expect(sumOf(buckets.map(({ savings }) => savings))).toBe(bill.savings);
      expect(new Big(totals.cost!).minus(totals.earnings!).toFixed()).toBe(
        sumOf(traded.map(({ amount }) => amount)),
      );
    }

    const byDay = (await site.buckets('day', '2026-03-29', '2026-04-06')).totals;
    expect((await site.buckets('quarter_hour', '2026-03-29', '2026-04-06')).totals).toEqual(byDay);
    expect(await site.summary('2026-03-29', '2026-04-06')).toMatchObject(byDay);
    const lifetime = (await site.insights()).lifetime;
    expect(lifetime.savings).toBe(
      sumOf((await site.bills('2026-01-01')).map(({ savings }) => savings)),
    );

    const unchanged = await site.write('post', 'what-if', { from: RANGE[0], to: RANGE[1] });
    expect(unchanged).toMatchObject({
      bills,
      saves: '0',
      actual: sumOf(bills.map(({ total }) => total)),
    });
    await site.user.delete(site.path);
    await site.user.delete(`/price-series/${site.meter.id}`);
  });
  await fc.assert(property, { seed: 13, numRuns: RUNS, endOnFailure: true });
});
