import type { ClampOutcome, ClampResult } from '../api/commissioning';
import { DAY_MS } from '../clock';
import { hasSolar, type Phase } from '../meter';
import { FindingBook, type Ending, type FindingRecord } from './finding-book';
import type { JudgedSite } from './judged-site';
import { makesEnergySuspect } from './kinds';
import { isFault, isPass, type Observation, type Topic, type Verdict } from './observations';
import type { SiteLoss } from './solar-loss';
import type { PhaseLoss } from './solar-phases';
import { wiringOf, type Subject } from './subjects';

/** All that is kept of a meter's health, apart from its findings. Plain JSON. */
export interface HealthState {
  subjects: Subject[];
  /** What the site was last said to have that explains an export. */
  explanations: string;
  /** When the meter was last replaced. */
  wiredAt?: number;
  /** The last local day that was judged. */
  judgedDay?: number;
  loss?: SiteLoss | PhaseLoss;
  /** The owner called a loss mistaken, so the days before this one are no norm. */
  normFromDay?: number;
}

const CLAMP_TOPICS: readonly Topic[] = ['grid', 'solar', 'position'];
const EXPLAINABLE_TOPICS: readonly Topic[] = ['grid', 'surplus', 'position', 'balance'];

const VERDICT_BY_OUTCOME: Partial<Record<ClampOutcome, Verdict>> = {
  passed: 'passed',
  corrected: 'passed',
  reversed: 'clamp_reversed',
  wrong_phase: 'clamp_wrong_phase',
  unplugged: 'clamp_unplugged',
};

export const newHealthState = (): HealthState => ({ subjects: [], explanations: '' });

/** Turns what the rules observe, and what the owner says, into standing verdicts and findings. */
export class SiteHealth {
  constructor(
    readonly site: JudgedSite,
    readonly state: HealthState,
    readonly book: FindingBook,
    /** Nothing is judged before the history starts. */
    private readonly startedAt: number,
  ) {}

  find(topic: Topic, phase?: Phase) {
    return this.state.subjects.find((each) => each.topic === topic && each.phase === phase);
  }

  /** Call first: the site may have changed since the state was stored. */
  followSite(now: number) {
    const { site, state } = this;
    const explanations = `${site.battery ? 'battery' : ''}${site.unmeteredSolar ? 'solar' : ''}`;
    const isNewlyExplained = explanations.length > state.explanations.length;
    state.explanations = explanations;
    for (const phase of site.phasesInUse) {
      for (const topic of ['grid', 'solar'] as const) {
        if (wiringOf({ topic, phase }, site)) this.subject(topic, phase);
      }
    }
    if (site.gridClamps === 'load') this.subject('position');

    for (const subject of [...state.subjects]) {
      const { topic, phase, verdict } = subject;
      if (wiringOf(subject, site) !== (subject.wiring ?? '')) this.rewire(subject, now);
      const isExplained =
        isNewlyExplained && isFault(verdict) && EXPLAINABLE_TOPICS.includes(topic);
      if (isExplained || (phase && !site.phasesInUse.includes(phase))) this.clear(subject, now);
      const isNoSolar = site.unmeteredSolar === false && !hasSolar(site.kind);
      if (isNoSolar && subject.verdict === 'unexplained_export') {
        this.take({
          topic: 'grid',
          phase,
          verdict: 'clamp_reversed',
          since: subject.since,
          at: now,
        });
        this.clear(subject, now);
      }
    }
    this.settle(now);
  }

  /**
   * All that is known of the clamps from now on is what a successor has shown, if there is one.
   * The roof and its past are the same.
   */
  startAfresh(now: number, successor?: SiteHealth) {
    const { state } = this;
    const wiredAt = successor?.startedAt ?? now;
    const isOfRoof = ({ topic }: Subject) => topic === 'yield' || topic === 'producing';
    const kept = hasSolar((successor ?? this).site.kind) ? state.subjects.filter(isOfRoof) : [];
    for (const subject of state.subjects.filter((each) => !kept.includes(each))) {
      this.clear(subject, Math.max(wiredAt, subject.at));
    }
    this.settle(now);
    state.subjects = [
      ...kept,
      ...(successor?.state.subjects ?? []).filter((each) => !isOfRoof(each)),
    ];
    state.wiredAt = wiredAt;
    this.settle(now);
  }

