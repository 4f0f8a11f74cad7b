import { readFileSync } from 'node:fs';
import { hasMeasuredData, measuredFile } from '@smart-meter/simulator/testing/measured-data';
import { describe, expect, test } from 'vitest';
import { sitesAt } from '../energy/testing/site';
import { logOf } from '../ledger/testing/logs';

const SETTINGS: Record<string, object> = {
  'net metering': { offset: 'cycle', surplus: 'banked', yearStarts: '01-01', exportPrice: '0.03' },
  'net billing': { offset: 'none', surplus: 'paid' },
  gross: { offset: 'gross', surplus: 'paid' },
};

function rowsOf(file: string) {
  const [header, ...lines] = readFileSync(measuredFile(file), 'utf8').trim().split(/\r?\n/);
  const names = header.split(',');
  return lines.map((line) =>
    Object.fromEntries(line.split(',').map((cell, at) => [names[at], cell])),
  );
}

/** A business at a fifth of its size, as the quarter-hours of 2018, which starts on a Monday. */
function referenceLog() {
  const rows = rowsOf('aargau-business-15min.csv').values();
  const wh = (powerW: number) => Math.round(Math.max(0, powerW) / 20);
  return logOf('2018-01-01', '2019-01-01', () => {
    const { solar_w: solarW, grid_w: gridW } = rows.next().value!;
    return { solarWh: wh(+solarW), importWh: wh(+gridW), exportWh: wh(-gridW) };
  });
}

describe.skipIf(!hasMeasuredData)('three real rates, from the meter link to the API', () => {
  const addSite = sitesAt('2027-01-06T12:00Z');

  test('all 60 monthly bills are the System Advisor Model’s, with and without solar', async () => {
    const site = await addSite({ log: referenceLog() });
    const expected = rowsOf('tariffs/bills.csv');
    expect(expected).toHaveLength(60);

    for (let first = 0; first < expected.length; first += 12) {
      const { tariff: name, settings } = expected[first];
      const rate = JSON.parse(readFileSync(measuredFile(`tariffs/${name}.json`), 'utf8'));
      const { tariff } = (await site.user.post('/tariffs/from-urdb', rate)).body;
      await site.saveTariff({ ...tariff, ...SETTINGS[settings], effectiveFrom: 'start' });

      const bills = await site.bills('2018-01-01', '2019-01-01');
      expect(bills).toHaveLength(12);
      bills.forEach(({ from, total, withoutSolar }, month) => {
        const right = expected[first + month];
        const which = `${name}, ${settings}, ${from}`;
        expect(from).toBe(`${right.month}-01`);
        expect(Math.abs(+total - +right.total), which).toBeLessThan(0.0001);
        expect(Math.abs(+withoutSolar! - +right.without_solar), which).toBeLessThan(0.0001);
      });
    }
  });
});
