import type { Retailer } from '@sorte-perto/domain/retailer';
import { unparse } from 'papaparse';

const COLUMNS: (keyof Retailer)[] = [
  'id',
  'name',
  'address',
  'postcode',
  'locality',
  'municipalityCode',
  'lat',
  'lng',
  'phone',
  'games',
];

/** Only exact coordinates are written, which leaves the other shops for the job to place. */
export function shopsAsCsv(shops: readonly Retailer[]): string {
  const data = shops.map((shop) => ({
    ...shop,
    ...(shop.precision !== 'exact' && { lat: null, lng: null }),
    games: shop.games.join('|'),
  }));
  return `${unparse({ fields: COLUMNS, data }, { newline: '\n' })}\n`;
}
