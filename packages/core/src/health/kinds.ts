import { hasSolar, type MeterKind } from '../meter';

/** Worst first. */
export const FINDING_KINDS = [
  'no_voltage',
  'voltage_high',
  'voltage_low',
  'solar_stopped',
  'clamp_wrong_phase',
  'clamp_reversed',
  'clamps_on_load_side',
  /** A grid clamp reads nothing at all. */
  'clamp_unplugged',
  /** The owner says that the panels produce while their clamps read nothing. */
  'solar_unmeasured',
  'export_exceeds_solar',
  'solar_low',
  /** A phase exports more than any measured solar explains, and the cause is not known yet. */
  'unexplained_export',
  'power_cut',
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

const SUSPECT_KINDS: readonly FindingKind[] = [
  'clamp_wrong_phase',
  'clamp_reversed',
  'clamps_on_load_side',
  'clamp_unplugged',
  'solar_unmeasured',
  'export_exceeds_solar',
];

/** Whether the energy counted under such a finding is wrong. */
export const makesEnergySuspect = (kind: FindingKind) => SUSPECT_KINDS.includes(kind);

/** More is exported than the meter sees made. */
export const isAboutExport = (kind: FindingKind) =>
  kind === 'export_exceeds_solar' || kind === 'unexplained_export';

/** Higher is worse, and every kind is above 0. */
export const severityOf = (kind: FindingKind) => FINDING_KINDS.length - FINDING_KINDS.indexOf(kind);

export const CHECKS = [
  'voltage',
  /** The grid clamps face the right way. */
  'grid_clamps',
  /** Each grid clamp is paired with its own phase's voltage. */
  'clamp_phases',
  // The rest apply to solar meters only.
  /** The grid clamps measure the grid, not the load. */
  'clamp_position',
  'solar_clamps',
  /** No more is exported than the panels make. */
  'energy_balance',
  'solar_producing',
  /** No lasting loss. */
  'solar_yield',
] as const;
export type Check = (typeof CHECKS)[number];

export const checksOf = (kind: MeterKind): readonly Check[] =>
  hasSolar(kind) ? CHECKS : CHECKS.slice(0, kind === 'single_phase' ? 2 : 3);

/** Why a check is not yet possible. */
export const WAITING_REASONS = [
  /** The meter has not sent 30 s of readings since it was added or rewired. */
  'needs_readings',
  /** The firmware sends no volts or amps. */
  'not_reported',
  /** Too little is switched on, on some phase. */
  'needs_load',
  'needs_clouds_or_dark',
  'needs_clouds',
  'needs_sunshine',
  'needs_whole_day',
  /** About five weeks. */
  'needs_history',
  /** The time zone is no place, so the sun's path is unknown until `latitude` is set. */
  'needs_latitude',
  'needs_answer',
  /** A battery or unmetered solar can explain any reading; only the guided test can tell. */
  'needs_guided_test',
  /** An open finding makes this one meaningless. */
  'needs_cure',
] as const;
export type WaitingReason = (typeof WAITING_REASONS)[number];

export const QUESTIONS = ['battery', 'unmetered_solar', 'panels_producing'] as const;
export type Question = (typeof QUESTIONS)[number];
