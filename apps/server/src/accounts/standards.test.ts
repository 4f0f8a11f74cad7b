import { OAUTH_CLIENT_ID } from '@smart-meter/core/api/account';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allRoutes } from '../testing/all-routes';
import { openSignIn, signInAs } from '../testing/browser-sign-in';
import { startSharedTestServer, type TestServer } from '../testing/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startSharedTestServer({ env: { APP_ID: 'org.Maker.solar_app' } });
});
afterAll(() => server.close());

const code = { grant_type: 'authorization_code', code: 'c', code_verifier: 'v', redirect_uri: 'r' };

test.each([
  ['/auth/token', { grant_type: 'password', client_id: OAUTH_CLIENT_ID }, 'unsupported_grant_type'],
  ['/auth/token', { ...code, client_id: 'other' }, 'invalid_client'],
  ['/auth/token', { grant_type: 'refresh_token', client_id: 'other' }, 'invalid_client'],
  ['/auth/revoke', { token: 't', client_id: 'other' }, 'invalid_client'],
  ['/auth/token', { client_id: OAUTH_CLIENT_ID }, 'invalid_request'],
  ['/auth/token', undefined, 'invalid_request'],
  ['/auth/token', { ...code, client_id: OAUTH_CLIENT_ID }, 'invalid_grant'],
])('%s refuses %j as %s', async (path, request, error) => {
  const { status, body } = await server.client().post(path, request);
  expect([status, body.error]).toEqual([400, error]);
});

test('revoking a token that is unknown answers 200 too', async () => {
  expect((await server.client().post('/auth/revoke', { token: 'unknown' })).status).toBe(200);
});

test("sign-in returns to the phone build's own reverse-domain scheme, or to a script", async () => {
  const user = await server.addUser();
  for (const redirect_uri of ['org.maker.solar-app:/auth', 'smartmeter://auth']) {
    expect((await signInAs(server, user, { redirect_uri })).access_token).toBeTruthy();
  }
  expect((await openSignIn(server)).page.status).toBe(400);
});

test('every operation has an id of its own', async () => {
  const ids = (await allRoutes(server)).map(({ operation }) => operation.operationId);
  expect(ids).toContain('postMetersByIdTransfer');
  expect(ids.filter((id) => !/^[a-z][A-Za-z0-9]+$/.test(id ?? ''))).toEqual([]);
  expect(new Set(ids).size).toBe(ids.length);
});
