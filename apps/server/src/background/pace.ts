import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 2;

/** Cuts long work into short turns, between which live frames pass: `if (pace.isDue) await pace.rest()`. */
export class Pace {
  private startedAt = performance.now();

  get isDue() {
    return performance.now() - this.startedAt > TURN_MS;
  }

  async rest() {
    await nextTurn();
    this.startedAt = performance.now();
  }
}
