import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ErrorCode } from '@smart-meter/core/api/errors';
import { FileError } from '@smart-meter/tables/file-error';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

/** A full or busy disk, a lost connection, a restarting PostgreSQL, or a deadlock: worth a retry. */
const PASSING_FAULT = /^(SQLITE_(BUSY|FULL|IOERR)|ECONN|EPIPE|ETIMEDOUT|(08|40|53|57)\w{3}$)/;
/** The pg driver gives these no code. */
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded|Client has encountered)/;

export const wrongBodyType = ({ routeOptions }: FastifyRequest) =>
  new ApiError(
    'unsupported_type',
    routeOptions.config.takesFile
      ? 'Send the file itself as the body, as text/csv'
      : 'Send the body as application/json',
  );

export function toApiError(error: FastifyError | ApiError, request: FastifyRequest) {
  if (error instanceof ApiError) return error;
  if (error instanceof FileError) return new ApiError('invalid_input', error.message);
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new ApiError(
      'too_large',
      `A request body may be at most ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (status === 415) return wrongBodyType(request);
  if (status === 404) return new ApiError('not_found', 'No such route');
  if (status < 500) return new ApiError('invalid_input', error.message.slice(0, 200));
  if (['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'].includes(error.code)) {
    return new ApiError('conflict', 'The meter or the account was deleted meanwhile');
  }

  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return PASSING_FAULT.test(error.code) || LOST_CONNECTION.test(error.message)
    ? new ApiError('unavailable', 'The server cannot use its database. Try again shortly.', 5)
    : new ApiError('internal', 'The server failed to answer');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code, message, retryAfterSeconds } = toApiError(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  // OAuth clients look for the names of RFC 6749, section 5.2.
  const oauth = request.url.startsWith('/auth/') && {
    error: code === 'invalid_input' ? 'invalid_request' : code,
    error_description: message,
  };
  void reply.code(status).send({ code, message, ...oauth });
}

const CONNECTION_FAULTS: Record<string, [ErrorCode, string]> = {
  ERR_HTTP_REQUEST_TIMEOUT: ['too_slow', 'The request did not arrive in time'],
  HPE_HEADER_OVERFLOW: [
    'headers_too_large',
    `URL and headers may be at most ${maxHeaderSize} bytes`,
  ],
};

/** For what never became a request. */
export function refuseConnection(error: ConnectionError, socket: Socket) {
  const [code, message] = CONNECTION_FAULTS[error.code] ?? ['invalid_input', 'Expected HTTP/1.1'];
  if (socket.writable) socket.write(rawRefusal(new ApiError(code, message)));
  socket.destroy();
}

/** A whole HTTP reply, for a socket that Fastify does not answer. Only meters get a 401 there. */
export function rawRefusal({ status, code, message, retryAfterSeconds }: ApiError) {
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    ...(status === 401 ? ['WWW-Authenticate: Basic realm="meters"'] : []),
    ...(retryAfterSeconds ? [`Retry-After: ${retryAfterSeconds}`] : []),
  ];
  return `${head.join('\r\n')}\r\n\r\n${body}`;
}
