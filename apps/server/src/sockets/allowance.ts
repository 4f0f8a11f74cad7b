import { SECOND_MS } from '@smart-meter/core/clock';

/** Counted in messages. One of several KiB counts once for each. */
export interface Rate {
  burst: number;
  perSecond: number;
}

/** The token bucket of one socket: unlike `RateLimit`, it costs a reading no look-up. */
export class Allowance {
  private tokens: number;
  private countedAt = Infinity;

  constructor(private readonly rate: Rate) {
    this.tokens = rate.burst;
  }

  take(now: number, bytes = 1) {
    const earned = (Math.max(0, now - this.countedAt) * this.rate.perSecond) / SECOND_MS;
    this.tokens = Math.min(this.rate.burst, this.tokens + earned) - (bytes >> 10 || 1);
    this.countedAt = now;
    return this.tokens >= 0;
  }
}

export const describeRate = ({ burst, perSecond }: Rate) =>
  `${burst} at once, then ${perSecond} a second`;
