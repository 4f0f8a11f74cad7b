import { SECOND_MS } from '@smart-meter/core/clock';
import type { Rate } from '../http/token-bucket';

// docs/operator/phone-link.md lists these limits.
export const MAX_MESSAGE_BYTES = 4096;
export const MESSAGE_RATE: Rate = { burst: 60, perSecond: 2 };
export const AUTH_DEADLINE_MS = 10 * SECOND_MS;
export const MAX_UNAUTHENTICATED_PER_ADDRESS = 1000;
export const MAX_SOCKETS_PER_ACCOUNT = 10_000;
/** Of those, sockets without `meter`: each gets every frame of the account. */
export const MAX_ALL_METER_SOCKETS_PER_ACCOUNT = 100;
/** Kept for a phone that has stopped reading. It finds older ones in the history. */
export const MAX_HELD_ALERTS = 100;
