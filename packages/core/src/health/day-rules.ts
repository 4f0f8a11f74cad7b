import { PHASES } from '../meter';
import { ClearSky } from './clear-sky';
import { isFault, type Observation } from './observations';
import type { SiteHealth } from './site-health';
import type { SolarDay } from './solar-day';
import { between, findLoss, findRepair, ratioToNorm } from './solar-loss';

/** A local day that the log covers from start to end, while the site had a supply. */
export interface WholeDay {
  day: number;
  startMs: number;
  endMs: number;
  solarWh: number;
  exportWh: number;
  isSuspect: boolean;
  /** Only where every quarter-hour was measured, and the day made something. */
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
  days.flatMap(({ day, solar, isSuspect }) => (solar && !isSuspect && day >= fromDay ? solar : []));

/** Judges, in order, the days that have not been yet. `days` also holds those before them. */
export function judgeDays(health: SiteHealth, days: readonly WholeDay[], now: number) {
  const { state } = health;
  days.forEach((today, index) => {
    if (today.day <= (state.judgedDay ?? -Infinity)) return;
    state.judgedDay = today.day;
    const soFar = days.slice(0, index + 1);
    const said = [
      judgeBalance(health, soFar, today),
      judgeProduction(soFar, today, health.site.latitude),
      judgeYield(health, soFar, today),
    ];
    const observations = said.flatMap((each) => (each ? { ...each, at: today.endMs } : []));
    health.observe(observations, now);
  });
}

type Said = Omit<Observation, 'at'> | undefined;

function judgeBalance(health: SiteHealth, days: readonly WholeDay[], today: WholeDay): Said {
  const { battery, unmeteredSolar } = health.site;
  const isOpen = isFault(health.find('balance')?.verdict);
  // Under a clamp finding, the imbalance has its cause already.
  const counts = (day: WholeDay) => isOpen || !day.isSuspect;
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
  if (generated(today)) return { topic: 'producing', verdict: 'passed', since: today.startMs };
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
  if (!today.solar || today.isSuspect) return undefined;
  const solarDays = soundSolarDays(days, state.normFromDay);
  const startOf = (day: number) => (days.find((each) => each.day >= day) ?? today).startMs;

  const repairDay = state.loss && findRepair(state.loss, solarDays, today.day);
  if (repairDay !== undefined) {
    state.loss = undefined;
    return { topic: 'yield', verdict: 'passed', since: startOf(repairDay) };
  }
  const loss = (state.loss ??= findLoss(solarDays, today.day));
  if (!loss) {
    const isKnown = ratioToNorm(solarDays, today.day) !== undefined;
    return isKnown ? { topic: 'yield', verdict: 'passed', since: today.startMs } : undefined;
  }
  const madeWh = meanSolarWh(between(days, loss.firstDay, today.day + 1)) ?? 0;
  const figures = {
    lostShare: Math.round(loss.lostShare * 100) / 100,
    lostWhPerDay: Math.round((madeWh * loss.lostShare) / (1 - loss.lostShare)),
    phase: typeof loss.by === 'number' ? PHASES[loss.by] : undefined,
  };
  return { topic: 'yield', verdict: 'solar_low', since: startOf(loss.firstDay), figures };
}
