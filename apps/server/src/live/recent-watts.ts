import { RECENT_STEP_MS, RECENT_STEPS } from '@smart-meter/core/api/recent';
import { type ChannelValues, withoutStandby } from '@smart-meter/core/frame';
import type { RecentStep } from '../bus/topics';

const MAX_INT16 = 0x7fff;

export const stepAt = (ms: number) => Math.floor(ms / RECENT_STEP_MS);

/** A ring of the last 15 minutes. Each row is a count of readings, then each channel's mean watts. */
export class RecentWatts {
  /** 16 bits hold any home. The first larger value widens the ring. */
  private cells: Int16Array | Int32Array;
  private readonly width: number;
  private lastStep = 0;

  constructor(channels: number) {
    this.width = channels + 1;
    this.cells = new Int16Array(RECENT_STEPS * this.width);
  }

  add(at: number, { grid, solar }: ChannelValues) {
    const step = stepAt(at);
    if (step !== this.lastStep) this.moveTo(step);
    let cell = this.rowOf(step);
    const count = Math.min((this.cells[cell] ?? 0) + 1, MAX_INT16);
    this.cells[cell] = count;
    for (const watts of grid) this.blend(++cell, watts, count);
    if (solar) for (const watts of solar) this.blend(++cell, withoutStandby(watts), count);
  }

  /** The steps that have readings, oldest first. */
  steps(): RecentStep[] {
    const steps: RecentStep[] = [];
    for (let step = this.lastStep - RECENT_STEPS + 1; step <= this.lastStep; step++) {
      const row = this.rowOf(step);
      if (!this.cells[row]) continue;
      const watts: number[] = [];
      for (let cell = row + 1; cell < row + this.width; cell++) watts.push(this.cells[cell] ?? 0);
      steps.push({ step, watts });
    }
    return steps;
  }

  private rowOf(step: number) {
    return (step % RECENT_STEPS) * this.width;
  }

  /** Empties the rows on the way, in either direction: the server's clock can be set back. */
  private moveTo(step: number) {
    const from = Math.min(step, this.lastStep) + 1;
    const passed = Math.min(Math.abs(step - this.lastStep), RECENT_STEPS);
    for (let index = 0; index < passed; index++) this.cells[this.rowOf(from + index)] = 0;
    this.lastStep = step;
  }

  private blend(cell: number, watts: number, count: number) {
    const before = this.cells[cell] ?? 0;
    const mean = Math.round(before + (watts - before) / count);
    if (Math.abs(mean) > MAX_INT16 && this.cells instanceof Int16Array) {
      this.cells = Int32Array.from(this.cells);
    }
    this.cells[cell] = mean;
  }
}
