import * as z from 'zod';
import { alertEventSchema } from '../api/alerts';
import { liveFrameSchema } from '../frame';

export const PHONE_LINK_PATH = '/live';

export const PHONE_CLOSE = {
  invalidMessage: 4400,
  /** The token is bad, lapsed or revoked, or never came. */
  unauthorized: 4401,
  /** The meter in the URL is not, or is no longer, this user's. */
  notFound: 4404,
  tooFrequent: 4429,
  tryAgainLater: 1013,
} as const;

export const fromPhoneSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  // React Native cannot see ping frames, so it finds a half-open socket with this and `pong`.
  z.object({ type: z.literal('ping') }),
]);
export type FromPhone = z.infer<typeof fromPhoneSchema>;

export const frameMessageSchema = z.object({
  type: z.literal('frame'),
  ...liveFrameSchema.shape,
  /** How long ago the reading reached the server. */
  ageMs: z.number().nonnegative(),
});
export type FrameMessage = z.infer<typeof frameMessageSchema>;

export const toPhoneSchema = z.discriminatedUnion('type', [
  // Answers the first `auth` only: a later one that is accepted changes nothing in the stream.
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('state'), meterId: z.string(), state: z.enum(['live', 'offline']) }),
  frameMessageSchema,
  z.object({ type: z.literal('alert'), event: alertEventSchema }),
  // Something stored has changed, so copies of it are stale. Without a meter, it is the account's.
  z.object({
    type: z.literal('changed'),
    meterId: z.string().nullable(),
    /** `meter`, or the word of the API's path after `/meters/:id/` or `/`, such as `tariff`. */
    what: z.string(),
  }),
  // On the socket for all meters: this one was deleted, handed over or is no longer shared.
  z.object({ type: z.literal('removed'), meterId: z.string() }),
]);
export type ToPhone = z.infer<typeof toPhoneSchema>;
