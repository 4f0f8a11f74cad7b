import { spawn, spawnSync } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { verifyCertificate } from './certificate';
import { decodeJson, encodeJson } from './messages';
import { prologueFor } from './noise';
import { benchMeter, grantFor, identity, root } from './testing/bench-meter';

// Debian's python3-dissononce installs for the system's Python, not for one earlier on PATH.
const PYTHON = '/usr/bin/python3';
const hasDissononce = spawnSync(PYTHON, ['-c', 'import dissononce']).status === 0;

function startPeer(end: 'phone' | 'meter', info: Uint8Array, key: Uint8Array) {
  const script = fileURLToPath(new URL('testing/noise_peer.py', import.meta.url));
  const peer = spawn(PYTHON, [script, end, bytesToHex(prologueFor(info)), bytesToHex(key)], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  onTestFinished(() => void peer.stdin.end());
  const lines = createInterface(peer.stdout)[Symbol.asyncIterator]();
  return async (command: string, data: Uint8Array = new Uint8Array()) => {
    peer.stdin.write(`${command} ${bytesToHex(data)}\n`);
    return hexToBytes((await lines.next()).value);
  };
}

describe.skipIf(!hasDissononce)('against python3-dissononce', () => {
  it('our meter serves an independent phone', async () => {
    const bench = benchMeter();
    const meter = bench.accept();
    const { publicKey } = verifyCertificate(meter.info.slice(1), [root.publicKey]);
    const phone = startPeer('phone', meter.info, publicKey);
    const call = async (request: object) =>
      decodeJson(await phone('open', meter.answer(await phone('seal', encodeJson(request)))));

    await phone('read', meter.answer(await phone('write')));
    const session = bytesToHex(await phone('session'));

    expect(await call({ op: 'authorize', grant: grantFor(session) })).toEqual({});
    expect(await call({ op: 'join', ssid: '43e9', password: 'pässword' })).toEqual({});
    expect(bench.chip.network).toEqual({ ssid: '43e9', password: 'pässword' });
    // Past 255, where a nonce in the wrong byte order or place could no longer agree by luck.
    for (let count = 0; count < 260; count++) {
      expect(await call({ op: 'status' })).toEqual({ status: 'joining', session });
    }
  });

  it('our phone talks to an independent meter', async () => {
    const bench = benchMeter();
    const { info } = bench.accept();
    const meter = startPeer('meter', info, hexToBytes(identity.privateKey));
    const heard: unknown[] = [];
    let exchanges = 0;

    const phone = await bench.open({
      readInfo: async () => info,
      async exchange(request) {
        if (exchanges++ === 0) return meter('read', request).then(() => meter('write'));
        heard.push(decodeJson(await meter('open', request)));
        return meter('seal', encodeJson({ status: 'no_ip' }));
      },
    });
    await phone.join({ ssid: '486f6d65', password: ' two  words ' });

    expect(await phone.status()).toEqual({ status: 'no_ip' });
    expect(heard[0]).toEqual({ op: 'join', ssid: '486f6d65', password: ' two  words ' });
    expect(phone.id).toBe(bytesToHex(await meter('session')));
  });
});
