import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@smart-meter/core/clock';
import { useAuthStore } from '@/stores/authStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { fakeBackend } from '@/testing/fakeBackend';
import { refuse } from '@/testing/memory-api/state';
import { http } from './http';
import { queryClient } from './queryClient';
import { endedTokenVault, refreshTokenVault } from './refreshTokenVault';
import { renewAccessToken, restoreSession, signOut } from './tokens';
import { transport } from './transport';
import { watchConnection } from './watchConnection';

const status = () => useAuthStore.getState().status;
const refreshes = (backend) => backend.calls.filter(({ path }) => path === '/auth/refresh').length;
const restart = () => {
  useAuthStore.setState(useAuthStore.getInitialState());
  return restoreSession();
};

test('calls that meet a 401 together share one refresh', async () => {
  const backend = await fakeBackend();
  useAuthStore.setState({ accessToken: 'lapsed' });
  const answers = await Promise.all([
    http.get('/me'),
    http.get('/meters'),
    http.get('/alert-rules'),
  ]);
  expect(answers.map((answer) => answer.status)).toEqual([200, 200, 200]);
  expect(refreshes(backend)).toBe(1);
});

test('a route that keeps answering 401 does not start a refresh loop', async () => {
  const backend = await fakeBackend();
  backend.on('GET /me', () => refuse('unauthorized'));
  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(refreshes(backend)).toBe(1);
});

test("a phone's wrong clock does not make a new token look lapsed", async () => {
  // The fixed token is dated 1970.
  const backend = await fakeBackend();
  await http.get('/me');
  expect(refreshes(backend)).toBe(0);
  jest.advanceTimersByTime(HOUR_MS);
  await http.get('/me');
  expect(refreshes(backend)).toBe(1);
});

test('a refused refresh signs out and leaves nothing on the phone', async () => {
  const backend = await fakeBackend();
  queryClient.setQueryData(['meters'], [{ id: 'private' }]);
  await AsyncStorage.setItem('queries', 'private');
  backend.state.users = [];

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'invalid_grant' });
  expect(useAuthStore.getState()).toMatchObject({
    status: 'signedOut',
    accessToken: null,
    revoked: true,
  });
  expect(await refreshTokenVault.read()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('a cold start without a network stays signed in, and works once it is back', async () => {
  const backend = await fakeBackend();
  backend.reachable = false;
  await restart();

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
  expect(status()).toBe('signedIn');
  expect(useConnectionStore.getState().serverReachable).toBe(false);

  backend.reachable = true;
  expect((await http.get('/me')).status).toBe(200);
  expect(useConnectionStore.getState().serverReachable).toBe(true);
});

async function expectRevoked(backend, token) {
  await waitFor(async () => expect(await endedTokenVault.read()).toBeNull());
  expect(backend.calls).toContainEqual(
    expect.objectContaining({ path: '/auth/revoke', body: { token } }),
  );
  expect(status()).toBe('signedOut');
  expect(await refreshTokenVault.read()).toBeNull();
}

test('a token that the Keychain kept through a reinstall signs nobody in', async () => {
  const backend = await fakeBackend();
  const token = await refreshTokenVault.read();
  await AsyncStorage.clear();
  await restart();
  await expectRevoked(backend, token);
});

test('an update from 0.1.0, which left no mark of its session, does not sign out', async () => {
  await fakeBackend();
  await AsyncStorage.clear();
  await AsyncStorage.setItem('installationId', 'kept since sign-in');
  await restart();
  expect(status()).toBe('signedIn');
});

test.each([
  ['the network returns', () => useConnectionStore.setState({ serverReachable: true })],
  ['the app next starts', restart],
])('a sign-out without a network is not forgotten when %s', async (_, comeBack) => {
  const backend = await fakeBackend();
  const token = await refreshTokenVault.read();
  const stop = watchConnection();
  backend.reachable = false;
  await signOut();
  await waitFor(() => expect(useConnectionStore.getState().serverReachable).toBe(false));
  expect(await endedTokenVault.read()).toBe(token);

  backend.reachable = true;
  backend.calls.length = 0;
  await comeBack();
  await expectRevoked(backend, token);
  stop();
});

test.each([400, 401, 429, 503])("a proxy's %i during a refresh does not sign out", async (code) => {
  const backend = await fakeBackend();
  backend.request = () => ({ status: code, body: '<html>' });
  await expect(renewAccessToken()).rejects.toMatchObject({ status: code });
  expect(status()).toBe('signedIn');
});

test("a captive portal's page is not taken for tokens or data", async () => {
  const backend = await fakeBackend();
  const stored = await refreshTokenVault.read();
  backend.request = () => ({ status: 200, body: '<html>Accept the terms</html>' });
  await expect(renewAccessToken()).rejects.toMatchObject({ code: 'unreachable' });
  await expect(http.get('/meters')).rejects.toMatchObject({ code: 'unreachable' });
  expect(await refreshTokenVault.read()).toBe(stored);
});

test('a refresh that is answered after sign-out does not sign back in', async () => {
  await fakeBackend();
  const answer = transport.defaults.adapter as any;
  transport.defaults.adapter = async (config) => {
    if (config.url === '/auth/refresh') await signOut();
    return answer(config);
  };
  await expect(renewAccessToken()).rejects.toMatchObject({ status: 401 });
  expect(status()).toBe('signedOut');
  expect(await refreshTokenVault.read()).toBeNull();
});

test('a write without a network is refused before it is sent', async () => {
  const backend = await fakeBackend();
  useConnectionStore.setState({ hasNetwork: false });
  await expect(http.patch('/me', { displayName: 'Ada' })).rejects.toMatchObject({
    code: 'offline',
  });
  expect(backend.calls).toEqual([]);
});

test('an error holds neither the token nor what was sent', async () => {
  await fakeBackend();
  const sent = { currentPassword: 'canary-secret', newPassword: 'canary-secret' };
  const error = await http.post('/me/password', sent).catch((failure) => failure);
  const everything = JSON.stringify(error, Object.getOwnPropertyNames(error));
  expect(everything).toContain('wrong_password');
  expect(everything).not.toContain('canary');
  expect(everything).not.toContain(useAuthStore.getState().accessToken);
});
