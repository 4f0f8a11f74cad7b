import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@smart-meter/core/clock';

const HEARTBEAT_MS = 2 * SECOND_MS;
const FORGET_AFTER_MS = 3 * HEARTBEAT_MS;

interface Greeting {
  id: string;
  status: 'joining' | 'present' | 'leaving';
}

/**
 * Counts the other nodes, so that a question ends with the last answer instead of a timeout.
 * It follows the network, so it runs on real time and not on the server's clock.
 */
export function trackPeers(
  send: (greeting: Greeting) => void,
  receive: (handler: (greeting: Greeting) => void) => unknown,
) {
  const id = randomUUID();
  const heardAt = new Map<string, number>();
  const announce = (status: Greeting['status']) => send({ id, status });

  receive((peer) => {
    if (peer.status === 'leaving') heardAt.delete(peer.id);
    else heardAt.set(peer.id, performance.now());
    if (peer.status === 'joining') announce('present');
  });
  const heartbeat = setInterval(() => {
    announce('present');
    for (const [peer, at] of heardAt) {
      if (performance.now() - at > FORGET_AFTER_MS) heardAt.delete(peer);
    }
  }, HEARTBEAT_MS);

  return {
    count: () => heardAt.size,
    join: () => announce('joining'),
    leave() {
      clearInterval(heartbeat);
      announce('leaving');
    },
  };
}
