import { HOUR_MS } from '@smart-meter/core/clock';
import { priceShading } from './shading';

const at = (hour: number) =>
  new Date(Date.parse('2026-10-24T22:00Z') + hour * HOUR_MS).toISOString();

test('a 25-hour day is shaded by instants, and neighbours of one level join', () => {
  const hours = Array.from({ length: 25 }, (_, hour) => ({ start: at(hour), end: at(hour + 1) }));
  const spans = [
    { start: at(0), end: at(7), level: 'low' },
    { start: at(7), end: at(18), level: 'normal' },
    { start: at(18), end: at(19), level: 'high' },
    { start: at(19), end: at(22.5), level: 'high' },
  ];
  const shading = priceShading({ spans } as never, hours);
  expect(shading.spans.map(({ from, to }) => [from, to])).toEqual([
    [0, 7],
    [18, 22.5],
  ]);
  expect(shading.legend.map(({ label }) => label)).toEqual(['High price', 'Low price']);
});
