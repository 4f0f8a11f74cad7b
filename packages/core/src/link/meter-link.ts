import * as z from 'zod';
import { type Channels, meterConfigSchema } from '../meter';

export const METER_LINK_PATH = '/ingest';
export const SETUP_SESSION_HEADER = 'setup-session';
export const MAX_LOG_ENTRIES = 1000;
const MAX_CHANNEL_W = 100_000_000;

export const METER_CLOSE = {
  /** A newer connection of the same meter took over. */
  replaced: 4409,
  /** The key that opened this link no longer belongs to the serial. */
  unauthorized: 4401,
  tooFrequent: 4429,
  /** The server cannot read its database. */
  tryAgainLater: 1013,
} as const;

const registerWh = z.int().nonnegative();
export const registersSchema = z.object({
  epoch: z.int().nonnegative(),
  importWh: registerWh,
  exportWh: registerWh,
  solarWh: registerWh,
});
export type Registers = z.infer<typeof registersSchema>;

const seq = z.int().positive();
const electrical = z.number().min(0).max(1_000_000).optional();

/** One phase's cumulative registers, and its extremes since the entry before. */
export const phaseEntrySchema = z.object({
  importWh: registerWh,
  exportWh: registerWh,
  solarWh: registerWh.optional(),
  minV: electrical,
  meanV: electrical,
  maxV: electrical,
  maxA: electrical,
});
export type PhaseEntry = z.infer<typeof phaseEntrySchema>;

export const logEntrySchema = z.object({
  seq,
  ts: z.int(),
  ...registersSchema.shape,
  /** On a boot entry: when the supply went. */
  offAt: z.int().optional(),
  phases: z.array(phaseEntrySchema).max(3).optional(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const readable = registerWh.nullable().catch(null);

/** What is left of an entry whose time and epoch are sound, and at least one register. */
export const damagedEntrySchema = logEntrySchema
  .extend({
    importWh: readable,
    exportWh: readable,
    solarWh: readable,
    offAt: logEntrySchema.shape.offAt.catch(undefined),
    phases: logEntrySchema.shape.phases.catch(undefined),
  })
  .refine(({ importWh, exportWh, solarWh }) => (importWh ?? exportWh ?? solarWh) !== null);
/** A register that could not be read is null. */
export type ReceivedEntry = z.infer<typeof damagedEntrySchema>;

/** Why entries that were acknowledged are not in the history. */
export const dropReasonSchema = z.enum([
  'repeated',
  'no_owner',
  'before_history',
  'in_future',
  'out_of_order',
  'bad_registers',
  'damaged',
  'wild_seq',
]);
export type DropReason = z.infer<typeof dropReasonSchema>;
export type DropCounts = Partial<Record<DropReason, number>>;

export const inSeqOrder = (entries: { seq: number }[]) =>
  entries.every(
    ({ seq }, index) => Number.isSafeInteger(seq) && seq > (entries[index - 1]?.seq ?? 0),
  );

const logSchemaOf = <Entry>(entries: z.ZodType<Entry[], unknown[]>) =>
  z.object({
    type: z.literal('log'),
    entries: z
      .array(z.unknown())
      .min(1, 'expected at least 1 entry')
      .max(MAX_LOG_ENTRIES, `expected at most ${MAX_LOG_ENTRIES} entries`)
      .pipe(entries),
  });

export const logMessageSchema = logSchemaOf(
  z.array(logEntrySchema).refine(inSeqOrder, 'expected ascending seq'),
);
/** The least that can be acknowledged. A meter resends a refused log for ever. */
export const damagedLogSchema = logSchemaOf(z.array(z.looseObject({ seq: z.number() })));

function readingSchemaOf(phases: number, solarChannels: number) {
  const values = (count: number, value: z.ZodNumber) =>
    z.array(value).length(count, {
      error: ({ input }) =>
        `expected ${count} value${count === 1 ? '' : 's'}, got ${(input as unknown[]).length}`,
    });
  const watts = z.number().min(-MAX_CHANNEL_W).max(MAX_CHANNEL_W);
  const solar = values(solarChannels, watts);
  const perPhase = values(phases, z.number()).optional();
  return z.object({
    type: z.literal('reading'),
    ts: z.number(),
    grid: values(phases, watts),
    solar: solarChannels > 0 ? solar : solar.optional(),
    volts: perPhase,
    amps: perPhase,
    pf: perPhase,
    vars: values(phases + solarChannels, z.number()).optional(),
    ...registersSchema.shape,
  });
}

export interface Reading extends Registers {
  type: 'reading';
  /** The meter's own clock, which decides nothing. */
  ts: number;
  /** Watts per phase in R, Y, B order: + import, - export. */
  grid: number[];
  solar?: number[];
  volts?: number[];
  amps?: number[];
  pf?: number[];
  /** Reactive power of each clamp, grid first: + when the current lags. */
  vars?: number[];
}

/** Sent after each welcome, and then hourly. */
export const helloSchema = z.object({
  type: z.literal('hello'),
  firmware: z
    .string()
    .regex(/^[ -~]{1,128}$/, 'expected 1 to 128 printable ASCII characters')
    .optional(),
  features: z.array(z.string().max(64)).max(64).optional(),
  rssi: z.number().min(-150).max(0).optional(),
  uptimeS: z.number().nonnegative().optional(),
});
export type Hello = z.infer<typeof helloSchema>;

export const READING_SCHEMAS: Record<Channels, z.ZodType<Reading>> = {
  1: readingSchemaOf(1, 0),
  3: readingSchemaOf(3, 0),
  6: readingSchemaOf(3, 3),
};

export const meterErrorCodeSchema = z.enum([
  'invalid_json',
  'unknown_type',
  'invalid_reading',
  'invalid_hello',
  'invalid_log',
  'invalid_entry',
  'too_large',
  'too_deep',
  'rate_limited',
  'unavailable',
]);
export type MeterErrorCode = z.infer<typeof meterErrorCodeSchema>;

export const toMeterSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('welcome'),
    now: z.int(),
    logAfter: z.int().nonnegative(),
    config: meterConfigSchema,
  }),
  z.object({ type: z.literal('config'), config: meterConfigSchema }),
  z.object({
    type: z.literal('ack'),
    upTo: z.int(),
    dropped: z.record(z.string(), z.int()).optional(),
  }),
  z.object({ type: z.literal('error'), code: meterErrorCodeSchema, message: z.string() }),
]);
export type ToMeter = z.infer<typeof toMeterSchema>;
