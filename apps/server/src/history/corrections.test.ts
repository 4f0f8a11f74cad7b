import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { describe, expect, test } from 'vitest';
import { Site, sitesAt } from '../energy/testing/site';
import { logOf, msOf, STEADY_KW } from '../ledger/testing/logs';
import { signInAs } from '../testing/browser-sign-in';
import { startTestServer } from '../testing/test-server';

const NOW = '2027-01-06T12:10Z';
const addSite = sitesAt(NOW);
const autumn = () => logOf('2026-09-30T22:00Z', '2026-11-02T00:00Z', STEADY_KW);

const erase = (site: Site, from: string, to: string) =>
  site.user.post(`${site.path}/erasures`, { from, to });
const corrections = async (site: Site) => (await site.get('corrections')).body;
const october = async (site: Site) => (await site.summary('2026-10-01', '2026-11-01')).importWh;

describe('erasing a period', () => {
  test('takes out those local days and no others, and undoing it brings every answer back', async () => {
    const site = await addSite({ timezone: 'Europe/Berlin', log: autumn(), tariff: {} });
    const before = await site.insights();
    const period = { from: '2026-10-25', to: '2026-10-26' };
    const preview = await site.get('erasures/preview', period);
    expect(preview.body).toEqual({ hasData: true, importWh: 25_000, exportWh: 0, solarWh: 0 });
    expect(await october(site)).toBe(745_000);

    const { body } = await erase(site, period.from, period.to);
    expect((await corrections(site)).erasures).toEqual([{ ...body, ...period }]);
    expect(await october(site)).toBe(720_000);
    const { buckets } = await site.buckets('day', '2026-10-24', '2026-10-27');
    expect(buckets.map(({ coverage }) => coverage)).toEqual(['measured', 'none', 'measured']);

    expect((await site.user.delete(`${site.path}/erasures/${body.id}`)).status).toBe(204);
    expect([await site.insights(), (await corrections(site)).erasures]).toEqual([before, []]);
  });

  test('of hours holds against a later back-fill', async () => {
    const site = await addSite({ timezone: 'Asia/Kolkata' });
    const { body } = await erase(site, '2026-10-05T14:00', '2026-10-05T16:30');
    expect(body).toMatchObject({ from: '2026-10-05T14:00', to: '2026-10-05T16:30' });
    await site.send(autumn());
    expect((await site.summary('2026-10-05', '2026-10-06')).importWh).toBe(21_500);
  });

  test('that runs past now leaves what comes later, and can be undone for 30 days', async () => {
    const server = await startTestServer({ clock: new ManualClock(msOf(NOW)) });
    const log = logOf('2027-01-06T00:00Z', '2027-01-06T13:00Z', STEADY_KW);
    const site = await Site.add(server, await server.addUser(), { log: log.slice(0, 49) });
    const { body } = await erase(site, '2027-01-06', '2027-01-07');
    expect(body.to).toBe('2027-01-06T12:15');
    await server.clock.jump(HOUR_MS);
    await site.send(log.slice(49));
    expect((await site.summary()).importWh).toBe(750);

    await server.clock.jump(30 * DAY_MS - HOUR_MS);
    const owner = server.client((await signInAs(server, site.user)).access_token);
    expect((await owner.get(`${site.path}/corrections`)).body.erasures).toEqual([]);
    expect((await owner.delete(`${site.path}/erasures/${body.id}`)).body.code).toBe('conflict');
    expect((await owner.get(`${site.path}/insights`)).body.lifetime.importWh).toBe(750);
  });

  test('cannot be undone by the next owner', async () => {
    const site = await addSite({ log: autumn().slice(0, 200) });
    const { id } = (await erase(site, '2026-10-01', '2026-10-02')).body;
    const buyer = await site.server.addUser();
    const { code } = (await site.user.post(`${site.path}/transfer`, {})).body;
    await buyer.post('/transfer/redeem', { code });
    expect((await buyer.get(`${site.path}/corrections`)).body.erasures).toEqual([]);
    expect((await buyer.delete(`${site.path}/erasures/${id}`)).status).toBe(409);
  });

  test.each([
    ['2026-10-02', '2026-10-02', 'to: must be after from'],
    ['2027-01-07', '2027-01-08', 'from: must not be in the future'],
    ['2026-02-30', '2026-03-02', 'from: expected a date'],
    ['2026-10-02T10:05', '2026-10-03', 'from: expected a date or a quarter-hour'],
  ])('from %s to %s is refused', async (from, to, cause) => {
    const { status, body } = await erase(await addSite(), from, to);
    expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
  });
});

describe('energy that was set aside', () => {
  const jumping = (log: ReturnType<typeof logOf>, from: number, jumpWh: number) =>
    log.map((entry, n) => (n < from ? entry : { ...entry, importWh: entry.importWh + jumpWh }));
  const count = (site: Site, id: string, counted: boolean) =>
    site.user.patch(`${site.path}/set-aside/${id}`, { counted });

  test('is listed, and can be counted after all, and set aside again', async () => {
    const site = await addSite({ log: jumping(autumn(), 201, 65_536) });
    const [step] = (await corrections(site)).setAside;
    expect(step).toMatchObject({
      from: '2026-10-03T00:00:00.000Z',
      importWh: 65_536,
      state: 'set_aside',
    });
    expect(await october(site)).toBe(744_000);
    expect((await count(site, step.id, true)).body.state).toBe('counted');
    expect(await october(site)).toBe(744_000 + 65_536);
    await count(site, step.id, false);
    expect(await october(site)).toBe(744_000);
  });

  test('that was counted goes again when the register takes it back', async () => {
    const log = autumn();
    const site = await addSite({ log: jumping(log, 201, 500_000).slice(0, 300) });
    await count(site, (await corrections(site)).setAside[0].id, true);
    for (const entries of [log.slice(300, 301), log.slice(301, 310)]) {
      await site.send(entries);
      expect((await site.summary('2026-10-01', '2026-10-04')).importWh).toBe(72_000);
      expect((await corrections(site)).setAside).toEqual([]);
    }
  });

  test.each([
    ['more than a meter can measure', autumn().slice(0, 210), 201, 2 ** 31, 'impossible'],
    [
      'in the newest entry',
      logOf('2027-01-06T00:00Z', '2027-01-06T12:00Z', STEADY_KW),
      48,
      65_536,
      'waiting',
    ],
  ])('cannot be counted if it is %s', async (_, log, from, jumpWh, state) => {
    const site = await addSite({ log: jumping(log, from, jumpWh) });
    const [step] = (await corrections(site)).setAside;
    expect([step.state, (await count(site, step.id, true)).status]).toEqual([state, 409]);
  });
});
