import type { Finding } from '../api/health';
import { PHASES, type Phase } from '../meter';
import type { FindingKind } from './kinds';
import { isFault, type Figures } from './observations';
import type { Subject } from './subjects';

export interface Ending {
  at: number;
  /** Readings have passed after a cure. */
  isCorrected: boolean;
}

export interface FindingRecord extends Pick<
  Finding,
  'id' | 'kind' | 'clamp' | 'status' | 'dismissed'
> {
  from: number;
  to: number | null;
  detectedAt: number;
  /** While it is open, those that still need a cure; afterwards, all that it had. */
  phases: Phase[];
  allPhases: Phase[];
  figures: Figures;
  /** The latest end among its phases so far. */
  ending?: Ending;
}

const clampOf = ({ topic }: Subject) =>
  topic === 'solar' ? 'solar' : topic === 'grid' || topic === 'position' ? 'grid' : null;

const belongsTo = (finding: FindingRecord, subject: Subject) =>
  finding.kind === subject.verdict && finding.clamp === clampOf(subject);

const phasesIn = (subjects: readonly Subject[], more: readonly Phase[] = []) =>
  PHASES.filter(
    (phase) =>
      more.includes(phase) ||
      subjects.some((each) => (each.phase ?? each.figures?.phase) === phase),
  );

export const isVoltageKind = (kind: FindingKind) =>
  kind === 'no_voltage' || kind === 'voltage_low' || kind === 'voltage_high';

/** Keeps one open finding for each kind of fault, however many phases have it. */
export class FindingBook {
  /** `records` holds the open findings, and the latest voltage findings that have ended. */
  constructor(
    readonly records: FindingRecord[],
    private readonly newId: () => string,
  ) {}

  get open() {
    return this.records.filter(({ to }) => to === null);
  }

  subjectsOf(finding: FindingRecord, subjects: readonly Subject[]) {
    return subjects.filter((subject) => belongsTo(finding, subject));
  }

  noteEnding(subject: Subject, ending: Ending) {
    const finding = this.open.find((each) => belongsTo(each, subject));
    if (finding && ending.at >= (finding.ending?.at ?? 0)) finding.ending = ending;
  }

  /** Opens, widens and ends findings until they say what these subjects do. */
  follow(faults: readonly Subject[], now: number) {
    for (const subject of faults) {
      const { verdict, since } = subject;
      if (!isFault(verdict) || this.open.some((each) => belongsTo(each, subject))) continue;
      // The log tells of a quarter-hour after the readings have, and of the same excursion.
      const earlier = this.records.find(
        (each) =>
          isVoltageKind(verdict) &&
          each.kind === verdict &&
          each.status === 'ended' &&
          since <= (each.to ?? 0) &&
          subject.at >= each.from,
      );
      if (earlier) earlier.to = null;
      else this.add(verdict, since, now).clamp = clampOf(subject);
    }
    for (const finding of this.open) {
      const subjects = this.subjectsOf(finding, faults);
      if (subjects.length > 0) update(finding, subjects);
      else end(finding, finding.ending ?? { at: now, isCorrected: false });
    }
  }

  addPowerCut(from: number, to: number, now: number) {
    end(this.add('power_cut', from, now), { at: to, isCorrected: false });
  }

  callMistaken(finding: FindingRecord, now: number) {
    if (finding.to === null) end(finding, { at: now, isCorrected: false });
    finding.status = 'mistaken';
  }

  private add(kind: FindingKind, from: number, now: number) {
    const finding: FindingRecord = {
      id: this.newId(),
      kind,
      clamp: null,
      status: 'open',
      dismissed: false,
      from,
      to: null,
      detectedAt: now,
      phases: [],
      allPhases: [],
      figures: {},
    };
    this.records.push(finding);
    return finding;
  }
}

function update(finding: FindingRecord, subjects: readonly Subject[]) {
  const uncured = subjects.filter(({ curedAt }) => curedAt === undefined);
  const allPhases = phasesIn(subjects, finding.allPhases);
  const hasCureFailed = finding.status === 'verifying' && uncured.length > 0;
  if (hasCureFailed || allPhases.length > finding.allPhases.length) finding.dismissed = false;
  finding.status = uncured.length > 0 ? 'open' : 'verifying';
  finding.allPhases = allPhases;
  finding.phases = phasesIn(uncured.length > 0 ? uncured : subjects);
  finding.from = Math.min(finding.from, ...subjects.map(({ since }) => since));

  const volts = [finding, ...subjects].flatMap(({ figures }) => figures?.volts ?? []);
  const worst = finding.kind === 'voltage_high' ? Math.max : Math.min;
  finding.figures = {
    ...subjects[0]?.figures,
    asksPanels: uncured.some(({ figures }) => figures?.asksPanels),
    volts: volts.length > 0 ? worst(...volts) : undefined,
  };
}

function end(finding: FindingRecord, { at, isCorrected }: Ending) {
  finding.to = Math.max(at, finding.from);
  finding.status = isCorrected ? 'corrected' : 'ended';
  finding.phases = finding.allPhases;
}
