import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toFrame } from '../frame';
import { channelOf, PHASES, type Phase } from '../meter';
import { fitOfSolarClamp, isRight } from './clamp-fit';
import { cureOf, phaseOfFit } from './cure';
import { advanceRound, endUnseen, NEW_ROUND, type Round } from './kettle-test';

type Load = [watts: number, vars: number];
const QUIET: Load[] = [
  [300, 90],
  [150, 60],
  [420, 110],
];

/** Three clamps as they were fitted, and the settings that the meter applies to them. */
const board = (fitted = {}) => ({
  conductors: [0, 1, 2],
  gains: [1, 1, 1],
  rotation: 1,
  sendsVars: true,
  invert: [false, false, false],
  phaseOf: [...PHASES] as Phase[],
  ...fitted,
});
type Board = ReturnType<typeof board>;

function read(site: Board, loads: Load[], solarW = 0) {
  const rows = PHASES.map((phase, index) => {
    const channel = site.phaseOf.indexOf(phase);
    const conductor = site.conductors[channel]!;
    const [watts, vars] = loads[conductor]!;
    const lag = (site.rotation * (conductor - index) * 2 * Math.PI) / 3;
    const angle = Math.atan2(vars, watts - solarW) + lag;
    const size = Math.hypot(watts - solarW, vars) * site.gains[channel]!;
    const signed = site.invert[channel] ? -size : size;
    return [signed * Math.cos(angle), signed * Math.sin(angle), Math.abs(size) / 230];
  });
  const column = (at: number) => rows.map((row) => row[at]!);
  return toFrame('m', 0, {
    grid: column(0),
    solar: [solarW, solarW, solarW],
    vars: site.sendsVars ? column(1) : undefined,
    amps: column(2),
    volts: [230, 230, 230],
  }).phases;
}

const plus = (loads: Load[], conductor: number, [watts, vars]: Load = [2000, 0]) =>
  loads.map(([w, q], at): Load => (at === conductor ? [w + watts, q + vars] : [w, q]));

/** Each level is held for four readings. */
const play = (...levels: ReturnType<typeof read>[]) =>
  levels.flatMap((level) => [level, level, level, level]).reduce(advanceRound, NEW_ROUND);

const verdictOf = (round: Round) => (round.stage === 'done' ? round.verdict : round.stage);
const boil = (site: Board, conductor: number, loads = QUIET, heater?: Load) =>
  verdictOf(play(...[loads, plus(loads, conductor, heater), loads].map((at) => read(site, at))));

describe.each([true, false])('with signed reactive power: %s', (sendsVars) => {
  const site = (fitted = {}) => board({ sendsVars, ...fitted });

  test('a clamp that is right, or reversed', () => {
    const own = { kind: 'seen', phase: 'Y', sizeVA: expect.closeTo(2000) };
    expect(boil(site(), 1)).toEqual({ ...own, fit: { conductor: 'own', isReversed: false } });
    expect(boil(site({ gains: [1, -1, 1] }), 1)).toEqual({
      ...own,
      fit: { conductor: 'own', isReversed: true },
    });
  });

  test('swapped clamps read minus half the power, and are never taken for reversed', () => {
    expect(boil(site({ conductors: [0, 2, 1] }), 2)).toMatchObject({
      phase: 'Y',
      fit: { conductor: sendsVars ? 'next' : 'other', isReversed: false },
    });
  });

  test('a swapped clamp that somebody has flipped does not pass', () => {
    const flipped = site({ conductors: [0, 2, 1], invert: [false, true, true] });
    expect(boil(flipped, 2)).toMatchObject({ fit: { isReversed: true } });
  });

  test('a clamp that reads no current while the heater is on is unplugged', () => {
    const unplugged = site({ gains: [1, 0, 1] });
    const round = play(read(unplugged, QUIET), read(unplugged, plus(QUIET, 1)));
    expect(verdictOf(endUnseen(round, PHASES))).toEqual({ kind: 'unplugged', phases: ['Y'] });
  });

  test('a motor proves nothing', () => {
    expect(boil(site(), 0, QUIET, [1600, 1100])).toEqual({ kind: 'doubt', doubt: 'unclear' });
  });
});

