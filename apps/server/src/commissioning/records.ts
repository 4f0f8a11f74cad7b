import { randomUUID } from 'node:crypto';
import {
  MAX_COMMISSIONING_RECORDS,
  resultOfClamps,
  type ClampResult,
  type CommissioningInput,
  type CommissioningRecord,
} from '@smart-meter/core/api/commissioning';
import type { Meter } from '@smart-meter/core/api/meters';
import { siteSchema } from '@smart-meter/core/api/site';
import { hasSolar } from '@smart-meter/core/meter';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { announceHealth } from '../health/announce';
import { recordClampTest } from '../health/hooks';
import { ApiError } from '../http/api-error';
import { requireMeter } from '../meters/guard';
import { toMeter } from '../meters/meter-store';

type Content = Omit<CommissioningRecord, 'id' | 'at' | 'by'>;

/** Newest first. */
export async function listRecords(db: Db, meterId: string): Promise<CommissioningRecord[]> {
  const rows = await db
    .selectFrom('commissioningRecords as records')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'records.userId').on('users.deletedAt', 'is', null),
    )
    .select(['records.id', 'records.createdAt', 'content', 'displayName', 'email'])
    .where('meterId', '=', meterId)
    .orderBy('records.createdAt', 'desc')
    .execute();
  return rows.map(({ id, createdAt, content, displayName, email }) => ({
    id,
    at: new Date(createdAt).toISOString(),
    by: displayName ?? email,
    ...(JSON.parse(content) as Content),
  }));
}

/** One result for each clamp in use, so that a record cannot pass by leaving a clamp out. */
function resultsOfAllClamps(meter: Meter, given: readonly ClampResult[]) {
  const roles = hasSolar(meter.kind) ? (['grid', 'solar'] as const) : (['grid'] as const);
  const all = roles.flatMap((clamp) =>
    meter.phasesInUse.map(
      (phase): ClampResult =>
        given.find((result) => result.clamp === clamp && result.phase === phase) ?? {
          clamp,
          phase,
          outcome: 'not_tested',
        },
    ),
  );
  const extra = given.find((result) => !all.includes(result));
  if (extra) {
    const cause = `${extra.clamp} clamp ${extra.phase} is given twice, or is not in use`;
    throw new ApiError('invalid_input', `clamps: ${cause}`);
  }
  return all;
}

export async function saveRecord(
  context: ServerContext,
  userId: string,
  meterId: string,
  input: CommissioningInput,
) {
  const { record, news } = await context.db.transaction().execute(async (tx) => {
    const row = await requireMeter(tx, userId, meterId, 'install');
    if (row.state === 'provisioning') {
      throw new ApiError('meter_reserved', 'Finish the setup of this meter first');
    }
    const meter = toMeter(row, row.role);
    const { serial, kind, firmware, rssi, invert, phaseOf, gridClamps } = meter;
    const clamps = resultsOfAllClamps(meter, input.clamps);
    const { checks, news } = await recordClampTest(tx, row, clamps, context.clock.now());
    const content: Content = {
      result: resultOfClamps(clamps),
      ...{ serial, kind, firmware, rssi },
      site: siteSchema.parse(meter),
      wiring: { invert, phaseOf, gridClamps },
      clamps,
      readings: input.readings.filter(({ phase }) => meter.phasesInUse.includes(phase)),
      checks,
    };

    const earlier = await listRecords(tx, meterId);
    const id = randomUUID();
    // After the one before, also on a node whose clock is behind.
    const createdAt = Math.max(context.clock.now(), earlier[0] ? Date.parse(earlier[0].at) + 1 : 0);
    await tx
      .insertInto('commissioningRecords')
      .values({ id, meterId, userId, createdAt, content: JSON.stringify(content) })
      .execute();
    for (const { id: oldId } of earlier.slice(MAX_COMMISSIONING_RECORDS - 1)) {
      await tx.deleteFrom('commissioningRecords').where('id', '=', oldId).execute();
    }
    return { record: await findRecord(tx, meterId, id), news };
  });
  await announceHealth(context, news);
  return record;
}

export async function findRecord(db: Db, meterId: string, recordId: string) {
  const record = (await listRecords(db, meterId)).find(({ id }) => id === recordId);
  if (!record) throw new ApiError('not_found', 'No such record');
  return record;
}
