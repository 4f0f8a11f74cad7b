import { createHmac } from 'node:crypto';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { describe, expect, it } from 'vitest';
import { MAX_MESSAGE_BYTES } from './gatt';
import { createFactoryRoot, createMeterIdentity } from './identity';
import {
  benchMeter,
  identity,
  linkTo,
  recorded,
  root,
  seededRandom,
  SERIAL,
} from './testing/bench-meter';
import { ssidFromName, type AccessPoint } from './wifi';

const random = seededRandom('others');
const home = { ssid: ssidFromName('Home'), password: 'correct horse' };

describe('an impostor never gets as far as a session', () => {
  const otherRoot = createFactoryRoot(random);
  const make = (signer = root, serial = SERIAL) =>
    createMeterIdentity(signer, { serial, channels: 3 }, random);

  it.each([
    ['a certificate from another root', make(otherRoot), 'untrusted_certificate'],
    [
      'a certificate that only names our root',
      make({ ...otherRoot, publicKey: root.publicKey }),
      'untrusted_certificate',
    ],
    ['a certificate for another serial', make(root, 'SM-000124'), 'wrong_serial'],
    [
      'a copied certificate without its key',
      { ...identity, privateKey: make().privateKey },
      'handshake_failed',
    ],
  ])('%s', async (_, meter, code) => {
    await expect(benchMeter({ meter }).open()).rejects.toMatchObject({ code });
  });

  it('a certificate with any byte changed', async () => {
    for (let at = 0; at < identity.certificate.length / 2; at++) {
      const certificate = hexToBytes(identity.certificate);
      certificate[at] ^= 1;
      const meter = { ...identity, certificate: bytesToHex(certificate) };
      await expect(benchMeter({ meter }).open()).rejects.toThrow('untrusted_certificate');
    }
  });

  it('a recording of the real meter', async () => {
    const bench = benchMeter();
    const { link, replies } = recorded(linkTo(bench.accept()));
    await bench.open(link);
    const playback = { readInfo: link.readInfo, exchange: async () => replies[0] };
    await expect(bench.open(playback)).rejects.toThrow('handshake_failed');
  });

  it.each([
    [2, 'unsupported_version'],
    [0, 'handshake_failed'],
  ])('protocol version %i in place of ours', async (version, code) => {
    const bench = benchMeter();
    const meter = bench.accept();
    const readInfo = async () => Uint8Array.of(version, ...meter.info.slice(1));
    await expect(bench.open({ ...linkTo(meter), readInfo })).rejects.toThrow(code);
  });
});

it('gives the proof that a server computes from the documented lines', async () => {
  const phone = await benchMeter().open();
  const expected = createHmac('sha256', Buffer.from(identity.claimKey, 'hex'))
    .update(`claim\n${SERIAL}\nabc123\n${phone.id}\n3\n1.4.2`)
    .digest('hex');
  expect(await phone.prove('abc123')).toBe(expected);
});

it('reveals nothing by the length of a join, up to the longest there can be', async () => {
  const bench = benchMeter();
  const { link, requests } = recorded(linkTo(bench.accept()));
  const phone = await bench.openAuthorized(link);
  const passwords = ['', '12345678', '"\\'.repeat(31), '🔑'.repeat(63)];
  for (const password of passwords) await phone.join({ ssid: 'ff'.repeat(32), password });

  expect(requests.slice(2).map(({ length }) => length)).toEqual(Array(4).fill(MAX_MESSAGE_BYTES));
  expect(bench.joins.map(({ credentials }) => credentials.password)).toEqual(passwords);
});

it.each([7, 64, 5000])('refuses a password of %i characters, not cutting it', async (length) => {
  const bench = benchMeter();
  const phone = await bench.openAuthorized();
  await expect(phone.join({ ...home, password: 'x'.repeat(length) })).rejects.toThrow(
    'bad_request',
  );
  expect(bench.joins).toEqual([]);
  expect(await phone.status()).toEqual({ status: 'idle' });
});

it('pages a crowded scan within the message limit, keeping the strongest', async () => {
  const accessPoints = Array.from({ length: 100 }, (_, n): AccessPoint => {
    return { ssid: ssidFromName(`${n}`.padEnd(32, 'x')), rssi: n - 120, security: 'enterprise' };
  });
  const bench = benchMeter({ accessPoints });
  const { link, replies } = recorded(linkTo(bench.accept()));

  expect(await (await bench.openAuthorized(link)).scan()).toEqual(
    accessPoints.toReversed().slice(0, 64),
  );
  expect(Math.max(...replies.map(({ length }) => length))).toBeLessThanOrEqual(MAX_MESSAGE_BYTES);
});

it('lists a network whose security is newer than the app', async () => {
  const accessPoints = [{ ssid: '41', rssi: -50, security: 'wpa4' as never }];
  const phone = await benchMeter({ accessPoints }).openAuthorized();
  expect(await phone.scan()).toEqual([{ ssid: '41', rssi: -50, security: 'unknown' }]);
});

it('does not mix up the replies to overlapping calls', async () => {
  const phone = await benchMeter().open();
  const [status, description] = await Promise.all([phone.status(), phone.describe()]);
  expect([status.status, description.channels]).toEqual(['idle', 3]);
});

it('takes no replayed reply, and sends nothing more after one', async () => {
  const bench = benchMeter();
  const { link, requests, replies } = recorded(linkTo(bench.accept()));
  const exchange = (request: Uint8Array) =>
    link.exchange(request).then(() => replies[1] ?? replies[0]);
  const phone = await bench.openAuthorized({ ...link, exchange });

  await expect(phone.status()).rejects.toThrow('broken_session');
  await expect(phone.join(home)).rejects.toThrow('broken_session');
  expect(requests).toHaveLength(3);
});
