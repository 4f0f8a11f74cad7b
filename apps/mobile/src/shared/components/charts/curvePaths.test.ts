import { curvePaths, extentOf, splitPale } from './curvePaths';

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
  expect(splitPale([1, 2, 3, 4, 5], [false, false, true, false, false])).toEqual({
    firm: [1, 2, null, 4, 5],
    pale: [null, 2, 3, 4, null],
  });
});

test('the extent covers every curve and ignores gaps', () => {
  const curves = [
    [3, null],
    [-2, 1],
  ].map((values) => ({ color: 'solar' as const, values }));
  expect(extentOf(curves)).toEqual({ min: -2, max: 3 });
});
