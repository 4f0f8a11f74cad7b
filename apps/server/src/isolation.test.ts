import { PHONE_CLOSE } from '@smart-meter/core/link/phone-link';
import type { Role } from '@smart-meter/core/roles';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connectMeter, connectPhone, dialPhone, sendReading } from './sockets/testing/links';
import { eventually } from './sockets/testing/test-socket';
import { allRoutes, withAnyIds, type Route } from './testing/all-routes';
import { provenClaim } from './testing/claiming';
import { dumpTables, addUsedAccount, TARIFF } from './testing/used-account';
import { MailServer } from './testing/mail-server';
import { ROUTE_ACCESS, type Audience, type Call, type Scene } from './testing/route-access';
import { startSharedTestServer, type TestServer } from './testing/test-server';

type Standing = Role | 'stranger' | 'former viewer';
const STANDINGS: Standing[] = ['owner', 'viewer', 'installer', 'stranger', 'former viewer'];
const SYSTEM_COST = '7777.77';

let server: TestServer;
let routes: Route[];
beforeAll(async () => {
  const mailServer = await new MailServer().start();
  server = await startSharedTestServer({ env: { SMTP_URL: mailServer.url } });
  server.onClose(() => mailServer.stop());
  routes = await allRoutes(server);
});
afterAll(() => server.close());

const entries = Object.entries(ROUTE_ACCESS).map(([name, [audience, prepare]]) => {
  const [method = '', path = ''] = name.split(/,? /);
  return { name, method, path, audience, prepare: prepare ?? ((): Call => ({})) };
});
type Entry = (typeof entries)[number];

const WIDEST = ['/meters/{id}/history/restart', '/meters/{id}', '/me'];
/** Deletions go last, and the widest of them at the very end. */
const rank = ({ method, path }: Entry) =>
  method === 'DELETE' || path.endsWith('/restart') ? 2 + WIDEST.indexOf(path) : 0;
const guarded = entries
  .filter(({ audience }) => audience !== 'anyone')
  .sort((one, other) => rank(one) - rank(other));

async function sceneFor(standing: Standing): Promise<Scene> {
  const account = await addUsedAccount(server);
  const { user: owner, meter } = account;
  await owner.patch(`/meters/${meter.id}`, { systemCost: SYSTEM_COST, savedBefore: SYSTEM_COST });
  const caller = standing === 'owner' ? owner : await server.addUser();
  const role = standing === 'former viewer' ? 'viewer' : standing;
  if (role === 'viewer' || role === 'installer') {
    const { code } = (await owner.post(`/meters/${meter.id}/invites`, { role })).body;
    await caller.post('/invites/redeem', { code });
  }
  if (standing === 'former viewer') await owner.delete(`/meters/${meter.id}/members/${caller.id}`);
  // The outbox must be at rest before tables are compared.
  await eventually(async () => expect((await dumpTables(server.db)).outbox).toEqual([]));
  return { ...account, server, caller };
}

const isMember = (standing: Standing) => standing !== 'stranger' && standing !== 'former viewer';

function refusalOf(standing: Standing, audience: Audience) {
  if (standing === 'owner' || audience === 'account') return undefined;
  if (!Array.isArray(audience) || !isMember(standing)) return [404, 'not_found'];
  return audience.includes(standing) ? undefined : [403, 'forbidden'];
}

function send({ caller, meter }: Scene, { method, path }: Entry, call: Call, moreQuery = '') {
  const params: Record<string, string> = { id: meter.id, ...call.params };
  const url = `${path.replace(/\{(\w+)\}/g, (_, key) => params[key] ?? 'none')}?${call.query ?? ''}&${moreQuery}`;
  return call.file === undefined
    ? caller.call(method, url, call.body)
    : caller.upload(url, call.file, 'text/csv', method);
}

/** The paths in a reply at which there is an amount of money. */
function moneyIn(value: unknown, path = ''): string[] {
  if (value === null || typeof value === 'boolean') return [];
  if (typeof value === 'object') {
    return Object.entries(value).flatMap(([key, inner]) => moneyIn(inner, `${path}.${key}`));
  }
  const isNamedSo = /price|cost|saving|saved|earning|charge|payback|currency|bill/i.test(path);
  const isCsvWithMoney = /^[^\n]*(price|cost|saving|earning)[^\n]*\n/i.test(String(value));
  const text = String(value);
  return isNamedSo ||
    isCsvWithMoney ||
    [SYSTEM_COST, TARIFF.currency, '€'].some((mark) => text.includes(mark))
    ? [path]
    : [];
}

test('testing/route-access.ts knows every route, and which of them need no token', () => {
  const known = entries.map(
    ({ method, path, audience }) => [`${method} ${path}`, audience === 'anyone'] as const,
  );
  expect(Object.fromEntries(routes.map(({ name, isOpen }) => [name, isOpen]))).toEqual(
    Object.fromEntries(known),
  );
});

