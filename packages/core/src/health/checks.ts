import type { CheckResult, Finding, HealthSummary } from '../api/health';
import { hasSolar, PHASES, type Phase } from '../meter';
import type { FindingRecord } from './finding-book';
import type { JudgedSite } from './judged-site';
import {
  checksOf,
  isAboutExport,
  makesEnergySuspect,
  QUESTIONS,
  severityOf,
  type Check,
  type FindingKind,
  type Question,
  type WaitingReason,
} from './kinds';
import { isPass, type Topic } from './observations';
import type { SiteHealth } from './site-health';

const FAILED_BY: Record<Check, (finding: FindingRecord) => boolean> = {
  voltage: ofKinds('no_voltage', 'voltage_low', 'voltage_high'),
  grid_clamps: ({ kind, clamp }) =>
    (kind === 'clamp_reversed' || kind === 'clamp_unplugged') && clamp === 'grid',
  clamp_phases: ({ kind, clamp }) => kind === 'clamp_wrong_phase' && clamp === 'grid',
  clamp_position: ofKinds('clamps_on_load_side'),
  solar_clamps: ({ clamp }) => clamp === 'solar',
  energy_balance: ofKinds('export_exceeds_solar', 'unexplained_export'),
  solar_producing: ofKinds('solar_stopped'),
  solar_yield: ofKinds('solar_low'),
};

function ofKinds(...kinds: FindingKind[]) {
  return ({ kind }: FindingRecord) => kinds.includes(kind);
}

const TOPIC_OF: Record<Check, Topic> = {
  voltage: 'level',
  grid_clamps: 'grid',
  clamp_phases: 'grid',
  clamp_position: 'position',
  solar_clamps: 'solar',
  energy_balance: 'balance',
  solar_producing: 'producing',
  solar_yield: 'yield',
};

export const worstFirst = <Item extends { kind: FindingKind }>(findings: readonly Item[]) =>
  [...findings].sort((one, other) => severityOf(other.kind) - severityOf(one.kind));

function resultOf(check: Check, health: SiteHealth): CheckResult {
  const { site, book } = health;
  const failures = book.open.filter(
    (finding) =>
      finding.status === 'open' && !finding.figures.asksPanels && FAILED_BY[check](finding),
  );
  if (failures.length > 0) {
    const phases = PHASES.filter((phase) => failures.some((each) => each.phases.includes(phase)));
    return { check, status: 'failed', reason: null, phases, passedAt: null };
  }

  const topic = TOPIC_OF[check];
  const isOfPhases = topic === 'level' || topic === 'grid' || topic === 'solar';
  const passedAtOn = (phase?: Phase) => {
    const subject = health.find(topic, phase);
    const holds =
      check === 'clamp_phases' ? subject?.verdict === 'passed' : isPass(subject?.verdict);
    return holds ? subject?.at : undefined;
  };
  let phases: (Phase | undefined)[] = isOfPhases ? site.phasesInUse : [undefined];
  // An inverter may feed one phase only.
  if (topic === 'solar' && phases.some(passedAtOn)) {
    phases = phases.filter((phase) => health.find(topic, phase)?.verdict);
  }
  const waiting = phases.filter((phase) => !passedAtOn(phase));
  const reason = doubtOf(check, health) ?? (waiting.length > 0 && reasonOf(check, waiting, health));
  if (reason) {
    return {
      check,
      status: 'not_yet_possible',
      reason,
      phases: waiting.filter((each) => each !== undefined),
      passedAt: null,
    };
  }
  const passedAt = Math.min(...phases.map((phase) => passedAtOn(phase) ?? 0));
  return {
    check,
    status: 'passed',
    reason: null,
    phases: [],
    passedAt: new Date(passedAt).toISOString(),
  };
}

/** An open finding can put a pass of another check in doubt. */
function doubtOf(check: Check, { book, site }: SiteHealth): WaitingReason | undefined {
  const has = (test: (kind: FindingKind) => boolean) => book.open.some(({ kind }) => test(kind));
  if (check === 'grid_clamps' && has((kind) => kind === 'unexplained_export')) {
    return site.unmeteredSolar === null ? 'needs_answer' : 'needs_guided_test';
  }
  if (book.open.some((finding) => finding.figures.asksPanels && FAILED_BY[check](finding))) {
    return 'needs_answer';
  }
  const isOfEnergy = check === 'energy_balance' || check === 'solar_yield';
  const isStopped = check === 'solar_yield' && has((kind) => kind === 'solar_stopped');
  return isStopped || (isOfEnergy && has(makesEnergySuspect)) ? 'needs_cure' : undefined;
}

