import type { HealthSummary } from '@smart-meter/core/api/health';
import type { Meter, MeterPatch } from '@smart-meter/core/api/meters';
import { PHASE_NAMINGS, type Site } from '@smart-meter/core/api/site';
import { checksOf, type FindingKind } from '@smart-meter/core/health/kinds';
import { nominalVoltsOf, type VoltsClass } from '@smart-meter/core/health/nominal-volts';
import {
  CHANNELS_BY_KIND,
  defaultPhaseOf,
  phasesOf,
  type Channels,
  type Wiring,
} from '@smart-meter/core/meter';
import type { MeterRow } from './tables';
import { standardVoltsOfZone } from './zone-places';

/** The `site` column: only what was set, so that the rest follows its default. */
export type StoredSite = Pick<MeterPatch, keyof Site | keyof Wiring> & { voltsClass?: VoltsClass };

/** The `hello` column. */
export type StoredHello = Pick<Meter, 'features' | 'rssi'>;

/** The `health` column: a copy of what the findings and checks say, for lists. */
export interface StoredHealth {
  attention: FindingKind[];
  health: HealthSummary;
}

export const storedSiteOf = ({ site }: Pick<MeterRow, 'site'>) =>
  (site ? JSON.parse(site) : {}) as StoredSite;

const wiringOf = (set: StoredSite, channels: Channels): Wiring => ({
  phaseOf: set.phaseOf ?? defaultPhaseOf(channels),
  gridClamps: set.gridClamps ?? 'grid',
});

/** The config fields that the meter's last `hello` asked for. */
export function listedWiringOf(row: Pick<MeterRow, 'site' | 'hello'>, channels: Channels) {
  const { features } = helloOf(row);
  if (!features) return {};
  const { phaseOf, gridClamps } = wiringOf(storedSiteOf(row), channels);
  return {
    ...(features.includes('phaseOf') && { phaseOf }),
    ...(features.includes('gridClamps') && { gridClamps }),
  };
}

export function siteOf(row: Pick<MeterRow, 'site' | 'kind' | 'timezone'>): Site & Wiring {
  const set = storedSiteOf(row);
  const phases = phasesOf(row.kind);
  const inUse = phases.filter((phase) => set.phasesInUse?.includes(phase));
  return {
    ...wiringOf(set, CHANNELS_BY_KIND[row.kind]),
    latitude: set.latitude ?? null,
    solarKWp: set.solarKWp ?? null,
    nominalVolts:
      set.nominalVolts ?? nominalVoltsOf(standardVoltsOfZone(row.timezone), set.voltsClass),
    fuseAmps: set.fuseAmps ?? null,
    phasesInUse: inUse.length > 0 ? inUse : [...phases],
    battery: set.battery ?? null,
    phaseNames: set.phaseNames ?? [...PHASE_NAMINGS[0]],
  };
}

export const helloOf = ({ hello }: Pick<MeterRow, 'hello'>) =>
  hello ? (JSON.parse(hello) as StoredHello) : { features: null, rssi: null };

export function healthOf({ health, kind }: Pick<MeterRow, 'health' | 'kind'>): StoredHealth {
  if (health) return JSON.parse(health) as StoredHealth;
  const totalChecks = checksOf(kind).length;
  return {
    attention: [],
    health: { state: 'unchecked', passedChecks: 0, totalChecks, since: null },
  };
}
