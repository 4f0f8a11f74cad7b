import { DAY_MS } from '@smart-meter/core/clock';
import { presentMeters } from '../../meters/meter-store';
import { phaseLog } from '../../phases/phase-log';
import type { TestServer, TestUser } from '../../testing/test-server';
import { reviseHealth } from '../hooks';

/** Gives a meter phase history, a silence, and a finding with a cost, whose id it returns. */
export async function addSampleHealth(server: TestServer, owner: TestUser, meterId: string) {
  const { db } = server;
  const now = server.clock.now();
  await owner.put('/alert-settings', { allMeters: true });
  await owner.put(`/meters/${meterId}/silence`, {});
  const meter = await presentMeters(db).where('id', '=', meterId).executeTakeFirstOrThrow();
  const registers = { importWh: 0, exportWh: 0, solarWh: 0 };
  const entry = { seq: 1, ts: now, epoch: 1, ...registers, phases: [{ ...registers, meanV: 230 }] };
  await phaseLog.inCommit!(db, [{ meter, entries: [entry], notBefore: 0 } as never], now);
  const figures = { lostShare: 0.3, lostWhPerDay: 5000 };
  const { health } = await reviseHealth(db, meter, now, (each) =>
    each.observe(
      [{ topic: 'yield', verdict: 'solar_low', since: now - DAY_MS, at: now, figures }],
      now,
    ),
  );
  await db.updateTable('findings').set({ announced: 1 }).where('meterId', '=', meterId).execute();
  return health.book.records[0].id;
}
