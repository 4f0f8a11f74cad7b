import { serverSettings } from './serverSettings';

/** Fixed at build time. Nothing here is ever taken from the network or a Bluetooth peer. */
export const buildConfig = serverSettings;

export const liveUrl = () => `${buildConfig.serverUrl.replace(/^http/, 'ws')}/live`;
