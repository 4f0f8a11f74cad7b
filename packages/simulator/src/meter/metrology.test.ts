import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { defaultMeterConfig, type Channels } from '@smart-meter/core/meter';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../sources/power-source';
import { fixedPower, scriptedPower } from '../sources/scripted';
import { Metrology, type MetrologyOptions } from './metrology';

const JUNE_NOON = Date.parse('2026-06-15T11:00:00Z');

function afterAnHour(channels: Channels, options: Partial<MetrologyOptions>) {
  const identity = { serial: 'TEST', channels };
  const metrology = new Metrology({ identity, historyFrom: JUNE_NOON, ...options }, JUNE_NOON);
  metrology.powerOn(JUNE_NOON + HOUR_MS);
  return metrology.reading()!;
}

test.each([
  ['net', { importWh: 800, exportWh: 0 }],
  ['per_phase', { importWh: 2000, exportWh: 1200 }],
] as const)('%s netting does not count as the other mode does', (netting, registers) => {
  const source = fixedPower({ gridW: [1500, 500, -1200] });
  const config = { ...defaultMeterConfig(3), netting };
  expect(afterAnHour(3, { source, config })).toMatchObject(registers);
});

test('a clamp is flipped before the registers count, not only in readings', () => {
  const source = fixedPower({ gridW: [300, 200, 100] });
  const faults = ['reversed-grid-Y'] as const;
  expect(afterAnHour(3, { source, faults })).toMatchObject({
    grid: [300, -200, 100],
    importWh: 200,
  });
  const config = { invert: [false, true, false], netting: 'net' as const };
  expect(afterAnHour(3, { source, faults, config }).importWh).toBe(600);
});

test('a phase without voltage shows current but no power', () => {
  const source = fixedPower({ gridW: 6900 });
  const { grid, volts, amps } = afterAnHour(3, { source, faults: ['no-voltage-Y'] });
  expect(grid).toEqual([2300, 0, 2300]);
  expect(volts![1]).toBe(0);
  expect(amps![1]).toBeCloseTo(10, 0);
});

test.each([1, 3, 6] as const)(
  'unmetered solar makes a %i-channel load look negative',
  (channels) => {
    const { solarWh, exportWh } = afterAnHour(channels, { faults: ['unmetered-solar'] });
    expect(solarWh).toBe(0);
    expect(exportWh).toBeGreaterThan(0);
  },
);

test('a total is shared among the phases without gaining a watt', () => {
  const { grid, solar } = afterAnHour(6, { source: fixedPower({ gridW: -1000, solarW: 3001 }) });
  expect([sum(grid), sum(solar!)]).toEqual([-1000, 3001]);
});

test('the log does not depend on how often the meter looks', () => {
  const instant = fc.integer({ min: JUNE_NOON, max: JUNE_NOON + DAY_MS });
  const steps = fc.array(
    fc.record({ from: instant, gridW: fc.integer({ min: -9000, max: 9000 }) }),
  );
  fc.assert(
    fc.property(steps, fc.array(instant), fc.boolean(), (script, looks, isHousehold) => {
      const logWith = (instants: number[]) => {
        const source = isHousehold ? undefined : scriptedPower(script);
        const metrology = new Metrology({ identity: { serial: 'TEST', channels: 6 }, source }, 0);
        metrology.powerOn(JUNE_NOON);
        for (const ts of [...instants.sort(), JUNE_NOON + DAY_MS]) metrology.countUpTo(ts);
        return metrology.log.flash.entries;
      };
      expect(logWith(looks)).toEqual(logWith([]));
    }),
    { seed: 1, numRuns: 40 },
  );
});
