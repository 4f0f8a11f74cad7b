import { DAY_MS, HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Entry } from './entries';
import { startedAtOf } from './ledger';
import { UNKNOWN_SOLAR } from './quarter-series';
import { at, cutAt, START, successive, take } from './testing/ledger-run';

const DAY = 96;
/** The entry after which things go wrong. */
const FAULT = 2 * DAY;
const BOUNDS = { notBefore: 0, now: START + 100 * DAY_MS };

/** A home that imports 250 Wh each quarter-hour, and whose register reads `atFaultWh` after two days. */
const home = (entries: number, atFaultWh = 650_000) =>
  successive(Array.from({ length: FAULT + entries + 1 }, (_, n) => atFaultWh + 250 * (n - FAULT)));

/** Changes the register of the `count` entries after the fault. */
const wrongFor = (log: Entry[], count: number, wrong: (wh: number, nth: number) => number) =>
  log.map((entry, n) =>
    n > FAULT && n <= FAULT + count
      ? { ...entry, importWh: wrong(entry.importWh!, n - FAULT) }
      : entry,
  );

/** The same whether the log comes whole, or entry by entry from shortly before the fault. */
function taken(log: Entry[]) {
  const whole = take([log], BOUNDS);
  const isCut = (index: number) =>
    (index > FAULT - 5 && index < FAULT + 12) || index > log.length - 12;
  const cut = take(cutAt(log, isCut), BOUNDS);
  expect(cut.series.bytes.equals(whole.series.bytes)).toBe(true);
  expect([cut.ledger, cut.setAside]).toEqual([whole.ledger, whole.setAside]);
  return whole;
}

describe.each([
  ['as soon as they are back', 0],
  ['when that is settled', 8],
])('registers that come back are bridged, %s', (_, more) => {
  test.each([
    ['0 for five entries', 650_000, 5, () => 0],
    ['0 for five entries on a new meter', 48_000, 5, () => 0],
    ['0 for two days at 14 MWh', 14_000_000, 2 * DAY, () => 0],
    ['0 for longer than the meter had counted', 48_000, 5 * DAY, () => 0],
    ['0 for 89 days', 14_000_000, 89 * DAY, () => 0],
    ['500 kWh too high for five entries', 650_000, 5, (wh: number) => wh + 500_000],
    ['10 kWh too high for two days', 650_000, 2 * DAY, (wh: number) => wh + 10_000],
    ['10 kWh too low for two days', 650_000, 2 * DAY, (wh: number) => wh - 10_000],
    ['all bits set for a day', 650_000, DAY, () => 2 ** 32 - 1],
    ['wild for 30 entries', 650_000, 30, (_: number, nth: number) => (nth * 2654435761) % 2 ** 32],
    ['standing still for a day', 650_000, DAY, () => 650_000],
  ])('%s', (_, atFaultWh, count, wrong) => {
    const { sum, total, setAside } = taken(
      wrongFor(home(count + 1 + more, atFaultWh), count, wrong),
    );
    expect(sum(FAULT, count + 1)).toMatchObject({
      importWh: 250 * (count + 1),
      coverage: 'estimated',
    });
    expect(sum(FAULT + count, 1).importWh).toBe(250);
    expect(sum(0, FAULT - 3).coverage).toBe('measured');
    expect([total.importWh, setAside]).toEqual([250 * (FAULT + count + 1 + more), []]);
  });

  test.each([3, 12])('four zeros and %i hours of silence', (hours) => {
    const log = wrongFor(home(5 + 4 * hours + more, 12_000_000), 4, () => 0);
    const { total, setAside } = taken(log.toSpliced(FAULT + 5, 4 * hours));
    expect([total.importWh, setAside]).toEqual([250 * (log.length - 1), []]);
  });

  test('another epoch for a day', () => {
    const log = home(DAY + 1 + more).map((entry, n) =>
      n > FAULT && n <= FAULT + DAY ? { ...entry, epoch: 9, importWh: 0 } : entry,
    );
    expect(taken(log).total.importWh).toBe(250 * (log.length - 1));
  });
});

