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
  /** The site's own, or else its time zone's. */
  latitude: number | null;
  /** True until the owner has set the voltage, or a reading has chosen its class. */
  choosesVoltsClass: boolean;
};
