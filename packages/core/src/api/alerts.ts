import * as z from 'zod';
import { idSchema } from './fields';
import { findingKindSchema } from './health';

export const ALERT_KINDS = [
  'meter_offline',
  'meter_online',
  'import_above',
  'export_above',
  'solar_below_expected',
  'new_finding',
] as const;
export const alertKindSchema = z.enum(ALERT_KINDS);
export type AlertKind = z.infer<typeof alertKindSchema>;

/** A threshold given for a kind that takes `none` is dropped. */
export const THRESHOLD_USE = {
  meter_offline: 'none',
  meter_online: 'none',
  import_above: 'required',
  export_above: 'required',
  solar_below_expected: 'optional',
  new_finding: 'none',
} as const satisfies Record<AlertKind, string>;

export const MAX_THRESHOLD_W = 100_000_000;
export const MAX_RULES_PER_METER = 50;
const MAX_LISTED_EVENTS = 1000;

export const thresholdWSchema = z
  .number()
  .min(0, 'expected 0 W or more')
  .max(MAX_THRESHOLD_W, 'expected at most 100 MW');

export const alertRuleSchema = z.object({
  id: z.string(),
  meterId: z.string(),
  kind: alertKindSchema,
  thresholdW: z.number().nullable(),
  enabled: z.boolean(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

const ruleFields = z.strictObject({
  meterId: idSchema,
  kind: alertKindSchema,
  thresholdW: thresholdWSchema.nullish(),
  enabled: z.boolean(),
});

/** `POST /alert-rules` */
export const newAlertRuleSchema = ruleFields.refine(
  ({ kind, thresholdW }) => THRESHOLD_USE[kind] !== 'required' || typeof thresholdW === 'number',
  { path: ['thresholdW'], error: 'this kind of alert needs a threshold' },
);
export type NewAlertRule = z.infer<typeof newAlertRuleSchema>;

/** `PATCH /alert-rules/:id`. The changed rule must be valid as a new one. */
export const alertRuleChangeSchema = ruleFields.partial();
export type AlertRuleChange = z.infer<typeof alertRuleChangeSchema>;

export const alertEventSchema = z.object({
  id: z.string(),
  /** Events outlive the rule that fired them. */
  ruleId: z.string(),
  meterId: z.string(),
  ts: z.iso.datetime(),
  /** An English sentence. The fields from `kind` on let the app word its own. */
  message: z.string(),
  read: z.boolean(),
  kind: alertKindSchema,
  meterName: z.string(),
  /** The level that was crossed, and the power that crossed it; null for offline and online. */
  thresholdW: z.number().nullable(),
  valueW: z.number().nullable(),
  /** Set on `new_finding`. */
  findingKind: findingKindSchema.nullable(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

/** The `ruleId` of the events that come from `allMeters`. */
export const ALL_METERS_RULE_ID = 'all-meters';

/** `GET /alert-settings`. `PUT` and `DELETE /meters/:id/silence` reply with it too. */
export const alertSettingsSchema = z.object({
  /** Hear of findings and outages on every meter, without a rule for each. */
  allMeters: z.boolean(),
  /** Left out of `allMeters`. Their own rules still fire. */
  silencedMeterIds: z.array(z.string()),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

/** `PUT /alert-settings` */
export const alertSettingsChangeSchema = z.strictObject({ allMeters: z.boolean() });

/** `GET /alert-events`, newest first. */
export const alertEventsQuerySchema = z.strictObject({
  limit: z.coerce.number().int().min(1).max(MAX_LISTED_EVENTS).default(100),
});

/** `POST /alert-events/read`. Without `ids`, marks all of the user's events. */
export const markReadSchema = z.strictObject({
  ids: z.array(idSchema).max(MAX_LISTED_EVENTS).optional(),
});

/** A random id of the installation. `DELETE /device-tokens/:token` removes it. */
const installationIdSchema = z
  .string()
  .regex(/^[\w-]{8,100}$/, 'expected 8 to 100 letters, digits, - and _');

/** `PUT /device-tokens` */
export const deviceTokenSchema = z.strictObject({
  token: installationIdSchema,
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
