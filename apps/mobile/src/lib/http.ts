import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { useConnectionStore } from '@/stores/connectionStore';
import { hasCode, hasStatus, RequestFailure, UnconfirmedWrite } from './failure';
import { renewAccessToken, validAccessToken } from './tokens';
import { transport } from './transport';
import { attemptWrite } from './unansweredWrites';

type Request = AxiosRequestConfig & { url: string };

/** A phone gives a file as its address, and a browser as a `File`, which has no JSON. */
const identityOf = (body: unknown) =>
  typeof File !== 'undefined' && body instanceof File
    ? [body.name, body.size, body.lastModified]
    : body;

/** No answer, or one that may be a proxy's: the server may have done the work all the same. */
const leavesDoubt = (error: unknown) =>
  error instanceof RequestFailure &&
  !hasCode(error, 'cancelled') &&
  ((error.status ?? 500) >= 500 || hasCode(error, 'in_progress'));

/**
 * These are safe to do twice. A repeated answer would not be: it would say "done" although another
 * phone may have undone the write since.
 */
const isRepeatable = ({ method }: Request) => method === 'patch' || method === 'delete';

async function write<Body>(config: Request) {
  const { method, url, params, data } = config;
  const attempt = attemptWrite(url, [method, params, identityOf(data)]);
  try {
    const headers = {
      'Idempotency-Key': isRepeatable(config) ? undefined : attempt.key,
      ...config.headers,
    };
    const response = await transport.request<Body>({ ...config, headers });
    attempt.markAnswered();
    return response;
  } catch (error) {
    if (leavesDoubt(error)) {
      attempt.markUnanswered();
      throw new UnconfirmedWrite(error as RequestFailure);
    }
    // These two are given before the server looks at the key.
    if (!hasStatus(error, 401) && !hasStatus(error, 429)) attempt.markAnswered();
    throw error;
  }
}

async function request<Body>(
  config: Request,
  isRead = config.method === 'get',
): Promise<AxiosResponse<Body>> {
  if (!isRead && !useConnectionStore.getState().hasNetwork) throw new RequestFailure('offline');
  const send = (token: string) =>
    (isRead ? transport.request : write)<Body>({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${token}` },
    });

  const token = await validAccessToken();
  try {
    return await send(token);
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
    return send(await renewAccessToken(token));
  }
}

const withoutBody =
  (method: string) =>
  <Body = unknown>(url: string, config?: AxiosRequestConfig) =>
    request<Body>({ ...config, method, url });

/** Always with a body: some phones' network stacks mishandle a POST without one. */
const withBody =
  (method: string) =>
  <Body = unknown>(url: string, data: unknown = {}, config?: AxiosRequestConfig) =>
    request<Body>({ ...config, method, url, data });

/** The API as the signed-in user: adds the token, and on a 401 refreshes it and tries once more. */
export const http = {
  get: withoutBody('get'),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
  /** A POST that changes nothing, and so fails and is repeated as a read is. */
  ask: <Body>(url: string, data: unknown) => request<Body>({ method: 'post', url, data }, true),
};
