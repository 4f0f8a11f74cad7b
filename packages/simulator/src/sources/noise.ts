/**
 * Randomness addressed by position rather than drawn in sequence, so that any instant of any year
 * can be computed on its own and is the same in every run.
 */
export function randomAt(seed: number, stream: number, position: number) {
  let hash = seed ^ Math.imul(stream, 0x9e3779b1) ^ Math.imul(position | 0, 0x85ebca77);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Wanders smoothly between 0 and 1, with a new target at each whole `position`. */
export function driftAt(seed: number, stream: number, position: number) {
  const index = Math.floor(position);
  const progress = position - index;
  const from = randomAt(seed, stream, index);
  const to = randomAt(seed, stream, index + 1);
  return from + (to - from) * progress * progress * (3 - 2 * progress);
}

export const seedOf = (text: string) =>
  [...text].reduce((hash, letter) => Math.imul(hash, 31) + letter.charCodeAt(0), 7) | 0;
