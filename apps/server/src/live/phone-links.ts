import { idSchema } from '@smart-meter/core/api/fields';
import { PHONE_CLOSE } from '@smart-meter/core/link/phone-link';
import { Gauge } from 'prom-client';
import type { AccessTokens } from '../accounts/access-tokens';
import type { Topics } from '../bus/topics';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Limits } from '../http/limits';
import type { SocketRoute, Upgrade } from '../sockets/upgrades';
import type { Feeds } from './feeds';
import type { FrameRelay } from './frame-relay';
import {
  MAX_ALL_METER_SOCKETS_PER_ACCOUNT,
  MAX_MESSAGE_BYTES,
  MAX_SOCKETS_PER_ACCOUNT,
  MAX_UNAUTHENTICATED_PER_ADDRESS,
} from './limits';
import { PhoneLink } from './phone-link';
import { PhoneViews } from './phone-views';
import { SetMap } from './set-map';

interface Services {
  context: ServerContext;
  feeds: Feeds;
  relay: FrameRelay<PhoneLink>;
  accessTokens: AccessTokens;
  limits: Limits;
}

/** `/live`: the phones that are connected to this node. */
export class PhoneLinks implements SocketRoute {
  readonly options = { maxPayload: MAX_MESSAGE_BYTES };
  private readonly all = new Set<PhoneLink>();
  private readonly byUser = new SetMap<string, PhoneLink>();
  private readonly unauthenticated = new SetMap<string, PhoneLink>();
  private readonly views: PhoneViews;
  private readonly unsubscribes: (() => void)[];

  constructor(private readonly services: Services) {
    const { context, feeds, relay } = services;
    const { all } = this;
    this.views = new PhoneViews(context, feeds, relay);
    const { checks } = this.views;
    const checkMeter = ({ meterId }: { meterId: string }) => all.size > 0 && checks.add(meterId);
    this.unsubscribes = [
      context.bus.subscribe('meterChanged', ({ meterId }) => {
        checkMeter({ meterId });
        this.tellChange({ meterId, what: 'meter' });
      }),
      context.bus.subscribe('changed', (change) => this.tellChange(change)),
      context.bus.subscribe('stateChanged', checkMeter),
      context.bus.subscribe('accessChanged', ({ userId }) => {
        for (const phone of this.byUser.get(userId)) checks.add(phone);
      }),
      context.bus.subscribe('alert', ({ userId, event }) => {
        for (const phone of relay.watchers.get(event.meterId)) {
          if (phone.access?.userId === userId) phone.outbox.send({ type: 'alert', event });
        }
      }),
    ];
    new Gauge({
      name: 'smart_meter_connected_phones',
      help: 'Authenticated phone links on this node',
      registers: [context.metrics],
      collect() {
        this.set(all.size);
      },
    });
    new Gauge({
      name: 'smart_meter_held_messages',
      help: 'Messages kept for phones that are not reading',
      registers: [context.metrics],
      collect() {
        this.set([...all].reduce((sum, phone) => sum + phone.outbox.heldCount, 0));
      },
    });
  }

  handle({ request, query, accept }: Upgrade) {
    const address = this.services.limits.addressOf(request);
    if (this.unauthenticated.get(address).size >= MAX_UNAUTHENTICATED_PER_ADDRESS) {
      throw new ApiError('rate_limited', 'Too many sockets from here have not sent a token', 10);
    }
    accept(this.opener(address, query.get('meter')));
  }

  recheck() {
    return this.views.checks.addAll(this.all);
  }

  close() {
    for (const unsubscribe of this.unsubscribes) unsubscribe();
    return this.views.checks.idle();
  }

  private tellChange({ what, meterId, userId }: Topics['changed']) {
    const phones = meterId
      ? this.services.relay.watchers.get(meterId)
      : this.byUser.get(userId ?? '');
    for (const phone of phones) {
      if (!phone.isReady || (userId && phone.access?.userId !== userId)) continue;
      // A socket for one meter hears nothing of the account.
      if (meterId || phone.meterId === null)
        phone.outbox.send({ type: 'changed', meterId: meterId ?? null, what });
    }
  }

  /** Apart from `handle`, so that no closure keeps the HTTP request alive. */
  private opener(address: string, meterId: string | null): Parameters<Upgrade['accept']>[0] {
    const { clock, log } = this.services.context;
    const authenticate = (phone: PhoneLink, token: string) =>
      this.authenticate(phone, token, address).catch((err: unknown) => {
        log.error({ err }, 'could not check a token');
        phone.close(PHONE_CLOSE.tryAgainLater, 'the database is unavailable');
      });
    return (ws, socket) => {
      const phone = new PhoneLink({ ws, socket, clock, meterId, authenticate });
      this.unauthenticated.add(address, phone);
      ws.on('close', () => this.remove(phone, address));
    };
  }

  private async authenticate(phone: PhoneLink, token: string, address: string) {
    const access = phone.isOpen ? await this.services.accessTokens.verify(token) : undefined;
    if (!phone.isOpen) return;
    if (!access || (phone.access && phone.access.userId !== access.userId)) {
      return phone.close(PHONE_CLOSE.unauthorized, 'the token is bad, lapsed or revoked');
    }
    if (phone.access) return phone.grant(access);

    const { userId } = access;
    const { ofAllMeters, checks } = this.views;
    if (phone.meterId !== null && !idSchema.safeParse(phone.meterId).success) {
      return phone.close(PHONE_CLOSE.notFound, 'no such meter');
    }
    if (
      this.byUser.get(userId).size >= MAX_SOCKETS_PER_ACCOUNT ||
      (phone.meterId === null && ofAllMeters.get(userId).size >= MAX_ALL_METER_SOCKETS_PER_ACCOUNT)
    ) {
      return phone.close(PHONE_CLOSE.tooFrequent, 'this account has too many open sockets');
    }
    phone.grant(access);
    this.unauthenticated.delete(address, phone);
    this.all.add(phone);
    this.byUser.add(userId, phone);
    if (phone.meterId === null) ofAllMeters.add(userId, phone);
    checks.add(phone);
  }

  private remove(phone: PhoneLink, address: string) {
    const userId = phone.access?.userId ?? '';
    this.unauthenticated.delete(address, phone);
    this.all.delete(phone);
    this.byUser.delete(userId, phone);
    this.views.ofAllMeters.delete(userId, phone);
    for (const meterId of phone.meters.keys()) this.services.relay.watchers.delete(meterId, phone);
  }
}
