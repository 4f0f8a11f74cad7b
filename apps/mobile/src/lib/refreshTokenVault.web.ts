const NAME = 'refreshToken';

/** A browser has no keychain. */
export const refreshTokenVault = {
  read: async () => localStorage.getItem(NAME),
  write: async (token: string) => localStorage.setItem(NAME, token),
  erase: async () => localStorage.removeItem(NAME),
};

let endedToken: string | null = null;

/** In memory only: the browser's next user must not find a token that still works. */
export const endedTokenVault = {
  read: async () => endedToken,
  write: async (token: string) => void (endedToken = token),
  erase: async () => void (endedToken = null),
};
