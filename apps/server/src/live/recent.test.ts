import { RECENT_STEP_MS, RECENT_STEPS } from '@smart-meter/core/api/recent';
import { MINUTE_MS } from '@smart-meter/core/clock';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { connectMeter, entry, sendReading, startSite } from '../sockets/testing/links';
import { RecentWatts, stepAt } from './recent-watts';

const START = Date.parse('2027-01-06T12:00:00Z');

test('the ring never differs from a plain list of readings, however large the watts', () => {
  const pauseMs = fc.oneof(fc.constant(1000), fc.integer({ min: 1000, max: 20 * MINUTE_MS }));
  const watts = fc.oneof(
    fc.integer({ min: -9000, max: 9000 }),
    fc.integer({ min: -1e8, max: 1e8 }),
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(pauseMs, watts), { minLength: 1, size: 'medium' }),
      (readings) => {
        const ring = new RecentWatts(1);
        const byStep = new Map<number, number[]>();
        let at = START;
        for (const [pause, gridW] of readings) {
          ring.add((at += pause), { grid: [gridW] });
          byStep.set(stepAt(at), [...(byStep.get(stepAt(at)) ?? []), gridW]);
        }
        const steps = ring.steps();
        const kept = [...byStep.keys()].filter((step) => step > stepAt(at) - RECENT_STEPS);
        expect(steps.map(({ step }) => step)).toEqual(kept);
        for (const { step, watts } of steps) {
          const all = byStep.get(step)!;
          const mean = all.reduce((sum, value) => sum + value) / all.length;
          expect(Math.abs(watts[0]! - mean)).toBeLessThanOrEqual(1.5);
        }
      },
    ),
    { seed: 1 },
  );
});

test("setting the server's clock back does not show future steps as old ones", () => {
  const ring = new RecentWatts(1);
  for (const step of [0, 5, 6, 2]) ring.add(START + step * RECENT_STEP_MS, { grid: [step] });
  expect(ring.steps().map(({ watts }) => watts[0])).toEqual([0, 2]);
});

test('gaps stay gaps, through a reconnection, until the steps age out', async () => {
  const { server, clock, user, meter, link } = await startSite();
  const recent = async () => (await user.get(`/meters/${meter.id}/recent`)).body;
  await sendReading(link, { grid: [100, 0, 0], solar: [-5, 500, 0] });
  await sendReading(link, { grid: [300, 0, 0], solar: [-5, 700, 0] });
  await link.close();
  await clock.advance(16_000);
  await sendReading(await connectMeter(server, meter), { grid: [-50, 0, 0] });

  const { start, now, stepMs, grid, solar } = await recent();
  expect(grid[0].slice(-5)).toEqual([null, 200, null, null, -50]);
  expect(solar.map((phase: number[]) => phase.at(-4))).toEqual([0, 600, 0]);
  expect(Date.parse(start) + (grid[0].length - 4) * stepMs).toBe(START);
  expect(Date.parse(now)).toBe(clock.now());

  await clock.jump(15 * MINUTE_MS);
  expect(new Set((await recent()).grid.flat())).toEqual(new Set([null]));
});

test('a single-phase meter gets one series and no solar', async () => {
  const { server, user } = await startSite();
  const meter = await server.addMeter({ owner: user, channels: 1 });
  await sendReading(await connectMeter(server, meter), { grid: [420], solar: undefined });
  const { grid, solar } = (await user.get(`/meters/${meter.id}/recent`)).body;
  expect([grid.length, grid[0].at(-1), solar]).toEqual([1, 420, []]);
});

test("today's totals do not dip while a quarter-hour's entry is on its way", async () => {
  const { clock, user, meter, link } = await startSite();
  const today = async () =>
    (await user.get(`/meters/${meter.id}/buckets?granularity=hour`)).body.totals.importWh;
  link.send({ type: 'log', entries: [entry(1, clock.now(), { importWh: 1000 })] });
  await link.next('ack');
  await clock.jump(15 * MINUTE_MS - 1000);
  await sendReading(link, { importWh: 1250 });
  expect(await today()).toBe(250);
  await clock.jump(2000);
  await sendReading(link, { importWh: 1251 });
  expect(await today()).toBeGreaterThanOrEqual(250);
});
