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
    // A page that is not marked as one of our reports is from a Wi-Fi network's captive portal.
    const { 'content-type': type, 'content-disposition': disposition } = response.headers;
    const intercepted = String(type).includes('text/html') && !disposition;
    reportServerReachable(!intercepted);
    if (intercepted) throw new RequestFailure('unreachable');
    return response;
  },
  (error: unknown) => {
    if (isCancel(error)) throw new RequestFailure('cancelled');
    const response = isAxiosError(error) ? error.response : undefined;
    const body = errorBodySchema.safeParse(response?.data).data;
    // A proxy answers in its own format, and with a 5xx when it cannot reach the server either.
    reportServerReachable(response !== undefined && (body !== undefined || response.status < 500));
    if (!response) throw new RequestFailure('unreachable');
    throw new RequestFailure(
      body?.code ?? `http_${response.status}`,
      response.status,
      body?.message,
    );
  },
);
