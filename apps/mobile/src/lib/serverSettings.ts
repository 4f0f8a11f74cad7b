import Constants from 'expo-constants';
import { DEFAULT_APP_ID, phoneRedirectUri } from '@smart-meter/core/api/app-identity';

/** Written by app.config.ts when the app is built. */
const built = Constants.expoConfig?.extra as { serverUrl: string; trustedRoots: string[] };

const appId = Constants.expoConfig?.ios?.bundleIdentifier ?? DEFAULT_APP_ID;

export const serverSettings = { ...built, redirectUri: phoneRedirectUri(appId) };
