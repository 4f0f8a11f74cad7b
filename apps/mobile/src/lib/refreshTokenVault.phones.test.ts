import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAuthStore } from '@/stores/authStore';
import { fakeBackend } from '@/testing/fakeBackend';
import { native } from '@/testing/nativeModules';
import { restoreSession, signOut } from './tokens';

const { items, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } = native.ExpoSecureStore;

async function statusAfterRestart() {
  useAuthStore.setState(useAuthStore.getInitialState());
  await restoreSession();
  return useAuthStore.getState().status;
}

beforeEach(() => fakeBackend());

test('the token is in the keychain alone, out of backups and in reach of background work', async () => {
  const { value, keychainAccessible } = items.get('refreshToken')!;
  expect(keychainAccessible).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(value);
  expect(await statusAfterRestart()).toBe('signedIn');
});

test('a keychain that cannot be read at one start keeps the session for the next', async () => {
  jest.spyOn(items, 'get').mockImplementationOnce(() => {
    throw new Error('User interaction is not allowed');
  });
  expect(await statusAfterRestart()).toBe('signedOut');
  expect(await statusAfterRestart()).toBe('signedIn');
});

test('signing out empties the keychain, once the server has been told', async () => {
  await signOut();
  await jest.advanceTimersByTimeAsync(0);
  expect(items.size).toBe(0);
});
