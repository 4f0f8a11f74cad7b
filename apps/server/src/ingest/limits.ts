import type { Rate } from '../http/token-bucket';

/** A full log message takes about 450 KiB with its phases. docs/firmware/meter-link.md lists these limits. */
export const MAX_MESSAGE_BYTES = 512 * 1024;

/** Everything but valid logs. The burst covers the readings that pile up behind a network stall. */
export const MESSAGE_RATE: Rate = { burst: 1000, perSecond: 50 };

/** The burst is over ten years of entries, or 90 days of them sent one by one. */
export const LOG_RATE: Rate = { burst: 200_000, perSecond: 50 };

export const CONNECTIONS_PER_MINUTE = 120;

/** A meter that leaves this much of our answers unread is cut off. */
export const MAX_UNREAD_BYTES = 64 * 1024;
