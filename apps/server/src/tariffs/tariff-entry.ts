import { describeIssues } from '@smart-meter/core/api/errors';
import type { TariffChange } from '@smart-meter/core/api/tariffs';
import { hasSolar } from '@smart-meter/core/meter';
import { findTariffProblems, TARIFF_PROBLEMS } from '@smart-meter/core/tariff/problems';
import {
  NO_RULES,
  rulesAfter,
  type TariffRules,
  type TariffTerms,
  type WindowTerms,
} from '@smart-meter/core/tariff/terms';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import type { MeterRow } from '../meters/tables';
import { termsOf } from '../money/price-history';
import type { TariffRow } from '../money/tables';
import { seriesNamed } from '../prices/series-store';

/** The entry that a change makes, with what it leaves in force. Refuses one that cannot be billed. */
export async function entryOf(
  db: Db,
  meter: Pick<MeterRow, 'id' | 'ownerId' | 'kind'>,
  change: TariffChange,
  inForce: TariffRow | undefined,
  now: number,
): Promise<TariffRow> {
  const { currency, importPrice, exportPrice, standingChargePerDay } = change;
  const before = inForce && termsOf(inForce);
  const rules = rulesAfter(change, before);
  const windows =
    change.windows === undefined
      ? (before?.windows ?? [])
      : (change.windows ?? []).map((window) => storedWindow(window, change, before));

  const issues = findTariffProblems({ ...rules, exportPrice, windows }).map(({ kind, path }) => ({
    path,
    message: TARIFF_PROBLEMS[kind],
  }));
  if (issues.length > 0) throw new ApiError('invalid_input', describeIssues(issues));
  if (rules.offset === 'gross' && before?.offset !== 'gross' && !hasSolar(meter.kind)) {
    throw new ApiError(
      'invalid_input',
      'offset: "gross" sells all solar, which this meter does not measure',
    );
  }

  return {
    meterId: meter.id,
    effectiveFrom: 'start',
    isUndated: 0,
    endedOn: null,
    currency,
    importPrice,
    exportPrice,
    standingChargePerDay:
      (standingChargePerDay === undefined ? before?.standingChargePerDay : standingChargePerDay) ??
      '0',
    windows: JSON.stringify(windows),
    rules: JSON.stringify(withoutDefaults(rules)),
    seriesId: change.dynamic
      ? await seriesIdOf(db, meter.ownerId, change.dynamic.series, currency)
      : ((rules.dynamic && inForce?.seriesId) ?? null),
    needsConfirmation: 0,
    updatedAt: now,
  };
}

/** A window that was read and sent back goes on following, unless that price was edited. */
function storedWindow(window: WindowTerms, change: TariffChange, before: TariffTerms | undefined) {
  const { days, from, to, overnight, season, tiers, follows } = window;
  const own = (name: 'importPrice' | 'exportPrice') => {
    const isBase = [change[name], before?.[name]].some(
      (base) => Number(base) === Number(window[name]),
    );
    return follows?.includes(name) && isBase ? undefined : (window[name] ?? undefined);
  };
  return {
    days,
    from,
    to,
    overnight: overnight || undefined,
    season: season ?? undefined,
    importPrice: own('importPrice'),
    exportPrice: own('exportPrice'),
    tiers: tiers?.length ? tiers : undefined,
  };
}

const withoutDefaults = (rules: TariffRules) =>
  Object.fromEntries(
    Object.entries(rules).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(NO_RULES[name as keyof TariffRules]),
    ),
  );

async function seriesIdOf(db: Db, ownerId: string, name: string, currency: string) {
  const series = await seriesNamed(db, ownerId, name);
  if (!series)
    throw new ApiError('invalid_input', `dynamic.series: no price series is named ${name}`);
  if (series.currency === currency) return series.id;
  throw new ApiError(
    'invalid_input',
    `dynamic.series: its prices are in ${series.currency}, not ${currency}`,
  );
}
