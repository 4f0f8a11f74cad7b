import { setImmediate as letSocketsWork } from 'node:timers/promises';
import { SECOND_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';

const TICK_MS = 10;

/** The time of the server and its meters. It runs by itself, and can be hurried. */
export class RunningClock extends ManualClock {
  private moving: Promise<unknown> = Promise.resolve();
  private lastTickAt = performance.now();
  private readonly ticker = setInterval(() => this.move(() => this.tick()), TICK_MS);

  /** Lets time pass second by second, with meters sending and the server judging all the way. */
  skip(ms: number) {
    return this.move(async () => {
      for (let leftMs = ms; leftMs > 0; leftMs -= SECOND_MS) {
        await this.advance(Math.min(leftMs, SECOND_MS));
        await letSocketsWork();
        await letSocketsWork();
      }
    });
  }

  /** For hours and days. The server takes it as its own downtime, so no meter goes offline. */
  override jump(ms: number) {
    return this.move(() => super.jump(ms));
  }

  async stop() {
    clearInterval(this.ticker);
    await this.moving;
  }

  private tick() {
    const elapsedMs = Math.floor(performance.now() - this.lastTickAt);
    this.lastTickAt += elapsedMs;
    return this.advance(elapsedMs);
  }

  private move(step: () => Promise<void>) {
    const moved = this.moving.then(step);
    this.moving = moved;
    return moved;
  }
}
