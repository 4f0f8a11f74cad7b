import type { NodeConnectionOptions } from '@nats-io/transport-node';
import { SECOND_MS } from '@smart-meter/core/clock';

/**
 * Takes one address, or a cluster's separated by commas. The client reads only host and port from
 * an address, so the first one's credentials and TLS are passed apart.
 */
export function natsOptions(addresses: string): NodeConnectionOptions {
  const [first = '', ...others] = addresses.split(/\s*,\s*/);
  const url = new URL(first);
  const user = decodeURIComponent(url.username);
  const pass = decodeURIComponent(url.password);
  return {
    servers: [first, ...others].map((address) => new URL(address).host),
    ...(user && (pass ? { user, pass } : { token: user })),
    ...(url.protocol === 'tls:' && { tls: {} }),
    name: 'smart-meter',
    noEcho: true,
    timeout: 5 * SECOND_MS,
    maxReconnectAttempts: -1,
    ignoreAuthErrorAbort: true,
    reconnectTimeWait: SECOND_MS / 2,
    pingInterval: 5 * SECOND_MS,
  };
}
