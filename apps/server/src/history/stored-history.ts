import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { hasSolar } from '@smart-meter/core/meter';
import { quarterAt, QUARTERS_PER_DAY } from '../calendar/dates';
import type { Db } from '../db/database';
import type { TimedRegisters } from '../ledger/fewest-faults';
import {
  boundsOf,
  headOf,
  type Ledger,
  parseLedger,
  settledMsOf,
  startedAtOf,
  unstoredQuarters,
} from '../ledger/ledger';
import { IS_SPREAD, overlaps, QuarterSeries, type Span } from '../ledger/quarter-series';
import type { MeterRow } from '../meters/tables';
import { editsOf } from './edits';
import { readLayers } from './layer-rows';
import { applyOverlay } from './overlay';
import { readQuarters } from './quarter-store';
import { ALL_TIME, latestRevisionIn, parseRevisions, type Revision } from './revisions';
import type { EditRow, LedgerRow } from './tables';
import { continuesGap } from './track';

/** How far at a time the ends of a gap are looked for. */
const GAP_SEARCH_QUARTERS = 32 * QUARTERS_PER_DAY;

type Site = Pick<MeterRow, 'id' | 'kind' | 'createdAt'>;

/**
 * The one way to read a site's energy: what was measured, less what was erased, plus what was
 * imported. Those are laid over the measured quarter-hours at each read, so that neither a late
 * log nor the order of changes can leave a trace. Times are UTC quarter-hours.
 */
export class StoredHistory {
  readonly start: number;
  readonly end: number;
  /** Quarter-hours before this one change only with a revision. */
  readonly settledUntil: number;
  /** Also true if only an earlier meter or an import has solar. */
  readonly hasSolar: boolean;
  readonly ledger: Ledger | undefined;
  private readonly revisions: Revision[];
  private readonly layers: EditRow[];

  private constructor(
    private readonly db: Db,
    private readonly site: Site,
    private readonly row: Pick<LedgerRow, 'ledger' | 'resumedAt' | 'revisions'> | undefined,
    private readonly edits: EditRow[],
  ) {
    const ledger = (this.ledger = parseLedger(row?.ledger));
    this.revisions = parseRevisions(row?.revisions);
    this.layers = this.editsOfKind('layer');
    const spans: Span[] = ledger ? [this.measuredSpan, ...this.layers] : this.layers;
    this.end = Math.max(0, ...spans.map(({ end }) => end));
    this.start = Math.min(this.end, ...spans.map(({ start }) => start));
    const firstOpen = ledger ? quarterAt(settledMsOf(ledger)) : 0;
    const importedUntil = ledger?.pending ? [] : this.layers.map(({ end }) => end);
    this.settledUntil = Math.max(firstOpen, ...importedUntil);
    this.hasSolar = hasSolar(site.kind) || edits.some((edit) => edit.hasSolar);
  }

  static async open(db: Db, site: Site) {
    const row = await db
      .selectFrom('energyLedgers')
      .select(['ledger', 'resumedAt', 'revisions'])
      .where('meterId', '=', site.id)
      .executeTakeFirst();
    const edits = row?.revisions
      ? await editsOf(db, site.id).where('kind', '!=', 'scrap').execute()
      : [];
    return new StoredHistory(db, site, row, edits);
  }

  withoutImports() {
    const edits = this.edits.filter(({ kind }) => kind !== 'layer');
    return new StoredHistory(this.db, this.site, this.row, edits);
  }

  get isEmpty() {
    return this.start >= this.end;
  }

  get hasImports() {
    return this.layers.length > 0;
  }

  isErased({ start, end }: Span) {
    return this.editsOfKind('erasure').some((each) => each.start <= start && each.end >= end);
  }

  /** The first quarter-hour that the history covers from its beginning. */
  get firstWholeQuarter() {
    const measured = Math.ceil(
      (this.ledger ? startedAtOf(this.ledger) : Infinity) / QUARTER_HOUR_MS,
    );
    return Math.min(measured, ...this.layers.map(({ start }) => start));
  }

  /** The time of the newest log entry. */
  get loggedUntilMs() {
    return this.ledger && headOf(this.ledger).ts;
  }

  /** Differs after every change, a new entry included. */
  get version() {
    return `${this.revisionOf(ALL_TIME.start, ALL_TIME.end)}@${this.loggedUntilMs ?? 0}`;
  }

  /** Stays the same for as long as these quarter-hours do, if they are settled. */
  revisionOf(start: number, end: number) {
    return String(latestRevisionIn(this.revisions, { start, end }));
  }

