// Apart from the schemas, which the app need not build in order to start.

/** The bundle identifier of a phone build that was given none. */
export const DEFAULT_APP_ID = 'com.example.smartmeter';
/** RFC 8252, section 7.1. A scheme may not hold the underscore that an Android package may. */
export const phoneRedirectUri = (appId: string) =>
  `${appId.toLowerCase().replaceAll('_', '-')}:/auth`;
/** Where a server that serves the web build has it; also that build's redirect URI. */
export const WEB_APP_PATH = '/app/';
