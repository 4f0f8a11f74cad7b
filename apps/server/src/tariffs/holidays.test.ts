import { expect, test } from 'vitest';
import { holidayPlaces, holidaysOf } from './holidays';

const datesOf = async (country: string, region?: string) =>
  (await holidaysOf({ country, region, fromYear: 2026, toYear: 2026 })).map(({ date }) => date);

test('a region has its own holidays beside its country’s', async () => {
  expect(await datesOf('DE', 'BY')).toEqual(expect.arrayContaining(['2026-01-06', '2026-04-03']));
  expect(await datesOf('DE')).not.toContain('2026-01-06');
  const australia = (await holidayPlaces()).find(({ code }) => code === 'AU')!;
  expect(australia.regions).toContainEqual({ code: 'NSW', name: 'New South Wales' });
});

test('a holiday of several days gives each, and one of a few hours none', async () => {
  expect(await datesOf('AE')).toEqual(expect.arrayContaining(['2026-03-20', '2026-03-22']));
  expect(await datesOf('AU', 'SA')).not.toContain('2026-12-24');
});

test.each([['XX'], ['constructor'], ['DE', 'XX']])('%s %s is refused', async (country, region?) => {
  await expect(datesOf(country, region)).rejects.toThrow(/expected a code/);
});
