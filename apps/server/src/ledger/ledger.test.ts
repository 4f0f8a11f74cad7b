import { HOUR_MS, QUARTER_HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, BOUNDS, cutAt, START, successive, take } from './testing/ledger-run';
import { entryAt } from './testing/logs';

const seeded = { seed: 5, numRuns: 1500 };

describe('register faults, wherever the log is cut', () => {
  test.each([
    ['a drop to zero', [5_000_000, 0, 5_000_200], 200],
    ['a small step back', [80_400, 80_500, 80_400, 80_600], 200],
    ['all bits set', [1000, 4_294_967_295, 1400], 400],
    ['a flipped bit below the power limit', [1000, 66_736, 1400, 1800, 2200], 1200],
    ['a drop to zero whose return is below the power limit', [900_000, 0, 900_200, 900_400], 400],
    ['a new epoch', [900_000, [0, 2], [2000, 2]], 2000],
    ['a new epoch that starts high', [300_000, [7_000_000, 2], [7_002_000, 2]], 2000],
    ['a restart without a new epoch', [900_000, 0, 2000, 4000, 6000], 6000],
    ['three bad entries in a row', [900_000, 0, 0, 0, 900_400], 400],
    ['a wrong epoch on one entry', [1000, [0, 7], 1400, 1800], 800],
    ['a bad entry shortly before a new epoch', [1000, 1200, 66_736, 1600, [0, 2], [50, 2]], 650],
    ['a bad entry shortly after a new epoch', [1000, [0, 2], [66_736, 2], [400, 2]], 400],
  ])('%s neither costs nor adds energy', (_, values, energyWh) => {
    const log = successive(values);
    for (let cuts = 0; cuts < 2 ** log.length; cuts++) {
      expect(take(cutAt(log, (index) => Boolean((cuts >> index) & 1))).total.importWh).toBe(
        energyWh,
      );
    }
  });

  test('a dip in one register does not cost the energy of the others', () => {
    const log = [1000, 999, 1000].map((importWh, index) => ({
      ...at(index * 15, importWh),
      solarWh: index * 900,
    }));
    expect(take([log]).total).toMatchObject({ importWh: 0, solarWh: 1800 });
  });

  test('skipping a bad entry does not blur the good ones before it', () => {
    expect(take([successive([100, 110, 130, 0, 190, 200])]).periods(5)).toEqual([
      [10, 'measured'],
      [20, 'measured'],
      [30, 'estimated'],
      [30, 'estimated'],
      [10, 'measured'],
    ]);
  });

  test('the time in which registers restarted is not shown as zero use', () => {
    expect(take([successive([0, 100, [0, 2], [50, 2]])]).periods(3)).toEqual([
      [100, 'measured'],
      [0, 'none'],
      [50, 'measured'],
    ]);
  });

  test('two interleaved counters do not grow the tail without end', () => {
    const log = successive(Array.from({ length: 300 }, (_, n) => (n % 8 < 4 ? n : 1e9 + n)));
    for (let length = 1; length <= log.length; length += 7) {
      expect(take([log.slice(0, length)]).ledger!.tail.length).toBeLessThanOrEqual(16);
    }
  });
});

