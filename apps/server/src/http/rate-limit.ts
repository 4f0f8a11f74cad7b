import { SECOND_MS, type Clock } from '@smart-meter/core/clock';
import { LRUCache } from 'lru-cache';
import { ApiError } from './api-error';

const MAX_KEYS = 100_000;

/** A token bucket per key: `count` at once, which come back evenly over `periodMs`. */
export class RateLimit {
  /** When each bucket is full again. Bounded by size, which unlike `max` allocates on demand. */
  private readonly fullAt = new LRUCache<string, number>({
    maxSize: MAX_KEYS,
    sizeCalculation: () => 1,
  });
  private readonly tokenMs: number;

  constructor(
    private readonly clock: Clock,
    count: number,
    private readonly periodMs: number,
  ) {
    this.tokenMs = periodMs / count;
  }

  /** Takes a token and returns 0, or returns the milliseconds until there is one. */
  take(key: string) {
    const now = this.clock.now();
    const fullAt = Math.max(this.fullAt.get(key) ?? now, now) + this.tokenMs;
    const waitMs = fullAt - now - this.periodMs;
    if (waitMs >= this.tokenMs / 2) return waitMs;
    this.fullAt.set(key, fullAt);
    return 0;
  }

  /** Takes a token or throws a 429 that starts with `tooMany`. */
  require(key: string, tooMany: string) {
    const seconds = Math.ceil(this.take(key) / SECOND_MS);
    if (seconds === 0) return;
    const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} s`;
    throw new ApiError('rate_limited', `${tooMany}. Try again in ${wait}.`, seconds);
  }

  /** For limits on failures: take first, so that parallel attempts count, and refund a success. */
  refund(key: string) {
    const fullAt = this.fullAt.get(key);
    if (fullAt !== undefined) this.fullAt.set(key, fullAt - this.tokenMs);
  }
}
