import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';

const MAX_SSID_BYTES = 32;
const MIN_PASSWORD_CHARS = 8;
const MAX_PASSWORD_CHARS = 63;

export const WIFI_SECURITIES = ['open', 'wpa2', 'wpa3', 'enterprise', 'unknown'] as const;
export type WifiSecurity = (typeof WIFI_SECURITIES)[number];

/** An SSID is bytes, not text, so everywhere it is kept as the hex of those bytes. */
export interface AccessPoint {
  ssid: string;
  rssi: number;
  security: WifiSecurity;
}

export interface WifiCredentials {
  ssid: string;
  /** Empty for an open network. */
  password: string;
}

export const ssidFromName = (name: string) => bytesToHex(utf8ToBytes(name));

/** For display only. Bytes that are not UTF-8 are read as Latin-1, as older routers write them. */
export function nameOfSsid(ssid: string): string {
  const bytes = hexToBytes(ssid);
  let name: string;
  try {
    name = utf8.encode(bytes);
  } catch {
    name = String.fromCharCode(...bytes);
  }
  // Control and direction characters would let a name hide, or pose as another.
  return name.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, '\ufffd');
}

export function networkNameProblem(name: string) {
  if (name === '') return 'name_empty';
  return utf8ToBytes(name).length > MAX_SSID_BYTES ? 'name_too_long' : undefined;
}

export function passwordProblem(password: string) {
  const { length } = [...password];
  if (length < MIN_PASSWORD_CHARS) return 'password_too_short';
  if (length > MAX_PASSWORD_CHARS) return 'password_too_long';
  return /[\p{Cc}\p{Cs}]/u.test(password) ? 'password_unprintable' : undefined;
}

const isHidden = ({ ssid }: AccessPoint) => /^0*$/.test(ssid);

const signInKind = ({ security }: AccessPoint) =>
  security === 'open' || security === 'enterprise' ? security : 'password';

/**
 * One row per network, strongest first. An open twin of a locked network keeps a row of its own:
 * merged, a stranger's stronger signal would decide that no password is needed.
 */
export function listNetworks(accessPoints: readonly AccessPoint[]): AccessPoint[] {
  const networks = new Map<string, AccessPoint>();
  for (const point of [...accessPoints].sort((a, b) => b.rssi - a.rssi)) {
    const key = `${point.ssid} ${signInKind(point)}`;
    if (!isHidden(point) && !networks.has(key)) networks.set(key, point);
  }
  return [...networks.values()];
}
