import { defaultMeterConfig, type MeterConfig } from '@smart-meter/core/meter';
import { loadPowerRules, type PowerRule } from '../alerts/power-alerts';
import type { Db } from '../db/database';
import { judgedSiteOf } from '../health/judged-site';
import type { WatchedMeter } from '../health/watches';
import { logAfterOf } from '../history/log-cursor';
import { configOf } from '../meters/meter-store';
import { listedWiringOf } from '../meters/site';

/** What the database says about a connected meter. */
export interface LinkRecord {
  ingestKeyHash: string;
  /** Absent for a meter without an owner. */
  meterId: string | undefined;
  /** Changes with the owner, and when the history starts again. Empty without an owner. */
  historyKey: string;
  config: MeterConfig;
  pendingConfigStamp: string | null;
  /** Firmware that says no `hello` starts a log entry only on a `welcome`. */
  logsOnlyOnWelcome: boolean;
  logAfter: number;
  rules: readonly PowerRule[];
  watched: WatchedMeter | undefined;
}

export async function loadLinkRecords(db: Db, serials: string[]) {
  const rows = await db
    .selectFrom('enrollments')
    .leftJoin('meters', (join) =>
      join.onRef('meters.serial', '=', 'enrollments.serial').on('meters.deletedAt', 'is', null),
    )
    .leftJoin('meterLogs', 'meterLogs.serial', 'enrollments.serial')
    .select(['enrollments.serial', 'enrollments.channels', 'enrollments.ingestKeyHash'])
    .select(['meters.id', 'meters.ownerId', 'meters.createdAt'])
    .select(['meters.invert', 'meters.netting', 'meters.pendingConfigStamp'])
    .select(['meterLogs.lastSeq', 'meterLogs.ownedSeq', 'meterLogs.unownedUntil'])
    .select([
      'meters.site',
      'meters.hello',
      'meters.kind',
      'meters.timezone',
      'meters.unmeteredSolar',
    ])
    .where('enrollments.serial', 'in', serials)
    .execute();
  const meterIds = rows.flatMap(({ id }) => id ?? []);
  const rules = await loadPowerRules(db, meterIds);

  const records = new Map<string, LinkRecord>();
  for (const row of rows) {
    const { serial, channels, ingestKeyHash, id, invert, netting, createdAt, kind, timezone } = row;
    const log = {
      lastSeq: row.lastSeq ?? 0,
      ownedSeq: row.ownedSeq ?? 0,
      unownedUntil: row.unownedUntil ?? 0,
    };
    records.set(serial, {
      ingestKeyHash,
      meterId: id ?? undefined,
      historyKey: id ? [id, row.ownerId, row.createdAt].join() : '',
      config: {
        ...(invert && netting ? configOf({ invert, netting }) : defaultMeterConfig(channels)),
        ...listedWiringOf(row, channels),
      },
      pendingConfigStamp: row.pendingConfigStamp,
      logsOnlyOnWelcome: id !== null && row.hello === null,
      logAfter: logAfterOf(log, createdAt === null ? undefined : { createdAt }),
      watched:
        id && kind && timezone && invert && createdAt !== null
          ? {
              meterId: id,
              serial,
              createdAt,
              site: judgedSiteOf({ ...row, kind, timezone, invert }),
            }
          : undefined,
      rules: rules.get(id ?? '') ?? [],
    });
  }
  return records;
}
