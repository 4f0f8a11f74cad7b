import type { Socket } from 'node:net';
import type { WebSocket } from 'ws';

// RFC 6455, section 5.2.
const FINAL = 0x80;
const FINAL_TEXT = 0x81;
const MASKED = 0x80;
const LENGTH_IN_16_BITS = 126;
const LENGTH_IN_64_BITS = 127;
const MASK_BYTES = 4;

/** Shared by all links: a message is done with before the next is read. */
const unmasked = Buffer.alloc(1024);

/** The size of the frame at `start`, or 0 if it is a fragment or its length is cut off. */
function frameSize(chunk: Buffer, start: number) {
  const length = (chunk[start + 1] ?? 0) - MASKED;
  if (length < 0 || (chunk[start] ?? 0) < FINAL) return 0;
  if (length < LENGTH_IN_16_BITS) return 2 + MASK_BYTES + length;
  if (length === LENGTH_IN_16_BITS) {
    return start + 4 > chunk.length ? 0 : 4 + MASK_BYTES + chunk.readUInt16BE(start + 2);
  }
  return start + 10 > chunk.length ? 0 : 10 + MASK_BYTES + Number(chunk.readBigUInt64BE(start + 2));
}

/** The payload of a chunk that is exactly one short text frame in ASCII. */
function shortText(chunk: Buffer) {
  const lengthCode = (chunk[1] ?? 0) - MASKED;
  if (chunk[0] !== FINAL_TEXT || lengthCode === LENGTH_IN_64_BITS) return undefined;
  if (chunk.length > unmasked.length || frameSize(chunk, 0) !== chunk.length) return undefined;
  const mask = lengthCode === LENGTH_IN_16_BITS ? 4 : 2;
  const length = chunk.length - mask - MASK_BYTES;
  let bits = 0;
  for (let index = 0; index < length; index++) {
    const byte = (chunk[mask + MASK_BYTES + index] ?? 0) ^ (chunk[mask + (index & 3)] ?? 0);
    unmasked[index] = byte;
    bits |= byte;
  }
  return bits < 0x80 ? unmasked.subarray(0, length) : undefined;
}

/**
 * Emits the usual packet, one whole reading, as a message without passing it through ws. The
 * stream inside ws holds on to parts of each packet until the next, a second later: long enough
 * for them to reach the old heap, which then doubles. Everything else is left to ws, untouched.
 * A listener must be done with the message's buffer when it returns.
 */
export function shortcutFrames(ws: WebSocket, socket: Socket) {
  const [toWs] = socket.listeners('data') as ((chunk: Buffer) => void)[];
  if (!toWs) return;
  /** Bytes that ws still expects of its frame. Infinity once we have lost track of the frames. */
  let owed = 0;
  socket.off('data', toWs).on('data', (chunk: Buffer) => {
    const text = owed === 0 && ws.readyState === ws.OPEN ? shortText(chunk) : undefined;
    if (text) return void ws.emit('message', text, false);
    while (owed < chunk.length) owed += frameSize(chunk, owed) || Infinity;
    owed -= chunk.length;
    toWs.call(socket, chunk);
  });
  // ws takes its own listener off after an error, and lets the rest of the data run out.
  ws.on('error', () => socket.removeAllListeners('data'));
}
