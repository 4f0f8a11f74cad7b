// Stand-ins for the native halves of libraries, so that their own JavaScript runs in tests.
import { NativeModules } from 'react-native';

const keychain = new Map<string, { value: string; keychainAccessible?: number }>();
const granted = { granted: true, canAskAgain: true };
const events = { addListener() {}, removeListeners() {} };

export const native = {
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    items: keychain,
    getValueWithKeyAsync: async (key: string) => keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value: string, key: string, options: object) =>
      void keychain.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoPrint: { printToFileAsync: jest.fn() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: jest.fn(async () => granted),
    requestPermissionsAsync: jest.fn(async () => granted),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationScheduler: { scheduleNotificationAsync: jest.fn() },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: jest.fn() },
  ExpoNotificationsHandlerModule: { ...events, handleNotificationAsync: jest.fn() },
  ExpoNotificationsEmitter: {
    ...events,
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};

Object.assign(globalThis.expo.modules, native);

/** Stays open until a test gives it an answer. */
export const androidCalendar = { open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn() };
export const leaveApp = jest.fn();

Object.assign(NativeModules, {
  RNCDatePicker: androidCalendar,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  DeviceEventManager: { invokeDefaultBackPressHandler: leaveApp },
});
