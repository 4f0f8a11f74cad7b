import { HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import { createAddressOf } from './client-address';
import { RateLimit } from './rate-limit';

export const MAX_BODY_BYTES = 64 * 1024;

export type Limits = ReturnType<typeof createLimits>;

/** Counted in each node's memory. docs/operator/api.md lists them. */
export const createLimits = ({ clock, settings }: ServerContext) => ({
  addressOf: createAddressOf(settings.trustedProxies),
  callsByAccount: new RateLimit(clock, settings.apiCallsPerMinute, MINUTE_MS),
  refreshesBySession: new RateLimit(clock, 30, MINUTE_MS),
  claimsByAccount: new RateLimit(clock, 1000, 5 * MINUTE_MS),
  wrongCodesByAccount: new RateLimit(clock, 10, 15 * MINUTE_MS),
  wrongPasswordsByEmail: new RateLimit(clock, 10, 15 * MINUTE_MS),
  wrongPasswordsBySession: new RateLimit(clock, 10, 15 * MINUTE_MS),
  wrongPasswordsByAddress: new RateLimit(clock, 100, 15 * MINUTE_MS),
  mailsByAccount: new RateLimit(clock, 5, HOUR_MS),
  resetsByEmail: new RateLimit(clock, 5, HOUR_MS),
  resetsByAddress: new RateLimit(clock, 30, HOUR_MS),
  signUpsByAddress: new RateLimit(clock, 100, HOUR_MS),
  /** Turns only refusals into 429s, so a faulty client never shuts out its neighbours. */
  badCredentialsByAddress: new RateLimit(clock, 300, MINUTE_MS),
});
