import { SECOND_MS } from '@smart-meter/core/clock';

export interface Rate {
  burst: number;
  perSecond: number;
}

/** Rounding must not make a token late. */
const TOLERANCE = 1e-6;

export class TokenBucket {
  private tokens: number;
  private countedAt = Infinity;

  constructor(readonly rate: Rate) {
    this.tokens = rate.burst;
  }

  /** Takes the tokens and returns 0, or returns the milliseconds until they are there. */
  take(now: number, count = 1) {
    const { burst, perSecond } = this.rate;
    const earned = (Math.max(0, now - this.countedAt) * perSecond) / SECOND_MS;
    this.tokens = Math.min(burst, this.tokens + earned);
    this.countedAt = now;
    const lacking = count - this.tokens - TOLERANCE;
    if (lacking > 0) return (lacking / perSecond) * SECOND_MS;
    this.tokens -= count;
    return 0;
  }

  refund() {
    this.tokens++;
  }
}

export const describeRate = ({ burst, perSecond }: Rate) =>
  `${burst} at once, then ${perSecond} a second`;
