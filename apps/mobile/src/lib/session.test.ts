import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR_MS } from '@smart-meter/core/clock';
import { signOut } from '@/features/auth/services/signIn.service';
import { useAuthStore } from '@/stores/authStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { fakeBackend } from '@/testing/fakeBackend';
import { fixedTokens } from '@/testing/memory-api/memoryApi';
import { refuse } from '@/testing/memory-api/state';
import { http } from './http';
import { queryClient } from './queryClient';
import { refreshTokenVault } from './refreshTokenVault';
import { renewAccessToken, restoreSession } from './tokens';
import { transport } from './transport';

const status = () => useAuthStore.getState().status;
const refreshes = (backend) => backend.calls.filter(({ path }) => path === '/auth/refresh').length;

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
  const backend = await fakeBackend({ signedIn: false });
  await refreshTokenVault.write(fixedTokens(backend.user.id).refresh_token);
  backend.reachable = false;
  await restoreSession();

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
  expect(status()).toBe('signedIn');
  expect(useConnectionStore.getState().serverReachable).toBe(false);

  backend.reachable = true;
  expect((await http.get('/me')).status).toBe(200);
  expect(useConnectionStore.getState().serverReachable).toBe(true);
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
