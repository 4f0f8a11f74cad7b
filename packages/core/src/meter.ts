import * as z from 'zod';

export const PHASES = ['R', 'Y', 'B'] as const;
export type Phase = (typeof PHASES)[number];
export const phaseSchema = z.enum(PHASES);

export const meterKindSchema = z.enum(['single_phase', 'three_phase', 'solar_6ch']);
export type MeterKind = z.infer<typeof meterKindSchema>;

export const channelsSchema = z.literal([1, 3, 6], 'expected 1, 3 or 6 channels');
export type Channels = z.infer<typeof channelsSchema>;

export const KIND_BY_CHANNELS = { 1: 'single_phase', 3: 'three_phase', 6: 'solar_6ch' } as const;
export const CHANNELS_BY_KIND = { single_phase: 1, three_phase: 3, solar_6ch: 6 } as const;

export const hasSolar = (kind: MeterKind) => kind === 'solar_6ch';
export const phasesOf = (kind: MeterKind): readonly Phase[] =>
  kind === 'single_phase' ? PHASES.slice(0, 1) : PHASES;

export const serialSchema = z
  .string()
  .regex(/^[A-Z0-9-]{4,20}$/, 'expected 4 to 20 characters of A-Z, 0-9 and -');

export const nettingSchema = z.enum(['net', 'per_phase']);
export type Netting = z.infer<typeof nettingSchema>;

/** The config fields that a meter gets only if its `hello` lists them. */
export const METER_FEATURES = ['phaseOf', 'gridClamps'] as const;
export type MeterFeature = (typeof METER_FEATURES)[number];

export const wiringSchema = z.object({
  /** The voltage phase of each clamp, grid first. */
  phaseOf: z.array(phaseSchema).max(6),
  /** At `load`, the grid clamps measure the load, and the meter subtracts the solar. */
  gridClamps: z.enum(['grid', 'load']),
});
export type Wiring = z.infer<typeof wiringSchema>;

export const defaultPhaseOf = (channels: Channels): Phase[] =>
  [...PHASES, ...PHASES].slice(0, channels);

/** The channel of the clamp that measures a phase: its place in `invert` and `phaseOf`. */
export function channelOf(phaseOf: readonly Phase[], clamp: 'grid' | 'solar', phase: Phase) {
  const first = clamp === 'solar' ? PHASES.length : 0;
  const paired = phaseOf.slice(first, first + PHASES.length).indexOf(phase);
  return first + (paired < 0 ? PHASES.indexOf(phase) : paired);
}

export const meterConfigSchema = z.object({
  /** One flag per channel, grid first. */
  invert: z.array(z.boolean()).max(6),
  netting: nettingSchema,
  ...wiringSchema.partial().shape,
});
export type MeterConfig = z.infer<typeof meterConfigSchema>;

export const defaultMeterConfig = (channels: Channels): MeterConfig => ({
  invert: Array<boolean>(channels).fill(false),
  netting: 'net',
});