test('no other route answers without a token', async () => {
  for (const { name, method, path } of routes.filter(({ isOpen }) => !isOpen)) {
    for (const token of [undefined, 'not-a-token']) {
      const { status, body } = await server.client(token).call(method, withAnyIds(path));
      expect([status, body.code], name).toEqual([401, 'unauthorized']);
    }
    await server.clock.jump(1000);
  }
});

describe.each(STANDINGS)("a meter's %s", (standing) => {
  test('is refused on every route that is not theirs, and gets their due on the others', async () => {
    const scene = await sceneFor(standing);
    const { user, meter, deleted, reserved, rule, eventId, deviceToken, code, invite } = scene;
    const hidden = [rule.id, eventId, deviceToken, code, invite, deleted.id, reserved.id];
    if (!isMember(standing)) hidden.push(user.id, user.email, 'Barn', meter.id, meter.serial);

    const refused = guarded.filter(({ audience }) => refusalOf(standing, audience));
    const calls = new Map<Entry, Call>();
    for (const entry of refused) calls.set(entry, await entry.prepare(scene));
    const before = await dumpTables(server.db);
    for (const [entry, call] of calls) {
      const { status, body } = await send(scene, entry, call);
      expect.soft([status, body.code], entry.name).toEqual(refusalOf(standing, entry.audience));
    }
    expect(await dumpTables(server.db)).toEqual(before);

    for (const entry of guarded.filter((entry) => !calls.has(entry))) {
      const { status, body } = await send(scene, entry, await entry.prepare(scene));
      expect.soft(status, `${entry.name}: ${body?.message}`).toBeLessThan(300);
      if (standing === 'owner') continue;
      const shown = hidden.filter((secret) => JSON.stringify(body).includes(secret));
      expect.soft(shown, entry.name).toEqual([]);
      // An account's own currency, and the files that it sends, are no meter's.
      if (standing === 'installer' && !/^\/(me|price-series|tariffs)\b/.test(entry.path)) {
        expect.soft(moneyIn(body), entry.name).toEqual([]);
      }
    }
    if (standing === 'owner') return;
    const { alertRules, alertEvents, deviceTokens } = await dumpTables(server.db);
    expect(before).toMatchObject({ alertRules, alertEvents, deviceTokens });
  });

  test('gets frames on both sockets only as a member, and the Wi-Fi grant only to install', async () => {
    const { caller, meter } = await sceneFor(standing);
    const [all, one] = [
      await connectPhone(server, caller),
      await dialPhone(server, caller.token, meter.id),
    ];
    if (isMember(standing)) await one.next('ready');
    else expect((await one.closed).code).toBe(PHONE_CLOSE.notFound);
    await sendReading(await connectMeter(server, meter));

    if (isMember(standing)) {
      for (const phone of [all, one]) expect((await phone.next('frame')).meterId).toBe(meter.id);
    } else {
      await all.roundTrip();
      expect(JSON.stringify([all.received, one.received])).not.toContain(meter.id);
    }
    const { body } = await caller.post('/meters', await provenClaim(caller, meter));
    expect('grant' in body).toBe(standing === 'owner' || standing === 'installer');
  });
});

test("the search for money finds it in an owner's replies", async () => {
  const { user, meter } = await sceneFor('owner');
  for (const path of ['', '/summary', '/insights', '/findings', '/export?granularity=day']) {
    expect(moneyIn((await user.get(`/meters/${meter.id}${path}`)).body), path).not.toEqual([]);
  }
});

test('no route ignores a query field that it does not know', async () => {
  const scene = await sceneFor('owner');
  for (const entry of guarded) {
    const { status, body } = await send(scene, entry, await entry.prepare(scene), 'colour=red');
    expect([status, body.message], entry.name).toEqual([400, expect.stringContaining('colour')]);
  }
  expect((await server.client().get('/health?probe=1')).status).toBe(200);
});

test("a rule cannot be pointed at another's meter", async () => {
  const [mine, theirs] = [await addUsedAccount(server), await addUsedAccount(server)];
  const moved = await mine.user.patch(`/alert-rules/${mine.rule.id}`, { meterId: theirs.meter.id });
  expect(moved.status).toBe(404);
});

test('no schema has a field that could be meant for a Wi-Fi password', () => {
  const suspects = routes.filter(({ operation: { requestBody, parameters, responses } }) =>
    /pass(?!ed)|ssid|wifi|psk/i.test(JSON.stringify([requestBody, parameters, responses])),
  );
  expect(suspects.map(({ name }) => name).sort()).toEqual([
    'POST /auth/authorize',
    'POST /auth/confirm',
    'POST /auth/reset',
    'POST /me/email-change',
    'POST /me/password',
  ]);
});
