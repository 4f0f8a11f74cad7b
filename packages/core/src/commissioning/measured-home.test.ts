import { perPhase } from '@smart-meter/simulator/sources/power-source';
import { hasMeasuredData, measuredRows } from '@smart-meter/simulator/testing/measured-data';
import { expect, test } from 'vitest';
import { toFrame } from '../frame';
import { PHASES } from '../meter';
import { advanceRound, NEW_ROUND } from './kettle-test';

const ROUND_SECONDS = 120;
/** How long a person takes to reach the switch. */
const WALK_SECONDS = 8;

/** One round on top of what a real home used, second by second. */
function roundOver(rows: number[][], kettlePhase: number, gain: number) {
  let round = NEW_ROUND;
  let [isOn, waited] = [false, 0];
  for (const row of rows) {
    if (round.stage === (isOn ? 'switch_off' : 'switch_on') && ++waited > WALK_SECONDS) {
      [isOn, waited] = [!isOn, 0];
    }
    const grid = row.map((watts, at) => gain * (watts + (isOn && at === kettlePhase ? 2000 : 0)));
    round = advanceRound(round, toFrame('m', 0, { grid, vars: [0, 0, 0] }).phases);
  }
  return round.stage === 'done' && round.verdict.kind === 'seen' ? round.verdict : undefined;
}

test.skipIf(!hasMeasuredData)(
  'in a real home, nearly every round has a verdict, and none is wrong',
  async () => {
    const rows = (await measuredRows('three-phase-1s.csv')).map(({ gridW }) => [
      ...perPhase(gridW, 3),
    ]);
    let [rounds, verdicts] = [0, 0];
    for (let start = 0; start + ROUND_SECONDS <= rows.length; start += 5) {
      for (const [at, phase] of PHASES.entries()) {
        for (const gain of [1, -1]) {
          const verdict = roundOver(rows.slice(start, start + ROUND_SECONDS), at, gain);
          rounds++;
          if (!verdict) continue;
          verdicts++;
          expect(verdict).toMatchObject({ phase, fit: { conductor: 'own', isReversed: gain < 0 } });
        }
      }
    }
    expect(verdicts / rounds).toBeGreaterThan(0.9);
  },
);
