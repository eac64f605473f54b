import { metresBetween } from '@sorte-perto/domain/distance';
import { diallablePhone } from '@sorte-perto/domain/phone';
import { retailerSchema } from '@sorte-perto/domain/retailer';
import { municipalityByCode } from '@sorte-perto/server/geography/municipalitySeats';
import { municipalityOfPostcode } from '@sorte-perto/server/geography/postcodePrefixes';

import { isOnLand } from './isOnLand';
import { makeUpShops } from './makeUpShops';

const shops = makeUpShops(5000, 1);
const shareOf = (fits) => shops.filter(fits).length / shops.length;

test.each([0, 1, 307, 308, 1000])('makes %i valid shops, each with its own id', (count) => {
  const made = retailerSchema.array().parse(makeUpShops(count, 7));
  expect(new Set(made.map(({ id }) => id)).size).toBe(count);
});

test('a seed repeats its shops, and another does not', () => {
  expect(makeUpShops(50, 2)).toEqual(makeUpShops(50, 2));
  expect(makeUpShops(50, 2)).not.toEqual(makeUpShops(50, 3));
});

test('every shop is on land near its seat, with a postcode of its municipality', () => {
  const strays = shops.filter((shop) => {
    const seat = municipalityByCode(shop.municipalityCode);
    const isAtHome = municipalityOfPostcode(shop.postcode, shop.locality) === seat;
    return !isAtHome || !isOnLand(shop) || metresBetween(shop, seat) > 20_000;
  });
  expect(strays).toEqual([]);
  expect(isOnLand({ lat: 38.6, lng: -9.6 })).toBe(false);
});

test('Lisbon has its share of the population, and no municipality is empty', () => {
  expect(shareOf((shop) => shop.municipalityCode === '1106')).toBeCloseTo(0.05, 2);
  expect(new Set(shops.map((shop) => shop.municipalityCode)).size).toBe(308);
});

test('most shops have a phone, known games and an exact position, and some do not', () => {
  for (const fits of [
    (shop) => diallablePhone(shop.phone),
    (shop) => shop.games.length,
    (shop) => shop.precision === 'exact',
  ]) {
    expect(shareOf(fits)).toBeGreaterThan(0.8);
    expect(shareOf(fits)).toBeLessThan(0.98);
  }
});
