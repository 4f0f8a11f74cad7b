import type { DayPrices, PriceSpan } from '@smart-meter/core/api/prices';
import { isoInstantOf, isoDateOf, isoTimeOf, quarterAt } from '../calendar/dates';
import { loadDayPrices } from '../energy/day-prices';
import type { MeterHistory } from '../energy/meter-history';
import { formatRate } from '../money/amounts';
import type { MarginalPrices } from '../money/marginal-prices';

const DAYS_AHEAD = 7;

type PricedDay = ReturnType<Awaited<ReturnType<typeof loadDayPrices>>>;

const costTheSame = (one: PriceSpan, other: PriceSpan) =>
  one.importPrice === other.importPrice && one.exportPrice === other.exportPrice;

export async function dayPricesOf(history: MeterHistory, day: number): Promise<DayPrices> {
  const isToday = day === history.today;
  const to = day + 1 + (isToday ? DAYS_AHEAD : 0);
  const pricesOn = await loadDayPrices(history, { from: day, to });
  const priced = pricesOn(day);
  const spans = spansOf(history, day, priced);
  const instant = new Date(history.now).toISOString();
  const now = (isToday && spans.find(({ end }) => end > instant)) || null;

  let next: PriceSpan | undefined;
  for (let later = day; now && !next && later < to; later++) {
    const ahead = later === day ? spans : spansOf(history, later, pricesOn(later));
    next = ahead.find((span) => span.start > instant && !costTheSame(span, now));
  }

  const { terms } = history.prices.on(day);
  const current = priced.quarters[quarterAt(history.now) - history.calendar.startOf(day)];
  return {
    currency: history.currency ?? '',
    date: isoDateOf(day),
    spans,
    now,
    next: next ?? null,
    tier: (current ?? priced.base).tier,
    beforeTax: terms.taxes.length > 0,
    missingSeriesPrices: terms.dynamic !== null && spans.some(({ source }) => source !== 'series'),
  };
}

function spansOf({ calendar }: MeterHistory, day: number, priced: PricedDay) {
  const { start, slots } = calendar.day(day);
  const levelOf = levelsOf(priced);
  const spans: PriceSpan[] = [];
  let first = 0;
  priced.quarters.forEach((prices, index) => {
    const next = priced.quarters[index + 1];
    const { importRate, exportRate, source } = prices;
    if (next?.importRate === importRate && next.exportRate === exportRate && next.source === source)
      return;
    spans.push({
      start: isoInstantOf(start + first),
      end: isoInstantOf(start + index + 1),
      date: isoDateOf(day),
      from: isoTimeOf(slots[first] ?? 0),
      to: next ? isoTimeOf(slots[index + 1] ?? 0) : '24:00',
      importPrice: formatRate(importRate),
      exportPrice: formatRate(exportRate),
      source,
      level: levelOf(prices),
    });
    first = index + 1;
  });
  return spans;
}

function levelsOf({ quarters, base }: PricedDay) {
  const ofSeries = quarters.filter(({ source }) => source === 'series');
  const rates = ofSeries.map(({ importRate }) => Number(importRate));
  const [lowest, highest] = [Math.min(...rates), Math.max(...rates)];
  const third = (highest - lowest) / 3;
  // A season that lasts all day is no window to shade.
  const isFlat = quarters.every(({ importRate }) => importRate === quarters[0]?.importRate);

  return ({ importRate, source }: MarginalPrices): PriceSpan['level'] => {
    const [low, high] =
      source === 'series' ? [lowest + third, highest - third] : [base.importRate, base.importRate];
    if (isFlat) return 'normal';
    return importRate < low ? 'low' : importRate > high ? 'high' : 'normal';
  };
}
