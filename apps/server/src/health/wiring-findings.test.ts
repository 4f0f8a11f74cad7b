import { MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import { clouds, fixedPower } from '@smart-meter/simulator/sources/scripted';
import { expect, test } from 'vitest';
import { connectMeter, connectPhone } from '../sockets/testing/links';
import { eventually } from '../sockets/testing/test-socket';
import { iso, JUNE, startSickSite } from './testing/sick-site';

const night = fixedPower({ gridW: [2000, 2000, 2000] });
const sunshine = fixedPower({ gridW: -2000, solarW: 3000 });
const TARIFF = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08' };

test('a check is passed only once readings have shown it', async () => {
  const site = await startSickSite({ source: sunshine });
  expect((await site.get()).health).toMatchObject({ state: 'unchecked', passedChecks: 0 });
  await site.expectChecks({ voltage: 'needs_readings', grid_clamps: 'needs_readings' });
  await site.stream(30);
  await site.expectChecks({
    voltage: 'passed',
    solar_clamps: 'passed',
    grid_clamps: 'needs_clouds_or_dark',
    clamp_position: 'needs_clouds',
    solar_yield: 'needs_history',
  });
  site.change({ source: clouds() });
  await site.stream(200);
  await site.expectChecks({
    grid_clamps: 'passed',
    clamp_phases: 'passed',
    clamp_position: 'passed',
  });
  expect(await site.get()).toMatchObject({ attention: [], health: { state: 'partly_checked' } });
});

test('a reversed solar clamp is found, kept out of savings, and corrected only by readings', async () => {
  const site = await startSickSite({
    source: sunshine,
    faults: ['reversed-solar-B'],
    historyDays: 0.25,
  });
  await site.api.put(`${site.path}/tariff`, TARIFF);
  const phone = await connectPhone(site.far, site.user);
  await site.sendLog();
  await site.stream(30);
  const from = iso(JUNE - 360 * MINUTE_MS);
  const open = { kind: 'clamp_reversed', clamp: 'solar', phases: ['B'], from, to: null } as any;
  await site.expectFindings([{ ...open, status: 'open', remedy: 'flip', suspect: true }]);
  await eventually(() =>
    expect(phone.all('changed').map(({ what }) => what)).toContain('findings'),
  );
  expect((await site.api.get('/meters')).body[0].attention).toEqual(['clamp_reversed']);
  const hours = await site.get('/buckets?granularity=hour');
  expect(hours.buckets[0]).toMatchObject({ suspect: true, exportWh: 2000 });
  expect(hours.totals.savings).toBe('0');

  await site.cure({ clamps: [{ channel: 5, invert: true }] });
  const flippedAt = site.clock.now();
  await site.expectFindings([{ ...open, status: 'verifying' }]);
  await site.expectChecks({ solar_clamps: 'needs_sunshine' });
  await site.stream(30);
  await site.expectFindings([{ ...open, status: 'corrected', to: iso(flippedAt) }]);
  expect((await site.get()).attention).toEqual([]);
  await site.clock.jump(119 * MINUTE_MS);
  await site.sendLog();
  const { buckets } = await site.get('/buckets?granularity=hour');
  expect([buckets[3].suspect, buckets[3].savings]).toEqual([undefined, '0.46']);
});

test.each([false, true])(
  'Consumed counts at once after a flip; old firmware: %s',
  async (oldFirmware) => {
    const faults = ['reversed-solar-R', 'reversed-solar-Y', 'reversed-solar-B'] as const;
    const source = fixedPower({ gridW: -4800, solarW: 6000 });
    const site = await startSickSite({ source, faults, oldFirmware });
    if (!oldFirmware) await site.hello();
    await site.clock.jump(5 * MINUTE_MS);
    await site.stream(0);
    await site.cure({ invert: [false, false, false, true, true, true] });
    await site.sendLog();
    await site.stream(60);
    expect((await site.get('/buckets?granularity=hour')).totals.consumedWh).toBe(20);
    expect(site.link.all('welcome')).toHaveLength(oldFirmware ? 2 : 1);
  },
);

test('a clamp finding starts at the last passed check, and outlives a restart', async () => {
  const site = await startSickSite({ source: fixedPower({ gridW: [900, 300, 300] }), channels: 3 });
  await site.api.patch(site.path, { unmeteredSolar: false });
  await site.stream(120);
  await site.expectChecks({ grid_clamps: 'passed' });
  const passedAt = site.clock.now();
  await site.clock.advance(10 * SECOND_MS);
  site.change({ faults: ['reversed-grid-R'] });
  await site.stream(30);
  await site.expectFindings([{ kind: 'clamp_reversed', phases: ['R'], from: iso(passedAt) }]);
  const before = await site.findings();

  await site.server.restart();
  site.link = await connectMeter(site.server, site.meter);
  expect(await site.findings()).toEqual(before);
  await site.stream(40);
  site.change({ faults: [] });
  await site.stream(40);
  await site.expectFindings([{ id: before[0].id, status: 'ended' }]);
});

test('three reversed grid clamps in sunshine are one finding within 5 minutes', async () => {
  const faults = ['reversed-grid-R', 'reversed-grid-Y', 'reversed-grid-B'] as const;
  const site = await startSickSite({ source: clouds(), faults });
  await site.stream(300);
  await site.expectFindings([
    { kind: 'clamp_reversed', clamp: 'grid', phases: ['R', 'Y', 'B'], remedy: 'flip' },
  ]);
  await site.cure({ clamps: [{ channel: 0, invert: true }] });
  await site.expectFindings([{ status: 'open', phases: ['Y', 'B'] }]);
  await site.cure({ invert: [true, true, true, false, false, false] });
  await site.stream(200);
  await site.expectFindings([{ status: 'corrected', phases: ['R', 'Y', 'B'] }]);
});

test('swapped clamps are never offered a flip, are not cured by one, and are by phaseOf', async () => {
  const site = await startSickSite({ source: night, faults: ['swapped-grid-YB'] });
  await site.hello();
  await site.stream(60);
  const swapped = { kind: 'clamp_wrong_phase', phases: ['Y', 'B'], remedy: 'guided_test' } as any;
  await site.expectFindings([{ ...swapped, status: 'open' }]);

  await site.cure({ invert: [false, true, true, false, false, false] });
  await site.expectFindings([{ status: 'verifying' }]);
  await site.stream(60);
  await site.expectFindings([{ ...swapped, status: 'open' }]);

  await site.cure({ invert: Array(6).fill(false), phaseOf: ['R', 'B', 'Y', 'R', 'Y', 'B'] });
  await site.stream(30);
  await site.expectFindings([{ kind: 'clamp_wrong_phase', status: 'corrected' }]);
  expect(site.metrology.reading()!.grid).toEqual([2000, 2000, 2000]);
});

test('clamps on the load side are found within 5 minutes, and cured by their setting', async () => {
  const site = await startSickSite({ source: clouds(), faults: ['load-side-clamps'] });
  await site.hello();
  await site.stream(300);
  await site.expectFindings([
    { kind: 'clamps_on_load_side', remedy: 'clamp_position', suspect: true },
  ]);
  await site.cure({ gridClamps: 'load' });
  await site.stream(200);
  await site.expectFindings([{ kind: 'clamps_on_load_side', status: 'corrected' }]);
});

test.each([
  [false, { kind: 'clamp_reversed', remedy: 'flip', to: null }],
  [true, { kind: 'solar_unmeasured', remedy: 'advice', to: null }],
])(
  'export without solar asks about the panels first; the answer %s decides',
  async (answer, expected) => {
    const site = await startSickSite({ source: sunshine, faults: ['unmetered-solar'] });
    await site.stream(30);
    await site.expectFindings([{ remedy: 'answer', question: 'panels_producing' }]);
    await site.expectChecks({ grid_clamps: 'needs_answer' });
    const { body } = await site.api.post(`${site.path}/health/answers`, {
      question: 'panels_producing',
      answer,
    });
    expect(body).toMatchObject({ questions: [], findings: [expected] });
  },
);

test.each([
  [false, ['clamp_reversed']],
  [true, []],
])(
  'a meter without solar clamps that exports asks about solar; the answer %s decides',
  async (answer, attention) => {
    const site = await startSickSite({ source: fixedPower({ gridW: -900 }), channels: 1 });
    await site.stream(30);
    await site.expectFindings([
      { kind: 'unexplained_export', question: 'unmetered_solar', suspect: false },
    ]);
    await site.api.post(`${site.path}/health/answers`, { question: 'unmetered_solar', answer });
    expect(await site.get()).toMatchObject({ attention, unmeteredSolar: answer });
  },
);

test('a battery raises a question, and no finding', async () => {
  const source = fixedPower({ gridW: [400, 300, 300] });
  const site = await startSickSite({ source, equipment: ['single-phase-battery'] });
  await site.stream(70);
  await eventually(async () =>
    expect(await site.get('/health')).toMatchObject({
      state: 'question',
      questions: ['battery'],
      findings: [],
    }),
  );
  const { body } = await site.api.post(`${site.path}/health/answers`, {
    question: 'battery',
    answer: true,
  });
  expect(body.questions).toEqual([]);
  expect((await site.get()).battery).toBe(true);
});

test('dismissing a finding neither ends it nor hides the next', async () => {
  const site = await startSickSite({ source: night, faults: ['no-voltage-Y'] });
  await site.stream(30);
  await site.expectFindings([{ kind: 'no_voltage', phases: ['Y'], from: iso(JUNE), volts: 0 }]);
  const [{ id }] = await site.findings();
  await site.api.patch(`${site.path}/findings/${id}`, { dismissed: true });
  expect((await site.get()).attention).toEqual(['no_voltage']);
  for (const faults of [[], ['no-voltage-Y']] as const) {
    await site.clock.advance(10 * SECOND_MS);
    site.change({ faults });
    await site.stream(30);
  }
  await site.expectFindings([
    { to: null, dismissed: false },
    { id, to: iso(JUNE + 40 * SECOND_MS), dismissed: true },
  ]);
});

test('a phase that is not in use has no findings', async () => {
  const site = await startSickSite({ source: night, faults: ['no-voltage-Y', 'no-voltage-B'] });
  await site.stream(30);
  await site.expectFindings([{ phases: ['Y', 'B'] }]);
  const { body } = await site.api.patch(site.path, { phasesInUse: ['R'] });
  expect(body.attention).toEqual([]);
  await site.expectChecks({ voltage: 'passed', grid_clamps: 'passed' });
});

test('a mistaken finding frees its energy, and does not come back while nothing changes', async () => {
  const site = await startSickSite({
    source: sunshine,
    faults: ['reversed-solar-R'],
    historyDays: 0.25,
  });
  await site.sendLog();
  await site.stream(30);
  await site.expectFindings([{ suspect: true }]);
  const [{ id }] = await site.findings();
  const { body } = await site.api.patch(`${site.path}/findings/${id}`, { mistaken: true });
  expect(body).toMatchObject({ status: 'mistaken', suspect: false });
  expect((await site.get('/buckets?granularity=hour')).buckets[0].suspect).toBeUndefined();

  site.link = await connectMeter(site.server, site.meter);
  site.change({ faults: ['reversed-solar-R', 'no-voltage-B'] });
  await site.stream(30);
  await site.expectFindings([{ kind: 'no_voltage' }, { id }]);
});

test('168 V and 271 V are found in a minute, and neither becomes the norm', async () => {
  const site = await startSickSite({ source: night, faults: ['low-voltage-R', 'high-voltage-B'] });
  await site.stream(60);
  await eventually(async () =>
    expect(await site.get()).toMatchObject({
      attention: ['voltage_high', 'voltage_low'],
      nominalVolts: 230,
    }),
  );
  const volts = (await site.findings()).map((each) => [
    each.phases[0],
    Math.round(each.volts! / 3),
  ]);
  expect(Object.fromEntries(volts)).toEqual({ R: 56, B: 90 });
});

test.each([
  ['America/New_York', 120, 120],
  ['Asia/Calcutta', 230, 230],
  ['Europe/Berlin', 120, 120],
  ['America/Sao_Paulo', 127, 127],
])('a healthy supply in %s at %i V passes', async (timezone, nominalVolts, expected) => {
  const site = await startSickSite({ source: night, timezone, nominalVolts });
  await site.stream(60);
  await site.expectChecks({ voltage: 'passed' });
  expect((await site.get()).nominalVolts).toBe(expected);
});

test('one phase in the other voltage class does not change the nominal voltage', async () => {
  const site = await startSickSite({ source: fixedPower({ gridW: 900, volts: [130, 230, 230] }) });
  await site.stream(60);
  await site.expectFindings([{ kind: 'voltage_low', phases: ['R'] }]);
});

test('firmware written for 0.2.0 is judged too, and is sent no field that it does not know', async () => {
  const site = await startSickSite({
    source: night,
    faults: ['swapped-grid-YB'],
    oldFirmware: true,
    historyDays: 0.25,
  });
  expect(site.link.welcome.config).toEqual({ invert: Array(6).fill(false), netting: 'net' });
  await site.sendLog();
  await site.stream(60);
  await site.expectFindings([{ kind: 'clamp_wrong_phase' }]);
  expect(await site.get()).toMatchObject({ features: null, rssi: null, state: 'live' });

  const refused = await site.api.patch(site.path, { phaseOf: ['R', 'B', 'Y', 'R', 'Y', 'B'] });
  expect([refused.status, refused.body.message]).toEqual([
    409,
    expect.stringContaining('firmware'),
  ]);
  await site.cure({ netting: 'per_phase' });
  expect(Object.keys(site.link.all('config')[0].config)).toEqual(['invert', 'netting']);
  const [{ phases }] = (await site.get('/phases?granularity=hour')).buckets;
  expect(phases[0]).toEqual({
    phase: 'R',
    importWh: null,
    exportWh: null,
    solarWh: null,
    minV: null,
    meanV: null,
    maxV: null,
    maxA: null,
  });
  expect(site.link.all('error')).toEqual([]);
});

test('a meter is sent only the config fields that its hello lists', async () => {
  const site = await startSickSite();
  await site.hello(['gridClamps', 'somethingNew']);
  expect(site.link.all('config')[0].config).toEqual({
    invert: Array(6).fill(false),
    netting: 'net',
    gridClamps: 'grid',
  });
  expect(await site.get()).toMatchObject({ firmware: '1.5.0', rssi: -67 });
});