describe('time', () => {
  test('four silent hours do not become one spike', () => {
    expect(take([[at(0, 0), at(240, 8000)]]).periods(4, 4)).toEqual(
      Array(4).fill([2000, 'estimated']),
    );
  });

  test('a power cut gets none of the energy used after it', () => {
    const hours = take([[at(0, 500), at(180, 500), at(240, 1500)]]).periods(4, 4);
    expect(hours.map(([importWh]) => importWh)).toEqual([0, 0, 0, 1000]);
  });

  test('a boot entry inside a quarter-hour leaves it measured', () => {
    expect(take([[at(0, 0), at(7, 30), at(15, 100)]]).periods(1)).toEqual([[100, 'measured']]);
  });

  test('a stamp one second late does not turn measured energy into an estimate', () => {
    const log = successive([0, 9000, 9100]).map((entry) => ({ ...entry, ts: entry.ts + 1000 }));
    expect(take([log]).periods(2)).toEqual([
      [9000, 'measured'],
      [100, 'measured'],
    ]);
  });

  test('the first and the last quarter-hour are partial when entries cover only part of them', () => {
    expect(take([[at(5, 0), at(15, 10), at(20, 15)]]).periods(3)).toEqual([
      [10, 'partial'],
      [5, 'partial'],
      [0, 'none'],
    ]);
  });

  test.each([
    ['before 2000', 0],
    ['over 5 minutes ahead', BOUNDS.now + 5 * MINUTE_MS + 1],
    ['like the one before', START],
    ['before the one before', START - HOUR_MS],
  ])('the energy of an entry dated %s appears with the next good one', (_, ts) => {
    expect(take([[at(0, 0), { ...at(15, 10), ts }, at(30, 200)]]).periods(2)).toEqual(
      Array(2).fill([100, 'estimated']),
    );
  });

  test('a new epoch that begins without a clock loses no energy', () => {
    const log = [
      at(0, 900),
      { ...at(5, 0, 2), ts: 0 },
      { ...at(15, 40, 2), ts: 9 },
      at(30, 100, 2),
    ];
    expect(take([log]).total.importWh).toBe(100);
  });

  test('nothing from before the meter was added is counted', () => {
    const { total, ledger } = take([successive([0, 100, 300, 700])], {
      ...BOUNDS,
      notBefore: START + 1,
    });
    expect([total.importWh, ledger!.startedAt]).toEqual([600, START + QUARTER_HOUR_MS]);
  });
});

describe('properties', () => {
  const rise = fc.oneof(fc.nat(3), fc.nat(3000));
  const goodLog = fc
    .array(fc.tuple(fc.constantFrom(15, 15, 15, 1, 7, 50, 130), rise, rise, rise), {
      minLength: 3,
      maxLength: 25,
    })
    .map((steps) => {
      let last = entryAt(START, { importWh: 900_000, exportWh: 40, solarWh: 5_000_000 });
      return steps.map(
        ([minutes, importWh, exportWh, solarWh]) =>
          (last = entryAt(last.ts + minutes * MINUTE_MS, {
            importWh: last.importWh + importWh,
            exportWh: last.exportWh + exportWh,
            solarWh: last.solarWh + solarWh,
          })),
      );
    });
  const error = fc.oneof(
    fc.integer({ min: -5, max: 5 }),
    fc.integer({ min: -1e5, max: 1e5 }),
    fc.integer(),
  );
  const damage = fc.record(
    {
      importWh: error,
      exportWh: error,
      solarWh: error,
      epoch: fc.nat(2),
      ts: fc.constantFrom(-1e7, 1e13),
    },
    { requiredKeys: [] },
  );
  const damaged = (entry: any, errors: object) => ({
    ...entry,
    ...Object.fromEntries(
      Object.entries(errors).map(([key, by]) => [key, Math.max(0, entry[key] + by)]),
    ),
  });

  test('one bad entry between good ones never costs or adds energy', () => {
    fc.assert(
      fc.property(goodLog, fc.nat(), damage, (log, position, errors) => {
        const index = 1 + (position % (log.length - 2));
        const [first, last] = [log[0], log.at(-1)!];
        expect(take([log.with(index, damaged(log[index], errors))]).total).toMatchObject({
          importWh: last.importWh - first.importWh,
          exportWh: last.exportWh - first.exportWh,
          solarWh: last.solarWh - first.solarWh,
        });
      }),
      seeded,
    );
  });

  test('no cut of any log changes a byte of the result', () => {
    const perEntry = <Value>(value: fc.Arbitrary<Value>) =>
      fc.array(value, { minLength: 25, maxLength: 25 });
    fc.assert(
      fc.property(
        goodLog,
        perEntry(fc.oneof(fc.constant({}), damage)),
        perEntry(fc.boolean()),
        (good, errors, cuts) => {
          const log = good.map((entry, index) => damaged(entry, errors[index]));
          const [whole, cut] = [take([log]), take(cutAt(log, (index) => cuts[index]))];
          expect(cut.series.bytes.equals(whole.series.bytes)).toBe(true);
          expect(cut.setAside).toEqual(whole.setAside);
          expect(cut.ledger).toEqual(whole.ledger);
        },
      ),
      seeded,
    );
  });
});
