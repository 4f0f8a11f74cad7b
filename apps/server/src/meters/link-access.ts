import { setupSessionSchema } from '@smart-meter/core/api/meters';
import { serialSchema } from '@smart-meter/core/meter';
import { digestOf } from '../accounts/secrets';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { confirmSession } from './claims';
import { findEnrollment } from './ownership';

/** Compare the result with an enrollment's `ingestKeyHash`. Timing tells nothing of a digest. */
export const hashIngestKey = (ingestKey: string) => digestOf(ingestKey.toLowerCase());

export async function authenticateMeter(db: Db, serial: string, ingestKey: string) {
  if (!serialSchema.safeParse(serial).success) return undefined;
  const enrollment = await findEnrollment(db, serial);
  return enrollment?.ingestKeyHash === hashIngestKey(ingestKey) ? enrollment : undefined;
}

/** Takes the `Setup-Session` header of an authenticated meter; a malformed one is ignored. */
export async function confirmSetupSession(context: ServerContext, serial: string, header: unknown) {
  const { data: session } = setupSessionSchema.safeParse(header);
  if (session) await confirmSession(context, serial, session);
}

/** Never rejects: a config that stays pending is asked about again at the link's next check. */
export async function confirmConfig(
  { db, bus, log }: ServerContext,
  meterId: string,
  stamp: string,
) {
  try {
    await db
      .updateTable('meters')
      .set({ pendingConfigStamp: null })
      .where('id', '=', meterId)
      .where('pendingConfigStamp', '=', stamp)
      .execute();
    bus.publish('changed', { meterId, what: 'meter' });
  } catch (err) {
    log.warn({ err, meterId }, 'could not record that a meter has its config');
  }
}
