import type { Payback } from '@smart-meter/core/api/insights';
import { dayOf, daysOfMonths, isoDateOf, monthOf, monthsIn } from '../calendar/dates';
import type { Billing } from '../energy/billing';
import type { MeterHistory } from '../energy/meter-history';
import { formatAmount, parseAmount, plus } from '../money/amounts';

const HORIZON_MONTHS = 50 * 12;
/** How much of a month must be covered for it to stand for its season. */
const MIN_COVERED_SHARE = 2 / 3;

export function paybackOf(history: MeterHistory, billing: Billing): Payback | null {
  const { systemCost, savedBefore, savedBeforeUntil, createdAt } = history.meter;
  if (systemCost === null || history.currency === null) return null;

  const { lifetime, calendar } = history;
  // Unless the owner says otherwise, "saved before" covers any imported years, which must not count twice.
  const coveredUntil = savedBeforeUntil ? dayOf(savedBeforeUntil) : calendar.dayAt(createdAt);
  const from = Number(savedBefore) > 0 ? coveredUntil : lifetime.from;
  const { savings } = billing.money({ from, to: lifetime.to });
  const cost = BigInt(parseAmount(systemCost));
  const recovered = BigInt(plus(parseAmount(savedBefore ?? '0'), savings));
  const remaining = recovered < cost ? cost - recovered : 0n;
  const seasons = savingsBySeason(history, billing);
  const monthsMissing = 12 - seasons.size;
  const canProject = remaining > 0n && monthsMissing === 0;
  const day = canProject ? dayOfPayback(remaining, history.today, seasons) : undefined;

  let status: Payback['status'] = day === undefined ? 'out_of_reach' : 'projected';
  if (!canProject) status = remaining === 0n ? 'paid_back' : 'needs_history';
  const yearly = [...seasons.values()].reduce((sum, amount) => sum + amount, 0n);
  return {
    systemCost,
    savedBefore: savedBefore ?? '0',
    recovered: formatAmount(recovered),
    remaining: formatAmount(remaining),
    progress: remaining === 0n ? 1 : Math.max(0, Number(recovered) / Number(cost)),
    status,
    projectedDate: day === undefined ? null : isoDateOf(day),
    monthsMissing,
    yearlySavings: monthsMissing === 0 ? formatAmount(yearly) : null,
  };
}

/** For each calendar month, the savings of its latest well-covered instance, scaled to its length. */
function savingsBySeason({ calendar, lifetime, today }: MeterHistory, billing: Billing) {
  const seasons = new Map<number, bigint>();
  const thisMonth = monthOf(today);
  // The running month comes last, so that a whole month of the year before is preferred to it.
  const months = [
    ...monthsIn(lifetime)
      .filter((month) => month < thisMonth)
      .reverse(),
    thisMonth,
  ];
  for (const month of months) {
    if (seasons.has(month % 12)) continue;
    const local = calendar.month(month);
    const quarters = local.end - calendar.startOf(local.from);
    const tally = billing.tally(local);
    const fullQuarters = tally.fullQuarters - tally.doubtedFullQuarters;
    if (fullQuarters < quarters * MIN_COVERED_SHARE) continue;
    const { savings } = billing.money(local);
    seasons.set(month % 12, (BigInt(savings) * BigInt(quarters)) / BigInt(fullQuarters));
  }
  return seasons;
}

/** Repeats the seasons from tomorrow on, evenly within each month. */
function dayOfPayback(remaining: bigint, today: number, seasons: Map<number, bigint>) {
  const firstMonth = monthOf(today + 1);
  for (let month = firstMonth; month < firstMonth + HORIZON_MONTHS; month++) {
    const { from, to } = daysOfMonths(month);
    const firstDay = Math.max(from, today + 1);
    const savings = seasons.get(month % 12) ?? 0n;
    const length = BigInt(to - from);
    const expected = (savings * BigInt(to - firstDay)) / length;
    if (expected >= remaining) return firstDay + Number((remaining * length - 1n) / savings);
    remaining -= expected;
  }
  return undefined;
}
