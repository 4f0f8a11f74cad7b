import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import type { Tokens } from '@smart-meter/core/api/account';
import { MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import { useAuthStore } from '@/stores/authStore';
import { eraseSharedFiles } from './sharedFiles';
import { hasCode, RequestFailure } from './failure';
import { queryClient } from './queryClient';
import { endedTokenVault, refreshTokenVault } from './refreshTokenVault';
import { routes } from './routes';
import { transport } from './transport';
import { forgetUnansweredWrites } from './unansweredWrites';

const RENEW_AHEAD_MS = MINUTE_MS;
const SIGNED_IN_MARK = 'signedIn';

let renewal: Promise<string> | null = null;
/** Counts sign-outs, so that a refresh still under way cannot sign the user back in. */
let endedSessions = 0;

const signedOutFailure = () => new RequestFailure('unauthorized', 401);

function holdAccessToken(accessToken: string) {
  const { exp, iat } = jwtDecode<{ exp: number; iat: number }>(accessToken);
  // Counted from now, because the phone's clock may differ from the server's.
  const renewAt = Date.now() + (exp - iat) * SECOND_MS - RENEW_AHEAD_MS;
  useAuthStore.setState({ status: 'signedIn', accessToken, renewAt, revoked: false });
}

async function clearPhoneData() {
  queryClient.clear();
  forgetUnansweredWrites();
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  eraseSharedFiles();
}

/** iOS keeps the Keychain when the app is removed, but not its storage, which a session marks. */
const wasReinstalled = () =>
  AsyncStorage.getAllKeys().then(
    (keys) => keys.length === 0,
    () => false,
  );

/** A stored refresh token is enough to be signed in, so the app opens without a network. */
export async function restoreSession() {
  if (useAuthStore.getState().status !== 'restoring') return;
  const token = await refreshTokenVault.read().catch(() => null);
  if (token && (await wasReinstalled())) return signOut().catch(() => undefined);
  useAuthStore.setState({ status: token ? 'signedIn' : 'signedOut' });
  void revokeEndedToken();
}

export async function beginSession(tokens: Tokens) {
  // A sign-out that was cut short may have left another account's data.
  await clearPhoneData();
  await AsyncStorage.setItem(SIGNED_IN_MARK, 'true');
  await refreshTokenVault.write(tokens.refresh_token);
  useAuthStore.setState({ deletion: null });
  holdAccessToken(tokens.access_token);
}

export async function endSession({ revoked = false } = {}) {
  endedSessions += 1;
  renewal = null;
  useAuthStore.setState({ status: 'signedOut', accessToken: null, revoked });
  await Promise.all([refreshTokenVault.erase(), clearPhoneData()]);
}

/** Signs the phone out at once, with or without a network. The server is told when it can be. */
export async function signOut() {
  try {
    const token = await refreshTokenVault.read();
    if (token) await endedTokenVault.write(token);
  } finally {
    await endSession();
  }
  void revokeEndedToken();
}

/** After a failure the token stays, for the next start or the network's return. */
export async function revokeEndedToken() {
  try {
    const token = await endedTokenVault.read();
    if (!token) return;
    await transport.post(routes.revoke, { token });
    if (token === (await endedTokenVault.read())) await endedTokenVault.erase();
  } catch {
    // Nobody waits for the outcome.
  }
}

async function refresh() {
  const session = endedSessions;
  const isOver = () => session !== endedSessions;
  try {
    const stored = await refreshTokenVault.read();
    if (!stored) throw new RequestFailure('invalid_grant', 400);
    const { data } = await transport.post<Tokens>(routes.refresh, { refresh_token: stored });
    if (!isOver()) await refreshTokenVault.write(data.refresh_token);
    if (isOver()) throw signedOutFailure();
    holdAccessToken(data.access_token);
    return data.access_token;
  } catch (error) {
    // Only the server's refusal signs out. A network or server fault does not.
    if (hasCode(error, 'invalid_grant') && !isOver()) await endSession({ revoked: true });
    throw error;
  } finally {
    if (!isOver()) renewal = null;
  }
}

/** One refresh at a time. With `refused`, none if that token has been replaced already. */
export async function renewAccessToken(refused?: string): Promise<string> {
  const { status, accessToken } = useAuthStore.getState();
  if (status === 'signedOut') throw signedOutFailure();
  if (refused && accessToken && accessToken !== refused) return accessToken;
  renewal ??= refresh();
  return renewal;
}

export async function validAccessToken(): Promise<string> {
  const { accessToken, renewAt } = useAuthStore.getState();
  return accessToken && Date.now() < renewAt ? accessToken : renewAccessToken();
}
