import type { JudgedSite } from '@smart-meter/core/health/judged-site';
import { LRUCache } from 'lru-cache';
import { siteOf, storedSiteOf } from '../meters/site';
import type { MeterRow } from '../meters/tables';
import { latitudeOfZone } from '../meters/zone-places';

export type SiteColumns = Pick<
  MeterRow,
  'kind' | 'timezone' | 'invert' | 'site' | 'unmeteredSolar'
>;

export interface KeyedSite extends JudgedSite {
  /** Equal for two sites under which readings mean the same. */
  key: string;
}

/** Most of a fleet is set alike, and each link holds on to its site. */
const sites = new LRUCache<string, KeyedSite>({ max: 1000 });

export function judgedSiteOf(row: SiteColumns) {
  const columns = [row.kind, row.timezone, row.invert, row.site, row.unmeteredSolar].join();
  const site = sites.get(columns) ?? describe(row);
  sites.set(columns, site);
  return site;
}

function describe(row: SiteColumns): KeyedSite {
  const { phaseOf, gridClamps, phasesInUse, battery, nominalVolts, latitude } = siteOf(row);
  const set = storedSiteOf(row);
  const wiring = {
    kind: row.kind,
    invert: JSON.parse(row.invert) as boolean[],
    phaseOf,
    gridClamps,
    phasesInUse,
    battery,
    unmeteredSolar: row.unmeteredSolar === null ? null : row.unmeteredSolar === 1,
  };
  return {
    ...wiring,
    nominalVolts,
    latitude: latitude ?? latitudeOfZone(row.timezone),
    choosesVoltsClass: !set.nominalVolts && !set.voltsClass,
    // Without the voltage class, which comes from the very readings that are being judged.
    key: JSON.stringify([wiring, set.nominalVolts ?? row.timezone]),
  };
}