test('an oven that goes off before the kettle goes on does not make a clamp look reversed', () => {
  const levels = [plus(QUIET, 0, [3200, 0]), QUIET, plus(QUIET, 0)];
  const round = play(...levels.map((loads) => read(board(), loads)));
  expect(verdictOf(round)).toEqual({ kind: 'doubt', doubt: 'unclear' });
});

test('a cloud is no step, and the test works while the site exports', () => {
  const under = (solarW: number, loads = QUIET) => read(board(), loads, solarW);
  expect(verdictOf(play(under(2500), under(600), under(2500)))).toBe('switch_on');
  const round = play(under(600), under(2500), under(2500, plus(QUIET, 2)), under(2500));
  expect(verdictOf(round)).toMatchObject({ phase: 'B', fit: { isReversed: false } });
});

test('two clamps on one conductor, no step and no amps each say why there is no verdict', () => {
  expect(boil(board({ conductors: [0, 0, 2] }), 0)).toMatchObject({ doubt: 'several' });
  const quiet = play(read(board(), QUIET));
  expect(verdictOf(endUnseen(quiet, PHASES))).toMatchObject({ doubt: 'unseen' });
  expect(verdictOf(endUnseen(NEW_ROUND, PHASES))).toMatchObject({ doubt: 'unsteady' });
  const wattsOnly = (grid: number[]) => toFrame('m', 0, { grid }).phases;
  expect(verdictOf(play(wattsOnly([1, 2, 3])))).toMatchObject({ doubt: 'not_reported' });
  const singlePhase = play(wattsOnly([-100]), wattsOnly([-2100]), wattsOnly([-100]));
  expect(verdictOf(singlePhase)).toMatchObject({ fit: { isReversed: true } });
});

test('solar clamps are judged only in sunshine', () => {
  const row = { phase: 'R', gridW: 0, loadW: 0 } as const;
  expect(fitOfSolarClamp({ ...row, solarW: -120, solarVar: -300 })).toBeUndefined();
  expect(isRight(fitOfSolarClamp({ ...row, solarW: 900, solarVar: -430 })!)).toBe(true);
  expect(fitOfSolarClamp({ ...row, solarW: -900 })).toEqual({ conductor: 'own', isReversed: true });
  expect(fitOfSolarClamp({ ...row, solarW: -500, solarVar: 866 })?.conductor).toBe('next');
});

test('the cures put any fitting of three clamps right, whichever way the supply rotates', () => {
  const load = fc.tuple(fc.integer({ min: -3000, max: 4000 }), fc.integer({ min: 0, max: 900 }));
  const fitting = fc.record({
    conductors: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
    gains: fc.array(fc.constantFrom(1, -1), { minLength: 3, maxLength: 3 }),
    rotation: fc.constantFrom(1, -1),
  });
  const cured = fc.property(fitting, fc.tuple(load, load, load), (fitted, loads) => {
    const site = board(fitted);
    for (const conductor of [0, 1, 2]) {
      const ruledOut = PHASES.slice(0, conductor);
      for (let rounds = 1; ; rounds++) {
        const verdict = boil(site, conductor, loads);
        if (typeof verdict === 'string' || verdict.kind !== 'seen') throw new Error('no verdict');
        if (isRight(verdict.fit)) break;
        expect(rounds).toBeLessThan(3);
        const { phase, fit } = verdict;
        const to = phaseOfFit(phase, fit, ruledOut)!;
        ruledOut.push(phase);
        for (const { channel, invert, phaseOf } of cureOf(site, 'grid', { phase, to, ...fit })) {
          site.invert[channel] = invert ?? site.invert[channel]!;
          site.phaseOf[channel] = phaseOf ?? site.phaseOf[channel]!;
        }
      }
    }
    const conductors = PHASES.map(
      (phase) => site.conductors[channelOf(site.phaseOf, 'grid', phase)],
    );
    expect(conductors).toEqual([0, 1, 2]);
    read(site, loads).forEach((row, at) => expect(row.gridW).toBeCloseTo(loads[at]![0]));
  });
  fc.assert(cured, { seed: 15, numRuns: 300 });
});
