import type { Meter } from '../api/meters';

/** What the rules need to know of a meter. */
export type JudgedSite = Pick<
  Meter,
  | 'kind'
  | 'invert'
  | 'phaseOf'
  | 'gridClamps'
  | 'phasesInUse'
  | 'battery'
  | 'unmeteredSolar'
  | 'nominalVolts'
> & {
  /** True until the owner has set the voltage, or a reading has chosen its class. */
  choosesVoltsClass: boolean;
};
