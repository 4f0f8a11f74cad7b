import type { SolarDay } from './solar-day';
import {
  between,
  FEWEST_NORM_DAYS,
  goodOf,
  levelOf,
  levelsOf,
  NORM_DAYS,
  normOf,
  percentile,
  steepnessOf,
  type Norm,
} from './solar-norm';

/** The best day of a spell must be under this share of the site's norm. */
export const LOW = 0.75;
/** Or under this one, where the spell is long and its days are alike. */
const SOMEWHAT_LOW = 0.8;
/** Fair days are within this share of the best. */
const GOOD = 0.85;
/** An even overcast is as smooth and steady as a cloudless sky, but darker than this. */
const OVERCAST = 0.4;
/** Weather alone keeps the best day that low for less than three weeks. */
const LONGEST_DULL_SPELL = 21;
const LONGEST_SPELL = 28;
/** So many days are enough where the sky or last year can tell. */
const ENOUGH = { clearDays: 3, steadyDays: 10, againstLastYear: 14 };
const WEEK = 7;
const YEAR = 365;
/** How far around the same dates last year is compared. */
const SEASON_DAYS = 20;

export const DAYS_FOR_A_VERDICT = LONGEST_DULL_SPELL + FEWEST_NORM_DAYS;
/** How far back the rules look: as a rule, and when `needsLastYear` or a loss is open. */
export const LOOK_BACK = {
  usual: LONGEST_SPELL + NORM_DAYS,
  long: YEAR + LONGEST_SPELL + SEASON_DAYS,
};

export interface SiteLoss {
  firstDay: number;
  lostShare: number;
  /** Held while the finding is open, or the loss would become the norm. */
  norm: Norm;
}

/** The last days against those before them. Nothing where too few of either are known. */
function spellOf(days: readonly SolarDay[], today: number, length: number, steepness?: number) {
  const firstDay = today + 1 - length;
  const spell = between(days, firstDay, today + 1);
  const before = between(days, firstDay - 2 * NORM_DAYS, firstDay);
  // A dull month is a low norm. The longest spell is sure enough to be held against two.
  const norm = normOf(length < LONGEST_SPELL ? before.slice(-NORM_DAYS) : before, steepness);
  if (!norm || spell.length < 0.7 * length) return undefined;
  const levels = levelsOf(spell, norm);
  return { firstDay, length, days: spell, norm, levels, best: Math.max(...levels) };
}
type Spell = NonNullable<ReturnType<typeof spellOf>>;

const recentOf = (days: readonly SolarDay[], today: number) =>
  between(days, today - LOOK_BACK.usual, today + 1);

/** The best of the last days against the norm before them; undefined where that cannot be told. */
export function ratioToNorm(days: readonly SolarDay[], today: number) {
  const recent = recentOf(days, today);
  const spell = spellOf(recent, today, LONGEST_DULL_SPELL);
  return spell && spell.best < LOW && isThrottled(spell.days, recent) ? undefined : spell?.best;
}

/** A fall that is too slow to show from month to month is looked for once a fortnight. */
const isYearlyCheckDue = (today: number) => today % 14 === 0;

/** Most days need no closer look, which spares reading a year of each site every night. */
export function needsLastYear(days: readonly SolarDay[], today: number) {
  const recent = recentOf(days, today);
  const norm = normOf(recent);
  if (!norm || isYearlyCheckDue(today)) return true;
  const lastGood = recent.findLastIndex((day) => levelOf(day, norm) >= GOOD);
  const since = recent.slice(lastGood + 1);
  return since.length >= 0.7 * ENOUGH.steadyDays || clearDaysIn(since).length >= ENOUGH.clearDays;
}

const clearDaysIn = (days: readonly SolarDay[]) => days.filter(({ isClear }) => isClear);

/** `days` are in order, and leave out those without a sound curve. */
export function findLoss(days: readonly SolarDay[], today: number): SiteLoss | undefined {
  if (!needsLastYear(days, today)) return undefined;
  const steepness = steepnessOf(between(days, -Infinity, today - LONGEST_DULL_SPELL));
  for (let length = LONGEST_SPELL; length >= ENOUGH.clearDays; length--) {
    const spell = spellOf(days, today, length, steepness);
    if (!spell || spell.best >= SOMEWHAT_LOW || isThrottled(spell.days, days)) continue;
    const isLong = length >= LONGEST_DULL_SPELL;
    const isLoss =
      spell.best < LOW
        ? isLong || isSteady(spell) || isSeenClearly(spell) || isWorseThanLastYear(spell, days)
        : isLong && isSteady(spell);
    if (isLoss)
      return { firstDay: spell.firstDay, norm: spell.norm, lostShare: 1 - goodOf(spell.levels) };
  }
  return findLossSinceLastYear(days, today, steepness);
}

/** A battery holds the grid too, but a site with a limit has never exported more. */
function isThrottled(spell: readonly SolarDay[], days: readonly SolarDay[]) {
  const limitW = goodOf(days.map(({ topExportW }) => topExportW));
  return spell.some(({ isHeld, topExportW }) => isHeld && topExportW >= 0.95 * limitW - 100);
}

