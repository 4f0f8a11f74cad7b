import { create } from 'zustand';

interface AuthState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Held in memory only. Null after a cold start, until the first refresh. */
  accessToken: string | null;
  /** When to replace the access token, on the phone's clock. */
  renewAt: number;
  /** The server ended the last session, not the user. */
  revoked: boolean;
  /** What is known of the account's deletion, if the user asked for one. */
  deletion: 'unconfirmed' | 'done' | null;
}

export const useAuthStore = create<AuthState>(() => ({
  status: 'restoring',
  accessToken: null,
  renewAt: 0,
  revoked: false,
  deletion: null,
}));
