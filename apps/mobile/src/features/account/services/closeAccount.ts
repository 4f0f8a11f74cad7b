import { randomUUID } from 'expo-crypto';
import { hasStatus, UnconfirmedWrite } from '@/lib/failure';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';
import { endSession, validAccessToken } from '@/lib/tokens';
import { transport } from '@/lib/transport';
import { useAuthStore } from '@/stores/authStore';

/** The headers of a deletion that has had no answer. With them the server gives it again. */
let unanswered: { Authorization: string; 'Idempotency-Key': string } | undefined;

function settle(deletion: 'done' | null) {
  unanswered = undefined;
  useAuthStore.setState({ deletion });
}

async function askAgain(headers: typeof unanswered) {
  try {
    await transport.delete(routes.me, { headers });
  } catch (error) {
    if (hasStatus(error, 401)) settle(null);
    return false;
  }
  settle('done');
  return true;
}

// The session dies with the account, often before the reply arrives, and also when that is lost.
useAuthStore.subscribe((now, before) => {
  if (now.status !== 'signedOut' || before.status !== 'signedIn' || !unanswered) return;
  if (now.revoked) void askAgain(unanswered);
  else settle(null);
});

export async function closeAccount() {
  const key = unanswered?.['Idempotency-Key'] ?? randomUUID();
  const headers = { Authorization: `Bearer ${await validAccessToken()}`, 'Idempotency-Key': key };
  unanswered = headers;
  useAuthStore.setState({ deletion: 'unconfirmed' });
  try {
    await http.delete(routes.me, { headers });
    settle('done');
  } catch (error) {
    if (!(error instanceof UnconfirmedWrite)) settle(null);
    if (!(error instanceof UnconfirmedWrite && (await askAgain(headers)))) throw error;
  }
  await endSession();
}
