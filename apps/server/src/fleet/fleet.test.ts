import { severityOf } from '@smart-meter/core/health/kinds';
import { expect, test } from 'vitest';
import { changeMeter } from '../meters/meter-store';
import { removeMembers } from '../meters/members';
import type { MeterRow } from '../meters/tables';
import { startTestServer } from '../testing/test-server';

/** An account with meters of these names, which are live unless their columns say otherwise. */
async function fleetOf(columnsByName: Record<string, Partial<MeterRow>>) {
  const server = await startTestServer();
  const user = await server.addUser();
  const meters: Record<string, MeterRow> = {};
  for (const [name, columns] of Object.entries(columnsByName)) {
    const { id } = await server.addMeter({
      owner: user,
      serial: `SM-${100 - Object.keys(meters).length}`,
    });
    const live = { state: 'live', lastSeenAt: server.clock.now() } as const;
    meters[name] = await changeMeter(server.db, id, { name, ...live, ...columns });
  }
  const page = async (query = '', as = user) => (await as.get(`/meters?limit=50&${query}`)).body;
  const names = async (query?: string, as = user) =>
    (await page(query, as)).meters.map(({ name }: any) => name);
  return { server, user, meters, page, names };
}

test('names sort as people read them, and other orders can be asked for', async () => {
  const { names } = await fleetOf({
    'Site 10': { createdAt: 2 },
    Zoo: { createdAt: 1 },
    'site 9': { createdAt: 4 },
    Église: { createdAt: 3 },
  });
  expect(await names()).toEqual(['Église', 'site 9', 'Site 10', 'Zoo']);
  expect(await names('sort=newest')).toEqual(['site 9', 'Église', 'Site 10', 'Zoo']);
  expect(await names('sort=serial')).toEqual(['Église', 'site 9', 'Zoo', 'Site 10']);
});

test('pages of meters that tie neither overlap nor leave one out', async () => {
  const { user, meters } = await fleetOf(
    Object.fromEntries([...'abcdefg'].map((key) => [key, { name: 'Same', createdAt: 1 }])),
  );
  const ids = [];
  for (let offset = 0; offset !== null;) {
    const { body } = await user.get(`/meters?limit=3&offset=${offset}&sort=newest`);
    ids.push(...body.meters.map(({ id }: any) => id));
    offset = body.nextOffset;
  }
  expect(ids.sort()).toEqual(
    Object.values(meters)
      .map(({ id }) => id)
      .sort(),
  );
});

test('what needs attention comes worst first, and the longest silence before a shorter', async () => {
  const { names, page } = await fleetOf({
    Fine: {},
    Reversed: { attentionRank: severityOf('clamp_reversed') },
    'Offline today': { state: 'offline', lastSeenAt: 2000 },
    'Offline for weeks': { state: 'offline', lastSeenAt: 1000 },
    'High voltage': { attentionRank: severityOf('voltage_high') },
    'In setup': { state: 'provisioning' },
  });
  expect(await names('filter=attention')).toEqual([
    'High voltage',
    'Offline for weeks',
    'Offline today',
    'Reversed',
  ]);
  expect(await names('filter=offline')).toEqual(['Offline for weeks', 'Offline today']);
  expect((await page()).counts).toEqual({ all: 6, attention: 4, offline: 2 });
  expect((await page('search=weeks')).counts).toEqual({ all: 1, attention: 1, offline: 1 });
});

test('a search takes words from name, serial and note, whatever their case and accents', async () => {
  const { user, meters, names } = await fleetOf({ Küche: {}, '100% solar': {}, Barn: {} });
  await user.put(`/meters/${meters.Barn!.id}/note`, { note: ' Ask for Zoë\r\nat the gate ' });
  const found = (text: string) => names(`search=${encodeURIComponent(text)}`);
  expect(await found('KUCHE')).toEqual(['Küche']);
  expect(await found(' gate  barn zoe sm-98')).toEqual(['Barn']);
  expect(await found('%')).toEqual(['100% solar']);
  expect(await found('_')).toEqual([]);
  expect((await user.get(`/meters/${meters.Barn!.id}/note`)).body).toEqual({
    note: 'Ask for Zoë\nat the gate',
  });
  await user.put(`/meters/${meters.Barn!.id}/note`, { note: '' });
  expect(await found('gate')).toEqual([]);
});

test("a note is its writer's alone, and goes with the membership", async () => {
  const { server, user, meters, names, page } = await fleetOf({ Barn: {} });
  const [meter, installer] = [meters.Barn!, await server.addUser()];
  await server.addMember(meter, installer, 'installer');
  await installer.put(`/meters/${meter.id}/note`, { note: 'Pays late' });

  expect((await page('', installer)).meters).toMatchObject([
    { role: 'installer', note: 'Pays late' },
  ]);
  expect((await page()).meters).toMatchObject([{ role: 'owner', note: '' }]);
  expect(await names('search=late')).toEqual([]);
  expect((await user.get(`/meters/${meter.id}/note`)).body.note).toBe('');

  await server.db.transaction().execute((tx) => removeMembers(server.context, tx, meter));
  expect(await server.db.selectFrom('meterNotes').selectAll().execute()).toEqual([]);
});

test('a search without a limit is refused rather than ignored', async () => {
  const { user } = await fleetOf({});
  const { status, body } = await user.get('/meters?search=barn');
  expect([status, body.message]).toEqual([400, expect.stringMatching(/^limit: needed/)]);
});
