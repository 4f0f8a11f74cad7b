import { AxiosError } from 'axios';
import { beginSession } from '@/lib/tokens';
import { transport } from '@/lib/transport';
import { createMemoryApi, fixedTokens, type MemoryRequest } from './memory-api/memoryApi';

/** Points the app's real HTTP client at the in-memory routes, and signs their user in. */
export async function fakeBackend({ signedIn = true } = {}) {
  const backend = { ...createMemoryApi(), reachable: true, calls: [] as MemoryRequest[] };

  transport.defaults.adapter = async (config) => {
    const url = new URL(transport.getUri(config));
    const request = {
      method: config.method!.toUpperCase(),
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    backend.calls.push(request);
    if (!backend.reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, body } = backend.request(request);
    const headers = { 'content-type': typeof body === 'string' ? 'text/html' : 'application/json' };
    const response = { status, statusText: '', data: body, headers, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };

  if (signedIn) await beginSession(fixedTokens(backend.user.id));
  return backend;
}