/** Dull weather differs from day to day. Fair weather on fewer panels does not. */
function isSteady({ length, levels, best }: Spell) {
  const usual = percentile(levels, length < LONGEST_DULL_SPELL ? 0.4 : 0.5);
  return length >= ENOUGH.steadyDays && best > OVERCAST && usual >= GOOD * best;
}

function isSeenClearly({ days, norm, best }: Spell) {
  const floor = Math.max(OVERCAST, GOOD * best);
  const bright = levelsOf(clearDaysIn(days), norm).filter((level) => level > floor);
  return bright.length >= ENOUGH.clearDays;
}

function seasonLastYear(days: readonly SolarDay[], firstDay: number, length: number) {
  const from = firstDay - YEAR - SEASON_DAYS;
  const season = between(days, from, from + length + 2 * SEASON_DAYS);
  return season.length >= length + 1.5 * SEASON_DAYS ? season : [];
}

/** Whether it is well below even the dullest week of the same season. */
function isWorseThanLastYear({ firstDay, length, norm, best }: Spell, days: readonly SolarDay[]) {
  const levels = levelsOf(seasonLastYear(days, firstDay, length), norm);
  if (length < ENOUGH.againstLastYear || levels.length === 0) return false;
  const bests = levels
    .slice(WEEK - 1)
    .map((_, first) => Math.max(...levels.slice(first, first + WEEK)));
  return best < SOMEWHAT_LOW * Math.min(...bests);
}

/** Finds what came slowly, or after weeks that were too dull to be a norm. */
function findLossSinceLastYear(days: readonly SolarDay[], today: number, steepness: number) {
  const firstDay = today + 1 - LONGEST_DULL_SPELL;
  const spell = between(days, firstDay, today + 1);
  const norm = normOf(seasonLastYear(days, firstDay, LONGEST_DULL_SPELL), steepness);
  if (!norm || spell.length < 0.7 * LONGEST_DULL_SPELL || isThrottled(spell, days))
    return undefined;
  const best = Math.max(...levelsOf(spell, norm));
  return best < LOW ? { firstDay, norm, lostShare: 1 - best } : undefined;
}

const DAYS_OF_A_REPAIR = 2;
const RESTORED = 0.92;
const STEP_UP = 1.2;
/** Under a noon this dim, a month may pass without a fair day, and the first one is a step up too. */
const DIM_NOON = 0.55;
const SAME_SEASON_NOON = 0.1;

/**
 * The first day of the repair, once another has borne it out. The seasons move a held norm out of
 * true, so a step up from the month before counts, and a return to the norm only where the site has
 * been seen healthy under such a sun.
 */
export function findRepair(loss: SiteLoss, days: readonly SolarDay[], today: number) {
  const { firstDay, lostShare } = loss;
  const before = between(days, -Infinity, firstDay);
  const during = between(days, firstDay, today + 1);
  const steepness = steepnessOf(before, between(during, firstDay, today - LONGEST_SPELL));
  const norm = { ...loss.norm, steepness };
  const levels = levelsOf(during, norm);
  // Only the very best days of a dim season were fair.
  const fair =
    norm.noon < DIM_NOON ? Math.max(1, ...levelsOf(before.slice(-2 * NORM_DAYS), norm)) : 1;
  // A step that leaves much of the loss is no repair.
  const floor = Math.max(SOMEWHAT_LOW, 1.3 * (1 - lostShare));

  function neededOn({ noon }: SolarDay, index: number) {
    const monthAgo = Math.max(0, index - NORM_DAYS);
    const month = levels.slice(monthAgo, index);
    const stepUp = STEP_UP * goodOf(month);
    const isAlike = (other: { noon: number }) => Math.abs(other.noon - noon) <= SAME_SEASON_NOON;
    const alike = levelsOf(before.filter(isAlike), norm);
    const isKnownSeason = alike.length >= FEWEST_NORM_DAYS;
    const healthy = isKnownSeason ? goodOf(alike) : 1;
    if (Math.min(noon, during[monthAgo]?.noon ?? noon) < DIM_NOON) {
      return RESTORED * Math.max(fair, healthy);
    }
    if (isKnownSeason || isAlike(norm)) {
      return Math.min(RESTORED * healthy, Math.max(stepUp, floor * healthy));
    }
    const wasFair = percentile(month, 0.5) >= GOOD * goodOf(month);
    return Math.max(stepUp, wasFair ? floor * SOMEWHAT_LOW : RESTORED * fair);
  }

  return during.find((day, index) => {
    if (day.day <= today - LONGEST_SPELL) return false;
    const needed = neededOn(day, index);
    const areGood = levels.slice(index).map((level) => level >= needed);
    return areGood[0] && areGood.filter(Boolean).length >= DAYS_OF_A_REPAIR;
  })?.day;
}
