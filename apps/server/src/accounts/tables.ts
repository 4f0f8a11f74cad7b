export interface UserRow {
  id: string;
  email: string;
  /** By a link that was mailed to it, or on an operator's word. */
  emailVerified: 0 | 1;
  passwordHash: string;
  displayName: string | null;
  currency: string;
  alertsByMail: 0 | 1;
  createdAt: number;
  /** Set on the placeholder that holds a deleted account's meters until they are erased. */
  deletedAt: number | null;
}

export type LinkPurpose = 'verify' | 'change' | 'reset';

export interface MailLinkRow {
  hash: string;
  userId: string;
  purpose: LinkPurpose;
  /** Where it was sent. */
  email: string;
  used: 0 | 1;
  expiresAt: number;
}

export interface AccountTables {
  readOnlyKeys: {
    id: string;
    userId: string;
    name: string;
    keyHash: string;
    createdAt: number;
    lastUsedAt: number | null;
  };
  /** Keys that the first node to start generates, and that all nodes share. */
  secrets: { name: string; value: string };
  users: UserRow;
  mailLinks: MailLinkRow;
  authorizationCodes: {
    hash: string;
    userId: string;
    redirectUri: string;
    codeChallenge: string;
    passwordStamp: string | null;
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
