import { PHASES } from '../meter';
import { ClearSky } from './clear-sky';
import { isFault, type Observation } from './observations';
import type { SiteHealth } from './site-health';
import type { SolarDay } from './solar-day';
import { findLoss, findRepair, LOOK_BACK, ratioToNorm } from './solar-loss';
import { between } from './solar-norm';
import { findLaggingPhase, findPhaseRepair } from './solar-phases';

/** A local day whose solar is known from start to end, while the site had a supply. */
export interface WholeDay {
  day: number;
  startMs: number;
  endMs: number;
  /** When the panels began, or else `endMs`. */
  firstSunMs: number;
  solarWh: number;
  exportWh: number;
  isSuspect: boolean;
  /** The meter itself measured both its solar and its export. */
  isMetered: boolean;
  /** It made something, and is known hour by hour or better. */
  hasCurve: boolean;
  /** Needs a curve, a latitude and enough sun. */
  solar?: SolarDay;
}

/** What a clamp's noise can add up to in a day. */
export const NO_GENERATION_WH = 20;
const SHORTEST_DAYLIGHT_HOURS = 4;
const DAYS_TO_END_AN_IMBALANCE = 3;

const exceedsSolar = ({ exportWh, solarWh }: WholeDay) => exportWh > 1.05 * solarWh + 200;
const generated = ({ solarWh }: WholeDay) => solarWh > NO_GENERATION_WH;

function meanSolarWh(days: readonly WholeDay[]) {
  const sound = days.filter((day) => generated(day) && !day.isSuspect).slice(-14);
  if (sound.length === 0) return undefined;
  return Math.round(sound.reduce((sum, { solarWh }) => sum + solarWh, 0) / sound.length);
}

/** The days that a solar verdict may rest on. */
export const soundSolarDays = (days: readonly WholeDay[], fromDay = 0) =>
  days
    .map(({ day, solar, isSuspect }) => (!isSuspect && day >= fromDay ? solar : undefined))
    .filter((solar) => solar !== undefined);

/**
 * Judges, in order, the days of a range that have not been yet. `days` also holds those before it.
 * Returns the next day to judge, which is inside the range if the later days must be read again.
 */
export function judgeDays(
  health: SiteHealth,
  days: readonly WholeDay[],
  range: { from: number; to: number },
  now: number,
) {
  const { state } = health;
  const from = Math.max(range.from, (state.judgedDay ?? -Infinity) + 1);
  const wasUnbalanced = isUnbalanced(health);
  let next = Math.max(from, range.to);
  for (const today of between(days, from, range.to)) {
    const soFar = between(days, today.day - LOOK_BACK.long, today.day + 1);
    const said = [
      judgeBalance(health, soFar, today),
      judgeProduction(soFar, today, health.site.latitude),
      judgeYield(health, soFar, today),
    ];
    const observations = said.flatMap((each) => (each ? { ...each, at: today.endMs } : []));
    health.observe(observations, now);
    // That changes which days are suspect.
    if (isUnbalanced(health) !== wasUnbalanced) {
      next = today.day + 1;
      break;
    }
  }
  state.judgedDay = next - 1;
  return next;
}

const isUnbalanced = (health: SiteHealth) => isFault(health.find('balance')?.verdict);

type Said = Omit<Observation, 'at'> | undefined;

function judgeBalance(health: SiteHealth, days: readonly WholeDay[], today: WholeDay): Said {
  const { battery, unmeteredSolar } = health.site;
  const isOpen = isUnbalanced(health);
  // Under a clamp finding, the imbalance has its cause already.
  const counts = (day: WholeDay) => day.isMetered && (isOpen || !day.isSuspect);
  if (battery || unmeteredSolar || !counts(today)) return undefined;
  if (exceedsSolar(today)) {
    const [yesterday] = between(days, today.day - 1, today.day);
    if (!yesterday || !counts(yesterday) || !exceedsSolar(yesterday)) return undefined;
    const figures = { exportWh: today.exportWh, solarWh: today.solarWh };
    return { topic: 'balance', verdict: 'export_exceeds_solar', since: yesterday.startMs, figures };
  }
  // One dull day exports too little to show that it is over.
  const last = days.slice(isOpen ? -DAYS_TO_END_AN_IMBALANCE : -1);
  if (last.some(exceedsSolar) || !(isOpen || generated(today))) return undefined;
  return { topic: 'balance', verdict: 'passed', since: last[0]?.startMs ?? today.startMs };
}

function judgeProduction(
  days: readonly WholeDay[],
  today: WholeDay,
  latitude: number | null,
): Said {
  if (generated(today)) return { topic: 'producing', verdict: 'passed', since: today.firstSunMs };
  const isStopped = (day: WholeDay) =>
    !generated(day) &&
    !day.isSuspect &&
    !exceedsSolar(day) &&
    new ClearSky(day.day, latitude ?? 0).daylightHours >= SHORTEST_DAYLIGHT_HOURS;
  const [yesterday] = between(days, today.day - 1, today.day);
  if (!yesterday || !isStopped(yesterday) || !isStopped(today)) return undefined;
  const figures = { lostShare: 1, lostWhPerDay: meanSolarWh(days) };
  return { topic: 'producing', verdict: 'solar_stopped', since: yesterday.startMs, figures };
}

function judgeYield(health: SiteHealth, days: readonly WholeDay[], today: WholeDay): Said {
  const { state } = health;
  if (!today.hasCurve || today.isSuspect) return undefined;
  const solarDays = soundSolarDays(days, state.normFromDay);
  const startOf = (day: number) => (days.find((each) => each.day >= day) ?? today).startMs;

  const repairDay =
    state.loss &&
    ('phase' in state.loss
      ? findPhaseRepair(state.loss, solarDays, today.day)
      : findRepair(state.loss, solarDays, today.day));
  if (repairDay !== undefined) {
    state.loss = undefined;
    return { topic: 'yield', verdict: 'passed', since: startOf(repairDay) };
  }
  if (today.solar) {
    state.loss ??= findLaggingPhase(solarDays, today.day) ?? findLoss(solarDays, today.day);
  }
  const { loss } = state;
  if (!loss) {
    const isKnown = ratioToNorm(solarDays, today.day) !== undefined;
    return { topic: 'yield', verdict: isKnown ? 'passed' : 'unclear', since: today.startMs };
  }
  const madeWh = meanSolarWh(between(days, loss.firstDay, today.day + 1)) ?? 0;
  const figures = {
    lostShare: Math.round(loss.lostShare * 100) / 100,
    lostWhPerDay: Math.round((madeWh * loss.lostShare) / (1 - loss.lostShare)),
    phase: 'phase' in loss ? PHASES[loss.phase] : undefined,
  };
  return { topic: 'yield', verdict: 'solar_low', since: startOf(loss.firstDay), figures };
}
