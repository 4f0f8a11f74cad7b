import { DEVELOPMENT_ROOT_PUBLIC_KEY } from '@smart-meter/provisioning/development-root';
import { readBuildSettings } from './buildSettings';
import { guardRelease } from './guardRelease';

const ROOT = 'ab'.repeat(32);
const good = { SERVER_URL: 'https://meters.example.com', TRUSTED_ROOTS: ROOT };
const bundling = (file: string, env: object) => () => guardRelease(file, { ...good, ...env });

test.each([
  [{ SERVER_URL: undefined }, 'needs SERVER_URL'],
  [{ SERVER_URL: 'http://meters.example.com' }, 'needs SERVER_URL'],
  [{ SERVER_URL: 'meters.example.com' }, 'must be an origin'],
  [{ SERVER_URL: 'https://example.com/api' }, 'must be an origin'],
  [{ TRUSTED_ROOTS: '' }, 'needs TRUSTED_ROOTS'],
  [{ TRUSTED_ROOTS: 'abc' }, '64 hex digits'],
  [{ TRUSTED_ROOTS: `${ROOT},${DEVELOPMENT_ROOT_PUBLIC_KEY}` }, 'development root'],
])('a release is not built with %j', (env, reason) => {
  expect(bundling(require.resolve('../src/lib/buildConfig'), env)).toThrow(reason);
});

test.each([
  '../src/testing/fakeBackend',
  '../src/features/setup/testing/FakeBluetooth',
  '../src/features/setup/bluetooth/virtualRadioBluetooth',
  '../src/features/live/testing/scriptedFrames',
])('%s cannot get into a release', (file) => {
  expect(bundling(require.resolve(file), {})).toThrow('is for tests');
});

test('settings are taken as people paste them', () => {
  const env = {
    SERVER_URL: ' HTTPS://Meters.example.com/ ',
    TRUSTED_ROOTS: ` ${ROOT.toUpperCase()}, ${ROOT}\n`,
  };
  expect(bundling(require.resolve('../src/lib/buildConfig'), env)).not.toThrow();
  expect(readBuildSettings(env)).toEqual({
    serverUrl: good.SERVER_URL,
    trustedRoots: [ROOT, ROOT],
  });
});
