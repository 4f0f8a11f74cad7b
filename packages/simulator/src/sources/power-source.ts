/** One value per phase in R, Y, B order, or a total that is shared evenly among the phases. */
export type Watts = number | readonly number[];

/** What really flows at a site, before any clamp measures it. */
export interface SitePower {
  /** Positive is import, negative is export. */
  gridW: Watts;
  solarW?: Watts;
  /** Reactive power of each phase, beyond a home's usual. */
  loadVar?: readonly number[];
  /** In place of a healthy supply's. */
  volts?: readonly number[];
}

export interface PowerSpan {
  /** Null while the site has no supply, so that its meter is dark. */
  power: SitePower | null;
  endsAt: number;
  /** The meter reports this dark span as a power cut. A recording's missing rows are none. */
  isPowerCut?: boolean;
}

export interface PowerSource {
  /** The power that the registers count from `ts` until the span ends. */
  spanAt(ts: number): PowerSpan;
  /** What a reading shows, where the source has finer detail than its spans. */
  instantAt?(ts: number): SitePower;
}

export const sum = (values: readonly number[]) => values.reduce((total, each) => total + each, 0);

/** Fits a source's watts to a meter's phases without changing their total. */
export function perPhase(watts: Watts, phases: number): readonly number[] {
  if (typeof watts !== 'number') {
    return watts.length === phases ? watts : perPhase(sum(watts), phases);
  }
  const share = Math.round(watts / phases);
  return phases === 1 ? [watts] : [watts - 2 * share, share, share];
}
