import type { SetAside } from '../ledger/journal';
import {
  HAS_DATA,
  IS_SPREAD,
  IS_SUSPECT,
  QUANTITIES,
  QuarterSeries,
  type Span,
  UNKNOWN_SOLAR,
} from '../ledger/quarter-series';
import { spanOf } from './edits';
import type { Layer } from './layer-rows';
import type { EditRow } from './tables';
import { KNOWN, NEVER, Track } from './track';

/** All that lies over a stretch of measured quarter-hours. */
export interface Overlay {
  /** Oldest first, as are the erasures. */
  layers: readonly Layer[];
  erasures: readonly Pick<EditRow, 'start' | 'end' | 'revision'>[];
  suspicions: readonly Span[];
  counted: readonly SetAside[];
  /** When the site's meter had no solar clamps. */
  withoutSolarClamps: readonly Span[];
  siteHasSolar: boolean;
}

/**
 * The quarter-hours of `span` as every reader sees them. `measured` must reach as far around it as
 * the rows and gaps that touch it.
 */
export function applyOverlay(measured: QuarterSeries, overlay: Overlay, span: Span) {
  const length = measured.end - measured.start;
  const indexOf = (quarter: number) => Math.min(length, Math.max(0, quarter - measured.start));
  function painted<Each extends Span>(
    spans: readonly Each[],
    valueOf: (each: Each) => number,
    blank = 0,
  ) {
    const values = new Int32Array(length).fill(blank);
    for (const each of spans) values.fill(valueOf(each), indexOf(each.start), indexOf(each.end));
    return values;
  }
  const counted = overlay.counted.map((row) => ({ ...row, ...spanOf(row.fromMs, row.toMs) }));
  const firstErasure = painted(overlay.erasures.toReversed(), ({ revision }) => revision, NEVER);
  const lastErasure = painted(overlay.erasures, ({ revision }) => revision);
  const lacksClamps = painted(overlay.withoutSolarClamps, () => 1);
  const suspect = painted(overlay.suspicions, () => IS_SUSPECT);
  const estimated = painted(counted, () => IS_SPREAD);

  const tracks = {
    importWh: new Track('importWh', measured, firstErasure),
    exportWh: new Track('exportWh', measured, firstErasure),
    solarWh: new Track('solarWh', measured, firstErasure),
  };
  for (const row of counted) {
    const quantities = row.cause === 'jump' ? QUANTITIES : [row.cause];
    for (const quantity of quantities) tracks[quantity].count(row, row[quantity]);
  }
  for (const { start, end } of overlay.withoutSolarClamps) {
    tracks.solarWh.known.fill(KNOWN.nothing, indexOf(start), indexOf(end));
  }
  const layers = overlay.layers.toReversed();
  tracks.importWh.take(layers);
  tracks.exportWh.take(layers);
  // What was exported was generated. An even share would leave noon short of it, and inflate the night's consumption.
  tracks.solarWh.take(
    layers,
    (index) => (tracks.exportWh.wh[index] ?? 0) - (tracks.importWh.wh[index] ?? 0),
  );

  const series = new QuarterSeries(span.start, span.end);
  const { importWh, exportWh, solarWh } = tracks;
  for (let quarter = span.start; quarter < span.end; quarter++) {
    const index = quarter - measured.start;
    const erasure = lastErasure[index] ?? 0;
    const ifMeasured =
      (measured.flags(quarter) & IS_SPREAD) | (estimated[index] ?? 0) | (suspect[index] ?? 0);
    const flags =
      importWh.flagsAt(index, erasure, ifMeasured) |
      exportWh.flagsAt(index, erasure, ifMeasured) |
      solarWh.flagsAt(index, erasure, ifMeasured);
    if (!(flags & HAS_DATA)) continue;
    const exportedWh = exportWh.whAt(index, flags);
    // A meter without solar clamps stands for no solar, unless its export shows that there was some.
    const hadNoSolar = !overlay.siteHasSolar || (lacksClamps[index] && exportedWh === 0);
    series.add(
      quarter,
      importWh.whAt(index, flags),
      exportedWh,
      solarWh.whAt(index, flags),
      hadNoSolar ? flags & ~UNKNOWN_SOLAR : flags,
      erasure ? 0 : measured.deficitWh(quarter),
    );
  }
  return series;
}
