import type { SolarDay } from './solar-day';

/** The best day of a spell must be under this share of the site's norm. */
export const LOW = 0.75;
/** Weather alone keeps the best day that low for less than three weeks. */
const LONGEST_DULL_SPELL = 21;
export const NORM_DAYS = 30;
const FEWEST_NORM_DAYS = 14;
const YEAR = 365;
/** How far around the same dates last year is compared. */
const SEASON_DAYS = 20;
/** So many days are enough where a cloudless sky, last year or the other phases can tell. */
const ENOUGH = { clearDays: 2, againstLastYear: 14, againstPhases: 3 };

export const DAYS_FOR_A_VERDICT = LONGEST_DULL_SPELL + FEWEST_NORM_DAYS;
const LONGEST_SPELL = LONGEST_DULL_SPELL + 7;
/** How far back the rules look: as a rule, and when `needsLastYear` or a loss is open. */
export const LOOK_BACK = {
  usual: LONGEST_SPELL + NORM_DAYS,
  long: YEAR + LONGEST_SPELL + SEASON_DAYS,
};

type Score = 'peak' | 'shoulder';

/** Held while the finding is open, or the loss would become the norm. */
export interface SolarLoss {
  firstDay: number;
  /** A score of the day, or the index of the phase that fell behind the others. */
  by: Score | number;
  /** That score before the loss, or the phase's usual ratio to the strongest other. */
  norm: number;
  lostShare: number;
}

export const between = <Day extends { day: number }>(
  days: readonly Day[],
  from: number,
  to: number,
) => days.filter(({ day }) => day >= from && day < to);

export function percentile(values: readonly number[], share: number) {
  const sorted = [...values].sort((one, other) => one - other);
  return sorted[Math.round(share * (sorted.length - 1))] ?? 0;
}

const scoresOf = (days: readonly SolarDay[], by: Score) => days.map((day) => day[by]);
const bestOf = (days: readonly SolarDay[], by: Score) => Math.max(0, ...scoresOf(days, by));
const normOf = (days: readonly SolarDay[], by: Score) => percentile(scoresOf(days, by), 0.93);

/** The best of the last days against the norm before them; undefined without enough history. */
export function ratioToNorm(days: readonly SolarDay[], today: number, length = LONGEST_DULL_SPELL) {
  const firstDay = today + 1 - length;
  const spell = between(days, firstDay, today + 1);
  const before = between(days, firstDay - NORM_DAYS, firstDay);
  if (before.length < FEWEST_NORM_DAYS || spell.length < 0.7 * length) return undefined;
  return bestOf(spell, 'peak') / normOf(before, 'peak');
}

export const needsLastYear = (days: readonly SolarDay[], today: number) =>
  (ratioToNorm(days, today, ENOUGH.againstLastYear) ?? 1) < LOW;

/** `days` are in order, and leave out those that were not wholly measured, or made nothing. */
export function findLoss(days: readonly SolarDay[], today: number): SolarLoss | undefined {
  const recent = between(days, today - LOOK_BACK.usual, today + 1);
  for (let length = LONGEST_SPELL; length >= ENOUGH.clearDays; length--) {
    const firstDay = today + 1 - length;
    const spell = between(recent, firstDay, today + 1);
    const before = between(recent, firstDay - NORM_DAYS, firstDay);
    if (before.length < FEWEST_NORM_DAYS || spell.length < 0.7 * length) continue;
    const isLong = length >= LONGEST_DULL_SPELL;
    // An inverter that clips hides a loss in its peak. Clouds move the shoulders more, though.
    const clips = isLong && before.filter(({ isClipped }) => isClipped).length >= 3;
    for (const by of clips ? (['peak', 'shoulder'] as const) : (['peak'] as const)) {
      const best = bestOf(spell, by);
      if (best >= LOW * bestOf(before, by)) continue;
      const norm = normOf(before, by);
      if (best >= LOW * norm) continue;
      if (
        isLong ||
        isSeenClearly(spell, before) ||
        isWorseThanLastYear(days, today, length, best)
      ) {
        return { firstDay, by, norm, lostShare: 1 - best / norm };
      }
    }
  }
  return findLaggingPhase(recent, today);
}

