import { batteriesFor, NO_QUOTE, smallestThatSavesMost } from './batteries';

const site = (dailyKWh: number) => ({
  importKWh: `${dailyKWh * 365}`,
  exportKWh: '900000',
  days: 365,
});

test.each([
  [6, [2.5, 5, 7.5, 10, 15]],
  [56, [30, 50, 75, 100, 150]],
  [2000, [200, 300, 500, 750, 1000]],
])('a site that could shift %d kWh a day tries %j', (dailyKWh, sizes) => {
  expect(batteriesFor(site(dailyKWh), NO_QUOTE).map(({ capacityKWh }) => capacityKWh)).toEqual(
    sizes,
  );
});

test('a quote adds its own size, and prices every size', () => {
  const quote = { ...NO_QUOTE, capacityKWh: '13.5', costPerKWh: '400', installation: '1000' };
  expect(batteriesFor(site(6), quote)[4]).toEqual({
    capacityKWh: 13.5,
    powerKW: 6.75,
    roundTrip: 0.9,
    cost: '6400.00',
  });
  expect(batteriesFor(site(6), NO_QUOTE)[0]).not.toHaveProperty('cost');
});

test('the size to name is the smallest that saves nearly as much as the best', () => {
  const batteries = [
    { capacityKWh: 20, saves: '890' },
    { capacityKWh: 5, saves: '709' },
    { capacityKWh: 7.5, saves: '800' },
  ];
  expect(smallestThatSavesMost(batteries)?.capacityKWh).toBe(7.5);
});
