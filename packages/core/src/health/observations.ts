import type { Phase } from '../meter';
import type { FindingKind } from './kinds';

/** What is judged of each phase. */
export const PHASE_TOPICS = [
  /** The voltage from reading to reading, and its mean over a quarter-hour. */
  'level',
  'mean',
  /** The grid clamp, and the solar clamp. */
  'grid',
  'solar',
  /** Export beyond the measured solar. */
  'surplus',
] as const;
export type PhaseTopic = (typeof PHASE_TOPICS)[number];

/** What is judged of the whole site. */
export type SiteTopic = 'position' | 'battery' | 'balance' | 'producing' | 'yield';
export type Topic = PhaseTopic | SiteTopic;

export type Verdict =
  | 'passed'
  /** A grid clamp faces the right way, but without amps its phase cannot be told. */
  | 'faces_right'
  /** Nothing is shown to be wrong, but an earlier pass no longer holds. */
  | 'unclear'
  | 'like_battery'
  | FindingKind;

export interface Figures {
  volts?: number;
  /** The phase's solar clamp read nothing, so the export may be solar after all. */
  asksPanels?: boolean;
  /** The site has looked like one with a battery, which would explain the export. */
  asksBattery?: boolean;
  /** The phase whose solar fell behind the others'. */
  phase?: Phase;
  lostShare?: number;
  lostWhPerDay?: number;
  exportWh?: number;
  solarWh?: number;
}

/** What a rule concluded from evidence that lasted from `since` to `at`. */
export interface Observation {
  topic: Topic;
  phase?: Phase;
  verdict: Verdict;
  since: number;
  at: number;
  /** When the rule last saw this pass, which may be later than it last said so. */
  passedAt?: number;
  figures?: Figures;
}

export const isPass = (verdict: Verdict | undefined) =>
  verdict === 'passed' || verdict === 'faces_right';

export const isFault = (verdict: Verdict | undefined): verdict is FindingKind =>
  verdict !== undefined && !isPass(verdict) && verdict !== 'unclear' && verdict !== 'like_battery';
