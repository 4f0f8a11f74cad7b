import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  listNetworks,
  nameOfSsid,
  networkNameProblem,
  passwordProblem,
  ssidFromName,
  type WifiSecurity,
} from './wifi';

const point = (name: string, rssi: number, security: WifiSecurity = 'wpa2') => ({
  ssid: ssidFromName(name),
  rssi,
  security,
});

it.each([
  [ssidFromName('Café☀️'), 'Café☀️'],
  ['43e9', 'Cé'],
  [ssidFromName('Barn '), 'Barn '],
  [ssidFromName('a\nb\u202ec'), 'a\ufffdb\ufffdc'],
])('shows the SSID %s readably', (ssid, name) => expect(nameOfSsid(ssid)).toBe(name));

it('shows something printable for any bytes', () => {
  const printable = fc.property(fc.uint8Array({ minLength: 1, maxLength: 32 }), (bytes) => {
    expect(nameOfSsid(Buffer.from(bytes).toString('hex'))).toMatch(/^\P{Cc}+$/u);
  });
  fc.assert(printable, { seed: 7, numRuns: 1000 });
});

it('counts a network name in bytes', () => {
  expect(networkNameProblem('é'.repeat(16))).toBeUndefined();
  expect(networkNameProblem('é'.repeat(17))).toBe('name_too_long');
  expect(networkNameProblem('')).toBe('name_empty');
});

it.each([
  ['x'.repeat(7), 'password_too_short'],
  ['🔑'.repeat(7), 'password_too_short'],
  [' 123456 ', undefined],
  ['é'.repeat(63), undefined],
  ['x'.repeat(64), 'password_too_long'],
  ['pasted with\n', 'password_unprintable'],
  ['half a key \ud83d', 'password_unprintable'],
])('judges the password %j', (password, problem) =>
  expect(passwordProblem(password)).toBe(problem),
);

it('makes one row of three access points named Home, with the best signal', () => {
  const points = [point('Home', -80), point('Home', -48, 'wpa3'), point('Home', -66)];
  expect(listNetworks(points)).toEqual([points[1]]);
});

it('keeps look-alike names apart', () => {
  const points = [point('Jo’s', -50), point("Jo's", -51), point('Barn', -52), point('Barn ', -53)];
  expect(listNetworks(points)).toEqual(points);
});

it('does not let an open twin hide the locked network', () => {
  expect(listNetworks([point('Home', -30, 'open'), point('Home', -70)])).toHaveLength(2);
});

it('lists no blank row for a hidden network', () => {
  expect(listNetworks([point('', -40), point('\0\0\0\0', -40)])).toEqual([]);
});
