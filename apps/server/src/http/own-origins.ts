import type { AddressInfo } from 'node:net';
import type { Settings } from '../settings';
import type { Api } from './api';

/** From the settings and the socket, never from a request's Host header. Links use the first. */
export function ownOrigins(app: Api, { publicUrl, tls }: Settings): [string, ...string[]] {
  if (publicUrl) return [publicUrl];
  const { port } = app.server.address() as AddressInfo;
  const originOf = (host: string) => `${tls ? 'https' : 'http'}://${host}:${port}`;
  return [originOf('127.0.0.1'), originOf('localhost')];
}
