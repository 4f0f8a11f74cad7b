import type { Bucket } from '@smart-meter/core/api/energy';
import type { DayPrices } from '@smart-meter/core/api/prices';
import { i18n } from '@/lib/i18n';
import type { Span } from '@/shared/components/charts/ChartFrame';

const TINTS = { high: 'warningTint', low: 'exportTint' } as const;
const OUTLINES = { high: 'warningText', low: 'exportText' } as const;

/** The dear and cheap hours of a day, for a chart with one slot for each of its `buckets`. */
export function priceShading(
  prices: DayPrices | undefined,
  buckets: readonly Pick<Bucket, 'start' | 'end'>[],
) {
  const [first] = buckets;
  if (!prices || !first) return { spans: [], legend: [] };
  // By instants, so that a day on which the clocks change is shaded right.
  const startMs = Date.parse(first.start);
  const slotAt = (instant: string) =>
    (Date.parse(instant) - startMs) / (Date.parse(first.end) - startMs);

  const spans: Span[] = [];
  for (const { start, end, level } of prices.spans) {
    const [from, to] = [Math.max(0, slotAt(start)), Math.min(buckets.length, slotAt(end))];
    if (level === 'normal' || from >= to) continue;
    const last = spans.at(-1);
    if (last?.to === from && last.color === TINTS[level]) last.to = to;
    else spans.push({ from, to, color: TINTS[level] });
  }
  const legend = (['high', 'low'] as const)
    .filter((level) => spans.some(({ color }) => color === TINTS[level]))
    .map((level) => ({
      label: i18n.t(`prices:shading.${level}`),
      color: TINTS[level],
      outline: OUTLINES[level],
    }));
  return { spans, legend };
}
