import { MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import type { DropCounts } from '@smart-meter/core/link/meter-link';
import type { LogMessage } from './log-message';
import type { MeterLink } from './meter-link';

const FIRST_RETRY_MS = 2 * SECOND_MS;

/** Stores one link's log messages in order, and acknowledges each after its commit. */
export class LogIntake {
  private readonly waiting: (LogMessage & { upTo: number; askedFor: string | null })[] = [];
  private failures = 0;
  /** After a failed write, a later message would carry `logAfter` past the entries that were lost. */
  private discarding = false;

  constructor(private readonly link: MeterLink) {}

  take(message: LogMessage, upTo: number) {
    if (this.discarding) return;
    const askedFor = this.link.feed?.meterId ?? null;
    // A meter that does not wait for its acks is held back by TCP instead of filling our memory.
    if (this.waiting.push({ ...message, upTo, askedFor }) > 1) this.link.ws.pause();
    else void this.store();
  }

  welcomed() {
    this.discarding = false;
  }

  private acknowledge(upTo: number, all: DropCounts) {
    const { link } = this;
    const { context, counts } = link.services;
    for (const [reason, count] of Object.entries(all)) counts.droppedEntries.inc({ reason }, count);
    // A repeated entry is in the history already.
    const dropped = { ...all };
    delete dropped.repeated;
    if (Object.keys(dropped).length === 0) return link.send({ type: 'ack', upTo });
    const level = dropped.no_owner || dropped.before_history ? 'info' : 'warn';
    context.log[level]({ serial: link.serial, upTo, dropped }, 'log entries left out');
    link.send({ type: 'ack', upTo, dropped });
  }

  private async store() {
    const { link, waiting } = this;
    const { context, logWriter } = link.services;
    try {
      for (let next = waiting[0]; next && link.isOpen; next = waiting[0]) {
        const dropped = await logWriter.append(link.serial, next.entries, next.askedFor);
        waiting.shift();
        this.failures = 0;
        this.acknowledge(next.upTo, { ...next.dropped, ...dropped });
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
