const NAME = 'refreshToken';

/** A browser has no keychain. */
export const refreshTokenVault = {
  read: async () => localStorage.getItem(NAME),
  write: async (token: string) => localStorage.setItem(NAME, token),
  erase: async () => localStorage.removeItem(NAME),
};
