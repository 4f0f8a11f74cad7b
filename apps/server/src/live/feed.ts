import type { Reading } from '@smart-meter/core/link/meter-link';
import type { Arrival, ArrivedRegisters } from '../bus/topics';
import { quarterAt } from '../calendar/dates';
import { RecentWatts } from './recent-watts';

// Offsets into `Feed.values`. Registers take five numbers, the others one for each clamp.
const LATEST = 0;
const CLOSING = 5;
const GRID = 10;
const SOLAR = 13;
const VOLTS = 16;
const AMPS = 19;
const PF = 22;
const VARS = 25;
const NO_VALUES = Array.from({ length: 31 }, () => NaN);

/** What this node remembers of one meter's readings. */
export class Feed {
  /** When the latest reading arrived, or 0. */
  at = 0;
  /** The newest `at` that the database knows. */
  savedAt = 0;
  /** Set while the meter is connected to this node, so that no other can know more. */
  link: object | undefined;
  recent: RecentWatts | undefined;
  /**
   * Readings are copied here, with NaN for what is absent. Keeping the parsed objects instead
   * would make the garbage collector move every reading of every meter.
   */
  private readonly values = NO_VALUES.slice();

  constructor(
    readonly meterId: string,
    readonly serial: string,
  ) {}

  record(at: number, reading: Reading) {
    const { values } = this;
    if (quarterAt(at) !== quarterAt(this.at)) values.copyWithin(CLOSING, LATEST, CLOSING);
    this.at = at;
    values[LATEST] = at;
    values[LATEST + 1] = reading.epoch;
    values[LATEST + 2] = reading.importWh;
    values[LATEST + 3] = reading.exportWh;
    values[LATEST + 4] = reading.solarWh;
    this.keep(GRID, reading.grid);
    this.keep(SOLAR, reading.solar);
    this.keep(VOLTS, reading.volts);
    this.keep(AMPS, reading.amps);
    this.keep(PF, reading.pf);
    this.keep(VARS, reading.vars, 6);
    this.recent ??= new RecentWatts(reading.grid.length + (reading.solar?.length ?? 0));
    this.recent.add(at, reading);
  }

  latest(): Arrival | undefined {
    const grid = this.kept(GRID);
    if (!grid) return undefined;
    const reading = {
      grid,
      solar: this.kept(SOLAR),
      volts: this.kept(VOLTS),
      amps: this.kept(AMPS),
      pf: this.kept(PF),
      vars: this.kept(VARS, 6),
    };
    return { meterId: this.meterId, at: this.at, reading };
  }

  /** The last reading before this quarter-hour began, if there was one, and the latest. */
  registers(): ArrivedRegisters[] {
    return [CLOSING, LATEST].flatMap((offset) => {
      const [ts, epoch = 0, importWh = 0, exportWh = 0, solarWh = 0] = this.values.slice(offset);
      return ts ? [{ ts, epoch, importWh, exportWh, solarWh }] : [];
    });
  }

  private keep(offset: number, perPhase: number[] | undefined, count = 3) {
    for (let phase = 0; phase < count; phase++) {
      this.values[offset + phase] =
        perPhase && phase < perPhase.length ? Number(perPhase[phase]) : NaN;
    }
  }

  private kept(offset: number, count = 3) {
    const perPhase = this.values.slice(offset, offset + count).filter(Number.isFinite);
    return perPhase.length > 0 ? perPhase : undefined;
  }
}
