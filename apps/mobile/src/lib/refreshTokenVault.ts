import * as SecureStore from 'expo-secure-store';

// Readable by the background task while the phone is locked, and left out of backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const vault = (name: string) => ({
  read: () => SecureStore.getItemAsync(name, options),
  write: (token: string) => SecureStore.setItemAsync(name, token, options),
  erase: () => SecureStore.deleteItemAsync(name, options),
});

export const refreshTokenVault = vault('refreshToken');
/** The token of an ended session, until the server has revoked it. It never signs anyone in. */
export const endedTokenVault = vault('endedToken');
