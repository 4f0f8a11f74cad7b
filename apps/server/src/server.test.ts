import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openSignIn } from './testing/browser-sign-in';
import { startTestServer, TestServer } from './testing/test-server';
import { createTestStorage } from './testing/test-storage';

async function scratchFolder() {
  const { folder, remove } = await createTestStorage(false);
  onTestFinished(remove);
  return folder;
}

test('health does not say 200 while the database is gone', async () => {
  const server = await startTestServer();
  expect((await server.client().get('/health')).body).toEqual({ status: 'ok' });
  await server.db.destroy();
  expect((await server.client().get('/health')).status).toBe(503);
});

test('a second server cannot start on a database without NATS, until the first has gone', async () => {
  const first = await startTestServer({ env: { NATS_URL: undefined } });
  const second = new TestServer(first.clock, first.env);
  await expect(second.start()).rejects.toThrow('another server is using this database');
  await first.stop();
  await (await second.start()).stop();
});

test('metrics are not on the public port, and name routes without ids', async () => {
  const server = await startTestServer({ env: { METRICS_PORT: '0' } });
  const user = await server.addUser();
  const { id } = await server.addMeter({ owner: user });
  await user.get(`/meters/${id}`);

  expect((await user.get('/metrics')).status).toBe(404);
  const text = await (await fetch(`http://127.0.0.1:${server.metricsPort}/metrics`)).text();
  expect(text).toContain('_count{method="GET",route="/meters/:id",status="200"} 1');
  expect(text).not.toContain(id);
});

test('a request in progress is answered and saved before the server stops', async () => {
  const server = await startTestServer();
  const user = await server.addUser();
  const slow = request(`${server.url}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const stopped = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 20_000);
  const [response] = await once(slow.end('{"displayName":"Late"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  await stopped;
  await server.start();
  expect((await user.get('/me')).body.displayName).toBe('Late');
});

const hasOpenssl = !spawnSync('openssl', ['version']).error;

test.skipIf(!hasOpenssl)('with a certificate, the server speaks TLS', async () => {
  const cwd = await scratchFolder();
  const options = '-x509 -newkey ed25519 -nodes -keyout key -out cert -subj /CN=test -addext';
  execFileSync('openssl', ['req', ...options.split(' '), 'subjectAltName=IP:127.0.0.1'], {
    cwd,
    stdio: 'ignore',
  });
  const env = { TLS_CERT_FILE: join(cwd, 'cert'), TLS_KEY_FILE: join(cwd, 'key') };
  const server = await startTestServer({ env });

  const ca = await readFile(env.TLS_CERT_FILE);
  const [response] = await once(get(`${server.url}/health`, { ca }), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toContain('max-age');
});

test('the web build is served, and may be redirected to, only where it was asked for', async () => {
  const webAppDir = join(await scratchFolder(), 'web');
  await mkdir(webAppDir);
  await writeFile(join(webAppDir, 'index.html'), 'the app');
  await writeFile(join(webAppDir, '..', 'private.txt'), 'private');
  const [demo, production] = [await startTestServer({ webAppDir }), await startTestServer()];

  for (const path of ['/', '/app', '/app/?code=a.b', '/app/meters/123']) {
    expect((await demo.client().get(path)).body, path).toBe('the app');
    expect((await production.client().get(path)).status, path).toBe(404);
  }
  for (const path of ['/app/missing.js', '/app/..%2Fprivate.txt']) {
    expect([400, 404], path).toContain((await demo.client().get(path)).status);
  }
  for (const [server, status] of [
    [demo, 200],
    [production, 400],
  ] as const) {
    const { page } = await openSignIn(server, { redirect_uri: `${server.url}/app/` });
    expect(page.status).toBe(status);
  }
});

test('only the origin of a registered redirect may call the API from a browser', async () => {
  const redirect_uri = 'http://localhost:8081/app/';
  const server = await startTestServer({ env: { REDIRECT_URIS: redirect_uri } });
  const allowed = async (origin: string) => {
    const headers = { origin, 'access-control-request-method': 'PATCH' };
    const preflight = await fetch(`${server.url}/me`, { method: 'OPTIONS', headers });
    return preflight.headers.get('access-control-allow-origin');
  };

  expect((await openSignIn(server, { redirect_uri })).page.status).toBe(200);
  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('http://localhost:9000')).toBeNull();
});

test('no kind of reply lacks the headers that protect it', async () => {
  const server = await startTestServer();
  const user = await server.addUser();
  const { page } = await openSignIn(server);
  for (const { headers } of [page, await user.get('/meters'), await user.get('/nothing')]) {
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  }
  expect(page.headers.get('referrer-policy')).toBe('no-referrer');
});
