import { MAX_LOG_ENTRIES } from '@smart-meter/core/link/meter-link';
import type { RegisterLog } from './register-log';
import type { ServerLink } from './server-link';

/** Sends the log one message at a time, each after the last one's acknowledgement. */
export class LogUpload {
  private acknowledgedUpTo = 0;
  private isAwaitingAck = false;

  constructor(
    private readonly log: RegisterLog,
    private readonly link: ServerLink,
  ) {}

  get entriesLeft() {
    return this.log.flash.entries.length - this.log.indexAfter(this.acknowledgedUpTo);
  }

  /** Goes on from what the server says that it has, in a welcome or an ack. */
  resumeAfter(seq: number) {
    this.acknowledgedUpTo = seq;
    this.isAwaitingAck = false;
    this.send();
    if (!this.isAwaitingAck) this.log.eraseOld();
  }

  send() {
    if (this.isAwaitingAck) return;
    const { flash } = this.log;
    const first = this.log.indexAfter(this.acknowledgedUpTo);
    const entries = flash.entries.slice(first, first + MAX_LOG_ENTRIES);
    const last = entries.at(-1);
    if (!last) return;
    this.isAwaitingAck = true;
    flash.sentUpTo = Math.max(flash.sentUpTo, last.seq);
    this.link.sendLog(entries);
  }
}