describe('a lasting jump', () => {
  test.each([738_000, 65_536, 4_000_000_000])('of %i Wh is set aside', (jumpWh) => {
    const { sum, total, setAside } = taken(wrongFor(home(10), 10, (wh) => wh + jumpWh));
    expect(sum(FAULT, 1)).toMatchObject({ importWh: 250, coverage: 'estimated' });
    expect(sum(FAULT + 1, 9).coverage).toBe('measured');
    expect(total.importWh).toBe(250 * (FAULT + 10));
    expect(setAside).toMatchObject([
      { fromMs: START + 2 * DAY_MS, importWh: jumpWh, isCounted: 0 },
    ]);
  });

  test('does not make room for a second one', () => {
    const log = wrongFor(home(2 * DAY), 2 * DAY, (wh, nth) => wh + 65_536 * (nth > DAY ? 2 : 1));
    expect(taken(log).setAside).toHaveLength(2);
  });

  test('in one register leaves the others counted', () => {
    const log = wrongFor(home(6), 6, (wh) => wh + 738_000);
    const { total } = taken(log.map((entry, n) => ({ ...entry, solarWh: n * n })));
    expect(total.solarWh).toBe((FAULT + 6) ** 2);
  });

  test.each([
    [[0, 1_000_000], 1, 0],
    [[0, 1_000_000, 1_000_250, 1_000_500, 1_000_750, 1_001_000, 1_001_250], 1, 1250],
    [[0, 0, 0, 90_000, 90_250, 90_500, 90_750, 91_000, 91_250], 3, 1250],
  ])('from the zeros that a log begins with starts the history: %j', (values, first, energyWh) => {
    for (const isCut of [() => false, () => true]) {
      const { ledger, total, setAside, sum } = take(cutAt(successive(values), isCut));
      expect(startedAtOf(ledger!)).toBe(START + first * QUARTER_HOUR_MS);
      expect([total.importWh, setAside, sum(0, first).coverage]).toEqual([energyWh, [], 'none']);
    }
  });
});

describe('real energy counts', () => {
  function expectAllMeasured(rises: number[]) {
    let register = 3_000_000;
    const { sum, setAside } = taken(successive([0, ...rises].map((wh) => (register += wh))));
    const importWh = register - 3_000_000;
    expect([sum(0, rises.length), setAside]).toMatchObject([
      { importWh, coverage: 'measured' },
      [],
    ]);
  }
  const steady = (quarters: number, wh: number) => Array<number>(quarters).fill(wh);

  test.each([
    ['a sauna', [...steady(FAULT, 250), 5250, ...steady(8, 250)]],
    ['a workshop’s 400 kW', [...steady(7 * DAY, 500), 100_000, 100_000, ...steady(8, 500)]],
    [
      'the same, off the clock',
      [...steady(7 * DAY, 500), 34_000, 100_000, 66_000, ...steady(8, 500)],
    ],
    ['a factory from its first entry', steady(10, 1_000_000)],
    [
      'a sauna in a cottage that stood empty',
      [...steady(FAULT, 250), ...steady(7 * DAY, 0), 5000, 250],
    ],
  ])('%s', (_, rises) => expectAllMeasured(rises));

  test('registers that restarted are not bridged when they pass their old value', () => {
    const log = wrongFor(
      home(3 * DAY, 50_000),
      3 * DAY,
      (_, nth) => 250 * nth + (nth > 190 ? 5000 : 0),
    );
    const { total, sum } = taken(log);
    expect(total.importWh).toBe(250 * (5 * DAY - 1) + 5000);
    expect(sum(FAULT + 1, 3 * DAY - 1).coverage).toBe('measured');
  });

  test('one old value after a restart does not rewrite the days since', () => {
    const restarted = wrongFor(home(DAY), DAY, (_, nth) => 250 * nth);
    const log = restarted.with(-6, { ...restarted.at(-6)!, importWh: 673_000 });
    expect(taken(log).sum(FAULT + 1, DAY - 8).coverage).toBe('measured');
  });

  test('a power cut is a measured zero, and the energy before it stays there', () => {
    const boot = { ...at(180, 600), offAt: START + 20 * MINUTE_MS };
    expect(take([[at(0, 0), at(15, 500), boot, at(195, 900)]]).periods(13)).toEqual([
      [500, 'measured'],
      [100, 'measured'],
      ...Array(10).fill([0, 'measured']),
      [300, 'measured'],
    ]);
  });

  test('what a reversed clamp counted does not cancel the consumption after its flip', () => {
    const flip = { ...at(10, 0), exportWh: 200 };
    const log = [at(0, 0), flip, { ...flip, ...at(12, 40), exportWh: 200 }];
    expect(take(cutAt(log, () => true)).total.consumedWh).toBe(40);
  });
});

