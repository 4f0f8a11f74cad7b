// The rules of docs/owner/bills.md once more, slowly and in floats, sharing no code with the engine.
// The tariff is one in shape; from `changeOn` all of its prices are multiplied by `factor`.

export interface Quarter {
  date: string;
  time: string;
  /** Tells the two hours apart that have one time when the clocks go back. */
  hour: number;
  importKWh: number;
  exportKWh: number;
  solarKWh: number;
  marketPrice?: number;
}

export interface Change {
  changeOn: string;
  factor: number;
}

const sum = (values: number[]) => values.reduce((one, other) => one + other, 0);
const dateAfter = (date: string, days: number) =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);
const datesOf = (from: string, to: string) =>
  Array.from({ length: (Date.parse(to) - Date.parse(from)) / 86_400_000 }, (_, day) =>
    dateAfter(from, day),
  );

function groupsOf<Item>(items: Item[], keyOf: (item: Item) => unknown) {
  const groups = new Map<unknown, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? [];
    group.push(item);
    groups.set(keyOf(item), group);
  }
  return [...groups.values()];
}

const within = (value: string, from: string, to: string) =>
  from < to ? value >= from && value < to : value >= from || value < to;

function covers(
  tariff: any,
  { days, from = '00:00', to = '00:00', season }: any,
  quarter: Quarter,
) {
  const weekday = tariff.holidays.includes(quarter.date)
    ? 7
    : new Date(quarter.date).getUTCDay() || 7;
  const isInSeason = !season || within(quarter.date.slice(5), season.from, season.to);
  return isInSeason && (!days || days.includes(weekday)) && within(quarter.time, from, to);
}

function startsOf({ cycle }: any) {
  const [year, month, day] = (cycle?.from ?? '2020-01-01').split('-').map(Number);
  return Array.from({ length: 120 }, (_, count) => {
    const index = month - 1 + count * (cycle?.months ?? 1);
    const lastDay = new Date(Date.UTC(year, index + 1, 0)).getUTCDate();
    return new Date(Date.UTC(year, index, Math.min(day, lastDay))).toISOString().slice(0, 10);
  });
}

/** The closed bills up to the one in which the quarter-hours end. */
export function naiveBills(tariff: any, change: Change, quarters: Quarter[], hasSolar: boolean) {
  const starts = startsOf(tariff);
  const carry = { bankKWh: 0, credit: 0 };
  return starts.slice(1).flatMap((to, index) => {
    const from = [starts[index], quarters[0].date].sort()[1];
    if (from >= to || from > quarters.at(-1)!.date) return [];
    const inCycle = quarters.filter(({ date }) => date >= from && date < to);
    const flows = inCycle.map((quarter) => flowsOf(tariff, quarter, hasSolar));
    const cycle = { dates: datesOf(from, to), fullDays: datesOf(starts[index], to).length };
    return { from, to, total: totalOf(tariff, change, cycle, flows, carry), ...carry };
  });
}

function flowsOf({ offset }: any, quarter: Quarter, hasSolar: boolean) {
  const load = quarter.importKWh + quarter.solarKWh - quarter.exportKWh;
  if (!hasSolar) return { ...quarter, bought: load, sold: 0 };
  if (offset === 'gross') return { ...quarter, bought: load, sold: quarter.solarKWh };
  return { ...quarter, bought: quarter.importKWh, sold: quarter.exportKWh };
}

type Flows = ReturnType<typeof flowsOf>;
type Cycle = { dates: string[]; fullDays: number };

