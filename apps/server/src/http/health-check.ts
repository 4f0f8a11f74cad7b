import { statfs } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@smart-meter/core/clock';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { isPostgres } from '../db/database';
import type { Api } from './api';
import { ApiError } from './api-error';

/** Less than a load balancer waits. */
const PATIENCE_MS = 2 * SECOND_MS;
/** SQLite needs about this much to go on: its write-ahead log grows to 4 MB. */
const MIN_FREE_BYTES = 4 * 1024 * 1024;

/** Says what keeps the server from storing energy, if anything does. Never rejects. */
async function findObstacle({ db, settings, log }: ServerContext) {
  try {
    if (isPostgres(db)) {
      // A read would also succeed on a replica, and on a full disk.
      await db
        .updateTable('migrations')
        .set({ name: '001-accounts' })
        .where('name', '=', '001-accounts')
        .execute();
      return undefined;
    }
    await db.selectFrom('migrations').select('name').limit(1).execute();
    const { bavail, bsize } = await statfs(settings.dataDir);
    return bavail * bsize < MIN_FREE_BYTES ? 'The disk that holds the data is full' : undefined;
  } catch (err) {
    log.error({ err }, 'the health check failed');
    return 'The server cannot use its database';
  }
}

export function registerHealthCheck(app: Api, context: ServerContext) {
  // Callers share one check, so that a frozen database does not collect them.
  let checking: Promise<string | undefined> | undefined;
  app.get(
    '/health',
    {
      schema: {
        summary: 'Answers 200 while the server can work',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      checking ??= findObstacle(context).finally(() => (checking = undefined));
      const tooSlow = sleep(PATIENCE_MS, 'The database does not answer', { ref: false });
      const obstacle = await Promise.race([checking, tooSlow]);
      if (obstacle) throw new ApiError('unavailable', obstacle);
      return { status: 'ok' as const };
    },
  );
}
