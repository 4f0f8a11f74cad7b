import type { Server } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { BatchQueue } from '../background/batch-queue';

const HANDSHAKES_PER_TURN = 16;
const ACCEPTS_BETWEEN_BATCHES = 4 * HANDSHAKES_PER_TURN;

/**
 * Paces a fleet that reconnects at once: a few handshakes each turn, so that frames keep flowing.
 *
 * Node accepts one connection per turn of its event loop. If each of those turns also waited for
 * the commit of the last meter's log, the fleet would trickle in at the speed of the disk. So while
 * connections are waiting to be accepted, they get a run of short turns between batches.
 */
export function createAdmission(server: Server) {
  let accepted = 0;
  server.on('connection', () => accepted++);

  const queue = new BatchQueue<() => void>({
    size: HANDSHAKES_PER_TURN,
    async work(handshakes) {
      for (const handshake of handshakes) handshake();
      const enough = accepted + ACCEPTS_BETWEEN_BATCHES;
      for (let before = -1; accepted > before && accepted < enough; await nextTurn()) {
        before = accepted;
      }
    },
    onError() {},
  });
  /** `handshake` must not throw. */
  return (handshake: () => void) => queue.add(handshake);
}
