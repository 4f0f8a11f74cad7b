import * as z from 'zod';
import { liveFrameSchema } from '../frame';
import { instantSchema, lineSchema } from './fields';

export const MAX_KEYS_PER_ACCOUNT = 20;
export const KEY_NAME_MAX_LENGTH = 40;

/** `POST /me/keys` */
export const newKeySchema = z.strictObject({ name: lineSchema(KEY_NAME_MAX_LENGTH) });
export type NewKey = z.infer<typeof newKeySchema>;

/** The only time that the key itself is shown. */
export const issuedKeySchema = z.object({ id: z.string(), key: z.string() });
export type IssuedKey = z.infer<typeof issuedKeySchema>;

/** `GET /me/keys`, oldest first. */
export const listedKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: instantSchema,
  /** To within an hour. */
  lastUsedAt: instantSchema.nullable(),
});
export type ListedKey = z.infer<typeof listedKeySchema>;

/** `GET /meters/:id/now`: what a home-automation system polls. */
export const nowSchema = z.object({
  /** Null unless the meter is live. */
  power: liveFrameSchema.nullable(),
  /** Sums of the measured history, without imported files. A correction can lower them. */
  importWh: z.int(),
  exportWh: z.int(),
  solarWh: z.int(),
});
export type Now = z.infer<typeof nowSchema>;
