import type { Battery, WhatIf } from '@smart-meter/core/api/what-if';

const SIZES_KWH = [2.5, 5, 7.5, 10, 15, 20, 30, 50, 75, 100, 150, 200, 300, 500, 750, 1000];
const SIZES_TRIED = 5;
/** Home batteries fill in about two hours. */
const HOURS_TO_FILL = 2;

/** What the user knows from a quote. No price is assumed for them. */
export interface BatteryQuote {
  costPerKWh: string | null;
  installation: string | null;
  roundTripPercent: string;
  capacityKWh: string | null;
  powerKW: string | null;
}

export const NO_QUOTE: BatteryQuote = {
  costPerKWh: null,
  installation: null,
  roundTripPercent: '90',
  capacityKWh: null,
  powerKW: null,
};

/** Sizes around what this site could shift in a day: its export, as far as it also imports. */
function sizesFor({
  importKWh,
  exportKWh,
  days,
}: Pick<WhatIf, 'importKWh' | 'exportKWh' | 'days'>) {
  const dailyKWh = Math.min(Number(importKWh), Number(exportKWh)) / Math.max(1, days);
  const below = SIZES_KWH.filter((size) => size < dailyKWh).length;
  const first = Math.min(Math.max(0, below - 2), SIZES_KWH.length - SIZES_TRIED);
  return SIZES_KWH.slice(first, first + SIZES_TRIED);
}

export function batteriesFor(site: Parameters<typeof sizesFor>[0], quote: BatteryQuote): Battery[] {
  const ownSize = Number(quote.capacityKWh);
  const sizes = [...new Set([...sizesFor(site), ...(ownSize ? [ownSize] : [])])];
  return sizes
    .sort((one, other) => one - other)
    .map((capacityKWh) => ({
      capacityKWh,
      powerKW: Number(quote.powerKW) || capacityKWh / HOURS_TO_FILL,
      roundTrip: Number(quote.roundTripPercent) / 100,
      ...(quote.costPerKWh !== null && {
        cost: (Number(quote.costPerKWh) * capacityKWh + Number(quote.installation)).toFixed(2),
      }),
    }));
}

const MOST = 0.85;

/** The size past which more capacity adds little. */
export function smallestThatSavesMost<Battery extends { capacityKWh: number; saves: string }>(
  batteries: readonly Battery[],
) {
  const best = Math.max(...batteries.map(({ saves }) => Number(saves)));
  return batteries
    .filter(({ saves }) => Number(saves) >= MOST * best)
    .sort((one, other) => one.capacityKWh - other.capacityKWh)[0];
}