/** Cloudless days that are low cannot be put down to the weather. */
function isSeenClearly(spell: readonly SolarDay[], before: readonly SolarDay[]) {
  const best = bestOf(spell, 'peak');
  // An even overcast is smooth too, but far darker.
  const floor = 0.4 * normOf(before, 'peak');
  const clearDays = spell.filter(({ isClear, peak }) => isClear && peak > floor);
  // Bright cloud edges lift a peak above a clear day's, so like is compared with like.
  const clearBefore = scoresOf(
    before.filter(({ isClear, peak }) => isClear && peak > best),
    'peak',
  );
  const isBelowClearDays = clearBefore.length === 0 || best < LOW * percentile(clearBefore, 0.5);
  return clearDays.length >= ENOUGH.clearDays && isBelowClearDays;
}

function isWorseThanLastYear(
  days: readonly SolarDay[],
  today: number,
  length: number,
  best: number,
) {
  if (length < ENOUGH.againstLastYear) return false;
  const season = between(days, today - YEAR - length - SEASON_DAYS, today - YEAR + SEASON_DAYS);
  if (season.length < length + 1.5 * SEASON_DAYS) return false;
  const spells = season.slice(length - 1).map((_, first) => season.slice(first, first + length));
  return best < 0.8 * Math.min(...spells.map((spell) => bestOf(spell, 'peak')));
}

/** A phase's energy against the strongest other's, on the days that made enough to tell. */
function ratiosOf(days: readonly SolarDay[], phase: number) {
  return days.flatMap(({ phaseWh = [] }) => {
    const otherWh = Math.max(0, ...phaseWh.filter((_, index) => index !== phase));
    return otherWh >= 300 ? (phaseWh[phase] ?? 0) / otherWh : [];
  });
}

/** All phases have the same weather, so one that falls behind needs no long wait. */
function findLaggingPhase(days: readonly SolarDay[], today: number): SolarLoss | undefined {
  const firstDay = today + 1 - ENOUGH.againstPhases;
  const spell = between(days, firstDay, today + 1);
  for (const phase of [0, 1, 2]) {
    const ratios = ratiosOf(spell, phase);
    const usual = ratiosOf(between(days, firstDay - NORM_DAYS, firstDay), phase);
    if (ratios.length < ENOUGH.againstPhases || usual.length < FEWEST_NORM_DAYS / 2) continue;
    const norm = percentile(usual, 0.5);
    // Roofs that face different ways do not keep in step.
    const keptInStep = norm > 0.1 && percentile(usual, 0.1) > 0.85 * norm;
    const worst = Math.max(...ratios);
    if (!keptInStep || worst >= LOW * norm) continue;
    const { solarWh = 0, phaseWh = [] } = spell.at(-1) ?? {};
    const lostWh = (norm - worst) * Math.max(...phaseWh.filter((_, index) => index !== phase));
    return { firstDay, by: phase, norm, lostShare: lostWh / (lostWh + solarWh) };
  }
  return undefined;
}

/** The first day of the repair, once several days have shown it. */
export function findRepair(loss: SolarLoss, days: readonly SolarDay[], today: number) {
  const { by, firstDay } = loss;
  if (typeof by === 'number') {
    const last = between(days, firstDay, today + 1).slice(-2);
    const ratios = ratiosOf(last, by);
    return ratios.length === 2 && Math.min(...ratios) >= 0.9 * loss.norm ? last[0]?.day : undefined;
  }
  // The seasons move the scores a little. A repair is back at the year's best, or is a step up.
  const norm = Math.max(loss.norm, normOf(between(days, firstDay - YEAR, firstDay), by));
  const recentFrom = Math.max(firstDay, today + 1 - LONGEST_DULL_SPELL);
  const during = between(days, firstDay, recentFrom);
  const stepUp = during.length >= 10 ? 1.25 * normOf(during, by) : Infinity;
  const needed = Math.min(0.97 * norm, Math.max(0.85 * norm, stepUp));
  const goodDays = between(days, recentFrom, today + 1).filter((day) => day[by] >= needed);
  return goodDays.length >= 3 ? goodDays[0]?.day : undefined;
}
