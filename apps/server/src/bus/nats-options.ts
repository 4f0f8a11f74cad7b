import type { NodeConnectionOptions } from '@nats-io/transport-node';
import { SECOND_MS } from '@smart-meter/core/clock';

const toUrl = (address: string) => new URL(address.includes('://') ? address : `nats://${address}`);

/**
 * Takes one address, or a cluster's separated by commas. The client reads only host and port from
 * an address, so the first one's credentials and TLS are passed apart.
 */
export function natsOptions(addresses: string): NodeConnectionOptions {
  const [first = '', ...others] = addresses.split(/\s*,\s*/);
  const url = toUrl(first);
  const user = decodeURIComponent(url.username);
  const pass = decodeURIComponent(url.password);
  return {
    servers: [url, ...others.map(toUrl)].map(({ host }) => host),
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
