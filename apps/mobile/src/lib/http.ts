import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { useConnectionStore } from '@/stores/connectionStore';
import { hasStatus, RequestFailure } from './failure';
import { renewAccessToken, validAccessToken } from './tokens';
import { transport } from './transport';

async function request<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  if (config.method !== 'get' && !useConnectionStore.getState().hasNetwork) {
    throw new RequestFailure('offline');
  }
  const send = (token: string) =>
    transport.request<Body>({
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

const withBody =
  (method: string) =>
  <Body = unknown>(url: string, data?: unknown, config?: AxiosRequestConfig) =>
    request<Body>({ ...config, method, url, data });

/** The API as the signed-in user: adds the token, and on a 401 refreshes it and tries once more. */
export const http = {
  get: withoutBody('get'),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
};
