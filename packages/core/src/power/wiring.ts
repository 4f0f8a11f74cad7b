import { SECOND_MS } from '../clock';
import { LIVE_WINDOW_MS } from '../link/phone-link';
import { hasSolar, PHASES, phasesOf, type MeterKind, type Phase } from '../meter';
import { isImpossibleLoad, NOISE_W, type PhasePower } from './figures';

/** A fault is reported once every reading of this span shows it. */
export const FAULT_PERSISTS_MS = 30 * SECOND_MS;

/** A large inverter can draw this much on one phase while it sleeps. */
const LARGE_STANDBY_W = 150;
const DEAD_PHASE_BELOW_VOLTS = 50;

export type FaultKind =
  | 'noVoltage'
  | 'solarReversed'
  | 'gridReversed'
  | 'negativeLoad'
  /** A meter without solar clamps exports, and nobody has said yet whether the site has solar. */
  | 'unexplainedExport';

export interface WiringFault {
  kind: FaultKind;
  phases: Phase[];
}

export interface Site {
  kind: MeterKind;
  unmeteredSolar: boolean | null;
}

export interface PowerSample {
  atMs: number;
  phases: readonly PhasePower[];
}

export const sunShinesOn = (phases: readonly PhasePower[]) =>
  phases.some((row) => (row.solarW ?? 0) > NOISE_W);

/** Each phase gets one explanation: the cause, not the symptoms that follow from it. */
function suspect(row: PhasePower, sunny: boolean, site: Site): FaultKind | null {
  const solarW = row.solarW ?? 0;
  if (row.volts !== undefined && row.volts < DEAD_PHASE_BELOW_VOLTS) return 'noVoltage';
  if (solarW < -(sunny ? NOISE_W : LARGE_STANDBY_W)) return 'solarReversed';
  if (site.unmeteredSolar || !isImpossibleLoad(row.gridW + Math.max(0, solarW))) return null;
  if (hasSolar(site.kind)) return sunny ? 'negativeLoad' : 'gridReversed';
  return site.unmeteredSolar === null ? 'unexplainedExport' : 'gridReversed';
}

/** The unbroken run of samples that ends now and spans the persistence time, if there is one. */
function lastSpan(samples: readonly PowerSample[]): PowerSample[] | null {
  const span: PowerSample[] = [];
  for (let index = samples.length - 1, sample; (sample = samples[index]); index--) {
    if ((span.at(-1) ?? sample).atMs - sample.atMs > LIVE_WINDOW_MS) return null;
    span.push(sample);
    if ((span[0] ?? sample).atMs - sample.atMs >= FAULT_PERSISTS_MS) return span;
  }
  return null;
}

/** The faults that persist in `samples` (oldest first); null while there are too few to tell. */
export function checkWiring(samples: readonly PowerSample[], site: Site): WiringFault[] | null {
  const span = lastSpan(samples);
  if (!span) return null;
  const faults: WiringFault[] = [];
  phasesOf(site.kind).forEach((phase, index) => {
    const suspectIn = ({ phases }: PowerSample) =>
      phases[index] && suspect(phases[index], sunShinesOn(phases), site);
    const kind = span[0] && suspectIn(span[0]);
    if (!kind || span.some((sample) => suspectIn(sample) !== kind)) return;
    const known = faults.find((fault) => fault.kind === kind);
    if (known) known.phases.push(phase);
    else faults.push({ kind, phases: [phase] });
  });
  return faults;
}

/** A clamp's place in the meter's `invert` flags: grid first, then solar. */
export const clampChannel = (clamp: 'grid' | 'solar', phase: Phase) =>
  PHASES.indexOf(phase) + (clamp === 'solar' ? PHASES.length : 0);

/** The channels to flip to cure a fault; none where flipping would be a guess. */
export function channelsToFlip({ kind, phases }: WiringFault): number[] {
  if (kind !== 'solarReversed' && kind !== 'gridReversed') return [];
  return phases.map((phase) => clampChannel(kind === 'solarReversed' ? 'solar' : 'grid', phase));
}

export const flipChannels = (invert: readonly boolean[], channels: readonly number[]) =>
  invert.map((flipped, channel) => flipped !== channels.includes(channel));
