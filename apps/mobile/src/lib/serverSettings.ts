import Constants from 'expo-constants';
import { PHONE_REDIRECT_URI } from '@smart-meter/core/api/account';

/** Written by app.config.ts when the app is built. */
const built = Constants.expoConfig?.extra as { serverUrl: string; trustedRoots: string[] };

export const serverSettings = { ...built, redirectUri: PHONE_REDIRECT_URI };
