import { WEB_APP_PATH } from '@smart-meter/core/api/app-identity';

/** The web build talks to the server that serves it. */
export const serverSettings = {
  serverUrl: window.location.origin,
  trustedRoots: [] as string[],
  redirectUri: window.location.origin + WEB_APP_PATH,
};
