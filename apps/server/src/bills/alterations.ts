import type { Battery } from '@smart-meter/core/api/what-if';
import { QUARTERS_PER_HOUR } from '../calendar/dates';
import type { Alteration } from '../energy/day-counter';
import { IS_DOUBTED } from '../energy/tally';
import { COARSE_GRID, IS_COARSE, UNKNOWN_EXPORT, UNKNOWN_IMPORT } from '../ledger/quarter-series';

// Quarter-hours with these flags are left as they are. A daily total is spread evenly, so its noon
// export meets its night's import, and the smallest battery would seem to store it all.
export const UNFIT_FOR_BATTERY = COARSE_GRID | UNKNOWN_IMPORT | UNKNOWN_EXPORT;
export const UNFIT_FOR_SOLAR = IS_COARSE | IS_DOUBTED;

/** Scales whole Wh, and passes what is lost to rounding on to the next, so that the sum is right. */
function scaler(factor: number, addedWh = 0) {
  let restWh = 0;
  return (energyWh: number) => {
    const exactWh = energyWh * factor + addedWh + restWh;
    const wholeWh = Math.max(0, Math.round(exactWh));
    restWh = exactWh - wholeWh;
    return wholeWh;
  };
}

/** More solar first replaces import, and less first cuts export. */
export function scaledSolar(factor: number): Alteration {
  const scale = scaler(factor);
  return (flows, flags) => {
    if (flags & UNFIT_FOR_SOLAR) return;
    const moreWh = scale(flows.solarWh) - flows.solarWh;
    const usedWh =
      moreWh > 0 ? Math.min(moreWh, flows.importWh) : Math.min(0, moreWh + flows.exportWh);
    flows.solarWh += moreWh;
    flows.importWh -= usedWh;
    flows.exportWh += moreWh - usedWh;
  };
}

/** Starts empty, charges from export and discharges into import. */
export function withBattery({ capacityKWh, powerKW, roundTrip }: Battery): Alteration {
  const capacityWh = capacityKWh * 1000;
  const mostWh = Math.round((powerKW * 1000) / QUARTERS_PER_HOUR);
  let storedWh = 0;
  return (flows, flags) => {
    if (flags & UNFIT_FOR_BATTERY) return;
    const roomWh = Math.round((capacityWh - storedWh) / roundTrip);
    const takenWh = Math.min(flows.exportWh, mostWh, roomWh);
    storedWh = Math.min(capacityWh, storedWh + takenWh * roundTrip);
    const givenWh = Math.min(flows.importWh, mostWh, Math.round(storedWh));
    storedWh -= givenWh;
    flows.exportWh -= takenWh;
    flows.importWh -= givenWh;
  };
}

interface Grid {
  importWh: number;
  exportWh: number;
}

/** Brings import and export to other totals, in their own shape, or evenly where they have none. */
export function scaledGrid(from: Grid, to: Grid, quarters: number): Alteration {
  const scalerOf = (name: keyof Grid) =>
    from[name] > 0 ? scaler(to[name] / from[name]) : scaler(0, to[name] / quarters);
  const [scaleImport, scaleExport] = [scalerOf('importWh'), scalerOf('exportWh')];
  return (flows) => {
    flows.importWh = scaleImport(flows.importWh);
    flows.exportWh = scaleExport(flows.exportWh);
  };
}