describe('a wrong clock', () => {
  const late = (count: number, byMs: number) =>
    home(DAY).map((entry, n) =>
      n > FAULT && n <= FAULT + count ? { ...entry, ts: entry.ts + byMs } : entry,
    );

  test.each([1, 2, 20])('costs only the %i entries that it dated 36 hours late', (count) => {
    const { sum, total } = taken(late(count, 36 * HOUR_MS));
    expect(sum(FAULT, count + 1)).toMatchObject({
      importWh: 250 * (count + 1),
      coverage: 'estimated',
    });
    expect(sum(FAULT + count + 1, DAY - count - 1).coverage).toBe('measured');
    expect(total.importWh).toBe(250 * (FAULT + DAY));
  });

  test('that falls into an old silence takes nothing back', () => {
    const log = home(DAY).toSpliced(FAULT - 20, 12);
    const { sum } = taken(log.with(-4, { ...log.at(-4)!, ts: log[FAULT - 21].ts + MINUTE_MS }));
    expect(sum(FAULT, DAY - 5).coverage).toBe('measured');
  });
});

test('a register that cannot be read is unknown, and tells its energy when it can again', () => {
  const log = home(DAY).map((entry, n) => ({
    ...entry,
    solarWh: n > FAULT && n < FAULT + 50 ? null : 9 * n,
  }));
  const { sum, series, setAside } = taken(log);
  expect(sum(FAULT, 50)).toMatchObject({ importWh: 12_500, solarWh: 0, coverage: 'measured' });
  expect(series.flags(series.start + FAULT + 49) & UNKNOWN_SOLAR).toBeTruthy();
  expect(setAside).toMatchObject([{ cause: 'solarWh', solarWh: 450, isCounted: 1 }]);
});

test('a fault of any length and size that ends neither costs nor adds energy', () => {
  const rises = fc.array(fc.integer({ min: 50, max: 900 }), { minLength: 120, maxLength: 120 });
  const size = fc.integer({ min: 30_000, max: 9_000_000 });
  const wrongValue = fc.oneof(
    fc.constant(() => 0),
    size.map((by) => (wh: number) => wh + by),
    size.map((by) => (wh: number) => wh - by),
    size.map((by) => () => 11_000_000 + by),
  );
  const span = fc.tuple(fc.integer({ min: 10, max: 40 }), fc.integer({ min: 1, max: 70 }));
  fc.assert(
    fc.property(rises, span, wrongValue, fc.nat(9), (steps, [first, count], wrong, cut) => {
      let register = 10_000_000;
      const values = steps.map((wh) => (register += wh));
      const log = successive(
        values.map((wh, n) => (n >= first && n < first + count ? wrong(wh) : wh)),
      );
      const { total, setAside } = take(cutAt(log, (index) => index % (cut + 1) === 0));
      expect([total.importWh, setAside]).toEqual([register - values[0], []]);
    }),
    { seed: 8, numRuns: 300 },
  );
});
