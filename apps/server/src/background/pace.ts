export { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 3;

/** Shared by all long work, so that its parts, and several requests at once, make no longer turn. */
let turnStartedAt: number | undefined;

/** Long work asks between its steps, and lets live frames pass: `if (isTurnOver()) await nextTurn()`. */
export function isTurnOver() {
  if (turnStartedAt !== undefined) return performance.now() - turnStartedAt > TURN_MS;
  turnStartedAt = performance.now();
  setImmediate(() => (turnStartedAt = undefined));
  return false;
}
