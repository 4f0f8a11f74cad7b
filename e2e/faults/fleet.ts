import { once } from 'node:events';
import { DAY_MS, MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import type { LogEntry } from '@smart-meter/core/link/meter-link';
import { apiClient } from '@smart-meter/server/testing/api-client';
import { randomIdentity } from '@smart-meter/simulator/meter/identity';
import { SimulatedMeter } from '@smart-meter/simulator/meter/simulated-meter';
import { randomAt } from '@smart-meter/simulator/sources/noise';
import type { PowerSource } from '@smart-meter/simulator/sources/power-source';
import { fixedPower } from '@smart-meter/simulator/sources/scripted';
import { vi, type TestContext } from 'vitest';
import { WebSocket } from 'ws';
import type { BuiltServer } from '../../harness/built-server';

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 4 * MINUTE_MS, interval: 250 });

const utcDate = (ts: number) => new Date(ts).toISOString().slice(0, 10);
const midnightBefore = (ts: number) => ts - (ts % DAY_MS);

/** Much quicker than a household: the tests share one process, and must not stall each other. */
const randomPower = (seed: number): PowerSource => ({
  spanAt(ts) {
    const quarter = Math.floor(ts / QUARTER_HOUR_MS);
    const [solarW, loadW] = [0, 1].map((stream) =>
      Math.round(6000 * randomAt(seed, stream, quarter)),
    );
    return { power: { solarW, gridW: loadW - solarW }, endsAt: (quarter + 1) * QUARTER_HOUR_MS };
  },
});

/** Solar, import and export by UTC day, straight from a meter's log. */
function energyByDay(log: LogEntry[]) {
  const edges = log.filter(({ ts }, i) => ts % DAY_MS === 0 || i === log.length - 1);
  return edges.slice(1).map((end, i) => ({
    solarWh: end.solarWh - edges[i].solarWh,
    importWh: end.importWh - edges[i].importWh,
    exportWh: end.exportWh - edges[i].exportWh,
  }));
}

/**
 * One account's meters, each with an offline alert, behind a load balancer that knows of no faults.
 * They are online, and their history is yet to be sent.
 */
export async function startFleet(
  { expect, onTestFinished }: TestContext,
  nodes: BuiltServer[],
  { count, historyDays }: { count: number; historyDays: number },
) {
  const [first] = nodes;
  const { email, token } = await first.addAccount();
  const api = apiClient(() => first.url, token);
  const since = midnightBefore(Date.now()) - historyDays * DAY_MS;
  const identities = Array.from({ length: count + 1 }, (_, i) => randomIdentity(6, `FAULT-${i}`));
  const assignment = { owner: email, timezone: 'UTC', since: new Date(since).toISOString() };
  await first.enroll(identities.map((identity) => ({ ...identity, ...assignment })));
  const listed: { id: string; serial: string }[] = (await api.get('/meters')).body;

  const [control, ...members] = identities.map((identity, index) => {
    let attempts = index;
    const meter = new SimulatedMeter({
      identity,
      serverUrl: () => nodes[attempts++ % nodes.length].url,
      historyFrom: index === 0 ? undefined : since,
      source: randomPower(index),
      hasNetwork: false,
      backoff: { firstMs: 50, maxMs: 1000 },
    });
    onTestFinished(() => meter.powerOff());
    meter.powerOn();
    const { id } = listed.find(({ serial }) => serial === identity.serial)!;
    return { id, meter, history: [...meter.log] };
  });
  for (const { id: meterId } of [control, ...members]) {
    const rule = { meterId, kind: 'meter_offline', enabled: true };
    expect((await api.post('/alert-rules', rule)).status).toBe(201);
  }
  control.meter.joinNetwork();
  await control.meter.synced();
  const meters = members.map(({ meter }) => meter);

  return {
    meters,
    api,

    /** Resolves at the first acknowledgement, when most of the history is still to come. */
    async beginBackfill(starting = meters) {
      for (const meter of starting) meter.joinNetwork();
      await once(starting[0], 'acknowledged');
    },

    entriesLeft: () => meters.reduce((sum, meter) => sum + meter.unacknowledgedEntries, 0),

    /** One meter really goes silent. Its alert shows that the server has had time to raise false ones. */
    silenceOneMeter: () => control.meter.powerOff(),

    /** A phone on `node` hears every meter. */
    async expectFramesAt(node: BuiltServer) {
      const heard = new Set<string>();
      const socket = new WebSocket(`${node.url}/live`);
      onTestFinished(() => socket.terminate());
      socket.on('message', (data) => {
        const { type, meterId, ageMs } = JSON.parse(String(data));
        if (type === 'frame' && ageMs < 5000) heard.add(meterId);
      });
      await once(socket, 'open');
      socket.send(JSON.stringify({ type: 'auth', token }));
      const hearsAll = () => {
        heard.clear();
        return eventually(() => expect(members.filter(({ id }) => !heard.has(id))).toHaveLength(0));
      };
      await hearsAll();
      return { again: hearsAll };
    },

    async expectOnlyTheTrueAlert() {
      const alerted = async () =>
        (await api.get('/alert-events?limit=100')).body.map((event: any) => event.meterId);
      await eventually(async () => expect(await alerted()).toContain(control.id));
      expect(await alerted()).toEqual([control.id]);
      const offline = (await api.get('/meters')).body.filter(({ state }: any) => state !== 'live');
      expect(offline.map(({ id }: any) => id)).toEqual([control.id]);
    },

    async expectEveryWh() {
      await eventually(() => expect(meters.filter(({ isOnline }) => !isOnline)).toHaveLength(0));
      for (const { id, meter, history } of members) {
        // With the registers at rest, the entry after a new welcome holds all that they have counted.
        meter.setSource(fixedPower({ gridW: 0 }));
        meter.joinNetwork();
        await meter.synced();
        const log = [...history, ...meter.log.filter(({ ts }) => ts > history.at(-1)!.ts)];
        const range = `from=${utcDate(since)}&to=${utcDate(log.at(-1)!.ts + DAY_MS)}`;
        const { body } = await api.get(`/meters/${id}/buckets?granularity=day&${range}`);
        const { epoch, ...registers } = meter.registers;
        expect(body.totals, `epoch ${epoch} of ${id}`).toMatchObject(registers);
        expect(body.buckets).toMatchObject(energyByDay(log));
        expect(
          body.buckets.slice(0, historyDays).filter((day: any) => day.coverage !== 'measured'),
        ).toEqual([]);
      }
    },
  };
}
