/** Time is passed in everywhere, so that a 30-minute silence is tested in milliseconds. */
export interface Clock {
  /** Unix milliseconds. */
  now(): number;
  /** Runs `task` once and returns the function that cancels it. */
  after(delayMs: number, task: () => unknown): () => void;
  /** Runs `task` at each interval and returns the function that stops it. */
  every(intervalMs: number, task: () => unknown): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
  every(intervalMs, task) {
    const timer = setInterval(task, intervalMs);
    return () => clearInterval(timer);
  },
};

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
