import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { LIST_PIECE } from '../http/long-list';
import { removeMembers } from '../meters/members';
import { requireMeter } from '../meters/guard';
import { connectMeter, connectPhone, entry, stream } from '../sockets/testing/links';
import { startAlertSite } from './testing/alert-site';

const HIGH = { grid: [3000, 3000, 0] };

test("a rule that moves to another meter leaves the first one's silence behind", async () => {
  const { server, user, clock, link, rule, events, settle } = await startAlertSite(
    'import_above',
    5000,
  );
  await stream(link, clock, 40, HIGH);
  expect(await events()).toHaveLength(1);

  const other = await server.addMeter({ owner: user });
  const otherLink = await connectMeter(server, other);
  await user.patch(`/alert-rules/${rule.id}`, { meterId: other.id });
  await settle();
  await stream(otherLink, clock, 40, HIGH);
  expect((await events())[0].meterId).toBe(other.id);
});

test('after a change of zone, low solar is judged at the new midday', async () => {
  const { user, meter, clock, link, events } = await startAlertSite('solar_below_expected', 1000);
  // Past midnight in Berlin, the rule is next due there at 14:02, which is 22:02 in Tokyo.
  const tokyoTen = Date.parse('2027-01-07T01:00Z');
  await clock.jump(tokyoTen - clock.now());
  await clock.jump(MINUTE_MS);
  await user.patch(`/meters/${meter.id}`, { timezone: 'Asia/Tokyo' });

  await clock.jump(4 * HOUR_MS);
  const entries = Array.from({ length: 17 }, (_, index) =>
    entry(index + 1, tokyoTen + index * QUARTER_HOUR_MS, { solarWh: index * 100 }),
  );
  link.send({ type: 'log', entries });
  await link.next('ack');
  await clock.jump(16 * MINUTE_MS);
  expect(await events()).toMatchObject([{ valueW: 400 }]);
});

test("a member's rule is the member's alone, and ends with the membership", async () => {
  const { server, user, meter, clock, link, rule, events, settle } = await startAlertSite(
    'import_above',
    9000,
  );
  const viewer = await server.addUser();
  await server.addMember(meter, viewer, 'viewer');
  const phone = await connectPhone(server, viewer);
  const theirs = (
    await viewer.post('/alert-rules', {
      meterId: meter.id,
      kind: 'import_above',
      thresholdW: 5000,
      enabled: true,
    })
  ).body;
  expect((await viewer.get('/alert-rules')).body).toEqual([theirs]);
  expect((await viewer.delete(`/alert-rules/${rule.id}`)).status).toBe(404);
  expect((await user.get(`/alert-rules/${theirs.id}`)).status).toBe(404);

  await settle();
  await stream(link, clock, 40, HIGH);
  expect((await phone.next('alert')).event.ruleId).toBe(theirs.id);
  expect(await events()).toEqual([]);

  await server.db
    .transaction()
    .execute(async (tx) =>
      removeMembers(
        server.context,
        tx,
        await requireMeter(tx, user.id, meter.id, 'manage'),
        viewer.id,
      ),
    );
  expect((await viewer.get('/alert-rules')).body).toEqual([]);
  expect((await viewer.get('/alert-events')).body).toEqual([]);
  expect((await user.get('/alert-rules')).body).toEqual([rule]);
});

test('a long list of rules is streamed in order, also where many were made at once', async () => {
  const { server, user, rule } = await startAlertSite('meter_offline');
  const row = await server.db
    .selectFrom('alertRules')
    .selectAll()
    .where('id', '=', rule.id)
    .executeTakeFirstOrThrow();
  const copies = Array.from({ length: 3 * LIST_PIECE - 1 }, () => ({
    ...row,
    id: randomUUID().replaceAll('-', ''),
    createdAt: 1,
  }));
  await server.db.insertInto('alertRules').values(copies).execute();

  const { body, headers } = await user.get('/alert-rules');
  expect(body.map(({ id }: any) => id)).toEqual([...copies.map(({ id }) => id).sort(), rule.id]);
  expect(headers.get('transfer-encoding')).toBe('chunked');
});
