import { MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import type { LogEntry } from '@smart-meter/core/link/meter-link';
import type { MeterLink } from './meter-link';

const FIRST_RETRY_MS = 2 * SECOND_MS;

/** Stores one link's log messages in order, and acknowledges each after its commit. */
export class LogIntake {
  private readonly waiting: { entries: LogEntry[]; upTo: number }[] = [];
  private failures = 0;
  /** After a failed write, a later message would carry `logAfter` past the entries that were lost. */
  private discarding = false;

  constructor(private readonly link: MeterLink) {}

  take(entries: LogEntry[], upTo = entries.at(-1)?.seq ?? 0) {
    if (this.discarding) return;
    // A meter that does not wait for its acks is held back by TCP instead of filling our memory.
    if (this.waiting.push({ entries, upTo }) > 1) this.link.ws.pause();
    else void this.store();
  }

  welcomed() {
    this.discarding = false;
  }

  private async store() {
    const { link, waiting } = this;
    const { context, logWriter } = link.services;
    try {
      for (let next = waiting[0]; next && link.isOpen; next = waiting[0]) {
        await logWriter.append(link.serial, next.entries);
        waiting.shift();
        this.failures = 0;
        link.send({ type: 'ack', upTo: next.upTo });
      }
    } catch (err) {
      if (this.failures === 0) context.log.error({ err, serial: link.serial }, 'log not stored');
      this.discarding = true;
      link.refuse('unavailable', 'the log could not be stored; wait for the next welcome');
      const delayMs = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, MINUTE_MS / 2);
      link.welcomeAgainIn(delayMs * (1 + Math.random()));
    }
    waiting.length = 0;
    link.ws.resume();
  }
}
