import { bestHours, dearHours, solarIsWorthUsing, spareSolar } from './advice';

const at = (time: string) => `2026-06-15T${time}:00Z`;
const day = (...parts: [from: string, to: string, level: string][]) => ({
  spans: parts.map(([from, to, level]) => ({ start: at(from), end: at(to), from, to, level })),
});
const PEAK = day(
  ['00:00', '16:00', 'normal'],
  ['16:00', '17:00', 'high'],
  ['17:00', '19:00', 'high'],
  ['19:00', '24:00', 'normal'],
);

test.each([
  ['12:59', null],
  ['13:00', { kind: 'dearAhead', from: '16:00', to: '19:00' }],
  ['16:30', { kind: 'dearNow', from: '16:00', to: '19:00' }],
  ['19:00', null],
])('a peak from 16:00 to 19:00, at %s', (time, advice) => {
  expect(dearHours(PEAK, Date.parse(at(time)))).toEqual(advice);
});

test('a peak that runs into tomorrow is not said to end at midnight', () => {
  const late = day(['00:00', '20:00', 'normal'], ['20:00', '24:00', 'high']);
  expect(dearHours(late, Date.parse(at('21:00')))).toBeNull();
});

test('only solar counts as spare, not a battery’s export, and it is never rounded up', () => {
  expect(spareSolar(200, -3000)).toBeNull();
  expect(spareSolar(4000, -2990)).toEqual({ kind: 'spareSolar', watts: 2500 });
});

test('nobody is told to use solar that earns as much when it is exported', () => {
  expect(solarIsWorthUsing({ now: { importPrice: '0.30', exportPrice: '0.43' } })).toBe(false);
  expect(solarIsWorthUsing({ now: { importPrice: '0.30', exportPrice: '0.08' } })).toBe(true);
});

test('the best hours are told before and after them, once a week is known', () => {
  const solarW = { 9: 1500, 10: 3000, 11: 4400, 12: 4400, 13: 3000, 14: 1500 };
  const hours = Array.from({ length: 24 }, (_, hour) => ({
    solarW: solarW[hour] ?? 0,
    loadW: 400,
  }));
  const advice = { kind: 'bestHours', from: '10:00', to: '14:00' };
  expect([7, 13, 14].map((hour) => bestHours({ days: 7, hours }, hour))).toEqual([
    advice,
    null,
    advice,
  ]);
  expect(bestHours({ days: 6, hours }, 7)).toBeNull();
});
