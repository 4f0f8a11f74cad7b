import { DEVELOPMENT_ROOT_PUBLIC_KEY } from '@smart-meter/provisioning/development-root';
import type { Bluetooth } from './port';
import { virtualRadioBluetooth } from './virtualRadioBluetooth';

// The web build reaches only simulated meters on this computer: the demo serves their radio on
// the port after the page's. Browser tests, on free ports, name theirs in local storage.
const radioUrl = () =>
  localStorage.getItem('virtualRadioUrl') ?? `ws://127.0.0.1:${Number(location.port) + 1}`;

export const phoneBluetooth: Bluetooth = virtualRadioBluetooth(radioUrl);

export const trustedRoots: readonly string[] = [DEVELOPMENT_ROOT_PUBLIC_KEY];