function reasonOf(check: Check, waiting: (Phase | undefined)[], health: SiteHealth): WaitingReason {
  const { site, state, book } = health;
  const subjects = waiting.map((phase) => health.find(TOPIC_OF[check], phase));
  const hasReadings = state.subjects.some(
    ({ topic, at }) => at > 0 && ['surplus', 'grid', 'solar'].includes(topic),
  );
  switch (check) {
    case 'voltage':
      return subjects.some(Boolean) || !hasReadings ? 'needs_readings' : 'not_reported';
    case 'grid_clamps':
    case 'clamp_phases': {
      const isBlocked = book.open.some(
        ({ kind, clamp, status, phases }) =>
          status === 'open' &&
          (clamp === 'grid' || kind === 'no_voltage') &&
          phases.some((phase) => waiting.includes(phase)),
      );
      if (isBlocked) return 'needs_cure';
      if (subjects.some((subject) => subject?.isExcused)) return 'needs_guided_test';
      if (hasSolar(site.kind) && !site.unmeteredSolar) {
        const facesRight = subjects.every((subject) => subject?.verdict === 'faces_right');
        if (!hasReadings) return 'needs_readings';
        return facesRight
          ? 'needs_clouds'
          : subjects.some((each) => each?.verdict === 'unclear')
            ? 'needs_load'
            : 'needs_clouds_or_dark';
      }
      if (subjects.every((subject) => subject?.verdict === 'faces_right')) return 'not_reported';
      if (site.unmeteredSolar || site.battery) return 'needs_guided_test';
      return hasReadings && !subjects.some((subject) => subject?.isUnsent)
        ? 'needs_load'
        : 'needs_readings';
    }
    case 'clamp_position':
      return 'needs_clouds';
    case 'solar_clamps':
      return 'needs_sunshine';
    case 'energy_balance':
    case 'solar_producing':
      return 'needs_whole_day';
    case 'solar_yield':
      return site.latitude === null ? 'needs_latitude' : 'needs_history';
  }
}

/** Only the checks that apply: a battery or other solar may well export more than the panels make. */
export function checksFor(health: SiteHealth) {
  const { kind, battery, unmeteredSolar, phasesInUse } = health.site;
  const isMoot = (check: Check) =>
    (check === 'energy_balance' && (battery || unmeteredSolar)) ||
    (check === 'clamp_phases' && phasesInUse.length === 1);
  return checksOf(kind)
    .map((check) => resultOf(check, health))
    .filter(({ check, status }) => status === 'failed' || !isMoot(check));
}

export function questionOf(
  { kind, figures, to }: FindingRecord,
  site: JudgedSite,
): Question | null {
  if (to !== null) return null;
  if (figures.asksPanels) return 'panels_producing';
  if (figures.asksBattery && site.battery === null) return 'battery';
  return isAboutExport(kind) && site.unmeteredSolar === null ? 'unmetered_solar' : null;
}

const REMEDIES: Record<FindingKind, Finding['remedy']> = {
  no_voltage: 'advice',
  voltage_high: 'supply_report',
  voltage_low: 'supply_report',
  solar_stopped: 'advice',
  clamp_wrong_phase: 'guided_test',
  clamp_reversed: 'flip',
  clamps_on_load_side: 'clamp_position',
  clamp_unplugged: 'advice',
  solar_unmeasured: 'advice',
  export_exceeds_solar: 'guided_test',
  solar_low: 'advice',
  unexplained_export: 'guided_test',
  power_cut: 'supply_report',
};

export const remedyOf = (finding: FindingRecord, site: JudgedSite) =>
  questionOf(finding, site) ? 'answer' : REMEDIES[finding.kind];

export function questionsFor(health: SiteHealth) {
  const { site, book } = health;
  const asked = book.open.map((finding) => questionOf(finding, site));
  if (site.battery === null && health.find('battery')?.verdict) asked.push('battery');
  return QUESTIONS.filter((question) => asked.includes(question));
}

export function summaryOf(health: SiteHealth): HealthSummary {
  const checks = checksFor(health);
  const passedChecks = checks.filter(({ status }) => status === 'passed').length;
  const [worst] = worstFirst(health.book.open);
  // Every figure rests on the grid clamps, so a sound voltage alone is no comfort.
  const isBegun = checks.some(
    ({ check, status }) => check === 'grid_clamps' && status === 'passed',
  );
  const checked =
    passedChecks === checks.length ? 'healthy' : isBegun ? 'partly_checked' : 'unchecked';
  return {
    state: worst ? 'fault' : questionsFor(health).length > 0 ? 'question' : checked,
    passedChecks,
    totalChecks: checks.length,
    since: worst ? new Date(worst.from).toISOString() : null,
  };
}
