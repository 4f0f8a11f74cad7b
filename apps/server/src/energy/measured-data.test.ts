import {
  hasMeasuredData,
  measuredLog,
  measuredTotals,
} from '@smart-meter/simulator/testing/measured-data';
import { describe, expect, test } from 'vitest';
import { sitesAt } from './testing/site';

const FILES = ['aargau-business-15min.csv', 'sydney-home-30min.csv', 'dutch-home-60min.csv'];

describe.skipIf(!hasMeasuredData)('years of real measurements, sent through the meter link', () => {
  const addSite = sitesAt('2027-01-06T12:00Z');

  function expectTotals(actual: any, right: ReturnType<typeof measuredTotals>[number]) {
    // Registers hold whole Wh, so each end of a period may be short of one.
    for (const figure of ['solarWh', 'importWh', 'exportWh'] as const) {
      expect(Math.abs(actual[figure] - right[figure]), figure).toBeLessThanOrEqual(1);
    }
    expect(Number(actual.savings).toFixed(2)).toBe(right.savings.toFixed(2));
  }

  test.each(FILES)('%s gives its known totals in buckets, summaries and Insights', async (file) => {
    const periods = measuredTotals().filter((period) => period.file === file);
    const [year] = periods;
    const log = await measuredLog(file);
    const site = await addSite({ timezone: year.timezone, log, tariff: {} });

    for (const period of periods) {
      const { from, to } = period;
      const isShort = Date.parse(to) - Date.parse(from) < 40 * 86_400_000;
      for (const granularity of ['month', 'day', ...(isShort ? ['hour'] : [])]) {
        expectTotals((await site.buckets(granularity, from, to)).totals, period);
      }
      expectTotals(await site.summary(from, to), period);
    }

    // Insights count from the day the meter was added, so this one exists for that year alone.
    const { buckets } = await site.buckets('month', year.from, year.to);
    const oneYear = await addSite({
      timezone: year.timezone,
      since: buckets[0].start,
      log: log.filter(({ ts }) => ts <= Date.parse(buckets.at(-1)!.end)),
      tariff: {},
    });
    const { lifetime, cumulative } = await oneYear.insights();
    expectTotals(lifetime, year);
    expect(cumulative!.points.at(-1)).toMatchObject({
      solarWh: lifetime.solarWh,
      savings: lifetime.savings,
    });
  });
});
