import * as z from 'zod';
import {
  channelsSchema,
  meterConfigSchema,
  meterKindSchema,
  nettingSchema,
  phaseSchema,
  serialSchema,
  wiringSchema,
} from '../meter';
import { type Permission, roleSchema } from '../roles';
import { localDateSchema } from './energy';
import { amountSchema, instantSchema, lineSchema } from './fields';
import { findingKindSchema, healthSummarySchema } from './health';
import { sitePatchSchema, siteSchema } from './site';

export const METER_NAME_MAX_LENGTH = 40;
export const meterNameSchema = lineSchema(METER_NAME_MAX_LENGTH);

export const meterStateSchema = z.enum(['provisioning', 'live', 'offline']);
export type MeterState = z.infer<typeof meterStateSchema>;

/** The form of an IANA name. The server also checks that the zone exists. */
export const timezoneSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z][\w+/-]{0,63}$/, 'expected an IANA time zone, such as Europe/Berlin');

export const co2FactorSchema = z.number().min(0).max(2000);

export const meterSchema = z.object({
  id: z.string(),
  serial: z.string(),
  ownerId: z.string(),
  /** The caller's. */
  role: roleSchema,
  name: z.string(),
  kind: meterKindSchema,
  firmware: z.string(),
  state: meterStateSchema,
  lastSeenAt: instantSchema.nullable(),
  createdAt: instantSchema,
  timezone: z.string(),
  /** Nobody has given a zone, so days are counted in UTC until the owner sets `timezone`. */
  timezoneAssumed: z.boolean(),
  /** The last Bluetooth session whose Wi-Fi credentials reached the server. */
  setupSession: z.string().nullable(),
  ...meterConfigSchema.shape,
  ...wiringSchema.shape,
  ...siteSchema.shape,
  /** From the meter's last `hello`. Null on firmware that sends none. */
  features: z.array(z.string()).nullable(),
  rssi: z.number().nullable(),
  /** The kinds of its open findings, worst first. */
  attention: z.array(findingKindSchema),
  health: healthSummarySchema,
  /** The clamps or the netting were changed, and the meter has yet to receive that. */
  configPending: z.boolean(),
  /** In the tariff's currency, like `savedBefore`. Both are null for an installer. */
  systemCost: z.string().nullable(),
  savedBefore: z.string().nullable(),
  /** `savedBefore` covers the history before this date; by default, before the meter was added. */
  savedBeforeUntil: z.iso.date().nullish(),
  co2GramsPerKWh: z.number().nullable(),
  /** Whether the site has solar that this meter does not measure; null until the owner says. */
  unmeteredSolar: z.boolean().nullable(),
});
export type Meter = z.infer<typeof meterSchema>;

/** Sets one clamp, and leaves the others as they are. Channels count from 0, grid first. */
const clampPatchSchema = z.strictObject({
  channel: z.int().min(0).max(5),
  invert: z.boolean().optional(),
  phaseOf: phaseSchema.optional(),
});

export const meterPatchSchema = z
  .strictObject({
    name: meterNameSchema,
    timezone: timezoneSchema,
    invert: meterConfigSchema.shape.invert,
    netting: nettingSchema,
    ...wiringSchema.shape,
    ...sitePatchSchema.shape,
    clamps: z.array(clampPatchSchema).max(6),
    systemCost: amountSchema.nullable(),
    savedBefore: amountSchema.nullable(),
    savedBeforeUntil: localDateSchema.nullable(),
    co2GramsPerKWh: co2FactorSchema.nullable(),
    unmeteredSolar: z.boolean().nullable(),
  })
  .partial();
export type MeterPatch = z.input<typeof meterPatchSchema>;

const INSTALLERS_FIELDS = [
  'clamps',
  'unmeteredSolar',
  ...Object.keys(meterConfigSchema.shape),
  ...Object.keys(sitePatchSchema.shape),
];

/** What it takes to change these fields of a meter. */
export const permissionToChange = (fields: string[]): Permission =>
  fields.every((field) => INSTALLERS_FIELDS.includes(field)) ? 'install' : 'manage';

export const claimRequestSchema = z.strictObject({ serial: serialSchema });
export const claimSchema = z.object({ nonce: z.string() });
export type Claim = z.infer<typeof claimSchema>;

export const setupSessionSchema = z.string().regex(/^[0-9a-f]{64}$/, 'expected 64 hex digits');

/** A wrong nonce or proof is the server's to refuse, with one answer for all of them. */
const opaqueSchema = z.string().regex(/^[\w-]{1,128}$/, 'expected hex digits');

// All but the zone is under the meter's proof, so no Wi-Fi password can be stored by mistake.
export const addMeterSchema = z.strictObject({
  serial: serialSchema,
  nonce: opaqueSchema,
  session: setupSessionSchema,
  channels: channelsSchema,
  firmware: z.string().regex(/^[ -~]{1,128}$/, 'expected 1 to 128 printable ASCII characters'),
  proof: opaqueSchema,
  /** Without one, days are counted in UTC until the owner is asked. */
  timezone: timezoneSchema.optional(),
});
export type AddMeter = z.infer<typeof addMeterSchema>;

export const addedMeterSchema = meterSchema.extend({ grant: z.string() });
export type AddedMeter = z.infer<typeof addedMeterSchema>;
