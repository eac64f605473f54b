import { metresBetween, type Point } from '@sorte-perto/domain/distance';
import { SOLD_GAME_IDS, type SoldGameId } from '@sorte-perto/domain/games';
import type { Precision, Retailer } from '@sorte-perto/domain/retailer';
import {
  MUNICIPALITY_SEATS,
  type MunicipalitySeat,
} from '@sorte-perto/server/geography/municipalitySeats';
import { prefixesOfMunicipality } from '@sorte-perto/server/geography/postcodePrefixes';

import { seededChance, type Chance } from './chance';
import { isOnLand } from './isOnLand';
import { makeUpAddress, makeUpName } from './makeUpWording';

const METRES_PER_DEGREE = 111_200;
const WIDEST_SPREAD_METRES = 9000;
/** Fixed, so that a seed gives the same records on any day. */
const UPDATED_AT = '2026-01-01T00:00:00.000Z';
const SHARE_SELLING: Record<SoldGameId, number> = {
  euromillions: 1,
  totoloto: 1,
  milhao: 1,
  joker: 0,
  totobola: 0.85,
  placard: 0.7,
};

/** One for every municipality where there are enough, and the rest by population. */
function shareOut(count: number): { seat: MunicipalitySeat; shops: number }[] {
  const each = count >= MUNICIPALITY_SEATS.length ? 1 : 0;
  const population = MUNICIPALITY_SEATS.reduce((sum, seat) => sum + seat.population, 0);
  const perPerson = (count - each * MUNICIPALITY_SEATS.length) / population;
  let peopleSoFar = 0;
  return MUNICIPALITY_SEATS.map((seat) => {
    const givenSoFar = Math.round(peopleSoFar * perPerson);
    peopleSoFar += seat.population;
    return { seat, shops: each + Math.round(peopleSoFar * perPerson) - givenSoFar };
  });
}

/** We have no borders, so the nearest other seat tells how wide a municipality is. */
function spreadAround(seat: MunicipalitySeat): number {
  const others = MUNICIPALITY_SEATS.filter((other) => other !== seat);
  return Math.min(WIDEST_SPREAD_METRES, ...others.map((other) => metresBetween(seat, other) * 0.7));
}

/** Densest at the seat. Each miss widens the search, since a coarse coast leaves seats at sea. */
function makeUpPosition(seat: Point, spreadMetres: number, chance: Chance): Point {
  const degrees = (spreadMetres * (0.01 + chance.fraction() ** 1.2)) / METRES_PER_DEGREE;
  const bearing = chance.fraction() * 2 * Math.PI;
  const eastward = (degrees * Math.sin(bearing)) / Math.cos((seat.lat * Math.PI) / 180);
  const point = {
    lat: Number((seat.lat + degrees * Math.cos(bearing)).toFixed(5)),
    lng: Number((seat.lng + eastward).toFixed(5)),
  };
  return isOnLand(point) ? point : makeUpPosition(seat, spreadMetres * 1.02, chance);
}

function makeUpPrecision({ fraction, oneOf }: Chance): Precision {
  return fraction() < 0.96 ? 'exact' : oneOf(['postcode', 'area'] as const);
}

function makeUpPhone({ fraction, between, oneOf }: Chance): string | null {
  if (fraction() < 0.12) return null;
  const range = fraction() < 0.75 ? between(21, 29) : oneOf([91, 92, 93, 96]);
  return `+351${range}${between(1_000_000, 9_999_999)}`;
}

function makeUpGames({ fraction }: Chance): SoldGameId[] {
  return fraction() < 0.1 ? [] : SOLD_GAME_IDS.filter((game) => fraction() < SHARE_SELLING[game]);
}

/** Shops that do not exist, spread like the population. Nobody should dial their numbers. */
export function makeUpShops(count: number, seed: number): Retailer[] {
  const chance = seededChance(seed);
  return shareOut(count).flatMap(({ seat, shops }) => {
    const prefixes = prefixesOfMunicipality(seat.code);
    const spreadMetres = spreadAround(seat);
    return Array.from({ length: shops }, (_, index) => ({
      id: `m${seat.code}-${index + 1}`,
      name: makeUpName(chance),
      address: makeUpAddress(chance),
      postcode: `${chance.oneOf(prefixes)}-${String(chance.between(1, 899)).padStart(3, '0')}`,
      locality: seat.name,
      municipalityCode: seat.code,
      districtCode: seat.districtCode,
      ...makeUpPosition(seat, spreadMetres, chance),
      precision: makeUpPrecision(chance),
      phone: makeUpPhone(chance),
      games: makeUpGames(chance),
      active: true,
      updatedAt: UPDATED_AT,
    }));
  });
}
