import { searchOptions } from './searchOptions';
import { timeZoneOptions } from './timeZones';

const found = (typed: string) => searchOptions(timeZoneOptions(), typed).map(({ value }) => value);

test.each([
  ['India', 'Asia/Kolkata'],
  ['GMT', 'UTC'],
  ['são paulo', 'America/Sao_Paulo'],
])('a search for %s puts %s first', (typed, zone) => {
  expect(found(typed)[0]).toBe(zone);
});

test('an offset finds its zones, however it is written', () => {
  expect(found('gmt+5:30')).toEqual(['Asia/Colombo', 'Asia/Kolkata']);
  expect(found('UTC+05:30')).toEqual(found('gmt+5:30'));
});
