import { once } from 'node:events';
import { DAY_MS, HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import type { Channels } from '@smart-meter/core/meter';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { expect, onTestFinished, test, vi } from 'vitest';
import { fixedPower } from '../sources/scripted';
import { startStandInServer } from '../testing/stand-in-server';
import { randomIdentity } from './identity';
import { retryDelayMs } from './server-link';
import { SimulatedMeter, type MeterOptions } from './simulated-meter';

const NOW = new ManualClock().now();
const eventually = (check: () => void) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

async function rig(options: Partial<MeterOptions> = {}, channels: Channels = 3) {
  const clock = new ManualClock();
  const server = await startStandInServer(clock, channels);
  const meter = new SimulatedMeter({
    identity: randomIdentity(channels),
    serverUrl: server.url,
    clock,
    source: fixedPower({ gridW: 1000 }),
    backoff: { firstMs: 5, maxMs: 20 },
    ...options,
  });
  onTestFinished(() => meter.powerOff());
  meter.powerOn();
  return { clock, server, meter, received: () => server.batches.flat() };
}

test.each([1, 3, 6] as const)(
  'a %i-channel meter sends no reading that the link forbids',
  async (channels) => {
    const { server, meter } = await rig({ source: undefined }, channels);
    await eventually(() => expect(server.readings).not.toHaveLength(0));
    expect(server.readings[0].solar?.length).toBe(channels === 6 ? 3 : undefined);
    const { serial, ingestKey } = meter.identity;
    expect(server.headers[0].authorization).toBe(`Basic ${btoa(`${serial}:${ingestKey}`)}`);
  },
);

test('an outage costs no quarter-hour', async () => {
  const { clock, meter, received } = await rig();
  await meter.synced();
  meter.leaveNetwork();
  await clock.jump(3 * DAY_MS);
  meter.joinNetwork();
  await meter.synced();

  const byTime = new Map(received().map(({ ts, importWh }) => [ts, importWh]));
  for (let quarter = 0; quarter <= 288; quarter++) {
    expect(byTime.get(NOW + quarter * QUARTER_HOUR_MS)).toBe(quarter * 250);
  }
});

test('nothing is counted or logged during a power cut', async () => {
  const { clock, meter } = await rig({ hasNetwork: false });
  await clock.jump(HOUR_MS / 2);
  meter.powerOff();
  await clock.jump(3 * HOUR_MS);
  meter.powerOn();
  expect(meter.log.map(({ ts, importWh }) => [(ts - NOW) / HOUR_MS, importWh])).toEqual([
    [0, 0],
    [0.25, 250],
    [0.5, 500],
    [3.5, 500],
  ]);
});

test('a long log leaves one message at a time, and again if its ack is lost', async () => {
  const { server, meter } = await rig({ historyFrom: NOW - 25 * DAY_MS });
  server.acknowledges = false;
  await eventually(() => expect(server.batches).toHaveLength(1));
  server.acknowledges = true;
  server.dropLinks();
  await meter.synced();
  expect(server.batches.map(([first]) => first.seq)).toEqual([1, 1, 1001, 2001]);
});

test('a server that was restored from a backup gets the last 90 days again', async () => {
  const { server, meter, received } = await rig({ historyFrom: NOW - 120 * DAY_MS });
  await meter.synced();
  server.batches = [];
  server.logAfter = 0;
  meter.joinNetwork();
  await meter.synced();
  expect(received()[0].ts).toBe(NOW - 90 * DAY_MS - QUARTER_HOUR_MS);
});

test('a meter whose count is behind the server’s hides no entry below it', async () => {
  const { server, meter, received } = await rig({ historyFrom: NOW - HOUR_MS });
  server.logAfter = 4710;
  await meter.synced();
  expect(received()[0]).toMatchObject({ seq: 4711, ts: NOW - HOUR_MS });
  expect(received().at(-1)).toMatchObject({ seq: 4716, importWh: 1000 });
});

test('a wrong clock is set by the welcome, and the step is not counted as energy', async () => {
  const { meter, received } = await rig({ clock: new ManualClock(0) });
  await meter.synced();
  expect(received().at(-1)).toMatchObject({ ts: NOW, importWh: 0 });
});

test('the setup session is not repeated once a connection has carried it', async () => {
  const { server, meter } = await rig({ hasNetwork: false });
  meter.joinNetwork({ setupSession: 'ab12' });
  await meter.synced();
  server.dropLinks();
  await once(meter, 'online');
  expect(server.headers.map((headers) => headers['setup-session'])).toEqual(['ab12', undefined]);
});

test('a flipped clamp shows in the next reading', async () => {
  const source = fixedPower({ gridW: 0, solarW: 2400 });
  const { server, meter } = await rig({ source, faults: ['reversed-solar-B'] }, 6);
  await meter.synced();
  expect(server.readings.at(-1)?.solar).toEqual([800, 800, -800]);
  const invert = [false, false, false, false, false, true];
  server.send({ type: 'config', config: { invert, netting: 'net' } });
  await eventually(() => expect(server.readings.at(-1)?.solar).toEqual([800, 800, 800]));
});

test('a paused meter sends no readings but loses no energy', async () => {
  const { clock, server, meter, received } = await rig();
  await meter.synced();
  meter.pause();
  await clock.advance(QUARTER_HOUR_MS);
  await meter.synced();
  expect(server.readings).toHaveLength(1);
  expect(received().at(-1)?.importWh).toBe(250);
});

test('retries neither come in step nor grow without end', () => {
  const backoff = { firstMs: 1000, maxMs: 60_000 };
  expect([0, 1, 2, 5000].map((failures) => retryDelayMs(failures, backoff, 0.5))).toEqual([
    500, 1000, 2000, 30_000,
  ]);
  expect(retryDelayMs(3, backoff, 0.25)).not.toBe(retryDelayMs(3, backoff, 0.75));
});
