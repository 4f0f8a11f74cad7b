import { MAX_COMMISSIONING_RECORDS } from '@smart-meter/core/api/commissioning';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSharedTestServer, type TestServer } from '../testing/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startSharedTestServer()));
afterAll(() => server.close());

const passed = (clamp: string, phase: string) => ({ clamp, phase, outcome: 'passed', testW: 2000 });
const GRID = ['R', 'Y', 'B'].map((phase) => passed('grid', phase));
const readings = [{ phase: 'R', gridW: -412, volts: 231.4, amps: 1.8, pf: 0.99 }];

async function site(channels: 1 | 3 | 6 = 3) {
  const owner = await server.addUser();
  const meter = await server.addMeter({ owner, channels, timezone: 'Europe/Berlin' });
  const path = `/meters/${meter.id}/commissioning`;
  return { owner, meter, path, save: (clamps: object[]) => owner.post(path, { clamps, readings }) };
}

test('a record says who, when and on what, and passes only when every clamp in use has', async () => {
  const { owner, meter, save } = await site(6);
  await owner.patch(`/meters/${meter.id}`, {
    fuseAmps: 35,
    clamps: [{ channel: 1, invert: true }],
  });
  expect((await save(GRID)).body).toMatchObject({
    result: 'incomplete',
    by: owner.email,
    at: new Date(server.clock.now()).toISOString(),
    serial: meter.serial,
    site: { fuseAmps: 35 },
    wiring: { invert: [false, true, false, false, false, false] },
    clamps: [...GRID, ...Array(3).fill({ clamp: 'solar', outcome: 'not_tested' })],
    readings,
  });

  await owner.patch(`/meters/${meter.id}`, { phasesInUse: ['R'] });
  expect((await save([GRID[0]!, passed('solar', 'R')])).body.result).toBe('passed');
  expect((await save([{ ...GRID[0], outcome: 'unplugged' }])).body.result).toBe('failed');
});

test('it takes no text, and no clamp twice or that the meter lacks', async () => {
  const { owner, path, save } = await site();
  const answers = [
    await owner.post(path, { clamps: GRID, readings, password: 'sunny-side-up' }),
    await save([{ ...GRID[0], note: 'sunny-side-up' }]),
    await save([GRID[0]!, GRID[0]!]),
    await save([passed('solar', 'R')]),
  ];
  expect(answers.map(({ status }) => status)).toEqual([400, 400, 400, 400]);
  expect(answers[3]!.body.message).toBe('clamps: solar clamp R is given twice, or is not in use');
  expect((await owner.get(path)).body).toEqual([]);
});

test("it stays through a handover, and loses only its name with its author's account", async () => {
  const { owner: installer, meter, path, save } = await site();
  await installer.patch('/me', { displayName: 'Bright Sparks Ltd' });
  const { body: record } = await save(GRID);
  const buyer = await server.addUser();
  const { code } = (await installer.post(`/meters/${meter.id}/transfer`, {})).body;
  await buyer.post('/transfer/redeem', { code });
  expect((await buyer.get(path)).body).toEqual([{ ...record, by: 'Bright Sparks Ltd' }]);
  expect((await installer.get(path)).status).toBe(404);

  await installer.delete('/me');
  expect((await buyer.get(path)).body).toEqual([{ ...record, by: null }]);
});

test('the newest records are kept, newest first', async () => {
  const { owner, path, save } = await site(1);
  const ids: string[] = [];
  for (let count = 0; count <= MAX_COMMISSIONING_RECORDS; count++)
    ids.unshift((await save([])).body.id);
  expect((await owner.get(path)).body.map(({ id }: any) => id)).toEqual(ids.slice(0, -1));
});

test("its page stands alone, keeps users' text as text, and opens only under its own meter", async () => {
  const { owner, meter, path, save } = await site();
  await owner.patch('/me', { displayName: '<script>alert(1)</script>' });
  await owner.patch(`/meters/${meter.id}`, { name: '<img src=x>', phaseNames: ['L1', 'L2', 'L3'] });
  const { id } = (await save(GRID)).body;

  const { body: page } = await owner.get(`${path}/${id}/page`);
  for (const text of ['Every clamp passed its test', 'Grid L2', '231.4 V', '(Europe/Berlin)']) {
    expect(page).toContain(text);
  }
  expect(page).not.toMatch(/<script|<img|<link/);
  const other = await site();
  expect((await other.owner.get(`${other.path}/${id}/page`)).status).toBe(404);
});
