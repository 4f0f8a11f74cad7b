import { bucketsOf } from '@/features/energy/testing/answers';
import { compare } from './comparison';

const bars = (...given: Parameters<typeof bucketsOf>[0]) => bucketsOf(given).buckets;

test('whole periods are compared whole, whatever their lengths', () => {
  expect(compare(bars({}, {}, {}), bars({}, {}), 'importWh')).toEqual({
    energyWh: 18_000,
    beforeWh: 12_000,
    change: 0.5,
    count: undefined,
  });
});

test('a running period is compared only where both are whole and sound', () => {
  const running = bars({ importWh: 3000 }, {}, { suspect: true }, { coverage: 'partial' });
  const before = bars({}, { coverage: 'none' }, {}, {});
  expect(compare(running, before, 'importWh')).toMatchObject({ change: -0.5, count: 1 });
  expect(compare(running.slice(1), before, 'importWh')).toBeUndefined();
});
