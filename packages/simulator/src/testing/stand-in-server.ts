import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Clock } from '@smart-meter/core/clock';
import {
  helloSchema,
  logMessageSchema,
  type Hello,
  READING_SCHEMAS,
  type LogEntry,
  type Reading,
  type ToMeter,
} from '@smart-meter/core/link/meter-link';
import { defaultMeterConfig, type Channels } from '@smart-meter/core/meter';
import { onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';

/** The server's end of the meter link, which checks and records what a meter says. */
export async function startStandInServer(clock: Clock, channels: Channels) {
  const sockets = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(sockets, 'listening');
  const server = {
    url: `http://127.0.0.1:${(sockets.address() as AddressInfo).port}`,
    logAfter: 0,
    acknowledges: true,
    headers: [] as IncomingHttpHeaders[],
    readings: [] as Reading[],
    hellos: [] as Hello[],
    batches: [] as LogEntry[][],
    send: (message: ToMeter) =>
      sockets.clients.forEach((each) => each.send(JSON.stringify(message))),
    dropLinks: () => sockets.clients.forEach((each) => each.terminate()),
  };

  sockets.on('connection', (socket, { headers }) => {
    server.headers.push(headers);
    const config = defaultMeterConfig(channels);
    server.send({ type: 'welcome', now: clock.now(), logAfter: server.logAfter, config });
    socket.on('message', (data) => {
      const message = JSON.parse(String(data));
      if (message.type === 'hello') return server.hellos.push(helloSchema.parse(message));
      if (message.type === 'reading')
        return server.readings.push(READING_SCHEMAS[channels].parse(message));
      const { entries } = logMessageSchema.parse(message);
      server.batches.push(entries);
      if (!server.acknowledges) return;
      server.logAfter = entries.at(-1)!.seq;
      server.send({ type: 'ack', upTo: server.logAfter });
    });
  });
  onTestFinished(() => {
    server.dropLinks();
    sockets.close();
  });
  return server;
}
