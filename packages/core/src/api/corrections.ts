import * as z from 'zod';
import { localDateSchema } from './energy';
import { idSchema, instantSchema } from './fields';

export const UNDO_DAYS = 30;

/** A date in the meter's zone, which stands for its start, or a quarter-hour of that date. */
export const localTimeSchema = z
  .string()
  .refine(
    (text) =>
      /^.{10}(T([01]\d|2[0-3]):(00|15|30|45))?$/.test(text) &&
      localDateSchema.safeParse(text.slice(0, 10)).success,
    'expected a date or a quarter-hour, such as 2026-10-25 or 2026-10-25T14:15',
  );

/** `to` is exclusive. */
export const periodSchema = z.strictObject({ from: localTimeSchema, to: localTimeSchema });
export type Period = z.infer<typeof periodSchema>;

const energy = { importWh: z.int(), exportWh: z.int(), solarWh: z.int() };

/** What erasing a period would take out. */
export const erasurePreviewSchema = z.object({ hasData: z.boolean(), ...energy });
export type ErasurePreview = z.infer<typeof erasurePreviewSchema>;

export const erasureSchema = z.object({
  id: z.string(),
  from: z.string(),
  to: z.string(),
  erasedAt: instantSchema,
  undoUntil: instantSchema,
});
export type Erasure = z.infer<typeof erasureSchema>;

export const setAsideSchema = z.object({
  id: z.string(),
  from: instantSchema,
  to: instantSchema,
  ...energy,
  /** `waiting`: the next entries may yet explain it. `impossible`: more than 5 MW, which no meter measures. */
  state: z.enum(['waiting', 'set_aside', 'counted', 'impossible']),
});
export type SetAsideEnergy = z.infer<typeof setAsideSchema>;

export const countingSchema = z.strictObject({ counted: z.boolean() });

export const correctionsSchema = z.object({
  today: z.string(),
  /** Those that can still be undone, newest first. */
  erasures: z.array(erasureSchema),
  /** The newest 200, newest first. */
  setAside: z.array(setAsideSchema),
});
export type Corrections = z.infer<typeof correctionsSchema>;

/** The new meter, which the caller has just added. */
export const replacementSchema = z.strictObject({ withMeterId: idSchema });
