import { SECOND_MS, type Clock } from '@smart-meter/core/clock';
import { LRUCache } from 'lru-cache';
import { ApiError } from './api-error';
import { TokenBucket } from './token-bucket';

const MAX_KEYS = 100_000;

/** A token bucket per key: `count` at once, which come back evenly over `periodMs`. */
export class RateLimit {
  /** Bounded by size, which unlike `max` allocates on demand. */
  private readonly buckets: LRUCache<string, TokenBucket>;
  private readonly lastAttempts = new Map<string, Promise<unknown>>();

  constructor(
    private readonly clock: Clock,
    count: number,
    periodMs: number,
  ) {
    const rate = { burst: count, perSecond: (count * SECOND_MS) / periodMs };
    this.buckets = new LRUCache({
      maxSize: MAX_KEYS,
      sizeCalculation: () => 1,
      memoMethod: () => new TokenBucket(rate),
    });
  }

  /** Takes a token and returns 0, or returns the milliseconds until there is one. */
  take(key: string) {
    return this.buckets.memo(key).take(this.clock.now());
  }

  /** Takes a token or throws a 429 that starts with `tooMany`. */
  require(key: string, tooMany: string) {
    const seconds = Math.ceil(this.take(key) / SECOND_MS);
    if (seconds === 0) return;
    const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} s`;
    throw new ApiError('rate_limited', `${tooMany}. Try again in ${wait}.`, seconds);
  }

  /**
   * Counts `run` only if it is refused. A key's attempts take turns, so that parallel guesses all
   * count and a burst of good ones is never taken for guessing.
   */
  async attempt<Result>(key: string, tooMany: string, run: () => Promise<Result>) {
    const counted = async () => {
      this.require(key, tooMany);
      const result = await run().catch((error: unknown) => {
        if (!(error instanceof ApiError) || error.code === 'rate_limited') this.refund(key);
        throw error;
      });
      this.refund(key);
      return result;
    };
    const turn = (this.lastAttempts.get(key) ?? Promise.resolve()).then(counted, counted);
    this.lastAttempts.set(key, turn);
    try {
      return await turn;
    } finally {
      if (this.lastAttempts.get(key) === turn) this.lastAttempts.delete(key);
    }
  }

  /** For limits on failures: take first, so that parallel attempts count, and refund a success. */
  refund(key: string) {
    this.buckets.get(key)?.refund();
  }
}
