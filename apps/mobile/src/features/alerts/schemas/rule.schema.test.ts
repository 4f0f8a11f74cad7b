import { ruleFormSchema } from './rule.schema';

function read(kind: string, threshold: string) {
  const { data, error } = ruleFormSchema.safeParse({ meterId: 'm', kind, threshold });
  return error ? error.issues[0]!.message : data.thresholdW;
}

test.each([
  ['0', 0],
  [' 3,500 ', 3500],
  ['3 500 W', 3500],
  ['2500,5', 2500.5],
  ['', 'Enter a threshold in watts.'],
  ['-1', 'The threshold must be 0\u00a0W or more.'],
  ['3 kW', 3000],
  ['1,1kw ', 1100],
  ['3 kWh', 'Enter a power, such as 3000 or 3\u00a0kW.'],
  ['999999999', 'The threshold can be at most 100,000,000\u00a0W.'],
])('a threshold typed as "%s" is not misread', (typed, expected) => {
  expect(read('import_above', typed)).toBe(expected);
});

test('a threshold that the kind does not need cannot block saving', () => {
  expect(read('meter_offline', 'left over')).toBeNull();
  expect(read('solar_below_expected', ' ')).toBeNull();
});
