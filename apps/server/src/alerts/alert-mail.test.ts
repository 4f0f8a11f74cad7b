import { MINUTE_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { startMailingServer } from '../mail/testing/mailing-server';
import { connectMeter, sendReading } from '../sockets/testing/links';
import type { TestMeter, TestServer, TestUser } from '../testing/test-server';

async function loseMeters(server: TestServer, meters: TestMeter[], watchers: TestUser[]) {
  for (const meter of meters) {
    const rule = { meterId: meter.id, kind: 'meter_offline', enabled: true };
    for (const user of watchers) await user.post('/alert-rules', rule);
    const link = await connectMeter(server, meter);
    await sendReading(link);
    await link.close();
  }
  await server.clock.advance(3 * MINUTE_MS);
}

test("an alert is mailed to those who ask, and a meter's name stays text", async () => {
  const { server, mailsTo } = await startMailingServer();
  const [owner, viewer] = [await server.addUser(), await server.addUser()];
  const meter = await server.addMeter({ owner, timezone: 'Asia/Kolkata' });
  await server.addMember(meter, viewer, 'viewer');
  await owner.patch(`/meters/${meter.id}`, { name: '<b>Bcc: x@y.z ☀️' });
  await viewer.patch('/me', { alertsByMail: true });
  await loseMeters(server, [meter], [owner, viewer]);

  expect(await mailsTo(viewer.email)).toMatchObject([
    {
      recipients: [viewer.email],
      subject: '<b>Bcc: x@y.z ☀️ went offline',
      text: expect.stringMatching(/6 January 2027 at 17:3\d \(Asia\/Kolkata\)/),
      html: false,
    },
  ]);
  expect(await mailsTo(owner.email)).toEqual([]);
});

test('a fleet that goes dark sends twenty mails, one of which says so', async () => {
  const { server, mailsTo } = await startMailingServer();
  const owner = await server.addUser();
  await owner.patch('/me', { alertsByMail: true });
  const addMeters = (length: number) =>
    Promise.all(Array.from({ length }, () => server.addMeter({ owner })));
  await loseMeters(server, await addMeters(3), [owner]);
  await loseMeters(server, await addMeters(19), [owner]);

  const mails = await mailsTo(owner.email);
  expect((await owner.get('/alert-events')).body).toHaveLength(22);
  expect(mails).toHaveLength(20);
  expect(mails.filter(({ text }) => text!.includes('only in the app'))).toHaveLength(1);
});
