import * as SecureStore from 'expo-secure-store';

const NAME = 'refreshToken';
// Readable by the background task while the phone is locked, and left out of backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshTokenVault = {
  read: () => SecureStore.getItemAsync(NAME, options),
  write: (token: string) => SecureStore.setItemAsync(NAME, token, options),
  erase: () => SecureStore.deleteItemAsync(NAME, options),
};
