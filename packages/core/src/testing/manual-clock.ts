import type { Clock } from '../clock';

interface Timer {
  dueAt: number;
  intervalMs?: number;
  task: () => unknown;
}

/** A clock that moves only when the test says so. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private nowMs = Date.parse('2027-01-06T12:00:00Z')) {}

  now() {
    return this.nowMs;
  }

  after(delayMs: number, task: () => unknown) {
    return this.add({ dueAt: this.nowMs + delayMs, task });
  }

  every(intervalMs: number, task: () => unknown) {
    return this.add({ dueAt: this.nowMs + intervalMs, intervalMs, task });
  }

  /** Runs every timer that falls due on the way, in order, waiting for each one's promise. */
  async advance(ms: number) {
    const target = this.nowMs + ms;
    for (let timer = this.nextDue(target); timer; timer = this.nextDue(target)) {
      this.nowMs = Math.max(this.nowMs, timer.dueAt);
      if (timer.intervalMs === undefined) this.timers.delete(timer);
      else timer.dueAt = this.nowMs + timer.intervalMs;
      await timer.task();
    }
    this.nowMs = Math.max(this.nowMs, target);
  }

  /** Moves as a suspended process would see it: each overdue timer runs once, on arrival. */
  async jump(ms: number) {
    this.nowMs += ms;
    await this.advance(0);
  }

  private add(timer: Timer) {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  private nextDue(until: number) {
    let next: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.dueAt <= until && (!next || timer.dueAt < next.dueAt)) next = timer;
    }
    return next;
  }
}
