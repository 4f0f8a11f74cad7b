import type { NodeConnectionOptions } from '@nats-io/transport-node';
import { SECOND_MS } from '@smart-meter/core/clock';

/** The client reads only host and port from an address, so credentials and TLS are passed apart. */
export function natsOptions(address: string): NodeConnectionOptions {
  const url = new URL(address.includes('://') ? address : `nats://${address}`);
  const user = decodeURIComponent(url.username);
  const pass = decodeURIComponent(url.password);
  return {
    servers: url.host,
    ...(user && (pass ? { user, pass } : { token: user })),
    ...(url.protocol === 'tls:' && { tls: {} }),
    name: 'smart-meter',
    noEcho: true,
    maxReconnectAttempts: -1,
    ignoreAuthErrorAbort: true,
    reconnectTimeWait: SECOND_MS / 2,
    pingInterval: 5 * SECOND_MS,
  };
}
