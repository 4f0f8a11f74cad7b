import { describeIssues } from '@smart-meter/core/api/errors';
import {
  damagedEntrySchema,
  damagedLogSchema,
  type DropCounts,
  inSeqOrder,
  logMessageSchema,
  type ReceivedEntry,
} from '@smart-meter/core/link/meter-link';
import * as z from 'zod';

const LOG_SCHEMA = z.compile(logMessageSchema);

/** More entries than a meter keeps. */
const MAX_SEQ_LEAP = 10_000;
/** A meter that this server has never heard may have logged for centuries. */
const MAX_FIRST_SEQ = 10_000_000;

export interface LogMessage {
  entries: ReceivedEntry[];
  /** Absent if the message is refused as a whole. */
  upTo?: number;
  dropped: DropCounts;
  error?: { code: 'invalid_log' | 'invalid_entry'; message: string };
}

/**
 * Reads one link's log messages. It takes what is sound in them and has all acknowledged, since a
 * meter resends a refused log for ever.
 */
export class LogMessageReader {
  /** The highest `seq` that is believed. */
  highestSeq = 0;
  private lastLeap = 0;

  read(message: unknown): LogMessage {
    const { data, error } = LOG_SCHEMA.safeParse(message);
    const cause = error && describeIssues(error.issues);
    const all = data?.entries ?? damagedLogSchema.safeParse(message).data?.entries;
    const { lastLeap } = this;
    const kept = all && this.withoutWildSeqs(all);
    if (!all || !kept || !inSeqOrder(kept)) {
      return { entries: [], dropped: {}, error: { code: 'invalid_log', message: cause ?? '' } };
    }

    const entries = data
      ? (kept as ReceivedEntry[])
      : kept.flatMap((entry) => damagedEntrySchema.safeParse(entry).data ?? []);
    const dropped: DropCounts = {};
    if (kept.length < all.length) dropped.wild_seq = all.length - kept.length;
    if (entries.length < kept.length) dropped.damaged = kept.length - entries.length;

    const believed = kept.at(-1)?.seq;
    this.highestSeq = Math.max(this.highestSeq, believed ?? 0);
    // A meter that insists on its leap may go on, so that its next entry can bear the leap out.
    const upTo = believed ?? (all.at(-1)?.seq === lastLeap ? lastLeap : this.highestSeq);
    const problem = dropped.wild_seq ? 'seq: does not fit the entries around it' : cause;
    if (!problem) return { entries, upTo, dropped };
    return { entries, upTo, dropped, error: { code: 'invalid_entry', message: problem } };
  }

  /** One entry must not carry the count far ahead: all that follow would pass for old ones. */
  private withoutWildSeqs<Entry extends { seq: number }>(entries: Entry[]) {
    let highest = this.highestSeq;
    const follows = (one: number, other: number) => other > one && other - one <= MAX_SEQ_LEAP;
    return entries.filter(({ seq }, index) => {
      const [before, after] = [entries[index - 1]?.seq, entries[index + 1]?.seq];
      const isOutOfLine =
        before && after && follows(before + 1, after) && (seq < before || seq > after);
      const leaps = seq > (highest > 0 ? highest + MAX_SEQ_LEAP : MAX_FIRST_SEQ);
      const isBorneOut =
        follows(seq, after ?? 0) || (this.lastLeap > 0 && follows(this.lastLeap, seq));
      if (leaps && !isBorneOut) this.lastLeap = seq;
      if (isOutOfLine || (leaps && !isBorneOut)) return false;
      highest = Math.max(highest, seq);
      return true;
    });
  }
}
