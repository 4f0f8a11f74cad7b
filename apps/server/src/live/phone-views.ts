import { setImmediate as nextTurn } from 'node:timers/promises';
import { PHONE_CLOSE } from '@smart-meter/core/link/phone-link';
import { activeSessionIds } from '../accounts/access-tokens';
import { BatchQueue } from '../background/batch-queue';
import type { ServerContext } from '../context';
import { batchesOf } from '../db/database';
import { metersSeenBy, rolesIn } from '../meters/guard';
import type { MeterRow } from '../meters/tables';
import type { Feeds } from './feeds';
import type { FrameRelay } from './frame-relay';
import type { PhoneLink } from './phone-link';
import { SetMap } from './set-map';

type ViewedMeter = Pick<MeterRow, 'id' | 'state'>;
const METERS_PER_TURN = 250;

/** Keeps what each phone sees in line with the database: its session, its meters, their states. */
export class PhoneViews {
  /** The phones without a `meter`, by user. */
  readonly ofAllMeters = new SetMap<string, PhoneLink>();
  /** Takes a phone, to check all of it, or the id of a meter that has changed. */
  readonly checks = new BatchQueue<PhoneLink | string>({
    size: 100,
    work: (items) => this.check(items),
    onError: (err, items) => {
      this.context.log.error({ err }, 'could not check phone links');
      for (const phone of items.filter(isPhone)) {
        if (!phone.isReady) phone.close(PHONE_CLOSE.tryAgainLater, 'the database is unavailable');
      }
    },
  });

  constructor(
    private readonly context: ServerContext,
    private readonly feeds: Feeds,
    private readonly relay: FrameRelay<PhoneLink>,
  ) {}

  /** The meters that are present, each with the users who have it. */
  private async readMeters(ids: string[]) {
    const { db } = this.context;
    const present = db
      .selectFrom('meters')
      .select(['id', 'ownerId', 'state'])
      .where('deletedAt', 'is', null);
    const rows = ids.length > 0 ? await present.where('id', 'in', ids).execute() : [];
    const roles = await rolesIn(db, rows);
    return new Map(
      rows.map((row) => [row.id, { ...row, userIds: [...(roles.get(row.id)?.keys() ?? [])] }]),
    );
  }

  private async check(items: (PhoneLink | string)[]) {
    const phones = items.filter(isPhone);
    const changedIds = items.filter((item) => typeof item === 'string');
    const sessionIds = phones.map(({ access }) => access?.sessionId ?? '');
    const sessions = await activeSessionIds(this.context.db, sessionIds);
    const ids = [...changedIds, ...phones.flatMap(({ meterId }) => meterId ?? [])];
    const byId = await this.readMeters(ids);

    for (const [index, phone] of phones.entries()) {
      const sessionId = sessionIds[index] ?? '';
      if (!sessions.has(sessionId) && phone.access?.sessionId === sessionId) {
        phone.close(PHONE_CLOSE.unauthorized, 'the token was revoked');
      } else if (phone.meterId === null) await this.updateAll(phone);
      else this.updateOne(phone, phone.meterId, byId.get(phone.meterId));
    }
    for (const id of changedIds) {
      const meter = byId.get(id);
      const entitled = meter?.userIds.flatMap((userId) => [...this.ofAllMeters.get(userId)]) ?? [];
      for (const phone of new Set([...this.relay.watchers.get(id), ...entitled])) {
        if (phone.isReady) this.updateOne(phone, id, meter);
      }
    }
  }

  private updateOne(
    phone: PhoneLink,
    meterId: string,
    meter?: ViewedMeter & { userIds: string[] },
  ) {
    if (meter?.userIds.includes(phone.access?.userId ?? '')) this.show(phone, [meter]);
    else this.hide(phone, meterId);
  }

  private async updateAll(phone: PhoneLink) {
    const userId = phone.access?.userId ?? '';
    const meters = await metersSeenBy(this.context.db, userId).select(['id', 'state']).execute();
    const seen = new Set(meters.map(({ id }) => id));
    for (const meterId of phone.meters.keys()) if (!seen.has(meterId)) this.hide(phone, meterId);
    this.show(phone, []);
    for (const batch of batchesOf(meters, METERS_PER_TURN)) {
      this.show(phone, batch);
      await nextTurn();
    }
  }

  private show(phone: PhoneLink, meters: ViewedMeter[]) {
    if (!phone.isOpen) return;
    const added: string[] = [];
    if (!phone.isReady) phone.outbox.send({ type: 'ready' });
    phone.isReady = true;
    for (const meter of meters) {
      const state = meter.state === 'live' ? 'live' : 'offline';
      const shown = phone.meters.get(meter.id);
      if (shown?.state !== state) phone.outbox.send({ type: 'state', meterId: meter.id, state });
      if (!shown) added.push(meter.id);
      phone.meters.set(meter.id, { state, hasFrame: shown?.hasFrame ?? false });
    }
    if (added.length === 0) return;
    this.relay.watch(phone, added);
    this.sendLastFrames(phone, added);
  }

  /** Not waited for: a node that does not answer would hold up every other phone's check. */
  private sendLastFrames(phone: PhoneLink, meterIds: string[]) {
    void this.feeds.latest(meterIds).then((arrivals) => {
      for (const arrival of arrivals.values()) {
        if (!phone.meters.get(arrival.meterId)?.hasFrame) phone.show(arrival);
      }
    });
  }

  private hide(phone: PhoneLink, meterId: string) {
    if (phone.meterId !== null) return phone.close(PHONE_CLOSE.notFound, 'no such meter');
    this.relay.watchers.delete(meterId, phone);
    if (phone.meters.delete(meterId)) phone.outbox.send({ type: 'removed', meterId });
  }
}

const isPhone = (item: PhoneLink | string) => typeof item !== 'string';
