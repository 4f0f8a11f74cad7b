import type { IncomingMessage } from 'node:http';
import proxyAddr from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';

/** The address that limits count by. It believes `X-Forwarded-For` from trusted proxies only. */
export function createAddressOf(trustedProxies: string[]) {
  const isTrusted = proxyAddr.compile(trustedProxies);
  return (request: IncomingMessage) => {
    const address = proxyAddr(request, isTrusted) ?? '';
    if (!ipaddr.IPv6.isValid(address)) return address;
    const parsed = ipaddr.process(address);
    // One subscriber holds a whole IPv6 /64.
    return 'parts' in parsed ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
  };
}
