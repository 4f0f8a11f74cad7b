import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { apiClient } from '@smart-meter/server/testing/api-client';
import { signInAs } from '@smart-meter/server/testing/browser-sign-in';
import { solarYield } from '@smart-meter/simulator/sources/sun';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_EMAIL } from './demo-account';
import { sunniestSite } from './sites';
import { startDemo } from './start-demo';

function demoFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'smart-meter-demo-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'index.html'), '<title>app</title>');
  return folder;
}

async function runDemo(folder: string, clock: ManualClock) {
  const environment = { PORT: '0', DATA_DIR: join(folder, 'data'), LOG_LEVEL: 'silent' };
  const demo = await startDemo(folder, environment, clock);
  await demo.ready;
  const tokens = await signInAs(demo.server, { email: DEMO_EMAIL, password: demo.password! });
  const api = apiClient(() => demo.server.url, tokens.access_token);
  const meters: any[] = (await api.get('/meters')).body;
  return { ...demo, api, meters, solar: meters.find(({ kind }) => kind === 'solar_6ch') };
}

test('the demo’s history has no gap after a stop, or after a crash that lost its last save', async () => {
  const [folder, clock] = [demoFolder(), new ManualClock(Date.parse('2027-01-06T12:07:00Z'))];
  const saveFile = join(folder, 'data/simulation.json');
  const first = await runDemo(folder, clock);
  expect(first.meters.map(({ kind }) => kind).sort()).toEqual([
    'single_phase',
    'solar_6ch',
    'solar_6ch',
    'solar_6ch',
    'three_phase',
  ]);
  const cottage = first.meters.find(({ name }) => name === 'Holiday cottage');
  expect(cottage.attention).toEqual(['solar_stopped']);
  expect(first.waiting.map(({ channels }) => channels)).toEqual([1, 3, 6]);
  const billed = await Promise.all(
    first.meters.map(({ id }) => first.api.get(`/meters/${id}/bills`)),
  );
  const lines = billed.flatMap(({ body }) => body.flatMap((bill: any) => bill.lines));
  expect(lines).toContainEqual(expect.objectContaining({ basis: 'bank_payout' }));
  expect(lines).toContainEqual(
    expect.objectContaining({ window: expect.objectContaining({ from: '17:00' }) }),
  );
  await first.close();
  expect(statSync(saveFile).mode & 0o077).toBe(0);
  const staleSave = readFileSync(saveFile);

  await clock.jump(3 * DAY_MS);
  await (await runDemo(folder, clock)).close();
  writeFileSync(saveFile, staleSave);
  await clock.jump(3 * DAY_MS);
  const last = await runDemo(folder, clock);
  onTestFinished(() => last.close());

  expect(last.password).toBe(first.password);
  expect(last.solar.id).toBe(first.solar.id);
  const range = 'granularity=day&from=2025-12-01&to=2027-01-12';
  const { buckets, totals } = (await last.api.get(`/meters/${last.solar.id}/buckets?${range}`))
    .body;
  expect(buckets.filter((day: any) => day.coverage !== 'measured' || day.solarWh === 0)).toEqual(
    [],
  );
  expect(Number(totals.savings)).toBeGreaterThan(500);
});

test('deleting the demo account does not break the next start', async () => {
  const [folder, clock] = [demoFolder(), new ManualClock()];
  const first = await runDemo(folder, clock);
  expect((await first.api.delete('/me')).status).toBe(204);
  await first.close();

  const second = await runDemo(folder, clock);
  onTestFinished(() => second.close());
  expect(second.meters).toHaveLength(5);
  expect(second.password).not.toBe(first.password);
});

test('a first start never finds the panels dark', () => {
  for (let ts = Date.UTC(2027, 0, 1); ts < Date.UTC(2028, 0, 1); ts += 7.25 * HOUR_MS) {
    expect(solarYield(1, ts, sunniestSite(ts)), new Date(ts).toISOString()).toBeGreaterThan(0.02);
  }
});
