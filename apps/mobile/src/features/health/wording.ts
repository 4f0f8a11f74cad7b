import type { Finding } from '@smart-meter/core/api/health';
import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf, type Site } from '@smart-meter/core/api/site';
import { voltageLimits } from '@smart-meter/core/health/limits';
import { PHASES, type Phase } from '@smart-meter/core/meter';
import { meterDateText, meterMomentText } from '@/lib/dates';
import { durationText, kWhText, moneyText, shareText, voltsText } from '@/lib/figures';
import { i18n } from '@/lib/i18n';

/** "R", "R and Y" or "R, Y and B", by the site's names. */
export function phasesText(site: Site, phases: readonly Phase[]) {
  const [first = '', second, third] = phases.map((phase) => phaseNameOf(site, phase));
  if (!second) return first;
  return third
    ? i18n.t('health:phases.three', { first, second, third })
    : i18n.t('health:phases.two', { first, second });
}

type Subject = Pick<Finding, 'kind' | 'phases'> & Partial<Pick<Finding, 'clamp' | 'question'>>;

/** A reversed grid clamp reads like unmeasured solar, so neither is blamed before the answer. */
const isUndecided = ({ question }: Subject) => question === 'panels_producing';

/** These are judged by whole days, so a time of day would say more than is known. */
const DAILY_KINDS: readonly Finding['kind'][] = [
  'solar_stopped',
  'solar_low',
  'export_exceeds_solar',
];

export function findingTitle(meter: Meter, finding: Subject) {
  if (isUndecided(finding)) return i18n.t('health:undecided.title');
  const { kind, phases, clamp } = finding;
  const count = Math.max(1, phases.length);
  const isOfClamp = kind === 'clamp_reversed' || kind === 'clamp_wrong_phase';
  const title =
    isOfClamp && clamp
      ? i18n.t(`health:clampTitles.${kind}.${clamp}`, { count })
      : i18n.t(`health:kinds.${kind}.title`);
  if (phases.length === 0 || meter.kind === 'single_phase') return title;
  if (phases.length === PHASES.length) return i18n.t('health:titleOnAll', { title });
  return i18n.t('health:titleOnPhases', { title, phases: phasesText(meter, phases) });
}

export function spanText(meter: Meter, { kind, from, to }: Pick<Finding, 'kind' | 'from' | 'to'>) {
  const moment = (DAILY_KINDS.includes(kind) ? meterDateText : meterMomentText)(from, meter);
  if (to === null) return i18n.t('health:since', { moment });
  const duration = durationText(Date.parse(to) - Date.parse(from));
  return i18n.t('health:lasted', { moment, duration });
}

/** The measured figures behind a finding, where it has any. */
function evidenceText(meter: Meter, finding: Finding) {
  const { kind, volts, lostShare, exportWh, solarWh } = finding;
  if (volts !== null && (kind === 'voltage_low' || kind === 'voltage_high')) {
    const { lowV, highV } = voltageLimits(meter.nominalVolts);
    const limit = voltsText(kind === 'voltage_low' ? lowV : highV);
    return i18n.t('health:evidence.volts', { volts: voltsText(volts), limit });
  }
  if (kind === 'solar_low' && lostShare !== null) {
    return i18n.t('health:evidence.lostShare', { share: shareText(lostShare) });
  }
  if (exportWh === null || solarWh === null) return undefined;
  return i18n.t('health:evidence.balance', {
    exported: kWhText(exportWh),
    solar: kWhText(solarWh),
  });
}

export function whatText(meter: Meter, finding: Finding) {
  if (isUndecided(finding)) return i18n.t('health:undecided.what');
  return [i18n.t(`health:kinds.${finding.kind}.what`), evidenceText(meter, finding)]
    .filter(Boolean)
    .join(' ');
}

/** The server gives an installer no money, so none is shown. */
export function costText(finding: Finding) {
  const { kind, clamp, suspect, lostWhPerDay, costPerDay, currency, status } = finding;
  if (status === 'mistaken') return i18n.t('health:cost.mistaken');
  if (lostWhPerDay !== null) {
    const energy = kWhText(Number(lostWhPerDay.toPrecision(2)));
    if (costPerDay === null) return i18n.t('health:cost.energy', { energy });
    return i18n.t('health:cost.money', { energy, money: moneyText(costPerDay, currency) });
  }
  // Whatever is wrong with a solar clamp, import and export stay right.
  const like = clamp === 'solar' ? 'solar_unmeasured' : kind;
  const effect = i18n.t(
    `health:kinds.${isUndecided(finding) ? 'unexplained_export' : like}.effect`,
  );
  return suspect ? `${effect} ${i18n.t('health:cost.suspect')}` : effect;
}
