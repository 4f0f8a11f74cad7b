import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { Duplex } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as wsModule from 'ws';
import { shortcutFrames } from './short-frames';

const { Sender, WebSocketServer } = wsModule as typeof wsModule & { Sender: any };
const UPGRADE = {
  method: 'GET',
  headers: {
    upgrade: 'websocket',
    'sec-websocket-version': '13',
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  },
} as unknown as IncomingMessage;

const frame = (payload: Buffer, opcode = 1, fin = true): Buffer =>
  Buffer.concat(
    Sender.frame(payload, {
      fin,
      opcode,
      mask: true,
      readOnly: true,
      generateMask: (mask: Buffer) => mask.writeUInt32BE(0x37fa213d),
    }),
  );

/** What a server socket emits for these packets, and how many of them reached ws itself. */
async function eventsOf(packets: Buffer[], withShortcut: boolean) {
  const socket = new Duplex({ read() {}, write: (_chunk, _encoding, done) => done() }) as Socket;
  const events: string[] = [];
  let seenByWs = 0;
  new WebSocketServer({ noServer: true }).handleUpgrade(UPGRADE, socket, Buffer.alloc(0), (ws) => {
    const [toWs] = socket.listeners('data');
    socket
      .removeAllListeners('data')
      .on('data', (chunk) => (seenByWs++, toWs!.call(socket, chunk)));
    if (withShortcut) shortcutFrames(ws, socket);
    ws.on('message', (data: Buffer, binary) => events.push(`${binary} ${data.toString('hex')}`));
    ws.on('ping', (data) => events.push(`ping ${data.toString('hex')}`));
    ws.on('error', (error) => events.push(error.message));
  });
  await nextTurn();
  for (const packet of packets) {
    socket.push(Buffer.from(packet));
    await nextTurn();
  }
  await once(socket.destroy(), 'close');
  return { events, seenByWs };
}

const reading = frame(Buffer.from(`{"type":"reading","pad":"${'x'.repeat(200)}"}`));

test('readings are back on the shortcut after a log that took several packets', async () => {
  const log = frame(Buffer.alloc(70_000, 'x'));
  const packets = [reading, log.subarray(0, 1400), log.subarray(1400), reading, reading];
  const { events, seenByWs } = await eventsOf(packets, true);
  expect([events.length, seenByWs]).toEqual([4, 2]);
});

test('a payload that looks like a frame is not taken for one', async () => {
  const outer = frame(Buffer.alloc(reading.length), 2);
  const packets = [outer.subarray(0, -reading.length), reading];
  expect((await eventsOf(packets, true)).events).toEqual((await eventsOf(packets, false)).events);
});

test('the shortcut never changes what ws would have made of a stream', async () => {
  const length = fc.oneof(fc.nat(300), fc.constantFrom(125, 126, 1016, 1017, 65_535, 65_536));
  const text = length.map((bytes) => Buffer.alloc(bytes, 'reading'));
  const message = fc.oneof(
    { arbitrary: text.map((payload) => [frame(payload)]), weight: 8 },
    fc.string({ unit: 'grapheme' }).map((words) => [frame(Buffer.from(words))]),
    fc.uint8Array().map((bytes) => [frame(Buffer.from(bytes))]),
    text.map((payload) => [frame(payload, 2)]),
    fc.constant([frame(Buffer.from('hi'), 9)]),
    fc.constant([frame(Buffer.alloc(0), 8)]),
    text.map((payload) => [frame(payload, 1, false), frame(payload, 0)]),
    text.map((payload) => [frame(payload, 1, false), frame(payload)]),
    fc.uint8Array({ minLength: 1, maxLength: 12 }).map((bytes) => [Buffer.from(bytes)]),
  );
  /** Where to cut a frame, and whether its start shares a packet with the frame before. */
  const delivery = fc.record({ cut: fc.option(fc.nat(20), { freq: 2 }), joined: fc.nat(4) });

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(message, delivery)), async (messages) => {
      const packets: Buffer[] = [];
      for (const [frames, { cut, joined }] of messages) {
        for (const bytes of frames) {
          const before = joined === 0 ? packets.splice(-1) : [];
          packets.push(Buffer.concat([...before, bytes.subarray(0, cut || undefined)]));
          if (cut && cut < bytes.length) packets.push(bytes.subarray(cut));
        }
      }
      const [ours, plain] = [await eventsOf(packets, true), await eventsOf(packets, false)];
      expect(ours.events).toEqual(plain.events);
    }),
    { seed: 1, numRuns: 500 },
  );
});
