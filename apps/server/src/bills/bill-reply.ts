import type { Bill, BillNote } from '@smart-meter/core/api/bills';
import { isoDateOf } from '../calendar/dates';
import type { BilledCycle, Billing } from '../energy/billing';
import { hasAssumedPrices } from '../energy/marks';
import type { MeterHistory } from '../energy/meter-history';
import { LACKS_SERIES_PRICES, type Tally, TIMES_ESTIMATED } from '../energy/tally';
import {
  IS_IMPORTED,
  IS_SUSPECT,
  UNKNOWN_EXPORT,
  UNKNOWN_IMPORT,
  UNKNOWN_SOLAR,
} from '../ledger/quarter-series';
import { formatAmount, formatKilo, formatRate, minus } from '../money/amounts';
import { type Cycle, lengthOf } from '../money/cycle';
import type { Carry, Statement } from '../money/statement';
import { limitOf, tierReached } from '../money/tiers';

const describeCarry = ({ bankWh, credit }: Carry) => ({
  bankedKWh: formatKilo(bankWh),
  credit: formatAmount(credit),
});

/** A bill as the API gives it, without its forecast. */
export function describeBill(history: MeterHistory, billing: Billing, billed: BilledCycle): Bill {
  const { cycle } = billed;
  const isRunning = history.today < cycle.to;
  const until = Math.min(cycle.to, history.today + 1);
  const { withSolar, withoutSolar } = billed.billUntil(until).read(until, true);
  const tally = billing.tally(cycle);
  const savings = minus(withoutSolar.total, withSolar.total);
  const knowsSolar = history.hasSolar && (!tally.hasOnly(UNKNOWN_SOLAR) || savings !== 0);
  const carried = isRunning ? withSolar : billing.correct(cycle, withSolar);
  const notes = notesOf(history, cycle, tally, withSolar);
  if (carried.bankWh !== withSolar.bankWh || carried.credit !== withSolar.credit) {
    notes.push('carry_entered');
  }

  return {
    from: isoDateOf(cycle.from),
    to: isoDateOf(cycle.to),
    currency: history.currency ?? '',
    coverage: history.coverageSoFar(tally, cycle),
    importKWh: formatKilo(tally.importWh),
    exportKWh: formatKilo(tally.exportWh),
    lines: withSolar.lines ?? [],
    total: formatAmount(withSolar.total),
    withoutSolar: knowsSolar ? formatAmount(withoutSolar.total) : null,
    linesWithoutSolar: knowsSolar ? (withoutSolar.lines ?? []) : null,
    savings: knowsSolar ? formatAmount(savings) : null,
    opening: describeCarry(withSolar.opening),
    ...describeCarry(carried),
    notes,
    running: isRunning ? runningOf(history, cycle, withSolar) : null,
    forecast: null,
  };
}

function notesOf(history: MeterHistory, cycle: Cycle, tally: Tally, bill: Statement) {
  const applies: Partial<Record<BillNote, boolean>> = {
    short_cycle: lengthOf(cycle) < cycle.fullDays,
    prices_changed: cycle.spans.length > 1,
    suspect: tally.hasAny(IS_SUSPECT),
    unknown_solar: tally.hasAny(UNKNOWN_SOLAR),
    unknown_grid: tally.hasAny(UNKNOWN_IMPORT | UNKNOWN_EXPORT),
    imported: tally.hasAny(IS_IMPORTED),
    missing_series_prices: tally.hasAny(LACKS_SERIES_PRICES),
    estimated_times: tally.hasAny(TIMES_ESTIMATED),
    estimated_prices: hasAssumedPrices(history, tally, cycle),
    credit_lapsed: bill.lapsedCredit > 0,
  };
  return (Object.keys(applies) as BillNote[]).filter((note) => applies[note]);
}

function runningOf(history: MeterHistory, cycle: Cycle, bill: Statement): Bill['running'] {
  const { peak } = bill;
  return {
    daysLeft: cycle.to - history.today,
    tier: tierOf(history, cycle, bill),
    peak: peak ? { kW: formatKilo(peak.powerW), date: isoDateOf(peak.day) } : null,
  };
}

/** Of the prices with tiers that hold for the longest part of today. */
function tierOf({ prices, today }: MeterHistory, cycle: Cycle, bill: Statement) {
  const plan = prices.on(today);
  const { bands } = plan.schedule.on(today);
  const [period] = plan.periods
    .filter(({ tiers }) => tiers.length > 1)
    .map((period) => ({
      ...period,
      slots: bands.filter((band) => period.registers.includes(band)),
    }))
    .sort((one, other) => other.slots.length - one.slots.length);
  if (!period) return null;

  const reached = tierReached(cycle, plan, period.tiers, bill.boughtWh);
  const [tier = period.tiers[0], next] = period.tiers.slice(reached);
  // More import first uses up the bank, and under net metering this cycle's surplus.
  const surplusWh = bill.trades
    .filter(({ pool }) => pool.parts.some((part) => part.period.priceKey === period.priceKey))
    .reduce((sum, { soldWh }) => sum + (plan.terms.offset === 'cycle' ? soldWh : 0), 0);
  const freeWh = bill.bankWh + bill.paidOutWh + surplusWh - bill.boughtWh;
  return {
    number: reached + 1,
    price: formatRate(tier.rate),
    next: next
      ? {
          inKWh: formatKilo(limitOf(cycle, plan, next) / cycle.fullDays + freeWh),
          price: formatRate(next.rate),
        }
      : null,
  };
}
