import { idSchema } from '@smart-meter/core/api/fields';
import type { Db } from '../db/database';
import { reusedQuery } from '../db/reused-query';
import type { SessionCheck } from '../http/bearer';
import type { MeterRow } from '../meters/tables';

const METER_COLUMNS = [
  'serial',
  'name',
  'kind',
  'timezone',
  'createdAt',
  'tariffStamp',
  'systemCost',
  'savedBefore',
  'co2GramsPerKWh',
  'unmeteredSolar',
] as const;
const COLUMNS = ['meters.id', ...METER_COLUMNS, 'resumedAt', 'ledger'] as const;

/** What a history needs of a meter, with its ledger. */
export interface HistoryRow extends Pick<MeterRow, 'id' | (typeof METER_COLUMNS)[number]> {
  resumedAt: number | null;
  ledger: string | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `checkSessionAndMeter`, if the path names a meter of the caller's. */
    historyRow: HistoryRow | undefined;
  }
}

const selectByMeter = reusedQuery((db, meterId: string) =>
  db
    .selectFrom('meters')
    .leftJoin('energyLedgers', 'energyLedgers.meterId', 'meters.id')
    .select(COLUMNS)
    .where('meters.id', '=', meterId)
    .where('deletedAt', 'is', null),
);

const selectBySession = reusedQuery((db, meterId: string, sessionId: string) =>
  db
    .selectFrom('sessions')
    .leftJoin('meters', (join) =>
      join
        .on('meters.id', '=', meterId)
        .onRef('ownerId', '=', 'sessions.userId')
        .on('deletedAt', 'is', null),
    )
    .leftJoin('energyLedgers', 'energyLedgers.meterId', 'meters.id')
    .select(COLUMNS)
    .where('sessions.id', '=', sessionId),
);

/** Undefined for an unknown or deleted meter. */
export const readHistoryRow = async (db: Db, meterId: string): Promise<HistoryRow | undefined> =>
  (await selectByMeter(db, meterId))[0];

/** For `GET /meters/:id/…`: the one read that finds the session also brings the caller's meter. */
export const checkSessionAndMeter: SessionCheck = async (db, sessionId, request) => {
  // This runs before the route's own validation.
  const meterId = idSchema.safeParse((request.params as { id?: string }).id).data ?? '';
  const [row] = await selectBySession(db, meterId, sessionId);
  request.historyRow = row?.id ? (row as HistoryRow) : undefined;
  return row !== undefined;
};
