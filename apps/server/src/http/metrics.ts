import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@smart-meter/core/clock';
import { collectDefaultMetrics, Histogram } from 'prom-client';
import type { ServerContext } from '../context';
import type { Api } from './api';

/** Records routes by their pattern: a URL could hold a secret, and has no bounded set of values. */
export function observeRequests(app: Api, { metrics, log, settings }: ServerContext) {
  const seconds = new Histogram({
    name: 'smart_meter_http_request_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5],
    registers: [metrics],
  });
  const isMeasured = settings.metricsPort !== undefined;
  app.addHook('onResponse', (request, reply, done) => {
    const { method, userId } = request;
    const level = method !== 'GET' && reply.statusCode < 400 ? 'info' : 'debug';
    if (!isMeasured && !log.isLevelEnabled(level)) return done();
    const route = request.routeOptions.url ?? 'unknown';
    const labels = { method, route, status: reply.statusCode };
    seconds.observe(labels, reply.elapsedTime / SECOND_MS);
    log[level]({ ...labels, userId, ms: Math.round(reply.elapsedTime) }, 'request');
    done();
  });
}

/** On a port of its own, so that no proxy rule can publish it by mistake. */
export async function serveMetrics({ metrics, settings, log }: ServerContext) {
  if (settings.metricsPort === undefined) return undefined;
  collectDefaultMetrics({ register: metrics });
  const server = createServer((request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    metrics.metrics().then(
      (text) => response.writeHead(200, { 'content-type': metrics.contentType }).end(text),
      (err: unknown) => {
        log.error({ err }, 'could not collect metrics');
        response.writeHead(500).end();
      },
    );
  });
  await once(server.listen(settings.metricsPort, settings.metricsHost), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
