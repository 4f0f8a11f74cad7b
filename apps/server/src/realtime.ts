import { randomUUID } from 'node:crypto';
import type { Server } from 'node:http';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import { METER_LINK_PATH } from '@smart-meter/core/link/meter-link';
import { PHONE_LINK_PATH } from '@smart-meter/core/link/phone-link';
import type { AccessTokens } from './accounts/access-tokens';
import { purgeOldEvents } from './alerts/event-store';
import { PowerAlerts } from './alerts/power-alerts';
import { judgeSolarRules } from './alerts/solar-alerts';
import { repeat } from './background/repeat';
import type { ServerContext } from './context';
import { watchOtherWriters } from './background/other-writers';
import { announceLeftOver } from './health/announce';
import { Watches } from './health/watches';
import type { LogWriter } from './history/log-writer';
import type { Limits } from './http/limits';
import { Greetings } from './ingest/greetings';
import { MeterLinks } from './ingest/meter-links';
import { OFFLINE_CHECK_MS, OfflineWatch } from './ingest/offline-watch';
import { Presence } from './ingest/presence';
import type { Feeds } from './live/feeds';
import { FrameRelay } from './live/frame-relay';
import type { PhoneLink } from './live/phone-link';
import { PhoneLinks } from './live/phone-links';
import { serveSockets } from './sockets/upgrades';

const SAVE_LAST_SEEN_MS = 15 * SECOND_MS;
const RECHECK_MS = 30 * SECOND_MS;

interface Parts {
  server: Server;
  feeds: Feeds;
  logWriter: LogWriter;
  accessTokens: AccessTokens;
  limits: Limits;
}

/** Starts both sockets and the alerts. Returns the function that stops them. */
export function startRealtime(context: ServerContext, parts: Parts) {
  const { feeds, logWriter, accessTokens, limits } = parts;
  const nodeId = randomUUID();
  const relay = new FrameRelay<PhoneLink>(context, nodeId);
  const presence = new Presence(context, feeds);
  const greetings = new Greetings(context);
  const watches = new Watches(context);
  const powerAlerts = new PowerAlerts(context);
  const offlineWatch = new OfflineWatch(context, feeds);
  const linkServices = {
    context,
    feeds,
    relay,
    presence,
    greetings,
    watches,
    powerAlerts,
    logWriter,
  };
  const meters = new MeterLinks(linkServices, limits, nodeId);
  const phones = new PhoneLinks({ context, feeds, relay, accessTokens, limits });

  const closeSockets = serveSockets(parts.server, context.log, {
    [METER_LINK_PATH]: meters,
    [PHONE_LINK_PATH]: phones,
  });
  const recheckSockets = () => Promise.all([meters.recheck(), phones.recheck()]);
  const stopJobs = [
    watchOtherWriters(context, recheckSockets),
    repeat(context, SAVE_LAST_SEEN_MS, () => presence.saveAll()),
    repeat(context, OFFLINE_CHECK_MS, () => offlineWatch.check()),
    repeat(context, RECHECK_MS, async function recheck() {
      relay.renew();
      feeds.dropStale(context.clock.now());
      await recheckSockets();
    }),
    repeat(context, MINUTE_MS, judgeSolarRules),
    repeat(context, MINUTE_MS, announceLeftOver),
    repeat(context, DAY_MS, purgeOldEvents),
  ];

  return async () => {
    await Promise.all([closeSockets(), ...stopJobs.map((stop) => stop())]);
    await Promise.all([meters.close(), phones.close(), presence.saveAll(), powerAlerts.idle()]);
    await Promise.all([greetings.idle(), watches.idle()]);
    relay.close();
    feeds.close();
  };
}
