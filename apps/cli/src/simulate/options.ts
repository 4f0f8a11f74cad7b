import type { MeterKind } from '@smart-meter/core/meter';
import type { Fault } from '@smart-meter/simulator/meter/faults';
import type { Equipment } from '@smart-meter/simulator/sources/equipment';

export interface SimulateOptions {
  file?: string;
  owner?: string;
  count?: number;
  kind?: MeterKind;
  timezone?: string;
  save?: string;
  server?: string;
  replay?: string;
  speed?: number;
  backfill?: string;
  history?: number;
  latitude?: number;
  longitude?: number;
  fault?: Fault[];
  faultDays?: number;
  equipment?: Equipment[];
  oldFirmware?: boolean;
}

/** All the meters' logs are in memory until they are sent: this is about 1 GB of them. */
const MAX_METER_DAYS = 30_000;

export function refuseContradictions({
  file,
  owner,
  count,
  kind,
  save,
  speed,
  replay,
}: SimulateOptions) {
  if (!file === !owner) {
    throw new Error('give either a file of enrolled meters, or --owner to make new ones');
  }
  if (file && (count ?? kind ?? save) !== undefined) {
    throw new Error('--count, --kind and --save describe new meters, so they need --owner');
  }
  if (speed && !replay) throw new Error('--speed needs --replay');
}

export function refuseTooMuchHistory(meters: number, days: number) {
  if (meters * days <= MAX_METER_DAYS) return;
  throw new Error(
    `${meters} meters with ${Math.ceil(days)} days each are over the limit of ${MAX_METER_DAYS} meter-days in one run`,
  );
}
