import { hasMeasuredData, measuredRows } from '@smart-meter/simulator/testing/measured-data';
import { describe, expect, it } from 'vitest';
import { perPhase } from '@smart-meter/simulator/sources/power-source';
import { reading } from './testing/readings';
import { checkWiring } from './wiring';

/** The harshest reading of a file: each row holds for longer than a fault must persist. */
async function alarmsIn(file: string, solarSign = 1) {
  const rows = await measuredRows(file);
  const withSolar = !file.startsWith('three-phase');
  return rows.flatMap(({ gridW, solarW }) => {
    const solar = withSolar ? perPhase(solarW, 3).map((watts) => solarSign * watts) : undefined;
    const phases = reading([...perPhase(gridW, 3)], solar);
    const samples = [0, 15_000, 30_000].map((atMs) => ({ atMs, phases }));
    const kind = withSolar ? 'solar_6ch' : 'three_phase';
    const faults = checkWiring(samples, { kind, unmeteredSolar: null })!;
    const loadW = phases.reduce((total, row) => total + row.loadW, 0);
    return faults.map((fault) => ({ ...fault, loadW }));
  });
}

describe.skipIf(!hasMeasuredData)('the wiring check at real sites', () => {
  it.each([
    'aargau-business-15min.csv',
    'cyprus-home-30s.csv',
    'sydney-home-30min.csv',
    'three-phase-1s.csv',
    'three-phase-60s.csv',
  ])('raises no false alarm on %s', async (file) => expect(await alarmsIn(file)).toEqual([]));

  it('objects only to the rows of the Dutch home that imply a negative load', async () => {
    const alarms = await alarmsIn('dutch-home-60min.csv');
    expect(alarms.length).toBeGreaterThan(0);
    expect(alarms.filter(({ loadW }) => loadW >= -50)).toEqual([]);
  });

  it('would have found reversed solar clamps in every row of a sunny day', async () => {
    const alarms = await alarmsIn('cyprus-home-30s.csv', -1);
    expect(alarms.filter(({ kind }) => kind === 'solarReversed')).toHaveLength(840);
  });
});
