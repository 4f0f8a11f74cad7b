import { MINUTE_MS } from '@smart-meter/core/clock';
import { METER_CLOSE, SETUP_SESSION_HEADER } from '@smart-meter/core/link/meter-link';
import type { WebSocket } from 'ws';
import { BatchQueue } from '../background/batch-queue';
import { ApiError } from '../http/api-error';
import type { Limits } from '../http/limits';
import { RateLimit } from '../http/rate-limit';
import { authenticateMeter, confirmSetupSession } from '../meters/link-access';
import type { EnrollmentRow } from '../meters/tables';
import type { SocketRoute, Upgrade } from '../sockets/upgrades';
import { CONNECTIONS_PER_MINUTE, MAX_MESSAGE_BYTES } from './limits';
import { loadLinkRecords } from './link-records';
import { type LinkServices, MeterLink } from './meter-link';
import { MeterSocket } from './meter-socket';
import { countIngest } from './metrics';

/** `/ingest`: the meters that are connected to this node. */
export class MeterLinks implements SocketRoute {
  readonly options = { maxPayload: MAX_MESSAGE_BYTES, WebSocket: MeterSocket };
  readonly paced = true;
  private readonly bySerial = new Map<string, MeterLink>();
  private readonly services: LinkServices;
  private readonly connections: RateLimit;
  private readonly unsubscribes: (() => void)[];
  private readonly reloads = new BatchQueue<MeterLink>({
    size: 100,
    work: (links) => this.load(links),
    onError: (err, links) => {
      this.services.context.log.error({ err }, 'could not check meter links');
      for (const link of links) {
        if (!link.wasWelcomed) link.close(METER_CLOSE.tryAgainLater, 'the database is unavailable');
      }
    },
  });
  private readonly reload = (link: MeterLink | undefined) => link && this.reloads.add(link);

  constructor(
    services: Omit<LinkServices, 'counts'>,
    private readonly limits: Limits,
    private readonly nodeId: string,
  ) {
    const { bus, clock, metrics } = services.context;
    this.services = { ...services, counts: countIngest(metrics, () => this.bySerial.size) };
    this.connections = new RateLimit(clock, CONNECTIONS_PER_MINUTE, MINUTE_MS);
    const reloadById = ({ meterId }: { meterId: string }) => {
      const link = services.feeds.find(meterId)?.link;
      if (link instanceof MeterLink) this.reload(link);
    };
    this.unsubscribes = [
      bus.subscribe('meterChanged', ({ serial }) => this.reload(this.bySerial.get(serial))),
      bus.subscribe('rulesChanged', reloadById),
      // Going offline or live ends the episodes of the meter's rules.
      bus.subscribe('stateChanged', reloadById),
      bus.subscribe('linkOpened', (opened) => {
        const link = this.bySerial.get(opened.serial);
        if (link && opened.nodeId !== nodeId && link.openedAt <= opened.at) replace(link);
      }),
    ];
  }

  async handle({ request, accept }: Upgrade) {
    const { context } = this.services;
    const address = this.limits.addressOf(request);
    const [serial, ingestKey] = basicCredentials(request.headers.authorization);
    const enrollment = await authenticateMeter(context.db, serial, ingestKey);
    if (!enrollment) {
      this.limits.badCredentialsByAddress.require(address, 'Too many failed connections');
      throw new ApiError('unauthorized', 'Expected HTTP Basic with an enrolled serial and its key');
    }
    this.connections.require(enrollment.serial, 'This meter connects too often');
    // Before the upgrade: if this fails, the meter has not connected and sends the header again.
    await confirmSetupSession(context, serial, request.headers[SETUP_SESSION_HEADER]);
    accept((ws) => this.add(ws, enrollment));
  }

  /** The bus may drop a message, and the command line has none on a single machine. */
  recheck() {
    return this.reloads.addAll(this.bySerial.values());
  }

  close() {
    for (const unsubscribe of this.unsubscribes) unsubscribe();
    return this.reloads.idle();
  }

  private add(ws: WebSocket, enrollment: EnrollmentRow) {
    const link = new MeterLink(ws, enrollment, this.services, this.reload);
    const { serial } = link;
    const older = this.bySerial.get(serial);
    if (older) replace(older);
    this.bySerial.set(serial, link);
    ws.on('close', () => {
      link.closed();
      if (this.bySerial.get(link.serial) === link) this.bySerial.delete(link.serial);
    });
    this.reload(link);
    const opened = { nodeId: this.nodeId, serial, at: link.openedAt };
    this.services.context.bus.publish('linkOpened', opened);
  }

  private async load(links: MeterLink[]) {
    const serials = links.map((link) => link.serial);
    const records = await loadLinkRecords(this.services.context.db, serials);
    for (const link of links) {
      if (!link.isOpen) continue;
      const record = records.get(link.serial);
      if (record?.ingestKeyHash === link.ingestKeyHash) link.apply(record);
      else link.close(METER_CLOSE.unauthorized, 'this key is no longer enrolled');
    }
  }
}

const replace = (link: MeterLink) =>
  link.close(METER_CLOSE.replaced, 'replaced by a newer connection');

function basicCredentials(header = ''): [serial: string, key: string] {
  const encoded = /^basic +(\S+)$/i.exec(header)?.[1] ?? '';
  const [serial = '', ...key] = Buffer.from(encoded, 'base64').toString().split(':');
  return [serial, key.join(':')];
}
