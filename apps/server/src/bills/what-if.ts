import {
  type Battery,
  MAX_WHAT_IF_DAYS,
  type WhatIf,
  type WhatIfInput,
} from '@smart-meter/core/api/what-if';
import { type DayRange, isoDateOf, overlapOf, QUARTERS_PER_DAY } from '../calendar/dates';
import type { Db } from '../db/database';
import { Billing } from '../energy/billing';
import type { Alteration } from '../energy/day-counter';
import type { MeterHistory } from '../energy/meter-history';
import { ApiError } from '../http/api-error';
import {
  formatAmount,
  formatKilo,
  larger,
  minus,
  parseAmount,
  plus,
  shareOf,
} from '../money/amounts';
import { type Cycle, cycleOn, lengthOf } from '../money/cycle';
import { PriceHistory } from '../money/price-history';
import type { Carry } from '../money/statement';
import { entryOf } from '../tariffs/tariff-entry';
import { scaledSolar, UNFIT_FOR_BATTERY, UNFIT_FOR_SOLAR, withBattery } from './alterations';
import { describeBill } from './bill-reply';
import { askedRange, wholeCyclesOf, YEAR_DAYS } from './bills';
import { replay } from './replay';

/** A few lost days do not spoil a year. */
const WHOLE_YEAR_DAYS = 350;

export async function whatIf(db: Db, history: MeterHistory, input: WhatIfInput): Promise<WhatIf> {
  const { battery, batteries = [], solarFactor = 1 } = input;
  const bounds = boundsOf(history, input);
  const days = overlapOf(bounds, history.lifetime);
  const real = await history.billing(bounds);
  const changed = await withPlan(db, history, input);
  if (solarFactor !== 1 && !history.hasSolar) {
    throw new ApiError('invalid_input', 'solarFactor: this meter measures no solar to scale');
  }

  const needsBase = battery !== undefined && batteries.length > 0;
  const trials = [battery, ...batteries, ...(needsBase ? [undefined] : [])];
  const alterations = trials.map((size) => alterationOf(solarFactor, size));
  const unfit =
    (solarFactor === 1 ? 0 : UNFIT_FOR_SOLAR) | (trials.some(Boolean) ? UNFIT_FOR_BATTERY : 0);
  const replayed = await replay(changed, days, alterations, unfit);
  if (replayed.fitQuarters === 0 && real.tally(days).quartersWithData > 0) {
    const message = 'A battery or panels can be tried only on sound readings by the hour or finer';
    throw new ApiError('conflict', message);
  }
  const options = {
    prices: changed.prices,
    bounds,
    days,
    opening: real.cycleOn(days.from)?.opening,
    correct: correctionOf(real),
  };
  const billings: Billing[] = [];
  for (const totals of replayed.totals) billings.push(await Billing.of(totals, options));
  const [main = real, ...sized] = billings;
  const base = needsBase ? (sized.pop() ?? main) : main;

  const dataDays = Math.round(replayed.fitQuarters / QUARTERS_PER_DAY);
  const isWholeYear = dataDays >= WHOLE_YEAR_DAYS;
  const outcomeOf = (billing: Billing, against: Billing) => {
    const { total } = billing.money(days);
    const saves = minus(against.money(days).total, total);
    const { importWh, exportWh } = billing.tally(days);
    return {
      total: formatAmount(total),
      saves: formatAmount(saves),
      savesPerYear: isWholeYear ? formatAmount(shareOf(saves, YEAR_DAYS, dataDays)) : null,
      importKWh: formatKilo(importWh),
      exportKWh: formatKilo(exportWh),
    };
  };

  return {
    currency: history.currency ?? '',
    from: isoDateOf(bounds.from),
    to: isoDateOf(bounds.to),
    days: dataDays,
    isWholeYear,
    actual: formatAmount(real.money(days).total),
    ...outcomeOf(main, real),
    bills: main.cycles.map((billed) => describeBill(changed, main, billed)),
    batteries: batteries.map(({ capacityKWh, cost }, index) => {
      const outcome = outcomeOf(sized[index] ?? base, base);
      return { capacityKWh, ...outcome, paybackYears: paybackOf(cost, outcome.savesPerYear) };
    }),
  };
}

/** Both plans are billed over the same days, so another plan's cycles are cut to the real ones. */
function boundsOf(history: MeterHistory, input: WhatIfInput): DayRange {
  const { prices, today, billBounds, currency } = history;
  if (currency === null) throw new ApiError('conflict', 'Set a tariff first, to compare with');
  const running = cycleOn(prices, today, billBounds);
  const lastYear = { from: running.from - YEAR_DAYS, to: running.from };
  const usual = running.from > billBounds.from ? lastYear : running;
  const bounds = wholeCyclesOf(
    history,
    input.from || input.to ? askedRange(history, input) : usual,
  );
  if (!bounds) throw new ApiError('conflict', 'This meter has no history in that time');
  if (lengthOf(bounds) <= MAX_WHAT_IF_DAYS) return bounds;
  throw new ApiError('invalid_input', 'from: at most three years of bills can be tried at once');
}

async function withPlan(db: Db, history: MeterHistory, { tariff }: WhatIfInput) {
  if (!tariff) return history;
  if (tariff.currency !== history.currency) {
    const message = `tariff.currency: the real bills are in ${history.currency}`;
    throw new ApiError('invalid_input', message);
  }
  const entry = await entryOf(db, history.meter, tariff, undefined, history.now);
  return history.withPrices(new PriceHistory([entry]));
}

function alterationOf(solarFactor: number, battery: Battery | undefined): Alteration | undefined {
  const scale = solarFactor === 1 ? undefined : scaledSolar(solarFactor);
  const store = battery && withBattery(battery);
  if (!scale || !store) return scale ?? store;
  return (flows, flags) => {
    scale(flows, flags);
    store(flows, flags);
  };
}

/** A paper bill moves the trial's bank and credit by as much as it moved the real ones. */
function correctionOf(real: Billing) {
  return (cycle: Cycle, carry: Carry): Carry => {
    const twin = real.cycleOn(cycle.to - 1);
    if (twin?.cycle.to !== cycle.to || twin.cycle.plan.terms.surplus !== cycle.plan.terms.surplus) {
      return carry;
    }
    const computed = twin.read(cycle.to).withSolar;
    const entered = real.correct(twin.cycle, computed);
    const credit = plus(carry.credit, minus(entered.credit, computed.credit));
    return {
      bankWh: Math.max(0, carry.bankWh + entered.bankWh - computed.bankWh),
      credit: larger(0, credit),
    };
  };
}

function paybackOf(cost: string | undefined, savesPerYear: string | null) {
  if (cost === undefined || savesPerYear === null || Number(savesPerYear) <= 0) return null;
  return Number(shareOf(10, parseAmount(cost), parseAmount(savesPerYear))) / 10;
}
