import { AxiosError } from 'axios';
import { beginSession } from '@/lib/tokens';
import { transport } from '@/lib/transport';
import { createMemoryApi, fixedTokens, type MemoryRequest } from './memory-api/memoryApi';

/** Points the app's real HTTP client at the in-memory routes, and signs their user in. */
export async function fakeBackend({ signedIn = true } = {}) {
  const backend = {
    ...createMemoryApi(),
    reachable: true,
    /** A proxy's status for every call, as when the server behind it is down. */
    proxyStatus: null as number | null,
    /** This many of the next writes are done, and their replies lost. */
    repliesToLose: 0,
    /** While set, replies wait for it. */
    held: null as Promise<unknown> | null,
    calls: [] as MemoryRequest[],
  };
  const replies = new Map<unknown, ReturnType<typeof backend.request>>();

  transport.defaults.adapter = async (config) => {
    const url = new URL(transport.getUri(config));
    const request = {
      method: config.method!.toUpperCase(),
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    backend.calls.push(request);
    const noAnswer = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!backend.reachable) throw noAnswer;
    const key = config.headers['Idempotency-Key'];
    const { status, body } = backend.proxyStatus
      ? { status: backend.proxyStatus, body: '<h1>Bad Gateway</h1>' }
      : (replies.get(key) ?? backend.request(request));
    if (key && status < 500 && status !== 401 && status !== 429) replies.set(key, { status, body });
    if (backend.held) await backend.held;
    if (request.method !== 'GET' && backend.repliesToLose > 0) {
      backend.repliesToLose -= 1;
      throw noAnswer;
    }
    const headers = { 'content-type': typeof body === 'string' ? 'text/html' : 'application/json' };
    const response = { status, statusText: '', data: body, headers, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };

  if (signedIn) await beginSession(fixedTokens(backend.user.id));
  return backend;
}
