import * as z from 'zod';
import { PHASES, phaseSchema, type Phase } from '../meter';

export const PHASE_NAMINGS = [
  ['R', 'Y', 'B'],
  ['L1', 'L2', 'L3'],
  ['A', 'B', 'C'],
] as const;

export const latitudeSchema = z.number().min(-90).max(90);
export const solarKWpSchema = z.number().positive().max(100_000);
export const nominalVoltsSchema = z.number().min(100).max(400);
export const fuseAmpsSchema = z.number().positive().max(10_000);

/** What a `Meter` says of its site. */
export const siteSchema = z.object({
  /** Null where the time zone's is used. */
  latitude: z.number().nullable(),
  solarKWp: z.number().nullable(),
  /** Phase to neutral. Until it is set, the standard of the time zone's country. */
  nominalVolts: z.number(),
  fuseAmps: z.number().nullable(),
  phasesInUse: z.array(phaseSchema),
  /** Null until the owner says. */
  battery: z.boolean().nullable(),
  /** What to call R, Y and B. */
  phaseNames: z.array(z.string()),
});
export type Site = z.infer<typeof siteSchema>;

export const phaseNameOf = ({ phaseNames }: Pick<Site, 'phaseNames'>, phase: Phase) =>
  phaseNames[PHASES.indexOf(phase)] ?? phase;

/** The site's part of `PATCH /meters/:id`. Null brings back the default. */
export const sitePatchSchema = z.object({
  latitude: latitudeSchema.nullable(),
  solarKWp: solarKWpSchema.nullable(),
  nominalVolts: nominalVoltsSchema.nullable(),
  fuseAmps: fuseAmpsSchema.nullable(),
  phasesInUse: z
    .array(phaseSchema)
    .min(1, 'expected at least one phase')
    .max(PHASES.length)
    .overwrite((phases) => PHASES.filter((phase) => phases.includes(phase))),
  battery: z.boolean().nullable(),
  phaseNames: z
    .array(z.string())
    .refine(
      (names) => PHASE_NAMINGS.some((naming) => JSON.stringify(naming) === JSON.stringify(names)),
      'expected R, Y, B or L1, L2, L3 or A, B, C',
    ),
});
