import type { Kysely } from 'kysely';
import { childOf, required } from '../columns';

const DAY_MS = 86_400_000;
const METERS_PER_STEP = 200;

interface Prices {
  importPrice: string;
  exportPrice: string;
}
interface Tables {
  meters: { id: string; createdAt: number };
  tariffs: Prices & { meterId: string; effectiveFrom: string; windows: string; isUndated: number };
  energyMonths: object;
}

export async function up(db: Kysely<unknown>) {
  const { schema } = db;
  const tariffs = schema.alterTable('tariffs');
  await tariffs.addColumn('rules', 'text', (column) => column.notNull().defaultTo('{}')).execute();
  await tariffs.addColumn('seriesId', 'text').execute();
  await tariffs
    .addColumn('isUndated', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await tariffs.addColumn('endedOn', 'text').execute();
  await schema.alterTable('meters').addColumn('savedBeforeUntil', 'text').execute();

  await schema
    .createTable('paperBills')
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('fromDate', 'text', required)
    .addColumn('toDate', 'text', required)
    .addColumn('importKWh', 'text')
    .addColumn('exportKWh', 'text')
    .addColumn('total', 'text')
    .addColumn('bankedKWh', 'text')
    .addColumn('credit', 'text')
    .addPrimaryKeyConstraint('paperBillsKey', ['meterId', 'fromDate'])
    .execute();

  await schema
    .createTable('priceSeries')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('ownerId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('fullName', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('startQuarter', 'integer', required)
    .addColumn('endQuarter', 'integer', required)
    .addColumn('revisions', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await schema.createIndex('priceSeriesByOwner').on('priceSeries').column('ownerId').execute();

  await schema
    .createTable('priceBlocks')
    .addColumn('seriesId', 'text', childOf('priceSeries.id'))
    .addColumn('block', 'integer', required)
    .addColumn('rates', 'bytea', required)
    .addPrimaryKeyConstraint('priceBlocksKey', ['seriesId', 'block'])
    .execute();

  await restateTariffs(db as Kysely<Tables>);
  // Roll-ups have a new format, and are made again as they are needed.
  await (db as Kysely<Tables>).deleteFrom('energyMonths').execute();
}

/** Neither change moves any money. They decide what the owner's next change of prices does. */
async function restateTariffs(db: Kysely<Tables>) {
  for (let after = ''; ;) {
    const meters = await db
      .selectFrom('meters')
      .select(['id', 'createdAt'])
      .where('id', '>', after)
      .orderBy('id')
      .limit(METERS_PER_STEP)
      .execute();
    if (meters.length === 0) return;
    for (const meter of meters) {
      await restateTariffsOf(db, meter);
      after = meter.id;
    }
  }
}

async function restateTariffsOf(db: Kysely<Tables>, { id, createdAt }: Tables['meters']) {
  const rows = await db.selectFrom('tariffs').selectAll().where('meterId', '=', id).execute();
  const dates = rows.map(({ effectiveFrom }) => effectiveFrom).sort();
  // A date from before the meter was added cannot be the day on which the tariff was typed.
  const earliestTyped = new Date(createdAt - DAY_MS).toISOString().slice(0, 10);
  const undated = dates.includes('start') ? undefined : dates[0];

  for (const row of rows) {
    // The form filled a new window with the base prices, so those were never given as its own.
    const own = (window: Prices, name: keyof Prices) =>
      Number(window[name]) === Number(row[name]) ? undefined : window[name];
    const windows = (JSON.parse(row.windows) as Prices[]).map((window) => ({
      ...window,
      importPrice: own(window, 'importPrice'),
      exportPrice: own(window, 'exportPrice'),
    }));
    const isUndated = row.effectiveFrom === undated && undated >= earliestTyped;
    if (windows.length === 0 && !isUndated) continue;
    await db
      .updateTable('tariffs')
      .set({ windows: JSON.stringify(windows), isUndated: isUndated ? 1 : 0 })
      .where((where) => where.and({ meterId: id, effectiveFrom: row.effectiveFrom }))
      .execute();
  }
}