function totalOf(tariff: any, change: Change, cycle: Cycle, flows: Flows[], carry: any) {
  const { dates, fullDays } = cycle;
  const factorOn = (date: string) => (date >= change.changeOn ? change.factor : 1);
  const ofCycle = (price: string) => (+price * sum(dates.map(factorOn))) / fullDays;
  const periods = periodsOf(tariff, flows, factorOn, sum(dates.map(factorOn)) / dates.length);

  for (const period of tariff.surplus === 'banked' ? periods : []) {
    carry.bankKWh += period.sold;
    period.sold = 0;
  }
  for (const period of periods.toSorted(
    (one, other) => one.price * one.factor - other.price * other.factor,
  )) {
    const used = Math.min(carry.bankKWh, period.bought);
    period.bought -= used;
    carry.bankKWh -= used;
  }

  const boughtKWh = sum(periods.map(({ bought }) => bought));
  const scale = tariff.tierRule === 'per_day' ? dates.length : dates.length / fullDays;
  const energy = sum(
    periods.map(({ bought, price, tiers, factor }) => {
      const steps = [{ aboveKWh: 0, importPrice: price }, ...tiers].filter(
        (tier, index) => index === 0 || boughtKWh > tier.aboveKWh * scale,
      );
      if (tariff.tierRule === 'whole' || boughtKWh === 0)
        return bought * steps.at(-1).importPrice * factor;
      const tops = [...steps.slice(1).map((tier) => tier.aboveKWh * scale), boughtKWh];
      const all = sum(
        steps.map((tier, at) => (tops[at] - tier.aboveKWh * scale) * tier.importPrice),
      );
      return (all * factor * bought) / boughtKWh;
    }),
  );

  let earnings = sum(periods.map(({ sold, exportPrice }) => sold * exportPrice));
  for (const { aboveKWh, exportPrice } of tariff.exportTiers) {
    for (const day of groupsOf(netted(tariff, flows), ({ date }) => date)) {
      const above = Math.max(0, sum(day.map(({ sold }) => sold)) - aboveKWh);
      earnings += above * (exportPrice - tariff.exportPrice) * factorOn(day[0].date);
    }
  }
  if (tariff.surplus === 'credited') {
    const available = carry.credit + earnings;
    earnings = Math.min(available, Math.max(0, energy));
    carry.credit = available - earnings;
  }

  const charges =
    energy +
    sum(tariff.demand.map((demand: any) => demandOf(tariff, demand, cycle, flows, factorOn))) +
    ofCycle(tariff.fixedCharge ?? 0) +
    tariff.standingChargePerDay * sum(dates.map(factorOn));
  const net = Math.max(
    charges - earnings,
    tariff.minimumCharge ? ofCycle(tariff.minimumCharge) : -Infinity,
  );
  let taxes = 0;
  for (const { percent, on } of tariff.taxes) {
    const base = on === 'net' || net > charges - earnings ? net : charges;
    taxes += ((on === 'energy' ? energy : base + taxes) * percent) / 100;
  }

  if (!dates.some((date) => dateAfter(date, 1).slice(5) === tariff.yearStarts)) return net + taxes;
  const payout = carry.bankKWh * tariff.exportPrice * factorOn(dates.at(-1)!);
  Object.assign(carry, { bankKWh: 0, credit: 0 });
  return net + taxes - payout;
}

function net<Item extends { bought: number; sold: number }>(item: Item) {
  const both = Math.min(item.bought, item.sold);
  return { ...item, bought: item.bought - both, sold: item.sold - both };
}
const joined = <Item extends { bought: number; sold: number }>(items: Item[]) => ({
  ...items[0],
  bought: sum(items.map(({ bought }) => bought)),
  sold: sum(items.map(({ sold }) => sold)),
});
const netted = ({ offset }: any, flows: Flows[]) =>
  offset === 'hour' ? groupsOf(flows, ({ hour }) => hour).map((hour) => net(joined(hour))) : flows;

function periodsOf(
  tariff: any,
  flows: Flows[],
  factorOn: (date: string) => number,
  meanFactor: number,
) {
  const { dynamic, offset } = tariff;
  const priced = netted(tariff, flows).map((quarter) => {
    const { bought, sold, date, marketPrice } = quarter;
    if (dynamic && marketPrice !== undefined) {
      const price = marketPrice * dynamic.importFactor + +dynamic.importAdder;
      const exportPrice = marketPrice * dynamic.exportFactor + +dynamic.exportAdder;
      return { bought, sold, price, exportPrice, tiers: [], factor: 1 };
    }
    const window = tariff.windows.find((times: any) => covers(tariff, times, quarter));
    const factor = offset === 'cycle' ? meanFactor : factorOn(date);
    const price = +(window?.importPrice ?? tariff.importPrice);
    const exportPrice = (window?.exportPrice ?? tariff.exportPrice) * factor;
    return { bought, sold, price, exportPrice, tiers: (window ?? tariff).tiers ?? [], factor };
  });
  const periods = groupsOf(priced, ({ price, exportPrice, tiers, factor }) =>
    JSON.stringify([price, exportPrice, tiers, factor]),
  ).map(joined);
  return offset === 'cycle' ? periods.map(net) : periods;
}

function demandOf(
  tariff: any,
  demand: any,
  cycle: Cycle,
  flows: Flows[],
  factorOn: (date: string) => number,
) {
  const { minutes, peaks, per, pricePerKW } = demand;
  const watched = flows.filter((quarter) => covers(tariff, demand, quarter));
  const blocks = groupsOf(
    watched,
    ({ hour, time }) => `${hour} ${Math.floor(+time.slice(3) / minutes)}`,
  ).map(joined);
  const spans = groupsOf(cycle.dates, (date) => per === 'cycle' || date.slice(0, 7));
  return sum(
    spans.map((dates) => {
      const highest = dates
        .map((day) =>
          Math.max(0, ...blocks.filter(({ date }) => date === day).map(({ bought }) => bought)),
        )
        .sort((one, other) => other - one)
        .slice(0, peaks);
      const [year, month] = dates[0].split('-').map(Number);
      const perDays = {
        cycle: cycle.fullDays,
        month: new Date(Date.UTC(year, month, 0)).getUTCDate(),
        day: 1,
      };
      const kW = (sum(highest) / highest.length) * (60 / minutes);
      return (kW * pricePerKW * sum(dates.map(factorOn))) / perDays[per as 'day'];
    }),
  );
}
