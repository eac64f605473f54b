import { sortedByName } from '@sorte-perto/domain/fold';
import { TERRITORY_BOUNDS } from '@sorte-perto/domain/territory';
import fc from 'fast-check';

import { Catalog } from '@/services/catalog/Catalog';
import { toColumns } from '@/services/catalog/retailerColumns';

export const shop = (id, fields = {}) => ({
  id,
  name: 'Papelaria Central',
  address: 'Avenida da Liberdade, 1',
  postcode: '1250-139',
  locality: 'Lisboa',
  municipalityCode: '1106',
  districtCode: '11',
  lat: 38.72,
  lng: -9.14,
  precision: 'exact',
  phone: '+351213456789',
  games: [],
  active: true,
  updatedAt: '2024-05-01T00:00:00.000Z',
  ...fields,
});

export const catalogOf = (shops, municipalities = []) =>
  new Catalog({ columns: toColumns(sortedByName(shops)), districts: [], municipalities });

const degrees = (min, max) =>
  fc
    .noBias(fc.integer({ min: Math.ceil(min * 1e5), max: Math.floor(max * 1e5) }))
    .map((n) => n / 1e5);

export function pointIn(territory) {
  const { south, north, west, east } = TERRITORY_BOUNDS[territory];
  return fc.record({ lat: degrees(south, north), lng: degrees(west, east) });
}

export const mainlandShops = (count) =>
  fc
    .sample(pointIn('mainland'), { seed: 5, numRuns: count })
    .map((point, n) => shop(`s${n}`, point));
