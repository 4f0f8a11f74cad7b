import { expect, test } from 'vitest';
import { readSettings, refuseCleartext } from './settings';

test('with nothing set, or only empty values, the server stays on loopback without metrics', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 4100,
    databaseUrl: undefined,
    metricsPort: undefined,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'meters.example.com'],
  ['PUBLIC_URL', 'https://example.com/meters'],
  ['DATABASE_URL', 'mysql://user:hunter2@db/meters'],
  ['NATS_URL', 'http://user:hunter2@bus'],
  ['LOG_LEVEL', 'loud'],
  ['TRUSTED_PROXIES', 'true'],
  ['TLS_CERT_FILE', 'without-its-key.pem'],
])('%s=%s is refused by name, without its value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
  expect(() => readSettings({ [name]: value })).not.toThrow('hunter2');
});

test('the servers of a NATS cluster are not taken for one bad address', () => {
  const { natsUrl } = readSettings({ NATS_URL: 'nats://one:4222, nats://two:4222' });
  expect(natsUrl).toBe('nats://one:4222,nats://two:4222');
});

test.each([
  { HOST: '0.0.0.0' },
  { HOST: '::' },
  { HOST: '127.example.com' },
  { PUBLIC_URL: 'https://meters.example.com' },
  { PUBLIC_URL: 'http://meters.example.com', TRUSTED_PROXIES: '10.0.0.1' },
])('%j would put passwords on a network in clear, and is refused', (env) => {
  expect(() => refuseCleartext(readSettings(env))).toThrow('TLS');
});

test.each([
  { HOST: 'localhost', PUBLIC_URL: 'http://[::1]:4100/' },
  { HOST: '0.0.0.0', TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' },
  { HOST: '0.0.0.0', PUBLIC_URL: 'https://meters.example.com', TRUSTED_PROXIES: '10.0.0.0/8, ::1' },
])('%j is not refused', (env) => {
  expect(() => refuseCleartext(readSettings(env))).not.toThrow();
});
