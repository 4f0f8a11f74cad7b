import {
  MAX_PAPER_BILLS,
  type PaperBill,
  type PaperBillInput,
  type PaperComparison,
} from '@smart-meter/core/api/bills';
import { isSameBill, middleDateOf } from '@smart-meter/core/money/same-bill';
import { dayOf, type DayRange, isoDateOf } from '../calendar/dates';
import type { Db } from '../db/database';
import { BilledCycle } from '../energy/billing';
import type { MeterHistory } from '../energy/meter-history';
import { ApiError } from '../http/api-error';
import {
  type Amount,
  formatAmount,
  formatKilo,
  minus,
  parseAmount,
  parseWh,
} from '../money/amounts';
import { cycleOver, lengthOf } from '../money/cycle';
import type { PaperBillRow } from '../money/tables';
import { restamp } from '../prices/tariff-store';
import { scaledGrid } from './alterations';
import { wholeCyclesOf } from './bills';
import { replay } from './replay';

/** Two meters of class 1 may differ by this much. */
const TOLERANCE = 0.01;
/** A paper bill rounds each of its lines. */
const ROUNDING = Number(parseAmount('0.05'));

const papersOf = (db: Db, meterId: string) =>
  db.selectFrom('paperBills').selectAll().where('meterId', '=', meterId).orderBy('fromDate');
const daysOf = (row: PaperBillRow): DayRange => ({
  from: dayOf(row.fromDate),
  to: dayOf(row.toDate),
});
const datesOf = ({ fromDate, toDate }: PaperBillRow) => ({ from: fromDate, to: toDate });
const middleOf = (row: PaperBillRow) => dayOf(middleDateOf(datesOf(row)));

export const papersIn = (db: Db, meterId: string, { from, to }: DayRange) =>
  papersOf(db, meterId)
    .where('toDate', '>', isoDateOf(from))
    .where('fromDate', '<', isoDateOf(to))
    .execute();

/** In place of those that are the same bill, perhaps with other dates. The meter must be held. */
export async function savePaper(tx: Db, meterId: string, input: PaperBillInput) {
  const row: PaperBillRow = {
    meterId,
    fromDate: input.from,
    toDate: input.to,
    importKWh: input.importKWh ?? null,
    exportKWh: input.exportKWh ?? null,
    total: input.total ?? null,
    bankedKWh: input.bankedKWh ?? null,
    credit: input.credit ?? null,
  };
  const stored = await papersOf(tx, meterId).execute();
  const same = stored.filter((other) => isSameBill(input, datesOf(other)));
  if (stored.length - same.length >= MAX_PAPER_BILLS) {
    throw new ApiError('conflict', `A meter has at most ${MAX_PAPER_BILLS} paper bills`);
  }
  for (const { fromDate } of same) await removePaper(tx, meterId, fromDate);
  await tx.insertInto('paperBills').values(row).execute();
  await restamp(tx, meterId);
  return row;
}

export async function removePaper(tx: Db, meterId: string, fromDate: string) {
  const { numDeletedRows } = await tx
    .deleteFrom('paperBills')
    .where((row) => row.and({ meterId, fromDate }))
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw new ApiError('not_found', `No paper bill starts on ${fromDate}`);
  await restamp(tx, meterId);
}

export async function describePaper(history: MeterHistory, row: PaperBillRow): Promise<PaperBill> {
  const { fromDate: from, toDate: to, importKWh, exportKWh, total, bankedKWh, credit } = row;
  const comparison = await compare(history, row);
  return { from, to, importKWh, exportKWh, total, bankedKWh, credit, comparison };
}

/** Goes from our bill to the paper in three steps: to its dates, to its kWh, and to its total. */
async function compare(history: MeterHistory, row: PaperBillRow): Promise<PaperComparison | null> {
  const ours = wholeCyclesOf(history, { from: middleOf(row), to: middleOf(row) + 1 });
  if (row.total === null || !ours) return null;
  const billing = await history.billing(ours);
  const days = daysOf(row);
  const measured = await history.days(days);
  const tally = measured.tally(days);
  const billed = billing.cycleOn(ours.from);
  if (!billed || tally.quartersWithData === 0) return null;

  const onPaper = {
    importWh: row.importKWh === null ? tally.importWh : parseWh(row.importKWh),
    exportWh: row.exportKWh === null ? tally.exportWh : parseWh(row.exportKWh),
  };
  const scaled = await replay(history, days, [scaledGrid(tally, onPaper, tally.quartersWithData)]);
  // A reading a few days late still makes one whole bill, and a short cycle stays short.
  const { fullDays } = billed.cycle;
  const wholeDays = Math.max(lengthOf(days), lengthOf(ours) < fullDays ? fullDays : 0);
  const cycle = cycleOver(history.prices, days, wholeDays);
  const [onItsDates = 0, withItsEnergy = 0] = [measured, ...scaled.totals].map(
    (totals) => new BilledCycle(cycle, billed.opening, totals).read(days.to).withSolar.total,
  );
  const [billTotal, paperTotal] = [billing.money(ours).total, parseAmount(row.total)];
  const parts = {
    dates: minus(onItsDates, billTotal),
    energy: minus(withItsEnergy, onItsDates),
    prices: minus(paperTotal, withItsEnergy),
  };
  const cause = causeOf(parts, paperTotal);

  return {
    billFrom: isoDateOf(ours.from),
    billTo: isoDateOf(ours.to),
    billTotal: formatAmount(billTotal),
    coverage: history.coverageSoFar(tally, days),
    importKWh: formatKilo(tally.importWh),
    exportKWh: formatKilo(tally.exportWh),
    difference: formatAmount(minus(paperTotal, billTotal)),
    dates: formatAmount(parts.dates),
    energy: formatAmount(parts.energy),
    prices: formatAmount(parts.prices),
    cause: cause === 'prices' && row.importKWh === null ? 'energy_or_prices' : cause,
  };
}

/** Parts that happen to cancel are still differences. */
function causeOf(parts: Record<'dates' | 'energy' | 'prices', Amount>, paperTotal: Amount) {
  const sizeOf = (amount: Amount) => Math.abs(Number(amount));
  const [largest = 'prices'] = (['dates', 'energy', 'prices'] as const).toSorted(
    (one, other) => sizeOf(parts[other]) - sizeOf(parts[one]),
  );
  const isSmall = sizeOf(parts[largest]) <= Math.max(ROUNDING, sizeOf(paperTotal) * TOLERANCE);
  return isSmall ? 'none' : largest;
}
