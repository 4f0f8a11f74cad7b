import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { BluetoothProblem } from './port';

/** Set once iOS has asked, which it does not let an app find out quietly. */
const ANSWERED_KEY = 'bluetooth-permission-answered';

const isAnswered = async () => (await AsyncStorage.getItem(ANSWERED_KEY)) !== null;

function androidPermissions() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const android12 = 31;
  return Number(Platform.Version) >= android12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** `settled` means that the Bluetooth library may be started without making the system ask. */
export async function permissionState(): Promise<'unasked' | 'settled'> {
  if (Platform.OS !== 'android') return (await isAnswered()) ? 'settled' : 'unasked';

  const granted = await Promise.all(androidPermissions().map((p) => PermissionsAndroid.check(p)));
  return granted.every(Boolean) ? 'settled' : 'unasked';
}

/** iOS asks by itself when the library starts. On Android the library asks for nothing. */
export async function requestPermission() {
  // Android's answer is not kept: a prompt that was only dismissed also reads "never ask again".
  if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(androidPermissions());
  else await AsyncStorage.setItem(ANSWERED_KEY, 'yes');
}

const ANDROID_SETTINGS: Partial<Record<BluetoothProblem, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function openSystemSettings(problem: BluetoothProblem) {
  const intent = Platform.OS === 'android' && ANDROID_SETTINGS[problem];
  return intent ? Linking.sendIntent(intent) : Linking.openSettings();
}
