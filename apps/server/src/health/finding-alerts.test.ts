import { ALL_METERS_RULE_ID } from '@smart-meter/core/api/alerts';
import { MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { startAlertSite } from '../alerts/testing/alert-site';
import { connectPhone, entry, sendReading, stream } from '../sockets/testing/links';

const DEAD_PHASE = { volts: [230, 0, 230] };
const EVERYTHING = { allMeters: true };

test('a rule tells of a finding once, and of the next when its silence ends', async () => {
  const { server, clock, user, link, rule, events } = await startAlertSite('new_finding');
  await user.put('/alert-settings', EVERYTHING);
  const phone = await connectPhone(server, user);
  await stream(link, clock, 60, DEAD_PHASE);
  const { event } = await phone.next('alert');
  expect(event).toMatchObject({ ruleId: rule.id, kind: 'new_finding', findingKind: 'no_voltage' });

  await stream(link, clock, 60, { volts: [271, 0, 230] });
  expect(await events()).toEqual([event]);
  await clock.advance(30 * MINUTE_MS);
  expect(await events()).toMatchObject([
    { findingKind: 'voltage_high' },
    { kind: 'meter_offline' },
    event,
  ]);
});

test('the setting for all meters tells of findings and outages, and lists no rule', async () => {
  const { clock, user, link, rule, events } = await startAlertSite('meter_online');
  await user.put('/alert-settings', EVERYTHING);
  await stream(link, clock, 30, DEAD_PHASE);
  expect(await events()).toHaveLength(1);
  await clock.advance(3 * MINUTE_MS);
  expect(await events()).toMatchObject([
    { ruleId: ALL_METERS_RULE_ID, kind: 'meter_offline' },
    { ruleId: ALL_METERS_RULE_ID, kind: 'new_finding' },
  ]);
  expect((await user.get('/alert-rules')).body).toEqual([rule]);
});

test('it never doubles a rule’s event, and each member silences a meter for themselves', async () => {
  const { server, clock, user, meter, link, rule, events } = await startAlertSite('meter_offline');
  const [viewer, installer] = [await server.addUser(), await server.addUser()];
  await server.addMember(meter, viewer, 'viewer');
  await server.addMember(meter, installer, 'installer');
  for (const each of [user, viewer, installer]) await each.put('/alert-settings', EVERYTHING);
  const silenced = await viewer.put(`/meters/${meter.id}/silence`, {});
  expect(silenced.body).toEqual({ allMeters: true, silencedMeterIds: [meter.id] });

  await sendReading(link);
  await events();
  await clock.advance(3 * MINUTE_MS);
  expect(await events()).toMatchObject([{ ruleId: rule.id }]);
  expect((await viewer.get('/alert-events')).body).toEqual([]);
  expect((await installer.get('/alert-events')).body).toMatchObject([{ kind: 'meter_offline' }]);
});

test('a power cut is told when the meter is back, unless that is over a day later', async () => {
  const { clock, link, events } = await startAlertSite('new_finding');
  const start = clock.now();
  await clock.jump(100 * QUARTER_HOUR_MS);
  for (const [seq, quarter] of [
    [1, 2],
    [2, 99],
  ]) {
    const bootAt = start + quarter * QUARTER_HOUR_MS;
    link.send({ type: 'log', entries: [entry(seq, bootAt, { offAt: bootAt - MINUTE_MS })] });
    await link.next('ack');
    expect(await events()).toHaveLength(seq - 1);
  }
});