  /** New settings: a pass no longer holds, and a fault waits for proof. */
  private rewire(subject: Subject, now: number) {
    subject.wiring = wiringOf(subject, this.site);
    subject.soundAt = now;
    subject.isUnsent = true;
    const awaitsProof =
      isFault(subject.verdict) && !subject.isExcused && subject.topic !== 'surplus';
    if (awaitsProof) subject.curedAt = now;
    else this.clear(subject, now);
  }

  /** The meter has had its present settings since `sentAt`. */
  confirmWiring(sentAt: number) {
    for (const subject of this.state.subjects.filter(({ isUnsent }) => isUnsent)) {
      subject.isUnsent = undefined;
      subject.soundAt = Math.max(subject.soundAt, sentAt);
      subject.curedAt &&= subject.soundAt;
    }
  }

  /** Takes observations of one moment together, so that three phases make one finding. */
  observe(observations: readonly Observation[], now: number) {
    for (const each of observations) this.take(this.allowingForBattery(each));
    this.settle(now);
  }

  /** Export while the solar clamps read nothing is either a reversed clamp or unmeasured solar. */
  answerPanels(areProducing: boolean, now: number) {
    for (const subject of this.state.subjects.filter(({ figures }) => figures?.asksPanels)) {
      subject.figures = { asksPanels: false };
      if (!areProducing) continue;
      const { phase, since } = subject;
      this.clear(subject, now);
      Object.assign(this.subject('solar', phase), { verdict: 'solar_unmeasured', since, at: now });
    }
    this.settle(now);
  }

  /** The guided test has shown these clamps right or wrong, by a load that it knows. */
  takeClampTest(results: readonly ClampResult[], now: number) {
    const observations = results.flatMap(({ clamp, phase, outcome }) => {
      const verdict = VERDICT_BY_OUTCOME[outcome];
      if (!verdict) return [];
      const isUnmeasured = clamp === 'solar' && outcome === 'unplugged';
      return {
        topic: clamp,
        phase,
        verdict: isUnmeasured ? 'solar_unmeasured' : verdict,
        since: now,
        at: now,
      };
    });
    for (const observation of observations) this.take(observation);
    this.settle(now);
  }

  callMistaken(finding: FindingRecord, now: number) {
    const { state } = this;
    if (finding.to === null && finding.kind === 'solar_low') {
      state.normFromDay = state.loss?.firstDay;
      state.loss = undefined;
      Object.assign(this.subject('yield'), { verdict: undefined, figures: undefined });
    } else if (finding.to === null) {
      for (const subject of this.book.subjectsOf(finding, this.state.subjects)) {
        Object.assign(subject, { isExcused: true, curedAt: undefined, soundAt: now });
      }
    }
    this.book.callMistaken(finding, now);
  }

  private take(observation: Observation) {
    const { topic, phase, verdict, at, passedAt = 0 } = observation;
    if (phase && !this.site.phasesInUse.includes(phase)) return;
    const subject = this.subject(topic, phase);
    if (this.isOverruled(subject, observation)) return;
    subject.soundAt = Math.max(subject.soundAt, passedAt);
    let { figures } = observation;

    if (verdict === subject.verdict) {
      // Days without generation leave nothing to tell the loss by.
      if (topic === 'producing') figures = subject.figures;
      // The owner has answered, or the clouds have shown it: there is no need to ask again.
      if (figures?.asksPanels && !subject.figures?.asksPanels) figures = subject.figures;
    } else {
      const wasFault = isFault(subject.verdict);
      const isCorrected = subject.curedAt !== undefined && isPass(verdict);
      const since = Math.max(this.startedAt, observation.since);
      const endedAt = subject.curedAt ?? since;
      this.leave(subject, { at: endedAt, isCorrected });
      const startsEarlier = isFault(verdict) && CLAMP_TOPICS.includes(topic);
      subject.since = startsEarlier ? Math.min(subject.soundAt, since) : since;
      if (wasFault && isPass(verdict)) this.clearConsequences(subject, endedAt);
    }
    Object.assign(subject, { verdict, at, figures, curedAt: undefined });
    if (isPass(verdict)) subject.soundAt = Math.max(subject.soundAt, at);
    if (topic === 'solar' && isPass(verdict)) {
      this.take({ topic: 'producing', verdict, since: observation.since, at });
    }
  }

