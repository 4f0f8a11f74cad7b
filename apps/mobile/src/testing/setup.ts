/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot import */
import './nativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import '@/texts';
import { queryClient } from '@/lib/queryClient';
import { endedTokenVault, refreshTokenVault } from '@/lib/refreshTokenVault';
import { useAuthStore } from '@/stores/authStore';
import { useConnectionStore } from '@/stores/connectionStore';
import { hideToast } from '@/stores/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const phone = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: phone,
    measureFirstChildLayout: phone,
    measureItemLayout: () => ({ ...phone(), height: 80 }),
  };
});
// The real one draws nothing until its font has loaded, after the test has looked.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { serverUrl: 'https://server.test', trustedRoots: [] } } },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'installation-id',
  getRandomBytes: (count) => require('node:crypto').randomBytes(count),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]),
}));

beforeEach(async () => {
  queryClient.clear();
  hideToast();
  useAuthStore.setState(useAuthStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  await Promise.all([AsyncStorage.clear(), refreshTokenVault.erase(), endedTokenVault.erase()]);
});
