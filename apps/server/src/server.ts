import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '@smart-meter/core/clock';
import { openAccessTokens } from './accounts/access-tokens';
import { registerAuth } from './accounts/auth';
import { registerKeyRoutes } from './accounts/read-only-keys';
import { registerAccountRoutes } from './accounts/routes';
import { runWritesOnce } from './accounts/write-once';
import { registerAlertRoutes } from './alerts/routes';
import type { ServerContext } from './context';
import { lockForServer } from './db/server-lock';
import { registerFleetRoutes } from './fleet/routes';
import { createLogWriter } from './history/log-writer';
import { registerCorrectionRoutes } from './history/routes';
import { reportSetAside } from './history/set-aside-report';
import { rollUpClosedMonths } from './energy/closed-months';
import { registerBillRoutes } from './bills/routes';
import { registerCommissioningRoutes } from './commissioning/routes';
import { registerEnergyRoutes } from './energy/routes';
import { checkLogs } from './health/log-checks';
import { registerHealthRoutes } from './health/routes';
import { registerSupplyRoutes } from './health/supply-routes';
import type { Api } from './http/api';
import { createApp, type ReplyCheck } from './http/app';
import { requireBearer } from './accounts/bearer';
import { createLimits } from './http/limits';
import { serveMetrics } from './http/metrics';
import { serveWebApp } from './http/web-app';
import { registerImportRoutes } from './imports/routes';
import { registerInsightRoutes } from './insights/routes';
import { announceWrites } from './live/changes';
import { Feeds } from './live/feeds';
import { registerNowRoute } from './live/now-route';
import { registerRecentRoute } from './live/recent-route';
import { startMailSender } from './mail/sender';
import { registerMeterRoutes } from './meters/routes';
import { closeContext, type ContextOptions, openContext } from './open-context';
import { phaseLog } from './phases/phase-log';
import { startRealtime } from './realtime';
import { registerAccountDeletion } from './retention/account-deletion';
import { startRetention } from './retention/retention';
import { refuseCleartext } from './settings';
import { registerSharingRoutes } from './sharing/routes';
import { registerEditorRoutes } from './tariffs/editor-routes';
import { registerTariffRoutes } from './tariffs/routes';
import { registerSeriesRoutes } from './tariffs/series-routes';

/** How long requests in progress may take once the server is stopping. */
const DRAIN_MS = 5 * SECOND_MS;

export interface ServerOptions extends ContextOptions {
  /** A web build of the app, to serve under /app/. */
  webAppDir?: string;
  checkReply?: ReplyCheck;
}

export interface RunningServer {
  /** Where it listens, which behind a proxy is not PUBLIC_URL. */
  url: string;
  metricsPort: number | undefined;
  context: ServerContext;
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, webAppDir } = options;
  refuseCleartext(settings);
  const context = await openContext(options);

  // Run last to first: sockets end, then requests drain, then their writes land.
  const stops: (() => unknown)[] = [() => closeContext(context)];
  let closing: Promise<void> | undefined;
  const close = () =>
    (closing ??= (async () => {
      for (const stop of stops.reverse()) await stop();
    })());

  try {
    stops.push(await lockForServer(settings, context.log));
    const app = await createApp(context, options.checkReply);
    const accessTokens = await openAccessTokens(context);
    const limits = createLimits(context);
    const feeds = new Feeds(context.bus);
    const logWriter = createLogWriter(context, [
      phaseLog,
      checkLogs(context),
      rollUpClosedMonths(context),
      reportSetAside(context),
    ]);
    stops.push(() => logWriter.idle());
    stops.push(startRetention(context));
    stops.push(await startMailSender(context));
    stops.push(() => drain(app));
    stops.push(
      startRealtime(context, { server: app.server, feeds, logWriter, accessTokens, limits }),
    );

    await registerAuth(app, { context, accessTokens, limits, servesWebApp: Boolean(webAppDir) });
    await app.register(async (api: Api) => {
      runWritesOnce(api, context);
      requireBearer(api, context, accessTokens, limits);
      announceWrites(api, context.bus);
      registerAccountRoutes(api, context, limits);
      registerAccountDeletion(api, context);
      registerMeterRoutes(api, context, limits);
      registerKeyRoutes(api, context);
      registerFleetRoutes(api, context);
      registerSharingRoutes(api, context, limits);
      registerRecentRoute(api, context, feeds);
      registerNowRoute(api, context, feeds);
      registerAlertRoutes(api, context);
      registerTariffRoutes(api, context);
      registerSeriesRoutes(api, context);
      registerEditorRoutes(api, context);
      registerBillRoutes(api, context, feeds);
      registerEnergyRoutes(api, context, feeds);
      registerCorrectionRoutes(api, context);
      registerImportRoutes(api, context);
      registerCommissioningRoutes(api, context);
      registerHealthRoutes(api, context, feeds);
      registerSupplyRoutes(api, context);
      registerInsightRoutes(api, context, feeds);
    });
    if (webAppDir) await serveWebApp(app, webAppDir);

    const metrics = await serveMetrics(context);
    stops.push(() => metrics?.close());
    // A deep backlog, for a fleet that reconnects at once.
    await app
      .listen({ host: settings.host, port: settings.port, backlog: 8192 })
      .catch(explainListenFailure);
    return { url: urlOf(app, context), metricsPort: metrics?.port, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}

function explainListenFailure(cause: NodeJS.ErrnoException): never {
  if (!['listen', 'getaddrinfo'].includes(cause.syscall ?? '')) throw cause;
  const hint =
    cause.code === 'EADDRINUSE' ? 'stop what uses it, or set PORT' : 'check HOST and PORT';
  throw Object.assign(new Error(`${cause.message}; ${hint}`, { cause }), { code: cause.code });
}

function urlOf(app: Api, { settings }: ServerContext) {
  const { address, family, port } = app.server.address() as AddressInfo;
  const host = family === 'IPv6' ? `[${address}]` : address;
  return `${settings.tls ? 'https' : 'http'}://${host}:${port}`;
}

async function drain(app: Api) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
