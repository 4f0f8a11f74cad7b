export interface OutboxRow {
  id: string;
  userId: string;
  recipient: string;
  subject: string;
  text: string;
  attempts: number;
  /** A node that takes the mail moves this on, so that no other takes it meanwhile. */
  dueAt: number;
  /** After this, it is no longer worth sending. */
  expiresAt: number;
}

export interface MailTables {
  outbox: OutboxRow;
}
