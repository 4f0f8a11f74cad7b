import { create, isAxiosError, isCancel } from 'axios';
import { errorBodySchema } from '@smart-meter/core/api/errors';
import { SECOND_MS } from '@smart-meter/core/clock';
import { reportServerReachable } from '@/stores/connectionStore';
import { buildConfig } from './buildConfig';
import { RequestFailure } from './failure';

const TIMEOUT_MS = 10 * SECOND_MS;

/** Calls the server without a token, and rejects only with a `RequestFailure`. */
export const transport = create({ baseURL: buildConfig.serverUrl, timeout: TIMEOUT_MS });

transport.interceptors.response.use(
  (response) => {
    // No route answers with a page, so this one is from a Wi-Fi network's captive portal.
    const intercepted = String(response.headers['content-type']).includes('text/html');
    reportServerReachable(!intercepted);
    if (intercepted) throw new RequestFailure('unreachable');
    return response;
  },
  (error: unknown) => {
    if (isCancel(error)) throw new RequestFailure('cancelled');
    const response = isAxiosError(error) ? error.response : undefined;
    reportServerReachable(response !== undefined);
    if (!response) throw new RequestFailure('unreachable');
    // A proxy in front of the server answers in its own format.
    const body = errorBodySchema.safeParse(response.data).data;
    throw new RequestFailure(
      body?.code ?? `http_${response.status}`,
      response.status,
      body?.message,
    );
  },
);
