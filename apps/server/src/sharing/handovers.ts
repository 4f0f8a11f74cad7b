import { randomUUID } from 'node:crypto';
import type { Handover } from '@smart-meter/core/api/sharing';
import { DAY_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { requireMeter } from '../meters/guard';
import { announceChange } from '../meters/meter-store';
import type { MeterRow } from '../meters/tables';
import { admitMember } from './invites';

const KEPT_MS = 30 * DAY_MS;
const MAX_LISTED = 100;

const noSuchHandover = () => new ApiError('not_found', 'No such handover');

/** `meter` is as the giver had it. */
export const recordHandover = (
  tx: Db,
  meter: Pick<MeterRow, 'id' | 'name' | 'ownerId'>,
  receiverId: string,
  asksToStay: boolean,
  at: number,
) =>
  tx
    .insertInto('handovers')
    .values({
      id: randomUUID(),
      meterId: meter.id,
      meterName: meter.name,
      giverId: meter.ownerId,
      receiverId,
      at,
      installerRequest: asksToStay ? 'pending' : 'none',
      giverDismissed: 0,
      expiresAt: at + KEPT_MS,
    })
    .execute();

export function announceHandover(
  { bus }: ServerContext,
  { giverId, receiverId }: { giverId: string; receiverId: string },
) {
  for (const userId of [giverId, receiverId]) bus.publish('changed', { userId, what: 'handovers' });
}

/** The requests that wait for this user's answer, then what they gave away, each newest first. */
export async function listHandovers({ db, clock }: ServerContext, userId: string) {
  async function list(direction: Handover['direction']): Promise<Handover[]> {
    const isGiver = direction === 'given';
    const rows = await db
      .selectFrom('handovers')
      .innerJoin('users', 'users.id', isGiver ? 'receiverId' : 'giverId')
      .select(['handovers.id', 'meterId', 'meterName', 'at', 'installerRequest'])
      .select(['email', 'displayName'])
      .where((row) =>
        row.and(
          isGiver
            ? { giverId: userId, giverDismissed: 0 }
            : { receiverId: userId, installerRequest: 'pending' },
        ),
      )
      .where('expiresAt', '>', clock.now())
      .orderBy('at', 'desc')
      .limit(MAX_LISTED)
      .execute();
    return rows.map(({ email, displayName, at, ...handover }) => ({
      ...handover,
      direction,
      at: new Date(at).toISOString(),
      otherParty: { email, displayName },
    }));
  }
  return [...(await list('received')), ...(await list('given'))];
}

export async function dismissHandover(db: Db, userId: string, id: string) {
  await db
    .updateTable('handovers')
    .set({ giverDismissed: 1 })
    .where((row) => row.and({ id, giverId: userId }))
    .returning('id')
    .executeTakeFirstOrThrow(noSuchHandover);
}

/** The new owner's answer to the giver's wish to stay as installer. */
export async function answerHandover(
  context: ServerContext,
  userId: string,
  id: string,
  keepInstaller: boolean,
) {
  const now = context.clock.now();
  const { handover, meter } = await context.db.transaction().execute(async (tx) => {
    const handover = await tx
      .selectFrom('handovers')
      .selectAll()
      .where((row) => row.and({ id, receiverId: userId }))
      .where('expiresAt', '>', now)
      .executeTakeFirstOrThrow(noSuchHandover);
    const meter = await requireMeter(tx, userId, handover.meterId, 'manage');
    await tx
      .updateTable('handovers')
      .set({ installerRequest: keepInstaller ? 'accepted' : 'declined', giverDismissed: 0 })
      .where((row) => row.and({ id, installerRequest: 'pending' }))
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('conflict', 'This was answered already'));
    if (keepInstaller) await admitMember(tx, meter.id, handover.giverId, 'installer', now);
    return { handover, meter };
  });
  announceHandover(context, handover);
  if (keepInstaller) announceChange(context, meter);
}
