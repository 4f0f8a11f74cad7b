import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSharedTestServer, type TestServer, type TestUser } from '../testing/test-server';
import { enrollMeters } from './enroll';

let server: TestServer;
let owner: TestUser;
beforeAll(async () => {
  server = await startSharedTestServer();
  owner = await server.addUser();
});
afterAll(() => server.close());

const newPath = async () => `/meters/${(await server.addMeter({ owner, channels: 3 })).id}`;

test('a change keeps the fields that it does not name, and null clears one', async () => {
  const path = await newPath();
  const settings = {
    name: `Jo's "barn" <b>;--`,
    timezone: 'Asia/Kolkata',
    invert: [false, true, false],
    netting: 'per_phase',
    systemCost: '12500.50',
    savedBefore: '0',
    co2GramsPerKWh: 380.5,
    unmeteredSolar: false,
  };
  await owner.patch(path, settings);
  expect((await owner.patch(path, {})).body).toMatchObject(settings);

  const cleared = { systemCost: null, unmeteredSolar: null };
  await owner.patch(path, cleared);
  expect((await owner.get(path)).body).toMatchObject({ ...settings, ...cleared });
});

test.each([
  [{ name: '  Barn ' }, { name: 'Barn' }],
  [{ name: '🌞'.repeat(40) }, { name: '🌞'.repeat(40) }],
  [{ timezone: 'america/new_york' }, { timezone: 'America/New_York' }],
  [{ timezone: 'Europe/Kyiv' }, { timezone: 'Europe/Kyiv' }],
  [{ systemCost: 9999.5 }, { systemCost: '9999.5' }],
  [{ systemCost: 14875.000000000002 }, { systemCost: '14875' }],
])('%j is not refused', async (patch, stored) => {
  expect((await owner.patch(await newPath(), patch)).body).toMatchObject(stored);
});

test.each([
  { name: ' ' },
  { name: 'x'.repeat(41) },
  { name: 'a\u0000b' },
  { timezone: 'Mars/Olympus' },
  { timezone: '+02:00' },
  // ICU would read this as Bangladesh.
  { timezone: 'BST' },
  { invert: [true] },
  { systemCost: '-1' },
  { co2GramsPerKWh: -1 },
  { ownerId: 'someone' },
])('%j is refused by name, and changes nothing', async (patch) => {
  const path = await newPath();
  const before = (await owner.get(path)).body;
  const { status, body } = await owner.patch(path, { netting: 'per_phase', ...patch });

  expect([status, body.code]).toEqual([400, 'invalid_input']);
  expect(body.message).toContain(Object.keys(patch)[0]);
  expect((await owner.get(path)).body).toEqual(before);
});

test('an account with 5,000 meters gets them, and their rules, in one list', async () => {
  const fleet = await server.addUser();
  const keys = { channels: 1, ingestKey: 'a'.repeat(64), claimKey: 'b'.repeat(64) };
  const lines = Array.from({ length: 5000 }, (_, n) => ({ serial: `FLEET-${n}`, ...keys }));
  await enrollMeters(
    server.context,
    lines.map((line) => ({ ...line, owner: fleet.email })),
  );
  const serials = (items: { serial: string }[]) => items.map(({ serial }) => serial);
  const meters = (await fleet.get('/meters')).body;
  expect(serials(meters)).toEqual(serials(lines).sort());

  const rules = [];
  for (let index = 0; index < meters.length; index += 500) {
    await server.clock.advance(1);
    const rule = { meterId: meters[index].id, kind: 'meter_offline', enabled: true };
    rules.push((await fleet.post('/alert-rules', rule)).body);
  }
  expect((await fleet.get('/alert-rules')).body).toEqual(rules);
});
