import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { basicAuth, connectMeter, connectPhone } from '../sockets/testing/links';
import { eventually, TestSocket } from '../sockets/testing/test-socket';
import { TARIFF } from '../testing/used-account';
import { startTestServer } from '../testing/test-server';

async function sharedMeter() {
  const server = await startTestServer();
  const [owner, viewer, stranger] = [
    await server.addUser(),
    await server.addUser(),
    await server.addUser(),
  ];
  const meter = await server.addMeter({ owner });
  await server.addMember(meter, viewer, 'viewer');
  const phones = await Promise.all(
    [owner, viewer, stranger].map((user) => connectPhone(server, user)),
  );
  /** What each of the three phones was told since the last call. */
  const told = () =>
    Promise.all(
      phones.map(async (phone) => {
        await phone.roundTrip();
        const changes = phone.all('changed').map(({ meterId, what }) => [meterId, what]);
        phone.received.length = 0;
        return changes;
      }),
    );
  return { server, owner, viewer, meter, path: `/meters/${meter.id}`, told };
}

test("a change of a meter reaches the phones of all who have it, and no stranger's", async () => {
  const { owner, meter, path, told } = await sharedMeter();
  await owner.patch(path, { name: 'Barn' });
  await owner.put(`${path}/tariff`, TARIFF);
  const changes = [
    [meter.id, 'meter'],
    [meter.id, 'tariff'],
  ];
  expect(await told()).toEqual([changes, changes, []]);
});

test("what is one user's own reaches only that user's phones", async () => {
  const { viewer, meter, path, told } = await sharedMeter();
  await viewer.post('/alert-rules', { meterId: meter.id, kind: 'meter_offline', enabled: true });
  await viewer.patch('/me', { displayName: 'Sam' });
  await viewer.put(`${path}/note`, { note: 'Mine' });
  expect(await told()).toEqual([
    [],
    [
      [null, 'alert-rules'],
      [null, 'me'],
      [meter.id, 'note'],
    ],
    [],
  ]);
});

test('reads, previews and refused writes tell nobody anything', async () => {
  const { owner, viewer, path, told } = await sharedMeter();
  await owner.get(path);
  await owner.post(`${path}/tariff/preview`, TARIFF);
  await viewer.put(`${path}/tariff`, TARIFF);
  expect(await told()).toEqual([[], [], []]);
});

test('two phones that each flip a clamp keep both flips, which are pending until the meter has them', async () => {
  const { server, owner, meter, path, told } = await sharedMeter();
  const isPending = async () => (await owner.get(path)).body.configPending;
  await owner.patch(path, { name: 'Barn', netting: 'net' });
  expect(await isPending()).toBe(false);
  await Promise.all(
    [5, 0].map((channel) => owner.patch(path, { clamps: [{ channel, invert: true }] })),
  );

  // A connection whose far end has gone takes what is sent, but answers nothing.
  const options = { headers: basicAuth(meter), autoPong: false };
  const deaf = new TestSocket(new WebSocket(`${server.url}/ingest`, options));
  await deaf.next('welcome');
  await deaf.roundTrip();
  expect(await isPending()).toBe(true);
  await told();

  const { welcome } = await connectMeter(server, meter);
  expect(welcome.config.invert).toEqual([true, false, false, false, false, true]);
  await eventually(async () => expect(await isPending()).toBe(false));
  expect((await told())[0]).toContainEqual([meter.id, 'meter']);
});
