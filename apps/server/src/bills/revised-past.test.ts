import { expect, test } from 'vitest';
import { FLAT_TARIFF, type Site, sitesAt } from '../energy/testing/site';
import { markSuspect } from '../history/edits';
import { logOf, msOf } from '../ledger/testing/logs';
import { sumOf } from './testing/cycles';

const addSite = sitesAt('2027-01-06T12:00Z');
/** A sunny October, whose surplus the months after it use up. */
const log = logOf('2026-10-01', '2027-01-06', (start) => {
  const isSunny = start.getUTCMonth() === 9 && start.getUTCHours() < 12;
  return isSunny ? { solarWh: 900, exportWh: 800 } : { importWh: 100 };
});
const olderDays = Array.from({ length: 15 }, (_, index) => `2026-09-${13 + index},3,25`);

const REVISIONS: ((site: Site) => Promise<unknown>)[] = [
  (site) => site.user.post(`${site.path}/erasures`, { from: '2026-10-05', to: '2026-10-09' }),
  ({ server, meter }) =>
    server.db
      .transaction()
      .execute((tx) => markSuspect(tx, meter.id, 'fault', msOf('2026-10-20'), msOf('2026-10-23'))),
  (site) => site.importFile(['Date,Import (kWh),Export (kWh)', ...olderDays].join('\n')),
  (site) => site.patch({ timezone: 'America/Los_Angeles' }),
];

test.each(['banked', 'credited'])(
  'a revised past reaches all bills after it: %s',
  async (surplus) => {
    const cycle = { months: 1, from: '2026-01-31' };
    const tariff = { cycle, offset: 'cycle', surplus, effectiveFrom: 'start' };
    const [watched, unread] = [await addSite({ tariff, log }), await addSite({ tariff, log })];
    let bills = await watched.bills();
    for (const revise of REVISIONS) {
      for (const site of [watched, unread]) await revise(site);
      const revised = await watched.bills();
      expect(revised).not.toEqual(bills);
      bills = revised;
    }
    expect(await unread.bills()).toEqual(bills);
    for (const bill of bills) expect(await watched.bills(bill.from, bill.to)).toEqual([bill]);

    // A preview accounts for all that its change does, also to the bills after its period.
    const period = { effectiveFrom: '2026-10-10', until: '2026-10-25' };
    const change = { ...FLAT_TARIFF, surplus: 'paid', ...period };
    const { changes } = await watched.write('post', 'tariff/preview', change);
    await watched.saveTariff(change);
    const totalOf = (all: { total: string }[]) => sumOf(all.map(({ total }) => total));
    expect(totalOf([...(await watched.bills()), ...changes.map(({ before }: any) => before)])).toBe(
      totalOf([...bills, ...changes.map(({ after }: any) => after)]),
    );
  },
);
