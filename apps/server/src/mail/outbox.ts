import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import type { OutboxRow } from './tables';

export type Mail = Pick<OutboxRow, 'userId' | 'recipient' | 'subject' | 'text' | 'expiresAt'>;

/** Call it in the transaction that gives cause, and publish `mailQueued` after the commit. */
export const queueMail = (tx: Db, mail: Mail, now: number) =>
  tx
    .insertInto('outbox')
    .values({ ...mail, id: randomUUID(), attempts: 0, dueAt: now })
    .execute();
