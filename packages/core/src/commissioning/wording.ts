import type { ClampOutcome, CommissioningRecord } from '../api/commissioning';
import type { CheckStatus } from '../api/health';
import type { Check } from '../health/kinds';

// The app and the record's page say these in the same words.

export const CHECK_NAMES = {
  voltage: 'Supply voltage',
  grid_clamps: 'Grid clamps’ direction',
  clamp_phases: 'Clamps on their phases',
  clamp_position: 'Grid clamps’ position',
  solar_clamps: 'Solar clamps',
  energy_balance: 'Export within solar',
  solar_producing: 'Panels working',
  solar_yield: 'No lasting solar loss',
} as const satisfies Record<Check, string>;

export const CHECK_STATUS_WORDS = {
  passed: 'Passed',
  failed: 'Failed',
  not_yet_possible: 'Not yet possible',
} as const satisfies Record<CheckStatus, string>;

export const OUTCOME_WORDS = {
  passed: 'Passed',
  corrected: 'Corrected',
  reversed: 'Reversed',
  wrong_phase: 'Wrong phase',
  unplugged: 'Unplugged',
  not_tested: 'Not tested',
  not_yet_possible: 'Not yet possible',
} as const satisfies Record<ClampOutcome, string>;

export const RESULT_SENTENCES = {
  passed: 'Every clamp passed its test',
  incomplete: 'Not every clamp is tested',
  failed: 'The installation has a fault',
} as const satisfies Record<CommissioningRecord['result'], string>;