  /** Cut to the history's extent. `reading` moves the quarter-hour in progress. */
  async quarters(start: number, end: number, reading?: TimedRegisters) {
    const span = { start: Math.max(start, this.start), end: Math.min(end, this.end) };
    if (span.start >= span.end) return new QuarterSeries(0, 0);
    const latest = this.unstored(reading);
    if (this.revisions.length === 0) return this.measured(span, latest);

    const counted = await this.countedIn(span);
    const isPlain = counted.length === 0 && !this.edits.some((edit) => overlaps(edit, span));
    if (isPlain && this.hasSolar === hasSolar(this.site.kind)) {
      const series = await this.measured(span, latest);
      // A layer that touches a gap anywhere shapes all of it.
      const mayCutGap = (series.flags(span.start) | series.flags(span.end - 1)) & IS_SPREAD;
      if (!mayCutGap || !this.hasImports) return series;
    }

    const reach = await this.reachOf(span);
    const layers = this.layers.filter((layer) => overlaps(layer, reach));
    const overlay = {
      layers: await readLayers(this.db, layers, reach),
      erasures: this.editsOfKind('erasure'),
      suspicions: this.editsOfKind('suspicion'),
      counted: reach === span ? counted : await this.countedIn(reach),
      withoutSolarClamps: this.spansWithoutSolarClamps(),
      siteHasSolar: this.hasSolar,
    };
    return applyOverlay(await this.measured(reach, latest), overlay, span);
  }

  /** A query. What the newest entries have just explained is left out. */
  setAside() {
    const all = this.db
      .selectFrom('energySetAside')
      .selectAll()
      .where('meterId', '=', this.site.id);
    const pending = this.ledger?.pending;
    return pending ? all.where('toMs', '<=', pending.fromMs) : all;
  }

  private get measuredSpan(): Span {
    const { ledger } = this;
    if (!ledger) return { start: 0, end: 0 };
    return { start: quarterAt(startedAtOf(ledger)), end: quarterAt(headOf(ledger).ts) + 1 };
  }

  private editsOfKind(kind: EditRow['kind']) {
    return this.edits.filter((edit) => edit.kind === kind);
  }

  private async measured(span: Span, latest?: QuarterSeries) {
    const series = overlaps(span, this.measuredSpan)
      ? await readQuarters(this.db, this.site.id, span.start, span.end)
      : new QuarterSeries(span.start, span.end);
    if (latest) series.overwriteWith(latest);
    return series;
  }

  private unstored(reading?: TimedRegisters) {
    const { ledger, site } = this;
    if (!ledger) return undefined;
    const bounds = boundsOf(site.createdAt, this.row?.resumedAt ?? 0, reading?.ts ?? 0);
    const counted = reading && !hasSolar(site.kind) ? { ...reading, solarWh: 0 } : reading;
    return unstoredQuarters(ledger, bounds, counted);
  }

  private countedIn({ start, end }: Span) {
    return this.setAside()
      .where('isCounted', '=', 1)
      .where('toMs', '>', start * QUARTER_HOUR_MS)
      .where('fromMs', '<', end * QUARTER_HOUR_MS)
      .execute();
  }

  private spansWithoutSolarClamps(): Span[] {
    const earlier = this.editsOfKind('earlier_meter');
    const present = { start: earlier.at(-1)?.end ?? 0, end: ALL_TIME.end };
    const spans: Span[] = earlier.filter((meter) => !meter.hasSolar);
    return hasSolar(this.site.kind) ? spans : [...spans, present];
  }

  /** A row's remainder depends on all of its time, and so does the shape of a gap. */
  private async reachOf(span: Span) {
    if (this.layers.length === 0) return span;
    const rows = this.withWholeRows(span);
    const [start, end] = [await this.gapEdge(rows.start, -1), await this.gapEdge(rows.end, 1)];
    return this.withWholeRows({ start, end });
  }

  /** Each layer's rows may depend on a newer one's, and solar rows on those of the grid. */
  private withWholeRows(span: Span, margin = 0): Span {
    const wider = { start: span.start - margin, end: span.end + margin };
    const touching = this.layers.filter((layer) => overlaps(layer, wider));
    const needed = touching.reduce((sum, { longest }) => sum + 2 * (longest - 1), 0);
    return needed > margin ? this.withWholeRows(span, needed) : wider;
  }

  /** The nearest boundary between quarter-hours, in one direction, that cuts no gap. */
  private async gapEdge(boundary: number, direction: 1 | -1) {
    for (let distance = 1; ; distance = GAP_SEARCH_QUARTERS) {
      const near = await this.measured({
        start: boundary - distance - 1,
        end: boundary + distance + 1,
      });
      for (let step = 0; step < distance; step++, boundary += direction) {
        if (!continuesGap(near, boundary)) return boundary;
      }
    }
  }
}