  /** A battery at its full power cannot hold the sum, and its phase then reads like a reversed clamp. */
  private allowingForBattery(observation: Observation): Observation {
    const { verdict, figures } = observation;
    const isExport = figures?.asksPanels || verdict === 'unexplained_export';
    if (!isExport || this.site.battery !== null || !this.find('battery')) return observation;
    return {
      ...observation,
      topic: 'surplus',
      verdict: 'unexplained_export',
      figures: { asksBattery: true },
    };
  }

  private isOverruled(
    subject: Subject,
    { topic, phase, verdict, since, at, figures }: Observation,
  ) {
    if (at < this.startedAt) return true;
    // The readings have already shown how this quarter-hour's fault ended.
    if (topic === 'mean') return !subject.verdict && since < subject.at && subject.at <= at;
    if (figures?.asksPanels) {
      const isSwapped = subject.verdict === 'clamp_wrong_phase' && subject.curedAt === undefined;
      return isSwapped || this.find('solar', phase)?.verdict === 'solar_unmeasured';
    }
    if (verdict === 'unclear') return topic === 'grid' && isFault(subject.verdict);
    // Only a power factor, or the clouds, can show that a clamp is on its own phase.
    if (verdict === 'faces_right')
      return subject.verdict === 'clamp_wrong_phase' || subject.verdict === 'passed';
    // Unmetered solar shows only by day, and must not end each evening.
    const isSurplusOver = topic === 'surplus' && isPass(verdict) && isFault(subject.verdict);
    return isSurplusOver && at - subject.at < DAY_MS;
  }

  /** What was only a sign of a fault ends with it. */
  private clearConsequences({ topic, phase }: Subject, at: number) {
    const signs = CLAMP_TOPICS.includes(topic)
      ? [this.find('surplus', phase), this.find('balance')]
      : [topic === 'level' ? this.find('mean', phase) : undefined];
    for (const sign of signs) {
      if (sign && (isFault(sign.verdict) || topic === 'level')) this.clear(sign, at);
    }
    if (topic === 'level') this.subject('mean', phase).at = at;
  }

  private clear(subject: Subject, at: number) {
    if (subject.verdict === undefined) return;
    this.leave(subject, { at, isCorrected: false });
    Object.assign(subject, { verdict: undefined, at, figures: undefined, curedAt: undefined });
  }

  private leave(subject: Subject, ending: Ending) {
    if (!subject.isExcused) this.book.noteEnding(subject, ending);
    subject.isExcused = undefined;
  }

  private settle(now: number) {
    const faults = this.state.subjects.filter((each) => isFault(each.verdict) && !each.isExcused);
    const isMiswired = ({ topic, verdict }: Subject) =>
      CLAMP_TOPICS.includes(topic) && isFault(verdict) && makesEnergySuspect(verdict);
    // A wiring fault is the explanation that the export lacked.
    const causes = faults.some(isMiswired)
      ? faults.filter(({ topic }) => topic !== 'surplus')
      : faults;
    this.book.follow(causes, now);
  }

  private subject(topic: Topic, phase?: Phase) {
    let subject = this.find(topic, phase);
    if (!subject) {
      subject = { topic, phase, since: 0, at: 0, soundAt: this.state.wiredAt ?? this.startedAt };
      if (topic === 'surplus') subject.wiring = wiringOf(subject, this.site);
      this.state.subjects.push(subject);
    }
    return subject;
  }
}
