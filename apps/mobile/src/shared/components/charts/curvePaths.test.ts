import { bandPath, curvePaths, extentOf, stretchOf } from './curvePaths';

const plot = { xOf: (slot: number) => slot * 10, yOf: (value: number) => 100 - value };

test('neither the line nor the fill bridges a gap', () => {
  expect(curvePaths([10, 20, null, 0, -5], plot)).toEqual({
    line: 'M0 90L10 80h0M30 100L40 105h0',
    area: 'M0 90L10 80V100H0ZM30 100L40 105V100H30Z',
  });
});

test('a value between two gaps is still drawn', () => {
  expect(curvePaths([null, 7, null], plot).line).toBe('M10 93h0');
});

test('an estimated stretch joins the measured ones beside it', () => {
  const values = [1, 2, 3, 4, 5];
  const looks = ['measured', 'measured', 'estimated', 'measured', 'measured'];
  expect(stretchOf(values, looks, 'measured')).toEqual([1, 2, null, 4, 5]);
  expect(stretchOf(values, looks, 'estimated')).toEqual([null, 2, 3, 4, null]);
});

test('a band closes at each gap', () => {
  expect(bandPath({ lows: [1, 2, null, 0], highs: [5, 6, 7, 9] }, plot)).toBe(
    'M0 95L10 94L10 98L0 99ZM30 91L30 100Z',
  );
});

test('the extent covers every curve and ignores gaps', () => {
  const curves = [
    [3, null],
    [-2, 1],
  ].map((values) => ({ color: 'solar' as const, values }));
  expect(extentOf(curves)).toEqual({ min: -2, max: 3 });
});
