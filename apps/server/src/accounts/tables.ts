export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string | null;
  currency: string;
  createdAt: number;
}

export interface AccountTables {
  /** Keys that the first node to start generates, and that all nodes share. */
  secrets: { name: string; value: string };
  users: UserRow;
  authorizationCodes: {
    hash: string;
    userId: string;
    redirectUri: string;
    codeChallenge: string;
    expiresAt: number;
  };
  /** One sign-in on one device. Its access tokens work only while the row exists. */
  sessions: { id: string; userId: string; expiresAt: number };
  writeReceipts: {
    id: string;
    userId: string | null;
    fingerprint: string;
    /** Null while the write runs. */
    status: number | null;
    contentType: string | null;
    sealedBody: string | null;
    aliveAt: number;
    expiresAt: number;
  };
  refreshTokens: { sessionId: string; hash: string; used: 0 | 1 };
}
