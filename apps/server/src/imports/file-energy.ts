import type { ColumnRole } from '@smart-meter/core/api/imports';
import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { FileError } from '@smart-meter/tables/file-error';
import { wallText } from '@smart-meter/tables/instants';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import type { LayerEnergy } from '../history/layers';
import type { Interview } from './interview';
import { QuarterGrid } from './quarter-grid';
import { unwrittenNights } from './solar-nights';

const MAX_WATTS = 5_000_000;
const EARLIEST_MS = Date.UTC(1999, 11, 31);
/** A register may have been read once a year. */
export const MAX_ROW_DAYS = 400;

type Flow = 'import' | 'export' | 'solar' | 'consumption' | 'netImport' | 'netExport';

/** All the energy that a file names, by what it is. */
export class FileEnergy {
  private readonly grids: Partial<Record<Flow, QuarterGrid>> = {};

  constructor(private readonly now: number) {}

  /** `line` is for the message, if this cannot be so. */
  add(role: ColumnRole, startMs: number, endMs: number, energyWh: number, line?: number) {
    if (role === 'ignore' || Number.isNaN(energyWh)) return;
    // Portals fill the rest of today, or of the month, with zeros.
    if (startMs >= this.now && energyWh === 0) return;
    const fault = this.faultOf(role, startMs, endMs, energyWh);
    if (fault) throw FileError.at(line, fault);

    const untilMs = Math.min(endMs, this.now);
    if (role === 'net' || role === 'net_reversed') {
      const boughtWh = role === 'net' ? energyWh : -energyWh;
      this.grid('netImport').add(startMs, untilMs, Math.max(0, boughtWh));
      this.grid('netExport').add(startMs, untilMs, Math.max(0, -boughtWh));
    } else {
      // An inverter draws a little at night.
      this.grid(role).add(startMs, untilMs, Math.max(0, energyWh));
    }
  }

  covers(ms: number) {
    return Object.values(this.grids).some((grid) => grid.covers(ms));
  }

  /** Where only the other direction has a row with energy, this one had none. */
  async fillBesideOpposite(flow: 'import' | 'export', fromMs: number, toMs: number) {
    const grid = this.grids[flow];
    await this.grids[flow === 'import' ? 'export' : 'import']?.each((startMs, endMs, energyWh) => {
      const isMissing = startMs >= fromMs && startMs <= toMs && !grid?.covers(startMs);
      if (isMissing && energyWh > 0) grid?.add(startMs, endMs, 0);
    });
  }

  async fillSolarNights(calendar: ZoneCalendar) {
    const { solar } = this.grids;
    if (!solar) return;
    for (const [startMs, endMs] of await unwrittenNights(solar, calendar)) {
      solar.fillWithZeros(startMs, Math.min(endMs, this.now));
    }
  }

  /** Undefined while a question is open. */
  async toLayer(interview: Interview): Promise<LayerEnergy | undefined> {
    const { grids } = this;
    grids.import ??= grids.netImport;
    grids.export ??= grids.netExport;
    if (grids.consumption && !grids.solar && !grids.import && !grids.export) {
      const hadSolar = interview.ask('had_solar', '', ['no', 'yes']);
      if (!hadSolar) return undefined;
      if (hadSolar === 'yes') {
        throw new FileError(
          'consumption alone does not tell what was bought. Add the solar to the file',
        );
      }
      await this.deriveWithoutSolar(grids.consumption);
    }
    await this.deriveGridFlows();
    if (!grids.import && !grids.export && !grids.solar) {
      throw new FileError('the file has no import, export or solar energy');
    }
    return {
      importWh: await grids.import?.toIntervals(),
      exportWh: await grids.export?.toIntervals(),
      solarWh: await grids.solar?.toIntervals(),
    };
  }

  private deriveWithoutSolar(consumption: QuarterGrid) {
    return consumption.each((startMs, endMs, energyWh) => {
      this.grid('import').add(startMs, endMs, energyWh);
      this.grid('export').add(startMs, endMs, 0);
      this.grid('solar').add(startMs, endMs, 0);
    });
  }

  /** Import − export is consumption − solar. Without either of the two, only a short row splits it. */
  private async deriveGridFlows() {
    const { consumption, solar, import: bought, export: sold } = this.grids;
    if (!solar || (bought && sold)) return;
    await consumption?.each((startMs, endMs, usedWh) => {
      const energyIn = (grid: QuarterGrid) => grid.energyOf(startMs, endMs) ?? NaN;
      const netWh = usedWh - energyIn(solar);
      const book = (flow: Flow, energyWh: number) => {
        if (!Number.isNaN(energyWh)) this.grid(flow).add(startMs, endMs, Math.max(0, energyWh));
      };
      if (sold) book('import', netWh + energyIn(sold));
      else if (bought) book('export', energyIn(bought) - netWh);
      else if (endMs - startMs <= HOUR_MS) {
        book('import', netWh);
        book('export', -netWh);
      }
    });
  }

  private faultOf(role: ColumnRole, startMs: number, endMs: number, energyWh: number) {
    if (!(startMs >= EARLIEST_MS)) return 'the time is missing, or before 2000';
    if (startMs >= this.now) return `${wallText(Math.min(startMs, 2e14))} UTC is in the future`;
    if (!(endMs > startMs)) return 'it does not end after it starts';
    if (endMs - startMs > MAX_ROW_DAYS * DAY_MS) return `it spans more than ${MAX_ROW_DAYS} days`;
    if (Math.abs(energyWh) > (MAX_WATTS * (endMs - startMs)) / HOUR_MS || energyWh >= 2 ** 31) {
      return 'that is more than 5 MW. Is the unit right?';
    }
    const isSigned = role === 'net' || role === 'net_reversed' || role === 'solar';
    return energyWh < 0 && !isSigned ? `${role} cannot be negative` : undefined;
  }

  private grid(flow: Flow) {
    return (this.grids[flow] ??= new QuarterGrid(this.now));
  }
}
