import { seasonsMeet } from '@smart-meter/core/tariff/seasons';
import type { DemandCharge } from '@smart-meter/core/tariff/terms';
import { checkPeriods, gridOf } from './periods';
import { type Notes, tierPriceOf, type UrdbRate, type UrdbTier } from './rate';
import { seasonsOf, type Times, timesOf } from './times';

export function demandChargesOf(rate: UrdbRate, notes: Notes): DemandCharge[] {
  const charges = [...timedCharges(rate, notes), ...flatCharges(rate, notes)];
  const minutes = ([15, 30, 60] as const).find((length) => length === rate.demandwindow);
  if (charges.length > 0 && !minutes) {
    notes.add('Demand is taken over 15 minutes. Check on your bill whether it should be 30 or 60.');
  }
  return charges.map((charge) => ({
    ...charge,
    // A cycle that spans two seasons would otherwise pay both in full.
    per: charge.per === 'cycle' && charge.season ? 'month' : charge.per,
    minutes: minutes ?? 15,
    peaks: 1,
  }));
}

/** Nothing for a period that is free. */
function priceOfPeriod(tiers: UrdbTier[], givenUnit: string | null | undefined, notes: Notes) {
  const prices = tiers.map((tier) => tierPriceOf(tier, notes));
  const [pricePerKW = '0'] = prices;
  if (prices.some((price) => price !== pricePerKW)) {
    notes.add('Its demand prices have tiers. The first tier’s price is used for all kW.');
  }
  if (pricePerKW === '0') return undefined;
  const unit = givenUnit ?? 'kW';
  if (!/^kw( |$)/i.test(unit))
    notes.add(`Its demand is charged by the ${unit}, which was taken as kW.`);
  return { pricePerKW, per: /daily/i.test(unit) ? 'day' : 'cycle' } as const;
}

function timedCharges(rate: UrdbRate, notes: Notes) {
  if (!rate.demandratestructure?.length) return [];
  const grid = gridOf(rate, 'demand');
  return rate.demandratestructure.flatMap((tiers, period) => {
    const windows = timesOf(grid, (other) => other === period);
    const price = windows.length > 0 && priceOfPeriod(tiers, rate.demandrateunit, notes);
    if (!price) return [];
    // A period has one peak a month, so a second window in the same months would charge it twice.
    const kept: Times[] = [];
    for (const window of windows) {
      if (!kept.some(({ season }) => seasonsMeet(season, window.season))) kept.push(window);
      else
        notes.add(
          'A demand period has several times of day. Only the longest is watched for peaks.',
        );
    }
    return kept.map((times) => ({ ...times, ...price }));
  });
}

function flatCharges(
  { flatdemandstructure, flatdemandmonths, flatdemandunit }: UrdbRate,
  notes: Notes,
) {
  if (!flatdemandstructure?.length) return [];
  checkPeriods('flatdemandmonths', flatdemandmonths ?? [0], flatdemandstructure.length);
  return flatdemandstructure.flatMap((tiers, period) =>
    seasonsOf((month) => (flatdemandmonths?.[month] ?? 0) === period).flatMap((season) => {
      const price = priceOfPeriod(tiers, flatdemandunit, notes);
      return price ? { ...season, ...price } : [];
    }),
  );
}
