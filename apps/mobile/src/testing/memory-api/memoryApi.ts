import type { Tokens } from '@smart-meter/core/api/account';
import type { AlertEvent } from '@smart-meter/core/api/alerts';
import type { Meter } from '@smart-meter/core/api/meters';
import { accountRoutes } from './accountRoutes';
import { alertRoutes } from './alertRoutes';
import { historyRoutes } from './historyRoutes';
import { insertMeter, meterRoutes } from './meterRoutes';
import { createState, nextId, Refusal, refuse, type Handlers } from './state';

export interface MemoryRequest {
  method: string;
  path: string;
  query?: Record<string, string>;
  body?: any;
  token?: string;
}

const TOKEN_LIFETIME_S = 900;

const base64url = (value: object) =>
  btoa(JSON.stringify(value)).replaceAll('=', '').replaceAll('+', '-').replaceAll('/', '_');

/** The fixed sign-in: the same tokens for a user, every time. */
export const fixedTokens = (userId: string): Tokens => ({
  token_type: 'Bearer',
  access_token: `${base64url({ alg: 'none' })}.${base64url({ sub: userId, iat: 0, exp: TOKEN_LIFETIME_S })}.`,
  expires_in: TOKEN_LIFETIME_S,
  refresh_token: `refresh-${userId}`,
});

/**
 * The server's core routes in memory, for app tests. A contract test holds it to the real server.
 * It takes no further routes: a test scripts their answers with `on`.
 */
export function createMemoryApi() {
  const state = createState();
  const handlers: Handlers = { ...accountRoutes, ...meterRoutes, ...alertRoutes, ...historyRoutes };

  function addUser(email: string, password = 'correct horse') {
    const id = nextId(state, 'user');
    const createdAt = new Date().toISOString();
    const user = {
      id,
      authSubject: id,
      email,
      password,
      emailVerified: true,
      pendingEmail: null,
      alertsByMail: false,
      mailEnabled: false,
      displayName: null,
      currency: 'EUR',
      createdAt,
    };
    state.users.push(user);
    return user;
  }
  const user = addUser('owner@example.com');
  const holderOf = (kind: keyof Tokens, token?: string) =>
    state.users.find(({ id }) => fixedTokens(id)[kind] === token);

  const openRoutes: Record<string, (body: any) => unknown> = {
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/token': () => fixedTokens(user.id),
    'POST /auth/refresh': (body) =>
      fixedTokens(holderOf('refresh_token', body.refresh_token)?.id ?? refuse('invalid_grant')),
    'POST /auth/revoke': () => ({}),
  };

  function answer(route: string, { query = {}, body, token }: MemoryRequest) {
    if (openRoutes[route]) return openRoutes[route](body);
    const caller = holderOf('access_token', token) ?? refuse('unauthorized');
    for (const [pattern, handler] of Object.entries(handlers)) {
      const match = new RegExp(`^${pattern.replace(/:\w+/g, '([^/]+)')}$`).exec(route);
      if (match)
        return handler({
          state,
          user: caller,
          id: match[1] ?? '',
          params: match.slice(1),
          query,
          body,
        });
    }
    return refuse('not_found');
  }

  return {
    state,
    /** The user whom the fixed sign-in signs in. */
    user,
    addUser,
    addMeter: (meter: Partial<Meter> = {}) => insertMeter(state, { ownerId: user.id, ...meter }),
    addEvent({ id: meterId, name }: Meter, given: Partial<AlertEvent> = {}) {
      const event: AlertEvent = {
        id: nextId(state, 'event'),
        ruleId: 'rule',
        meterId,
        meterName: name,
        findingKind: null,
        kind: 'meter_offline',
        ts: new Date().toISOString(),
        message: `${name} is offline.`,
        read: false,
        thresholdW: null,
        valueW: null,
        ...given,
      };
      state.events.unshift(event);
      return { ...event };
    },
    /** Scripts a route, as in `on('GET /meters/:id/buckets', () => answer)`. */
    on: (route: string, handler: Handlers[string]) => void (handlers[route] = handler),

    request(request: MemoryRequest): { status: number; body: any } {
      const route = `${request.method.toUpperCase()} ${request.path}`;
      try {
        const body = answer(route, request);
        if (body === undefined) return { status: 204, body };
        return {
          status: route === 'POST /alert-rules' ? 201 : 200,
          body: JSON.parse(JSON.stringify(body)),
        };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { status: error.status, body: { code: error.code, message: error.message } };
      }
    },
  };
}
