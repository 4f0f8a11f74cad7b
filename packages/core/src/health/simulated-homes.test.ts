import type { Fault } from '@smart-meter/simulator/meter/faults';
import { Metrology, type MetrologyOptions } from '@smart-meter/simulator/meter/metrology';
import { changed, EQUIPMENT, type Equipment } from '@smart-meter/simulator/sources/equipment';
import { household } from '@smart-meter/simulator/sources/household';
import { sum } from '@smart-meter/simulator/sources/power-source';
import { expect, test } from 'vitest';
import { DAY_MS, SECOND_MS } from '../clock';
import { defaultPhaseOf } from '../meter';
import { FindingBook } from './finding-book';
import type { JudgedSite } from './judged-site';
import { makesEnergySuspect } from './kinds';
import { ReadingWatch } from './reading-watch';
import { newHealthState, SiteHealth } from './site-health';

const START = Date.parse('2027-05-10T00:00:00Z');
const SITE: JudgedSite = {
  kind: 'solar_6ch',
  invert: Array(6).fill(false),
  phaseOf: defaultPhaseOf(6),
  gridClamps: 'grid',
  phasesInUse: ['R', 'Y', 'B'],
  battery: null,
  unmeteredSolar: null,
  nominalVolts: 230,
  latitude: 48,
  choosesVoltsClass: false,
};
const SERIALS = Array.from({ length: Number(process.env.HOMES ?? 1) }, (_, index) => `H${index}`);

/** The kinds of finding that a day of a simulated home's readings raises. */
function findingsOfDay(serial: string, options: Partial<MetrologyOptions>, site = SITE) {
  const metrology = new Metrology({ ...options, identity: { serial, channels: 6 } }, START);
  const watch = new ReadingWatch(site);
  const health = new SiteHealth(site, newHealthState(), new FindingBook([], () => ''), START);
  for (let at = START; at < START + DAY_MS; at += 10 * SECOND_MS) {
    metrology.log.flash.countedUpTo = at;
    if (watch.observe(at, metrology.reading()!)) health.observe(watch.takeNews(), at);
  }
  return [...new Set(health.book.records.map(({ kind }) => kind))];
}

test.each(Object.keys(EQUIPMENT) as Equipment[])('a sound home with %s raises nothing', (name) => {
  expect(SERIALS.flatMap((serial) => findingsOfDay(serial, { equipment: [name] }))).toEqual([]);
});

/** It answers a reading late, gives at most 2 kW, and fills and empties. */
function withRealBattery(serial: string, phases: number[]) {
  let [storedWh, surplusW] = [2500, 0];
  const home = household({ seed: serial, solarPeakW: 7200 });
  const { instantAt } = changed(home, [
    ({ solarW, loadW }) => {
      const [lowW, highW] = [storedWh > 0 ? -2000 : 0, storedWh < 5000 ? 2000 : 0];
      const chargeW = Math.min(highW, Math.max(lowW, surplusW));
      storedWh += chargeW / 360;
      surplusW = sum(solarW) - sum(loadW);
      for (const phase of phases) loadW[phase] += Math.round(chargeW / phases.length);
    },
  ]);
  return { ...home, instantAt };
}

test.each([
  [[0], null],
  [[0], true],
  [[0, 1, 2], null],
])(
  'a slow, small battery on phases %j makes nothing suspect when `battery` is %s',
  (phases, battery) => {
    const findingsOf = (serial: string) =>
      findingsOfDay(serial, { source: withRealBattery(serial, phases) }, { ...SITE, battery });
    const isQuestion = (kind: string) => battery === null && kind === 'unexplained_export';
    expect(SERIALS.flatMap(findingsOf).filter((kind) => !isQuestion(kind))).toEqual([]);
  },
);

test.each<[Fault, string]>([
  ['reversed-grid-Y', 'clamp_reversed'],
  ['reversed-solar-R', 'clamp_reversed'],
  ['swapped-grid-RY', 'clamp_wrong_phase'],
  ['swapped-solar-YB', 'clamp_wrong_phase'],
  ['load-side-clamps', 'clamps_on_load_side'],
  ['unplugged-grid-B', 'clamp_unplugged'],
])('a day of a home with %s raises %s, and no other clamp finding', (fault, kind) => {
  expect(
    SERIALS.map((serial) =>
      findingsOfDay(serial, { faults: [fault] })
        .filter(makesEnergySuspect)
        .join(),
    ),
  ).toEqual(SERIALS.map(() => kind));
});
