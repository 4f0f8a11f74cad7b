import { DEVELOPMENT_ROOT_PUBLIC_KEY } from '@smart-meter/provisioning/development-root';
import { systemClock } from '@smart-meter/core/clock';
import { buildConfig } from '@/lib/buildConfig';
import { BlePlxBluetooth } from './BlePlxBluetooth';
import type { Bluetooth } from './port';

/** One for the whole app: Android counts scans per app, not per wizard. */
export const phoneBluetooth: Bluetooth = new BlePlxBluetooth(systemClock);

export const trustedRoots: readonly string[] = __DEV__
  ? [...buildConfig.trustedRoots, DEVELOPMENT_ROOT_PUBLIC_KEY]
  : buildConfig.trustedRoots;
