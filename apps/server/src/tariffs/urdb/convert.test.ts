import { tariffInputSchema } from '@smart-meter/core/api/tariffs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayOf } from '../../calendar/dates';
import { formatRate } from '../../money/amounts';
import { Plan } from '../../money/plan';
import { fromUrdb } from './convert';

const convert = (rate: unknown) => fromUrdb(rate, Date.parse('2027-01-06'));
const schedule = (periodAt: (month: number, hour: number) => number) =>
  Array.from({ length: 12 }, (_, month) =>
    Array.from({ length: 24 }, (_, hour) => periodAt(month, hour)),
  );
const FLAT = {
  energyratestructure: [[{ rate: 0.1, adj: 0.02, sell: 0.04 }]],
  dgrules: 'Net Billing Hourly',
};

test('a flat rate, alone or in a reply, needs no note', () => {
  const rate = {
    ...FLAT,
    utility: 'Town',
    name: 'R-1',
    fixedchargefirstmeter: 0.5,
    fixedchargeunits: '$/day',
  };
  expect(convert({ items: [rate] })).toEqual(convert(rate));
  expect(convert(rate)).toMatchObject({
    name: 'Town: R-1',
    tariff: {
      importPrice: '0.12',
      exportPrice: '0.04',
      offset: 'hour',
      standingChargePerDay: '0.5',
      windows: [],
    },
    notes: [],
  });
});

test('every hour of any schedule gets its period’s price', () => {
  const hours = fc.subarray([0, 6, 14, 19, 22]);
  const day = fc.tuple(hours, fc.array(fc.nat(2), { minLength: 6, maxLength: 6 }));
  const season = fc.subarray([0, 1, 4, 5, 6, 11]);
  const property = fc.property(
    season,
    fc.array(day, { minLength: 4, maxLength: 4 }),
    (summer, days) => {
      const [energyweekdayschedule, energyweekendschedule] = [0, 2].map((first) =>
        schedule((month, hour) => {
          const [changes, periods] = days[first + Number(summer.includes(month))];
          return periods[changes.filter((change) => change <= hour).length];
        }),
      );
      const energyratestructure = [1, 2, 3].map((rate) => [{ rate }]);
      const { tariff } = convert({
        energyratestructure,
        energyweekdayschedule,
        energyweekendschedule,
      });
      const plan = new Plan(tariff);
      for (let day = dayOf('2026-01-01'); day < dayOf('2027-01-01'); day += 3) {
        const date = new Date(day * 86_400_000);
        const periods = (date.getUTCDay() % 6 ? energyweekdayschedule : energyweekendschedule)[
          date.getUTCMonth()
        ];
        const { bands } = plan.schedule.on(day);
        const prices = periods.map(
          (_, hour) => +formatRate(plan.periodOf(bands[hour * 4]).tiers[0].rate) - 1,
        );
        expect(prices).toEqual(periods);
      }
    },
  );
  fc.assert(property, { seed: 4, numRuns: 30 });
});

test('tiers and demand are carried over', () => {
  const { tariff } = convert({
    energyratestructure: [[{ max: 6.8, rate: 0.25, unit: 'kWh daily' }, { rate: 0.32 }]],
    demandwindow: 30,
    demandratestructure: [[{ rate: 0 }], [{ rate: 8 }]],
    demandweekdayschedule: schedule((month, hour) =>
      Number(month >= 10 && hour >= 15 && hour < 20),
    ),
    demandweekendschedule: schedule(() => 0),
    flatdemandstructure: [[{ rate: 2 }]],
    flatdemandmonths: Array(12).fill(0),
  });
  expect(tariffInputSchema.parse(tariff)).toMatchObject({
    tierRule: 'per_day',
    tiers: [{ aboveKWh: '6.8', importPrice: '0.32' }],
    demand: [
      {
        pricePerKW: '8',
        minutes: 30,
        days: [1, 2, 3, 4, 5],
        from: '15:00',
        to: '20:00',
        season: { from: '11-01', to: '01-01' },
      },
      { pricePerKW: '2', minutes: 30 },
    ],
  });
});

test.each([
  [
    { energyratestructure: [[{ max: 100, rate: 0.2, sell: 0.1, unit: 'kWh/kW' }, { rate: 0.1 }]] },
    /depend on demand/,
  ],
  [{ energyratestructure: [[{ rate: 0.01, adj: -0.02, sell: 0.1 }]] }, /negative price/],
  [
    { flatdemandstructure: [[{ max: 5, rate: 1 }, { rate: 2 }]], demandwindow: 15 },
    /demand prices have tiers/,
  ],
  [{ demandratchetpercentage: [0, 0.8] }, /ratchet/],
  [{ fueladjustmentsmonthly: [0.01] }, /fuel adjustments/],
  [{ mincharge: 100, minchargeunits: '$/year' }, /yearly minimum/],
  [{ enddate: 1_600_000_000 }, /ended on 2020-09-13/],
  [{ dgrules: 'Net Metering' }, /when your bank is settled/],
])('what cannot be carried over is named: %#', (more, note) => {
  expect(convert({ ...FLAT, ...more }).notes).toEqual([expect.stringMatching(note)]);
});

test.each([
  [{ items: [] }, /^items: expected one rate, but there are 0/],
  [{ items: [FLAT, FLAT] }, /there are 2/],
  [{ error: { code: 'API_KEY_MISSING' } }, /an error from the database/],
  [{ name: 'R-1' }, /^energyratestructure: is missing/],
  [null, /expected object/],
  [{ ...FLAT, energyweekdayschedule: schedule(() => 1) }, /^energyweekdayschedule: names period 1/],
  [
    { energyratestructure: [[{ rate: 'high' }]] },
    /^energyratestructure.0.0.rate: expected a number/,
  ],
  [{ energyratestructure: [[{ rate: 1e30 }]] }, /does not fit a tariff: importPrice/],
])('a file that is no rate is refused with the cause: %#', (body, message) => {
  expect(() => convert(body)).toThrow(message);
});
