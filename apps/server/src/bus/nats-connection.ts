import { setTimeout as sleep } from 'node:timers/promises';
import { AuthorizationError, connect, type NatsConnection } from '@nats-io/transport-node';
import { SECOND_MS } from '@smart-meter/core/clock';
import type { Logger } from 'pino';
import { natsOptions } from './nats-options';

/**
 * Tries once, and if NATS is down goes on in the background, so that a node can start without it.
 * The client's own `waitOnFirstConnect` cannot be stopped. Once connected, it reconnects by itself.
 */
export async function keepTryingNats(
  url: string,
  log: Logger,
  signal: AbortSignal,
  onConnected: (nats: NatsConnection) => void,
) {
  const options = natsOptions(url);

  async function tryAgain() {
    while (await sleep(SECOND_MS, true, { signal }).catch(() => false)) {
      const nats = await connect(options).catch(() => undefined);
      if (!nats) continue;
      if (signal.aborted) return nats.close();
      log.info('connected to NATS');
      return onConnected(nats);
    }
  }

  try {
    onConnected(await connect(options));
  } catch (err) {
    // Waiting would not mend a wrong password.
    if (err instanceof AuthorizationError) throw err;
    log.warn({ err }, 'cannot reach NATS; serving only the meters on this node until it is back');
    void tryAgain();
  }
}
