import { QUARTERS_PER_DAY } from '../calendar/dates';
import { unpackNumbers } from '../db/packed-numbers';
import type { Db } from '../db/database';
import type { Span } from '../ledger/quarter-series';
import { NO_SERIES, type SeriesRates } from '../money/day-meter';
import type { Plan } from '../money/plan';

export const BLOCK_QUARTERS = 32 * QUARTERS_PER_DAY;
export const blockOf = (quarter: number) => Math.floor(quarter / BLOCK_QUARTERS);

export type BlockRevisions = Record<number, number>;
/** The series that a plan names. */
export type RatesOfPlan = (plan: Plan) => SeriesRates;

/** The price series that one meter's tariffs name, as one request sees them. */
export class Markets {
  private constructor(
    private readonly db: Db,
    private readonly revisions: Map<string, BlockRevisions>,
  ) {}

  static async open(db: Db, seriesIds: string[]) {
    const rows =
      seriesIds.length > 0
        ? await db
            .selectFrom('priceSeries')
            .select(['id', 'revisions'])
            .where('id', 'in', seriesIds)
            .execute()
        : [];
    return new Markets(db, new Map(rows.map((row) => [row.id, JSON.parse(row.revisions)])));
  }

  /** Stays the same for as long as the plan's series does in this span. */
  revisionOf({ seriesId }: Plan, { start, end }: Span) {
    const revisions = seriesId === null ? undefined : this.revisions.get(seriesId);
    let revision = '';
    for (let block = blockOf(start); revisions && block <= blockOf(end - 1); block++) {
      revision += `,${revisions[block] ?? 0}`;
    }
    return revision;
  }

  async ratesIn({ start, end }: Span): Promise<RatesOfPlan> {
    if (this.revisions.size === 0) return () => NO_SERIES;
    const rows = await this.db
      .selectFrom('priceBlocks')
      .selectAll()
      .where('seriesId', 'in', [...this.revisions.keys()])
      .where('block', '>=', blockOf(start))
      .where('block', '<=', blockOf(end - 1))
      .execute();
    const first = blockOf(start);
    const blocks = new Map<string | null, ArrayLike<number>[]>();
    for (const { seriesId, block, rates } of rows) {
      const known = blocks.get(seriesId) ?? [];
      known[block - first] = unpackNumbers(rates);
      blocks.set(seriesId, known);
    }
    return ({ seriesId }) => {
      const known = blocks.get(seriesId);
      if (!known) return NO_SERIES;
      return (quarter) => known[blockOf(quarter) - first]?.[quarter % BLOCK_QUARTERS] ?? NaN;
    };
  }
}
