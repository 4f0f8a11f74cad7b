import type { meterPatchSchema } from '@smart-meter/core/api/meters';
import { sitePatchSchema } from '@smart-meter/core/api/site';
import {
  CHANNELS_BY_KIND,
  hasSolar,
  METER_FEATURES,
  phasesOf,
  type MeterFeature,
} from '@smart-meter/core/meter';
import type * as z from 'zod';
import { ApiError } from '../http/api-error';
import { configOf } from './meter-store';
import { helloOf, siteOf, storedSiteOf, type StoredSite } from './site';
import type { MeterRow } from './tables';

type Patch = z.output<typeof meterPatchSchema>;

const SITE_FIELDS: readonly string[] = [...Object.keys(sitePatchSchema.shape), ...METER_FEATURES];

const invalid = (message: string) => new ApiError('invalid_input', message);
const toFlag = (answer: boolean | null) => (answer === null ? null : answer ? 1 : 0);

/** The columns that a patch changes. Refuses what this meter cannot have. */
export function columnsOfPatch(meter: MeterRow, patch: Patch): Partial<MeterRow> {
  const { invert, unmeteredSolar, ...rest } = withSingleClamps(meter, patch);
  const channels = CHANNELS_BY_KIND[meter.kind];
  if (invert && invert.length !== channels) {
    throw invalid(`invert: expected ${channels} flags, got ${invert.length}`);
  }
  const fields = Object.entries(rest);
  const site: StoredSite = Object.fromEntries(fields.filter(([key]) => SITE_FIELDS.includes(key)));
  checkSite(meter, site);
  return {
    ...Object.fromEntries(fields.filter(([key]) => !SITE_FIELDS.includes(key))),
    ...(patch.timezone && { timezoneAssumed: 0 }),
    ...(invert && { invert: JSON.stringify(invert) }),
    ...(unmeteredSolar !== undefined && { unmeteredSolar: toFlag(unmeteredSolar) }),
    ...(Object.keys(site).length > 0 && {
      site: JSON.stringify({ ...storedSiteOf(meter), ...site }),
    }),
  };
}

/** Two phones that each set one clamp must not undo each other, as whole arrays would. */
function withSingleClamps(meter: MeterRow, { clamps, ...patch }: Patch) {
  const channels = CHANNELS_BY_KIND[meter.kind];
  for (const { channel, invert, phaseOf } of clamps ?? []) {
    if (channel >= channels) throw invalid(`clamps: this meter's last channel is ${channels - 1}`);
    if (invert !== undefined) (patch.invert ??= configOf(meter).invert)[channel] = invert;
    if (phaseOf !== undefined) (patch.phaseOf ??= siteOf(meter).phaseOf)[channel] = phaseOf;
  }
  return patch;
}

function checkSite(meter: MeterRow, site: StoredSite) {
  const channels = CHANNELS_BY_KIND[meter.kind];
  if (site.phaseOf && site.phaseOf.length !== channels) {
    throw invalid(`phaseOf: expected ${channels} phases, got ${site.phaseOf.length}`);
  }
  for (const field of ['phaseOf', 'phasesInUse'] as const) {
    if (site[field]?.some((phase) => !phasesOf(meter.kind).includes(phase))) {
      throw invalid(`${field}: a single-phase meter has only phase R`);
    }
  }
  if (site.gridClamps === 'load' && !hasSolar(meter.kind)) {
    throw invalid('gridClamps: only a meter that measures solar can have them at the load');
  }
  const present = siteOf(meter);
  const isChanged = (field: MeterFeature) =>
    site[field] && `${site[field]}` !== `${present[field]}`;
  const { features } = helloOf(meter);
  // A meter that has never connected may still turn out to have the feature.
  if (features === null && meter.lastSeenAt === null) return;
  const lacking = METER_FEATURES.find((field) => isChanged(field) && !features?.includes(field));
  if (lacking) {
    throw new ApiError(
      'conflict',
      `${lacking}: this meter's firmware cannot apply it; move the clamps, or update the firmware`,
    );
  }
}
