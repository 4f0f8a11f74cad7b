import { randomUUID } from 'node:crypto';
import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { sql } from 'kysely';
import { mailLink } from '../accounts/mail-links';
import { findUserByEmail } from '../accounts/users';
import { isPostgres, type Db } from '../db/database';
import { addSampleHealth } from '../health/testing/sample-health';
import { createLogWriter } from '../history/log-writer';
import { addSampleHistory } from '../history/testing/sample-history';
import { recordHandover } from '../sharing/handovers';
import { openSignIn, signInAs } from './browser-sign-in';
import { claim } from './claiming';
import type { TestMeter, TestServer, TestUser } from './test-server';

/** The solar energy of a used account's meter: a week at 800 W. */
export const HISTORY_WH = 134_400;
/** A viewer of every such account's meter. */
const PARTNER = 'partner@example.com';
export const PAST_ENERGY = 'Day,Import kWh\n2020-06-01,5\n2020-06-02,4';
export const PAPER_BILL = { from: '2026-05-01', to: '2026-06-01', total: '80' };
export const PRICE_FILE = 'start,price\n2026-06-01T00:00Z,0.1\n2026-06-01T01:00Z,0.2\n';
export const TARIFF = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08' };

/** Logs a steady 400 W of import and 800 W of solar, of which 200 W is exported, up to `toMs`. */
export async function logSteadily(
  server: TestServer,
  meter: TestMeter,
  fromMs: number,
  toMs: number,
) {
  const entries = [];
  for (let ts = fromMs; ts <= toMs; ts += QUARTER_HOUR_MS) {
    const seq = Math.floor(ts / QUARTER_HOUR_MS);
    entries.push({
      seq,
      ts,
      epoch: 1,
      importWh: seq * 100,
      exportWh: seq * 50,
      solarWh: seq * 200,
    });
  }
  await createLogWriter(server.context).append(meter.serial, entries);
}

export const lifetimeSolarWh = async (user: TestUser, meterId: string) =>
  (await user.get(`/meters/${meterId}/insights`)).body.lifetime.solarWh;

/** An account that has used every feature, so that every table holds a row of it. */
export async function addUsedAccount(server: TestServer, email?: string) {
  const user = await server.addUser(email);
  const now = server.clock.now();
  const since = now - 7 * DAY_MS;
  const meter = await server.addMeter({ owner: user, since, timezone: 'Europe/Berlin' });
  await logSteadily(server, meter, since, now);
  await addSampleHistory(server, meter.id, since);
  await user.patch(`/meters/${meter.id}`, { name: 'Barn ☀️', co2GramsPerKWh: 380.5 });
  await user.put(`/meters/${meter.id}/tariff`, { ...TARIFF, effectiveFrom: '2026-01-01' });
  await user.put(`/meters/${meter.id}/paper-bills`, PAPER_BILL);
  await user.upload('/price-series/market?currency=EUR', PRICE_FILE, 'text/csv', 'PUT');

  const findingId = await addSampleHealth(server, user, meter.id);

  const newRule = { meterId: meter.id, kind: 'import_above', thresholdW: 5000, enabled: true };
  const rule = (await user.post('/alert-rules', newRule)).body;
  const eventId = randomUUID();
  const { meterId, kind, thresholdW } = rule;
  const event = { id: eventId, userId: user.id, ruleId: rule.id, meterId, kind, thresholdW };
  await server.db
    .insertInto('alertEvents')
    .values({ ...event, ts: now, meterName: 'Barn', valueW: 6000, read: 0 })
    .execute();
  const partner = (await findUserByEmail(server.db, PARTNER)) ?? (await server.addUser(PARTNER));
  await server.addMember(meter, partner, 'viewer');
  await user.put(`/meters/${meter.id}/note`, { note: 'Barn key under the stone' });
  await user.post(`/meters/${meter.id}/commissioning`, { clamps: [], readings: [] });
  const key = (await user.post('/me/keys', { name: 'Barn display' })).body;
  const deviceToken = randomUUID();
  await user.withKey(randomUUID()).put('/device-tokens', { token: deviceToken, platform: 'ios' });

  const waitingFile = (await user.upload(`/meters/${meter.id}/imports`, PAST_ENERGY)).body;

  const deleted = await server.addMeter({ owner: user, since });
  await logSteadily(server, deleted, since, now);
  await user.delete(`/meters/${deleted.id}`);
  const reserved = (await claim(user, await server.addMeter())).body;
  await user.post('/claims', { serial: meter.serial });
  const { code } = (await user.post(`/meters/${meter.id}/transfer`)).body;
  const invite = (await user.post(`/meters/${meter.id}/invites`, { role: 'viewer' })).body.code;
  const asItWas = { id: meter.id, name: 'Site 12', ownerId: partner.id };
  await recordHandover(server.db, asItWas, user.id, true, now);
  await mailLink(server.context, {
    userId: user.id,
    purpose: 'verify',
    email: user.email,
    origin: server.url,
  });
  const tokens = await signInAs(server, user);
  await (await openSignIn(server)).submit(user);

  return {
    user,
    partner,
    meter,
    deleted,
    reserved,
    rule,
    eventId,
    findingId,
    deviceToken,
    key,
    code,
    invite,
    tokens,
    waitingFile,
  };
}

/** Every row of every table, in a form that compares equal across both databases. */
export async function dumpTables(db: Db) {
  const { rows: tables } = await (
    isPostgres(db)
      ? sql<{
          name: string;
        }>`select tablename as name from pg_tables where schemaname = current_schema()`
      : sql<{ name: string }>`select name from sqlite_schema where type = 'table'`
  ).execute(db);
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}
