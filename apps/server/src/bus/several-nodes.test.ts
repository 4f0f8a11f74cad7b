import { MINUTE_MS } from '@smart-meter/core/clock';
import { describe, expect, test } from 'vitest';
import { issueAccessToken } from '../accounts/sessions';
import {
  connectMeter,
  connectPhone,
  entry,
  sendReading,
  startSite,
  stream,
} from '../sockets/testing/links';
import { eventually, type TestSocket } from '../sockets/testing/test-socket';
import { hasCluster, type TestServer } from '../testing/test-server';

/** Resolves once each node counts the other, and has received all that the other sent before. */
async function untilNodesAreInSync(...nodes: TestServer[]) {
  for (const { context } of nodes) {
    await eventually(async () =>
      expect(await context.bus.ask('latest', { meterIds: [] })).toHaveLength(nodes.length),
    );
  }
}

/** The meter is connected to `server`; `api` calls `far`. */
async function startTwoNodes() {
  const site = await startSite();
  const far = await site.server.addNode();
  const sync = () => untilNodesAreInSync(site.server, far);
  await sync();
  return { ...site, far, sync, api: far.client(site.user.token) };
}

const gridWatts = (phone: TestSocket) => phone.all('frame').map(({ gridW }) => gridW);

describe.skipIf(!hasCluster)('with a meter on one node and a phone on another', () => {
  test('frames are neither lost nor doubled, also when the meter changes node', async () => {
    const { server, far, sync, clock, user, meter, link } = await startTwoNodes();
    await sendReading(link, { grid: [1, 0, 0] });
    const phone = await connectPhone(far, user, meter.id);
    await phone.next('frame');
    await sync();
    await sendReading(link, { grid: [2, 0, 0] });
    await phone.next('frame');

    for (const [node, gridW] of [
      [far, 3],
      [server, 4],
    ] as const) {
      await clock.advance(1000);
      await sendReading(await connectMeter(node, meter), { grid: [gridW, 0, 0] });
      await phone.next('frame');
    }
    expect((await link.closed).code).toBe(4409);
    expect(gridWatts(phone)).toEqual([1, 2, 3, 4]);
  });

  test('a node that starts later is not unaware of who is watching', async () => {
    const { server, user, meter } = await startSite();
    const phone = await connectPhone(server, user);
    const late = await server.addNode();
    await untilNodesAreInSync(late, server);
    await sendReading(await connectMeter(late, meter));
    await phone.next('frame');
  });

  test('readings keep crossing while they are watched, and stop when they are not', async () => {
    const { server, far, sync, clock, user, link } = await startTwoNodes();
    const phone = await connectPhone(far, user);
    async function pass(seconds: number) {
      for (let left = seconds; left > 0; left -= 30) await clock.advance(30_000).then(sync);
    }
    await pass(180);
    await sendReading(link);
    await phone.next('frame');

    await phone.close();
    await pass(150);
    const { bus } = server.context;
    const topics: string[] = [];
    const { publish } = bus;
    bus.publish = (topic, ...rest) => (topics.push(topic), publish(topic, ...rest));
    await sendReading(link);
    expect(topics).not.toContain('arrival');
  });

  test('the recent chart has no hole where the meter was on the other node', async () => {
    const { far, api, clock, meter, link } = await startTwoNodes();
    await sendReading(link, { grid: [100, 0, 0] });
    await clock.advance(5000);
    await sendReading(await connectMeter(far, meter), { grid: [200, 0, 0] });
    expect((await api.get(`/meters/${meter.id}/recent`)).body.grid[0].slice(-2)).toEqual([
      100, 200,
    ]);
  });

  test("today's totals do not wait for the next log entry", async () => {
    const { api, clock, meter, link } = await startTwoNodes();
    link.send({ type: 'log', entries: [entry(1, clock.now(), { importWh: 1000 })] });
    await link.next('ack');
    await clock.advance(MINUTE_MS);
    await sendReading(link, { importWh: 1042 });
    const { body } = await api.get(`/meters/${meter.id}/buckets?granularity=hour`);
    expect(body.totals.importWh).toBe(42);
  });

  test('config, transfer and revocation do not wait for the recheck', async () => {
    const { server, far, api, user, meter, link } = await startTwoNodes();
    await api.patch(`/meters/${meter.id}`, { netting: 'per_phase' });
    expect((await link.next('config')).config.netting).toBe('per_phase');

    const buyer = await server.addUser();
    const seller = await connectPhone(server, user, meter.id);
    const { code } = (await api.post(`/meters/${meter.id}/transfer`)).body;
    await far.client(buyer.token).post('/transfer/redeem', { code });
    expect((await seller.closed).code).toBe(4404);

    const token = await issueAccessToken(server.context, buyer.id);
    const otherDevice = await connectPhone(server, { token });
    const passwords = { currentPassword: buyer.password, newPassword: 'another long password' };
    expect((await far.client(buyer.token).post('/me/password', passwords)).status).toBe(204);
    expect((await otherDevice.closed).code).toBe(4401);
  });

  test('no alert fires once for each node', async () => {
    const { server, far, api, sync, clock, user, meter, link } = await startTwoNodes();
    const phones = [await connectPhone(server, user), await connectPhone(far, user)];
    const kinds = ['export_above', 'meter_offline', 'meter_online'];
    for (const kind of kinds) {
      await api.post('/alert-rules', { meterId: meter.id, kind, thresholdW: 500, enabled: true });
    }
    await clock.advance(30_000);
    await stream(link, clock, 30);
    await clock.advance(115_000);
    // Unawaited timers, so that both nodes look at the silent meter at the same moment.
    await Promise.all([clock.advance(5000), clock.advance(5000)]);
    await sendReading(await connectMeter(far, meter));

    for (const phone of phones) {
      for (const kind of kinds) expect((await phone.next('alert')).event.kind).toBe(kind);
    }
    await clock.advance(MINUTE_MS).then(sync);
    expect((await api.get('/alert-events')).body).toHaveLength(3);
    expect(phones.map((phone) => phone.all('alert').length)).toEqual([3, 3]);
  });

  test('another installation on the same NATS is not taken for a node', async () => {
    const [one, other] = [await startSite(), await startSite()];
    await sendReading(other.link);
    const answers = await one.server.context.bus.ask('latest', { meterIds: [other.meter.id] });
    expect(answers).toEqual([[]]);
  });
});
