import { createHmac } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '@smart-meter/core/clock';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { ServerContext } from '../context';

const KEPT_MS = DAY_MS;
const KEPT_PER_ACCOUNT = 1000;
const HEARTBEAT_MS = 5 * SECOND_MS;
/** A write whose node has been silent this long was cut short. */
const SILENCE_MS = 4 * HEARTBEAT_MS;

export interface StoredReply {
  status: number;
  contentType: string | null;
  body: Buffer;
}

/**
 * What the database knows of one write. Its id, the request's fingerprint and the reply's key all
 * derive from the caller's key, which is never stored: a row gives away no password and no code.
 */
export class WriteReceipt {
  private readonly id: string;
  private readonly fingerprint: string;
  private readonly replyKey: Buffer;
  private stopHeartbeat = () => {};

  constructor(
    private readonly context: ServerContext,
    write: { userId: string; key: string; target: string; body: string | Buffer },
  ) {
    const derive = (purpose: string) =>
      createHmac('sha256', write.key).update(`${purpose} ${write.userId} `);
    this.id = derive('id').digest('base64url');
    this.fingerprint = derive(`request ${write.target}`).update(write.body).digest('base64url');
    this.replyKey = derive('reply').digest();
  }

  /** False if the key was taken already. With no `userId`, the receipt outlives the account. */
  async open(userId: string | null) {
    const { db, clock, log } = this.context;
    const { id, fingerprint } = this;
    const times = { aliveAt: clock.now(), expiresAt: clock.now() + KEPT_MS };
    const opened = await db
      .insertInto('writeReceipts')
      .values({ id, userId, fingerprint, ...times })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!opened) return false;
    this.stopHeartbeat = clock.every(HEARTBEAT_MS, () =>
      db
        .updateTable('writeReceipts')
        .set({ aliveAt: clock.now() })
        .where('id', '=', id)
        .execute()
        .catch((err: unknown) => log.warn({ err }, 'could not mark a write as running')),
    );
    return true;
  }

  async read(): Promise<StoredReply | 'none' | 'running' | 'cut_short' | 'other_request'> {
    const { db, clock } = this.context;
    const query = db.selectFrom('writeReceipts').selectAll().where('id', '=', this.id);
    const row = await query.executeTakeFirst();
    if (!row) return 'none';
    if (row.fingerprint !== this.fingerprint) return 'other_request';
    if (row.status === null || row.sealedBody === null) {
      return clock.now() - row.aliveAt < SILENCE_MS ? 'running' : 'cut_short';
    }
    const { plaintext } = await compactDecrypt(row.sealedBody, this.replyKey);
    return { status: row.status, contentType: row.contentType, body: Buffer.from(plaintext) };
  }

  async keep({ status, contentType, body }: StoredReply, userId: string) {
    this.stopHeartbeat();
    const sealedBody = await new CompactEncrypt(body)
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.replyKey);
    await this.context.db.transaction().execute(async (tx) => {
      const reply = { status, contentType, sealedBody };
      await tx.updateTable('writeReceipts').set(reply).where('id', '=', this.id).execute();
      const oldestKept = tx
        .selectFrom('writeReceipts')
        .select('expiresAt')
        .where('userId', '=', userId)
        .orderBy('expiresAt', 'desc')
        .limit(1)
        .offset(KEPT_PER_ACCOUNT - 1);
      await tx
        .deleteFrom('writeReceipts')
        .where('userId', '=', userId)
        .where('expiresAt', '<', oldestKept)
        .where('status', 'is not', null)
        .execute();
    });
  }

  /** Frees the key for another try. */
  async discard() {
    this.stopHeartbeat();
    await this.context.db.deleteFrom('writeReceipts').where('id', '=', this.id).execute();
  }
}
