import * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '../clock';

export const RECENT_SPAN_MS = 15 * MINUTE_MS;
export const RECENT_STEP_MS = 5 * SECOND_MS;
export const RECENT_STEPS = RECENT_SPAN_MS / RECENT_STEP_MS;

/** One series per phase, oldest step first: mean whole watts, or null where nothing arrived. */
const channelSeries = z.array(z.array(z.number().nullable()));

/** `GET /meters/:id/recent`. Times are on the server's clock, like the `ts` of frames. */
export const recentPowerSchema = z.object({
  /** Where the first step begins, at a multiple of `stepMs`. The last step contains `now`. */
  start: z.iso.datetime(),
  now: z.iso.datetime(),
  stepMs: z.number(),
  grid: channelSeries,
  /** Empty on meters without solar. Standby already reads as 0. */
  solar: channelSeries,
});
export type RecentPower = z.infer<typeof recentPowerSchema>;
