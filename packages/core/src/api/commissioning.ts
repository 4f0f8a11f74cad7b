import * as z from 'zod';
import { meterKindSchema, phaseSchema, wiringSchema } from '../meter';
import { idSchema, instantSchema } from './fields';
import { checkResultSchema } from './health';
import { siteSchema } from './site';

/** Older ones make room for new ones. */
export const MAX_COMMISSIONING_RECORDS = 20;

export const clampOutcomeSchema = z.enum([
  'passed',
  /** It failed, was cured, and then passed. */
  'corrected',
  'reversed',
  'wrong_phase',
  'unplugged',
  'not_tested',
  /** A solar clamp, while its phase generates nothing. */
  'not_yet_possible',
]);
export type ClampOutcome = z.infer<typeof clampOutcomeSchema>;

const figure = z.number().min(-1e8).max(1e8);

const clampResultSchema = z.strictObject({
  clamp: z.enum(['grid', 'solar']),
  phase: phaseSchema,
  outcome: clampOutcomeSchema,
  /** The power that it was tested with. */
  testW: figure.optional(),
});
export type ClampResult = z.infer<typeof clampResultSchema>;

const phaseReadingSchema = z.strictObject({
  phase: phaseSchema,
  gridW: figure,
  solarW: figure.optional(),
  volts: figure.optional(),
  amps: figure.optional(),
  pf: figure.optional(),
});

/** `POST /meters/:id/commissioning`. It takes no text, so no password can get into a record. */
export const commissioningInputSchema = z.strictObject({
  /** A clamp in use that is left out counts as not tested. */
  clamps: z.array(clampResultSchema).max(6),
  readings: z.array(phaseReadingSchema).max(3),
});
export type CommissioningInput = z.infer<typeof commissioningInputSchema>;

/** `GET /meters/:id/commissioning` lists these, newest first. */
export const commissioningRecordSchema = z.object({
  id: z.string(),
  at: instantSchema,
  /** A name, or else an email address. Null once that account is deleted. */
  by: z.string().nullable(),
  /** `incomplete`: nothing failed, but some clamp was not tested. */
  result: z.enum(['passed', 'incomplete', 'failed']),
  serial: z.string(),
  kind: meterKindSchema,
  firmware: z.string(),
  rssi: z.number().nullable(),
  site: siteSchema,
  wiring: wiringSchema.extend({ invert: z.array(z.boolean()) }),
  ...commissioningInputSchema.shape,
  /** The server's own checks at that moment. */
  checks: z.array(checkResultSchema),
});
export type CommissioningRecord = z.infer<typeof commissioningRecordSchema>;

/** Of `GET /meters/:id/commissioning/:recordId/page`, which gives a record as one HTML page. */
export const recordParamsSchema = z.object({ id: idSchema, recordId: idSchema });

export const isProven = (outcome: ClampOutcome) => outcome === 'passed' || outcome === 'corrected';

export const isFault = (outcome: ClampOutcome) =>
  outcome === 'reversed' || outcome === 'wrong_phase' || outcome === 'unplugged';

export function resultOfClamps(clamps: readonly ClampResult[]): CommissioningRecord['result'] {
  if (clamps.some(({ outcome }) => isFault(outcome))) return 'failed';
  return clamps.every(({ outcome }) => isProven(outcome)) ? 'passed' : 'incomplete';
}
