import { describe, expect, it } from 'vitest';
import { figuresOf, type PhasePower } from './figures';
import { formatKw } from './kilowatts';
import { reading } from './testing/readings';
import { channelsToFlip, checkWiring, flipChannels, type Site } from './wiring';

const solarSite: Site = { kind: 'solar_6ch', unmeteredSolar: null };
const plainSite = (unmeteredSolar: boolean | null): Site => ({
  kind: 'three_phase',
  unmeteredSolar,
});
const held = (phases: PhasePower[], seconds = 60, from = 0) =>
  Array.from({ length: seconds }, (_, second) => ({ atMs: (from + second) * 1000, phases }));

describe('on a solar meter', () => {
  const reversedB = reading([-300, -300, -300], [800, 800, -800]);
  const right = reading([-300, -300, -300], [800, 800, 800]);

  it('names the reversed solar clamp, not the negative load that follows, and fixes it', () => {
    const faults = checkWiring(held(reversedB), solarSite)!;
    expect(faults).toEqual([{ kind: 'solarReversed', phases: ['B'] }]);

    const invert = flipChannels(Array(6).fill(false), channelsToFlip(faults[0]!));
    expect(invert).toEqual([false, false, false, false, false, true]);
    const solar = [800, 800, -800].map((watts, index) => (invert[3 + index] ? -watts : watts));
    expect(formatKw(figuresOf(reading([0, 0, 0], solar)).solarW)).toBe('2.40');
  });

  it('gives no verdict before 30 s, or across a silence', () => {
    expect(checkWiring(held(reversedB, 29), solarSite)).toBeNull();
    expect(checkWiring([...held(reversedB), ...held(reversedB, 5, 90)], solarSite)).toBeNull();
    expect(checkWiring([], solarSite)).toBeNull();
  });

  it('ignores a fault that does not persist', () => {
    expect(checkWiring([...held(right), ...held(reversedB, 25, 60)], solarSite)).toEqual([]);
  });

  it('stops offering a flip as soon as the clamp reads right', () => {
    expect(checkWiring([...held(reversedB), ...held(right, 1, 60)], solarSite)).toEqual([]);
  });

  it('finds all three solar clamps reversed, as one fault', () => {
    expect(checkWiring(held(reading([0, 0, 0], [-300, -300, -300])), solarSite)).toEqual([
      { kind: 'solarReversed', phases: ['R', 'Y', 'B'] },
    ]);
  });

  it('does not mistake a large inverter on standby for a reversed clamp', () => {
    expect(checkWiring(held(reading([20, 200, 200], [-90, -90, -90])), solarSite)).toEqual([]);
  });

  it('offers no flip for a negative load in sunshine, where the cause is not known', () => {
    const faults = checkWiring(held(reading([-1300, 0, 0], [1000, 0, 0])), solarSite)!;
    expect(faults).toEqual([{ kind: 'negativeLoad', phases: ['R'] }]);
    expect(channelsToFlip(faults[0]!)).toEqual([]);
  });

  it('blames the grid clamp for an export in the dark', () => {
    const [fault] = checkWiring(held(reading([200, -400, 100], [-5, -5, -5])), solarSite)!;
    expect(fault).toEqual({ kind: 'gridReversed', phases: ['Y'] });
    expect(channelsToFlip(fault!)).toEqual([1]);
  });
});

describe('on a meter without solar', () => {
  const exporting = held(reading([1500, 500, -1200]));

  it('asks about solar before it suggests a flip', () => {
    const faults = checkWiring(exporting, plainSite(null))!;
    expect(faults).toEqual([{ kind: 'unexplainedExport', phases: ['B'] }]);
    expect(channelsToFlip(faults[0]!)).toEqual([]);
  });

  it('suggests the flip once the site is known to have no solar', () => {
    expect(checkWiring(exporting, plainSite(false))!.map(channelsToFlip)).toEqual([[2]]);
  });

  it('never suggests it on a site with solar', () => {
    expect(checkWiring(exporting, plainSite(true))).toEqual([]);
  });

  it('finds a phase without voltage, and accepts 120 V', () => {
    const samples = held(reading([300, 0, 200], undefined, [120, 0.4, 121]));
    expect(checkWiring(samples, plainSite(null))).toEqual([{ kind: 'noVoltage', phases: ['Y'] }]);
  });
});

it('flips a flipped clamp back', () => {
  expect(flipChannels([true, false, false], [0, 2])).toEqual([false, false, true]);
});
