import * as z from 'zod';
import { CHECKS, FINDING_KINDS, QUESTIONS, WAITING_REASONS } from '../health/kinds';
import { phaseSchema } from '../meter';
import { idSchema, instantSchema } from './fields';

export const findingKindSchema = z.enum(FINDING_KINDS);
export const questionSchema = z.enum(QUESTIONS);

/** What the app offers for a finding. */
export const remedySchema = z.enum([
  /** Invert the `clamp` of each of its phases. */
  'flip',
  /** Never a flip. */
  'guided_test',
  /** Set `gridClamps`, or move the clamps. */
  'clamp_position',
  /** Ask its `question`. */
  'answer',
  /** The record, to send to the utility. */
  'supply_report',
  'advice',
]);
export type Remedy = z.infer<typeof remedySchema>;

/** `GET /meters/:id/findings` lists these, newest first. */
export const findingSchema = z.object({
  id: z.string(),
  kind: findingKindSchema,
  /** Empty when it is about the whole site. */
  phases: z.array(phaseSchema),
  from: instantSchema,
  /** Null while it lasts. */
  to: instantSchema.nullable(),
  /** Later than `from`: a clamp finding starts at the last passed check or change of wiring. */
  detectedAt: instantSchema,
  clamp: z.enum(['grid', 'solar']).nullable(),
  /**
   * `verifying`: still open; a cure is set, and readings have yet to show that it worked.
   * `corrected`: they did. `ended`: it is over without a cure from the app.
   */
  status: z.enum(['open', 'verifying', 'corrected', 'ended', 'mistaken']),
  /** Only hides this one's notice. It stays open, and in `attention`. */
  dismissed: z.boolean(),
  /** Whether the energy under it is kept out of savings. */
  suspect: z.boolean(),
  remedy: remedySchema,
  question: questionSchema.nullable(),
  /** The worst voltage seen, on voltage findings. */
  volts: z.number().nullable(),
  /** From 0 to 1, on `solar_low` and `solar_stopped`. */
  lostShare: z.number().nullable(),
  lostWhPerDay: z.int().nullable(),
  /** An estimate. Null without a tariff, and for an installer. */
  costPerDay: z.string().nullable(),
  currency: z.string().nullable(),
  /** A day's figures, on `export_exceeds_solar`. */
  exportWh: z.int().nullable(),
  solarWh: z.int().nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

export const MAX_LISTED_FINDINGS = 1000;
/** The limit counts those that have ended; the open ones are always listed. */
export const findingsQuerySchema = z.strictObject({
  limit: z.coerce.number().int().min(1).max(MAX_LISTED_FINDINGS).default(200),
});

export const findingParamsSchema = z.object({ id: idSchema, findingId: idSchema });

/** `PATCH /meters/:id/findings/:findingId`. Only the owner may call one mistaken. */
export const findingPatchSchema = z
  .strictObject({ dismissed: z.boolean(), mistaken: z.literal(true) })
  .partial();
export type FindingPatch = z.infer<typeof findingPatchSchema>;

export const checkStatusSchema = z.enum(['passed', 'failed', 'not_yet_possible']);
export type CheckStatus = z.infer<typeof checkStatusSchema>;

export const checkResultSchema = z.object({
  check: z.enum(CHECKS),
  status: checkStatusSchema,
  /** Set when it is not yet possible. */
  reason: z.enum(WAITING_REASONS).nullable(),
  /** The phases that failed, or that still wait. */
  phases: z.array(phaseSchema),
  /** Set when it has passed. */
  passedAt: instantSchema.nullable(),
});
export type CheckResult = z.infer<typeof checkResultSchema>;

/** A `Meter`'s health in one line. Of an offline meter it tells the past. */
export const healthSummarySchema = z.object({
  /** `healthy` only when every check has passed. */
  state: z.enum(['fault', 'question', 'unchecked', 'partly_checked', 'healthy']),
  passedChecks: z.int(),
  totalChecks: z.int(),
  /** When the worst open finding began. */
  since: instantSchema.nullable(),
});
export type HealthSummary = z.infer<typeof healthSummarySchema>;

/** `GET /meters/:id/health` */
export const healthSchema = healthSummarySchema.extend({
  /** Only those that apply to this meter. */
  checks: z.array(checkResultSchema),
  /** Those of the open findings too. */
  questions: z.array(questionSchema),
  /** The open ones, worst first. */
  findings: z.array(findingSchema),
});
export type Health = z.infer<typeof healthSchema>;

/** `POST /meters/:id/health/answers`, which replies with the new `Health`. */
export const answerSchema = z.strictObject({ question: questionSchema, answer: z.boolean() });
export type Answer = z.infer<typeof answerSchema>;
