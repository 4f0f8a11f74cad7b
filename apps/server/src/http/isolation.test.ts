import { afterAll, beforeAll, expect, test } from 'vitest';
import { allRoutes, withAnyIds, type Route } from '../testing/all-routes';
import { provenClaim } from '../testing/claiming';
import { dumpTables, furnishAccount, PAST_ENERGY, TARIFF } from '../testing/furnished';
import { startSharedTestServer, type TestServer, type TestUser } from '../testing/test-server';

type Account = Awaited<ReturnType<typeof furnishAccount>>;

let server: TestServer;
let routes: Route[];
beforeAll(async () => {
  server = await startSharedTestServer();
  routes = await allRoutes(server);
});
afterAll(() => server.close());

/** A valid call of `route` by `caller`, which names the things of `target` wherever it can. */
async function callAbout(
  target: Account,
  caller: TestUser,
  { name, method, path, operation }: Route,
  query = '',
) {
  const { meter, rule, eventId, deviceToken } = target;
  const bodies: Record<string, () => unknown> = {
    'PATCH /me': () => ({ displayName: 'Changed' }),
    'POST /me/password': () => ({ currentPassword: caller.password, newPassword: caller.password }),
    'POST /me/keys': () => ({ name: 'Mine' }),
    'PUT /meters/{id}/note': () => ({ note: 'Mine' }),
    'POST /claims': () => ({ serial: meter.serial }),
    'POST /meters': () => provenClaim(caller, meter),
    'PATCH /meters/{id}': () => ({ name: 'Changed' }),
    'POST /transfer/redeem': () => ({ code: 'ZZZZZZZZ', serial: meter.serial }),
    'PUT /meters/{id}/tariff': () => TARIFF,
    'POST /meters/{id}/tariff/preview': () => TARIFF,
    'POST /meters/{id}/imports/{importId}/preview': () => ({}),
    'POST /meters/{id}/imports/{importId}/apply': () => ({}),
    'POST /alert-rules': () => ({ meterId: meter.id, kind: 'meter_offline', enabled: true }),
    'PATCH /alert-rules/{id}': () => ({ enabled: false }),
    'POST /alert-events/read': () => ({ ids: [eventId] }),
    'PUT /device-tokens': () => ({ token: 'the-callers-own', platform: 'ios' }),
  };
  if (operation.requestBody?.content['application/json'] && !bodies[name])
    throw new Error(`Add a body for ${name}`);

  const id = path.startsWith('/alert-rules')
    ? rule.id
    : path.startsWith('/me/keys')
      ? target.key.id
      : meter.id;
  const values: Record<string, string> = {
    id,
    importId: target.waitingFile.id,
    token: deviceToken,
    effectiveFrom: '2026-01-01',
  };
  const needsGranularity = operation.parameters?.some(({ name }: any) => name === 'granularity');
  const url = path.replace(/\{(\w+)\}/g, (_, key) => values[key]!);
  if (name === 'POST /meters/{id}/imports') return caller.upload(`${url}?${query}`, PAST_ENERGY);
  return caller.call(
    method,
    `${url}?${query}${needsGranularity ? '&granularity=day' : ''}`,
    await bodies[name]?.(),
  );
}

/** Deletions go last, and the widest of them at the very end. */
const guarded = () => routes.filter(({ isOpen }) => !isOpen).sort((a, b) => rank(a) - rank(b));
const rank = ({ method, path }: Route) =>
  method === 'DELETE' || path.endsWith('/restart') ? 100 - path.length : 0;

test('no route but these is open, and none of the others answers without a token', async () => {
  expect(
    routes
      .filter(({ isOpen }) => isOpen)
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'GET /auth/authorize',
    'GET /health',
    'GET /openapi.json',
    'POST /auth/authorize',
    'POST /auth/refresh',
    'POST /auth/revoke',
    'POST /auth/token',
  ]);
  for (const { name, method, path } of guarded()) {
    for (const token of [undefined, 'not-a-token']) {
      const { status, body } = await server.client(token).call(method, withAnyIds(path));
      expect([status, body.code], name).toEqual([401, 'unauthorized']);
    }
  }
});

test("on no route does one user read or change anything of another's", async () => {
  const victim = await furnishAccount(server);
  const before = await dumpTables(server.db);
  const stranger = await server.addUser();
  const { user, meter, deleted, reserved, rule, eventId, deviceToken, code } = victim;
  const secrets = [user.id, user.email, 'Barn', rule.id, eventId, deviceToken, code];
  secrets.push(...[meter, deleted, reserved].flatMap(({ id, serial }) => [id, serial]));

  for (const route of guarded()) {
    const { status, body } = await callAbout(victim, stranger, route);
    const namesAnother = route.path.includes('{id}') || route.name === 'POST /alert-rules';
    if (namesAnother) expect([status, body.code], route.name).toEqual([404, 'not_found']);
    else expect([400, 401, 500], route.name).not.toContain(status);
    for (const secret of secrets) expect(JSON.stringify(body), route.name).not.toContain(secret);
  }
  // The last call deleted the stranger's account, and with it all that was theirs.
  expect(await dumpTables(server.db)).toEqual(before);
});

test('those same calls work for the owner, so the refusals are not for bad input', async () => {
  const owner = await furnishAccount(server);
  for (const route of guarded().filter(({ path }) => path !== '/transfer/redeem')) {
    expect((await callAbout(owner, owner.user, route)).status, route.name).toBeLessThan(300);
  }
});

test('no route ignores a query field that it does not know', async () => {
  const owner = await furnishAccount(server);
  for (const route of guarded()) {
    const { status, body } = await callAbout(owner, owner.user, route, 'colour=red');
    expect([status, body.message], route.name).toEqual([400, expect.stringContaining('colour')]);
  }
  expect((await server.client().get('/health?probe=1')).status).toBe(200);
});

test("a rule cannot be pointed at another's meter", async () => {
  const [mine, theirs] = [await furnishAccount(server), await furnishAccount(server)];
  const moved = await mine.user.patch(`/alert-rules/${mine.rule.id}`, { meterId: theirs.meter.id });
  expect(moved.status).toBe(404);
});

test('no schema has a field that could be meant for a Wi-Fi password', () => {
  const suspects = routes.filter(({ operation: { requestBody, parameters, responses } }) =>
    /pass|ssid|wifi|psk/i.test(JSON.stringify([requestBody, parameters, responses])),
  );
  expect(suspects.map(({ name }) => name).sort()).toEqual([
    'POST /auth/authorize',
    'POST /me/password',
  ]);
});
