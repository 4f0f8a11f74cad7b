import { systemClock } from '@smart-meter/core/clock';
import { getRandomValues } from 'expo-crypto';
import { liveStoreOf } from '@/stores/liveStore';
import { phoneBluetooth, trustedRoots } from '../bluetooth/phoneBluetooth';
import type { WizardPorts } from '../machine/ports';
import { rememberLeftJoin } from './leftJoin';
import { setupService } from './setup.service';

export const phonePorts: WizardPorts = {
  bluetooth: phoneBluetooth,
  server: setupService,
  isLive: (meterId) => liveStoreOf(meterId).getState().isLive,
  onLeftJoining: rememberLeftJoin,
  trustedRoots,
  // Not getRandomBytes, which can fall back to Math.random in a development build.
  random: (length) => getRandomValues(new Uint8Array(length)),
  clock: systemClock,
};
