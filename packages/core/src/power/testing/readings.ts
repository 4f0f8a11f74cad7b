import { toFrame } from '../../frame';

/** The phases of a frame, as the server would build them from a meter's channels. */
export const reading = (grid: number[], solar?: number[], volts?: number[]) =>
  toFrame('meter', 0, { grid, solar, volts }).phases;
