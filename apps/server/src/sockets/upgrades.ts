import type { IncomingMessage, Server } from 'node:http';
import type { Socket } from 'node:net';
import { Server as TlsServer } from 'node:tls';
import { MINUTE_MS } from '@smart-meter/core/clock';
import type { Logger } from 'pino';
import { type ServerOptions, type WebSocket, WebSocketServer } from 'ws';
import { ApiError } from '../http/api-error';
import { rawRefusal } from '../http/errors';
import { createAdmission } from './admission';

/** How long a peer has to answer our close frame. */
const CLOSE_TIMEOUT_MS = 2000;
const GOING_AWAY = 1001;

export interface Upgrade {
  request: IncomingMessage;
  query: URLSearchParams;
  /** Completes the handshake. `onOpen` is not called if the peer has left meanwhile. */
  accept(onOpen: (ws: WebSocket, socket: Socket) => void): void;
}

export interface SocketRoute {
  options: ServerOptions;
  /** Whether its clients come in crowds, and wait their turn. */
  paced?: boolean;
  /** Refuses by throwing an `ApiError`. */
  handle(upgrade: Upgrade): unknown;
}

/**
 * Serves WebSockets straight from the HTTP server. Fastify's plugin would keep a request and a
 * reply alive for each meter. Returns the function that closes them all.
 */
export function serveSockets(server: Server, log: Logger, routes: Record<string, SocketRoute>) {
  const servers = new Map(
    Object.entries(routes).map(([path, route]) => {
      const options = { noServer: true, closeTimeout: CLOSE_TIMEOUT_MS, ...route.options };
      return [path, { route, sockets: new WebSocketServer(options) }];
    }),
  );

  const admit = createAdmission(server);

  async function upgrade(request: IncomingMessage, socket: Socket, head: Buffer) {
    const [path = '', search] = (request.url ?? '').split('?', 2);
    const found = servers.get(path);
    if (!found) throw new ApiError('not_found', 'No such socket');
    if (found.route.paced) await new Promise<void>(admit);
    await found.route.handle({
      request,
      query: new URLSearchParams(search),
      accept: (onOpen) =>
        found.sockets.handleUpgrade(request, socket, head, (ws) => {
          socket.setKeepAlive(true, MINUTE_MS);
          // ws has already closed the socket with the fitting code.
          ws.on('error', ignore);
          onOpen(ws, socket);
        }),
    });
  }

  server.on('upgrade', (request: IncomingMessage, socket: Socket, head: Buffer) => {
    if (request.headers.upgrade?.toLowerCase() !== 'websocket') {
      return serveAsPlainHttp(server, request, head);
    }
    socket.on('error', ignore);
    upgrade(request, socket, head).catch((err: unknown) => {
      if (err instanceof ApiError) return refuse(socket, err);
      log.error({ err }, 'could not open a socket');
      refuse(socket, new ApiError('unavailable', 'The server cannot use its database', 5));
    });
  });

  return () =>
    Promise.all(
      [...servers.values()].map(({ sockets }) => {
        const closed = new Promise((resolve) => sockets.close(resolve));
        for (const ws of sockets.clients) closeSocket(ws, GOING_AWAY, 'the server is stopping');
        return closed;
      }),
    );
}

function ignore() {}

export function closeSocket(ws: WebSocket, code: number, reason: string) {
  // A paused socket would never read the peer's answer.
  ws.resume();
  ws.close(code, reason);
}

function refuse(socket: Socket, error: ApiError) {
  socket.end(rawRefusal(error), () => socket.destroy());
}

/**
 * Java's HTTP client and `curl --http2` offer h2c on ordinary calls, and Node hands every offer to
 * the 'upgrade' listener. The request goes back to the server without it.
 */
function serveAsPlainHttp(server: Server, request: IncomingMessage, body: Buffer) {
  const { method, url, httpVersion, headersDistinct, socket } = request;
  const headers = Object.entries(headersDistinct)
    .filter(([name]) => name !== 'upgrade')
    .flatMap(([name, values = []]) => values.map((value) => `${name}: ${value}\r\n`));
  const head = `${method} ${url} HTTP/${httpVersion}\r\n${headers.join('')}\r\n`;
  socket.unshift(Buffer.concat([Buffer.from(head, 'latin1'), body]));
  server.emit(server instanceof TlsServer ? 'secureConnection' : 'connection', socket);
}
